import {
  apart,
  nearestOnSegment,
  type Pixel,
} from '@offline-transit/timetable/drawing';
import { range, sumBy, windowed } from 'es-toolkit';
import * as fc from 'fast-check';
import { lengthOf } from '../../src/lanes/curves';
import { lanesOf, type Lane } from '../../src/lanes/lanes';
import { dot, headingOf, plus, turnOf } from '../../src/lanes/vectors';

const STYLE = {
  mostLanes: 4,
  reach: 25,
  detail: 4,
  widest: 20,
  radius: 0,
  sharpestTurn: 0.3,
};

/** `red 0,0 100,0` is one track. */
function lay(...tracks: string[]) {
  return lanesOf(
    tracks.map((track) => {
      const [color, ...points] = track.split(' ');
      const pairs = points.map((point) => point.split(',').map(Number));
      return { color, path: pairs.map(([x, y]) => ({ x, y })) };
    }),
    STYLE,
  );
}

const drawn = ({ path, shifts }: Lane, width: number) =>
  path.map((at, index) => plus(at, shifts[index], width));

const stepsOf = (lanes: Lane[], color: string, width = 10) =>
  lanes
    .filter((lane) => lane.color === color)
    .flatMap((lane) => windowed(drawn(lane, width), 2));

/** Each height at which the colour passes `x`. */
const heightsAt = (lanes: Lane[], color: string, x: number, width = 10) =>
  stepsOf(lanes, color, width)
    .filter(([a, b]) => a.x < x !== b.x < x)
    .map(
      ([a, b]) => Math.round(a.y + ((b.y - a.y) * (x - a.x)) / (b.x - a.x)) + 0,
    );

function crossings(lanes: Lane[], one: string, other: string) {
  const parts = ([a, b]: Pixel[], [c, d]: Pixel[]) =>
    turnOf(headingOf(a, b), headingOf(a, c)) > 0 !==
    turnOf(headingOf(a, b), headingOf(a, d)) > 0;
  return stepsOf(lanes, one).flatMap((p) =>
    stepsOf(lanes, other).filter((q) => parts(p, q) && parts(q, p)),
  );
}

test.each([2, 10, 20])(
  'two lines on a track lie one width of %d apart',
  (width) => {
    const lanes = lay('red 0,0 2000,0', 'blue 2000,0 0,0');
    const heights = ['red', 'blue'].flatMap((color) =>
      heightsAt(lanes, color, 1001, width),
    );
    expect(heights.sort((a, b) => a - b)).toEqual([-width / 2, width / 2]);
  },
);

test('the gap holds around a corner, though the shapes differ a little', () => {
  const lanes = lay(
    'red 0,0 1000,0 1000,1000',
    'blue 0,9 400,-8 990,12 1008,500 995,1000',
  );
  const blue = stepsOf(lanes, 'blue');
  for (const at of [
    { x: 200, y: 0 },
    { x: 800, y: 0 },
    { x: 1000, y: 600 },
  ]) {
    const nearest = (steps: Pixel[][], to: Pixel) =>
      steps
        .map(([a, b]) => nearestOnSegment(to, a, b))
        .sort((p, q) => apart(p, to) - apart(q, to))[0];
    const red = nearest(stepsOf(lanes, 'red'), at);
    expect(apart(red, nearest(blue, red))).toBeCloseTo(10, 0);
  }
});

test('a colour is drawn once: both ways, on two branches, or out and back', () => {
  const lanes = lay(
    'red 0,0 1000,0 2000,600',
    'red 2000,-600 1000,8 0,8',
    'red 300,-6 900,-6 900,6 300,6',
  );
  expect(heightsAt(lanes, 'red', 601)).toHaveLength(1);
  expect(heightsAt(lanes, 'red', 1801)).toHaveLength(2);
  expect(heightsAt(lay('red 0,0 900,0 900,12 0,12'), 'red', 401)).toEqual([0]);
});

test('lines that only cross, or run a street apart, stay where they are', () => {
  const lanes = lay(
    'red 0,0 900,0',
    'blue 450,-450 450,450',
    'green 0,80 900,80',
  );
  expect(
    lanes.flatMap(({ shifts }) => shifts).every(({ x, y }) => !x && !y),
  ).toBe(true);
});

