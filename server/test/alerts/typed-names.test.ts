import { join } from 'node:path';
import { publishFeeds } from '../publish/published';
import { placed, writeFolder, type FeedSpec } from '../support/feed';
import { scratchFolder } from '../support/scratch';
import { polled } from './polled';

const CITY: FeedSpec = {
  id: 'city',
  trips: [
    { calls: 'a 08:00 > b 08:10', route_id: 'tram' },
    { calls: 'c 08:00 > d 08:10', route_id: 'bus' },
    { calls: 'bay 08:00 > d 08:10', route_id: '1' },
  ],
  routes: {
    tram: { route_short_name: '1', route_type: 0 },
    bus: { route_short_name: '1', route_long_name: 'Crosstown' },
    1: { route_short_name: 'M1+' },
  },
  stops: {
    a: { stop_name: 'Comédie', stop_code: '0067' },
    bay: { stop_name: 'Comédie', stop_code: '68', ...placed(30) },
    b: { stop_name: 'Main St' },
    c: { stop_name: 'Main St' },
    d: { stop_name: 'Zoo', stop_code: 'b' },
  },
};
const COUNTY: FeedSpec = {
  id: 'county',
  trips: [{ calls: 'a 08:00 > e 08:10', route_id: '1' }],
  stops: { a: { stop_name: 'Farm', ...placed(0, 5000) }, e: placed(0, 6000) },
};

async function named(names, specs = [CITY], feed?: string) {
  const dataDir = scratchFolder();
  await publishFeeds(dataDir, specs);
  const text = JSON.stringify([{ title: 'Works', ...names }]);
  const source = join(writeFolder({ 'a.json': text }), 'a.json');
  const { advisories, warnings } = await polled(dataDir, [{ source, feed }]);
  const [{ subjects, routeIds }] = (await advisories()).body;
  const pairs = subjects.map(
    ({ routeId = '', stopId = '' }) => `${routeId}@${stopId}`,
  );
  return { pairs: pairs.sort().join(' '), subjects, routeIds, warnings };
}

test.each([
  [{}, ''],
  [{ lines: 'm1+' }, '1@'],
  [{ lines: ['crosstown', 'tram'] }, 'bus@ tram@'],
  [{ lines: { id: 1 } }, '1@'],
  [{ stops: ['COMEDIE', 'c'] }, '@c @station:a'],
  [{ stops: [67, 'b', { id: 'b' }] }, '@a @b @d'],
  [{ lines: '1', stops: 'Zoo' }, 'bus@d'],
  [{ lines: 'tram', stops: ['Main St.', 'Zoo'] }, 'tram@b tram@d'],
  [{ lines: 'all', stops: 'Zoo' }, '@d'],
])('%j names %s', async (names, pairs) => {
  expect(await named(names)).toMatchObject({ pairs, warnings: [] });
});

test("a bus bay's code is no news on the station's trams", async () => {
  expect((await named({ stops: '68' })).subjects).toMatchObject([
    { station: { name: 'Comédie', modes: ['bus'] } },
  ]);
});

test('a name that fits nothing, or several, is reported and the rest is served', async () => {
  const { pairs, warnings } = await named({ lines: ['1', 'M1'] });
  expect(pairs).toBe('bus@ tram@');
  expect(warnings).toEqual([
    expect.stringMatching(/"1" matches 2 lines.*\{"id":"tram"\}/),
    expect.stringContaining('advisory 1 ("Works"): no line matches "M1".'),
  ]);
  expect(await named({ stops: ['Main St', 'Main'] })).toMatchObject({
    pairs: '@b @c',
    warnings: [
      expect.stringContaining('"Main St" matches 2 stops'),
      expect.stringContaining('no stop matches "Main".'),
    ],
  });
});

test.each([
  [{ lines: 'county:1', stops: 'Zoo' }, undefined, 'county:1@city:d'],
  [{ lines: 'tram' }, undefined, 'city:tram@'],
  [{ lines: '1', stops: 'a' }, 'county', 'county:1@county:a'],
])('among feeds, %j of %s names %s', async (names, feed, pairs) => {
  const found = await named(names, [CITY, COUNTY], feed);
  expect(found).toMatchObject({ pairs, warnings: [] });
});

test.each([
  [undefined, ['city:1', 'city:bus', 'city:tram', 'county:1']],
  ['county', ['county:1']],
])('"all" of the feed %s is %j', async (feed, ids) => {
  const { routeIds } = await named({ lines: 'all' }, [CITY, COUNTY], feed);
  expect(routeIds.sort()).toEqual(ids);
});
