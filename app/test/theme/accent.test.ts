import { channelsOf, contrast } from '@offline-transit/timetable/drawing';
import * as fc from 'fast-check';
import { accentOf } from '@/core/theme/accent';
import { DARK, LIGHT, type Palette } from '@/core/theme/palette';

const anyColor = fc
  .nat(0xffffff)
  .map((rgb) => `#${rgb.toString(16).padStart(6, '0')}`);
const HARD = ['#FFFFFF', '#000000', '#FFFF00', '#777777', '#0000FF', '#FFFFE0'];

/** Each text beside the surfaces that it is drawn on. */
function unreadable(colors: Palette) {
  const pairs = [
    ['onFill', 'fill'],
    ...['ground', 'card', 'raised'].map((surface) => ['accent', surface]),
    ...['accent', 'text', 'secondary', 'link', 'good', 'danger'].map((ink) => [
      ink,
      'accentTint',
    ]),
  ];
  return pairs.filter(
    ([ink, surface]) => contrast(colors[ink], colors[surface]) < 4.5,
  );
}

describe.each([
  ['light', LIGHT, 1.25],
  ['dark', DARK, 3],
])('in the %s theme', (_, colors, leastFill) => {
  test('the app’s own green is readable', () => {
    expect(colors.fill).toBe('#53C46C');
    expect(unreadable(colors)).toEqual([]);
  });

  test('any colour is readable, and its button and its tint show', () => {
    fc.assert(
      fc.property(anyColor, (color) => {
        const accent = accentOf(color, colors);
        expect(unreadable({ ...colors, ...accent })).toEqual([]);
        expect(contrast(accent.fill, colors.ground)).toBeGreaterThanOrEqual(
          leastFill,
        );
        expect(contrast(accent.accentTint, colors.ground)).toBeGreaterThan(
          1.03,
        );
      }),
      { seed: 15, numRuns: 2000, examples: HARD.map((color) => [color]) },
    );
  });

  test('a grey marks the chosen tab in the text’s colour', () => {
    expect(accentOf('#777777', colors).accent).toBe(colors.text);
  });
});

test('a button keeps the very colour where it shows, under black or white', () => {
  expect(accentOf('#FFD500', LIGHT)).toMatchObject({
    fill: '#FFD500',
    onFill: '#000000',
  });
  expect(accentOf('#E30613', DARK)).toMatchObject({
    fill: '#E30613',
    onFill: '#FFFFFF',
  });
});

test('navy is still blue in the dark', () => {
  const [red, , blue] = channelsOf(accentOf('#002060', DARK).accent);
  expect(blue - red).toBeGreaterThan(100);
});
