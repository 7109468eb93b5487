import * as fc from 'fast-check';
import {
  bearingBetween,
  metresBetween,
  spherePoint,
  walkMinutes,
} from '../src/geo/distance';

const DEGREE_M = 111_194.93;
const origin = { lat: 0, lon: 0 };

test('distance is measured along the globe, also over the 180th meridian', () => {
  expect(metresBetween(origin, { lat: 1, lon: 0 })).toBeCloseTo(DEGREE_M, 1);
  expect(
    metresBetween({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 }),
  ).toBeCloseTo(DEGREE_M, 1);
  expect(metresBetween(origin, { lat: 0, lon: 180 }) / 180).toBeCloseTo(
    DEGREE_M,
    1,
  );
});

test.each([
  [1, 0, 0],
  [0, 1, 90],
  [-1, 0, 180],
  [0, -1, 270],
])('the bearing to %d, %d is %d degrees', (lat, lon, bearing) => {
  expect(bearingBetween(origin, { lat, lon })).toBeCloseTo(bearing);
});

test.each([
  [1, 1],
  [80, 1],
  [80.4, 1],
  [81, 2],
  [160, 2],
])('%d m is a walk of %d min', (metres, minutes) => {
  expect(walkMinutes(metres)).toBe(minutes);
});

test('points in space rank as haversine does', () => {
  const places = fc.record({
    lat: fc.integer({ min: -9e6, max: 9e6 }).map((v) => v / 1e5),
    lon: fc.integer({ min: -18e6, max: 18e6 }).map((v) => v / 1e5),
  });
  fc.assert(
    fc.property(places, places, places, (from, a, b) => {
      const [near, far] = [a, b].map((to) => metresBetween(from, to));
      fc.pre(near + 1 < far && far < 19e6);
      const p = spherePoint(from);
      const [nearChord, farChord] = [a, b]
        .map(spherePoint)
        .map((q) => Math.hypot(p.x - q.x, p.y - q.y, p.z - q.z));
      return nearChord < farChord;
    }),
    { seed: 5, numRuns: 1000 },
  );
});