test.each([
  [0, 1, 2],
  [1, 0, 2],
  [2, 0, 1],
  [0, 2, 1],
])('lines that need not cross do not, laid as %d %d %d', (...order) => {
  const tracks = [
    'north 0,-500 500,0 2000,0 2500,-500',
    'middle 3500,0 -500,0',
    'south 500,500 1000,0 2500,0 3000,500',
  ];
  const lanes = lay(...order.map((index) => tracks[index]));
  const heights = ['north', 'middle', 'south'].flatMap((color) =>
    heightsAt(lanes, color, 1501),
  );
  expect(heights).toEqual([-10, 0, 10]);
  expect(crossings(lanes, 'north', 'middle')).toEqual([]);
  expect(crossings(lanes, 'south', 'middle')).toEqual([]);
});

test('lines that must cross do so once, and not where a third leaves them', () => {
  const lanes = lay(
    'red 0,-500 500,0 2500,0 3000,500',
    'blue 0,500 500,0 2500,0 3000,-500',
    'green 1000,500 1200,0 1800,0 2000,500',
  );
  const found = crossings(lanes, 'red', 'blue');
  expect(found).toHaveLength(1);
  expect(Math.abs(found[0][0].x - 1500)).toBeGreaterThan(800);
});

test('a line joins and leaves in one piece, without a kink', () => {
  const lanes = lay('red -1000,0 4000,0', 'blue 0,300 1000,0 2000,0 3000,300');
  expect(lanes).toHaveLength(2);
  for (const lane of lanes) {
    for (const [a, b, c] of windowed(drawn(lane, 10), 3)) {
      expect(Math.abs(turnOf(headingOf(a, b), headingOf(b, c)))).toBeLessThan(
        0.4,
      );
    }
  }
});

test('the inner lane of a tight bend never runs backwards', () => {
  const bend = '0,0 500,0 520,8 528,28 528,500';
  for (const lane of lay(
    ...['a', 'b', 'c', 'd'].map((color) => `${color} ${bend}`),
  )) {
    const [middle, own] = [lane.path, drawn(lane, STYLE.widest)].map((path) =>
      windowed(path, 2).map(([from, to]) => headingOf(from, to)),
    );
    expect(
      own.filter((heading, index) => dot(heading, middle[index]) <= 0),
    ).toEqual([]);
  }
});

test('a bundle is no wider than its limit, and the rest come out from under it', () => {
  const colors = range(30).map(String);
  const lanes = lay(
    ...colors.map((color) => `${color} 0,0 1000,0 2000,${+color * 200 - 3000}`),
  );
  const shown = colors.filter(
    (color) => heightsAt(lanes, color, 501).length > 0,
  );
  expect(shown).toEqual(['0', '1', '2', '3']);
  expect(
    colors.filter((color) => heightsAt(lanes, color, 1901).length !== 1),
  ).toEqual([]);
});

test('any paths give sound lanes that stay near them', () => {
  const coordinate = fc.integer({ min: 0, max: 12 }).map((n) => n * 30);
  const track = fc.record({
    color: fc.constantFrom('a', 'b', 'c'),
    path: fc.array(fc.record({ x: coordinate, y: coordinate }), {
      minLength: 1,
      maxLength: 8,
    }),
  });
  const sound = (tracks, radius) => {
    const lanes = lanesOf(tracks, { ...STYLE, radius });
    for (const lane of lanes) {
      const inside = ({ x, y }: Pixel) =>
        Math.max(Math.abs(x - 180), Math.abs(y - 180)) < 250;
      expect(drawn(lane, 10).every(inside)).toBe(true);
    }
    const [given, made] = [tracks, lanes].map((all) =>
      sumBy<Lane>(all, ({ path }) => lengthOf(path)),
    );
    expect(made).toBeLessThanOrEqual(2 * given);
  };
  fc.assert(
    fc.property(
      fc.array(track, { maxLength: 6 }),
      fc.constantFrom(0, 30),
      sound,
    ),
    { seed: 13, numRuns: 300 },
  );
});
