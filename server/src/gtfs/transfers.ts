import type { Cell } from './cell';
import { LIMITS } from './limits';
import { faultFrom, type Fault } from './notes';
import type { GtfsRoute } from './routes';
import type { ParentStation, Stops } from './stops';
import { readTable, type Reading, type Row } from './table';
import type { GtfsTrip } from './trip';

const NEEDS_MINIMUM = 2;
const FORBIDDEN = 3;
const STAY_ABOARD = 4;
const GET_OFF = 5;

const COLUMNS = [
  'from_stop_id',
  'to_stop_id',
  'transfer_type',
  'min_transfer_time',
  'from_route_id',
  'to_route_id',
  'from_trip_id',
  'to_trip_id',
] as const;

type TransferCells = Row<(typeof COLUMNS)[number]>;

/** For each parent station, the others that a transfer joins it to. */
export type LinkedParents = Map<ParentStation, Set<ParentStation>>;

export interface GtfsTransferEnd {
  stopId: string;
  /** A row that names a trip is about that trip, whatever route it names. */
  trip: GtfsTrip | null;
  route: GtfsRoute | null;
}

/** A row about changing vehicles. */
export interface GtfsTransfer {
  from: GtfsTransferEnd;
  to: GtfsTransferEnd;
  /** Seconds. */
  minimum: number | null;
  forbidden: boolean;
}

/** A row about one vehicle's two trips. */
export interface GtfsTripLink {
  from: GtfsTrip;
  to: GtfsTrip;
  staysAboard: boolean;
  line: number;
}

export interface GtfsTransfers {
  linkedParents: LinkedParents;
  transfers: GtfsTransfer[];
  tripLinks: GtfsTripLink[];
}

interface Known {
  stops: Stops;
  routes: Map<string, GtfsRoute>;
  trips: Map<string, GtfsTrip>;
}

export async function readTransfers(
  reading: Reading,
  known: Known,
): Promise<GtfsTransfers> {
  const linkedParents: LinkedParents = new Map();
  const transfers: GtfsTransfer[] = [];
  const tripLinks: GtfsTripLink[] = [];
  const ignore = ({ place, cause }: Fault): void =>
    reading.notes.at('badTransfer', place, cause);

  /** Whatever else is wrong with the row, it shows that they lie together. */
  function linkParents(row: TransferCells): void {
    const from = known.stops.parentOf(row.from_stop_id.text());
    const to = known.stops.parentOf(row.to_stop_id.text());
    if (!from || !to || from === to) return;
    if (row.transfer_type.optionalNumber() >= FORBIDDEN) return;
    linkedParents.set(from, (linkedParents.get(from) ?? new Set()).add(to));
    linkedParents.set(to, (linkedParents.get(to) ?? new Set()).add(from));
  }

  function accept(row: TransferCells, line: number): void {
    const type = row.transfer_type.code(GET_OFF);
    if (type < STAY_ABOARD) transfers.push(transferIn(row, type, known));
    else {
      const from = listed(row.from_trip_id, known.trips, 'trips.txt');
      const to = listed(row.to_trip_id, known.trips, 'trips.txt');
      tripLinks.push({ from, to, staysAboard: type === STAY_ABOARD, line });
    }
  }

  await readTable(
    reading,
    {
      file: 'transfers.txt',
      required: [],
      optional: COLUMNS,
      onBadRow: (_, fault) => ignore(fault),
      onCutRow: (_, fault) => ignore(fault),
    },
    (row, line) => {
      linkParents(row);
      try {
        accept(row, line);
      } catch (error) {
        ignore(faultFrom(error, 'badTransfer'));
      }
    },
  );
  return { linkedParents, transfers, tripLinks };
}

function transferIn(
  row: TransferCells,
  type: number,
  known: Known,
): GtfsTransfer {
  const from = endIn(
    row.from_stop_id,
    row.from_route_id,
    row.from_trip_id,
    known,
  );
  const to = endIn(row.to_stop_id, row.to_route_id, row.to_trip_id, known);
  if (type === FORBIDDEN) return { from, to, minimum: null, forbidden: true };
  const time = row.min_transfer_time;
  const minimum = time.text() ? time.integer(LIMITS.transferSeconds) : null;
  if (minimum === null && type === NEEDS_MINIMUM) time.note('untimedTransfer');
  return { from, to, minimum, forbidden: false };
}

function endIn(
  stop: Cell,
  route: Cell,
  trip: Cell,
  { stops, routes, trips }: Known,
): GtfsTransferEnd {
  const hasRoute = route.text() && !trip.text();
  return {
    stopId: listed(stop, stops.locations, 'stops.txt').id,
    trip: trip.text() ? listed(trip, trips, 'trips.txt') : null,
    route: hasRoute ? listed(route, routes, 'routes.txt') : null,
  };
}

function listed<T>(cell: Cell, byId: Map<string, T>, file: string): T {
  return byId.get(cell.id()) ?? cell.refuse(`an id from ${file}`);
}
