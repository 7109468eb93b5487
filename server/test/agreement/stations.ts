import { searchStops } from '@offline-transit/timetable';
import type { Random } from '../support/random';
import { lineKey } from './pair';
import type { Pair } from './pair';
import { haversine } from './plain/geo';
import { groupBy } from './plain/tables';

const sorted = (values: Iterable<string>) => [...new Set(values)].sort();

/** Every stop in use is a boarding point, where and of the mode that it is. */
export function expectSamePoints({ plain, stopOf, known }: Pair) {
  for (const id of known) {
    const visits = plain.visits.get(id)!;
    const { lat, lon, name } = visits[0].call.stop;
    const { station, points } = stopOf.get(id)!;
    const point = points.find((each) => each.id === id)!;
    expect([id, point.name, sorted(point.modes)]).toEqual([
      id,
      name,
      sorted(visits.map(({ trip }) => trip.line.mode)),
    ]);
    expect(haversine(point, { lat, lon })).toBeLessThan(0.1);
    expect(station.lines.map(lineKey)).toEqual(
      expect.arrayContaining(sorted(visits.map(({ trip }) => trip.line.key))),
    );
  }
}

/** Holds whatever the details of matching names are. */
export function expectSoundStations({ plain, stopOf }: Pair) {
  const stops = [...plain.visits.values()].map(([{ call }]) => call.stop);
  const stationOf = ({ id }: { id: string }) => stopOf.get(id)!.station.id;
  const pairsSharing = (key: (stop: (typeof stops)[0]) => unknown) =>
    [...groupBy(stops, key).values()].flatMap((group) =>
      group.flatMap((a, i) => group.slice(0, i).map((b) => [a, b])),
    );

  const splitParents = pairsSharing((stop) => stop.parentId ?? stop).filter(
    ([a, b]) => stationOf(a) !== stationOf(b),
  );
  const tooFarApart = pairsSharing(stationOf).filter(
    ([a, b]) => !a.parentId && !b.parentId && haversine(a, b) > 300,
  );
  const twinsApart = [...groupBy(stops, (stop) => stop.name).values()].filter(
    (all) =>
      all.every((a) => !a.parentId && all.every((b) => haversine(a, b) < 30)) &&
      sorted(all.map(stationOf)).length > 1,
  );
  expect({ splitParents, tooFarApart, twinsApart }).toEqual({
    splitParents: [],
    tooFarApart: [],
    twinsApart: [],
  });
}

/** A station is found by its name, its words reversed, and each of its codes. */
export async function expectFindable(
  { timetable, stops }: Pair,
  random: Random,
) {
  for (let round = 0; round < 50; round++) {
    const { station, points } = random.pick(stops);
    const texts = [
      station.name,
      station.name.toUpperCase().split(' ').reverse().join(' '),
      ...points.flatMap((point) => [point.name, point.code ?? []].flat()),
    ];
    for (const text of new Set(texts)) {
      const search = { mode: station.modes[0], text, limit: 500 };
      const found = await searchStops(timetable, search);
      expect([text, found.some(({ id }) => id === station.id)]).toEqual([
        text,
        true,
      ]);
    }
  }
}
