import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { searchTerms } from '@offline-transit/timetable/format';
import {
  filterLines,
  stationsMatching,
} from '@offline-transit/timetable/queries';
import { openScheduleFile } from '../../src/release/open-schedule';
import { describeShared, sharedFeeds } from '../support/shared-data';
import { riderOf, type Rider } from './rider';

const STOPS = [
  ['Gare Saint-Roch'],
  ['Comédie'],
  ['Parc de la Comédie'],
  ['Old Mill', '0067'],
  ['67 Street', '4411'],
  ['Avenue 67', '6701'],
  ["St. John's Wood"],
  ['100% Beach'],
  ['岡山駅前'],
  ['Zoo 10'],
  ['Zoo 9'],
];

let rider: Rider;

beforeAll(async () => {
  rider = await riderOf({
    trips: [STOPS.map((_, i) => `s${i} 08:${10 + i}`).join(' > ')],
    stops: Object.fromEntries(
      STOPS.map(([stop_name, stop_code], i) => [
        `s${i}`,
        { stop_name, stop_code },
      ]),
    ),
  });
});

test.each([
  ['words in any order', 'roch gare', ['Gare Saint-Roch']],
  ['the start of each word', 'sai ga', ['Gare Saint-Roch']],
  ['other punctuation', 'saint.roch', ['Gare Saint-Roch']],
  ['no punctuation', 'johns', ["St. John's Wood"]],
  ['a curly apostrophe', 'john’s', ["St. John's Wood"]],
  ['the first word first', ' COMEDIE ', ['Comédie', 'Parc de la Comédie']],
  ['an exact code first', '67', ['Old Mill', '67 Street', 'Avenue 67']],
  ['a code with other zeros', '067', ['Old Mill', 'Avenue 67']],
  ['the start of a code', '44', ['67 Street']],
  ['the middle of a name without spaces', '駅前', ['岡山駅前']],
  ['numbers in natural order', 'zoo', ['Zoo 9', 'Zoo 10']],
  ['a percent sign as text', '%', ['100% Beach']],
  ['a quote as text', "'", ["St. John's Wood"]],
])('search takes %s', async (_, text, names) => {
  expect(await rider.names(text)).toEqual(names);
});

test.each([
  ['the middle of a word', 'aint'],
  ['a word that the name lacks', 'gare mill'],
  ['an underscore as a wildcard', '_'],
  ['quoted text as a query', "x' OR '1'='1"],
  ['a pasted page', 'a-b c '.repeat(5000)],
])('search does not take %s', async (_, text) => {
  expect(await rider.names(text)).toEqual([]);
});

test("search keeps to the mode's stations", async () => {
  expect(await rider.names('comedie', 'rail')).toEqual([]);
});

test.each(['', 's'])(
  'pages of "%s" join up to the whole list',
  async (text) => {
    const pages = [];
    for (let offset = 0; offset < STOPS.length; offset += 2) {
      const search = { mode: 'bus', text, limit: 2, offset } as const;
      pages.push(...(await stationsMatching(rider.timetable, search)));
    }
    expect(pages.length).toBeGreaterThan(2);
    expect(pages.map(({ name }) => name)).toEqual(await rider.names(text));
  },
);

test('the busier of two equal matches comes first, after an exact code', async () => {
  const { names } = await riderOf({
    trips: ['A 08:00 > B 08:10 > C 08:20 > D 08:30', 'B 09:00 > D 09:10'],
    stops: {
      A: { stop_name: 'Mill Bridge' },
      B: { stop_name: 'Mill Road' },
      C: { stop_name: 'Quay', stop_code: 'MILL' },
      D: { stop_name: 'Old Mill' },
    },
  });
  expect(await names('mill')).toEqual([
    'Quay',
    'Mill Road',
    'Mill Bridge',
    'Old Mill',
  ]);
});

test('the filter of lines takes the starts of words, as search does', async () => {
  const { timetable } = await riderOf({
    trips: ['1', '21', '3'].map((route_id) => ({
      route_id,
      calls: 'A 08:00 > B 08:10',
    })),
    routes: {
      1: { route_long_name: 'Saint-Roch' },
      21: { route_long_name: 'Odysseum' },
      3: { route_long_name: 'Brochet' },
    },
  });
  const found = (text: string) =>
    filterLines(timetable, 'bus', text).map(({ label }) => label);
  expect(['1', 'roc', 'st roch', 'odyseum'].map(found)).toEqual([
    ['1'],
    ['1'],
    ['1'],
    ['21'],
  ]);
});

test('a file that 0.1.1 built is searched in the same way', async () => {
  const released = join(
    __dirname,
    '../../../app/test/released/0.1.1/documents/downloads',
    'schedule.dbfc0c65195ef0af.sqlite',
  );
  const { timetable, close } = await openScheduleFile(readFileSync(released));
  const [first] = await stationsMatching(timetable, {
    mode: 'rail',
    text: 'saint birgid',
  });
  close();
  expect(first.name).toBe("St. Brigid's Hospital");
});

test("a new file keeps the terms that 0.1.1's app looks for", () => {
  const terms = searchTerms(["St. John's Wood", 'Bois Saint-Jean']);
  expect(terms).toMatch(/^ st john s wood /);
  expect(terms.split(' ')).toEqual(
    expect.arrayContaining(['johns', 'bois', 'saint', 'jean', 'saintjean']),
  );
});

describeShared('search on real feeds', () => {
  test.each([
    ['montpellier', { 'st roch': 'Gare Saint-Roch', odyseum: 'Odysseum' }],
    [
      'nyc/nyc-2026-subway',
      {
        'times square': 'Times Sq-42 St',
        '42nd': '42 St-Bryant Pk',
        '5th ave': '5 Av',
        'west 4': 'W 4 St-Wash Sq',
        '23 st': '23 St',
        'penn sta': '34 St-Penn Station',
      },
    ],
  ])('%s lists the wanted station first', async (feed, wanted) => {
    const { names } = await riderOf(sharedFeeds(feed));
    for (const [text, name] of Object.entries(wanted)) {
      expect([text, (await names(text, 'rail'))[0]]).toEqual([text, name]);
    }
  });
});
