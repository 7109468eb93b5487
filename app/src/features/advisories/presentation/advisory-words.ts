import type { Period } from '@offline-transit/timetable/contract';
import type { Instant } from '@offline-transit/timetable/time';
import { t } from '@/core/strings';
import { dateText, type TimeFormatter } from '@/core/time';

function momentText(format: TimeFormatter, at: Instant): string {
  return `${dateText(format.zone.wallTime(at).date)}, ${format.time(at)}`;
}

export function lastUpdatedText(format: TimeFormatter, at: Instant): string {
  return t('advisories.lastUpdated', { time: momentText(format, at) });
}

export function periodText(format: TimeFormatter, period: Period): string {
  const [from, until] = [period.start, period.end].map(
    (at) => at !== null && momentText(format, at),
  );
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
