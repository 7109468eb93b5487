import * as fc from 'fast-check';
import { seededRandom } from '../support/random';
import { expectSameDepartures, pickQuestion } from './departures';
import { expectSameDirections } from './directions';
import { CLOCK_CHANGES, generatedFeed } from './generated-feed';
import { pickJourneyQuestion } from './journey-questions';
import { expectSameList } from './journeys';
import { expectEveryBranch, expectSameLineEnds } from './lines';
import { expectSameNearest } from './nearest';
import { openPair, pickTime } from './pair';
import { shiftDate, wallClock } from './plain/clock';
import {
  expectSameStations,
  expectSameStops,
  expectSoundStations,
} from './stations';

test.each(
  CLOCK_CHANGES.map(([zone, date], seed) => [zone, date, seed] as const),
)(
  'made-up feeds in %s around %s agree with the plain reading',
  async (timezone, change, seed) => {
    const seen = { departures: 0, changes: 0 };
    await fc.assert(
      fc.asyncProperty(generatedFeed(timezone, change), async (feed) => {
        const pair = await openPair([feed]);
        const random = seededRandom(seed);
        for (let round = 0; round < 20; round++) {
          const when = {
            date: shiftDate(change, random.below(4) - 2),
            time: random.pick([pickTime(random), '23:00']),
          };
          const question = { ...pickQuestion(pair, random), ...when };
          seen.departures += await expectSameDepartures(pair, question);
          const trip = { ...pickJourneyQuestion(pair, random), ...when };
          for (const { legs } of (await expectSameList(pair, trip)).journeys) {
            seen.changes += legs.length - 1;
          }
        }
        for (let hour = -36; hour <= 36; hour += 0.5) {
          const at = Date.parse(change) / 1000 + hour * 3600;
          const shown = pair.timetable.zone.isoText(at).slice(0, 16);
          expect(shown.replace('T', ' ')).toBe(wallClock(timezone, at));
        }
        expectSameStops(pair);
        expectSameStations(pair);
        expectSoundStations(pair);
        await expectSameDirections(pair);
        await expectSameNearest(pair, random, 10);
        await expectEveryBranch(pair);
        await expectSameLineEnds(pair, random);
      }),
      { seed, numRuns: 10, endOnFailure: true },
    );
    expect(seen.departures).toBeGreaterThan(100);
    expect(seen.changes).toBeGreaterThan(0);
  },
);
