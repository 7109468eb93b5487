import { stationsMatching } from '@offline-transit/timetable/queries';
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
