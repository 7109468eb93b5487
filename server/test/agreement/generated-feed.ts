import * as fc from 'fast-check';
import {
  onlyOn,
  type FeedSpec,
  type Row,
  type TripSpec,
} from '../support/feed';
import { shiftDate } from './plain/clock';

/** Zones, each with a date on which its clocks change, where they do. */
export const CLOCK_CHANGES = [
  ['America/Los_Angeles', '2026-11-01'],
  ['America/Los_Angeles', '2027-03-14'],
  ['Europe/Paris', '2026-10-25'],
  ['America/St_Johns', '2026-03-08'],
  ['Australia/Adelaide', '2026-04-05'],
  ['Australia/Lord_Howe', '2026-04-05'],
  ['Australia/Lord_Howe', '2026-10-04'],
  ['Pacific/Chatham', '2026-09-27'],
  ['America/Santiago', '2026-04-05'],
  ['America/Santiago', '2026-09-06'],
  ['America/Havana', '2026-11-01'],
  ['America/Nuuk', '2026-03-29'],
  ['Africa/Cairo', '2026-10-30'],
  ['Antarctica/Troll', '2026-10-25'],
  ['Asia/Kathmandu', '2027-01-01'],
  ['Pacific/Kiritimati', '2028-02-29'],
];

const STOPS = 10;
/** Trips pass it, but nobody gets on or off. */
const YARD = 9;

const between = (min: number, max: number) =>
  fc.noBias(fc.integer({ min, max }));
const rarely = <T>(usual: T, ...others: T[]) =>
  fc.noBias(
    fc.constantFrom(...Array(3 * others.length).fill(usual), ...others),
  );

export const timeText = (seconds: number) =>
  `${Math.floor(seconds / 3600)}:${new Date(seconds * 1000).toISOString().slice(14, 19)}`;

/** Most trips run around midnight, where they meet each other and the change. */
const start = fc
  .tuple(rarely(23, 0, 0, 1, 2, 12, 24, 25, 26, 47, 50), between(0, 12))
  .map(([hour, step]) => hour * 3600 + step * 600);

const call = fc.record({
  stop: between(0, STOPS - 1),
  ride: rarely(300, 0, 64, 1800),
  dwell: rarely(0, 48, 120),
  blank: rarely(false, true),
  columns: rarely(
    '',
    'pickup_type=1',
    'drop_off_type=1',
    'pickup_type=3',
    'stop_headsign=Centre',
  ),
});

const frequency = fc
  .record({ start, count: between(1, 4), exact_times: between(0, 1) })
  .map(({ start, count, exact_times }) => [
    {
      start_time: timeText(start),
      end_time: timeText(start + count * 1200),
      headway_secs: 1200,
      exact_times,
    },
  ]);

/** One list of calls, made at several times and on several services. */
const pattern = fc
  .record({
    calls: fc.array(call, { minLength: 2, maxLength: 6 }),
    route_id: rarely('bus', 'night', 'tram'),
    direction_id: between(0, 1),
    trip_headsign: rarely('', 'Harbour', 'Inbound'),
    zone: rarely('', ' > Z {stop_id=, location_id=Z}'),
    runs: fc.array(
      fc.record({
        start,
        trip_short_name: rarely('', '8841', '12'),
        wheelchair_accessible: rarely('', '0', '1', '2'),
        estimatedCall: rarely(-1, 0, 1, 2),
        service_id: fc.constantFrom('S0', 'S1', 'S2'),
        frequencies: fc.option(frequency, { nil: undefined, freq: 2 }),
      }),
      { minLength: 1, maxLength: 4 },
    ),
  })
  .map(({ calls, zone, runs, ...columns }) =>
    runs.map(({ start, estimatedCall, ...run }): TripSpec => {
      let at = start;
      const texts = calls.map(({ stop, ride, dwell, blank, columns }, i) => {
        const arrival = i > 0 ? (at += ride) : at;
        const times = ` ${timeText(arrival)}/${timeText((at += dwell))}`;
        const timed = !blank || i === 0 || i === calls.length - 1;
        const own = stop === YARD ? 'pickup_type=1, drop_off_type=1' : columns;
        const cells = [own, i === estimatedCall && 'timepoint=0'].filter(
          Boolean,
        );
        const more = cells[0] ? ` {${cells.join(', ')}}` : '';
        return `s${stop}${timed ? times : ''}${more}`;
      });
      return { ...columns, ...run, calls: texts.join(' > ') + zone };
    }),
  );

/** s0 and s1 share a parent, and s2 and s3 a name, each 250 m apart. s8 has no position. */
function stopsAround(lat: number, lon: number) {
  const at = (north: number, east: number) => ({
    stop_lat: (lat + north).toFixed(6),
    stop_lon: (((lon + east + 540) % 360) - 180).toFixed(6),
  });
  return {
    P: { location_type: 1, ...at(0.01, 0.01) },
    s0: { parent_station: 'P', ...at(0.01, 0.01) },
    s1: { parent_station: 'P', ...at(0.01225, 0.01) },
    s2: { stop_name: 'Bridge', ...at(-0.001, -0.0001) },
    s3: { stop_name: 'Bridge', ...at(0.00125, 0.0001) },
    s4: at(-0.02, 0.013),
    s5: at(0.017, -0.02),
    s6: at(-0.011, -0.007),
    s7: at(0.03, 0.0005),
    s8: { stop_lat: 0, stop_lon: 0 },
    s9: at(-0.015, 0.002),
    '': { stop_id: 'unused' },
  };
}

const days = Object.keys(onlyOn());

/**
 * A small network whose calendars lie around a date. Some straddle the equator
 * or the 180th meridian.
 */
export function generatedFeed(timezone: string, date: string) {
  const compact = (offset: number) =>
    shiftDate(date, offset).replaceAll('-', '');
  const service = fc
    .tuple(fc.subarray(days, { maxLength: 3 }), between(-9, 0), between(0, 9))
    .map(([off, first, last]) => ({
      ...onlyOn(...days.filter((day) => !off.includes(day))),
      start_date: compact(first - 4),
      end_date: compact(last),
    }));
  const exception = fc.record({
    service_id: fc.constantFrom('S0', 'S1', 'S2'),
    date: between(-2, 2).map(compact),
    exception_type: between(1, 2),
  });
  return fc
    .record({
      patterns: fc.array(pattern, { minLength: 4, maxLength: 12, size: 'max' }),
      services: fc.record({ S0: service, S1: service, S2: service }),
      exceptions: fc.array(exception, { minLength: 1, maxLength: 4 }),
      place: fc.constantFrom(
        [34, -118],
        [0, 32.5],
        [-16.8, 180],
        [0, -180],
        [78, 15],
      ),
    })
    .map(({ patterns, services, exceptions, place }): FeedSpec => ({
      timezone,
      trips: patterns.flat(),
      services,
      stops: stopsAround(place[0], place[1]),
      routes: { tram: { route_type: 0 } },
      files: { 'calendar_dates.txt': exceptions as Row[] },
    }));
}
