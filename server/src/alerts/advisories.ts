import type { AdvisoryJson } from '@offline-transit/timetable/contract';
import type { Header } from '@offline-transit/timetable/format';
import type { Instant } from '@offline-transit/timetable/time';
import type { AlertBatch, Period } from './alert';
import { lineMatcher } from './line-matcher';

const ALWAYS: Period = { start: null, end: null };

/** Those in force, newest first, and then those to come, soonest first. */
export function advisoriesAt(
  batches: readonly AlertBatch[],
  header: Header,
  now: Instant,
): AdvisoryJson[] {
  const listed = batches.flatMap((batch) => {
    const linesOf = lineMatcher(header, batch);
    return batch.alerts.flatMap(({ id, title, body, selectors, periods }) => {
      const period = periods.length > 0 ? currentOrNext(periods, now) : ALWAYS;
      if (!period) return [];
      const advisory: AdvisoryJson = {
        id,
        title,
        body,
        routeIds: linesOf(selectors),
        activeFrom: period.start === null ? null : isoText(period.start),
        activeTo: period.end === null ? null : isoText(period.end),
        fetchedAt: isoText(batch.fetchedAt),
      };
      return { advisory, wait: (period.start ?? 0) - now };
    });
  });
  listed.sort(
    (a, b) =>
      Number(a.wait > 0) - Number(b.wait > 0) ||
      Math.abs(a.wait) - Math.abs(b.wait),
  );
  return withUniqueIds(listed.map(({ advisory }) => advisory));
}

/** Periods that touch count as one, or the alert would seem to end early. */
function currentOrNext(periods: Period[], now: Instant): Period | undefined {
  const [first, ...later] = periods
    .filter(({ end }) => end === null || end > now)
    .sort((a, b) => (a.start ?? 0) - (b.start ?? 0));
  if (!first) return undefined;
  let { end } = first;
  for (const next of later) {
    if (end === null || (next.start ?? 0) > end) break;
    end = next.end === null ? null : Math.max(end, next.end);
  }
  return { start: first.start, end };
}

function withUniqueIds(advisories: AdvisoryJson[]): AdvisoryJson[] {
  const uses = new Map<string, number>();
  return advisories.map((advisory) => {
    const use = (uses.get(advisory.id) ?? 0) + 1;
    uses.set(advisory.id, use);
    return use > 1 ? { ...advisory, id: `${advisory.id}#${use}` } : advisory;
  });
}

function isoText(at: Instant): string {
  return new Date(Math.floor(at) * 1000).toISOString();
}
