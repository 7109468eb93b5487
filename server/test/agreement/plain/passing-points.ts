import type { StopTimes } from './stop-times';

/** A trip's stay at one stop, from one of its rows to the same or a later one. */
export interface Halt {
  stopId: string;
  arrives: number;
  leaves: number;
  canBoard: boolean;
  canAlight: boolean;
  /** Nothing follows, not even a zone or an unknown stop. */
  ends: boolean;
}

type Known = { has(stopId: string): boolean };

/** A trip's halts at known stops, as if the `passed` points were not there. */
export function haltsOf(
  { stopIds, noPickup, noDropOff }: StopTimes,
  known: Known,
  passed: Set<string>,
): Halt[] {
  const stays: Pick<Halt, 'stopId' | 'arrives' | 'leaves'>[] = [];
  stopIds.forEach((stopId, at) => {
    if (passed.has(stopId)) return;
    if (stays.at(-1)?.stopId === stopId) stays.at(-1)!.leaves = at;
    else stays.push({ stopId, arrives: at, leaves: at });
  });
  return stays
    .filter(({ stopId }) => known.has(stopId))
    .map((stay, i) => {
      const ends = stay === stays.at(-1);
      const canBoard = !ends && !noPickup.includes(stay.leaves);
      const canAlight = i > 0 && !noDropOff.includes(stay.arrives);
      return { ...stay, canBoard, canAlight, ends };
    });
}

/** The points where nobody gets on or off, once all such points are left out. */
export function passingPointsOf(trips: StopTimes[], known: Known) {
  const keyOf = ({ stopIds, noPickup, noDropOff }: StopTimes) =>
    [stopIds, noPickup, noDropOff].join('\n');
  const distinct = [...new Map(trips.map((t) => [keyOf(t), t])).values()];
  const passed = new Set<string>();
  for (let before = -1; before < passed.size;) {
    before = passed.size;
    const halts = distinct.flatMap((trip) => haltsOf(trip, known, passed));
    const used = new Set(
      halts.filter((h) => h.canBoard || h.canAlight).map((h) => h.stopId),
    );
    for (const { stopId } of halts) if (!used.has(stopId)) passed.add(stopId);
  }
  return passed;
}
