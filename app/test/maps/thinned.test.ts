import { thinned } from '@/core/map/thinned';

test('of stations that crowd each other, the earliest in the list stays', () => {
  const stations = [3.5, 0, 0.9, 1.2, 3].map((at) => ({
    lat: 43.6,
    lon: at / 1000,
  }));
  expect(thinned(stations, 0.001)).toEqual([0, 1, 3].map((i) => stations[i]));
  expect(thinned(stations, 0.0001)).toEqual(stations);
  expect(thinned([], 0.001)).toEqual([]);
});
