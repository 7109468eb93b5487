import type { Feed, Header } from '@offline-transit/timetable/format';
import { coverageOf } from '@offline-transit/timetable/queries';
import { MINUTE, Zone, type Instant } from '@offline-transit/timetable/time';
import type { FastifyInstance } from 'fastify';
import { isoText } from '../alerts/advisories';
import type { LastBuild } from '../publish/last-build';

/** Several polls, so that a host's hiccup wakes no one. */
const STALE_AFTER = 5 * MINUTE;

interface HealthSources {
  header(): Header;
  lastBuild(): LastBuild;
  /** Each source's last good reading, in the config's order. */
  alertsReadAt(): Promise<(Instant | undefined)[]>;
  now(): Instant;
}

/** Anyone may ask, so it names a feed by its id and a source by its number. */
export function addHealth(api: FastifyInstance, sources: HealthSources): void {
  // With a slash, the web app's page would answer 200 whatever is wrong.
  for (const path of ['/health', '/health/']) {
    api.get(path, async (_request, reply) => {
      const readAt = await sources.alertsReadAt();
      const now = sources.now();
      const problems = Object.entries({
        schedule: scheduleProblems(sources.header(), now),
        build: buildProblems(sources.lastBuild()),
        alerts: alertProblems(readAt, now),
      }).flatMap(([check, messages]) =>
        messages.map((message) => ({ check, message })),
      );
      const ok = problems.length === 0;
      reply.code(ok ? 200 : 503).header('cache-control', 'no-store');
      return { ok, problems };
    });
  }
}

/** Where the app warns today's riders that their schedule has run out. */
function scheduleProblems(header: Header, now: Instant): string[] {
  const { timezone, offsets, feeds, validUntil } = header;
  const today = new Zone(timezone, offsets).wallTime(now).date;
  const { missing, thin } = coverageOf(feeds, today);
  const about = (own: Feed[], has: string): string[] =>
    own.map(({ id }) => `The feed "${id}" has ${has} for ${today}.`);
  const uncovered = about(missing, 'no timetable');
  // Until then, a thin day is a holiday.
  if (today <= validUntil) return uncovered;
  return [
    `The schedule ran out after ${validUntil}.`,
    ...uncovered,
    ...about(thin, 'little or no service'),
  ];
}

function buildProblems({ failed, held }: LastBuild): string[] {
  return failed
    ? ['The last build failed.']
    : held.map((id) => `The update of the feed "${id}" is held.`);
}

function alertProblems(
  readAt: (Instant | undefined)[],
  now: Instant,
): string[] {
  return readAt.flatMap((at, index) => {
    const source = `Alert source ${index + 1}`;
    if (at === undefined) return `${source} has never been read.`;
    const isStale = now - at > STALE_AFTER;
    return isStale ? `${source} was last read at ${isoText(at)}.` : [];
  });
}
