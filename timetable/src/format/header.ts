import type { Day, IsoDate } from '../time/dates';
import type { DayRun } from '../time/day-runs';
import type { ZoneOffset } from '../time/zone';
import type { HeadsignLead } from './headsigns';
import type { Mode } from './modes';
import type { Ranks, Translations } from './translations';

/** The file's one `header` row: all that is small and always needed. */
export interface Header {
  format: number;
  name: string;
  /** An http(s) address, or null. */
  website: string | null;
  /** True for the fictional sample metro. */
  sample: boolean;
  timezone: string;
  offsets: ZoneOffset[];
  publishedAt: IsoDate;
  validFrom: IsoDate;
  validUntil: IsoDate;
  /** The largest time of any call, in seconds into its service day. */
  latestSecond: number;
  /** Every language that some name has a translation in. */
  languages: string[];
  feeds: Feed[];
  agencies: Agency[];
  /** In the order that riders see them. */
  lines: LineRecord[];
  services: Service[];
}

export interface Feed {
  /** Prefixes the feed's ids where several feeds are built together. */
  id: string;
  /** Its agencies, as riders know them. */
  name: string;
  /** Whom to credit for the data. */
  publisher: string;
  /** The dates that its editions span, both included. */
  firstDay: Day;
  lastDay: Day;
  /** Dates with under a third of that weekday's usual trips, or no edition. */
  thinDays: DayRun[];
  /** In order of their starts. */
  editions: EditionRecord[];
}

/** One timetable of a feed. Its services are cut to its `days`. */
export interface EditionRecord {
  /** The one of `days` on which it takes over. */
  startDay: Day;
  /** The dates that it answers for, and no other edition of the feed does. */
  days: DayRun[];
}

export interface Agency {
  id: string;
  name: string;
  url: string | null;
  translations?: Translations;
}

export interface LineRecord {
  /** The first of `routeIds`. */
  id: string;
  /** Every route that this line stands for; see `qualifiedId`. */
  routeIds: string[];
  /** An index into the header's agencies. */
  agency: number;
  /** Empty where the line is known by its long name. */
  shortName: string;
  longName: string;
  /** GTFS `route_type`, basic or extended. */
  type: number;
  mode: Mode;
  /** `#RRGGBB`, or null where the feed gives none. */
  color: string | null;
  textColor: string | null;
  /** Absent where all of its headsigns start with their place. */
  leads?: HeadsignLead[];
  shortNames?: Translations;
  longNames?: Translations;
  /** By its label. Absent where no line's label has a translation. */
  ranks?: Ranks;
}

/** The dates on which some trips run. */
export interface Service {
  /** Bit 0 is Monday. */
  weekdays: number;
  firstDay: Day;
  lastDay: Day;
  added: Day[];
  removed: Day[];
}
