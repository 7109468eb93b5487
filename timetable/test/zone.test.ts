import * as fc from 'fast-check';
import { dayOf } from '../src/time/dates';
import { Zone } from '../src/time/zone';

const utc = (text: string) => Date.parse(`${text}Z`) / 1000;
const hours = (count: number) => count * 3600;

const losAngeles = new Zone('America/Los_Angeles', [
  [utc('2026-03-08T10:00'), hours(-7)],
  [utc('2026-11-01T09:00'), hours(-8)],
  [utc('2027-03-14T10:00'), hours(-7)],
]);

/** Clocks change at midnight here. */
const santiago = new Zone('America/Santiago', [
  [utc('2025-09-07T04:00'), hours(-3)],
  [utc('2026-04-05T03:00'), hours(-4)],
  [utc('2026-09-06T04:00'), hours(-3)],
]);

describe('a service day starts at noon minus twelve hours', () => {
  test.each([
    ['2026-07-01', '2026-07-01T00:00:00-07:00'],
    ['2026-11-01', '2026-11-01T01:00:00-07:00'],
    ['2027-03-14', '2027-03-13T23:00:00-08:00'],
  ])('%s starts at %s', (date, start) => {
    const at = losAngeles.serviceDayStart(dayOf(date));
    expect(losAngeles.isoText(at)).toBe(start);
  });
});

test('a skipped time means the moment that the clocks jump', () => {
  const at = losAngeles.instantOf({ date: '2027-03-14', minutes: 150 });
  expect(losAngeles.isoText(at)).toBe('2027-03-14T03:00:00-07:00');
});

test('a repeated time means the first of the two', () => {
  const at = losAngeles.instantOf({ date: '2026-11-01', minutes: 90 });
  expect(losAngeles.isoText(at)).toBe('2026-11-01T01:30:00-07:00');
});

test('only the repeated hour is told apart', () => {
  const times = ['07:59:59', '08:00', '08:59:59', '09:00', '09:59:59', '10:00'];
  expect(
    times.map((time) => losAngeles.repetition(utc(`2026-11-01T${time}`))),
  ).toEqual([undefined, 'first', 'first', 'second', 'second', undefined]);
  expect(losAngeles.repetition(utc('2027-03-14T10:30'))).toBeUndefined();
});

test('a day whose midnight is skipped begins at 01:00', () => {
  const at = santiago.midnight(dayOf('2026-09-06'));
  expect(santiago.isoText(at)).toBe('2026-09-06T01:00:00-03:00');
});

test('a day begins only after the hour repeated before it', () => {
  const at = santiago.midnight(dayOf('2026-04-05'));
  expect(santiago.isoText(at)).toBe('2026-04-05T00:00:00-04:00');
});

test('seconds round down', () => {
  expect(losAngeles.wallTime(utc('2026-07-02T06:59:59'))).toEqual({
    date: '2026-07-01',
    minutes: 23 * 60 + 59,
  });
});

test('the first offset holds for all earlier time', () => {
  expect(losAngeles.offsetAt(0)).toBe(hours(-7));
});

describe('around any change of any zone', () => {
  const change = utc('2026-06-15T00:00');
  const cases = fc
    .record({
      quarter: fc.nat(95),
      before: fc.integer({ min: -44, max: 52 }),
      shift: fc.constantFrom(-8, -4, -2, 2, 4, 8),
      minute: fc.integer({ min: -200, max: 200 }),
    })
    .map(({ quarter, before, shift, minute }) => ({
      zone: new Zone('Test', [
        [0, before * 900],
        [change + quarter * 900, (before + shift) * 900],
      ]),
      at: change + quarter * 900 + minute * 60,
    }));
  const always = (check: (zone: Zone, at: number) => void) =>
    fc.assert(
      fc.property(cases, ({ zone, at }) => check(zone, at)),
      { seed: 2, numRuns: 2000 },
    );

  test('an ISO text names its own instant', () => {
    always((zone, at) => expect(Date.parse(zone.isoText(at))).toBe(at * 1000));
  });

  test('a wall time leads back to its instant, or to the first of two', () => {
    always((zone, at) => {
      const back = zone.instantOf(zone.wallTime(at));
      expect(zone.wallTime(back)).toEqual(zone.wallTime(at));
      expect(back < at).toBe(zone.repetition(at) === 'second');
      expect(back).toBeLessThanOrEqual(at);
    });
  });
});
