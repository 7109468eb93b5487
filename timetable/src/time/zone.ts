import {
  DAY,
  HOUR,
  MINUTE,
  clockText,
  dateOf,
  dayOf,
  type Day,
  type Instant,
  type IsoDate,
} from './dates';

/** From this instant on, clocks are this many seconds ahead of UTC. */
export type ZoneOffset = [from: Instant, seconds: number];

/** What the agency's clocks and calendars show at an instant. */
export interface WallTime {
  date: IsoDate;
  /** Whole minutes after midnight. */
  minutes: number;
}

/** A date of the timetable, whose times count from `start`. */
export interface ServiceDay {
  day: Day;
  date: IsoDate;
  start: Instant;
}

/**
 * The agency's time zone, from the offsets compiled into the file, so that no
 * answer depends on the phone's zone table.
 */
export class Zone {
  /** @param offsets Ascending. The first also holds for all earlier time. */
  constructor(
    readonly name: string,
    private readonly offsets: readonly ZoneOffset[],
  ) {}

  offsetAt(at: Instant): number {
    return this.periodAt(at)[1];
  }

  wallTime(at: Instant): WallTime {
    const local = at + this.offsetAt(at);
    const day = Math.floor(local / DAY);
    return {
      date: dateOf(day),
      minutes: Math.floor((local - day * DAY) / MINUTE),
    };
  }

  /**
   * The first instant at which clocks show this time or a later one, so a
   * repeated or skipped hour hides no departure.
   */
  instantOf({ date, minutes }: WallTime): Instant {
    return this.firstShowing(dayOf(date) * DAY + minutes * MINUTE);
  }

  midnight(day: Day): Instant {
    return this.firstShowing(day * DAY);
  }

  /** What a service day's times count from: noon minus twelve hours. */
  serviceDayStart(day: Day): Instant {
    return this.firstShowing(day * DAY + 12 * HOUR) - 12 * HOUR;
  }

  serviceDay(day: Day): ServiceDay {
    return { day, date: dateOf(day), start: this.serviceDayStart(day) };
  }

  /** Where clocks go back and show this time twice: which of the two it is. */
  repetition(at: Instant): 'first' | 'second' | undefined {
    const before = this.offsetAt(at - DAY);
    const after = this.offsetAt(at + DAY);
    const shift = before - after;
    if (shift <= 0) return undefined;
    if (this.offsetAt(at) === before) {
      return this.offsetAt(at + shift) === after ? 'first' : undefined;
    }
    return this.offsetAt(at - shift) === before ? 'second' : undefined;
  }

  /** ISO 8601 with the agency's offset. */
  isoText(at: Instant): string {
    const offset = this.offsetAt(at);
    const local = new Date((at + offset) * 1000).toISOString().slice(0, 19);
    const sign = offset < 0 ? '-' : '+';
    return local + sign + clockText(Math.floor(Math.abs(offset) / MINUTE));
  }

  private firstShowing(local: number): Instant {
    const before = this.offsetAt(local - DAY);
    if (this.offsetAt(local - before) === before) return local - before;
    const [change, after] = this.periodAt(local - before);
    return Math.max(change, local - after);
  }

  private periodAt(at: Instant): ZoneOffset {
    let low = 0;
    let high = this.offsets.length - 1;
    while (low < high) {
      const middle = (low + high + 1) >> 1;
      if (this.offsets[middle]![0] <= at) low = middle;
      else high = middle - 1;
    }
    return this.offsets[low]!;
  }
}
