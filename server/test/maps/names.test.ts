import {
  apart,
  nearestOnSegment,
  type Box,
} from '@offline-transit/timetable/drawing';
import { linesOf, stationsWithin } from '@offline-transit/timetable/queries';
import { range, windowed } from 'es-toolkit';
import { samplesOf } from '../../src/lanes/legs';
import { distanceTo } from '../../src/maps/name-judge';
import type { Mark } from '../../src/maps/network-layout';
import { systemMap, type SystemMap } from '../../src/maps/system-map';
import { mapIndex, readRelease } from '../../src/release/release';
import { BUS_ONLY, publishFeeds } from '../publish/published';
import type { FeedInput } from '../support/compile';
import { placed, type FeedSpec } from '../support/feed';
import { openFeeds } from '../support/open';
import { scratchFolder } from '../support/scratch';
import { describeShared, sharedFeeds } from '../support/shared-data';

const bare = (name: string) => name.replace(/\s/g, '');

const overlap = (a: Box, b: Box) =>
  a.x < b.x + b.width &&
  b.x < a.x + a.width &&
  a.y < b.y + b.height &&
  b.y < a.y + a.height;

/** From a name's letters to the edge of a marker. */
const gapOf = ({ name }: Mark, { marker }: Mark) =>
  Math.min(
    ...name!.covers.flatMap((box) =>
      samplesOf(marker.spots, 1).map((at) => distanceTo(box, at)),
    ),
  ) - marker.radius;

function railMapTests(feeds: () => FeedInput | FeedInput[], expected: string) {
  let map: SystemMap;
  let names: string[];
  let marks: Mark[];
  const namesOf = (some: Mark[]) => some.map(({ station }) => station.name);

  beforeAll(async () => {
    const { timetable } = await openFeeds(feeds());
    map = (await systemMap(timetable, 'rail'))!;
    marks = map.layout.marks;
    names = (await stationsWithin(timetable, 'rail')).map(({ name }) => name);
  }, 180_000);

  test('names every station in full', () => {
    expect(names).toContain(expected);
    const shown = marks.map(({ name }) => name?.caption.rows.join(''));
    expect(shown.map((name) => name && bare(name)).sort()).toEqual(
      names.map(bare).sort(),
    );
    expect(map.width * map.height).toBeLessThan(25e6);
  });

  test('lets no name touch another, or a marker', () => {
    const touches = (a: Mark, b: Mark) =>
      gapOf(a, b) < 0 ||
      (a !== b &&
        a.name!.covers.some((p) => b.name!.covers.some((q) => overlap(p, q))));
    expect(
      namesOf(marks.filter((a) => marks.some((b) => touches(a, b)))),
    ).toEqual([]);
  });

  test('puts each name nearest its own station, or a few at the end of a leader', () => {
    const beside = marks.filter(({ name }) => !name!.leader);
    const doubtful = beside.filter((a) =>
      marks.some((b) => b !== a && gapOf(a, b) <= gapOf(a, a)),
    );
    expect(namesOf(doubtful)).toEqual([]);
    expect(beside.length / marks.length).toBeGreaterThan(0.85);
  });

  test('puts each station on a line', () => {
    const steps = map.layout.lanes.flatMap(({ path }) => windowed(path, 2));
    const astray = marks.filter(
      ({
        marker: {
          spots: [at],
        },
      }) => steps.every(([a, b]) => apart(at, nearestOnSegment(at, a, b)) > 1),
    );
    expect(namesOf(astray)).toEqual([]);
  });

  test('opens on the station where most goes on', () => {
    const { at } = marks.find(({ station }) => station.name === expected)!;
    expect(distanceTo(map.focus, at)).toBe(0);
  });
}

/** Six lines through one hub. Stations lie 200 m apart there, and kilometres apart outside. */
function crowdedFeed(): FeedSpec {
  const feed = {
    trips: [],
    routes: {},
    stops: { Hub: placed(0) },
  } satisfies FeedSpec;
  for (const line of range(6)) {
    const angle = (line * Math.PI) / 6 + 0.1;
    const calls = range(-10, 11).map((step) => {
      const id = step === 0 ? 'Hub' : `L${line}S${step + 10}`;
      const metres = Math.sign(step) * 600 * (1.45 ** Math.abs(step) - 1);
      feed.stops[id] ??= {
        ...placed(metres * Math.sin(angle), metres * Math.cos(angle)),
        stop_name: `Boulevard ${line * 100 + step + 110} Market`,
      };
      return `${id} 08:${step + 20}`;
    });
    feed.trips.push({ calls: calls.join(' > '), route_id: `${line}` });
    feed.routes[line] = { route_type: 1 };
  }
  return feed;
}

describe('a crowded centre among far suburbs', () =>
  railMapTests(crowdedFeed, 'Hub'));

describeShared("Montpellier's trams", () =>
  railMapTests(() => sharedFeeds('montpellier'), 'Comédie'),
);

describeShared("Los Angeles's rail", () =>
  railMapTests(
    () => sharedFeeds('la-metro'),
    '7th Street / Metro Center Station',
  ),
);

describeShared("New York's rail", () =>
  railMapTests(
    () => sharedFeeds('nyc/').filter(({ id }) => !id.includes('bus')),
    'Times Sq-42 St',
  ),
);

test('where not all names fit, ends and interchanges have theirs', async () => {
  const ids = range(400).map((index) => `S${index}`);
  const { timetable } = await openFeeds({
    trips: [
      { calls: ids.map((id) => `${id} 08:00`).join(' > '), route_id: 'along' },
      { calls: 'North 08:00 > S200 08:10 > South 08:20', route_id: 'across' },
    ],
    stops: {
      ...Object.fromEntries(
        ids.map((id, index) => [
          id,
          { ...placed(0, index * 200), stop_name: `Long Street ${index}` },
        ]),
      ),
      North: placed(9000, 40_000),
      South: placed(-9000, 40_000),
    },
  });
  const { marks } = (await systemMap(timetable, 'bus'))!.layout;
  const named = marks
    .filter(({ name }) => name?.caption.rows[0])
    .map(({ station }) => station);
  expect(named.length).toBeLessThan(200);
  expect(
    named.filter((station) => linesOf(station, 'bus').length > 1),
  ).toHaveLength(1);
  expect(named.map(({ id }) => id)).toEqual(
    expect.arrayContaining(['S0', 'S399', 'North', 'South']),
  );
});

test('the part to open on is published, also for a picture that is read back', async () => {
  const { timetable } = await openFeeds(BUS_ONLY);
  const out = scratchFolder();
  await publishFeeds(out, BUS_ONLY);
  const { focus } = (await systemMap(timetable, 'bus'))!;
  const published = mapIndex(readRelease(out)).bus!.focus!;
  expect(apart(published, focus)).toBeLessThan(1);
  expect(published.width).toBe(focus.width);
});
