import {
  LIST,
  OTHER_WAYS,
  planJourneys,
  stationsMatching,
  type Journey,
} from '@offline-transit/timetable/queries';
import { alightingParams, linkedAlighting } from '@/core/domain';
import { alarmJourney } from '@/features/alarms/domain/alarm-journey';
import { journeyChange } from '@/features/alarms/domain/journey-change';
import { openScheduleFile } from '../../../server/src/release/open-schedule';
import {
  WEDNESDAY,
  riderOf,
  type Rider,
} from '../../../server/test/rules/rider';
import { seededRandom } from '../../../server/test/support/random';
import {
  describeShared,
  sharedFeeds,
} from '../../../server/test/support/shared-data';

const outline = (legs: Journey['legs'] = []) =>
  legs.map(({ trip, to, alightIndex, stayAboard }) =>
    [trip.id, trip.serviceDate, to.stop.id, alightIndex, stayAboard].join(' '),
  );

const stored = ({ legs }: Journey, leg = legs.length - 1) =>
  JSON.parse(JSON.stringify(alarmJourney({ legs, leg })));

/** Opens each journey's link in a fresh copy of the file, as a reload does. */
async function expectOwnLegs({ file }: Rider, journeys: Journey[]) {
  expect(journeys.length).toBeGreaterThan(0);
  const { timetable, close } = await openScheduleFile(file);
  for (const journey of journeys) {
    const { legs } = journey;
    const link = alightingParams({ legs, leg: legs.length - 1 });
    const found = await linkedAlighting(timetable, link);
    expect(outline(found?.legs)).toEqual(outline(legs));
    expect(await journeyChange(timetable, stored(journey), 0)).toBeUndefined();
  }
  close();
}

const journeysOf = async (
  rider: Rider,
  from: string,
  to: string,
  at = `${WEDNESDAY} 07:00`,
) => (await rider.plan(from, to, at, 'bus')).journeys;

test.each([
  [
    'calls twice where it is boarded',
    'X 08:00 > B 08:10',
    'B 08:13 > Y 08:15 > B 08:17 > C 08:30',
  ],
  [
    'has a twin in the same minute',
    'X 08:00:10 > C 08:30:10',
    'X 08:00:40 > Y 08:15 > C 08:31:40',
  ],
])('a link opens its own trip, which %s', async (_, ...trips) => {
  const rider = await riderOf({ trips });
  await expectOwnLegs(rider, await journeysOf(rider, 'X', 'C'));
});

describe('of A 08:00 > B 08:20 and B 08:25 > C 09:00', () => {
  const riding = (first: string, second: string) =>
    riderOf({
      trips: [first, second].map((calls, i) => ({ calls, route_id: `R${i}` })),
    });
  const [FIRST, SECOND] = ['A 08:00 > B 08:20', 'B 08:25 > C 09:00'];
  const GONE = 'A 15:00 > B 15:20';

  test.each([
    ['07:00', 'A 08:01 > B 08:20', SECOND, 'moved'],
    ['08:10', 'A 08:01 > B 08:20', SECOND, 'holds'],
    ['08:10', 'A 08:00 > B 08:24', SECOND, 'missed'],
    ['08:10', GONE, SECOND, 'gone'],
    ['08:22', 'A 08:00 > B 08:24', SECOND, 'missed'],
    ['08:22', FIRST, 'B 08:21 > C 08:56', 'missed'],
    ['08:22', 'A 08:00 > B 08:19', SECOND, 'holds'],
    ['08:30', 'A 08:00 > B 08:24', SECOND, 'holds'],
    ['08:30', GONE, SECOND, 'holds'],
    ['08:30', GONE, 'B 08:25 > C 09:02', 'moved'],
  ])('a sync at %s to %s and %s: %s', async (time, first, second, outcome) => {
    const [journey] = await journeysOf(await riding(FIRST, SECOND), 'A', 'C');
    const { timetable, instant } = await riding(first, second);
    const at = instant(`${WEDNESDAY} ${time}`);
    const change = await journeyChange(timetable, stored(journey), at);
    const flaw = change?.now ? 'moved' : change?.missed ? 'missed' : 'gone';
    expect(change ? flaw : 'holds').toBe(outcome);
    if (change?.now) expect(change.now.leg).toBe(change.now.legs.length - 1);
  });
});

const PAIRS = 20;

describeShared('every listed journey opens on its own legs', () => {
  test.each([
    ['porto-alegre-eptc', '2019-05-15 08:00', ['station:5557', 'station:4473']],
    ['montpellier', '2026-01-23 23:30'],
    ['riga', '2020-05-13 08:00'],
  ])(
    '%s',
    async (...[feeds, at, ...known]) => {
      const rider = await riderOf(sharedFeeds(feeds));
      const { timetable } = rider;
      const { pick } = seededRandom(14);
      const stations = await stationsMatching(timetable, {
        mode: 'all',
        text: '',
        limit: 10_000,
      });
      const journeys: Journey[] = [];
      for (const [from, to] of known)
        journeys.push(...(await journeysOf(rider, from, to, at)));
      for (let i = 0; i < PAIRS; i++) {
        const search = {
          from: pick(stations),
          to: pick(stations),
          mode: 'all' as const,
          leavingAt: rider.instant(at),
        };
        for (const limits of [LIST, OTHER_WAYS]) {
          journeys.push(
            ...(await planJourneys(timetable, search, limits)).journeys,
          );
        }
      }
      await expectOwnLegs(rider, journeys);
    },
    300_000,
  );
});
