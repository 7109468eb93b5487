import type { Service } from '@offline-transit/timetable/format';
import { MINUTE } from '@offline-transit/timetable/time';
import { memoize } from 'es-toolkit';
import { LIMITS, overLimit } from '../gtfs/limits';
import type { GtfsFeed } from '../gtfs/read-feed';
import type { GtfsTrip } from '../gtfs/trip';
import type { Run, Runs } from './runs';
import { runTogether, type Services } from './services';

const LONGEST_WAIT = 5 * MINUTE;

export type RunPair = [from: Run, to: Run];

/** When a block's vehicle is taken. */
interface Duty {
  service: Service;
  start: number;
  end: number;
  /** Null for a dropped trip, which nobody can ride but which still comes between. */
  run: Run | null;
}

export function leavesSoonAfter(from: Run, { trip: { start } }: Run): boolean {
  const wait = start - from.end;
  return start > from.trip.start && wait >= 0 && wait <= LONGEST_WAIT;
}

/** Each trip with its block's next, where that soon leaves from its last stop. */
export function blockPairs(
  feed: GtfsFeed,
  runs: Runs,
  services: Services,
): RunPair[] {
  const meets = memoize((a: Service) =>
    memoize((b: Service) => runTogether(a, b)),
  );
  return [...blocksOf(feed, runs, services)].flatMap(([id, block]) => {
    if (block.length <= LIMITS.tripsOfBlock) return pairsIn(block, meets);
    feed.notes.at(
      'longBlock',
      { file: 'trips.txt', column: 'block_id' },
      `block ${id}, ${overLimit(LIMITS.tripsOfBlock, 'trips')}`,
    );
    return [];
  });
}

function blocksOf(
  feed: GtfsFeed,
  runs: Runs,
  services: Services,
): Map<string, Duty[]> {
  const cache = new Map<string, Duty[]>();
  const blockOf = memoize<(id: string) => Duty[]>(() => [], { cache });
  for (const trip of feed.trips) {
    for (const run of runs.get(trip) ?? []) {
      const { service, start } = run.trip;
      if (run.block)
        blockOf(run.block).push({ service, start, end: run.end, run });
    }
    if (runs.has(trip)) continue;
    const start = earliestTimeOf(feed, trip);
    for (const [calendar, { block }] of trip.tripRows) {
      if (!block || start === Infinity) continue;
      const service = services(calendar);
      blockOf(block).push({ service, start, end: start, run: null });
    }
  }
  return cache;
}

function earliestTimeOf({ stopTimes }: GtfsFeed, trip: GtfsTrip): number {
  const times = stopTimes(trip).map(({ departure }) => departure);
  return Math.min(trip.earliestUnread, ...times.filter((time) => time >= 0));
}

/**
 * A pair has to hold on every date that both run. So it is left out where, on any
 * of them, a third trip starts between the two or is under way as the first ends.
 */
function pairsIn(
  block: Duty[],
  meets: (a: Service) => (b: Service) => boolean,
): RunPair[] {
  const coming = block.toSorted((a, b) => b.start - a.start);
  const pairs: RunPair[] = [];
  let near: Duty[] = [];
  for (const { service, start, end, run } of coming.toReversed()) {
    if (!run?.lastStop) continue;
    near = near.filter((duty) => duty.end >= start);
    while (coming[0] && coming.at(-1)!.start <= end + LONGEST_WAIT) {
      near.push(coming.pop()!);
    }
    const sameDay = meets(service);
    const others = near.filter(
      (duty) =>
        (duty.start >= start || duty.end > end) &&
        sameDay(duty.service) &&
        !repeats(duty, run),
    );
    for (const { run: next } of others) {
      if (next?.firstStop !== run.lastStop) continue;
      const comesBetween = (duty: Duty): boolean =>
        duty.start <= next.trip.start &&
        !repeats(duty, next) &&
        runTogether(service, next.trip.service, duty.service);
      if (leavesSoonAfter(run, next) && !others.some(comesBetween)) {
        pairs.push([run, next]);
      }
    }
  }
  return pairs;
}

/** True for the run itself, and for its copy under another id or service. */
function repeats({ run }: Duty, { calls, trip }: Run): boolean {
  return (
    run?.calls === calls &&
    run.trip.start === trip.start &&
    run.trip.timing === trip.timing
  );
}
