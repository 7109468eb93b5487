import { LINK_RANK } from '@offline-transit/timetable/format';
import { joinRuns, type DayRun } from '@offline-transit/timetable/time';
import { isEqual, memoize } from 'es-toolkit';
import type { GtfsStop } from '../gtfs/stops';
import type { DatedTransfer } from './joined-feed';
import { joinedBy } from './order';
import type { PatternRows } from './pattern-rows';
import type { Stations } from './stations';
import { linkBetween, type TransferEnd } from './transfer';

/** Gives each end one station, and two stations a bare link only where they need it. */
export function stationTransfers(
  transfers: DatedTransfer[],
  { stations, stationOf, stored }: Stations & Pick<PatternRows, 'stored'>,
): DatedTransfer[] {
  // A later edition may have parted a parent station's stops.
  const byStation = memoize((stops: GtfsStop[]) =>
    joinedBy(stops, (stop) => stationOf.get(stop)),
  );
  const partsOf = (end: TransferEnd): TransferEnd[] =>
    byStation(end.stops).map((stops) => ({ ...end, stops }));
  const parts = transfers.flatMap((each) =>
    partsOf(each.from).flatMap((from) =>
      partsOf(each.to).map((to) => ({ ...each, from, to })),
    ),
  );

  const stationsOf = ({ from, to }: DatedTransfer): number[] =>
    [from, to]
      .map(({ stops }) => stationOf.get(stops[0]!)!)
      .sort((a, b) => a - b);
  const hasTrips = ({ trips }: TransferEnd): boolean =>
    !trips || trips.some((tag) => stored.has(tag));
  const decides = ({ rank, from, to }: DatedTransfer): boolean =>
    rank !== LINK_RANK && hasTrips(from) && hasTrips(to);
  return joinedBy(parts, stationsOf).flatMap((all) => {
    const [from, to] = stationsOf(all[0]!) as [number, number];
    const kept = all.filter(decides);
    const days = linkedDays(all);
    if (from === to || isEqual(days, linkedDays(kept))) return kept;
    // A row is read back with its feed, so it names no other's stops.
    const { feed } = all[0]!.from.stops[0]!;
    const stopsOf = (station: number): GtfsStop[] =>
      stations[station]!.stops.filter((stop) => stop.feed === feed);
    return [...kept, { ...linkBetween(stopsOf(from), stopsOf(to)), days }];
  });
}

function linkedDays(transfers: DatedTransfer[]): DayRun[] {
  return joinRuns(
    transfers.flatMap((each) => (each.forbidden ? [] : each.days)),
  );
}
