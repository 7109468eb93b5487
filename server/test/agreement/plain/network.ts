import { findDirections, type Numberings } from './directions';
import type { PlainPattern } from './feed';
import { groupBy } from './lists';
import { findStations, type PlainStation } from './stations';
import type { PlainStop } from './stops';

/** What follows from the stops that trips call at, whatever their times. */
export class PlainNetwork {
  readonly stations: PlainStation[];
  /** By line key. */
  readonly patternsOfLine: Map<string, PlainPattern[]>;
  private readonly stationByStopId: Map<string, PlainStation>;
  private readonly patternsByStop: Map<PlainStop, { pattern: PlainPattern }[]>;
  private readonly numberings = new Map<PlainPattern, Numberings>();

  constructor(patterns: PlainPattern[], transfers: PlainStop[][]) {
    this.stations = findStations(patterns, transfers);
    this.stationByStopId = new Map(
      this.stations.flatMap((station) =>
        station.stops.map(({ id }) => [id, station]),
      ),
    );
    this.patternsByStop = groupBy(
      patterns.flatMap((pattern) =>
        pattern.stops.map((stop) => ({ stop, pattern })),
      ),
      ({ stop }) => stop,
    );
    this.patternsOfLine = groupBy(patterns, ({ line }) => line.key);
    for (const own of this.patternsOfLine.values()) {
      for (const allowed of findDirections(own, (p) => this.stationsOf(p))) {
        for (const pattern of allowed[0].keys()) {
          this.numberings.set(pattern, allowed);
        }
      }
    }
  }

  stationOf(stopId: string) {
    return this.stationByStopId.get(stopId)!;
  }

  stationsOf({ stops }: PlainPattern) {
    return stops.map(({ id }) => this.stationOf(id));
  }

  /** A line appears once for each of its patterns' calls. */
  linesAt(stop: PlainStop) {
    return this.patternsByStop.get(stop)!.map(({ pattern }) => pattern.line);
  }

  hasDepartures(stop: PlainStop, mode: string) {
    return this.patternsByStop
      .get(stop)!
      .some(
        ({ pattern: p }) => p.line.mode === mode && p.pickupIds.has(stop.id),
      );
  }

  /** The same list for all patterns that are settled against one another. */
  numberingsOf(pattern: PlainPattern) {
    return this.numberings.get(pattern)!;
  }
}
