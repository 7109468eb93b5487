import { feedsAt } from '../calendar/coverage';
import { listedCoverage } from '../calendar/listed-coverage';
import type { Router } from '../raptor/router';
import type { Timetable } from '../tables/timetable';
import { MINUTE, dateOf, startOfMinute } from '../time/dates';
import {
  LIST,
  OTHER_WAYS,
  type Journey,
  type JourneyLimits,
  type JourneyList,
  type JourneyPlan,
  type JourneySearch,
} from './journey';
import { openRouter } from './open-router';
import { readJourneys } from './read-journeys';
import { selectItineraries } from './select';

/** @param until The latest arrival of use, as a signed instant. */
export async function listJourneys(
  router: Router,
  limits: JourneyLimits,
  until?: number,
): Promise<JourneyList> {
  const { top, shown } = await selectItineraries(router, limits, until);
  // The simplest may be hours after the others, with many between.
  const departures = top
    .filter((each) => shown.includes(each))
    .map(({ leaves, arrives }) => (router.query.sign > 0 ? leaves : -arrives));
  return {
    journeys: await readJourneys(router, shown),
    later: top[0] && startOfMinute(Math.max(...departures)) + MINUTE,
  };
}

/** By default the spec's list: up to five, direct or with one change. */
export async function planJourneys(
  timetable: Timetable,
  search: JourneySearch,
  wanted: Partial<JourneyLimits> = {},
): Promise<JourneyPlan> {
  const count = 'lastOn' in search ? 1 : LIST.count;
  const limits = { ...LIST, count, ...wanted };
  const router = await openRouter(timetable, search, limits.maxWalk);
  const list = await listJourneys(router, limits);

  const { header } = timetable;
  const feeds = feedsAt(header, await router.feeds());
  const listed = list.journeys
    .flatMap(({ legs }) => legs.map(({ trip }) => trip))
    .map(({ pattern, serviceDate }) => ({ feed: pattern.feed, serviceDate }));
  const date = dateOf(router.query.day);
  return { ...list, coverage: listedCoverage(header, feeds, date, listed) };
}

/** The one best journey, by default with Other ways' changes and walks. */
export async function earliestJourney(
  timetable: Timetable,
  search: JourneySearch,
  wanted: Partial<JourneyLimits> = {},
): Promise<Journey | undefined> {
  const { maxChanges, maxWalk } = { ...OTHER_WAYS, ...wanted };
  const router = await openRouter(timetable, search, maxWalk);
  const best = await router.best(maxChanges);
  return (await readJourneys(router, best ? [best] : []))[0];
}
