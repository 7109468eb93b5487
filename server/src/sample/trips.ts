import { apart } from '@offline-transit/timetable/drawing';
import type { WheelchairCode } from '@offline-transit/timetable/format';
import { clockText } from '@offline-transit/timetable/time';
import { curveThrough } from './curve';
import { TRAM, type SampleLine } from './lines';
import { SITES, pointAt, type Site } from './sites';
import { StopLayout } from './stops';
import type { Row } from './tables';

/** How much longer the waits are than on a weekday, and the later start. */
const SERVICES = [
  { id: 'weekday', stretch: 1, lateStart: 0 },
  { id: 'saturday', stretch: 1.25, lateStart: 30 },
  { id: 'sunday', stretch: 1.5, lateStart: 60 },
];
type Service = (typeof SERVICES)[number];

const EVENING = 20 * 60;
const ASK_THE_DRIVER = 3;

const timeText = (minutes: number): string => `${clockText(minutes)}:00`;

function accessOf({ access }: SampleLine, turn: number): WheelchairCode {
  if (!access) return 0;
  return access === 'all' || turn % 2 === 0 ? 1 : 2;
}

/** The GTFS tables that follow from running the lines. */
export class TripTables {
  readonly stops = new StopLayout();
  readonly trips: Row[] = [];
  readonly stopTimes: Row[] = [];
  readonly frequencies: Row[] = [];
  readonly shapes = new Map<string, Row[]>();

  constructor(lines: readonly SampleLine[]) {
    for (const line of lines) {
      const circular = line.paths[0]![0] === line.paths[0]!.at(-1);
      for (const service of SERVICES.slice(0, line.weekdaysOnly ? 1 : 3)) {
        for (const direction of circular ? [0] : [0, 1]) {
          this.addDay(line, service, direction);
        }
      }
    }
  }

  private addDay(line: SampleLine, service: Service, direction: number): void {
    const every = Math.round(line.every * service.stretch);
    const first =
      Math.round(line.hours[0] * 60) + service.lateStart + direction * 3;
    const last = Math.round(line.hours[1] * 60);
    for (let start = first, turn = 0; start <= last; turn++) {
      let ids = line.paths[turn % line.paths.length]!;
      if (direction === 1) ids = [...ids].reverse();
      else if (line.lateTerminus && start > last - 60) {
        ids = ids.slice(0, ids.indexOf(line.lateTerminus) + 1);
      }
      const path = ids.map((id) => SITES[id]);
      const tripId = `${line.id}-${service.id}-${direction}-${turn}`;
      const end = this.addCalls(tripId, line, path, start);
      const joint = line.continuesAs
        ? [line.continuesAs, ids.at(-1), end + 1]
        : [line.id, ids[0], start];
      this.trips.push({
        route_id: line.id,
        service_id: service.id,
        trip_id: tripId,
        trip_headsign:
          path[0] === path.at(-1) ? line.longName : path.at(-1)!.name,
        direction_id: direction,
        shape_id: this.shapeOf(line, path),
        trip_short_name: line.firstNumber
          ? line.firstNumber + 2 * turn + direction
          : '',
        wheelchair_accessible: accessOf(line, turn),
        // Named after the start of its last trip, so most blocks hold only one.
        block_id: [service.id, ...joint].join('-'),
      });
      if (line.frequency) {
        this.frequencies.push({
          trip_id: tripId,
          start_time: timeText(first),
          end_time: timeText(last),
          headway_secs: every * 60,
        });
        return;
      }
      start += start < EVENING ? every : Math.round(every * 1.5);
    }
  }

  /** Gives the minute at which the trip ends. */
  private addCalls(
    tripId: string,
    line: SampleLine,
    path: Site[],
    start: number,
  ): number {
    const minutesPerKm = line.type === TRAM ? 1.9 : 3;
    let minutes = start;
    path.forEach((site, i) => {
      minutes += Math.round(apart(path[i - 1] ?? site, site) * minutesPerKm);
      const boarding = site.id === line.onRequest ? ASK_THE_DRIVER : 0;
      this.stopTimes.push({
        trip_id: tripId,
        arrival_time: timeText(minutes),
        departure_time: timeText(minutes),
        stop_id: this.stops.stopAt(line, path, i),
        stop_sequence: i + 1,
        pickup_type: boarding,
        drop_off_type: boarding,
      });
    });
    return minutes;
  }

  private shapeOf(line: SampleLine, path: Site[]): string {
    const id = `${line.id}-${path[0]!.id}-${path.at(-1)!.id}`;
    if (!this.shapes.has(id)) {
      const rows = curveThrough(path)
        .map(pointAt)
        .map(({ lat, lon }, i) => ({
          shape_id: id,
          shape_pt_lat: lat,
          shape_pt_lon: lon,
          shape_pt_sequence: i,
        }));
      this.shapes.set(id, rows);
    }
    return id;
  }
}
