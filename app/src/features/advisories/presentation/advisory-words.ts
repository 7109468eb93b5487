import type { Period } from '@offline-transit/timetable/contract';
import { MINUTE, type Instant } from '@offline-transit/timetable/time';
import { dotted, t } from '@/core/strings';
import { dateText, type TimeFormatter } from '@/core/time';
import type { Concern, Shown } from '../domain/concerns';
import type { Dated } from '../domain/selection';

/** More names would leave no room for the title. */
const MOST_NAMES = 3;

function momentText(format: TimeFormatter, at: Instant): string {
  return `${dateText(format.zone.wallTime(at).date)}, ${format.time(at)}`;
}

export function lastUpdatedText(format: TimeFormatter, at: Instant): string {
  return t('advisories.lastUpdated', { time: momentText(format, at) });
}

/** Whole days go by their first and last date, not by the midnight after. */
export function periodText(
  format: TimeFormatter,
  { start, end }: Period,
): string {
  const { zone } = format;
  const isWholeDays = [start, end].every(
    (at) => at === null || zone.wallTime(at).minutes === 0,
  );
  const text = (at: Instant | null, back = 0): string | false =>
    at !== null &&
    (isWholeDays
      ? dateText(zone.wallTime(at - back).date)
      : momentText(format, at));
  const [from, until] = [text(start), text(end, MINUTE)];
  if (from && from === until) return from;
  if (from && until) return t('advisories.between', { from, until });
  if (from) return t('advisories.from', { from });
  return until ? t('advisories.until', { until }) : t('advisories.always');
}

/** Says the periods that follow the one shown, if there are any. */
export function againText(
  format: TimeFormatter,
  later: readonly Period[],
): string | undefined {
  const start = later[0]?.start;
  if (!start) return undefined;
  const from = momentText(format, start);
  return t('advisories.again', { count: later.length, from });
}

function fewOf(names: readonly string[]): string {
  const more = names.length - MOST_NAMES;
  const few = names.slice(0, MOST_NAMES).join(', ');
  return more > 0 ? `${few} ${t('common.moreLines', { count: more })}` : few;
}

/** Says what it is about, where that is not plain from the screen. */
function reachText(
  { reach, lines, stations }: Concern,
  shown: Shown,
): string | false {
  const stationsShown = shown.stations.length;
  if (reach === 'stop') {
    const names = fewOf(stations.map(({ name }) => name));
    return stationsShown > 1 && t('advisories.at', { names });
  }
  const labels = fewOf(lines.map(({ label }) => label));
  const named = { count: lines.length, labels };
  return reach === 'line'
    ? (stationsShown === 1 || shown.lines.length > 1) &&
        t('advisories.lines', named)
    : stationsShown > 0 && t('advisories.elsewhere', named);
}

/** "Elsewhere on line 1 · From 22:00 · Stop closed". */
export function concernText(
  format: TimeFormatter,
  concern: Concern & Dated,
  shown: Shown,
): string {
  const { startsAt, advisory } = concern;
  return dotted(
    reachText(concern, shown),
    startsAt !== null &&
      t('advisories.startsAt', { time: format.time(startsAt) }),
    advisory.title,
  );
}
