import {
  earliestJourney,
  OTHER_WAYS,
  walkInstead,
  type JourneyLimits,
  type JourneySearch,
  type Timetable,
} from '@offline-transit/timetable/queries';

function whatIsMissing(search: JourneySearch, limits: JourneyLimits): string {
  const { from, to, mode } = search;
  const unserved = [from, to].find(
    ({ modes }) => mode !== 'all' && !modes.includes(mode),
  );
  if (unserved) return `No ${mode} line calls at ${unserved.name}.`;
  const trip =
    ['No direct trip', 'No trip, direct or with one change,'][
      limits.maxChanges
    ] ?? `No trip with up to ${limits.maxChanges} changes`;
  return 'arrivingBy' in search
    ? `${trip} arrives in the 24 hours before that time.`
    : `${trip} leaves within 24 hours.`;
}

/** A short walk, else options that are seen to give a journey, else another date. */
async function whatToTry(
  timetable: Timetable,
  search: JourneySearch,
  limits: JourneyLimits,
): Promise<string> {
  const walk = await walkInstead(timetable, search.from, search.to);
  if (walk) return `walking: it is ${walk.distanceM} m`;
  const wider = {
    maxChanges: Math.max(limits.maxChanges, OTHER_WAYS.maxChanges),
    maxWalk: Math.max(limits.maxWalk, OTHER_WAYS.maxWalk),
  };
  const widen = `--max-changes ${wider.maxChanges} --max-walk ${wider.maxWalk}`;
  const both = { ...search, mode: 'all' as const };
  if (await earliestJourney(timetable, search, wider)) return widen;
  if (await earliestJourney(timetable, both, limits)) return '--mode all';
  if (await earliestJourney(timetable, both, wider)) {
    return `--mode all ${widen}`;
  }
  return 'another date, or a longer --max-walk';
}

export async function whyNoJourney(
  timetable: Timetable,
  search: JourneySearch,
  limits: JourneyLimits,
): Promise<string> {
  const advice = await whatToTry(timetable, search, limits);
  return `${whatIsMissing(search, limits)} Try ${advice}.`;
}
