import {
  filterLines,
  legRef,
  rematchLegs,
  stopsOf,
} from '@offline-transit/timetable/queries';
import { placed, type FeedSpec } from '../support/feed';
import { ENGLISH, french, stopName, translation } from '../support/translated';
import { riderOf, WEDNESDAY } from './rider';

const reading = (feed: FeedSpec, ...languages: string[]) =>
  riderOf(feed, {}, languages);

async function headsigns(feed: FeedSpec, ...languages: string[]) {
  const { departures } = await (
    await reading(feed, ...languages)
  ).schedule('A');
  return departures.map(({ group }) => group.headsign);
}

test('stations, stops, lines and agencies are translated, and keep their signed names', async () => {
  const { timetable, station } = await reading(french(ENGLISH), 'en');
  const names = { name: 'Station', signedName: 'Gare' };
  expect(await station('A')).toMatchObject(names);
  expect(await stopsOf(timetable, await station('A'))).toMatchObject([names]);
  expect(timetable.lines).toMatchObject([
    {
      label: 'Harbour Line',
      agency: { name: 'City Buses' },
      signed: { label: 'Ligne du Port', agencyName: 'Test Transit' },
    },
  ]);
});

test('a record goes before a value, which translates every namesake', async () => {
  const byValue = translation(
    'stops.stop_name',
    { field_value: 'Gare' },
    'en',
    'Station',
  );
  const stops = Object.fromEntries(
    [...'ABC'].map((id) => [id, { stop_name: 'Gare' }]),
  );
  const rider = await reading(
    french([stopName('B', 'en', 'Depot'), byValue], { stops }),
    'en',
  );
  expect(await rider.names()).toEqual(['Depot', 'Station', 'Station']);
});

test('the older form translates a value in any column', async () => {
  const feed = french(
    'trans_id,lang,translation\nZoo,EN,Safari\nLigne du Port,en,Harbour Line\n',
  );
  const rider = await reading(feed, 'en');
  expect(await rider.names()).toEqual(['Gare', 'Plage', 'Safari']);
  expect(rider.timetable.lines[0].label).toBe('Harbour Line');
});

test.each([
  [['de-AT', 'en'], 'de'],
  [['it', 'de', 'en'], 'de'],
  [['it', 'en'], 'en'],
  [['it'], 'Gare'],
  [[], 'Gare'],
  [['fr-CA', 'en'], 'Gare'],
  [['en-GB'], 'en'],
  [['en-AU'], 'en_AU'],
  [['pt-PT'], 'pt-BR'],
  [['zh-Hant-HK', 'en'], 'zh-TW'],
  [['zh-Hans-TW', 'en'], 'zh-CN'],
  [['zh', 'en'], 'zh-CN'],
  [['ja-JP', 'en'], 'en'],
])('a phone in %j reads %s', async (languages, name) => {
  const tags = [
    'en',
    'en_AU',
    'de',
    'fr',
    'pt-BR',
    'zh-CN',
    'zh-TW',
    'ja-Hrkt',
  ];
  const feed = french(tags.map((tag) => stopName('A', tag, tag)));
  const rider = await reading(feed, ...languages);
  expect((await rider.station('A')).name).toBe(name);
});

test("without feed_lang, the agency's language is the feed's own", async () => {
  const agency = {
    agency_id: 'AG',
    agency_name: 'Bus',
    agency_timezone: 'UTC',
    agency_lang: 'FR',
  };
  const files = { 'feed_info.txt': null, 'agency.txt': [agency] };
  const rider = await reading(french(ENGLISH, { files }), 'fr-FR', 'en');
  expect(await rider.names()).toEqual(['Gare', 'Plage', 'Zoo']);
});

test('each name falls back alone, and lists follow the names shown', async () => {
  const feed = french([...ENGLISH, stopName('B', 'de', 'Ufer')], {
    trips: [
      'A 08:00 > B 08:10 > C 08:20',
      { route_id: 'Jardin', calls: 'A 09:00 > B 09:10' },
    ],
  });
  const [english, german, signed] = [
    await reading(feed, 'en'),
    await reading(feed, 'de', 'en'),
    await reading(feed, 'fr', 'en'),
  ];
  expect(await english.names()).toEqual(['Beach', 'Station', 'Zoo']);
  expect(await german.names()).toEqual(['Station', 'Ufer', 'Zoo']);
  const labels = ({ timetable }: typeof english) =>
    filterLines(timetable, 'bus', '').map(({ label }) => label);
  expect(labels(english)).toEqual(['Harbour Line', 'Jardin']);
  expect(labels(signed)).toEqual(['Jardin', 'Ligne du Port']);
});

