import {
  connectionBetween,
  planJourneys,
  type Journey,
  type JourneyList,
} from '@offline-transit/timetable/queries';
import { connectionsOf, ridesLike } from './journey-faults';
import { productSearch, timesOf, WIDER, wordsFor } from './journey-questions';
import type { Pair } from './pair';
import { beats, worthListing } from './plain/journeys';
import { searchFor, type PlainQuestion } from './plain/question';

const minuteOf = ({ departure }: { departure: number }) =>
  Math.floor(departure / 60);

/** Later moves on, and passes over no minute in which an unbeaten journey leaves. */
export async function expectNothingSkipped(
  pair: Pair,
  question: PlainQuestion,
  { journeys, later }: JourneyList,
) {
  if (question.kind !== 'leave') return;
  expect([question, later === undefined]).toEqual([question, !journeys[0]]);
  if (later === undefined) return;
  const { times } = wordsFor(pair);
  const plain = searchFor(pair.plain, question);
  const search = { ...productSearch(pair, question), leavingAt: later };
  const next = await planJourneys(pair.timetable, search);
  const shown = [...journeys, ...next.journeys].map(timesOf).map(times);
  const all = worthListing(plain, question, Infinity);
  const skipped = all
    .filter((each) => !all.some((other) => beats(other, each)))
    .filter(({ departure }) => departure < later)
    .filter((each) => !journeys.some((j) => minuteOf(j) === minuteOf(each)))
    .map(times)
    .filter((each) => !shown.includes(each));
  expect({ question, skipped, movesOn: later >= plain.span[0] + 60 }).toEqual({
    question,
    skipped: [],
    movesOn: true,
  });
}

/** Any leg of some journeys leads to any other exactly where a rider could. */
export async function expectSameConnections(
  pair: Pair,
  question: PlainQuestion,
  journeys: Journey[],
) {
  const plain = searchFor(pair.plain, { ...question, ...WIDER, mode: 'all' });
  const words = wordsFor(pair);
  const legs = journeys.flatMap((journey) => journey.legs).slice(0, 8);
  for (const first of legs) {
    for (const second of legs) {
      const found = await connectionBetween(pair.timetable, first, second);
      const allowed = ridesLike(plain, first).flatMap((a) =>
        ridesLike(plain, second).map((b) => connectionsOf(plain, a, b)[0]),
      );
      const between = words.legs({ legs: [first, second] });
      expect(allowed.map((each) => [between, each])).toContainEqual([
        between,
        found,
      ]);
    }
  }
}
