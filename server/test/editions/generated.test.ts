import { runsOn } from '@offline-transit/timetable/format';
import { DAY, dateOf, dayOf } from '@offline-transit/timetable/time';
import { range } from 'es-toolkit';
import * as fc from 'fast-check';
import { readEdition } from '../../src/editions/edition';
import { joinEditions } from '../../src/editions/join-editions';
import { updateFeeds } from '../../src/editions/update-feeds';
import { exceptions } from '../rules/rider';
import { writeFeed } from '../support/feed';
import { edition } from './operator';

const ZERO = dayOf('2026-03-01');
const written = (day: number) => +dateOf(ZERO + day).replaceAll('-', '');

/** Daily service, with a holiday inside it and a stray date well before it. */
const CALENDAR = fc
  .record({
    first: fc.nat(60),
    length: fc.integer({ min: 14, max: 40 }),
    holiday: fc.integer({ min: 1, max: 13 }),
    stray: fc.option(fc.integer({ min: 8, max: 30 })),
  })
  .map(({ first, length, holiday, stray }) => ({
    first,
    last: first + length,
    holiday: first + holiday,
    stray: stray && first - stray,
  }));

const DAYS = range(-30, 101);

/** The nth edition's trip leaves at n o'clock. */
function editionOf({ first, last, holiday, stray }, n: number) {
  const added = stray === null ? [] : [`S,${written(stray)},1`];
  const spec = edition(`0${n}:00`, written(first), written(last), {
    files: exceptions(`S,${written(holiday)},2`, ...added),
  });
  return readEdition('feed', writeFeed(spec));
}

/** For each day, the editions whose trips run. */
function running(feeds) {
  const trips = joinEditions(feeds)[0].routePatterns.flatMap((p) => p.trips);
  return DAYS.map((day) =>
    trips
      .filter(({ service }) => runsOn(service, ZERO + day))
      .map(({ start }) => start / 3600),
  );
}

test('an arrival has its own dates, takes none before, and leaves what begins after', async () => {
  const property = fc.asyncProperty(
    fc.array(CALENDAR, { minLength: 2, maxLength: 5 }),
    async (calendars) => {
      const isStray = (n: number, day: number) => calendars[n].stray === day;
      let feeds = [];
      let expected = DAYS.map(() => []);
      for (const [n, calendar] of calendars.entries()) {
        const delivery = {
          id: 'feed',
          editions: [await editionOf(calendar, n)],
        };
        ({ feeds } = updateFeeds(feeds, [delivery], (ZERO - 40) * DAY));

        const { first, last, holiday } = calendar;
        expected = DAYS.map((day, at) => {
          if (day < first) return expected[at];
          if (day <= last) return day === holiday ? [] : [n];
          return expected[at].filter((own) => calendars[own].first > last);
        });
        // A stray date may fill a day that has nothing else.
        const regular = running(feeds).map((own, at) =>
          own.length === 1 && isStray(own[0], DAYS[at]) ? [] : own,
        );
        expect(regular.join(';')).toBe(expected.join(';'));
      }
    },
  );
  await fc.assert(property, { seed: 11, numRuns: 100, endOnFailure: true });
});
