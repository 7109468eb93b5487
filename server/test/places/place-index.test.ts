import { metresBetween, wrapDegrees } from '@offline-transit/timetable/geo';
import { PlaceIndex } from '../../src/places/place-index';
import { seededRandom } from '../support/random';

test.each([
  ['a dense centre', 40.75, -74, 0.002],
  ['a sparse region', 60, 25, 0.6],
  ['the 180th meridian', -16.8, 180, 0.03],
  ['the pole', 89.99, 0, 0.02, 360],
])(
  'around %s, the index agrees with measuring every place',
  (_, lat, lon, height, width = height) => {
    const { fraction } = seededRandom(7);
    const somewhere = () => ({
      lat: lat + (fraction() - 0.5) * height,
      lon: wrapDegrees(lon + (fraction() - 0.5) * width),
    });
    const places = Array.from({ length: 3000 }, (_, n) => ({
      name: `Place ${n}`,
      category: 'Cafe',
      ...somewhere(),
    }));
    const index = new PlaceIndex(places);
    for (const from of Array.from({ length: 100 }, somewhere)) {
      const measured = places
        .map((place) => ({ ...place, metres: metresBetween(from, place) }))
        .filter(({ metres }) => metres <= 800)
        .sort((a, b) => a.metres - b.metres);
      expect(index.near(from).map(({ name }) => name)).toEqual(
        measured.slice(0, 20).map(({ name }) => name),
      );
    }
  },
);
