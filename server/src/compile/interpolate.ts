import { metresBetween } from '@offline-transit/timetable/geo';
import { mean, range, sum, windowed } from 'es-toolkit';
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
 * An unknown stop takes no time within the span, and has no place at an end.
 * Stops without a position share the way between their neighbours evenly or,
 * at an end, lie the span's usual distance apart.
 */
function inStraightLines(span: StopTime[]): number[] | undefined {
  const stops = span.map(({ call }) => call.stop);
  if (!stops[0] || !stops.at(-1)) return undefined;
  const measured = new Map<number, number>();
  const placed = stops.flatMap((stop, at) => (stop?.placed ? at : []));
  for (const [from = 0, to = 0] of windowed(placed, 2)) {
    const reached = range(from + 1, to + 1).filter((at) => stops[at]);
    const share = metresBetween(stops[from]!, stops[to]!) / reached.length;
    for (const at of reached) measured.set(at, share);
  }
  const usual = mean([...measured.values()]);
  const lengths = stops.map((stop, at) =>
    stop ? (measured.get(at) ?? usual) : 0,
  );
  return usable(lengths.slice(1));
}

function usable(lengths: number[]): number[] | undefined {
  const total = sum(lengths);
  const sound = lengths.every((length) => length >= 0);
  return sound && total > 0 && total < Infinity ? lengths : undefined;
}
