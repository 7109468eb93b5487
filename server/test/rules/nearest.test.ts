import { metresBetween } from '@offline-transit/timetable/geo';
import {
  findStops,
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

const sevenToBoard = {
  trips: [[...'ABCDEFGH'].map((id, i) => `${id} 08:0${i}`).join(' > ')],
};

test('there are five, nearest first', async () => {
  const { rows } = await nearest(sevenToBoard, point(3100));
  expect(rows).toEqual(['D 100', 'E 900', 'C 1100', 'F 1900', 'B 2100']);
});

test('there are five however far away they are', async () => {
  const { found } = await nearest(sevenToBoard, { lat: -33, lon: 62 });
  expect(found.map(({ station }) => station.name).join('')).toBe('GFEDC');
});

test('a smaller network gives all there are, and a mode without lines none', async () => {
  const spec = { trips: ['A 08:00 > B 08:10 > A 08:20'] };
  expect((await nearest(spec)).rows).toEqual(['A 0', 'B 1000']);
  expect((await nearest(spec, ORIGIN, 'rail')).rows).toEqual([]);
});

test('80 m is a walk of one minute, and 81 m of two', async () => {
  const { found } = await nearest({
    trips: ['A 08:00 > B 08:10 > A 08:20'],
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
      'Z 08:00 > far 08:10 > Z 08:20',
      'both 08:00 > Z 08:10',
      { calls: 'tram 08:00 > both 08:05 > Z 08:10', route_id: 'T' },
    ],
    routes: { T: { route_type: 0 } },
    stops: {
      P: { location_type: 1, ...placed(150) },
      near: inside(100),
      far: inside(200),
      both: inside(220),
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

  const target = async (id: string, north: number, mode?: Mode) => {
    const { timetable } = await openFeeds(interchange);
    const [stop] = (await findStops(timetable, id))!.stops;
    const { lat } = await walkingTarget(timetable, stop, point(north), mode);
    return Math.round(metresBetween(ORIGIN, { ...ORIGIN, lat }));
  };

  test('is walked to, for rail, by the entrance nearest the rider, or else its point', async () => {
    expect(await target('tram', 0)).toBe(10);
    expect(await target('tram', 500)).toBe(260);
    expect(await target('Z', 0)).toBe(2000);
  });

  test('is walked to, for a bus, at the bay', async () => {
    expect(await target('near', 0)).toBe(100);
    expect(await target('both', 0, 'bus')).toBe(220);
    expect(await target('both', 0, 'rail')).toBe(10);
  });
});

describe('a point without departures', () => {
  const pole = (north: number) => ({ stop_name: 'End', ...placed(north) });
  const terminus: FeedSpec = {
    trips: [
      'Z 08:00 > in 08:10',
      'out 08:15 > down 08:20 {pickup_type=1} > Z 08:25',
      { calls: 'in 08:00 > out 08:10', route_id: 'T' },
    ],
    routes: { T: { route_type: 0 } },
    stops: { in: pole(35), out: pole(133), down: placed(60), Z: placed(900) },
  };

  test('is not measured to, and a station of such points is not listed', async () => {
    const { found, rows } = await nearest(terminus);
    expect(rows).toEqual(['End 133', 'Z 900']);
    expect(found[0].stop.id).toBe('out');
    expect(found[0].stops.map(({ id }) => id)).toEqual(['in', 'out']);
  });

  test('is judged for each mode', async () => {
    const { found, rows } = await nearest(terminus, point(133), 'rail');
    expect(rows).toEqual(['End 98']);
    expect(found[0].stops).toMatchObject([
      { id: 'in', boardingModes: ['rail'] },
      { id: 'out', boardingModes: ['bus'] },
    ]);
  });

  test('never crowds the five out', async () => {
    const ends = Array.from({ length: 120 }, (_, i) => `end${i}`);
    const { rows } = await nearest({
      trips: [
        ...sevenToBoard.trips,
        ...ends.map((id) => `G 09:00 > ${id} 09:30`),
      ],
      stops: Object.fromEntries(ends.map((id, i) => [id, placed(0, 10 + i)])),
    });
    expect(rows).toEqual(['A 0', 'B 1000', 'C 2000', 'D 3000', 'E 4000']);
  });
});
