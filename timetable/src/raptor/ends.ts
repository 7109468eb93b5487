import { walkMinutes } from '../geo/distance';
import { MINUTE } from '../time/dates';
import type { StopIndex } from './stop-index';

/** A stop at which a journey can start or finish. */
export interface End {
  /** The nearest of the station's own stops, by row: itself where it is one. */
  own: number;
  metres: number;
  seconds: number;
}

/**
 * By row, a station's stops and those within a walk of them.
 *
 * @param other The journey's other station, to which a ride must lead.
 */
export function endsOf(
  stops: StopIndex,
  station: number,
  maxWalk: number,
  other?: number,
): Map<number, End> {
  const owns = stops.ofStation(station);
  const ends = new Map<number, End>();
  for (const own of owns) {
    stops.within(own, maxWalk, (stop, metres) => {
      if (stops.columns.station[stop] === other) return;
      if (metres >= (ends.get(stop)?.metres ?? Infinity)) return;
      ends.set(stop, { own, metres, seconds: walkMinutes(metres) * MINUTE });
    });
  }
  for (const own of owns) ends.set(own, { own, metres: 0, seconds: 0 });
  return ends;
}
