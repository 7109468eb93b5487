import type { Seat } from './convoy';
import { itineraryOf, type Itinerary } from './itinerary';
import { edgeOf, passageOf } from './passage';
import {
  leavesAt,
  ridesTo,
  stayingOn,
  type Alighting,
  type Boarding,
} from './rides';
import { patternsAtEnds, searchOn, type Search } from './search';

/**
 * Every ride between the two stations themselves, each boarded at the last
 * chance. RAPTOR would drop one that is overtaken, which the list keeps.
 */
export async function directRides(asked: Search): Promise<Itinerary[]> {
  const search = searchOn(asked.network, { ...asked, maxWalk: 0 });
  const edge = edgeOf(search, Infinity);
  const { window, sources, targets, finishing, pause } = await passageOf(
    search,
    search.sign,
    edge,
  );
  const { nodes } = search.network;
  const found: Alighting[] = [];

  /**
   * @param boarding Where the rider has stayed aboard into the trip.
   * @returns The boarding of a rider who is still aboard at its end.
   */
  function ride(seat: Seat, boarding?: Boarding): Boarding | undefined {
    const { convoy, trip } = seat;
    const { calls, boardAt, alightAt } = convoy;
    const foundBefore = found.length;
    for (let position = 0; position < calls.length; position++) {
      const { stopRow } = calls[position]!;
      const canAlight = alightAt[position] !== nodes.count;
      if (boarding && canAlight && targets.has(stopRow)) {
        found.push({ boarding, position });
        boarding = undefined;
      }
      if (!sources.has(stopRow) || boardAt[position] === nodes.count) continue;
      const leaves = window.zero + leavesAt(seat, position);
      if (leaves < search.start || leaves > search.lastLeaving) continue;
      // The vehicle is back at the origin, and this trip has a ride of its own.
      if (boarding?.stayAboard) return undefined;
      boarding = {
        convoy,
        trip,
        position,
        after: undefined,
        stayAboard: false,
      };
    }
    return found.length > foundBefore ? undefined : boarding;
  }

  for (const pattern of await patternsAtEnds(search, sources)) {
    if (!finishing.has(pattern.id)) continue;
    await pause?.();
    for (const convoy of window.convoysOf(pattern.id)) {
      const aboard = convoy.trips.flatMap(
        (_, trip) => ride({ convoy, trip }) ?? [],
      );
      const followed = new Set<Seat>();
      // The latest first, since of two rides into one trip that is the better.
      for (let own; (own = aboard.pop());) {
        const onward =
          own.convoy.onward ?? (await window.link(own.convoy, pause));
        for (const seat of onward[own.trip] ?? []) {
          const { id } = seat.convoy.calls[0]!.pattern;
          if (followed.has(seat) || !finishing.has(id)) continue;
          followed.add(seat);
          const next = ride(seat, stayingOn(own, seat));
          if (next) aboard.push(next);
        }
      }
    }
  }
  return found
    .map((last) => itineraryOf(search, ridesTo(last, search.sign)))
    .filter(({ arrives }) => arrives <= search.end);
}
