import { minBy } from 'es-toolkit/array/minBy';
import { directRides } from '../raptor/direct';
import { earliestArrivals } from '../raptor/earliest';
import type { Itinerary } from '../raptor/itinerary';
import type { Search } from '../raptor/search';
import { MINUTE } from '../time/dates';
import type { JourneyLimits } from './journey';

/** A journey with fewer changes is worth its place while it is this little later. */
const SIMPLER_SLACK = 20 * MINUTE;

export interface Selection {
  /** The best, in the search's direction. */
  top: Itinerary[];
  /** Those, with the last one's place given to the simplest where it is missing. */
  shown: Itinerary[];
}

const byArrival = (a: Itinerary, b: Itinerary): number =>
  a.arrives - b.arrives || b.leaves - a.leaves || a.changes - b.changes;

/** One for each set of vehicles, and once where overlapping services repeat a trip. */
function distinct(itineraries: Itinerary[]): Itinerary[] {
  const seen = new Set<string>();
  return itineraries.sort(byArrival).filter(({ rides, leaves, arrives }) => {
    const vehicles = rides.map(({ board: { pattern }, times }) => [
      pattern.id,
      times.index,
      times.serviceDay.day,
    ]);
    const lines = rides.map(({ board }) => board.pattern.line.row);
    const keys = [`on ${vehicles}`, `at ${leaves} ${arrives} ${lines}`];
    const isNew = !keys.some((key) => seen.has(key));
    for (const key of keys) seen.add(key);
    return isNew;
  });
}

/**
 * Every direct ride, and each other journey that nothing matches or beats.
 *
 * @param until The latest arrival of use, as a signed instant.
 */
export async function selectItineraries(
  search: Search,
  { maxChanges, count }: JourneyLimits,
  until = search.end,
): Promise<Selection> {
  const { start, lastLeaving, from, to } = search;
  if (from === to) return { top: [], shown: [] };
  const effort = (each: Itinerary): number =>
    2 * each.changes + Number(each.walksAtAnEnd);
  let all = distinct(await directRides(search))
    .filter(({ arrives }) => arrives <= until)
    .slice(0, count);
  for (let leaving = start; leaving <= lastLeaving;) {
    const limit = all[count - 1]?.arrives ?? until;
    const found = await earliestArrivals(
      search,
      { leaving, limit, maxChanges },
      SIMPLER_SLACK,
    );
    const others = found.filter(
      (each) => effort(each) > 0 && each.leaves <= lastLeaving,
    );
    all = distinct([...all, ...others]);
    leaving = (found.at(-1)?.latestLeaving ?? Infinity) + 1;
  }

  const top = all.slice(0, count);
  const simplest = minBy(all, effort);
  const missing = simplest && count > 1 && !top.includes(simplest);
  return { top, shown: missing ? [...top.slice(0, -1), simplest] : top };
}
