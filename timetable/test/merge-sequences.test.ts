import * as fc from 'fast-check';
import { mergeSequences } from '../src/lines/merge-sequences';

const seeded = { seed: 6, numRuns: 500 };

test('every sequence keeps its order, whatever loops and detours they make', () => {
  fc.assert(
    fc.property(fc.array(fc.array(fc.nat(7), { minLength: 2 })), (lists) => {
      const { slots, paths } = mergeSequences(lists);
      expect(paths.map((path) => path.map((s) => s.station))).toEqual(lists);
      expect(new Set(slots)).toEqual(new Set(paths.flat()));
      for (const path of paths) {
        const places = path.map((slot) => slots.indexOf(slot));
        expect(places.every((at, i) => at > (places[i - 1] ?? -1))).toBe(true);
      }
    }),
    seeded,
  );
});

test('trips that skip different stops of one line list each stop once', () => {
  const stations = Array.from({ length: 12 }, (_, i) => i);
  fc.assert(
    fc.property(fc.array(fc.subarray(stations, { minLength: 2 })), (lists) => {
      const { slots } = mergeSequences(lists);
      expect(slots).toHaveLength(new Set(lists.flat()).size);
    }),
    seeded,
  );
});
