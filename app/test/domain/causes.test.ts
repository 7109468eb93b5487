import * as fc from 'fast-check';
import { causeText, onDevice } from '@/core/domain';
import { log } from './fakes';

test('a failure keeps what was thrown, which is logged once', async () => {
  const thrown = new Error('disk I/O error', { cause: 'EIO' });
  const result = await onDevice(() => Promise.reject(thrown));
  expect(result._unsafeUnwrapErr().cause).toBe(thrown);
  expect(log).toEqual([
    expect.stringMatching(
      /^Failure \(storage\): Error: disk I\/O error\n.*causes\.test.*Caused by EIO$/s,
    ),
  ]);
});

test('no coordinate survives in a message, a stack or a cause', () => {
  const degrees = fc
    .integer({ min: -180e6, max: 180e6 })
    .filter((n) => n % 1e6 !== 0)
    .map((n) => n / 1e6);
  fc.assert(
    fc.property(degrees, degrees, (lat, lon) => {
      const inner = { message: `geo:${lat},${lon}`, stack: `at f(${lat})` };
      const text = causeText({
        message: `lat=${lat}&lon=${lon}`,
        cause: inner,
      });
      expect(text.replaceAll('-', '')).toBe(
        'lat=#&lon=#\nCaused by geo:#,#\nat f(#)',
      );
    }),
    { seed: 1 },
  );
});

test('whatever is thrown can be told', () => {
  const loop = { message: 'again', cause: {} };
  loop.cause = loop;
  expect(causeText(loop).match(/again/g)).toHaveLength(5);
  const odd = [null, 'text', 7, { message: 8, stack: null }];
  expect(odd.map((each) => causeText(each))).toEqual([
    'null',
    'text',
    '7',
    '8',
  ]);
});
