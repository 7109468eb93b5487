import type { Feed } from '@offline-transit/timetable/format';
import { gapAround, type Coverage } from '@offline-transit/timetable/queries';
import type { IsoDate } from '@offline-transit/timetable/time';
import { t } from '@/core/strings';
import { dateText } from '@/core/time';

/** The feeds' agencies, each once. */
export function feedNames(feeds: readonly Feed[]): string {
  return [...new Set(feeds.map((feed) => feed.name))].join(', ');
}

/** "covers 5 Jan 2026 to 8 Mar 2026", or the gap that `date` lies in. */
export function coveredText(coverage: Coverage, date: IsoDate): string {
  const { from, until } = coverage;
  const gap = gapAround(coverage, date);
  return gap
    ? t('time.gap', { last: dateText(gap.last), next: dateText(gap.next) })
    : t('time.covers', { from: dateText(from), until: dateText(until) });
}
