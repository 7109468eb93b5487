import { contrast, metresFrom } from '@offline-transit/timetable/drawing';
import type { Line } from '@offline-transit/timetable/queries';
import { render, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { Path } from 'react-native-svg';
import { Strokes } from '@/core/map/strokes';
import { DARK, LIGHT } from '@/core/theme/palette';
import { Colors } from '@/core/theme/use-theme';

const points = [
  { lat: 0, lon: 0 },
  { lat: 0, lon: 0.0009 },
];

function draw(
  color: string,
  scheme: 'light' | 'dark',
  shifts?: { x: number; y: number }[],
) {
  const value = { light: LIGHT, dark: DARK }[scheme];
  const strokes = [{ line: { color } as Line, points, shifts }];
  const view = metresFrom(points[0]);
  render(
    createElement(
      Colors,
      { value },
      createElement(Strokes, { view, strokes, width: 4 }),
    ),
  );
  return screen.UNSAFE_getByType(Path).props;
}

test.each(['#000000', '#00107A', '#4B2A0E'])(
  'a line of %s shows in the dark',
  (color) => {
    for (const ground of [DARK.land, DARK.ground]) {
      expect(
        contrast(draw(color, 'dark').stroke, ground),
      ).toBeGreaterThanOrEqual(3);
    }
  },
);

test.each(['#FFFFFF', '#FFFFAA', LIGHT.land])(
  'a line of %s shows on pale land and white streets',
  (color) => {
    for (const ground of [LIGHT.land, '#FFFFFF']) {
      expect(
        contrast(draw(color, 'light').stroke, ground),
      ).toBeGreaterThanOrEqual(1.5);
    }
  },
);

test.each(['light', 'dark'] as const)(
  'a bright line keeps its colour in the %s',
  (scheme) => {
    expect(draw('#EE352E', scheme).stroke).toBe('#EE352E');
  },
);

test('a line lies in its lane', () => {
  const shift = { x: 0, y: 1.5 };
  expect(draw('#EE352E', 'light', [shift, shift]).d).toBe('M0 6 100 6');
});
