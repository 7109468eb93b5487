import { walkBetween, walkToStop } from '@offline-transit/timetable/streets';
import { findStops } from '@offline-transit/timetable/queries';
import type { Tags } from '../../src/osm/elements';
import { placed } from '../support/feed';
import { openFeeds } from '../support/open';
import { STREET, Town, at } from './town';

const FOOTWAY = { highway: 'footway' };

/** To the nearest 10 m. */
async function metres(town: Town, from: string, ...to: string[]) {
  const { streets } = await town.open(to.join(' '));
  const walk = await walkBetween(streets, at(from), to.map(at));
  return walk && Math.round(walk.distanceM / 10) * 10;
}

/** 1,000 m from 0,0 to 200,0, with no way straight across. */
const block = () => new Town().way('0,0 0,400 200,400 200,0');

test('a rider above a tunnel starts on the street beside them', async () => {
  const town = block().way('0,0 12,200 200,0', { ...STREET, tunnel: 'yes' });
  expect(await metres(town, '10,200', '200,400')).toBe(410);
});

describe('a short cut of 200 m', () => {
  test.each<[Tags, number]>([
    [{ ...STREET, oneway: 'yes' }, 200],
    [{ ...STREET, oneway: '-1' }, 200],
    [{ highway: 'steps' }, 200],
    [{ highway: 'elevator' }, 200],
    [{ highway: 'corridor', indoor: 'yes' }, 200],
    [{ ...FOOTWAY, footway: 'sidewalk' }, 200],
    [{ railway: 'platform' }, 200],
    [{ highway: 'trunk' }, 200],
    [{ ...STREET, access: 'destination' }, 200],
    [{ ...STREET, access: 'private', foot: 'yes' }, 200],
    [{ highway: 'motorway' }, 1000],
    [{ highway: 'motorway_link', foot: 'yes' }, 1000],
    [{ highway: 'trunk', motorroad: 'yes' }, 1000],
    [{ highway: 'busway' }, 1000],
    [{ highway: 'construction' }, 1000],
    [{ ...STREET, access: 'private' }, 1000],
    [{ ...STREET, access: 'no' }, 1000],
    [{ ...STREET, access: 'yes', foot: 'no' }, 1000],
    [{ waterway: 'river' }, 1000],
  ])('tagged %j makes a walk of %i m', async (tags, expected) => {
    const town = block().way('0,0 200,0', tags);
    expect(await metres(town, '0,0', '200,0')).toBe(expected);
  });

  test.each<[Tags, number]>([
    [{ barrier: 'gate' }, 200],
    [{ barrier: 'bollard' }, 200],
    [{ highway: 'elevator' }, 200],
    [{ barrier: 'gate', access: 'private', foot: 'yes' }, 200],
    [{ barrier: 'gate', access: 'private' }, 1000],
    [{ barrier: 'gate', locked: 'yes' }, 1000],
    [{ barrier: 'fence' }, 1000],
    [{ highway: 'elevator', access: 'private' }, 1000],
  ])(
    'through a node tagged %j makes a walk of %i m',
    async (tags, expected) => {
      const town = block().way('0,0 100,0 200,0').node('100,0', tags);
      expect(await metres(town, '0,0', '200,0')).toBe(expected);
    },
  );

  test('is broken where the extract lacks a node', async () => {
    const town = block().way('0,0 90,0 100,0? 110,0 200,0');
    expect(await metres(town, '0,0', '200,0')).toBe(1000);
  });
});

test('a bridge does not join the street below, even at a node in the same place', async () => {
  const crossing = (deck: string) =>
    new Town()
      .way('0,0 100,0 200,0 200,100 100,100')
      .way(`100,100 ${deck} 100,-100`, { ...FOOTWAY, bridge: 'yes' })
      .way(`${deck} 101,-5`, FOOTWAY)
      .way('100,0 99,5', FOOTWAY);
  expect(await metres(crossing('100,0'), '0,0', '100,-100')).toBe(200);
  expect(await metres(crossing('100,0b'), '0,0', '100,-100')).toBe(600);
});

test('a lift joins two levels at one place', async () => {
  const town = new Town()
    .way('0,0 100,0')
    .way('100,0 100,0b', { highway: 'elevator' })
    .way('100,0b 100,100');
  expect(await metres(town, '0,0', '100,100')).toBe(200);
});

