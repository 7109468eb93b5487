import type { Advisory } from '@offline-transit/timetable/contract';
import type { Instant } from '@offline-transit/timetable/time';
import { t } from '@/core/strings';
import { dateText, type TimeFormatter } from '@/core/time';

function momentText(format: TimeFormatter, at: Instant): string {
  return `${dateText(format.zone.wallTime(at).date)}, ${format.time(at)}`;
}

export function lastUpdatedText(format: TimeFormatter, at: Instant): string {
  return t('advisories.lastUpdated', { time: momentText(format, at) });
}

export function periodText(format: TimeFormatter, advisory: Advisory): string {
  const [from, until] = [advisory.activeFrom, advisory.activeTo].map(
    (at) => at !== null && momentText(format, at),
  );
  if (from && until) return t('advisories.between', { from, until });
  if (from) return t('advisories.from', { from });
  return until ? t('advisories.until', { until }) : t('advisories.always');
}
