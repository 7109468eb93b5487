import {
  nearestStations,
  walkingTarget,
  type Mode,
} from '@offline-transit/timetable/queries';
import { ORIGIN, placed, point, type FeedSpec } from '../support/feed';
import { openFeeds } from '../support/open';

async function nearest(spec: FeedSpec, from = ORIGIN, mode: Mode = 'bus') {
  const { timetable } = await openFeeds(spec);
  const found = await nearestStations(timetable, from, mode);
  const rows = found.map((each) => `${each.station.name} ${each.distanceM}`);
  return { timetable, found, rows };
}

const sevenStops = {
  trips: [[...'ABCDEFG'].map((id, i) => `${id} 08:0${i}`).join(' > ')],
};

test('there are five, nearest first', async () => {
  const { rows } = await nearest(sevenStops, point(3100));
  expect(rows).toEqual(['D 100', 'E 900', 'C 1100', 'F 1900', 'B 2100']);
});

test('there are five however far away they are', async () => {
  const { found } = await nearest(sevenStops, { lat: -33, lon: 62 });
  expect(found.map(({ station }) => station.name).join('')).toBe('GFEDC');
});

test('a smaller network gives all there are, and a mode without lines none', async () => {
  const spec = { trips: ['A 08:00 > B 08:10'] };
  expect((await nearest(spec)).rows).toEqual(['A 0', 'B 1000']);
  expect((await nearest(spec, ORIGIN, 'rail')).rows).toEqual([]);
});

test('80 m is a walk of one minute, and 81 m of two', async () => {
  const { found } = await nearest({
    trips: ['A 08:00 > B 08:10'],
    stops: { A: placed(80), B: placed(0, -81) },
  });
  expect(found).toMatchObject([
    { distanceM: 80, walkMin: 1, bearing: expect.closeTo(0) },
    { distanceM: 81, walkMin: 2, bearing: expect.closeTo(270) },
  ]);
});

describe('a station with several boarding points', () => {
  const inside = (north: number) => ({ parent_station: 'P', ...placed(north) });
  const interchange: FeedSpec = {
    trips: [
      'near 08:00 > Z 08:10',
      'far 08:00 > Z 08:10',
      { calls: 'tram 08:00 > Z 08:10', route_id: 'T' },
    ],
    routes: { T: { route_type: 0 } },
    stops: {
      P: { location_type: 1, ...placed(150) },
      near: inside(100),
      far: inside(200),
      tram: inside(30),
      south: { ...inside(-10), location_type: 2 },
      north: { ...inside(260), location_type: 2 },
      Z: placed(2000),
    },
  };

  test("shows once, measured to the mode's nearest point", async () => {
    const { found, rows } = await nearest(interchange);
    expect(rows).toEqual(['P 100', 'Z 2000']);
    expect(found[0].stop.id).toBe('near');
    expect((await nearest(interchange, ORIGIN, 'rail')).rows[0]).toBe('P 30');
  });

  test('is walked to by the entrance nearest the rider, or else its point', async () => {
    const { timetable, found } = await nearest(interchange);
    const target = async (index: number, north: number) =>
      (await walkingTarget(timetable, found[index].stop, point(north))).lat;
    expect(await target(0, 0)).toBeCloseTo(point(-10).lat, 6);
    expect(await target(0, 500)).toBeCloseTo(point(260).lat, 6);
    expect(await target(1, 0)).toBeCloseTo(point(2000).lat, 6);
  });
});
