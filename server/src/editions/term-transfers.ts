import type { DayRun } from '@offline-transit/timetable/time';
import { memoize, uniq } from 'es-toolkit';
import type { DatedTransfer } from '../compile/joined-feed';
import type { TransferEnd } from '../compile/transfer';
import type { GtfsRoute } from '../gtfs/routes';
import type { GtfsStop } from '../gtfs/stops';
import type { Term } from './succession';

/** An edition's transfers on its own dates, between what its stops have become. */
export function termTransfers(
  term: Term,
  stopOf: Map<GtfsStop, GtfsStop>,
  routeOf: Map<GtfsRoute, GtfsRoute>,
): DatedTransfer[] {
  const joinedStops = memoize((own: GtfsStop[]) =>
    uniq(own.flatMap((stop) => stopOf.get(stop) ?? [])),
  );
  /** Null where two routes have become one, so that only their trips tell them apart. */
  const joinedRoute = memoize((own: GtfsRoute): GtfsRoute | null => {
    const same = [...routeOf.values()].filter((r) => r === routeOf.get(own));
    return same.length === 1 ? same[0]! : null;
  });
  const joined = ({ stops, trips, route }: TransferEnd): TransferEnd => ({
    stops: joinedStops(stops),
    trips,
    route: route && joinedRoute(route),
  });
  return term.edition.transfers
    .map((each) => ({
      ...each,
      from: joined(each.from),
      to: joined(each.to),
      days: each.days ? overlap(each.days, term.days) : term.days,
    }))
    .filter(({ days }) => days.length > 0);
}

function overlap(these: DayRun[], those: DayRun[]): DayRun[] {
  return these
    .flatMap((a) =>
      those.map((b): DayRun => [Math.max(a[0], b[0]), Math.min(a[1], b[1])]),
    )
    .filter(([first, last]) => first <= last);
}
