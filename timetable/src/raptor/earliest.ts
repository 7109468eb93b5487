import { HOUR } from '../time/dates';
import { itineraryOf, type Itinerary } from './itinerary';
import { edgeOf, passageOf, type Passage } from './passage';
import { arrivesAt, ridesTo, type Alighting } from './rides';
import { runRounds, type Finish, type RoundsQuery } from './rounds';
import type { Search } from './search';
import { opposite } from './time';

/** Most searches end in the first. */
const WIDTHS = [3 * HOUR, 12 * HOUR, Infinity];

/**
 * The earliest arrival, after any that arrive within `slack` seconds of it with
 * fewer changes. Each leaves as late as it can.
 */
export async function earliestArrivals(
  search: Search,
  query: RoundsQuery,
  slack: number,
): Promise<Itinerary[]> {
  for (const width of WIDTHS) {
    const edge = edgeOf(search, width);
    if (edge < query.leaving) continue;
    const passage = await passageOf(search, search.sign, edge);
    const limit = Math.min(query.limit, edge);
    const { finishes, ready } = await runRounds(passage, { ...query, limit });
    const best = finishes.at(-1);
    if (!best && limit === query.limit) break;
    if (!best) continue;

    const back = await passageOf(search, opposite(search.sign), edge);
    const found: Itinerary[] = [];
    for (const finish of finishes) {
      if (finish.arrives > best.arrives + slack) continue;
      found.push(await leavingLate(search, back, finish, query.leaving, ready));
    }
    return found;
  }
  return [];
}

/** The one earliest arrival, by a signed instant. */
export async function bestItinerary(
  search: Search,
  maxChanges: number,
  limit = search.end,
): Promise<Itinerary | undefined> {
  const { start: leaving, lastLeaving, from, to } = search;
  if (from === to) return undefined;
  const [best] = await earliestArrivals(
    search,
    { leaving, limit, maxChanges },
    0,
  );
  return best && best.leaves <= lastLeaving ? best : undefined;
}

/** Searches back from an arrival, so that the rider waits at home. */
async function leavingLate(
  search: Search,
  back: Passage,
  { last, arrives, changes }: Finish,
  leaving: number,
  returning: Int32Array,
): Promise<Itinerary> {
  const query = { leaving: -arrives, limit: -leaving, maxChanges: changes };
  const finish = (await runRounds(back, query, returning)).finishes.at(-1);
  // Where a feed's times fall along a trip, there may be no way back.
  if (!finish) return itineraryOf(search, ridesTo(last, search.sign));
  const first = atOwnStop(back, finish.last, query.limit);
  const rides = ridesTo(first, opposite(search.sign));
  return { ...itineraryOf(search, rides), latestLeaving: -finish.arrives };
}

/** A minute gained by walking to where the same vehicle calls next is no gain. */
function atOwnStop(
  { window, targets }: Passage,
  last: Alighting,
  limit: number,
): Alighting {
  const { boarding } = last;
  const { calls, alightAt } = boarding.convoy;
  const position = calls.findIndex(
    ({ stopRow }, at) =>
      at > boarding.position &&
      targets.get(stopRow)?.own === stopRow &&
      alightAt[at] !== window.directed.nodes.count &&
      window.zero + arrivesAt(boarding, at) <= limit,
  );
  return position < 0 ? last : { boarding, position };
}
