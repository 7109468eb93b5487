import {
  inLane,
  metresFrom,
  projector,
} from '@offline-transit/timetable/drawing';
import { WORLD } from '@offline-transit/timetable/geo';
import {
  lanesWithin,
  strokesWithin,
  type Stroke,
} from '@offline-transit/timetable/queries';
import Database from 'better-sqlite3';
import { range, sumBy, windowed } from 'es-toolkit';
import { openScheduleFile } from '../../src/release/open-schedule';
import { ORIGIN, placed, point, type FeedSpec } from '../support/feed';
import { openFeeds } from '../support/open';

/** Two lines up a street without shapes. The way back has its own poles, and an express. */
const SHARED: FeedSpec = {
  trips: [
    { calls: 'A 08:00 > B 08:10 > C 08:20', route_id: 'red' },
    { calls: 'C 09:00 > B2 09:10 > A 09:20', route_id: 'red' },
    { calls: 'A 10:00 > C 10:10', route_id: 'red' },
    { calls: 'A 08:00 > C 08:10', route_id: 'blue' },
  ],
  routes: {
    red: { route_type: 0, route_color: 'CC0000' },
    blue: { route_type: 0, route_color: '0000CC' },
  },
  stops: {
    A: placed(0),
    B: placed(10_000, 960),
    B2: { ...placed(10_000, 1040), stop_name: 'B' },
    C: placed(20_000),
  },
};

/** Pixels east of `ORIGIN` at which 4-pixel lines pass 5 km north of it. */
function passing(strokes: Stroke[], metresPerPixel: number) {
  const project = projector({ ...metresFrom(ORIGIN), metresPerPixel });
  const y = -5001 / metresPerPixel;
  return strokes
    .flatMap(({ points, shifts }) =>
      windowed(points.map(inLane(project, 4, shifts)), 2),
    )
    .filter(([a, b]) => a.y < y !== b.y < y)
    .map(([a, b]) => a.x + ((b.x - a.x) * (y - a.y)) / (b.y - a.y));
}

test.each([0.4, 5, 40, 300])(
  'at %d m a pixel, lines without shapes lie side by side, each once',
  async (scale) => {
    const { timetable } = await openFeeds(SHARED);
    const found = passing(
      await lanesWithin(timetable, 'rail', WORLD, scale),
      scale,
    );
    expect(found).toHaveLength(2);
    expect(Math.abs(found[0] - found[1])).toBeCloseTo(4, 0);
  },
);

test('a file from before lanes were stored draws its strokes', async () => {
  const { file, timetable } = await openFeeds(SHARED);
  const old = new Database(new Database(file).serialize()).exec(
    'DROP TABLE lane',
  );
  const opened = await openScheduleFile(old.serialize());
  const strokes = await lanesWithin(opened.timetable, 'rail', WORLD, 5);
  expect(strokes).toHaveLength(2);
  expect(strokes).toEqual(await strokesWithin(timetable, 'rail'));
});

describe('a winding shape that runs on to a depot', () => {
  const shapes = range(121).map((index) => {
    const { lat, lon } = point(index * 100, (index % 2) * 14);
    return {
      shape_id: 'S',
      shape_pt_sequence: index,
      shape_pt_lat: lat,
      shape_pt_lon: lon,
    };
  });
  const open = () =>
    openFeeds({
      trips: [{ calls: 'A 08:00 > B 08:30', shape_id: 'S' }],
      stops: { A: placed(0), B: placed(10_000) },
      files: { 'shapes.txt': shapes },
    });

  test('is drawn only as far as its last stop', async () => {
    const [{ points }] = await strokesWithin((await open()).timetable, 'bus');
    expect(points.at(-1)!.lat).toBeCloseTo(point(10_000).lat, 4);
  });

  test('is read in less detail from afar', async () => {
    const { timetable } = await open();
    const count = async (scale: number) =>
      sumBy(
        await lanesWithin(timetable, 'bus', WORLD, scale),
        ({ points }) => points.length,
      );
    expect(await count(2)).toBeGreaterThan(80);
    expect(await count(200)).toBeLessThan(10);
  });
});
