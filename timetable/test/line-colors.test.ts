import * as fc from 'fast-check';
import { contrast, lineColors } from '../src/drawing';
import type { Header } from '../src/format/header';
import { linesIn } from '../src/network/line';

function linesOf(records: object[]) {
  const usual = { shortName: '', mode: 'bus', type: 3, agency: 0 };
  const lines = records.map((record) => ({ ...usual, ...record }));
  return linesIn({ lines, agencies: [{}] } as Header);
}

test('contrast runs from 1 to 21, in either order', () => {
  expect(contrast('#777777', '#777777')).toBe(1);
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#FFFFFF', '#767676')).toBeCloseTo(4.54);
});

test('a line keeps its own colour, and its label is always readable', () => {
  const color = fc.option(
    fc.nat(0xffffff).map((rgb) => `#${rgb.toString(16).padStart(6, '0')}`),
  );
  fc.assert(
    fc.property(
      fc.record({ longName: fc.string(), color, textColor: color }),
      (record) => {
        const { fill, text } = lineColors(linesOf([record])[0]!);
        if (record.color) expect(fill).toBe(record.color);
        expect(contrast(fill, text)).toBeGreaterThanOrEqual(4.5);
      },
    ),
    { seed: 8, numRuns: 1000 },
  );
});

test('up to ten lines without a colour all differ, whatever their order', () => {
  const colorsOf = (names: string[]) =>
    linesOf(names.map((longName) => ({ longName }))).map(({ color }) => color);
  fc.assert(
    fc.property(fc.uniqueArray(fc.string(), { maxLength: 30 }), (names) => {
      const colors = colorsOf(names);
      expect(new Set(colors).size).toBe(Math.min(10, names.length));
      expect(colorsOf([...names].reverse()).reverse()).toEqual(colors);
    }),
    { seed: 9, numRuns: 300 },
  );
});

test('keys that a later release adds to a line change nothing', () => {
  const later = { row: 9, label: 'Later', vehicle: 'hovercraft' };
  expect(linesOf([{ shortName: '1', ...later }])).toMatchObject([
    { row: 0, label: '1', vehicle: 'bus' },
  ]);
});
