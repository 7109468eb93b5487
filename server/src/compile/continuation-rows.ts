import { pack, type ContinuationRow } from '@offline-transit/timetable/format';
import { groupBy, memoize, sortBy, uniqBy } from 'es-toolkit';
import type { Continuation } from './continuations';
import type { JoinedFeed } from './joined-feed';
import type { PatternRows, StoredTrip } from './pattern-rows';
import type { Pattern } from './patterns';
import type { TripTag } from './runs';
import type { Stations } from './stations';

export function continuationRows(
  feeds: JoinedFeed[],
  patterns: Pattern[],
  { stationOf }: Stations,
  { stored }: PatternRows,
): ContinuationRow[] {
  const storedAs = (tag: TripTag): StoredTrip => stored.get(tag)!;
  const stationsOf = memoize((pattern: number) =>
    patterns[pattern]!.calls.map(({ stop }) => stationOf.get(stop)!),
  );
  const turnsBack = ({ from, to }: Continuation): boolean => {
    const behind = stationsOf(storedAs(from).pattern);
    const ahead = stationsOf(storedAs(to).pattern);
    const isAway = (station: number): boolean => station !== ahead[0];
    return behind.findLast(isAway) === ahead.find(isAway);
  };

  const usable = feeds
    .flatMap(({ continuations }) => continuations)
    .filter(({ from, to }) => stored.has(from) && stored.has(to))
    .filter((each) => !each.blockStop || !turnsBack(each));
  const pairs = sortBy(
    onOneVehicle(usable, storedAs).map(({ from, to, days }) => ({
      fromPattern: storedAs(from).pattern,
      toPattern: storedAs(to).pattern,
      days,
      from: storedAs(from).position,
      to: storedAs(to).position,
    })),
    ['fromPattern', 'toPattern', 'days', 'from', 'to'],
  );
  return Object.values(
    groupBy(pairs, (p) => `${p.fromPattern} ${p.toPattern} ${p.days}`),
  ).map((repeated) => {
    const own = uniqBy(repeated, ({ from, to }) => `${from} ${to}`);
    const { fromPattern, toPattern, days } = own[0]!;
    return {
      fromPattern,
      toPattern,
      fromTrips: pack(own.map(({ from }) => from)),
      toTrips: pack(own.map(({ to }) => to)),
      days,
    };
  });
}

/**
 * Equal trips are stored as one, though each has a vehicle of its own. That trip
 * goes on only where all do that a rider may have stayed aboard into.
 */
function onOneVehicle(
  continuations: Continuation[],
  storedAs: (tag: TripTag) => StoredTrip,
): Continuation[] {
  const entered = memoize<(trip: StoredTrip) => TripTag[]>(() => []);
  const onward = memoize<(tag: TripTag) => StoredTrip[]>(() => []);
  for (const { from, to } of continuations) {
    entered(storedAs(to)).push(to);
    onward(from).push(storedAs(to));
  }
  return continuations.filter(({ from, to }) =>
    entered(storedAs(from)).every((tag) => onward(tag).includes(storedAs(to))),
  );
}
