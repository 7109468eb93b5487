import type { Seat } from './convoy';
import { leavesAt, stayingOn, type Alighting, type Boarding } from './rides';
import type { Passage } from './rounds';

/**
 * Each vehicle's ride from a source to a target, leaving between two signed
 * instants. RAPTOR would drop one that is overtaken, which the list keeps.
 * Where a loop gives several, it is the first to arrive and the last to leave.
 */
export async function directRides(
  { window, sources, targets, finishing, pause }: Passage,
  from: number,
  until: number,
): Promise<Alighting[]> {
  const { patterns, nodes } = window.directed;
  const found: Alighting[] = [];

  /** @param boarding Where the rider has stayed aboard into the trip. */
  function ride(seat: Seat, boarding?: Boarding): Boarding | undefined {
    const { convoy, trip } = seat;
    const { calls, boardAt, alightAt } = convoy;
    for (let position = 0; position < calls.length; position++) {
      const { stopRow } = calls[position]!;
      const canAlight =
        boarding && position > 0 && alightAt[position] !== nodes.count;
      if (canAlight && targets.has(stopRow)) {
        found.push({ boarding: boarding!, position });
        return undefined;
      }
      if (!sources.has(stopRow) || boardAt[position] === nodes.count) continue;
      const leaves = window.zero + leavesAt(seat, position);
      if (leaves < from || leaves > until) continue;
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
    return boarding;
  }

  const calls = [...sources.keys()].flatMap((s) => patterns.callsAt[s] ?? []);
  const leaving = new Set(calls.map(({ pattern }) => pattern.id));
  for (const pattern of [...leaving].filter((id) => finishing.has(id))) {
    await pause?.();
    for (const convoy of window.convoysOf(pattern)) {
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
  return found;
}
