import type { Instant } from '@offline-transit/timetable/time';
import { transit_realtime as realtime } from 'gtfs-realtime-bindings';
import { compile } from 'html-to-text';
import type { Alert, Selector } from './alert';

/** Publishers mean "no end" by the largest number that they can write. */
const YEAR_9000 = 221_845_392_000;

/** Real markup, as against "waits of <5 min". */
const HTML =
  /<\/?(p|br|b|i|u|a|em|strong|div|span|font|ul|ol|li|h\d|table|img)(\s[^<>]*)?\/?>|&(#x?[\da-f]+|[a-z]{2,8});/i;

const htmlToText = compile({
  wordwrap: false,
  preserveNewlines: true,
  limits: { maxDepth: 100 },
  selectors: [
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true } },
    { selector: 'img', format: 'skip' },
  ],
});

/**
 * The alerts of a GTFS-Realtime message, as plain text.
 * @throws Error where the bytes are no such message.
 */
export function decodeAlerts(bytes: Uint8Array, language = 'en'): Alert[] {
  const { FeedMessage } = realtime;
  // Unlike the decoded message, this leaves absent fields absent.
  const { entity = [] } = FeedMessage.toObject(FeedMessage.decode(bytes), {
    longs: Number,
  }) as realtime.IFeedMessage;

  return (entity ?? []).flatMap(({ id, isDeleted, alert }) => {
    if (!alert || isDeleted) return [];
    const header = textOf(alert.headerText, language);
    const description = textOf(alert.descriptionText, language);
    const title = header || description.split('\n')[0];
    if (!title) return [];
    return {
      id,
      title: title.replace(/\s+/g, ' '),
      body: description === title ? '' : description,
      selectors: (alert.informedEntity ?? []).flatMap(selectorOf),
      periods: (alert.activePeriod ?? []).map(({ start, end }) => ({
        start: instantOf(Number(start)),
        end: instantOf(Number(end)),
      })),
    };
  });
}

function instantOf(seconds: number): Instant | null {
  return seconds > 0 && seconds < YEAR_9000 ? seconds : null;
}

function selectorOf(entity: realtime.IEntitySelector): Selector[] {
  const routeId = entity.routeId || entity.trip?.routeId || undefined;
  // One stop or trip of an agency is not all of its lines.
  if (!routeId && (entity.stopId || entity.trip)) return [];
  const agencyId = entity.agencyId || undefined;
  const routeType = entity.routeType ?? undefined;
  return routeId || agencyId || routeType !== undefined
    ? [{ agencyId, routeId, routeType }]
    : [];
}

/** The wanted language, else the untagged text, else the first; plain before HTML. */
function textOf(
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
  const chosen = best?.text.replace(/\r\n?/g, '\n') ?? '';
  return (HTML.test(chosen) ? htmlToText(chosen) : chosen)
    .replace(/\n\s*\n/g, '\n\n')
    .trim();
}
