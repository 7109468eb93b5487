import type { FeedInput } from '../support/compile';
import { seededRandom } from '../support/random';
import { describeShared, sharedFeeds } from '../support/shared-data';
import { expectSameDepartures, pickQuestion } from './departures';
import { expectSameDirections } from './directions';
import { expectSameJourneys } from './journeys';
import { expectEveryBranch, expectSameLineEnds } from './lines';
import { expectSameNearest } from './nearest';
import { openPair, type Pair } from './pair';
import {
  expectFindable,
  expectSameStations,
  expectSameStops,
  expectSoundStations,
} from './stations';

const SLOW = 600_000;

interface Effort {
  /** How many stop and date pairs, positions and pairs of stations to try. */
  questions: number;
  positions: number;
  journeys?: number;
  /** For the journeys, in place of dates from anywhere in the calendars. */
  dates?: string[];
  /** For feeds too large to read whole; see `openPair`. */
  sample?: (path: string) => Set<string>;
}

/** Declares the tests that check some feeds, built as one. */
export function agreementTests(
  feeds: () => Promise<FeedInput[]>,
  effort: Effort,
) {
  const { questions, positions, journeys = 4, dates, sample } = effort;
  let pair: Pair;
  beforeAll(async () => {
    pair = await openPair(await feeds(), sample);
  }, SLOW);
  afterAll(() => {
    pair = undefined!;
  });
  const check = (name: string, body: () => Promise<void> | void) =>
    test(name, async () => body(), SLOW);

  check(`departures agree for ${questions} stops and dates`, async () => {
    const random = seededRandom(1);
    let rows = 0;
    for (let i = 0; i < questions; i++) {
      rows += await expectSameDepartures(pair, pickQuestion(pair, random));
    }
    expect(rows).toBeGreaterThan(questions);
  });

  check('every stop keeps its name, place, modes and lines', () =>
    expectSameStops(pair),
  );

  check('stops fall into the same stations', () => expectSameStations(pair));

  check('lines split into the same directions', () =>
    expectSameDirections(pair),
  );

  check('stations hold what belongs together, and nothing far off', () =>
    expectSoundStations(pair),
  );

  check('stations are found by their names and codes', () =>
    expectFindable(pair, seededRandom(2)),
  );

  check(`the nearest five are right at ${positions} positions`, () =>
    expectSameNearest(pair, seededRandom(3), positions),
  );

  check('lines list every stop of every branch in order', () =>
    expectEveryBranch(pair),
  );

  if (sample) return;

  check('lines have the right first and last trips', async () => {
    expect(pair.product.byStopId.size).toBe(pair.known.size);
    await expectSameLineEnds(pair, seededRandom(4));
  });

  if (journeys === 0) return;

  check(`journeys agree with brute force for ${journeys} pairs`, () =>
    expectSameJourneys(pair, journeys, dates),
  );
}

/** The same for the real feeds whose path starts so. */
export function describeAgreement(prefix: string, effort: Effort) {
  describeShared(`${prefix}* against a plain reading`, () =>
    agreementTests(async () => sharedFeeds(prefix), effort),
  );
}
