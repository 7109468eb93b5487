import {
  earliestJourney,
  otherModeGain,
  otherWays,
  walkInstead,
  type Footpath,
  type Journey,
  type JourneyList,
} from '@offline-transit/timetable/queries';
import { MINUTE } from '@offline-transit/timetable/time';
import {
  useTimetableQuery,
  useTimetableSearch,
  type TimetableQuery,
} from '@/core/database';
import { useBothModes } from '@/core/mode';
import { bestOf } from '../domain/comparisons';
import { listFor, type Listing, type Question } from '../domain/question';

/** Each part is undefined until it is ready, and null where there is none. */
export interface Answer {
  listing: Listing | undefined;
  others: JourneyList | undefined;
  /** For Last trip: the first to leave after it, and not before the moment. */
  next: Journey | null | undefined;
  /** What letting the other mode in would give. */
  gain: Awaited<ReturnType<typeof otherModeGain>> | null;
  /** Where the two stations are that near. */
  walk: Footpath | null | undefined;
  error: Error | undefined;
}

/** Not what is left over from the minute before. */
const fresh = <T>(query: TimetableQuery<T>): T | undefined =>
  query.isPlaceholderData ? undefined : (query.data ?? undefined);

/**
 * Searches for one part after another, so that none holds up the one before.
 * The old parts stay while `when` moves on: mount it anew for a new question.
 */
export function useAnswer(question: Question): Answer {
  const { from, to, mode, aim, when } = question;
  const ends = { from, to, mode };
  const key = [from.id, to.id, mode, aim, when];
  const mayJoin = useBothModes() && mode !== 'all';

  const walk = useTimetableQuery(
    ['walk instead', from.id, to.id],
    (timetable) => walkInstead(timetable, from, to),
  );
  const list = useTimetableSearch(['journeys', ...key], (timetable, pause) =>
    listFor(timetable, question, pause),
  );
  const listing = fresh(list);

  const ways = useTimetableSearch(
    ['other ways', ...key],
    listing &&
      ((timetable, pause) =>
        otherWays(
          timetable,
          { ...ends, ...listing.time, pause },
          listing.journeys,
        )),
  );
  const others = fresh(ways);
  const shown = listing && others && [...listing.journeys, ...others.journeys];

  const next = useTimetableSearch(
    ['next journey', ...key],
    shown &&
      (async (timetable, pause) => {
        if (aim !== 'last') return undefined;
        const last = bestOf(aim, shown)?.departure ?? -Infinity;
        const leavingAt = Math.max(listing.start, last + MINUTE);
        return earliestJourney(timetable, { ...ends, leavingAt, pause });
      }),
  );

  const gain = useTimetableSearch(
    ['other mode', ...key],
    shown &&
      (async (timetable, pause) =>
        mayJoin
          ? otherModeGain(timetable, { ...ends, ...listing.time, pause }, shown)
          : undefined),
  );

  return {
    listing: list.data ?? undefined,
    others: ways.data ?? undefined,
    next: next.data,
    gain: gain.data,
    walk: walk.data,
    error:
      [list, ways, next, gain, walk].find(({ error }) => error)?.error ??
      undefined,
  };
}
