import { seededRandom } from '../support/random';
import { denseFeed } from './dense-feed';
import { CLOCK_CHANGES, timeText } from './generated-feed';
import { pickJourneyQuestion } from './journey-questions';
import { openPair } from './pair';
import { shiftDate } from './plain/clock';
import type { PlainQuestion } from './plain/question';

/** A seed's network, and questions about its busy hours. One in four has two feeds. */
export async function openDense(seed: number) {
  const random = seededRandom(seed);
  const [timezone, change] = random.pick(CLOCK_CHANGES);
  const made = Array.from({ length: random.pick([1, 1, 1, 2]) }, () =>
    denseFeed(random, timezone, change),
  );
  const feeds = made.map(({ feed }) => feed);
  const pair = await openPair(feeds);
  function nextQuestion(): PlainQuestion {
    const hour = random.pick(made[0].hours) + 24;
    const seconds = (hour * 3600 + (random.below(120) - 30) * 60) % 86_400;
    return {
      ...pickJourneyQuestion(pair, random),
      date: shiftDate(change, random.below(5) - 2),
      time: timeText(seconds).padStart(8, '0').slice(0, 5),
    };
  }
  return { pair, feeds, random, nextQuestion };
}
