import {
  periodsLeft,
  type AdvisoryJson,
  type Period,
  type Subject,
} from '@offline-transit/timetable/contract';
import {
  findLine,
  type Line,
  type Timetable,
} from '@offline-transit/timetable/queries';
import { dateOf, type Instant } from '@offline-transit/timetable/time';
import { sortBy, uniq, uniqBy } from 'es-toolkit';
import { mapPaced } from '../paced';
import type { AlertBatch } from './alert';
import { alertMatcher } from './alert-matcher';
import { effectTitle } from './effect-title';
import { matchNames } from './name-match';
import type { Named } from './selector-match';

/** Those in force, newest first, and then those to come, soonest first. */
export async function advisoriesAt(
  batches: readonly AlertBatch[],
  timetable: Timetable,
  now: Instant,
): Promise<AdvisoryJson[]> {
  const today = timetable.zone.wallTime(now).date;
  const bySource = await mapPaced(batches, async (batch) => {
    const matchesOf = await alertMatcher(timetable, batch, today);
    return mapPaced(batch.alerts, async (alert) => {
      const [period] = periodsLeft(alert.periods, now);
      if (!period) return [];
      const { start, end } = periodJson(period);
      const matches = matchesOf(alert);
      const named = alert.names
        ? (await matchNames(timetable, batch.feed, today, alert.names)).named
        : matches;
      const lines = uniq(named.flatMap((each) => each.lines));
      const advisory: AdvisoryJson = {
        id: alert.id,
        title: alert.title || effectTitle(alert.effect, matches),
        body: alert.body,
        routeIds: sortBy(lines, ['row']).flatMap((line) =>
          lineIds(timetable, line),
        ),
        activeFrom: start,
        activeTo: end,
        fetchedAt: isoText(batch.fetchedAt),
        periods: alert.periods.map(periodJson),
        subjects: subjectsOf(named),
        url: alert.url ?? null,
      };
      return [{ advisory, wait: (period.start ?? 0) - now }];
    });
  });
  const listed = bySource
    .flat(2)
    .sort(
      (a, b) =>
        Number(a.wait > 0) - Number(b.wait > 0) ||
        Math.abs(a.wait) - Math.abs(b.wait),
    );
  return withUniqueIds(listed.map(({ advisory }) => advisory));
}

/**
 * A client that matches by id alone may hold any of the editions, so it gets
 * the ids of each, bar those that mean another line in one of them.
 */
function lineIds(timetable: Timetable, line: Line): string[] {
  const starts = timetable.header.feeds
    .flatMap(({ editions }) => (editions.length > 1 ? editions : []))
    .map(({ startDay }) => dateOf(startDay));
  const safe = line.routeIds.filter((id) =>
    starts.every((date) => findLine(timetable, id, date) === line),
  );
  return starts[0] && safe[0] ? safe : [line.id];
}

/** A trip alone is no subject: the schedule does not keep the feed's trip ids. */
function subjectsOf(named: Named[]): Subject[] {
  const subjects = named
    .map(({ subject }) => subject)
    .filter(
      ({ routeId, stopId, agencyId, routeType }) =>
        (routeId ?? stopId ?? agencyId ?? routeType) !== undefined,
    );
  return uniqBy(subjects, (subject) => JSON.stringify(subject));
}

function periodJson({ start, end }: Period): AdvisoryJson['periods'][number] {
  return {
    start: start === null ? null : isoText(start),
    end: end === null ? null : isoText(end),
  };
}

function withUniqueIds(advisories: AdvisoryJson[]): AdvisoryJson[] {
  const uses = new Map<string, number>();
  return advisories.map((advisory) => {
    const use = (uses.get(advisory.id) ?? 0) + 1;
    uses.set(advisory.id, use);
    return use > 1 ? { ...advisory, id: `${advisory.id}#${use}` } : advisory;
  });
}

export function isoText(at: Instant): string {
  return new Date(Math.floor(at) * 1000).toISOString();
}
