import type { Service } from '../format/header';
import { Column, columnOf, repeatingAt } from '../format/packed';
import { wheelchairOf, type PatternRow } from '../format/rows';
import { runsOn } from '../format/service';
import type { Day, Instant } from '../time/dates';
import type { ServiceDay } from '../time/zone';

/** When a pattern's trips pass one of its calls; see `CallRow`. */
export interface CallTimes {
  departures: Column;
  dwells: Column | undefined;
  estimates: Column | undefined;
}

/** One trip on one service day. Stored times become instants here alone. */
export class TripTimes {
  constructor(
    readonly serviceDay: ServiceDay,
    /** Its position among its pattern's trips. */
    readonly index: number,
    /** When it leaves its first stop. */
    readonly start: Instant,
    /** Its position in its calls' lists. */
    readonly timing: number,
    /** Seconds between vehicles where the trip has no exact times, else 0. */
    readonly headway: number,
  ) {}

  departure(call: CallTimes): Instant {
    return this.start + call.departures.get(this.timing);
  }

  arrival(call: CallTimes): Instant {
    return this.departure(call) - (call.dwells?.get(this.timing) ?? 0);
  }

  /** True where the feed gives the time with `timepoint` 0. */
  isEstimated(call: CallTimes): boolean {
    return repeatingAt(call.estimates, this.timing) === 1;
  }
}

/** The trips of one pattern, on any date. */
export class PatternTrips {
  private readonly services: Column;
  private readonly serviceEnds: Column;
  private readonly starts: Column;
  private readonly timings: Column;
  private readonly headways: Column | undefined;
  private readonly access: Column | undefined;
  private names: string[] | undefined;

  constructor(
    private readonly calendar: readonly Service[],
    private readonly row: PatternRow,
  ) {
    this.services = new Column(row.services);
    this.serviceEnds = new Column(row.serviceEnds);
    this.starts = new Column(row.starts);
    this.timings = new Column(row.timings);
    this.headways = columnOf(row.headways);
    this.access = columnOf(row.tripAccess);
  }

  get count(): number {
    return this.starts.length;
  }

  /** The name that riders know a trip by, such as a train's number. */
  nameOf({ index }: TripTimes): string | null {
    this.names ??= this.row.tripNames?.split('\n') ?? [];
    return this.names[index] || null;
  }

  /** Whether a trip's vehicle takes a wheelchair; null where unknown. */
  wheelchairOn({ index }: TripTimes): boolean | null {
    return wheelchairOf(repeatingAt(this.access, index));
  }

  /** Which of its services run on a day; equal for days with the same trips. */
  servicesOn(day: Day): number[] {
    const running: number[] = [];
    for (let i = 0; i < this.services.length; i++) {
      if (runsOn(this.calendar[this.services.get(i)]!, day)) running.push(i);
    }
    return running;
  }

  /** Those that start in a span, or all. In no useful order. */
  runningOn(
    serviceDay: ServiceDay,
    from: Instant = -Infinity,
    until: Instant = Infinity,
  ): TripTimes[] {
    const trips: TripTimes[] = [];
    for (const i of this.servicesOn(serviceDay.day)) {
      const end = this.serviceEnds.get(i);
      const first = i === 0 ? 0 : this.serviceEnds.get(i - 1);
      for (let at = first; at < end; at++) {
        const start = serviceDay.start + this.starts.get(at);
        if (start > until) break;
        if (start < from) continue;
        const timing = this.timings.get(at);
        const headway = this.headways?.get(at) ?? 0;
        trips.push(new TripTimes(serviceDay, at, start, timing, headway));
      }
    }
    return trips;
  }
}
