import { boundsOf } from '@offline-transit/timetable/drawing';
import type { Point } from '@offline-transit/timetable/geo';
import {
  streetTiles,
  type StreetTile,
  type Streets,
} from '@offline-transit/timetable/streets';
import { chunk, range, uniq } from 'es-toolkit';
import { describeShared, sharedPath } from '../support/shared-data';
import { STREET, Town, at, openExtract } from './town';

const COAST = { natural: 'coastline' };
const WATER = { natural: 'water' };

function view(streets: Streets, center: Point, metresPerPixel: number) {
  const bounds = boundsOf({ center, metresPerPixel, width: 670, height: 1100 });
  return streetTiles(streets, bounds, metresPerPixel);
}

/** Counts windings, as a nonzero fill does. */
function windings(tile: StreetTile, rings: number[][], { lat, lon }: Point) {
  const x = (lon - tile.origin.lon) / tile.degreesPerUnit.lon;
  const y = (tile.origin.lat - lat) / tile.degreesPerUnit.lat;
  let count = 0;
  for (const ring of rings.map((flat) => chunk(flat, 2))) {
    ring.forEach(([bx, by], index) => {
      const [ax, ay] = ring.at(index - 1)!;
      if (ay! > y === by! > y) return;
      const crossing = ax! + ((y - ay!) * (bx! - ax!)) / (by! - ay!);
      if (crossing > x) count += Math.sign(by! - ay!);
    });
  }
  return count;
}

/** What is painted last at each point, which has to be the same at each scale. */
async function groundAt(
  streets: Streets,
  points: Point[],
  scales = [1, 5, 20],
) {
  const grounds = points.map(async (point) => {
    const kinds = scales.map(async (scale) =>
      (await view(streets, point, scale))
        .flatMap((tile) =>
          tile.areas.filter(({ rings }) => windings(tile, rings, point) > 0),
        )
        .reduce((_, { kind }) => kind as string, 'land'),
    );
    return uniq(await Promise.all(kinds)).join('/');
  });
  return (await Promise.all(grounds)).join(' ');
}

async function ground(town: Town, places: string) {
  return groundAt((await town.open()).streets, places.split(' ').map(at));
}

const village = () => new Town().way('-300,0 300,0');

describe('the sea', () => {
  test('lies right of a coast that the extract cuts off, out to the edge', async () => {
    const town = village().way('-400,-200 0,-200', COAST);
    town.way('0,-200 400,-200', COAST);
    expect(await ground(town, '0,-300 0,-1400 900,-1400 0,-100 0,1400')).toBe(
      'water water water land land',
    );
  });

  test('has islands, and goes on across a break in the coast', async () => {
    const town = village()
      .way('-9000,-200 -50,-200 0,-200? 50,-200 9000,-200', COAST)
      .way('0,-600 0,-900 300,-900 300,-600 0,-600', COAST);
    expect(await ground(town, '0,-300 150,-750 500,-750 0,-100')).toBe(
      'water land water land',
    );
  });

  test('does not close a bay whose mouth is where the extract ends', async () => {
    const bay = '-100,-400 -300,-200 300,-200 100,-400';
    expect(
      await ground(village().way(bay, COAST), '0,-300 0,-1500 0,100'),
    ).toBe('water water land');
  });

  test('surrounds a town on an island, whose shore may have a small break', async () => {
    const shore = '-900,-900 900,-900 900,900 -900,900 -900,-850';
    expect(await ground(village().way(shore, COAST), '0,0 1400,0 0,1200')).toBe(
      'land water water',
    );
  });

  test('runs between two shores, and round an island that is larger than the map', async () => {
    const town = village()
      .way('0,-200 9000,-200 9000,9000 -9000,9000 -9000,-200 0,-200', COAST)
      .way('9000,-700 -9000,-700', COAST);
    expect(await ground(town, '0,100 0,-400 1500,-400 0,-900')).toBe(
      'land water water land',
    );
  });

  test('is left out, with a warning, where it would cover the town', async () => {
    const town = village().way('400,-200 -400,-200', COAST);
    for (const x of range(5)) town.way(`${x}0,0 ${x}0,100`);
    expect(await ground(town, '0,0')).toBe('land');
    expect((await town.open()).report.warnings).toEqual([
      expect.stringContaining('Some water is left out'),
    ]);
  });
});

