import type { Period } from '@offline-transit/timetable/contract';
import type { Instant } from '@offline-transit/timetable/time';
import { transit_realtime as realtime } from 'gtfs-realtime-bindings';
import { parseUrl } from '../config/request';
import { mapPaced } from '../paced';
import { joinedPeriods, type Alert, type Selector } from './alert';
import { plainText } from './plain-text';

/** Publishers mean "no end" by the largest number that they can write. */
const YEAR_9000 = 221_845_392_000;
/** September 2001 in milliseconds. In seconds, it is far past the year 9999. */
const LEAST_MILLISECONDS = 1e12;

/**
 * The alerts of a GTFS-Realtime message, as plain text.
 * @throws Error where the bytes are no such message.
 */
export async function decodeAlerts(
  bytes: Uint8Array,
  language = 'en',
): Promise<Alert[]> {
  const entities = realtime.FeedMessage.decode(bytes).entity.filter(
    ({ alert, isDeleted }) => alert && !isDeleted,
  );
  return mapPaced(entities, ({ id, alert }) => alertOf(id, alert!, language));
}

function alertOf(id: string, alert: realtime.IAlert, language: string): Alert {
  const header = plainText(translated(alert.headerText, language));
  const description = plainText(translated(alert.descriptionText, language));
  const title = header || description.split('\n')[0]!;
  return {
    id,
    title: title.replace(/\s+/g, ' '),
    body: description === title ? '' : description,
    effect: given(alert, 'effect'),
    url: parseUrl(translated(alert.url, language))?.href,
    selectors: (alert.informedEntity ?? []).map(selectorOf),
    periods: joinedPeriods((alert.activePeriod ?? []).map(periodOf)),
  };
}

/** A decoded message inherits a default, such as 0, for each absent field. */
function given<Key extends string>(
  message: Partial<Record<Key, number | null>>,
  key: Key,
): number | undefined {
  return Object.hasOwn(message, key) ? (message[key] ?? undefined) : undefined;
}

function periodOf({ start, end }: realtime.ITimeRange): Period {
  return { start: instantOf(Number(start)), end: instantOf(Number(end)) };
}

function instantOf(time: number): Instant | null {
  const seconds = time < LEAST_MILLISECONDS ? time : Math.floor(time / 1000);
  return seconds > 0 && seconds < YEAR_9000 ? seconds : null;
}

function selectorOf(entity: realtime.IEntitySelector): Selector {
  const routeId = entity.routeId || entity.trip?.routeId;
  const stopId = entity.stopId || undefined;
  const routeType = given(entity, 'routeType');
  const someTrips = !!entity.trip || given(entity, 'directionId') !== undefined;
  // Either id is enough: publishers' agency ids often differ from the schedule's.
  if (routeId) return { routeId, stopId, someTrips };
  if (stopId) return { stopId, routeType, someTrips };
  // One trip of an agency is not all of its lines.
  if (entity.trip) return { someTrips };
  return { agencyId: entity.agencyId || undefined, routeType };
}

/** The wanted language, else the untagged text, else the first; plain before HTML. */
function translated(
  text: realtime.ITranslatedString | null | undefined,
  language: string,
): string {
  const primary = (tag: string): string => tag.toLowerCase().split(/[-_]/)[0]!;
  const rank = (tag: string): number =>
    (primary(tag) === primary(language) ? 0 : tag === '' ? 2 : 4) +
    Number(/html/i.test(tag));
  const [best] = (text?.translation ?? [])
    .filter((translation) => translation.text.trim())
    .sort((a, b) => rank(a.language ?? '') - rank(b.language ?? ''));
  return best?.text ?? '';
}
