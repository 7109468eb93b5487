import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { metresBetween, type Point } from '@offline-transit/timetable/geo';
import { wholeTables } from '@offline-transit/timetable/queries';
import { walkBetween, type Streets } from '@offline-transit/timetable/streets';
import {
  openScheduleFile,
  openStreetsFile,
} from '../../src/release/open-schedule';
import { FERRY, LINES } from '../../src/sample/lines';
import { publishSample } from '../../src/sample/publish-sample';
import { SITES, pointAt, type Spot } from '../../src/sample/sites';
import { avenues } from '../../src/sample/town/avenues';
import {
  ISLANDS,
  LAKES,
  MAINLAND,
  WATERWAYS,
  banksOf,
} from '../../src/sample/town/land';
import { encloses, segmentsNear } from '../../src/sample/town/outlines';
import { planDistricts } from '../../src/sample/town/plan';
import { scratchFolder } from '../support/scratch';

const out = scratchFolder();
const warnings: string[] = [];
let streets: Streets;
let stops: (Point & { sourceId: string })[];

beforeAll(async () => {
  await publishSample({
    out,
    log: (text) => /^Warning/.test(text) && warnings.push(text),
  });
  ({ streets } = await openStreetsFile(
    readFileSync(join(out, 'streets/latest.sqlite')),
  ));
  const { timetable, close } = await openScheduleFile(
    join(out, 'db/latest.sqlite'),
  );
  stops = (await wholeTables(timetable).finally(close)).stop;
});

const walk = async (from: Point, to: Point) =>
  (await walkBetween(streets, from, [to]))?.distanceM;

test('compiles without a warning', () => expect(warnings).toEqual([]));

test('no stop is in the water', () => {
  const asSpot = ({ lat, lon }: Point): Spot => ({ x: lon, y: lat });
  const holds = (stop: Point) => (outline: Spot[]) =>
    encloses(outline.map(pointAt).map(asSpot), asSpot(stop));
  const land = [MAINLAND, ...ISLANDS.map(([, shore]) => shore)];
  const water = [...LAKES.map(([, shore]) => shore), ...WATERWAYS.map(banksOf)];
  const wet = stops.filter(
    (stop) => !land.some(holds(stop)) || water.some(holds(stop)),
  );
  expect(wet).toEqual([]);
});

test('every stop is a walk from its neighbour, or from the middle of its island', async () => {
  const paths = LINES.filter(({ type }) => type !== FERRY).flatMap(
    (line) => line.paths,
  );
  const starts = new Map<string, Spot[]>([
    ['otter', [{ x: -6, y: 0.6 }]],
    ['gull', [{ x: -4.45, y: -1.15 }]],
  ]);
  for (const path of paths) {
    path.forEach((id, at) =>
      starts.set(id, [
        ...(starts.get(id) ?? []),
        SITES[path[at - 1] ?? path[1]!],
      ]),
    );
  }
  const cutOff = [];
  for (const stop of stops) {
    for (const start of starts.get(stop.sourceId.split('-')[0]!)!) {
      if (!(await walk(pointAt(start), stop))) cutOff.push(stop.sourceId);
    }
  }
  expect(cutOff).toEqual([]);
});

test('a walk across the river goes round by a bridge', async () => {
  const [west, east] = [
    pointAt({ x: 1.45, y: -0.1 }),
    pointAt({ x: 1.78, y: -0.15 }),
  ];
  expect(await walk(west, east)).toBeGreaterThan(3 * metresBetween(west, east));
});

test('a stop that is named for a corner lies at both streets', () => {
  const roads = avenues();
  const all = [...roads, ...planDistricts(roads).streets];
  const corners = Object.values(SITES).filter(({ name }) =>
    name.includes(' & '),
  );
  const missing = corners.flatMap((site) =>
    site.name.split(' & ').filter((word) => {
      const named = all.filter(({ name }) => name!.startsWith(`${word} `));
      return (
        segmentsNear(
          named.map(({ line }) => line),
          0.03,
        )(site).length === 0
      );
    }),
  );
  expect([corners.length, missing]).toEqual([10, []]);
});

test('a new edition of the sample has the same street map', async () => {
  const again = await publishSample({ out, today: '2030-05-05', force: true });
  expect(again.streets?.status).toBe('unchanged');
});
