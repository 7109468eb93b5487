import { metresBetween } from '@offline-transit/timetable/geo';
import { compact, sum, windowed } from 'es-toolkit';
import { BLANK, type StopTime } from '../gtfs/stop-time-rows';

/** Gives each blank call a time between those around it, by distance. */
export function interpolate(stopTimes: StopTime[]): void {
  let from = 0;
  stopTimes.forEach((stopTime, to) => {
    if (stopTime.departure === BLANK) return;
    if (to - from > 1) fillSpan(stopTimes.slice(from, to + 1));
    from = to;
  });
}

function fillSpan(span: StopTime[]): void {
  const start = span[0]!.departure;
  const duration = span.at(-1)!.arrival - start;
  const lengths =
    alongShape(span) ?? inStraightLines(span) ?? span.slice(1).map(() => 1);
  const total = sum(lengths);
  let covered = 0;
  span.slice(1, -1).forEach((stopTime, index) => {
    covered += lengths[index]!;
    const time = start + Math.round((duration * covered) / total);
    stopTime.arrival = stopTime.departure = time;
  });
}

function alongShape(span: StopTime[]): number[] | undefined {
  const along = span.map(({ distance: d }) => (d === BLANK ? NaN : d));
  return usable(windowed(along, 2).map(([from, to]) => to! - from!));
}

/**
 * Within the span, an unknown stop takes no time, and stops without a position
 * share the way evenly. At an end, either leaves nothing to measure from.
 */
function inStraightLines(span: StopTime[]): number[] | undefined {
  const stops = span.map(({ call }) => call.stop);
  if (!stops[0]?.placed || !stops.at(-1)?.placed) return undefined;
  const lengths: number[] = [];
  let from = 0;
  stops.forEach((stop, to) => {
    if (!stop?.placed) return;
    const reached = stops.slice(from + 1, to + 1);
    const share = metresBetween(stops[from]!, stop) / compact(reached).length;
    for (const each of reached) lengths.push(each ? share : 0);
    from = to;
  });
  return usable(lengths);
}

function usable(lengths: number[]): number[] | undefined {
  const total = sum(lengths);
  const sound = lengths.every((length) => length >= 0);
  return sound && total > 0 && total < Infinity ? lengths : undefined;
}
