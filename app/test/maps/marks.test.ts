import {
  contrast,
  holds,
  metresFrom,
  pointAt,
} from '@offline-transit/timetable/drawing';
import type { Station } from '@offline-transit/timetable/queries';
import * as fc from 'fast-check';
import { labelsOf, markAt } from '@/core/map/mark-labels';
import { marksOf } from '@/core/map/marks';
import { clearPart, fitted, openPart } from '@/core/map/views';
import { DARK, LIGHT } from '@/core/theme/palette';

const CENTER = { lat: 40, lon: -74 };
const SIZE = { width: 360, height: 640 };
const FRAME = { x: 0, y: 0, ...SIZE };
const place = (x: number, y: number) => pointAt(metresFrom(CENTER), { x, y });
const station = (name: string, x: number, y: number) =>
  ({ id: `${name} ${x} ${y}`, name, ...place(x, y) }) as Station;

function namesAt(metresPerPixel: number, stations: Station[]) {
  const view = { ...SIZE, center: CENTER, metresPerPixel };
  const marks = marksOf(view, stations, { mode: 'bus' }, { stations: 18 });
  return labelsOf(marks, FRAME).map(({ item }) => item.label);
}

test('close up every stop is named: two at one spot, namesakes, and long names', () => {
  const stations = [
    station('Court Sq', 0, 0),
    station('23 St', 0, 0),
    station('23 St', 0, 60),
    station(
      'ROCKAWAY BLVD/NORTH CONDUIT AV AND THE AIRPORT LONG TERM LOT',
      0,
      -60,
    ),
  ];
  expect(namesAt(50, stations)).toEqual(['Court Sq']);
  expect(namesAt(0.4, stations)).toEqual(stations.map(({ name }) => name));
});

test('a change is named even where passed stops lie all around it', () => {
  const view = { ...SIZE, center: CENTER, metresPerPixel: 1 };
  const around = [-20, 0, 20].flatMap((y) => [-20, 20].map((x) => place(x, y)));
  const pins = [
    { key: 'change', label: 'Harbour Square', ...place(0, 0) },
    ...around.map((at, key) => ({ key: `${key}`, minor: true, ...at })),
  ];
  const marks = marksOf(view, [], { mode: 'bus', pins }, { stations: 18 });
  expect(marks).toHaveLength(7);
  expect(labelsOf(marks, FRAME).map(({ text }) => text)).toEqual([
    'Harbour Square',
  ]);
});

test('a tap on a name means its pin, even beside another pin', () => {
  const view = { ...SIZE, center: CENTER, metresPerPixel: 1 };
  const onPress = () => {};
  const pins = [
    { key: 'a', text: '1', label: 'Harbour Square', onPress, ...place(0, 0) },
    { key: 'b', text: '2', onPress, ...place(80, 24) },
  ];
  const marks = marksOf(view, [], { mode: 'bus', pins }, { stations: 18 });
  const labels = labelsOf(marks, FRAME);
  const tapped = (x: number, y: number) =>
    markAt(marks, labels, { x: 180 + x, y: 320 + y })?.pin?.key;
  expect([
    tapped(80, 4),
    tapped(80, 24),
    tapped(-15, 0),
    tapped(0, 90),
  ]).toEqual(['a', 'b', 'a', undefined]);
});

test('five pins stay whole on a short map, however they lie', () => {
  const covered = { top: 70, bottom: 410 };
  const frame = clearPart(openPart(SIZE, covered), true);
  // Some lie in a heap, with others far off.
  const metres = fc.oneof(fc.constant(0), fc.integer({ min: -900, max: 900 }));
  const five = fc.array(fc.tuple(metres, metres), {
    minLength: 5,
    maxLength: 5,
  });
  fc.assert(
    fc.property(five, (spots) => {
      const pins = spots.map(([x, y], index) => ({
        key: `${index}`,
        text: `${index}`,
        ...place(x, y),
      }));
      const view = fitted(pins, SIZE, covered, true)!;
      const spacing = { stations: 18, frame };
      const marks = marksOf(view, [], { mode: 'bus', pins }, spacing);
      expect(
        marks.filter((mark) => holds(frame, mark, mark.radius)),
      ).toHaveLength(5);
    }),
    { seed: 1 },
  );
});

test.each([LIGHT, DARK])('names on the map can be read', (colors) => {
  const { name, waterName } = colors.map;
  for (const text of [name, waterName, colors.secondary]) {
    expect(contrast(text, colors.land)).toBeGreaterThanOrEqual(4.5);
  }
});
