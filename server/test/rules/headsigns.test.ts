import { unshouted } from '../../src/compile/unshouted';
import type { FeedSpec } from '../support/feed';
import { describeShared, sharedFeeds } from '../support/shared-data';
import { riderOf, WEDNESDAY } from './rider';

/** One trip from A for each headsign, to a stop of the name beside it. */
function signed(
  ends: Record<string, string>,
  rest: Partial<FeedSpec> = {},
): FeedSpec {
  const entries = Object.entries(ends);
  return {
    trips: entries.map(([trip_headsign], at) => ({
      trip_headsign,
      calls: `A 08:0${at} > E${at} 09:00`,
    })),
    ...rest,
    stops: {
      ...rest.stops,
      ...Object.fromEntries(
        entries.map(([, stop_name], at) => [`E${at}`, { stop_name }]),
      ),
    },
  };
}

async function destinations(feed: FeedSpec, languages?: string[]) {
  const { departures } = await (
    await riderOf(feed, {}, languages)
  ).schedule('A');
  return departures.map(({ group }) => [group.place, group.town]);
}

const TOWNS = {
  'CASTELNAU LE LEZ - Notre-Dame de Sablassou': 'Notre-Dame de Sablassou',
  'MONTPELLIER - Albert 1er - Jardin des Plantes':
    'Albert 1er - Jardin des Plantes',
  'JACOU - Jacou': 'Jacou',
  'Gare - Pont de Sète': 'Gare - Pont de Sète',
};

test('a town that most headsigns put first follows the place, unless the place names it', async () => {
  expect(await destinations(signed(TOWNS))).toEqual([
    ['Notre-Dame de Sablassou', 'Castelnau le Lez'],
    ['Albert 1er - Jardin des Plantes', 'Montpellier'],
    ['Jacou', null],
    ['Gare - Pont de Sète', null],
  ]);
});

test("the headsign stays whole, and a trip's stop times have its place too", async () => {
  const rider = await riderOf(signed(TOWNS));
  const { journeys } = await rider.plan('A', 'E0', `${WEDNESDAY} 07:00`, 'bus');
  expect(journeys[0].legs[0].from).toMatchObject({
    headsign: 'CASTELNAU LE LEZ - Notre-Dame de Sablassou',
    place: 'Notre-Dame de Sablassou',
    town: 'Castelnau le Lez',
  });
});

test('a translated headsign is parted as the signed one is', async () => {
  const translations = [
    { trans_id: 'JACOU - Jacou', lang: 'en', translation: 'Jacou Village' },
    {
      trans_id: Object.keys(TOWNS)[0],
      lang: 'en',
      translation: 'Newcastle - Our Lady',
    },
  ];
  const feed = signed(TOWNS, { files: { 'translations.txt': translations } });
  const [first, , third] = await destinations(feed, ['en']);
  expect([first, third]).toEqual([
    ['Our Lady', 'Newcastle'],
    ['Jacou Village', null],
  ]);
});

test.each([
  [
    'Metro A Line - Pomona',
    { route_short_name: '', route_long_name: 'Metro A Line' },
  ],
  ['Line 12: Pomona', { route_short_name: '12' }],
  [
    '12 Foothill to Pomona',
    { route_short_name: '12', route_long_name: 'Foothill' },
  ],
])("%s loses its line's name", async (headsign, R) => {
  const feed = signed({ [headsign]: 'Pomona North' }, { routes: { R } });
  expect(await destinations(feed)).toEqual([['Pomona', null]]);
});

test.each<[string, Record<string, string>, Partial<FeedSpec>?]>([
  [
    "a station's own name",
    {
      'Times Sq-42 St': 'Times Sq-42 St',
      'Flushing - Main St': 'Flushing-Main St',
      'Coney Island - Stillwell Av': 'Coney Island - Stillwell Av',
    },
  ],
  [
    'an itinerary from the first stop',
    { 'Mill - Zoo': 'Zoo', 'Mill - Park': 'Park' },
    { stops: { A: { stop_name: 'Mill' } } },
  ],
  [
    'an itinerary that is also signed the other way',
    { 'Mill - Zoo': 'Zoo', 'Zoo - Mill': 'Mill' },
  ],
  [
    'a place and then a remark',
    { 'Airport - Express': 'Airport', 'Zoo - via Mill': 'Zoo' },
  ],
  ['a town that few put first', { 'LATTES - Soriech': 'Soriech', Zoo: 'Zoo' }],
  ["only the line's name", { R: 'Zoo' }],
  ["another line's name", { 'Line 7 - Zoo': 'Zoo', Mill: 'Mill' }],
  [
    'a station that starts as its line does',
    { 'New Haven - State St': 'New Haven-State St' },
    { routes: { R: { route_short_name: 'New Haven' } } },
  ],
])('nothing is cut from %s', async (...[, ends, rest]) => {
  expect(await destinations(signed(ends, rest))).toEqual(
    Object.keys(ends).map((headsign) => [headsign, null]),
  );
});

test.each([
  ['LE CRES', 'Le Cres'],
  ['ST GEORGES D ORQUES', 'St Georges d’Orques'],
  ['STOKE-ON-TRENT', 'Stoke-on-Trent'],
  ['McAllen', 'McAllen'],
])('%s is written %s', (town, written) => {
  expect(unshouted(town)).toBe(written);
});

describeShared('real headsigns', () => {
  test.each([
    ['montpellier', 21],
    ['la-metro', 6],
    ['mexico-city', 0],
    ['saskatoon-2026', 0],
    ['nyc/nyc-2026-mnr', 0],
  ])(
    '%s has %i leads to cut',
    async (prefix, count) => {
      const { timetable } = await riderOf(sharedFeeds(prefix));
      const leads = timetable.lines.flatMap((line) => line.leads ?? []);
      expect(new Map(leads).size).toBe(count);
    },
    60_000,
  );
});
