import { closestTo, metresBetween } from '@offline-transit/timetable/geo';
import { median } from 'es-toolkit';
import { stopsOf, type Edition } from './edition';

const SAMPLED_STOPS = 50;

/** How far two editions' networks lie from each other, in metres. */
export interface Distance {
  /** Small where either lies within the other. */
  least: number;
  /** Small only where each lies within the other. */
  most: number;
}

/** Goes by a middling stop, so a few that are far off count for nothing. */
export function distanceBetween(a: Edition, b: Edition): Distance {
  const networks = [stopsOf(a), stopsOf(b)];
  const metres = networks.map((stops, index) => {
    const others = networks[1 - index]!;
    const step = Math.ceil(stops.length / SAMPLED_STOPS);
    return median(
      stops
        .filter((_, at) => at % step === 0)
        .map((stop) => metresBetween(stop, closestTo(stop, others)!)),
    );
  });
  return { least: Math.min(...metres), most: Math.max(...metres) };
}

export const isSameNetwork = ({ least }: Distance): boolean => least <= 1000;

export const isAnotherCity = ({ least }: Distance): boolean => least > 25_000;
