import { readFileSync } from 'node:fs';
import { decodeAlerts } from '../../src/alerts/decode-alerts';
import { encode, said } from '../support/alerts';
import { describeShared, sharedPath } from '../support/shared-data';
import { advisoriesOf } from './publisher';

const decoded = async (alert, language?) =>
  (await decodeAlerts(encode([alert]), language))[0];

describe('the text', () => {
  const bodyOf = async (translation, language?) =>
    (await decoded({ descriptionText: { translation } }, language)).body;

  test('is in the wanted language, plain before HTML, else the first', async () => {
    const texts = ['fr', 'en-html', 'en-US', 'de'].map((language) => ({
      language,
      text: language,
    }));
    expect(await bodyOf(texts)).toBe('en-US');
    expect(await bodyOf(texts, 'de')).toBe('de');
    expect(await bodyOf(texts, 'ja')).toBe('fr');
  });

  test.each([
    [
      '<p>Caf&eacute; <b>closed</b></p><p>Use<br>Main</p>',
      'Café closed\n\nUse\nMain',
    ],
    [
      'Waits of <5 min & more > none\r\nSorry',
      'Waits of <5 min & more > none\nSorry',
    ],
    ['<P><B>Closed</B><BR><FONT color=red>today', 'Closed\ntoday'],
    ['<!-- draft --><section>Closed<o:p></o:p></section>', 'Closed'],
    ['Closed<br/><img src="x.png"><script>go()</script>', 'Closed'],
    [
      '<a href="https://t.example">Map</a> of <A>',
      'Map [https://t.example] of <A>',
    ],
  ])('%j is plain', async (text, plain) => {
    expect(await bodyOf([{ text }])).toBe(plain);
  });

  test.each([
    '<Market St>',
    '<A Street>',
    '<b street>',
    '<7>',
    '<B>',
    '<Main>',
    '<Center>',
    '<Table Mesa Dr>',
    '<I-5>',
    '<help@t.example>',
    '<https://t.example/?a=b>',
  ])('%s is no tag, and stays', async (name) => {
    expect(await bodyOf([{ text: `Use ${name}` }])).toBe(`Use ${name}`);
    expect(
      await bodyOf([{ text: `<p>Use ${name} &amp; <b>walk</b></p>` }]),
    ).toBe(`Use ${name} & walk`);
  });
});

test.each(['javascript:go()', 'app://works', '/works', 'https://'])(
  'the link %s is not for the web, and is left out',
  async (link) => {
    expect((await decoded({ url: said(link) })).url).toBeUndefined();
  },
);

test('an alert without text is worded from its effect and what it names', async () => {
  const spec = {
    trips: [
      {
        calls: 'A 08:00 > B 08:10 > C 08:20 > D 08:30 > E 08:40',
        route_id: 'x',
      },
      { calls: 'A 09:00 > B 09:10', route_id: '5' },
      { calls: 'A 10:00 > B 10:10', route_id: 'red' },
    ],
    stops: { A: { stop_name: 'Mill St' } },
    routes: {
      x: { route_short_name: '4' },
      red: { route_short_name: '', route_long_name: 'Red Line', route_type: 0 },
    },
  };
  const trip = { tripId: 'T1' };
  const at = (stopId, routeId?) => ({ stopId, routeId });
  const cases = [
    ['No service on line 4', 1, { routeId: 'x' }],
    ['No service at Mill St', 1, at('A')],
    ['No service on lines 4 and 5 at Mill St', 1, at('A', 'x'), at('A', '5')],
    [
      'No service on line 4 at C and on line 5',
      1,
      at('C', 'x'),
      { routeId: '5' },
    ],
    ['No service on some trips', 1, { trip }],
    ['No service on some trips at B', 1, { trip, stopId: 'B' }],
    ['Detour on some trips of line 4', 4, { routeId: 'x', directionId: 0 }],
    ['Reduced service on Test Transit', 2, { agencyId: 'AG' }],
    ['Significant delays on Red Line', 3, { routeType: 0 }],
    [
      'Stop moved at Mill St, B, C and 2 more',
      9,
      ...[...'ABCDE'].map((id) => at(id)),
    ],
    ['No service on route ID 9 at stop ID 77', 1, at('77', '9')],
    ['Service notice on line 5', undefined, { routeId: '5' }],
  ];
  const alerts = cases.map(([, effect, ...informedEntity]) => ({
    headerText: null,
    effect,
    informedEntity,
  }));
  const listed = await advisoriesOf(alerts, [spec]);
  expect(listed.map(({ title }) => title)).toEqual(
    cases.map(([title]) => title),
  );
});

describeShared('real alerts', () => {
  test.each([
    ['bc-transit-2025-06-01', 32],
    ['montpellier-tam-2025-03-12', 2],
    ['montpellier-tam-empty', 0],
    ['nyc-subway-2024-01-20', 302],
  ])('all of %s read as plain text', async (name, count) => {
    const alerts = await decodeAlerts(
      readFileSync(sharedPath(`alerts/${name}.pb`)),
    );
    expect(alerts).toHaveLength(count);
    for (const { title, body } of alerts) {
      expect(title + body).not.toMatch(/<\/?\w+[^>]*>|&\w+;/);
    }
  });
});
