import * as fc from 'fast-check';
import { placeLabels } from '../src/drawing/labels';
import {
  boundsOf,
  pointAt,
  projector,
  viewportAround,
} from '../src/drawing/plane';
import { matchStops } from '../src/drawing/shape-matching';
import { svgPath } from '../src/drawing/svg-path';
import { metresBetween } from '../src/geo/distance';

const size = { width: 400, height: 300 };

describe.each([
  ['a city', { lat: 43.6, lon: 3.88 }, { lat: 43.63, lon: 3.92 }],
  [
    'the 180th meridian',
    { lat: -16.8, lon: 179.98 },
    { lat: -16.77, lon: -179.98 },
  ],
])('a view of %s', (_, southWest, northEast) => {
  const view = viewportAround([southWest, northEast], size, 20);
  const [a, b] = [southWest, northEast].map(projector(view));

  test('has north up, and fits its points inside the padding', () => {
    expect([a.y, b.y]).toEqual([expect.closeTo(280), expect.closeTo(20)]);
    expect(a.x).toBeGreaterThanOrEqual(20);
    expect(a.x + b.x).toBeCloseTo(size.width);
    expect(a.x).toBeLessThan(b.x);
  });

  test('is true to scale', () => {
    const drawn = Math.hypot(a.x - b.x, a.y - b.y) * view.metresPerPixel;
    expect(drawn / metresBetween(southWest, northEast)).toBeCloseTo(1, 3);
  });

  test('leads from a pixel back to its place', () => {
    expect(metresBetween(pointAt(view, b), northEast)).toBeLessThan(0.01);
    const { west, east } = boundsOf(view);
    expect(east - west).toBeCloseTo(0.055, 1);
  });
});

test('a path leaves out steps too small to see, but never its end', () => {
  const points = [0, 0.5, 10, 10.5].map((lon) => ({ lat: 0, lon }));
  expect(svgPath(points, ({ lat, lon }) => ({ x: lon, y: lat }))).toBe(
    'M0 0 10 0 10.5 0',
  );
});

test('a path cuts no corner through the box that is shown', () => {
  const around = [
    [5, 5],
    [-20.5, 5],
    [-30, 0],
    [-20, -20],
    [-10, -30],
    [30, -20],
    [40, -20],
    [5, 9],
  ].map(([lon = 0, lat = 0]) => ({ lat, lon }));
  const shown = { x: 0, y: 0, width: 10, height: 10 };
  expect(svgPath(around, ({ lat, lon }) => ({ x: lon, y: lat }), shown)).toBe(
    'M5 5 -20.5 5 -10 -30 40 -20 5 9',
  );
});

test('labels stay in the frame, clear of each other and of obstacles', () => {
  const frame = { x: 0, y: 0, ...size };
  const obstacle = { x: 0, y: 0, width: 100, height: 40 };
  const request = fc.record({
    item: fc.constant(null),
    text: fc.string({ minLength: 1 }),
    at: fc.record({ x: fc.nat(400), y: fc.nat(300) }),
    gap: fc.constant(6),
  });
  const central = {
    item: null,
    text: 'Central',
    at: { x: 200, y: 150 },
    gap: 6,
  };
  fc.assert(
    fc.property(fc.array(request, { minLength: 20 }), (others) => {
      const labels = placeLabels([central, ...others], 12, frame, [obstacle]);
      expect(labels[0].text).toBe('Central');
      [obstacle, ...labels].forEach((a, i, all) => {
        const spare = [a.x, a.y, 400 - a.x - a.width, 300 - a.y - a.height];
        expect(Math.min(...spare)).toBeGreaterThanOrEqual(0);
        for (const b of all.slice(0, i)) {
          const gaps = [
            ...[a.x - b.x - b.width, b.x - a.x - a.width],
            ...[a.y - b.y - b.height, b.y - a.y - a.height],
          ];
          expect(Math.max(...gaps)).toBeGreaterThan(-1e-9);
        }
      });
    }),
    { seed: 7, numRuns: 50 },
  );
});

test('a stop is matched to the pass that its trip makes there', () => {
  const at = ([x, y]: number[]) => ({ x, y });
  const outAndBack = [
    [0, 0],
    [1000, 0],
    [1000, 20],
    [0, 20],
  ].map(at);
  // The third lies nearer to the way out, but comes after the turn.
  const stops = [
    [0, -5],
    [1000, 10],
    [500, 8],
    [0, 25],
  ].map(at);
  expect(matchStops(outAndBack, stops)).toEqual([
    { segment: 0, share: 0, distance: 5 },
    { segment: 1, share: 0.5, distance: 0 },
    { segment: 2, share: 0.5, distance: 12 },
    { segment: 2, share: 1, distance: 5 },
  ]);
});
