import { isDeepStrictEqual } from 'node:util';
import type { Header } from '@offline-transit/timetable/format';
import {
  DAY,
  HOUR,
  MINUTE,
  dayOf,
  type Day,
  type Instant,
  type ZoneOffset,
} from '@offline-transit/timetable/time';
import { memoize } from 'es-toolkit';
import { FeedError } from '../gtfs/feed-error';
import type { JoinedFeed } from './joined-feed';

const YEAR = 366;
const HORIZON = dayOf('2061-01-01');

/** No zone changes its clocks twice within this time. */
const PROBE_STEP = 6 * DAY;

/**
 * The one zone of all agencies, with its offsets.
 *
 * @throws FeedError where two agencies' clocks differ.
 */
export function clocksOf(
  feeds: JoinedFeed[],
): Pick<Header, 'timezone' | 'offsets'> {
  const firstDay = Math.min(...feeds.map((f) => f.coverage.firstDay));
  const lastDay = Math.max(...feeds.map((f) => f.coverage.lastDay));
  const { timezone } = feeds[0]!.agencies[0]!;
  const clocks = memoize((zone: string) =>
    offsetsOf(zone, firstDay, lastDay + YEAR),
  );

  for (const feed of feeds) {
    for (const { name, timezone: zone } of feed.agencies) {
      if (zone === timezone) continue;
      if (isDeepStrictEqual(clocks(zone), clocks(timezone))) continue;
      throw new FeedError(
        { feed: feed.id, file: 'agency.txt', column: 'agency_timezone' },
        `the clocks of ${name} (${zone}) differ from those of ${timezone}, and one schedule holds one time zone`,
      );
    }
  }
  const until = Math.max(HORIZON, lastDay + YEAR);
  return { timezone, offsets: offsetsOf(timezone, firstDay - YEAR, until) };
}

/** Tells by how many seconds a zone's clocks are ahead of UTC. */
export function offsetReader(timeZone: string): (at: Instant) => number {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    timeZoneName: 'longOffset',
  });
  return (at) => {
    const [, sign, hours = 0, minutes = 0, seconds = 0] =
      /GMT(?:([+-])(\d+):(\d+)(?::(\d+))?)?/.exec(format.format(at * 1000))!;
    const size = +hours * HOUR + +minutes * MINUTE + +seconds;
    return sign === '-' ? -size : size;
  };
}

function offsetsOf(timeZone: string, from: Day, until: Day): ZoneOffset[] {
  const offsetAt = offsetReader(timeZone);
  let current = offsetAt(from * DAY);
  const offsets: ZoneOffset[] = [[from * DAY, current]];
  for (let at = from * DAY; at < until * DAY; at += PROBE_STEP) {
    let [before, after] = [at, at + PROBE_STEP];
    if (offsetAt(after) === current) continue;
    while (after - before > 1) {
      const middle = Math.floor((before + after) / 2);
      if (offsetAt(middle) === current) before = middle;
      else after = middle;
    }
    current = offsetAt(after);
    offsets.push([after, current]);
  }
  return offsets;
}
