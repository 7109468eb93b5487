import { metresBetween } from '@offline-transit/timetable/geo';
import { sum, windowed } from 'es-toolkit';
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

/** An unknown stop within the span takes no time. At an end it has no place. */
function inStraightLines(span: StopTime[]): number[] | undefined {
  let last = span[0]!.call.stop;
  if (!span.at(-1)!.call.stop) return undefined;
  return usable(
    span.slice(1).map(({ call: { stop = last } }) => {
      const metres = last && stop ? metresBetween(last, stop) : NaN;
      last = stop;
      return metres;
    }),
  );
}

function usable(lengths: number[]): number[] | undefined {
  const total = sum(lengths);
  const sound = lengths.every((length) => length >= 0);
  return sound && total > 0 && total < Infinity ? lengths : undefined;
}
