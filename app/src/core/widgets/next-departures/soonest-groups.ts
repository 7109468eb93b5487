import type {
  GroupSchedule,
  ListedDeparture,
  StopSchedule,
} from '@offline-transit/timetable/queries';
import { MINUTE, type Instant } from '@offline-transit/timetable/time';
import { groupBy } from 'es-toolkit/array/groupBy';
import { sortBy } from 'es-toolkit/array/sortBy';

/** From here on, the clock time is shorter and plainer than the wait. */
export const COUNTDOWN_MINUTES = 60;

export interface NextDeparture {
  departure: ListedDeparture;
  /** It leaves before the rider's walk would end. */
  tooSoon: boolean;
}

export interface NextOfGroup extends Pick<GroupSchedule, 'group' | 'ends'> {
  /** The next, then the first after it that can be caught, or else the last. */
  times: NextDeparture[];
  /** Its line and direction's last has left, and its first is not yet near. */
  closed: boolean;
}

/**
 * It had its line and direction's last departure, and nothing runs on. By day,
 * yesterday's last is no news.
 */
function closedTheLine({ ends }: GroupSchedule): boolean {
  const { last, ended, byDay } = ends;
  return ended && !byDay && !!last?.lastOfLine && !last.runsOn;
}

interface Rider {
  /** What leaves up to this instant is too soon. */
  arrival: Instant;
  /** What leaves before this instant is counted down. */
  horizon: Instant;
}

const nextAt = ({ times }: Pick<NextOfGroup, 'times'>): Instant =>
  times[0]?.departure.at ?? Infinity;

/** Those of one line and direction that have something to say, soonest first. */
function nextOfDirection(
  groups: readonly GroupSchedule[],
  { arrival, horizon }: Rider,
): NextOfGroup[] {
  const closer = groups.find(closedTheLine);
  const all = groups.map(({ group, ends, departures }) => {
    const over = !!closer && ends.ended;
    const [next = over ? ends.first : undefined, ...later] = departures;
    const then = later.find(({ at }) => at > arrival) ?? later.at(-1);
    const times = [next, then]
      .filter((departure) => departure !== undefined)
      .map((departure) => ({ departure, tooSoon: departure.at <= arrival }));
    return { group, ends, times, closed: over && nextAt({ times }) >= horizon };
  });
  const coming = sortBy(
    all.filter(({ times }) => times[0]),
    [nextAt],
  );
  if (!coming[0]) return all.filter(({ group }) => group === closer?.group);
  // A line that has closed says so once.
  return coming.filter(({ closed }, place) => place === 0 || !closed);
}

/**
 * The `most` groups that leave soonest, in their fixed order. Within the hour,
 * each line and direction gets a place before any gets a second.
 *
 * @param options.compact Counts a closed line as two, since its words may wrap.
 */
export function soonestGroups(
  { groups, from, coverage }: StopSchedule,
  options: { most: number; walkMin?: number; compact?: boolean },
): { shown: NextOfGroup[]; more: number } {
  const { most, walkMin, compact } = options;
  // `from` is the start of this minute, so the walk ends a little after this.
  const arrival = from + (walkMin ?? -Infinity) * MINUTE;
  const horizon = from + COUNTDOWN_MINUTES * MINUTE;
  // Of a date that is not covered, nothing is known but last night's trips.
  const known = coverage.covered || coverage.lastNight ? groups : [];
  const directions = groupBy(
    known,
    ({ group }) => `${group.line.row} ${group.direction}`,
  );
  const ranked = Object.values(directions).flatMap((each) =>
    nextOfDirection(each, { arrival, horizon }).map((next, place) => {
      const at = nextAt(next);
      return { next, distant: at >= horizon, second: place > 0, at };
    }),
  );
  const shown: NextOfGroup[] = [];
  let places = most;
  for (const { next } of sortBy(ranked, ['distant', 'second', 'at'])) {
    if (places <= 0) break;
    shown.push(next);
    places -= compact && next.closed ? 2 : 1;
  }
  const placeOf = ({ group }: NextOfGroup): number =>
    groups.findIndex((each) => each.group === group);
  return {
    shown: sortBy(shown, [placeOf]),
    more: ranked.length - shown.length,
  };
}
