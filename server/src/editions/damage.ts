import { memoize, sumBy } from 'es-toolkit';
import type { TripCount } from '../compile/trip-counts';
import type { Edition } from './edition';
import { labelOf } from './joined-routes';
import { regularService, tripsInWeek } from './regular-service';

/** The percentage of its trips that an update may drop beyond the published edition's. */
const MORE_DROPPED = 5;

/** With fewer trips, one shortened line would look like damage. */
const LEAST_TRIPS = 10;

type Count = Omit<TripCount, 'route'>;

const text = (count: number): string => count.toLocaleString('en-US');

/** Why an update looks broken beside the edition that it replaces, with the counts. */
export function damageOf(
  update: Edition,
  published: Edition,
): string | undefined {
  return (
    droppedTrips(update, published) ??
    droppedLine(update, published) ??
    fewTrips(update, published) ??
    shortTrips(update, published)
  );
}

/** A schedule file does not say what was dropped, so take it to be all that it lacks. */
function baseline(published: Edition, before: Count, now: Count): Count {
  if (!published.recoveredFeed) return before;
  const listed = Math.max(before.listed, now.listed);
  return { listed, dropped: listed - before.listed };
}

/** A trips.txt that is cut short shows in the stop times that it leaves over. */
function totalOf({ tripCounts, unlistedTrips }: Edition): Count {
  return {
    listed: sumBy(tripCounts, ({ listed }) => listed) + unlistedTrips,
    dropped: sumBy(tripCounts, ({ dropped }) => dropped) + unlistedTrips,
  };
}

function droppedTrips(update: Edition, published: Edition): string | undefined {
  const now = totalOf(update);
  const before = baseline(published, totalOf(published), now);
  // In whole numbers, since 0.2 - 0.15 is over 0.05.
  const more = now.dropped * before.listed - before.dropped * now.listed;
  if (more * 100 <= MORE_DROPPED * now.listed * before.listed) return undefined;
  return (
    `it drops ${text(now.dropped)} of its ${text(now.listed)} trips, and the ` +
    `published edition dropped ${text(before.dropped)} of ${text(before.listed)}`
  );
}

/** By label; undefined for the trips of routes that routes.txt lacks. */
function byLine({ tripCounts }: Edition): Map<string | undefined, Count> {
  const lines = new Map<string | undefined, Count>();
  const countOf = memoize<(label: string | undefined) => Count>(
    () => ({ listed: 0, dropped: 0 }),
    { cache: lines },
  );
  for (const { route, listed, dropped } of tripCounts) {
    const count = countOf(route && labelOf(route));
    count.listed += listed;
    count.dropped += dropped;
  }
  return lines;
}

function droppedLine(update: Edition, published: Edition): string | undefined {
  const [lines, publishedLines] = [byLine(update), byLine(published)];
  const none = { listed: 0, dropped: 0 };
  const isMost = ({ listed, dropped }: Count): boolean => dropped * 2 > listed;
  for (const [label, now] of lines) {
    const before = baseline(published, publishedLines.get(label) ?? none, now);
    if (!label || !isMost(now) || isMost(before)) continue;
    return `it drops ${text(now.dropped)} of the ${text(now.listed)} trips of line ${label}`;
  }

  const dropped =
    (lines.get(undefined) ?? none).dropped -
    (publishedLines.get(undefined) ?? none).dropped;
  for (const [label, { listed }] of publishedLines) {
    if (!label || lines.has(label) || !isMost({ listed, dropped })) continue;
    return `it lacks line ${label}, which had ${text(listed)} trips, and drops ${text(dropped)} more trips of an unknown route`;
  }
  return undefined;
}

function fewTrips(update: Edition, published: Edition): string | undefined {
  const { begins, weekly } = regularService(update);
  const regular = regularService(published);
  // A holiday timetable is held against the holiday, where that was published.
  const overlaps = begins >= regular.begins && begins + 6 <= regular.ends;
  const before = overlaps
    ? Math.min(regular.weekly, tripsInWeek(published, begins))
    : regular.weekly;
  if (weekly * 3 >= before) return undefined;
  return `it has ${text(weekly)} trips in a week, and the published edition has ${text(before)}`;
}

function lengthOf({ routePatterns }: Edition): {
  trips: number;
  calls: number;
} {
  const trips = sumBy(routePatterns, (each) => each.trips.length);
  const all = sumBy(routePatterns, (p) => p.trips.length * p.calls.length);
  return { trips, calls: all / trips };
}

/** A stop_times.txt in another order than by trip drops none when it is cut short. */
function shortTrips(update: Edition, published: Edition): string | undefined {
  const [now, before] = [lengthOf(update), lengthOf(published)];
  if (now.trips < LEAST_TRIPS || now.calls * 3 >= before.calls * 2) {
    return undefined;
  }
  return `its trips make ${now.calls.toFixed(1)} calls each, and the published edition's make ${before.calls.toFixed(1)}`;
}
