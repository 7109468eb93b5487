import { firstOfEach, groupBy } from './lists';
import { spanOf, type PlainQuestion } from './question';
import {
  everyDirectRide,
  everyJourney,
  type Outcome,
  type PlainSearch,
} from './search';

type Times = Pick<Outcome, 'departure' | 'arrival' | 'changes'>;

export const byArrival = (a: Times, b: Times) =>
  a.arrival - b.arrival || b.departure - a.departure || a.changes - b.changes;

const byDeparture = (a: Times, b: Times) =>
  b.departure - a.departure || a.arrival - b.arrival || a.changes - b.changes;

export const bestFirst = ({ kind }: PlainQuestion) =>
  kind === 'leave' ? byArrival : byDeparture;

export const asGood = (a: Times, b: Times) =>
  a.departure >= b.departure &&
  a.arrival <= b.arrival &&
  a.changes <= b.changes;

/** Leaves as late and arrives as early, with any changes, and is not its equal. */
export const beats = (a: Times, b: Times) =>
  a.departure >= b.departure && a.arrival <= b.arrival && byArrival(a, b) < 0;

/**
 * The journeys that nothing beats, best first: at least `count` of them, or
 * all. A few hours mostly hold as many, and take far less time than two days.
 */
export function unbeaten(
  search: PlainSearch,
  question: PlainQuestion,
  count: number,
) {
  let kept: Outcome[] = [];
  for (const hours of [2, 5, 12, 48]) {
    const span = spanOf(search.schedule, question, hours);
    const all = everyJourney({ ...search, span });
    kept = [];
    for (const each of all.sort(bestFirst(question))) {
      if (!kept.some((other) => asGood(other, each))) kept.push(each);
    }
    kept = kept.filter(search.inTime);
    const enough = question.kind === 'last' ? 1 : count;
    if (onePerPair(kept).length >= enough) break;
  }
  return kept;
}

const onePerPair = (outcomes: Outcome[]) =>
  outcomes.filter(
    (each) =>
      each ===
      outcomes.find(
        ({ on, off, changes }) =>
          on.run === each.on.run &&
          off.run === each.off.run &&
          changes === each.changes,
      ),
  );

/**
 * Each vehicle's direct ride, best first: one lap of a loop, and each part of a
 * train that divides.
 */
export function directRides(search: PlainSearch, question: PlainQuestion) {
  const rides = everyDirectRide(search)
    .filter(search.inTime)
    .sort((a, b) => bestFirst(question)(a, b) || a.runs.length - b.runs.length);
  const shortest: typeof rides = [];
  for (const ride of rides) {
    const isPartOfIt = (other: typeof ride) =>
      asGood(other, ride) && other.runs.every((run) => ride.runs.includes(run));
    if (!shortest.some(isPartOfIt)) shortest.push(ride);
  }
  const end = question.kind === 'leave' ? 'on' : 'off';
  const byRun = groupBy(shortest, (ride) => ride[end].run);
  const isBestLap = ({ [end]: { run, position } }: Outcome) =>
    position === byRun.get(run)![0][end].position;
  return firstOfEach(
    shortest.filter(isBestLap),
    ({ on, departure, arrival }) =>
      `${on.trip.line.key} ${departure} ${arrival}`,
  );
}

/** Without walks: all that a list may hold, or at least `count`, best first. */
export function worthListing(
  search: PlainSearch,
  question: PlainQuestion,
  count: number,
) {
  const changing = onePerPair(unbeaten(search, question, count)).filter(
    ({ changes }) => changes > 0,
  );
  return [...directRides(search, question), ...changing].sort(
    bestFirst(question),
  );
}

/** The spec's list, by arrival. */
export function expectedList(search: PlainSearch, question: PlainQuestion) {
  const all = worthListing(search, question, 5);
  if (question.kind === 'last') return all.slice(0, 1);
  const five = all.slice(0, 5);
  const direct = all.find(({ changes }) => changes === 0);
  if (direct && !five.includes(direct)) five[4] = direct;
  return five.sort(byArrival);
}