describe('an area', () => {
  const HOLE = '300,400 600,400 600,700 300,700 300,400';

  test('is joined from ways in any direction, and has holes', async () => {
    const outer = ['0,100 1200,100 1200,1200', '0,100 0,1200 1200,1200'];
    const town = village().multipolygon(WATER, outer, [HOLE]);
    expect(await ground(town, '100,300 450,550 1000,1000 -100,300')).toBe(
      'water land water land',
    );
  });

  test('is closed where the extract lacks its ends, as of a river', async () => {
    const banks = ['-1000,100 1000,100', '?', '-1000,300 1000,300'];
    const town = village().multipolygon(WATER, banks);
    expect(await ground(town, '0,200 900,200 0,400')).toBe('water water land');
  });

  test('is not made of a hole whose outer ring is missing', async () => {
    const town = village().multipolygon(WATER, ['?'], [HOLE]);
    expect(await ground(town, '450,550')).toBe('land');
  });

  test('of water lies over a park, and a building is none', async () => {
    const town = village()
      .way(HOLE, WATER)
      .way('0,100 900,100 900,900 0,900 0,100', { leisure: 'park' })
      .way('0,-100 400,-100 0,-500 0,-100', { building: 'yes' });
    expect(await ground(town, '450,550 100,200 50,-200')).toBe(
      'water park land',
    );
  });
});

test('each scale has the detail that suits it', async () => {
  const town = new Town();
  const highways = 'motorway primary secondary residential service steps';
  highways.split(' ').forEach((highway, y) => {
    town.way(`-900,${y}0 900,${y}0`, { highway });
  });
  town.way('0,0 0,200', { highway: 'footway', footway: 'sidewalk' });
  town.node('0,50', { place: 'city', name: 'Alder' });
  town.node('0,60', { place: 'suburb', name: 'Birch' });
  const { streets } = await town.open();
  const shown = async (scale: number) => {
    const tiles = await view(streets, at('0,0'), scale);
    const words = tiles.flatMap(({ ways, districts }) => [
      ...ways.map(({ kind }) => kind),
      ...districts.map(({ name }) => name),
    ]);
    return uniq(words).sort().join(' ');
  };
  expect(await Promise.all([0.4, 5, 20, 100, 600].map(shown))).toEqual([
    'Alder Birch major motorway secondary service steps street',
    'Alder Birch major motorway secondary street',
    'Alder Birch major motorway secondary',
    'Alder major motorway',
    'Alder motorway',
  ]);
});

test('ways of one name are joined, and names come back as they were typed', async () => {
  const names = [
    'Rue 𠮷田',
    'Rue 𠮟',
    'Rue "A"\n<b>',
    'Rue'.repeat(50),
    'Rue'.repeat(51),
  ];
  const town = new Town();
  names.forEach((name, y) => {
    town.way(`0,${y}0 50,${y}0`, { ...STREET, name });
    town.way(`99,${y}0 50,${y}0`, { ...STREET, name });
  });
  const tiles = await view((await town.open()).streets, at('0,0'), 5);
  expect(
    tiles.flatMap(({ ways }) => ways.map(({ name }) => name)).sort(),
  ).toEqual(names.map((name) => name.replace('\n', ' ')).sort());
});

test('small streets are kept near stops, and main roads around the network', async () => {
  const town = village();
  for (const y of [1450, 1550, 4500, 20_000]) {
    town.way(`0,${y} 50,${y}`, { ...STREET, name: `small ${y}` });
    town.way(`0,${y} -50,${y}`, { highway: 'primary', name: `main ${y}` });
  }
  const { streets, report } = await town.open();
  const tiles = await streetTiles(streets, streets.bounds, 1);
  const names = tiles.flatMap(({ ways }) => ways.flatMap((w) => w.name ?? []));
  expect(uniq(names).sort().join()).toBe(
    'main 1450,main 1550,main 4500,small 1450',
  );
  expect(report.ways).toBe(5);
  expect(streets.bounds.north).toBeCloseTo(at('0,5000').lat, 4);
});

describeShared("Monaco's map", () => {
  test('has its harbours, its sea and its rock, in views that a phone can draw', async () => {
    const rock = { lat: 43.7308, lon: 7.4235 };
    const casino = { lat: 43.7391, lon: 7.4281 };
    const hercule = { lat: 43.7358, lon: 7.4255 };
    const offshore = { lat: 43.725, lon: 7.445 };
    const extract = sharedPath('streets/monaco-2021.osm.pbf');
    const { streets } = await openExtract(extract, [rock, casino]);
    expect(await groundAt(streets, [hercule, offshore, rock, casino])).toBe(
      'water water land land',
    );
    for (const scale of [2.2, 8.8, 35, 600]) {
      const tiles = await view(streets, hercule, scale);
      const numbers = tiles.flatMap(({ ways, areas }) => [
        ...ways.flatMap(({ points }) => points),
        ...areas.flatMap(({ rings }) => rings.flat()),
      ]);
      expect(tiles.length).toBeLessThanOrEqual(25);
      expect(numbers.length / 2).toBeLessThan(15_000);
    }
  });
});
