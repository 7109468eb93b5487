import { dayOfWhen } from '../calendar/tonight';
import { walkMinutes } from '../geo/distance';
import { modeBits } from '../network/station';
import { Network } from '../raptor/network';
import { searchOn, type Query, type Search } from '../raptor/search';
import type { Timetable } from '../tables/timetable';
import { DAY, MINUTE, dayOf, startOfMinute } from '../time/dates';
import { MOST, type JourneySearch, type JourneyTime } from './journey';

/** A walk at an end may lie outside the service day. */
const LONGEST_WALK = walkMinutes(MOST.maxWalk) * MINUTE;

type Times = Pick<
  Query,
  'sign' | 'start' | 'lastLeaving' | 'end' | 'day' | 'only'
>;

/** A journey leaves within a day and arrives within two, or the mirror image. */
function timesOf({ zone, header }: Timetable, time: JourneyTime): Times {
  if ('lastOn' in time) {
    const day = dayOf(time.lastOn);
    const start = -(
      zone.serviceDayStart(day) +
      header.latestSecond +
      LONGEST_WALK
    );
    const end = LONGEST_WALK - zone.serviceDayStart(day);
    return { sign: -1, start, lastLeaving: end, end, day, only: day };
  }
  const forwards = 'leavingAt' in time;
  const minute = startOfMinute(forwards ? time.leavingAt : time.arrivingBy);
  const start = forwards ? minute : -(minute + MINUTE - 1);
  return {
    sign: forwards ? 1 : -1,
    start,
    lastLeaving: start + DAY,
    end: start + 2 * DAY,
    day: dayOfWhen(zone, minute),
  };
}

export async function openSearch(
  timetable: Timetable,
  asked: JourneySearch,
  maxWalk: number,
): Promise<Search> {
  const { from, to, mode, pause } = asked;
  return searchOn(await Network.of(timetable), {
    ...timesOf(timetable, asked),
    from: from.row,
    to: to.row,
    modes: modeBits(mode),
    maxWalk,
    pause,
  });
}
