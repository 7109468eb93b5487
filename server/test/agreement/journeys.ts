import {
  earliestJourney,
  otherModeGain,
  otherWays,
  planJourneys,
  walkInstead,
  type Journey,
} from '@offline-transit/timetable/queries';
import { seededRandom } from '../support/random';
import { asked } from './journey-check';
import { isRounding } from './journey-faults';
import { pickJourneyQuestion, timesOf, WIDER } from './journey-questions';
import type { Pair } from './pair';
import { exactMetres } from './plain/changes';
import {
  asGood,
  beats,
  bestFirst,
  byArrival,
  directRides,
  expectedList,
  unbeaten,
  worthListing,
} from './plain/journeys';
import { searchFor, type PlainQuestion } from './plain/question';

const MINUTE = 60;

/** The rules leave the spec's list no choice of times. Gives the product's plan. */
export async function expectSameList(pair: Pair, question: PlainQuestion) {
  const { plain, search, words, ...check } = asked(pair, question);
  const plan = await planJourneys(pair.timetable, search);
  check.expectSound(plan.journeys);
  check.expectEqual(
    'list',
    plan.journeys.map(timesOf).sort(byArrival).map(words.times),
    expectedList(plain, question).map(words.times),
  );
  return plan;
}

/** With any limits, the best is the best possible, and none is needlessly slow. */
export async function expectBestFound(pair: Pair, question: PlainQuestion) {
  const { plain, search, words, bestOf, ...check } = asked(pair, question);
  const { maxChanges, maxWalk } = question;
  const limits = { maxChanges, maxWalk };
  const { journeys } = await planJourneys(pair.timetable, search, limits);
  const one = await earliestJourney(pair.timetable, search, limits);
  const possible = unbeaten(plain, question, 5);
  const direct = directRides(plain, question);
  check.expectSound(journeys);
  check.expectEqual('best', bestOf(journeys), bestOf([...possible, ...direct]));
  check.expectSound(one ? [one] : []);
  check.expectEqual('earliest', bestOf(one ? [one] : []), bestOf(possible));
  const beaten = journeys
    .filter((each) => each.walks.length > 0 || timesOf(each).changes > 0)
    .flatMap((each) =>
      possible
        .filter((p) => asGood(p, timesOf(each)) && bestOf([p]) < bestOf([each]))
        .map((better) => [words.legs(each), words.times(better)]),
    );
  check.expectEqual('beaten', beaten, []);

  // Walks leave a choice of where to board, and so of when to set out.
  if (maxWalk > 0 || question.kind === 'last') return journeys;
  const listed = journeys.map(timesOf).sort(bestFirst(question));
  const due = worthListing(plain, question, 5).filter(
    (each) =>
      (!listed[4] || bestFirst(question)(each, listed[3]) < 0) &&
      !possible.some((other) => beats(other, each)),
  );
  const texts = listed.map(words.times);
  const missing = due.map(words.times).filter((each) => !texts.includes(each));
  check.expectEqual('missing', missing, []);
  return journeys;
}

/** What the screen adds to the list: Other ways, and the other mode's offer. */
export async function expectSameOffers(
  pair: Pair,
  listQuestion: PlainQuestion,
  listed: Journey[],
) {
  const question = { ...listQuestion, ...WIDER };
  const { plain, search, bestOf, ...check } = asked(pair, question);
  const { journeys: others } = await otherWays(pair.timetable, search, listed);
  const walk = await walkInstead(pair.timetable, search.from, search.to);
  const metres = Math.min(
    ...plain.from.stops.flatMap((a) =>
      plain.to.stops.map((b) => exactMetres(a, b)),
    ),
  );
  const onFoot = Math.round(metres) <= WIDER.maxWalk;
  check.expectEqual(
    'walkInstead',
    walk && isRounding(walk.distanceM, metres),
    onFoot || undefined,
  );
  const best = onFoot ? Infinity : bestOf(unbeaten(plain, question, 1));
  const needed = bestOf(listed) - 5 * MINUTE;
  check.expectSound(others);
  check.expectEqual(
    'otherWays',
    {
      best: bestOf(others),
      tooSlow: others.filter((each) => bestOf([each]) > needed).length,
      tooMany: others.length > 3,
    },
    { best: best <= needed ? best : Infinity, tooSlow: 0, tooMany: false },
  );
  if (question.mode === 'all') return { others, gain: undefined };

  const shown = [...listed, ...others];
  const both = { ...question, mode: 'all' as const };
  const withBoth = bestOf(unbeaten(searchFor(pair.plain, both), both, 1));
  const gains =
    !onFoot && withBoth < Infinity && withBoth <= bestOf(shown) - 15 * MINUTE;
  const gain = await otherModeGain(pair.timetable, search, shown);
  const offer = shown.length > 0 ? 'faster' : 'journey';
  check.expectEqual('otherModeGain', gain, gains ? offer : undefined);
  return { others, gain };
}

/** `JOURNEYS=50` asks fifty times as many questions. */
export const SCALE = Number(process.env.JOURNEYS ?? 1);

/** Asks all that the Route screen would, for so many pairs of stations. */
export async function expectSameJourneys(
  pair: Pair,
  count: number,
  dates?: string[],
) {
  const random = seededRandom(5);
  let shown = 0;
  for (let i = 0; i < count * SCALE; i++) {
    const question = pickJourneyQuestion(pair, random);
    if (dates) question.date = random.pick(dates);
    const { journeys } = await expectSameList(pair, question);
    const { others } = await expectSameOffers(pair, question, journeys);
    shown += journeys.length + others.length;
  }
  expect(shown).toBeGreaterThan(0);
}
