import type { PlainStop } from './stops';
import { readRows, type Row } from './tables';

/** What one end of a row names. Ids have the feed's prefix. */
export interface TransferEnd {
  /** A stop or a parent station. Rows of types 4 and 5 need none. */
  place?: PlainStop;
  routeId?: string;
  tripId?: string;
}

export interface PlainTransfer {
  from: TransferEnd;
  to: TransferEnd;
  type: number;
  minimum?: number;
}

/** By the feed's own ids. */
interface Known {
  stops: Map<string, PlainStop>;
  routes: Map<string, unknown>;
  trips: Map<string, unknown>;
}

export const isAboutChange = ({ from, to, type }: PlainTransfer) =>
  type <= 3 && !!from.place && !!to.place;

export const allowsChange = (row: PlainTransfer) =>
  isAboutChange(row) && row.type !== 3;

/** The rows of `transfers.txt` that name only what the feed has. */
export function readTransfers(feed: string, prefix: string, known: Known) {
  function endOf(row: Row, side: string): TransferEnd | undefined {
    const [stop, route, trip] = ['stop', 'route', 'trip'].map(
      (kind) => row[`${side}_${kind}_id`],
    );
    if (stop && !known.stops.has(stop)) return undefined;
    if (route && !known.routes.has(route)) return undefined;
    if (trip && !known.trips.has(trip)) return undefined;
    return {
      place: stop ? known.stops.get(stop) : undefined,
      routeId: route && !trip ? prefix + route : undefined,
      tripId: trip ? prefix + trip : undefined,
    };
  }
  return readRows(feed, 'transfers.txt').flatMap((row): PlainTransfer[] => {
    const [from, to] = [endOf(row, 'from'), endOf(row, 'to')];
    const type = Number(row.transfer_type);
    const minimum = row.min_transfer_time ? +row.min_transfer_time : undefined;
    return from && to ? [{ from, to, type, minimum }] : [];
  });
}
