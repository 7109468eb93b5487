import {
  otherWays,
  planJourneys,
  type JourneySearch,
} from '@offline-transit/timetable/queries';
import { openDense } from './dense';
import { productSearch, WIDER, wordsFor } from './journey-questions';
import { expectBestFound, expectSameList, SCALE } from './journeys';
import type { Pair } from './pair';
import type { PlainQuestion } from './plain/question';

const SEEDS = [...Array(5 * SCALE).keys()];

async function answer(
  pair: Pair,
  question: PlainQuestion,
  pause?: JourneySearch['pause'],
) {
  const search = { ...productSearch(pair, question), pause };
  const { journeys } = await planJourneys(pair.timetable, search);
  const others = await otherWays(pair.timetable, search, journeys);
  return [...journeys, ...others.journeys].map(wordsFor(pair).legs);
}

/** Throws at its nth call, and counts them all. */
function endingAt(nth: number) {
  const pause = jest.fn(async () => {
    if (pause.mock.calls.length === nth) throw new Error('Replaced');
  });
  return pause;
}

test.each(SEEDS)(
  'a search on network %i ends at any pause that throws, and spoils no later one',
  async (seed) => {
    const { pair, nextQuestion } = await openDense(seed);
    const question = nextQuestion();
    // Each try gets further than the last, into whatever that left half read.
    let ended = 0;
    for (let nth = 1; ; nth += Math.ceil(nth / 4), ended++) {
      const pause = endingAt(nth);
      const error = await answer(pair, question, pause).then(
        () => undefined,
        ({ message }) => message,
      );
      if (pause.mock.calls.length < nth) break;
      expect([error, pause.mock.calls.length]).toEqual(['Replaced', nth]);
    }
    expect(ended).toBeGreaterThan(0);
    for (const each of [question, nextQuestion(), nextQuestion()]) {
      await expectSameList(pair, each);
      await expectBestFound(pair, { ...each, ...WIDER });
    }
  },
);

test.each(SEEDS)(
  'searches that interleave on network %i answer as they do alone',
  async (seed) => {
    const { pair, random, nextQuestion } = await openDense(seed);
    const questions = Array.from({ length: 8 }, nextQuestion);
    const dawdle = async () => {
      for (let turns = random.below(20); turns > 0; turns--) await undefined;
    };
    const ended = questions.map((question, i) =>
      answer(pair, question, endingAt(i + 1)).catch(() => undefined),
    );
    const together = await Promise.all(
      questions.map((question) => answer(pair, question, dawdle)),
    );
    await Promise.all(ended);

    const { pair: fresh } = await openDense(seed);
    for (const [i, question] of questions.entries()) {
      expect(together[i]).toEqual(await answer(fresh, question));
    }
  },
);
