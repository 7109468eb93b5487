import type { Instant } from '@offline-transit/timetable';
import { t } from '@/core/strings';
import { dateText, type ClockFace } from '@/core/time';
import type { Advisory } from '../domain/advisory';

function momentText(face: ClockFace, at: Instant): string {
  return `${dateText(face.zone.wallTime(at).date)}, ${face.time(at)}`;
}

export function lastUpdatedText(face: ClockFace, at: Instant): string {
  return t('advisories.lastUpdated', { time: momentText(face, at) });
}

export function periodText(face: ClockFace, advisory: Advisory): string {
  const [from, until] = [advisory.activeFrom, advisory.activeTo].map(
    (at) => at !== null && momentText(face, at),
  );
  if (from && until) return t('advisories.between', { from, until });
  if (from) return t('advisories.from', { from });
  return until ? t('advisories.until', { until }) : t('advisories.always');
}
