import { MODES, nearestStations } from '@offline-transit/timetable/queries';
import type { Random } from '../support/random';
import type { Pair } from './pair';
import { haversine, type Place } from './plain/geo';

/** From the stop itself to the far side of the Earth. */
const SPREADS = [0, 0.001, 0.01, 0.01, 0.1, 3, 180];

function pickPosition({ plain }: Pair, random: Random): Place {
  const { lat, lon } = random.pick(random.pick(plain.network.stations).stops);
  const spread = random.pick(SPREADS);
  const stray = () => (random.fraction() * 2 - 1) * spread;
  return {
    lat: Math.max(-90, Math.min(90, lat + stray() / 2)),
    lon: ((lon + stray() + 540) % 360) - 180,
  };
}

export async function expectSameNearest(
  pair: Pair,
  random: Random,
  positions: number,
) {
  const { network } = pair.plain;
  for (const mode of MODES) {
    const stations = network.stations
      .map(({ key, stops }) => ({
        key,
        stops: stops.filter(
          (stop) => stop.placed && network.hasDepartures(stop, mode),
        ),
      }))
      .filter(({ stops }) => stops.length > 0);
    const keys = stations.map(({ key }) => key);
    const rounds = stations.length > 0 ? positions : 1;
    for (let round = 0; round < rounds; round++) {
      const from = pickPosition(pair, random);
      const measured = stations.map(({ stops }) =>
        stops.reduce((least, stop) => {
          const metres = haversine(from, stop);
          return metres < least ? metres : least;
        }, 1e9),
      );
      const five = [...Float64Array.from(measured).sort().subarray(0, 5)];
      const found = await nearestStations(pair.timetable, from, mode);
      expect({
        from,
        distinct: new Set(found.map(({ station }) => station.id)).size,
        rows: found.map(({ station, stop, distanceM, walkMin }) => [
          measured[keys.indexOf(pair.product.keyOf(station))],
          haversine(from, stop),
          distanceM,
          walkMin,
        ]),
      }).toEqual({
        from,
        distinct: five.length,
        rows: five.map((metres) => [
          expect.closeTo(metres, 3),
          expect.closeTo(metres, 3),
          Math.round(metres),
          Math.ceil(Math.round(metres) / 80),
        ]),
      });
    }
  }
}
