import {
  columnOf,
  qualifiedId,
  repeatingAt,
  unpack,
  unpackPath,
  type CallRow,
  type Header,
  type HeadsignTranslations,
  type PatternRow,
  type Service,
  type Translations,
  type WheelchairCode,
} from '@offline-transit/timetable/format';
import { wholeTables } from '@offline-transit/timetable/queries';
import { memoize } from 'es-toolkit';
import { coveredDatesOf } from '../compile/covered-dates';
import type { RoutePattern, Trip } from '../compile/feed-trips';
import { dropPassingPoints } from '../compile/passing-points';
import { sharedServices } from '../compile/services';
import type { Calendar } from '../gtfs/calendars';
import { Notes } from '../gtfs/notes';
import type { GtfsRoute } from '../gtfs/routes';
import { openScheduleFile } from '../release/open-schedule';
import type { Edition } from './edition';
import { recoveredLinkedParents, recoveredStops } from './recover-stops';
import {
  recoveredContinuations,
  recoveredTransfers,
} from './recover-transfers';

/**
 * Reads a feed back from a schedule file, as one edition. A folder that keeps no
 * editions, or has lost them, thus loses none of its published times.
 */
export async function recoverEdition(
  id: string,
  path: string,
  digest: string,
): Promise<Edition> {
  const { timetable, close } = await openScheduleFile(path);
  const tables = await wholeTables(timetable).finally(close);
  const { header } = timetable;
  const feed = header.feeds.findIndex((each) => each.id === id);
  const stopOf = recoveredStops(tables);
  const routeOf = recoveredRoutes(header, feed);

  const rows = tables.pattern.filter((row) => row.feed === feed);
  const routePatterns = rows.map((row): RoutePattern => {
    const calls = tables.call.slice(row.firstCall, row.lastCall + 1);
    const translated: HeadsignTranslations = JSON.parse(
      row.headsignTranslations ?? '[]',
    );
    const translationsOf = new Map<string | null, Translations>(translated);
    return {
      route: routeOf(row.line),
      headsign: row.headsign,
      translations: translationsOf.get(row.headsign) ?? {},
      direction: row.direction,
      shapeId: String(row.shape),
      calls: calls.map((call) => ({
        stop: stopOf(call.stop),
        pickup: call.pickup,
        dropOff: call.dropOff,
        approximate: call.approximate === 1,
        terminus: call.id === row.lastCall && call.pickup === 1,
        headsign: call.headsign ?? '',
        translations: translationsOf.get(call.headsign) ?? {},
      })),
      trips: tripsOf(row, calls, header.services),
    };
  });
  const patterns = new Map(rows.map(({ id }, at) => [id, routePatterns[at]!]));
  const recovered = { feed, header, patterns, stopOf, routeOf };
  const { agency } = routePatterns[0]!.route;
  const edition: Edition = {
    id,
    path,
    digest,
    recoveredFeed: id,
    info: { publisher: header.feeds[feed]!.publisher, startDay: undefined },
    agencies: [{ ...agency, timezone: header.timezone }],
    routePatterns,
    coverage: coveredDatesOf(tripsByCalendar(routePatterns), sharedServices())!,
    tripCounts: routePatterns.map(({ route, trips }) => ({
      route,
      listed: trips.length,
      dropped: 0,
    })),
    unlistedTrips: 0,
    shapes: (shapeId) => unpackPath(tables.shape[Number(shapeId)]!),
    linkedParents: recoveredLinkedParents(tables, stopOf),
    transfers: recoveredTransfers(tables, recovered),
    continuations: recoveredContinuations(tables, recovered),
    notes: new Notes(id),
  };
  // An earlier release's file has them still.
  dropPassingPoints(edition);
  return edition;
}

/** One route for each line. */
function recoveredRoutes(
  { feeds, agencies, lines }: Header,
  feed: number,
): (line: number) => GtfsRoute {
  const prefix = qualifiedId(feeds, feed, '');
  const ownId = (ids: string[]): string =>
    ids.find((id) => id.startsWith(prefix))?.slice(prefix.length) ?? '';
  const own = agencies.map((each) => ({
    ...each,
    id: ownId([each.id]),
    translations: each.translations ?? {},
  }));
  return memoize((row: number) => {
    const line = lines[row]!;
    const id = ownId(line.routeIds);
    const { shortNames = {}, longNames = {} } = line;
    const agency = own[line.agency]!;
    return { ...line, id, agency, shortNames, longNames, sortOrder: null };
  });
}

function tripsOf(row: PatternRow, calls: CallRow[], all: Service[]): Trip[] {
  const columns = (['departures', 'dwells', 'estimates'] as const).flatMap(
    (list) => calls.map((call) => columnOf(call[list])),
  );
  const timingOf = memoize((timing: number) =>
    Int32Array.from(columns, (column) => repeatingAt(column, timing)),
  );
  const [services, ends] = [unpack(row.services), unpack(row.serviceEnds)];
  const timings = unpack(row.timings);
  const headways = row.headways ? unpack(row.headways) : [];
  const names = row.tripNames?.split('\n') ?? [];
  const access = columnOf(row.tripAccess);
  return unpack(row.starts).map((start, at) => ({
    service: all[services[ends.findIndex((end) => at < end)]!]!,
    start,
    timing: timingOf(timings[at]!),
    headway: headways[at] ?? 0,
    name: names[at] ?? '',
    wheelchair: repeatingAt(access, at) as WheelchairCode,
    tag: null,
  }));
}

function tripsByCalendar(routePatterns: RoutePattern[]): Map<Calendar, number> {
  const calendarOf = memoize(
    ({ added, removed, ...range }: Service): Calendar => ({
      ranges: range.weekdays ? [range] : [],
      added: new Set(added),
      removed: new Set(removed),
    }),
  );
  const counts = new Map<Calendar, number>();
  for (const { service } of routePatterns.flatMap(({ trips }) => trips)) {
    const calendar = calendarOf(service);
    counts.set(calendar, (counts.get(calendar) ?? 0) + 1);
  }
  return counts;
}
