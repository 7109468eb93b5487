import { stationsMatching } from '@offline-transit/timetable/queries';
import type { Random } from '../support/random';
import { lineKey, type Pair } from './pair';
import { haversine } from './plain/geo';
import { groupBy } from './plain/tables';

const sorted = (values: Iterable<string>) => [...new Set(values)].sort();

/** Every stop in use is a boarding point, where and of the mode that it is. */
export function expectSameStops({ plain, stationOf, known }: Pair) {
  for (const id of known) {
    const visits = plain.visits.get(id)!;
    const { lat, lon, name } = visits[0].call.stop;
    const { station, stops } = stationOf.get(id)!;
    const stop = stops.find((each) => each.id === id)!;
    expect([id, stop.name, sorted(stop.modes)]).toEqual([
      id,
      name,
      sorted(visits.map(({ trip }) => trip.line.mode)),
    ]);
    expect(haversine(stop, { lat, lon })).toBeLessThan(0.1);
    expect(station.lines.map(lineKey)).toEqual(
      expect.arrayContaining(sorted(visits.map(({ trip }) => trip.line.key))),
    );
  }
}

/** Holds whatever the details of matching names are. */
export function expectSoundStations({ plain, stationOf }: Pair) {
  const stops = [...plain.visits.values()].map(([{ call }]) => call.stop);
  const stationIdOf = ({ id }: { id: string }) => stationOf.get(id)!.station.id;
  const pairsSharing = (key: (stop: (typeof stops)[0]) => unknown) =>
    [...groupBy(stops, key).values()].flatMap((group) =>
      group.flatMap((a, i) => group.slice(0, i).map((b) => [a, b])),
    );

  const splitParents = pairsSharing((stop) => stop.parentId ?? stop).filter(
    ([a, b]) => stationIdOf(a) !== stationIdOf(b),
  );
  const tooFarApart = pairsSharing(stationIdOf).filter(
    ([a, b]) => !a.parentId && !b.parentId && haversine(a, b) > 300,
  );
  const twinsApart = [...groupBy(stops, (stop) => stop.name).values()].filter(
    (all) =>
      all.every((a) => !a.parentId && all.every((b) => haversine(a, b) < 30)) &&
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
  { timetable, stations }: Pair,
  random: Random,
) {
  for (let round = 0; round < 50; round++) {
    const { station, stops } = random.pick(stations);
    const texts = [
      station.name,
      station.name.toUpperCase().split(' ').reverse().join(' '),
      ...stops.flatMap((stop) => [stop.name, stop.code ?? []].flat()),
    ];
    for (const text of new Set(texts)) {
      const search = { mode: station.modes[0], text, limit: 500 };
      const found = await stationsMatching(timetable, search);
      expect([text, found.some(({ id }) => id === station.id)]).toEqual([
        text,
        true,
      ]);
    }
  }
}
