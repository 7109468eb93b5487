import type { Convoy, Seat } from './convoy';
import type { Labels } from './labels';
import type { Passage } from './passage';
import { arrivesAt, stayingOn, type Boarding } from './rides';

/** Rides on, within a round, wherever a vehicle continues as another trip. */
export class ThroughRides {
  private readonly followed = new Set<Seat[]>();
  /** The earliest trip of each convoy that was ridden from its start. */
  private readonly ridden = new Map<Convoy, number>();

  constructor(
    private readonly passage: Passage,
    private readonly labels: Labels,
  ) {}

  /** @param aboard This round's earliest boarding of each convoy. It grows. */
  async follow(aboard: Boarding[]): Promise<void> {
    const { window, pause } = this.passage;
    for (let i = 0; i < aboard.length; i++) {
      const boarding = aboard[i]!;
      const { convoy, stayAboard } = boarding;
      const onward = convoy.onward ?? (await window.link(convoy, pause));
      // At a stop a rider can wait for a later trip, which may be the one that goes on.
      const end = stayAboard ? boarding.trip + 1 : onward.length;
      for (let trip = boarding.trip; trip < end; trip++) {
        const seats = onward[trip];
        if (!seats || this.followed.has(seats)) continue;
        const own = { ...boarding, trip };
        if (arrivesAt(own, convoy.calls.length - 1) >= this.labels.bound) break;
        this.followed.add(seats);
        for (const seat of seats) this.rideOn(stayingOn(own, seat), aboard);
      }
    }
  }

  private rideOn(boarding: Boarding, aboard: Boarding[]): void {
    const { convoy, trip } = boarding;
    const { window, modes } = this.passage;
    if (!window.directed.patterns.isIn(modes, convoy.calls[0]!.pattern.id))
      return;
    aboard.push(boarding);
    if (trip >= (this.ridden.get(convoy) ?? Infinity)) return;
    this.ridden.set(convoy, trip);
    this.labels.ride(convoy, 0, boarding);
  }
}
