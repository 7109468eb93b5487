import { isDeepStrictEqual } from 'node:util';
import {
  noteUnusedCalendars,
  type Calendar,
  type GtfsCalendar,
} from './calendars';
import type { Cell } from './cell';
import { beginsAnother, cutIn } from './cut-cells';
import type { GtfsRoute } from './routes';
import { readTable } from './table';
import type { Translating } from './translator';
import type { GtfsTrip, TripCourse } from './trip';

export interface Trips {
  byId: Map<string, GtfsTrip>;
  /** Drops the last row's trip, where these show that the file was cut in it. */
  doubtLast(unlistedIds: Set<string>): void;
}

export async function readTrips(
  reading: Translating,
  routes: Map<string, GtfsRoute>,
  calendars: Map<string, GtfsCalendar>,
): Promise<Trips> {
  const { notes, translator } = reading;
  const byId = new Map<string, GtfsTrip>();
  const used = new Set<Calendar | undefined>();
  let doubtLast: Trips['doubtLast'] = () => {};

  function tripOf(cell: Cell, line: number): GtfsTrip {
    const id = cell.text();
    const trip: GtfsTrip = byId.get(id) ?? {
      id,
      index: byId.size,
      line,
      tripRows: new Map(),
      lostRows: null,
      frequencies: null,
      earliestUnread: Infinity,
      fault: id ? null : cell.fault('badRow', cell.mismatch('an id')),
    };
    byId.set(id, trip);
    return trip;
  }

  /** @param known The ids that the cell may begin; by default, the unlisted trips'. */
  function watchEnd(
    trip: GtfsTrip,
    cell: Cell,
    known?: Map<string, unknown>,
  ): void {
    if (!cell.endsFile()) return;
    const [id, fault] = [cell.text(), cutIn(cell)];
    doubtLast = (unlisted) => {
      const isCut =
        unlisted.size > 0 && beginsAnother(id, (known ?? unlisted).keys());
      if (isCut) trip.fault = fault;
    };
  }

  await readTable(
    reading,
    {
      file: 'trips.txt',
      essential: true,
      required: ['trip_id', 'route_id', 'service_id'],
      optional: [
        'trip_headsign',
        'direction_id',
        'shape_id',
        'block_id',
        'trip_short_name',
        'wheelchair_accessible',
      ],
      // Its ids may be the start of others', so it must touch no trip.
      onCutRow: (_, { kind, place, cause }) => notes.at(kind, place, cause),
      onBadRow(row, fault) {
        const trip = tripOf(row.trip_id, fault.place.line!);
        lose(trip, routes.get(row.route_id.text()), fault.place.line);
        trip.fault ??= fault;
      },
    },
    (row, line) => {
      const { trip_id, route_id, service_id } = row;
      const trip = tripOf(trip_id, line);
      watchEnd(trip, trip_id);
      watchEnd(trip, route_id, routes);
      watchEnd(trip, service_id, calendars);
      const route = routes.get(route_id.text());
      const calendar = calendars.get(service_id.text());
      used.add(calendar);
      if (!trip.id) return lose(trip, route, line);
      if (!route || !calendar) {
        lose(trip, route, [route_id.text(), service_id.text()]);
        return route
          ? service_id.note('unknownService')
          : route_id.note('unknownRoute');
      }

      const headsign = row.trip_headsign.name();
      const course: TripCourse = {
        route,
        headsign,
        translations: translator.of('trip_headsign', headsign, trip.id),
        direction: row.direction_id.optionalCode(1) as TripCourse['direction'],
        shapeId: row.shape_id.text(),
      };
      const name = row.trip_short_name.optionalName();
      const wheelchair = row.wheelchair_accessible.wheelchair();
      const block = row.block_id.text();
      const earlier = trip.tripRows.get(calendar);
      if (!earlier) {
        if (trip.tripRows.size === 1) trip_id.note('severalServices');
        trip.tripRows.set(calendar, { course, name, wheelchair, block });
      } else if (isDeepStrictEqual(earlier.course, course)) {
        trip_id.note('repeatedRow');
        if (earlier.name !== name) earlier.name = '';
        if (earlier.wheelchair !== wheelchair) earlier.wheelchair = 0;
        if (earlier.block !== block) earlier.block = '';
      } else {
        lose(trip, route, [course, service_id.text()]);
        const cause = 'an earlier, different row has this id and service';
        trip.fault ??= trip_id.fault('clashingTrip', cause);
      }
    },
  );
  noteUnusedCalendars(notes, calendars, used);
  return { byId, doubtLast };
}

function lose(
  trip: GtfsTrip,
  route: GtfsRoute | undefined,
  content: unknown,
): void {
  (trip.lostRows ??= new Map()).set(JSON.stringify(content), route);
}
