import {
  changesOf,
  type Journey,
  type JourneySearch,
} from '@offline-transit/timetable/queries';
import type { Random } from '../support/random';
import { pickDate, pickTime, type Pair } from './pair';
import { momentOf, wallClock } from './plain/clock';
import type { PlainQuestion } from './plain/question';
import type { Outcome } from './plain/search';

/** The rules' figures, which the product's own constants are checked against. */
export const SPEC_LIST = { maxChanges: 1, maxWalk: 0 };
export const WIDER = { maxChanges: 4, maxWalk: 400 };

/** Two different stations, mostly of one mode, with the spec's limits. */
export function pickJourneyQuestion(pair: Pair, random: Random): PlainQuestion {
  const { trips, network } = pair.plain;
  const origin = random.pick(trips);
  const mode = random.below(4) === 0 ? 'all' : origin.line.mode;
  const others = trips.filter(({ line }) => [line.mode, 'all'].includes(mode));
  const target = random.below(4) === 0 ? origin : random.pick(others);
  const [from, to] = [origin, target].map(
    ({ calls }) => random.pick(calls).stop.id,
  );
  if (network.stationOf(from) === network.stationOf(to)) {
    return pickJourneyQuestion(pair, random);
  }
  return {
    from,
    to,
    mode,
    kind: random.pick(['leave', 'leave', 'leave', 'arrive', 'arrive', 'last']),
    date:
      (random.below(8) > 0 && random.pick([...origin.dates()])) ||
      pickDate(pair, from, random),
    time: random.pick([pickTime(random), '08:00', '23:30']),
    ...SPEC_LIST,
  };
}

/** The same question, as the product takes it. */
export function productSearch(
  { product, plain }: Pair,
  { from, to, mode, kind, date, time }: PlainQuestion,
): JourneySearch {
  const at = momentOf(plain.timezone, date, time);
  const when = {
    leave: { leavingAt: at },
    arrive: { arrivingBy: at },
    last: { lastOn: date },
  }[kind];
  const stationOf = (id: string) => product.byStopId.get(id)!.station;
  return { from: stationOf(from), to: stationOf(to), mode, ...when };
}

export const timesOf = (journey: Journey) => ({
  departure: journey.departure,
  arrival: journey.arrival,
  changes: changesOf(journey),
});

/** Words instants and journeys, so that a failure can be read. */
export function wordsFor({ plain }: Pair) {
  const clock = (at: number) =>
    `${wallClock(plain.timezone, at)}:${String(at % 60).padStart(2, '0')} (${at})`;
  return {
    clock,
    times: (each: Pick<Outcome, 'departure' | 'arrival' | 'changes'>) =>
      `${clock(each.departure)} > ${clock(each.arrival)}, ${each.changes} changes`,
    legs: ({ legs }: Pick<Journey, 'legs'>) =>
      legs
        .map(
          ({ trip, from, to, departure, arrival, stayAboard, changeSeconds }) =>
            `[${stayAboard ? 'aboard' : changeSeconds}] ${trip.line.label}: ${from.stop.id} ${clock(departure)} > ${to.stop.id} ${clock(arrival)}`,
        )
        .join(' '),
  };
}
