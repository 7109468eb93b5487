import type { Service } from '../format/header';
import { Column } from '../format/packed';
import type { PickDropCode, CallRow, PatternRow } from '../format/rows';
import { runsOn } from '../time/calendar';
import type { Day } from '../time/dates';

export type TripsRow = Pick<
  PatternRow,
  'services' | 'serviceEnds' | 'starts' | 'timings' | 'headways'
>;

export const TRIPS_COLUMNS = `pattern.services, pattern.serviceEnds,
  pattern.starts, pattern.timings, pattern.headways`;

/** The trips of one pattern, each known by its position. */
export class PatternTrips {
  private readonly services: Column;
  private readonly serviceEnds: Column;
  private readonly starts: Column;
  private readonly timings: Column;
  private readonly headways: Column | undefined;

  constructor(
    private readonly calendar: readonly Service[],
    row: TripsRow,
  ) {
    this.services = new Column(row.services);
    this.serviceEnds = new Column(row.serviceEnds);
    this.starts = new Column(row.starts);
    this.timings = new Column(row.timings);
    this.headways = row.headways ? new Column(row.headways) : undefined;
  }

  get count(): number {
    return this.starts.length;
  }

  /** Which of its services run on a day; equal for days with the same trips. */
  servicesOn(day: Day): number[] {
    const running: number[] = [];
    for (let i = 0; i < this.services.length; i++) {
      if (runsOn(this.calendar[this.services.get(i)]!, day)) running.push(i);
    }
    return running;
  }

  /** The trips of a service day, in no useful order. */
  runningOn(day: Day): number[] {
    const trips: number[] = [];
    for (const i of this.servicesOn(day)) {
      const end = this.serviceEnds.get(i);
      const first = i === 0 ? 0 : this.serviceEnds.get(i - 1);
      for (let trip = first; trip < end; trip++) trips.push(trip);
    }
    return trips;
  }

  /** Seconds into the service day at which it leaves its first stop. */
  start(trip: number): number {
    return this.starts.get(trip);
  }

  /** Seconds into the service day. */
  departure(trip: number, call: CallTimes): number {
    return this.start(trip) + call.departures.get(this.timings.get(trip));
  }

  /** Seconds into the service day. */
  arrival(trip: number, call: CallTimes): number {
    const dwell = call.dwells?.get(this.timings.get(trip)) ?? 0;
    return this.departure(trip, call) - dwell;
  }

  /** Seconds between vehicles where the trip has no exact time, else 0. */
  headway(trip: number): number {
    return this.headways?.get(trip) ?? 0;
  }
}

/** When a pattern's trips pass one of its calls. */
export interface CallTimes {
  departures: Column;
  dwells: Column | undefined;
}

export function callTimes(
  row: Pick<CallRow, 'departures'> & Partial<Pick<CallRow, 'dwells'>>,
): CallTimes {
  return {
    departures: new Column(row.departures),
    dwells: row.dwells ? new Column(row.dwells) : undefined,
  };
}

const BOARDING = ['regular', 'none', 'phone', 'driver'] as const;

/** How a rider gets on or off at a call. */
export type PickDrop = (typeof BOARDING)[number];

export function pickDropOf(code: PickDropCode): PickDrop {
  return BOARDING[code];
}
