import { DAY, MINUTE } from '@offline-transit/timetable/time';
import { restartsAtMidnight } from '../gtfs/frequencies';
import type { NoteKind } from '../gtfs/notes';
import { BLANK, type StopTime } from '../gtfs/stop-time-rows';

/** A step back in time that rounding in the publisher's tools can explain. */
const SLIP = 5 * MINUTE;

/** Takes what was mended in a trip, and what cannot be. */
export interface Verdicts {
  note(kind: NoteKind, at: StopTime, column: string): void;
  drop(kind: NoteKind, at: StopTime, column: string, cause: string): void;
}

/** The first call with a time over `slip` before an earlier one, or -1. */
function stepBack(timed: StopTime[], slip: number): number {
  let latest = 0;
  return timed.findIndex(({ arrival, departure }) => {
    const back = Math.max(
      latest - arrival,
      Math.max(latest, arrival) - departure,
    );
    latest = Math.max(latest, arrival, departure);
    return back > slip;
  });
}

/** Makes the times of these calls run forwards, where that is no guess. */
export function mendTimes(timed: StopTime[], verdicts: Verdicts): void {
  if (stepBack(timed, 0) < 0) return;
  const moved = acrossMidnight(timed);
  const wrong = stepBack(moved, SLIP);
  if (wrong < 0) {
    const restarted = timed[stepBack(timed, SLIP)];
    if (restarted)
      verdicts.note('pastMidnight', restarted, columnOf(restarted));
    const slipped = moved[stepBack(moved, 0)];
    if (slipped) verdicts.note('slippedTime', slipped, columnOf(slipped));
    moved.forEach(({ arrival, departure }, index) => {
      const times = { arrival: Math.min(arrival, departure), departure };
      Object.assign(timed[index]!, times);
    });
    return;
  }
  // A time can be given up only where it alone explains the disorder.
  const strays = timed
    .slice(Math.max(0, wrong - 1), wrong + 1)
    .filter(
      (stopTime) =>
        stepBack(acrossMidnight(without(timed, stopTime)), SLIP) < 0,
    );
  // Some publishers write 00:00:00 for a time that they do not know.
  const zero = strays.find(({ departure }) => departure === 0);
  const [stray, rival] = zero ? [zero] : strays;
  if (!stray || rival || stray === timed[0] || stray === timed.at(-1)) {
    const at = moved[wrong]!;
    const cause = 'the time is earlier than the one before it';
    return verdicts.drop('disorderedTrip', at, columnOf(at), cause);
  }
  verdicts.note('strayTime', stray, columnOf(stray));
  stray.arrival = stray.departure = BLANK;
  mendTimes(without(timed, stray), verdicts);
}

/** The one in which a call steps back. */
function columnOf({ arrival, departure }: StopTime): string {
  return departure < arrival ? 'departure_time' : 'arrival_time';
}

function without(stopTimes: StopTime[], left: StopTime): StopTime[] {
  return stopTimes.filter((stopTime) => stopTime !== left);
}

/** Copies in which 23:58, 00:03 reads 23:58, 24:03. */
function acrossMidnight(timed: StopTime[]): StopTime[] {
  let previous = 0;
  const next = (time: number): number =>
    (previous = restartsAtMidnight(previous, time) ? time + DAY : time);
  return timed.map((stopTime) => ({
    ...stopTime,
    arrival: next(stopTime.arrival),
    departure: next(stopTime.departure),
  }));
}
