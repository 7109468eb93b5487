import * as fc from 'fast-check';
import { GroupedRows } from '../../src/gtfs/grouped-rows';
import { timeIn } from '../../src/gtfs/values';

const value = fc.oneof(
  fc.integer(),
  fc.integer({ min: -70, max: 70 }),
  fc.constantFrom(-(2 ** 31), 2 ** 31 - 1),
);

test('rows come back by group as they were added, across pages too', () => {
  const row = fc.tuple(fc.nat(3), fc.tuple(value, value, value));
  const rows = Array(250)
    .fill(fc.sample(row, { seed: 1, numRuns: 1000 }))
    .flat();
  const stored = new GroupedRows(5, 3);
  for (const [group, values] of rows) stored.add(group, values);
  for (const group of [0, 1, 2, 3, 4]) {
    const added = rows.filter(([own]) => own === group);
    expect(stored.read(group, ([a, b, c]) => [a, b, c]).join()).toBe(
      added.map(([, values]) => values).join(),
    );
  }
});

test('a time is H:MM or H:MM:SS, whatever stands around it', () => {
  const part = fc.string({
    unit: fc.constantFrom(...'001569 -'),
    maxLength: 4,
  });
  const pair = fc.oneof(part, fc.constantFrom('00', '07', '59', '60'));
  fc.assert(
    fc.property(part, fc.array(pair, { maxLength: 3 }), (first, rest) => {
      const text = [first, ...rest].join(':');
      const [, hours, minutes, seconds = 0] =
        /^(\d{1,3}):([0-5]\d)(?::([0-5]\d))?$/.exec(text) ?? [];
      const time = hours && +hours * 3600 + +minutes * 60 + +seconds;
      expect(timeIn(text)).toBe(time);
      expect(timeIn(`1:1${text}:11`, 3, 3 + text.length)).toBe(time);
    }),
    { seed: 1, numRuns: 3000 },
  );
});
