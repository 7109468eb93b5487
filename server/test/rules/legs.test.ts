import {
  findLegs,
  legPath,
  wholeLeg,
} from '@offline-transit/timetable/queries';
import { point, type FeedSpec } from '../support/feed';
import { WEDNESDAY, riderOf } from './rider';

const calls = 'X 07:50 > A 08:00 > Z 08:10 > Y 08:20';
async function legOf(spec: FeedSpec) {
  const rider = await riderOf(spec);
  const { journeys } = await rider.plan('A', 'Z', WEDNESDAY, 'bus');
  return { rider, leg: await wholeLeg(rider.timetable, journeys[0].legs[0]) };
}
const near = (north: number, east = 0) => ({
  lat: expect.closeTo(point(north, east).lat, 4),
  lon: expect.closeTo(point(north, east).lon, 4),
});

test('a leg is drawn along the ridden part of its shape', async () => {
  const corners = [
    [0, 0],
    [1200, 0],
    [1500, 400],
    [1800, 0],
    [3000, 0],
  ];
  const shapes = corners.map(([north, east], shape_pt_sequence) => ({
    shape_id: 'bend',
    shape_pt_sequence,
    shape_pt_lat: point(north, east).lat,
    shape_pt_lon: point(north, east).lon,
  }));
  const { rider, leg } = await legOf({
    trips: [{ calls, shape_id: 'bend' }],
    files: { 'shapes.txt': shapes },
  });
  expect(await legPath(rider.timetable, leg)).toEqual([
    near(1000),
    near(1200),
    near(1500, 400),
    near(1800),
    near(2000),
  ]);
});

test('a leg is drawn from stop to stop without a shape', async () => {
  const { rider, leg } = await legOf({ trips: [calls] });
  const path = await legPath(rider.timetable, leg);
  expect([path[0], path.at(-1)]).toEqual([near(1000), near(2000)]);
});

test('a leg is found again after a sync, unless it now leaves at another time', async () => {
  const { leg } = await legOf({ trips: [calls] });
  const arrivalIn = async (trips: string | string[], within = 0) => {
    const rider = await riderOf({ trips: [trips].flat() });
    const search = {
      from: await rider.station('A'),
      to: await rider.station('Z'),
      line: rider.timetable.lines[0],
      departureAt: leg.departure,
      arrivalAt: leg.arrival,
    };
    const { legs } = await findLegs(rider.timetable, [search], within);
    return legs && rider.clock(legs[0].arrival);
  };
  expect(await arrivalIn('A 08:00 > Z 08:13')).toBe('08:13');
  expect(await arrivalIn('A 08:01 > Z 08:10')).toBeUndefined();
  const shifted = ['A 07:57 > Z 08:07', 'A 08:05 > Z 08:10'];
  expect(await arrivalIn(shifted, 300)).toBe('08:07');
  expect(await arrivalIn(shifted, 120)).toBeUndefined();
});
