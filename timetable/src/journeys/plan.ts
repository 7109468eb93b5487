import { feedsAt } from '../calendar/coverage';
import { listedCoverage } from '../calendar/listed-coverage';
import { bestItinerary } from '../raptor/earliest';
import { patternsAtEnds, type Search } from '../raptor/search';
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
import { openSearch } from './open-search';
import { readJourneys } from './read-journeys';
import { selectItineraries } from './select';

/** @param until The latest arrival of use, as a signed instant. */
export async function listJourneys(
  search: Search,
  limits: JourneyLimits,
  until?: number,
): Promise<JourneyList> {
  const { top, shown } = await selectItineraries(search, limits, until);
  // The simplest may be hours after the others, with many between.
  const departures = top
    .filter((each) => shown.includes(each))
    .map(({ leaves, arrives }) => (search.sign > 0 ? leaves : -arrives));
  return {
    journeys: await readJourneys(search, shown),
    later: top[0] && startOfMinute(Math.max(...departures)) + MINUTE,
  };
}

/** By default the spec's list: up to five, direct or with one change. */
export async function planJourneys(
  timetable: Timetable,
  asked: JourneySearch,
  wanted: Partial<JourneyLimits> = {},
): Promise<JourneyPlan> {
  const count = 'lastOn' in asked ? 1 : LIST.count;
  const limits = { ...LIST, count, ...wanted };
  const search = await openSearch(timetable, asked, limits.maxWalk);
  const list = await listJourneys(search, limits);

  const { header } = timetable;
  const ends = new Map([...search.origin, ...search.destination]);
  const serving = await patternsAtEnds(search, ends);
  const feeds = feedsAt(
    header,
    serving.map(({ feed }) => feed),
  );
  const listed = list.journeys
    .flatMap(({ legs }) => legs.map(({ trip }) => trip))
    .map(({ pattern, serviceDate }) => ({ feed: pattern.feed, serviceDate }));
  const date = dateOf(search.day);
  return { ...list, coverage: listedCoverage(header, feeds, date, listed) };
}

/** The one best journey, by default with Other ways' changes and walks. */
export async function earliestJourney(
  timetable: Timetable,
  asked: JourneySearch,
  wanted: Partial<JourneyLimits> = {},
): Promise<Journey | undefined> {
  const { maxChanges, maxWalk } = { ...OTHER_WAYS, ...wanted };
  const search = await openSearch(timetable, asked, maxWalk);
  const best = await bestItinerary(search, maxChanges);
  return (await readJourneys(search, best ? [best] : []))[0];
}
