import { apart } from '@offline-transit/timetable/drawing';
import * as fc from 'fast-check';
import { NUMBERED_RADIUS, spread } from '@/core/map/spread';

const RIDER = { x: 0, y: 0, radius: 7 };

test('pins that have room stay on their spots', () => {
  const spots = [
    { x: 40, y: 0 },
    { x: 40, y: 30 },
  ];
  expect(spread(spots, [RIDER])).toEqual(spots);
});

test('a pin under the rider’s dot moves out on its own side', () => {
  expect(spread([{ x: 3, y: 0 }], [RIDER])).toEqual([
    { x: expect.closeTo(21), y: expect.closeTo(0) },
  ]);
});

test('five pins are all readable and near their spots, however close', () => {
  const near = fc.integer({ min: -30, max: 30 });
  const five = fc.array(fc.record({ x: near, y: near }), {
    minLength: 5,
    maxLength: 5,
  });
  const heap = Array.from({ length: 5 }, () => ({ x: 0, y: 0 }));
  fc.assert(
    fc.property(five, (spots) => {
      const places = spread(spots, [RIDER]);
      places.forEach((place, index) => {
        expect(apart(place, spots[index]!)).toBeLessThan(48.01);
        expect(apart(place, RIDER)).toBeGreaterThan(
          NUMBERED_RADIUS + RIDER.radius,
        );
        for (const other of places.slice(0, index)) {
          expect(apart(place, other)).toBeGreaterThan(2 * NUMBERED_RADIUS);
        }
      });
    }),
    { seed: 1, examples: [[heap]] },
  );
});
