import { changesOf, type Journey } from '@offline-transit/timetable/queries';
import { openDense } from './dense';
import { expectNothingSkipped, expectSameConnections } from './journey-sequels';
import {
  expectBestFound,
  expectSameList,
  expectSameOffers,
  SCALE,
} from './journeys';

const NETWORKS = 40 * SCALE;
const QUESTIONS = 12;

/** What the answers must have among them, or the networks prove little. */
const FEATURES: Record<string, (journey: Journey) => boolean> = {
  'no change': (journey) => changesOf(journey) === 0,
  'three changes': (journey) => changesOf(journey) >= 3,
  'staying aboard': ({ legs }) => legs.some((leg) => leg.stayAboard),
  'a long change': ({ legs }) => legs.some((leg) => leg.changeSeconds > 300),
  'a first walk': ({ walks }) => walks[0]?.before === 0,
  'a last walk': ({ walks, legs }) => walks.at(-1)?.before === legs.length,
  'a walk between': ({ walks, legs }) =>
    walks.some(({ before }) => before > 0 && before < legs.length),
  'two service days': ({ legs }) =>
    legs.some(({ trip }) => trip.serviceDate !== legs[0].trip.serviceDate),
};

const seen = new Set<string>();

test.each([...Array(NETWORKS).keys()])(
  'journeys on dense network %i agree with brute force',
  async (seed) => {
    const { pair, random, nextQuestion } = await openDense(seed);
    for (let i = 0; i < QUESTIONS; i++) {
      const question = nextQuestion();
      const plan = await expectSameList(pair, question);
      const offers = await expectSameOffers(pair, question, plan.journeys);
      await expectNothingSkipped(pair, question, plan);

      const maxChanges = random.pick([0, 2, 4, 10]);
      const maxWalk = random.pick([0, 0, 100, 400, 900]);
      const limits = { maxChanges, maxWalk };
      const wider = await expectBestFound(pair, { ...question, ...limits });

      const all = [...plan.journeys, ...offers.others, ...wider];
      await expectSameConnections(pair, question, all);
      seen.add(`other mode: ${offers.gain}`);
      for (const [name, has] of Object.entries(FEATURES)) {
        if (all.some(has)) seen.add(name);
      }
    }
  },
);

test('the dense networks gave every kind of answer', () => {
  const gains = ['faster', 'journey', undefined].map((g) => `other mode: ${g}`);
  expect(seen).toEqual(new Set([...Object.keys(FEATURES), ...gains]));
});