test('a station or a line is found by its name in any language', async () => {
  const rider = await reading(
    french([...ENGLISH, stopName('B', 'de', 'Ufer')]),
    'en',
  );
  for (const text of ['beach', 'plage', 'ufer'])
    expect(await rider.names(text)).toEqual(['Beach']);
  for (const text of ['harb', 'port'])
    expect(filterLines(rider.timetable, 'bus', text)).toHaveLength(1);
});

test("a station has what its bays' translations share", async () => {
  const feed = french(
    [
      stopName('A', 'en', 'Station Bay 1'),
      stopName('B', 'en', 'Station Bay 2'),
    ],
    {
      trips: ['A 08:00 > C 08:20', 'B 08:00 > C 08:20'],
      stops: {
        A: { stop_name: 'Gare Quai 1' },
        B: { stop_name: 'Gare Quai 2', ...placed(20) },
      },
    },
  );
  const { timetable, station } = await reading(feed, 'en');
  const stops = await stopsOf(timetable, await station('A'));
  expect([stops[0].station, ...stops].map(({ name }) => name)).toEqual([
    'Station',
    'Station Bay 1',
    'Station Bay 2',
  ]);
});

test('headsigns are translated by trip, by call and by value', async () => {
  const feed = french(
    [
      translation('trips.trip_headsign', { record_id: 'T1' }, 'en', 'Town'),
      translation(
        'trips.trip_headsign',
        { field_value: 'Nord Ville' },
        'en',
        'Uptown',
      ),
      translation(
        'stop_times.stop_headsign',
        { record_id: 'T3', record_sub_id: 1 },
        'en',
        'Fair',
      ),
    ],
    {
      trips: [
        { calls: 'A 08:00 > B 08:10', trip_headsign: 'Ville' },
        { calls: 'A 09:00 > B 09:10', trip_headsign: 'Nord Ville' },
        'A 10:00 {stop_headsign=Foire} > B 10:10',
      ],
    },
  );
  expect(await headsigns(feed, 'en')).toEqual(['Town', 'Uptown', 'Fair']);
  expect(await headsigns(feed, 'fr', 'en')).toEqual([
    'Ville',
    'Nord Ville',
    'Foire',
  ]);
});

test('a headsign that comes from stations takes their translations', async () => {
  const given = ['', 'Nord', 'Gare', 'Plage/Gare', 'Plage/Foire'];
  const trips = given.map((trip_headsign, at) => ({
    trip_headsign,
    calls: `A 08:0${at} > B 09:00`,
  }));
  const feed = french(ENGLISH, { trips });
  expect(await headsigns(feed, 'en')).toEqual([
    'Beach',
    'Nord to Beach',
    'Station',
    'Beach / Station',
    'Plage/Foire',
  ]);
  expect(await headsigns(feed, 'fr', 'en')).toEqual([
    'Plage',
    'Nord to Plage',
    ...given.slice(2),
  ]);
});

test.each([
  ['en', 'fr'],
  ['fr', 'en'],
])('a ride stored in %s is found in %s, under new ids', async (then, now) => {
  const before = await reading(french(ENGLISH), then);
  const { journeys } = await before.plan('A', 'B', `${WEDNESDAY} 07:00`, 'bus');
  const stored = JSON.parse(JSON.stringify(legRef(journeys[0].legs[0])));
  const renumbered = french(
    'trans_id,lang,translation\nGare,en,Rail\nPlage,en,Sands\nLigne du Port,en,Quay\n',
    {
      trips: [{ route_id: 'Q', calls: 'X 08:00 > Y 08:10' }],
      stops: { X: { stop_name: 'Gare' }, Y: { stop_name: 'Plage' } },
      routes: { Q: { route_short_name: '', route_long_name: 'Ligne du Port' } },
    },
  );
  const { timetable } = await reading(renumbered, now);
  const leg = (await rematchLegs(timetable, [stored])).legs?.[0];
  expect([leg?.from.stop.id, leg?.to.stop.id]).toEqual(['X', 'Y']);
});
