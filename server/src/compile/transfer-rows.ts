import {
  pack,
  type Packed,
  type Service,
  type TransferRow,
} from '@offline-transit/timetable/format';
import { joinRuns, type DayRun } from '@offline-transit/timetable/time';
import { isEqual, memoize, sortBy, uniq } from 'es-toolkit';
import type { GtfsRoute } from '../gtfs/routes';
import type { GtfsStop } from '../gtfs/stops';
import type { JoinedFeed } from './joined-feed';
import type { Lines } from './lines';
import { joinedBy } from './order';
import type { PatternRows, RowIds } from './pattern-rows';
import type { TripTag } from './runs';
import { serviceOn } from './services';
import { stationTransfers } from './station-transfers';
import type { Stations } from './stations';
import type { TransferEnd } from './transfer';

type Ids = Stations &
  Pick<Lines, 'lineOf'> &
  Pick<RowIds, 'stopIds'> &
  Pick<PatternRows, 'stored' | 'services'>;

interface PackedEnd {
  stops: Packed;
  line: number | null;
  trips: Packed | null;
}

/** Also gives the trips' services, followed by those of these rows. */
export function transferRows(
  feeds: JoinedFeed[],
  ids: Ids,
): { transfer: TransferRow[]; services: Service[] } {
  const services = [...ids.services];
  const serviceId = memoize(
    (days: DayRun[]) => services.push(serviceOn(days)) - 1,
    { getCacheKey: JSON.stringify },
  );
  const transfer = feeds.flatMap((feed) => {
    const always = joinRuns(feed.editions.flatMap(({ days }) => days));
    const packed = endPacker(feed, ids);
    const dated = stationTransfers(feed.transfers, ids).map((each) => {
      const [from, to] = [packed(each.from), packed(each.to)];
      const row: Omit<TransferRow, 'service'> = {
        fromStops: from.stops,
        toStops: to.stops,
        fromLine: from.line,
        toLine: to.line,
        fromTrips: from.trips,
        toTrips: to.trips,
        rank: each.rank,
        minimum: each.minimum,
        forbidden: each.forbidden ? 1 : 0,
      };
      return { row, key: JSON.stringify(row), days: each.days };
    });
    return joinedBy(sortBy(dated, ['key']), ({ key }) => key).map((same) => {
      const days = joinRuns(same.flatMap((each) => each.days));
      const service = isEqual(days, always) ? null : serviceId(days);
      return { ...same[0]!.row, service };
    });
  });
  return { transfer, services };
}

function endPacker(
  { routeIds }: JoinedFeed,
  { lineOf, stopIds, stored }: Ids,
): (end: TransferEnd) => PackedEnd {
  const wholeLineOf = memoize((route: GtfsRoute): number | null => {
    const line = lineOf.get(route)!;
    const routes = [...routeIds.keys()].filter((r) => lineOf.get(r) === line);
    return routes.length === 1 ? line : null;
  });
  const packStops = memoize((stops: GtfsStop[]) =>
    pack(stops.map((stop) => stopIds.get(stop)!).sort((a, b) => a - b)),
  );
  const packTrips = memoize((tags: TripTag[]) => {
    const trips = uniq(tags.flatMap((tag) => stored.get(tag) ?? []));
    return pack(
      sortBy(trips, ['pattern', 'position']).flatMap((trip) => [
        trip.pattern,
        trip.position,
      ]),
    );
  });
  return ({ stops, trips, route }) => {
    const line = route && wholeLineOf(route);
    return {
      stops: packStops(stops),
      line,
      trips: trips && line === null ? packTrips(trips) : null,
    };
  };
}
