import type { TripSpec } from '../support/feed';
import type { Random } from '../support/random';
import { timeText } from './generated-feed';

/** The first two are one line. */
export const ROUTES = {
  r1: { route_short_name: '1' },
  r1x: { route_short_name: '1' },
  r2: {},
  r3: {},
  t1: { route_type: 0 },
};

export const SERVICES = ['daily', 'daily', 'daily', 'odd', 'even'];

const RESTRICTIONS = [' {pickup_type=1}', ' {drop_off_type=1}'];

interface Pattern {
  route_id: string;
  calls: { stop: string; columns: string }[];
}

/** A trip, with what a row of transfers.txt needs to know of it. */
export interface DenseTrip {
  spec: TripSpec & { trip_id: string; route_id: string };
  stops: string[];
  end: number;
}

export const oneIn = (random: Random, count: number) =>
  random.below(count) === 0;

/**
 * Trips that cross often, within an hour or two of some times of day. They
 * overtake, dwell, loop, and go on as one another.
 * @returns Also the pairs of which the second starts as the first ends.
 */
export function denseTrips(random: Random, stops: string[], hours: number[]) {
  const { pick, below } = random;
  const trips: DenseTrip[] = [];
  const sequels: DenseTrip[][] = [];

  function newPattern(...path: string[]): Pattern {
    for (const length = 2 + below(4); path.length < length;) {
      path.push(pick(stops.filter((stop) => stop !== path.at(-1))));
    }
    return {
      route_id: pick(Object.keys(ROUTES)),
      calls: path.map((stop) => ({
        stop,
        columns: oneIn(random, 8) ? pick(RESTRICTIONS) : '',
      })),
    };
  }

  function addTrip({ route_id, calls }: Pattern, start: number, block = '') {
    const slowness = pick([1, 1, 1, 2, 4]);
    let [arrival, departure] = [start, start];
    const texts = calls.map(({ stop, columns }, i) => {
      if (i > 0) {
        arrival = departure + slowness * pick([0, 60, 120, 120, 180, 205]);
        departure = arrival + pick([0, 0, 0, 0, 30, 240]);
      }
      return `${stop} ${timeText(arrival)}/${timeText(departure)}${columns}`;
    });
    const frequency = {
      start_time: timeText(start),
      end_time: timeText(start + 1800),
      headway_secs: pick([420, 600]),
      exact_times: below(2),
    };
    const spec = {
      trip_id: `T${trips.length}`,
      route_id,
      service_id: pick(SERVICES),
      block_id: block,
      calls: texts.join(' > '),
      frequencies: oneIn(random, 12) ? [frequency] : undefined,
    };
    trips.push({ spec, stops: calls.map(({ stop }) => stop), end: arrival });
    return trips.at(-1)!;
  }

  function addSequel(first: DenseTrip) {
    const [last, justLeft] = first.stops.toReversed();
    const opening = pick([[last], [last], [last], [last, justLeft], []]);
    const known = patterns.find(({ calls }) => calls[0].stop === last);
    const nextDay = first.end > 86_400 && oneIn(random, 3) ? 86_400 : 0;
    const second = addTrip(
      known && oneIn(random, 2) ? known : newPattern(...opening),
      first.end + pick([0, 60, 60, 90, 300, 301, 600]) - nextDay,
      String(first.spec.block_id),
    );
    sequels.push([first, second]);
    if (oneIn(random, 3)) addSequel(pick([first, second, second]));
  }

  const patterns = Array.from({ length: 5 + below(5) }, () => newPattern());
  for (const pattern of patterns) {
    for (let left = 2 + below(4); left > 0; left--) {
      const start = pick(hours) * 3600 + below(50) * 60 + pick([0, 0, 0, 20]);
      const block = oneIn(random, 3) ? `B${trips.length}` : '';
      const trip = addTrip(pattern, start, block);
      if (block || oneIn(random, 10)) addSequel(trip);
    }
  }
  return { trips, sequels };
}
