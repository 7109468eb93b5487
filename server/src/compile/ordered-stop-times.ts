import { difference } from 'es-toolkit';
import type { Place } from '../gtfs/feed-error';
import type { NoteKind } from '../gtfs/notes';
import type { GtfsFeed } from '../gtfs/read-feed';
import { BLANK, ON_DEMAND, type StopTime } from '../gtfs/stop-time-rows';
import type { GtfsTrip } from '../gtfs/trip';
import { mendTimes, type Verdicts } from './mend-times';

export interface OrderedStopTimes {
  /** With times that run forwards. Those between the two ends may be blank. */
  stopTimes: StopTime[];
  /** The first of them, unless the trip comes there on demand. */
  origin: StopTime | undefined;
  /** The last of them, unless the trip goes on from there on demand. */
  terminus: StopTime | undefined;
}

export function placeOf({ line }: StopTime, column: string): Place {
  return { file: 'stop_times.txt', line, column };
}

/**
 * A trip's fixed calls in order. Where the order or a time would be a guess, it
 * gives undefined, and the trip its `fault`.
 */
export function orderedStopTimes(
  feed: GtfsFeed,
  trip: GtfsTrip,
): OrderedStopTimes | undefined {
  const repairs: [NoteKind, Place][] = [];
  const verdicts: Verdicts = {
    note: (kind, at, column) => repairs.push([kind, placeOf(at, column)]),
    drop(kind, at, column, cause) {
      trip.fault ??= { kind, place: placeOf(at, column), cause };
    },
  };
  const rows = feed.stopTimes(trip);
  const zones = rows.filter(({ departure }) => departure === ON_DEMAND);
  for (const zone of zones) verdicts.note('onDemand', zone, 'departure_time');
  const fixed = inSequence(zones[0] ? difference(rows, zones) : rows, verdicts);
  const last = fixed.at(-1);
  const goesOn = last && leavesFor(zones, last, Infinity);
  const stopTimes =
    fixed.length > 1 || goesOn ? mended(fixed, zones, verdicts) : fixed;
  if (trip.fault) return undefined;
  for (const repair of repairs) feed.notes.at(...repair, `trip ${trip.id}`);
  const [first] = stopTimes;
  const comesOn = first && zones.some((z) => z.sequence < first.sequence);
  return {
    stopTimes,
    origin: comesOn ? undefined : first,
    terminus: goesOn ? undefined : stopTimes.at(-1),
  };
}

function mended(
  fixed: StopTime[],
  zones: StopTime[],
  verdicts: Verdicts,
): StopTime[] {
  const timed = fixed.filter(({ departure }) => departure !== BLANK);
  mendTimes(timed, verdicts);
  const stopTimes = withRepeatsJoined(fixed, zones, verdicts);
  for (const end of [stopTimes[0]!, stopTimes.at(-1)!]) {
    if (end.departure !== BLANK) continue;
    const cause = 'a first or last call needs a time';
    verdicts.drop('untimedTrip', end, 'departure_time', cause);
  }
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
      verdicts.note('repeatedRow', stopTime, 'stop_sequence');
      return false;
    }
    const sameStop = before.call.stopId === stopTime.call.stopId;
    if (sameTime || sameStop || before.departure === BLANK) {
      const cause = `line ${before.line} has this stop_sequence too`;
      verdicts.drop('badSequence', stopTime, 'stop_sequence', cause);
    }
    verdicts.note('sharedSequence', stopTime, 'stop_sequence');
    return true;
  });
}

/** True where an on-demand call elsewhere lies between `from` and `sequence`. */
function leavesFor(
  zones: StopTime[],
  from: StopTime,
  sequence: number,
): boolean {
  return zones.some(
    (zone) =>
      zone.sequence > from.sequence &&
      zone.sequence < sequence &&
      zone.call.stopId !== from.call.stopId,
  );
}

/** Calls in a row at one stop arrive as the first, and leave as the last. */
function withRepeatsJoined(
  stopTimes: StopTime[],
  zones: StopTime[],
  verdicts: Verdicts,
): StopTime[] {
  const joined: StopTime[] = [];
  let before: StopTime | undefined;
  for (const stopTime of stopTimes) {
    const { call, sequence } = stopTime;
    if (
      call.stop &&
      before?.call.stop === call.stop &&
      !leavesFor(zones, before, sequence)
    ) {
      verdicts.note('repeatedCall', stopTime, 'stop_id');
      arriveAs(joined.pop()!, stopTime);
    }
    joined.push(stopTime);
    before = stopTime;
  }
  return joined;
}

/** Either call may be blank, and then takes the other's time. */
function arriveAs(first: StopTime, last: StopTime): void {
  last.dropOff = first.dropOff;
  if (first.departure === BLANK) return;
  if (last.departure === BLANK) last.departure = first.departure;
  last.arrival = Math.min(first.arrival, last.departure);
}
