import * as fc from 'fast-check';
import { contrast, lineColors } from '../src';
import type { Line } from '../src';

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
      fc.record({ label: fc.string(), color, textColor: color }),
      (line) => {
        const { fill, text } = lineColors(line as Line);
        if (line.color) expect(fill).toBe(line.color);
        expect(contrast(fill, text)).toBeGreaterThanOrEqual(4.5);
      },
    ),
    { seed: 8, numRuns: 1000 },
  );
});
