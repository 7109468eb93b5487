import { sortBy } from 'es-toolkit';
import type { Judged } from './name-judge';
import type { Candidate, Place } from './name-places';

/**
 * A name's places that will do, the cheapest first. Judging is slow and only adds
 * to a cost, so a place is judged only once it could be the next.
 */
export class Ranking {
  private readonly judged: Judged[] = [];
  /** The cheapest last. */
  private readonly waiting: Candidate[];

  /** @param most A place that costs more will not do. */
  constructor(
    candidates: Candidate[],
    private readonly judge: (place: Place, cost: number) => Judged | undefined,
    private readonly most: number,
  ) {
    this.waiting = sortBy(candidates, ['cost']).reverse();
  }

  find(test: (place: Judged) => boolean): Judged | undefined {
    for (let rank = 0; ; rank++) {
      const place = this.at(rank);
      if (!place || test(place)) return place;
    }
  }

  private at(rank: number): Judged | undefined {
    const { judged, waiting, most } = this;
    for (let next; (next = waiting.at(-1)); waiting.pop()) {
      if (next.cost > (judged[rank]?.cost ?? most)) break;
      const place = this.judge(next.place(), next.cost);
      if (!place || place.cost > most) continue;
      const after = judged.findLastIndex(({ cost }) => cost <= place.cost);
      judged.splice(after + 1, 0, place);
    }
    return judged[rank];
  }
}
