import { minBy } from 'es-toolkit/array/minBy';
import type { Station } from '../network/station';
import { bestItinerary } from '../raptor/earliest';
import { endsOf } from '../raptor/ends';
import { Network } from '../raptor/network';
import type { Search } from '../raptor/search';
import { stopsByRow } from '../tables/stops';
import type { Timetable } from '../tables/timetable';
import { MINUTE } from '../time/dates';
import {
  OTHER_WAYS,
  type Footpath,
  type Journey,
  type JourneyList,
  type JourneySearch,
} from './journey';
import { openSearch } from './open-search';
import { listJourneys } from './plan';
import { footpath } from './read-journeys';

const WORTH_ANOTHER_WAY = 5 * MINUTE;
const WORTH_THE_OTHER_MODE = 15 * MINUTE;

/** The signed instant by which a journey must arrive to beat some others. */
function toBeat(
  search: Search,
  others: readonly Journey[],
  gain: number,
): number {
  const arrivals = others.map((each) =>
    search.sign > 0 ? each.arrival : -each.departure,
  );
  return Math.min(search.end, Math.min(...arrivals) - gain);
}

/** The way on foot, where two stations are no further apart than a journey's walks. */
export async function walkInstead(
  timetable: Timetable,
  from: Station,
  to: Station,
): Promise<Footpath | undefined> {
  const { stops } = await Network.of(timetable);
  const ends = endsOf(stops, from.row, OTHER_WAYS.maxWalk);
  const near = stops.ofStation(to.row).filter((stop) => ends.has(stop));
  const stop = minBy(near, (each) => ends.get(each)!.metres);
  if (stop === undefined || from.row === to.row) return undefined;
  const { own, metres } = ends.get(stop)!;
  const read = await stopsByRow(timetable, [own, stop]);
  return footpath(0, read.get(own)!, read.get(stop)!, metres);
}

/**
 * Up to three journeys with more changes or with walks, which beat the list by
 * 5 minutes. None where the rider may as well walk all the way.
 */
export async function otherWays(
  timetable: Timetable,
  asked: JourneySearch,
  listed: readonly Journey[],
): Promise<JourneyList> {
  if (await walkInstead(timetable, asked.from, asked.to)) {
    return { journeys: [], later: undefined };
  }
  const search = await openSearch(timetable, asked, OTHER_WAYS.maxWalk);
  const until = toBeat(search, listed, WORTH_ANOTHER_WAY);
  return listJourneys(search, OTHER_WAYS, until);
}

/**
 * What letting the other mode in would give: a journey where `shown` has none,
 * or one that is 15 minutes better.
 */
export async function otherModeGain(
  timetable: Timetable,
  asked: JourneySearch,
  shown: readonly Journey[],
): Promise<'journey' | 'faster' | undefined> {
  const { from, to, mode } = asked;
  const isOneMode = timetable.lines.every((line) => line.mode === mode);
  if (mode === 'all' || isOneMode) return undefined;
  if (await walkInstead(timetable, from, to)) return undefined;
  const { maxChanges, maxWalk } = OTHER_WAYS;
  const search = await openSearch(
    timetable,
    { ...asked, mode: 'all' },
    maxWalk,
  );
  const until = toBeat(search, shown, WORTH_THE_OTHER_MODE);
  const best = await bestItinerary(search, maxChanges, until);
  return best && (shown[0] ? 'faster' : 'journey');
}
