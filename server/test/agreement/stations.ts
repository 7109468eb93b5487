import { stationsMatching } from '@offline-transit/timetable/queries';
import type { Random } from '../support/random';
import { lineKey, type Pair } from './pair';
import { haversine } from './plain/geo';
import { groupBy, pairsOf } from './plain/lists';
import type { PlainStop } from './plain/stops';

const sorted = (values: Iterable<string>) => [...new Set(values)].sort();

const stopsInUse = ({ plain }: Pair) =>
  plain.network.stations.flatMap(({ stops }) => stops);

/** Every stop in use is there, where and of the mode that it is. */
export function expectSameStops(pair: Pair) {
  for (const wanted of stopsInUse(pair)) {
    const { id, name } = wanted;
    const lines = pair.plain.network.linesAt(wanted);
    const { station, stops } = pair.product.byStopId.get(id)!;
    const stop = stops.find((each) => each.id === id)!;
    const listed = station.lines.map(lineKey);
    expect({
      id,
      name: stop.name,
      wheelchair: stop.wheelchair,
      modes: sorted(stop.modes),
      inPlace: wanted.placed
        ? stop.placed && haversine(stop, wanted) < 0.1
        : !stop.placed,
      missingLines: lines.filter(({ key }) => !listed.includes(key)),
    }).toEqual({
      id,
      name,
      wheelchair: wanted.wheelchair,
      modes: sorted(lines.map(({ mode }) => mode)),
      inPlace: true,
      missingLines: [],
    });
  }
}

/** The stops fall into the same stations, each under a name that fits. */
export function expectSameStations({ plain, product }: Pair) {
  const wanted = new Map(plain.network.stations.map((s) => [s.key, s.names]));
  const actual = product.stations.map(({ station }) => ({
    key: product.keyOf(station),
    name: station.name,
  }));
  const keys = new Set(actual.map(({ key }) => key));
  expect({
    missing: [...wanted.keys()].filter((key) => !keys.has(key)),
    unwanted: [...keys].filter((key) => !wanted.has(key)),
    misnamed: actual
      .map((station) => ({ ...station, wanted: wanted.get(station.key) }))
      .filter(({ name, wanted }) => wanted && !wanted.includes(name)),
    count: actual.length,
  }).toEqual({ missing: [], unwanted: [], misnamed: [], count: wanted.size });
}

/** Holds whatever the details of matching names are. */
export function expectSoundStations(pair: Pair) {
  const stops = stopsInUse(pair);
  const stationIdOf = ({ id }: PlainStop) =>
    pair.product.byStopId.get(id)!.station.id;
  const pairsSharing = (key: (stop: PlainStop) => unknown) =>
    [...groupBy(stops, key).values()].flatMap(pairsOf);

  const splitParents = pairsSharing((stop) => stop.parent ?? stop).filter(
    ([a, b]) => stationIdOf(a) !== stationIdOf(b),
  );
  const tooFarApart = pairsSharing(stationIdOf).filter(
    ([a, b]) => !a.parent && !b.parent && haversine(a, b) > 300,
  );
  const twinsApart = [...groupBy(stops, (stop) => stop.name).values()].filter(
    (all) =>
      all.every((a) => !a.parent && all.every((b) => haversine(a, b) < 30)) &&
      sorted(all.map(stationIdOf)).length > 1,
  );
  expect({ splitParents, tooFarApart, twinsApart }).toEqual({
    splitParents: [],
    tooFarApart: [],
    twinsApart: [],
  });
}

/** A station is found by its name, its words reversed, and each of its codes. */
export async function expectFindable(
  { timetable, product, plain: { network } }: Pair,
  random: Random,
) {
  for (let round = 0; round < 50; round++) {
    const { key, names, stops } = random.pick(network.stations);
    const { mode } = network.linesAt(stops[0])[0];
    const texts = [
      ...names,
      ...names.map((name) => name.toUpperCase().split(' ').reverse().join(' ')),
      ...stops.flatMap(({ name, code }) => (code ? [name, code] : [name])),
    ];
    for (const text of new Set(texts)) {
      const search = { mode, text, limit: 500 };
      const found = await stationsMatching(timetable, search);
      expect([text, found.map(product.keyOf).includes(key)]).toEqual([
        text,
        true,
      ]);
    }
  }
}
