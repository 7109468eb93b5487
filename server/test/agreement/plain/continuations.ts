import { shiftDate } from './clock';
import type { PlainTrip } from './feed';
import { groupBy, remembered } from './lists';
import type { PlainNetwork } from './network';
import type { PlainTransfer } from './transfers';

const LONGEST_LAYOVER = 300;
const HALF_DAY = 12 * 3600;

/** One making of a trip, on any of its dates. */
interface Turn {
  trip: PlainTrip;
  shift: number;
  inexact: boolean;
  start: number;
  end: number;
}

const turnsOf = (trip: PlainTrip): Turn[] =>
  trip.runs.map((run) => ({
    trip,
    ...run,
    start: run.shift + trip.calls[0].departure,
    end: run.shift + trip.calls.at(-1)!.arrival,
  }));

const followsSoon = (a: Turn, b: Turn) =>
  b.start > a.start && b.start >= a.end && b.start <= a.end + LONGEST_LAYOVER;

const callsText = ({ trip, shift }: Turn) =>
  trip.calls
    .map((c) => [c.stop.id, c.arrival + shift, c.departure + shift])
    .join();

/** Whether all three run on some date, the last of them so many days later. */
const meet = (a: Turn, b: Turn, other: Pick<Turn, 'trip'>, days = 0) =>
  [...a.trip.dates()].some(
    (date) =>
      b.trip.dates().has(date) &&
      other.trip.dates().has(days ? shiftDate(date, days) : date),
  );

/** Gives what the riders of a trip may stay aboard for, where both run. */
export function continuationsOf(
  trips: PlainTrip[],
  network: PlainNetwork,
  transfers: PlainTransfer[],
) {
  const byId = groupBy(trips, ({ id }) => id);
  const byBlock = groupBy(trips, ({ blockId }) => blockId);
  const blockOf = remembered((id: string) => byBlock.get(id)!.flatMap(turnsOf));
  const rows = groupBy(transfers, ({ from, type }) => `${type} ${from.tripId}`);
  const named = (type: number, { trip }: Turn) =>
    (rows.get(`${type} ${trip.id}`) ?? []).flatMap(
      ({ to }) => byId.get(to.tripId!) ?? [],
    );

  const linkedTo = (a: Turn) =>
    named(4, a).flatMap((trip) => {
      const turns = turnsOf(trip).filter((b) => !b.inexact);
      if (a.trip.byFrequency || trip.byFrequency) {
        const next = turns.find((b) => followsSoon(a, b));
        return next ? [{ ...next, days: 0 }] : [];
      }
      const [b] = turns;
      if (b.start >= a.end) return [{ ...b, days: 0 }];
      return a.end - b.start > HALF_DAY ? [{ ...b, days: 1 }] : [];
    });

  function turnsBack(a: Turn, b: Turn) {
    const stationsOf = ({ trip }: Turn) => network.stationsOf(trip.pattern);
    const isAway = (station: unknown) => station !== stationsOf(b)[0];
    return stationsOf(a).findLast(isAway) === stationsOf(b).find(isAway);
  }

  function nextInBlock(a: Turn) {
    const block = a.trip.blockId ? blockOf(a.trip.blockId) : [];
    const isSame = (x: Turn, y: Turn) => callsText(x) === callsText(y);
    const comesBetween = (other: Turn, b: Turn) =>
      other.start <= b.start &&
      (other.start >= a.start || other.end > a.end) &&
      !isSame(other, a) &&
      !isSame(other, b) &&
      meet(a, b, other);
    const sentElsewhere = (b: Turn) =>
      linkedTo(a).some((other) => meet(a, b, other, other.days)) ||
      named(4, a)
        .filter((trip) => trip.byFrequency || a.trip.byFrequency)
        .some((trip) => meet(a, b, { trip }));
    return block
      .filter(
        (b) =>
          followsSoon(a, b) &&
          !b.inexact &&
          a.trip.lastStop !== undefined &&
          a.trip.lastStop === b.trip.firstStop &&
          !turnsBack(a, b) &&
          !block.some((other) => comesBetween(other, b)) &&
          !sentElsewhere(b),
      )
      .map((b) => ({ ...b, days: 0 }));
  }

  const afterEachTurn = remembered((trip: PlainTrip) =>
    turnsOf(trip).map((a) =>
      (a.inexact ? [] : [...linkedTo(a), ...nextInBlock(a)]).filter(
        (b) =>
          !named(5, a).includes(b.trip) &&
          !(b.trip === trip && b.shift === a.shift),
      ),
    ),
  );
  return (trip: PlainTrip, shift: number) =>
    afterEachTurn(trip)[trip.runs.findIndex((run) => run.shift === shift)];
}
