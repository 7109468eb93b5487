import { DAY, MINUTE } from '@offline-transit/timetable/time';
import { FeedError } from '../gtfs/feed-error';
import type { NoteKind } from '../gtfs/notes';
import type { GtfsFeed } from '../gtfs/read-feed';
import { BLANK, type StopTime } from '../gtfs/stop-times';
import { restartsAtMidnight, type GtfsTrip } from '../gtfs/trips';

/** A step back in time that rounding in the publisher's tools can explain. */
const SLIP = 5 * MINUTE;

interface Verdicts {
  note(kind: NoteKind): void;
  refuse(stopTime: StopTime, column: string, reason: string): never;
}

/**
 * A trip's calls in order, with times that run forwards. Calls between the
 * first and the last may be blank.
 *
 * @throws FeedError where the order or a time would be a guess.
 */
export function orderedStopTimes(feed: GtfsFeed, trip: GtfsTrip): StopTime[] {
  const verdicts: Verdicts = {
    note: (kind) => feed.notes.add(kind, `trip ${trip.id}`),
    refuse({ line }, column, reason) {
      const place = { feed: feed.id, file: 'stop_times.txt', line, column };
      throw new FeedError(place, `trip ${trip.id} ${reason}`);
    },
  };
  const stopTimes = inSequence(feed.stopTimes(trip), verdicts);
  if (stopTimes.length < 2) return stopTimes;
  for (const end of [stopTimes[0]!, stopTimes.at(-1)!]) {
    if (end.departure !== BLANK) continue;
    verdicts.refuse(end, 'departure_time', 'needs a time at each end');
  }
  const timed = stopTimes.filter((stopTime) => stopTime.departure !== BLANK);
  if (stepBack(timed, 0) >= 0) mendTimes(timed, verdicts);
  return stopTimes;
}

function inSequence(stopTimes: StopTime[], verdicts: Verdicts): StopTime[] {
  if (
    stopTimes.every(
      (c, i) => i === 0 || c.sequence > stopTimes[i - 1]!.sequence,
    )
  ) {
    return stopTimes;
  }
  stopTimes.sort(
    (a, b) => a.sequence - b.sequence || a.departure - b.departure,
  );
  return stopTimes.filter((stopTime, index) => {
    const before = stopTimes[index - 1];
    if (before?.sequence !== stopTime.sequence) return true;
    const sameTime = before.departure === stopTime.departure;
    if (
      sameTime &&
      before.arrival === stopTime.arrival &&
      before.call === stopTime.call
    ) {
      verdicts.note('repeatedRow');
      return false;
    }
    const sameStop = before.call.stopId === stopTime.call.stopId;
    if (sameTime || sameStop || before.departure === BLANK) {
      const reason = `has this stop_sequence on line ${before.line} too`;
      verdicts.refuse(stopTime, 'stop_sequence', reason);
    }
    verdicts.note('sharedSequence');
    return true;
  });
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

function mendTimes(timed: StopTime[], verdicts: Verdicts): void {
  const moved = acrossMidnight(timed);
  const wrong = stepBack(moved, SLIP);
  if (wrong < 0) {
    if (stepBack(timed, SLIP) >= 0) verdicts.note('pastMidnight');
    if (stepBack(moved, 0) >= 0) verdicts.note('slippedTime');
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
    const { arrival, departure } = moved[wrong]!;
    verdicts.refuse(
      timed[wrong]!,
      departure < arrival ? 'departure_time' : 'arrival_time',
      'has a time that is earlier than the one before it',
    );
  }
  verdicts.note('strayTime');
  stray.arrival = stray.departure = BLANK;
  mendTimes(without(timed, stray), verdicts);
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
