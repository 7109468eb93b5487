import { metresBetween, type Point } from '@offline-transit/timetable/geo';
import { walkBetween, type Streets } from '@offline-transit/timetable/streets';
import { range } from 'es-toolkit';
import * as fc from 'fast-check';
import { openFeeds } from '../support/open';
import { seededRandom } from '../support/random';
import {
  describeShared,
  sharedFeeds,
  sharedPath,
} from '../support/shared-data';
import { elementsIn, plainWalker } from './plain-walk';
import { STREET, Town, at, openExtract } from './town';

/** @returns Whether there was a path. */
async function expectPlainWalk(
  streets: Streets,
  plain: ReturnType<typeof plainWalker>,
  from: Point,
  to: Point,
) {
  const walk = await walkBetween(streets, from, [to]);
  const metres = walk?.distanceM ?? Infinity;
  const lengths = plain.lengths(from, to);
  const agrees = lengths.some(
    (each) =>
      each === metres ||
      Math.abs(each - metres) <= 4 + Math.min(each, metres) / 100,
  );
  if (!agrees) expect({ from, to, metres }).toEqual({ from, to, lengths });
  if (!walk) return false;
  const { path } = walk;
  expect([path[0], path.at(-1)]).toEqual([from, to]);
  // The middle of a segment from half way along.
  const [a, b] = path.slice(Math.floor(path.length / 2) - 1);
  if (path.length > 3) {
    const middle = { lat: (a!.lat + b!.lat) / 2, lon: (a!.lon + b!.lon) / 2 };
    expect(plain.metresOffWays(middle)).toBeLessThan(4);
  }
  return true;
}

test('walks in generated towns agree with a plain Dijkstra', async () => {
  // Corners of a bent lattice, so that ways share nodes and cross a lot.
  const corner = fc
    .tuple(fc.nat(3), fc.nat(3), fc.constantFrom('', '', '', '', 'b', '?'))
    .map(
      ([x, y, twin]) => `${x * 350 + y * y * 11},${y * 290 + x * x * 7}${twin}`,
    );
  const tags = fc.constantFrom(
    STREET,
    { ...STREET, name: 'High Street', oneway: 'yes' },
    { ...STREET, access: 'private' },
    { highway: 'footway', bridge: 'yes' },
    { highway: 'footway', footway: 'sidewalk' },
    { highway: 'primary', tunnel: 'yes' },
    { highway: 'motorway' },
  );
  const place = fc
    .tuple(fc.nat(1150), fc.nat(950))
    .map((metres) => at(metres.join()));
  const some = <T>(
    each: fc.Arbitrary<T>,
    minLength: number,
    maxLength: number,
  ) => fc.array(each, { minLength, maxLength, size: 'max' });
  let walked = 0;
  await fc.assert(
    fc.asyncProperty(
      some(fc.tuple(some(corner, 2, 5), tags), 8, 25),
      some(corner, 0, 4),
      some(fc.tuple(place, place), 5, 5),
      async (ways, fences, walks) => {
        const town = new Town().way('0,0 1149,933');
        for (const [corners, own] of ways) town.way(corners.join(' '), own);
        for (const fence of fences) town.node(fence, { barrier: 'fence' });
        const { streets } = await town.open('500,500');
        const plain = plainWalker(town.elements);
        for (const [from, to] of walks) {
          if (await expectPlainWalk(streets, plain, from, to)) walked++;
        }
      },
    ),
    { seed: 13, numRuns: 100 },
  );
  expect(walked).toBeGreaterThan(250);
});

describeShared('walks to real stops', () => {
  test.each([
    ['monaco', 'monaco-2021', 229_000],
    ['porto-alegre', 'porto-alegre-2020', 782_000],
  ])('agree with a plain Dijkstra in %s', async (city, name, tilemaker) => {
    const { timetable } = await openFeeds(sharedFeeds(city));
    const stops = await timetable.sql.all<Point>('SELECT lat, lon FROM stop');
    const extract = sharedPath(`streets/${name}.osm.pbf`);
    const { streets, bytes } = await openExtract(extract, stops);
    expect(bytes.length).toBeLessThan(tilemaker / 2);

    const plain = plainWalker(await elementsIn(extract));
    const random = seededRandom(13);
    const stray = () => (random.fraction() - 0.5) / 10_000;
    let walked = 0;
    for (const { from: node } of range(60).map(() =>
      random.pick(plain.edges)!,
    )) {
      const from = { lat: node.lat + stray(), lon: node.lon + stray() };
      const to = random.pick(
        stops.filter((s) => metresBetween(from, s) < 1500),
      );
      if (to && (await expectPlainWalk(streets, plain, from, to))) walked++;
    }
    expect(walked).toBeGreaterThan(55);
  });
});
