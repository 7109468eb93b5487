import { publish } from '../../src/publish/publish';
import { publishSample } from '../../src/sample/publish-sample';
import { scratchFolder } from '../support/scratch';
import {
  describeShared,
  sharedFeeds,
  sharedPath,
} from '../support/shared-data';
import { HERMES, PLATFORM, runOnHermes } from './engine';
import { surveyInNode, type Plan } from './survey';

/** `SITUATIONS=20` asks twenty times as much. */
const EFFORT = Number(process.env.SITUATIONS ?? 1);
const TIME_LIMIT_MS = 120_000 * EFFORT;

if (!HERMES) process.stderr.write(`Skipping Hermes: none for ${PLATFORM}\n`);
const onHermes = HERMES ? test : test.skip;

/** The engines' sines and cosines differ in their last bit. */
const ROUNDING = 1e-6;

function expectSameValues(given: string, expected: string) {
  const [own, nodes] = [given, expected].map((line) => line.split(/[,:[\]{}]/));
  const isRounding = (value: string, at: number) =>
    value.includes('.') && Math.abs(+value - +nodes[at]) < ROUNDING;
  expect(own.map((v, at) => (isRounding(v, at) ? nodes[at] : v))).toEqual(
    nodes,
  );
}

/** Gives the kinds of question that had an answer with something in it. */
async function expectNodesAnswers(folder: string, plan: Plan) {
  const count = plan.count * EFFORT;
  const { answers, input } = await surveyInNode(folder, { ...plan, count });
  const given = runOnHermes(input);
  answers.forEach((line, index) => {
    if (given[index] !== line) expectSameValues(given[index] ?? '', line);
  });
  expect(given).toHaveLength(answers.length);
  const kinds = answers
    .map((line) => line.split('\t'))
    .filter(([, , json]) => !/^(\[\]|\{\}|undefined)$/.test(json!))
    .map(([, kind]) => kind);
  return [...new Set(kinds)];
}

onHermes(
  'Hermes answers as Node does in the sample metro, as the clocks go back',
  async () => {
    const out = scratchFolder();
    await publishSample({ out, today: '2026-10-14' });
    const plan = { evening: '2026-10-31', count: 24 };
    expect((await expectNodesAnswers(out, plan)).sort()).toEqual([
      ...['arrive by', 'departures', 'first and last', 'journey rematch'],
      ...['journeys', 'last trip', 'line', 'line search', 'nearest'],
      ...['other ways', 'search', 'streets', 'trip', 'trip path'],
      ...['trip rematch', 'walk'],
    ]);
  },
  TIME_LIMIT_MS,
);

describeShared('Hermes answers as Node does', () => {
  onHermes.each<[string, string, Plan & { streets?: string }]>([
    [
      'accents and streets',
      'monaco',
      { evening: '2026-01-27', count: 6, streets: 'monaco-2021' },
    ],
    ['Japanese', 'okayama-okaden', { evening: '2025-07-24', count: 4 }],
    [
      'translations',
      'okayama-tram',
      { evening: '2025-07-24', count: 4, languages: ['en'] },
    ],
    ['frequencies', 'mexico-city', { evening: '2018-10-27', count: 2 }],
    ['clocks that go on', 'mulhouse', { evening: '2026-03-28', count: 4 }],
  ])(
    'with %s (%s)',
    async (_, feed, plan) => {
      const out = scratchFolder();
      await publish({
        out,
        feeds: sharedFeeds(feed).map(({ id, path }) => ({ id, source: path })),
        streets: plan.streets && sharedPath(`streets/${plan.streets}.osm.pbf`),
      });
      expect(await expectNodesAnswers(out, plan)).toEqual(
        expect.arrayContaining(['search', 'trip', 'journey rematch']),
      );
    },
    TIME_LIMIT_MS,
  );
});
