import type { Service } from '../format/header';
import { Column } from '../format/packed';
import type { PatternRow } from '../format/rows';
import { runsOn } from '../format/service';
import type { Day, Instant } from '../time/dates';
import type { ServiceDay } from '../time/zone';

/** When a pattern's trips pass one of its calls; see `CallRow`. */
export interface CallTimes {
  departures: Column;
  dwells: Column | undefined;
}

/** One trip on one service day. Stored times become instants here alone. */
export class TripTimes {
  constructor(
    readonly serviceDay: ServiceDay,
    /** Its position among its pattern's trips. */
    readonly index: number,
    /** When it leaves its first stop. */
    readonly start: Instant,
    private readonly timing: number,
    /** Seconds between vehicles where the trip has no exact times, else 0. */
    readonly headway: number,
  ) {}

  departure(call: CallTimes): Instant {
    return this.start + call.departures.get(this.timing);
  }

  arrival(call: CallTimes): Instant {
    return this.departure(call) - (call.dwells?.get(this.timing) ?? 0);
  }
}

/** The trips of one pattern, on any date. */
export class PatternTrips {
  private readonly services: Column;
  private readonly serviceEnds: Column;
  private readonly starts: Column;
  private readonly timings: Column;
  private readonly headways: Column | undefined;

  constructor(
    private readonly calendar: readonly Service[],
    row: PatternRow,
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

  /** In no useful order. */
  runningOn(serviceDay: ServiceDay): TripTimes[] {
    const trips: TripTimes[] = [];
    for (const i of this.servicesOn(serviceDay.day)) {
      const end = this.serviceEnds.get(i);
      const first = i === 0 ? 0 : this.serviceEnds.get(i - 1);
      for (let at = first; at < end; at++) {
        const start = serviceDay.start + this.starts.get(at);
        const timing = this.timings.get(at);
        const headway = this.headways?.get(at) ?? 0;
        trips.push(new TripTimes(serviceDay, at, start, timing, headway));
      }
    }
    return trips;
  }
}
