import type { FeedSpec, TripSpec } from '../support/feed';
import { between, riderOf } from './rider';

export interface More extends Omit<Partial<FeedSpec>, 'files'> {
  /** Rows under `TRANSFER_COLUMNS`, such as `B,B,2,300`. */
  transfers?: string[];
}

const TRANSFER_COLUMNS =
  'from_stop_id,to_stop_id,transfer_type,min_transfer_time,from_route_id,to_route_id,from_trip_id,to_trip_id';

/** Runs on one Wednesday. Trips `T1`, `T2`… are on lines `L1`, `L2`… */
export const networkOf = (
  trips: FeedSpec['trips'],
  { transfers, ...more }: More = {},
) =>
  riderOf({
    trips: trips.map((trip, i): TripSpec => {
      const spec = typeof trip === 'string' ? { calls: trip } : trip;
      return { route_id: `L${i + 1}`, ...spec };
    }),
    services: { S: between(20270106) },
    files: transfers && {
      'transfers.txt': [TRANSFER_COLUMNS, ...transfers, ''].join('\n'),
    },
    ...more,
  });

/** The spec's list from A to Z on such a network. */
export const journeys = async (
  trips: FeedSpec['trips'],
  more?: More,
  when?: string,
) => (await networkOf(trips, more)).journeys('A', 'Z', when);