test('a square is walked along its edge, also as a multipolygon', async () => {
  const ring = '50,0 50,20 150,20 150,0 150,-90 50,-90 50,0';
  const ends = () => new Town().way('0,0 50,0').way('150,0 200,0');
  const tags = { highway: 'pedestrian', area: 'yes' };
  for (const town of [
    ends().way(ring, tags),
    ends().multipolygon(tags, [ring]),
  ]) {
    expect(await metres(town, '0,0', '200,0')).toBe(240);
  }
});

test('one long segment joins up across every tile that it cuts', async () => {
  const town = new Town().way('0,0 2400,1800');
  expect(await metres(town, '0,0', '2400,1800')).toBe(3000);
  expect(await metres(town, '2400,1800', '400,300', '0,0')).toBe(2500);
});

test('ends join the nearest point along a way, and those steps count', async () => {
  expect(await metres(block(), '-30,100', '-20,160')).toBe(110);
  expect(await metres(block(), '0,100', '0,100')).toBe(0);
});

test('of several ends, the nearest on foot is taken', async () => {
  expect(await metres(block(), '0,0', '200,0', '0,300')).toBe(300);
});

test('an end is not stuck on a scrap', async () => {
  const town = block().way('-40,0 -40,60', FOOTWAY);
  expect(await metres(town, '-40,30', '0,130')).toBe(140);
});

test.each<[string, Tags]>([
  ['-900,-20 900,-20', { waterway: 'river' }],
  ['-900,-10 900,-10 900,-30 -900,-30 -900,-10', { natural: 'water' }],
])('an end does not jump the river %s', async (course, tags) => {
  const town = new Town().way('0,-40 300,-40 300,100 0,100').way(course, tags);
  expect(await metres(town, '0,0', '0,-40')).toBe(840);
});

test.each([
  ['is off the map', '0,-400', '0,0'],
  ['is in another city', '900000,0', '0,0'],
  ['is on another island', '1000,0', '0,0'],
  ['would have to go far round', '1000,0', '1100,0'],
])('there is no walk for a rider who %s', async (_, from, to) => {
  const town = block().way('1000,0 1000,1900 1100,1900 1100,0');
  const { streets } = await town.open('0,0 1000,1000');
  const tilesAt = jest.spyOn(streets, 'tilesAt');
  expect(await walkBetween(streets, at(from), [at(to)])).toBeUndefined();
  const read = tilesAt.mock.calls.flatMap(([places]) => places);
  expect(new Set(read.map((p) => `${p.column} ${p.row}`)).size).toBeLessThan(
    12,
  );
});

test('a walk crosses the 180th meridian', async () => {
  const locate = (place: string) => ({ lat: -16.8, lon: Number(place) });
  const town = new Town(locate).way('179.998 -179.999 -179.998');
  const { streets } = await town.open('-179.998');
  const walk = await walkBetween(streets, locate('179.998'), [
    locate('-179.998'),
  ]);
  expect(walk!.distanceM).toBeCloseTo(426, -1);
  expect(walk!.path.every(({ lon }) => Math.abs(lon) <= 180)).toBe(true);
});

test('a walk to a rail stop ends at the entrance that is nearest on foot', async () => {
  const entrance = { location_type: 2, parent_station: 'P' };
  const { timetable } = await openFeeds({
    trips: ['A 08:00 > B 08:10'],
    routes: { R: { route_type: 1 } },
    stops: {
      P: { location_type: 1, ...placed(150, 100) },
      A: { parent_station: 'P', ...placed(150, 100) },
      E1: { ...entrance, ...placed(0, 200) },
      E2: { ...entrance, ...placed(300, 0) },
    },
  });
  const { stops } = (await findStops(timetable, 'A'))!;
  const { streets } = await block().open();
  const walk = (map: typeof streets | null) =>
    walkToStop(timetable, map, at('0,0'), stops[0]!);
  const onFoot = await walk(streets);
  expect(onFoot.straight).toBe(false);
  expect(onFoot.distanceM).toBeCloseTo(300, -1);
  expect(await walk(null)).toMatchObject({ distanceM: 200, straight: true });
});
