import * as z from 'zod/mini';
import type { Instant } from '../time/dates';
import { instant } from './instant';
import { SUBJECT } from './subject';

/** Null leaves that end open. */
const PERIOD = z.object({
  start: z.nullable(instant),
  end: z.nullable(instant),
});
export type Period = z.output<typeof PERIOD>;

const ADVISORY = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  /** The ids of the schedule's lines. */
  routeIds: z.array(z.string()),
  /** The current or next period, by the backend's clock. */
  activeFrom: z.nullable(instant),
  activeTo: z.nullable(instant),
  fetchedAt: instant,
  /** All of them, in order. None touches another. */
  periods: z.optional(z.array(PERIOD).check(z.minLength(1))),
  subjects: z.optional(z.array(SUBJECT)),
  /** The publisher's page. The app opens nothing but the web. */
  url: z.catch(z.nullish(z.string().check(z.regex(/^https?:\/\//i))), null),
});

/** As any release's backend answers it, and as any release's app stored it. */
export type AnyAdvisory = z.output<typeof ADVISORY>;
export type Advisory = Required<AnyAdvisory>;
export type AdvisoryJson = Required<z.input<typeof ADVISORY>>;

/** Fills in the keys that 0.1.1 lacks from those that it has. */
export function wholeAdvisory(advisory: AnyAdvisory): Advisory {
  const {
    periods = [{ start: advisory.activeFrom, end: advisory.activeTo }],
    subjects = advisory.routeIds.map((routeId) => ({ routeId })),
    url = null,
  } = advisory;
  return { ...advisory, periods, subjects, url };
}

/** `GET /advisories`. */
export const ADVISORIES = z.array(z.pipe(ADVISORY, z.transform(wholeAdvisory)));

/** The oldest source's last good reading, which an empty list cannot carry. */
export const UPDATED_AT_HEADER = 'Advisories-Updated-At';

/** How many sources have never been read, so that the list lacks their alerts. */
export const UNREAD_SOURCES_HEADER = 'Advisories-Unread-Sources';

/** The period in force at `at`, if there is one, and those after it. */
export function periodsLeft(periods: readonly Period[], at: Instant): Period[] {
  return periods.filter(({ end }) => end === null || end > at);
}
