import * as fc from 'fast-check';
import { Column, pack, unpack } from '../src/format/packed';
import { packPath, unpackPath } from '../src/format/paths';

const seeded = { seed: 1, numRuns: 500 };

describe('packed integers', () => {
  const lists = fc
    .tuple(
      fc.integer({ min: -1e6, max: 1e6 }),
      fc.constantFrom(1, 30, 60),
      fc.array(fc.oneof(fc.nat(100), fc.nat(10_000), fc.nat(2 ** 31))),
    )
    .map(([base, step, values]) => [0, ...values].map((v) => base + v * step));

  test('come back as they went in, whole or at any position', () => {
    fc.assert(
      fc.property(lists, fc.nat(), (values, position) => {
        const text = pack(values);
        const index = position % values.length;
        expect(unpack(text)).toEqual(values);
        expect(new Column(text).get(index)).toBe(values[index]);
      }),
      seeded,
    );
  });

  test('are printable ASCII, which every SQLite binding returns unchanged', () => {
    fc.assert(
      fc.property(lists, (values) => /^[#-~]+$/.test(pack(values))),
      seeded,
    );
  });

  test.each([91, 92, 92 ** 2 - 1, 92 ** 2, 92 ** 3 - 1, 92 ** 3])(
    'hold a span of %d, at the edge of a width',
    (span) => expect(unpack(pack([0, 1, span]))).toEqual([0, 1, span]),
  );

  test('can be an empty list', () => {
    expect(unpack(pack([]))).toEqual([]);
  });

  test('take one character each for whole minutes within an hour and a half', () => {
    expect(pack([0, 60, 5400]).length - pack([]).length).toBe(3);
  });

  test.each([4e7, -5e7, NaN])('refuse a least value of %d', (value) => {
    expect(() => pack([value])).toThrow(RangeError);
  });
});

test('a packed path keeps every point to about a metre, anywhere on Earth', () => {
  const degrees = (limit: number) =>
    fc.double({ min: -limit, max: limit, noNaN: true });
  const points = fc.array(
    fc.record({ lat: degrees(90), lon: degrees(179.9999) }),
    {
      minLength: 1,
    },
  );
  const acrossTheMeridian = [
    { lat: -16.8, lon: 179.99 },
    { lat: -16.8, lon: -179.99 },
  ];
  fc.assert(
    fc.property(points, (path) => {
      expect(unpackPath(packPath(path))).toEqual(
        path.map(({ lat, lon }) => ({
          lat: expect.closeTo(lat, 4.9),
          lon: expect.closeTo(lon, 4.9),
        })),
      );
    }),
    { ...seeded, examples: [[acrossTheMeridian]] },
  );
});
