import type { Journey } from '@offline-transit/timetable/queries';
import { journeyFaults } from './journey-faults';
import { productSearch, wordsFor } from './journey-questions';
import type { Pair } from './pair';
import { searchFor, type PlainQuestion } from './plain/question';

/** One question, put to both sides. */
export function asked(pair: Pair, question: PlainQuestion) {
  const plain = searchFor(pair.plain, question);
  const words = wordsFor(pair);
  /** Lower is better: the arrival or, where time runs backwards, the departure. */
  const cost = ({ departure, arrival }: Omit<Journey, 'legs' | 'walks'>) =>
    question.kind === 'leave' ? arrival : -departure;
  const expectEqual = (what: string, actual: unknown, wanted: unknown) =>
    expect({ question, [what]: actual }).toEqual({ question, [what]: wanted });
  return {
    plain,
    words,
    expectEqual,
    search: productSearch(pair, question),
    /** Endless where there are none. */
    bestOf: (journeys: Parameters<typeof cost>[0][]) =>
      Math.min(...journeys.map(cost)),
    /** Each can be travelled as told, none shows twice, and they are in order. */
    expectSound(journeys: Journey[]) {
      const faults = journeys.flatMap((journey) =>
        journeyFaults(plain, journey).map((f) => [f, words.legs(journey)]),
      );
      expectEqual('faults', faults, []);
      const arrivals = journeys.map(({ arrival }) => arrival);
      expectEqual(
        'arrivals',
        arrivals,
        arrivals.toSorted((a, b) => a - b),
      );
      const texts = journeys.map(words.legs);
      expectEqual('journeys', texts, [...new Set(texts)]);
    },
  };
}
