import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { PlaceIndex } from '../../src/places/place-index';
import { readPlaces } from '../../src/places/read-places';
import { backend, getJson, publisher } from '../http/loopback';
import { BUS_ONLY, publishFeeds } from '../publish/published';
import { ORIGIN, point, writeFolder } from '../support/feed';
import { scratchFolder } from '../support/scratch';
import { describeShared, sharedPath } from '../support/shared-data';

const feature = (properties, { lat, lon } = ORIGIN) => ({
  type: 'Feature',
  properties,
  geometry: { type: 'Point', coordinates: [lon, lat] },
});

const saved = (json) => ({
  source: join(
    writeFolder({ 'places.geojson': JSON.stringify(json) }),
    'places.geojson',
  ),
});

test('lists named places within a walk, nearest first and once each', async () => {
  const dataDir = scratchFolder();
  await publishFeeds(dataDir, BUS_ONLY);
  const features = [
    feature({ name: 'Tower', tourism: 'viewpoint' }, point(0, 790)),
    feature({ name: 'Cafe Aroma', category: 'Cafe', rating: 4.5 }, point(180)),
    feature({ name: 'Cafe Aroma', category: 'Cafe' }, point(190)),
    feature({ name: 'Cafe Aroma', amenity: 'fast_food;cafe' }, point(-400)),
    feature({ name: 'Too far', category: 'Bar' }, point(810)),
    feature({ name: null, amenity: 'bar' }),
    { type: 'Feature', properties: { name: 'Nowhere' }, geometry: null },
  ];
  const url = await backend({ dataDir, places: saved({ features }) });
  expect(await getJson(`${url}/places?lat=34&lon=-118`)).toEqual([
    { name: 'Cafe Aroma', category: 'Cafe', rating: 4.5, distanceM: 180 },
    { name: 'Cafe Aroma', category: 'Fast food', rating: null, distanceM: 400 },
    { name: 'Tower', category: 'Viewpoint', rating: null, distanceM: 790 },
  ]);
});

test.each([
  ['© Ours', { copyright: '© Theirs' }, '© Ours'],
  [undefined, { copyright: ' © Theirs\n', attribution: 'Other' }, '© Theirs'],
  [undefined, { copyright: { year: 2026 }, attribution: 'Other' }, 'Other'],
])('the credit %s, over a file with %j, is %s', async (credit, own, shown) => {
  const dataDir = scratchFolder();
  await publishFeeds(dataDir, BUS_ONLY);
  const file = saved({ ...own, features: [feature({ name: 'A' })] });
  const url = await backend({ dataDir, places: { ...file, credit } });
  expect(await getJson(`${url}/places?lat=34&lon=-118`)).toMatchObject([
    { name: 'A', credit: shown },
  ]);
});

test('takes a rating only where it is one, and says so', async () => {
  const ratings = ['4.5', '3,5', 0, '', null, 9, 'good', true];
  const features = ratings.map((rating) => feature({ name: 'A', rating }));
  const log = jest.fn();
  const places = await readPlaces(saved({ features }), log);
  expect(places.map(({ rating }) => rating)).toEqual([
    4.5,
    3.5,
    0,
    null,
    null,
    null,
    null,
    null,
  ]);
  expect(log).toHaveBeenCalledWith(expect.stringContaining('ignored 2 rating'));
});

test('reads coordinates saved as text, and tidies names', async () => {
  const features = [
    feature({ name: ' Café\n A\0' }, { lat: '43.6', lon: '3.87' }),
  ];
  expect(await readPlaces(saved({ features }), () => {})).toMatchObject([
    { name: 'Café A', lat: 43.6, lon: 3.87 },
  ]);
});

test.each([
  [{ name: 'A' }, /FeatureCollection/],
  [
    { features: [feature({ name: 'A' }, { lat: 6279000, lon: 771000 })] },
    /"A".*WGS 84/,
  ],
])('refuses %j', async (json, message) => {
  await expect(readPlaces(saved(json), () => {})).rejects.toThrow(message);
});

describe('at the start', () => {
  async function started(source, log?) {
    const dataDir = scratchFolder();
    await publishFeeds(dataDir, BUS_ONLY);
    const url = await backend({ dataDir, places: { source }, log });
    return (path = '/places?lat=34&lon=-118') => fetch(url + path);
  }

  test('a URL that hangs holds up nothing else', async () => {
    const get = await started(await publisher(() => {}));
    expect((await get('/db/meta')).status).toBe(200);
    expect((await get()).status).toBe(503);
  });

  test('a URL that fails is reported once, and tried until it is read', async () => {
    const features = [feature({ name: 'A' })];
    const replies = [
      [503, ''],
      [200, '<html>Log in</html>'],
      [200, JSON.stringify({ features })],
    ];
    const source = await publisher((_, response) => {
      const [status, body] = replies.shift();
      response.writeHead(status).end(body);
    });
    const log = jest.fn();
    const get = await started(source, log);
    expect((await get()).status).toBe(503);
    while (!(await get()).ok) await setTimeout(100);
    expect(await (await get()).json()).toMatchObject([{ name: 'A' }]);
    expect(log.mock.calls).toEqual([[expect.stringContaining('answered 503')]]);
  });

  test('a local file that is missing or malformed stops the server', async () => {
    await expect(started('/no/such.geojson')).rejects.toThrow('no such file');
    await expect(started(saved({}).source)).rejects.toThrow(
      'FeatureCollection',
    );
  });
});

describeShared("Montpellier's places", () => {
  test('give twenty around Comédie, with no ratings', async () => {
    const source = sharedPath('places/montpellier-restaurants-bars.geojson');
    const places = await readPlaces({ source }, () => {});
    const near = new PlaceIndex(places).near({ lat: 43.6085, lon: 3.8795 });
    const distances = near.map(({ distanceM }) => distanceM);
    expect(near).toHaveLength(20);
    expect(distances).toEqual([...distances].sort((a, b) => a - b));
    expect(near.every(({ name, rating }) => name && rating === null)).toBe(
      true,
    );
  });
});
