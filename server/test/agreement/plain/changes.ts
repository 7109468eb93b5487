import type { PlainTrip } from './feed';
import { haversine } from './geo';
import { groupBy, remembered } from './lists';
import type { PlainNetwork } from './network';
import type { PlainStation } from './stations';
import type { PlainStop } from './stops';
import {
  allowsChange,
  isAboutChange,
  type PlainTransfer,
  type TransferEnd,
} from './transfers';

export const SHORTEST_CHANGE = 120;

/** A trip at the stop where the rider gets off or on. */
export interface Side {
  trip: PlainTrip;
  stop: PlainStop;
}

/** Endless where either has no position. */
export const exactMetres = (a: PlainStop, b: PlainStop) =>
  a.placed && b.placed ? haversine(a, b) : Infinity;

export const metresApart = (a: PlainStop, b: PlainStop) =>
  Math.round(exactMetres(a, b));

export const walkSeconds = (metres: number) => Math.ceil(metres / 80) * 60;

const fits = ({ place, routeId, tripId }: TransferEnd, { trip, stop }: Side) =>
  (place === stop || place === stop.parent) &&
  (!routeId || routeId === trip.routeId) &&
  (!tripId || tripId === trip.id);

/** A trip outweighs two routes, and a route two stops. */
const weightOf = ({ place, routeId, tripId }: TransferEnd, { stop }: Side) =>
  (tripId ? 100 : 0) + (routeId ? 10 : 0) + (place === stop ? 1 : 0);

function secondsWithoutMinimum(from: PlainStop, to: PlainStop) {
  if (from.parent && from.parent === to.parent) return 0;
  return from.placed && to.placed ? walkSeconds(metresApart(from, to)) : 0;
}

/** Where a rider can change, and how long it takes. */
export class PlainChanges {
  /** By the trip that they lead from, else by the place. */
  private readonly rows: Map<unknown, PlainTransfer[]>;
  private readonly linked: Map<PlainStation, Set<PlainStation>>;

  constructor(
    private readonly network: PlainNetwork,
    transfers: PlainTransfer[],
  ) {
    this.rows = groupBy(
      transfers.filter(isAboutChange),
      ({ from }) => from.tripId ?? from.place,
    );
    this.linked = new Map(network.stations.map((s) => [s, new Set([s])]));
    const stationOfPlace = new Map(
      network.stations.flatMap((station) =>
        station.stops.flatMap((stop) => [
          [stop, station],
          [stop.parent ?? stop, station],
        ]),
      ),
    );
    for (const { from, to } of transfers.filter(allowsChange)) {
      const [a, b] = [from, to].map(({ place }) => stationOfPlace.get(place!));
      if (!a || !b) continue;
      this.linked.get(a)!.add(b);
      this.linked.get(b)!.add(a);
    }
  }

  /** The stops of its station, and of each that is linked to that. */
  interchangeOf(stop: PlainStop) {
    const stations = this.linked.get(this.network.stationOf(stop.id))!;
    return [...stations].flatMap(({ stops }) => stops);
  }

  /** Gives the stops that a change can lead to, with walks of so many metres. */
  readonly reachWith = remembered((maxWalk: number) => {
    const all =
      maxWalk > 0 ? this.network.stations.flatMap((s) => s.stops) : [];
    return remembered((stop: PlainStop) => [
      ...new Set([
        ...this.interchangeOf(stop),
        ...all.filter((other) => metresApart(stop, other) <= maxWalk),
      ]),
    ]);
  });

  /** What a change between two stops in reach takes. Endless if forbidden. */
  seconds(off: Side, on: Side) {
    const usual = secondsWithoutMinimum(off.stop, on.stop);
    let deciding = { weight: -1, seconds: usual };
    for (const key of [off.trip.id, off.stop, off.stop.parent]) {
      for (const { from, to, type, minimum } of this.rows.get(key) ?? []) {
        if (!fits(from, off) || !fits(to, on)) continue;
        const weight = weightOf(from, off) + weightOf(to, on);
        const seconds = type === 3 ? Infinity : (minimum ?? usual);
        if ((weight - deciding.weight || seconds - deciding.seconds) > 0) {
          deciding = { weight, seconds };
        }
      }
    }
    return Math.max(SHORTEST_CHANGE, deciding.seconds);
  }
}
