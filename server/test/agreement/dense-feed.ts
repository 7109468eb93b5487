import { onlyOn, placed, type FeedSpec, type Row } from '../support/feed';
import type { Random } from '../support/random';
import { denseTrips, oneIn, ROUTES, type DenseTrip } from './dense-trips';
import { shiftDate } from './plain/clock';

const PARENTS: Record<string, string> = { p1: 'P', p2: 'P', q1: 'Q', q2: 'Q' };

/** Two parents, two namesakes, and a stop without a position, in a few blocks. */
function denseStops({ below, pick }: Random) {
  const side = pick([900, 1500, 2500]);
  const stops: Record<string, Row> = { nowhere: { stop_lat: 0, stop_lon: 0 } };
  for (const id of ['P', 'Q', 'b', 'elm', 'fir', 'oak', 'yew']) {
    const [north, east] = [below(side), below(side)];
    const isParent = id === 'P' || id === 'Q';
    if (isParent) stops[id] = { location_type: 1, ...placed(north, east) };
    if (!isParent && id !== 'b') stops[id] = placed(north, east);
    else {
      for (const number of [1, 2]) {
        stops[id.toLowerCase() + number] = {
          ...(isParent ? { parent_station: id } : { stop_name: 'Bridge' }),
          ...placed(north + (number - 1) * pick([20, 250]), east),
        };
      }
    }
  }
  return stops;
}

/** Rows of every type and rank, most of them about the same few changes. */
function denseTransfers(
  random: Random,
  trips: DenseTrip[],
  sequels: DenseTrip[][],
) {
  const { pick, below } = random;
  const endOf = (side: string, stop: string): Row => {
    const { spec } = pick(trips.filter(({ stops }) => stops.includes(stop)));
    const { route_id, trip_id } = spec;
    const named = pick([{}, {}, {}, { route_id }, { route_id }, { trip_id }]);
    const stop_id = pick([stop, PARENTS[stop] ?? stop]);
    const columns = { stop_id, ...(oneIn(random, 12) ? spec : named) };
    return Object.fromEntries(
      ['stop_id', 'route_id', 'trip_id'].map((name) => [
        `${side}_${name}`,
        columns[name],
      ]),
    );
  };
  const anyStop = () => pick(pick(trips).stops);
  const changes = Array.from({ length: below(8) }, () => {
    const from = anyStop();
    const to = oneIn(random, 3) ? anyStop() : from;
    return Array.from({ length: 1 + below(6) }, () => ({
      ...endOf('from', from),
      ...endOf('to', to),
      transfer_type: pick(['', 0, 1, 2, 2, 2, 3, 3]),
    })).map((row) => ({
      ...row,
      min_transfer_time:
        row.transfer_type === 2 ? pick(['', 0, 180, 300, 421, 900]) : '',
    }));
  });
  const links = sequels
    .filter(() => oneIn(random, 2))
    .map(([first, second]) => ({
      from_trip_id: first.spec.trip_id,
      to_trip_id: second.spec.trip_id,
      transfer_type: pick([4, 4, 5]),
    }));
  return [...changes.flat(), ...links];
}

/** A small network that runs around a date, and the hours at which it is busy. */
export function denseFeed(random: Random, timezone: string, date: string) {
  const hours = random.pick([[8], [8], [23.5, 0], [1, 25, 26], [7, 8, 31]]);
  const stops = denseStops(random);
  const served = Object.keys(stops).filter((id) => !stops[id].location_type);
  const { trips, sequels } = denseTrips(random, served, hours);
  const transfers = denseTransfers(random, trips, sequels);
  const compact = (days: number) => shiftDate(date, days).replaceAll('-', '');
  const dates = { start_date: compact(-3), end_date: compact(2) };
  const feed: FeedSpec = {
    timezone,
    stops,
    routes: ROUTES,
    trips: trips.map(({ spec }) => spec),
    services: {
      daily: dates,
      odd: { ...dates, ...onlyOn('monday', 'wednesday', 'friday', 'sunday') },
      even: { ...dates, ...onlyOn('tuesday', 'thursday', 'saturday') },
    },
    files: { 'transfers.txt': transfers.length > 0 ? transfers : null },
  };
  return { feed, hours };
}
