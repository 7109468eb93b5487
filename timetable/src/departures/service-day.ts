import {
  canBoard,
  directionKey,
  isApproximate,
  tripId,
  type PickDrop,
} from '../network/pattern';
import type { Stop } from '../network/station';
import type { Day, Instant, IsoDate } from '../time/dates';
import type { StopCalls } from './stop-calls';
import type { HeadsignGroup } from './via';

export interface Departure {
  at: Instant;
  serviceDate: IsoDate;
  /** With `serviceDate`, what `findTrip` takes. */
  tripId: string;
  /** An index into the header's feeds. */
  feed: number;
  group: HeadsignGroup;
  stop: Stop;
  pickup: PickDrop;
  /** The feed gives no time here, an estimate or only a frequency. */
  approximate: boolean;
  /** Seconds between vehicles where only a frequency is given, else 0. */
  headway: number;
  /** What riders know the trip by, such as a train's number. */
  tripName: string | null;
  /** Whether the vehicle takes a wheelchair; null where the feed does not say. */
  wheelchair: boolean | null;
  /** Of its group, on its service day. */
  first: boolean;
  last: boolean;
  /** Of its line and direction; a short working can be `last` without it. */
  firstOfLine: boolean;
  lastOfLine: boolean;
}

/** In time order, without what another service repeats. */
export function inTimeOrder(departures: Departure[]): Departure[] {
  const compare = (a: Departure, b: Departure): number =>
    a.at - b.at || a.group.order - b.group.order || a.stop.row - b.stop.row;
  return departures
    .sort(compare)
    .filter((each, i, all) => i === 0 || compare(all[i - 1]!, each) !== 0);
}

/** @param departures From that end of the day inwards. */
function markEnd(end: 'first' | 'last', departures: Departure[]): void {
  const ofGroups: Instant[] = [];
  const ofLines: Record<number, Instant> = {};
  for (const each of departures) {
    const { at, group } = each;
    if ((ofGroups[group.order] ??= at) !== at) continue;
    each[end] = true;
    each[`${end}OfLine`] = (ofLines[directionKey(group)] ??= at) === at;
  }
}

/** All that a rider can board at a stop on one service day, in time order. */
export function serviceDayDepartures(
  stopCalls: StopCalls,
  day: Day,
): Departure[] {
  const serviceDay = stopCalls.timetable.zone.serviceDay(day);
  const found: Departure[] = [];
  for (const call of stopCalls.calls) {
    if (!canBoard(call)) continue;
    const { trips } = call.pattern;
    for (const trip of trips.runningOn(serviceDay)) {
      const at = trip.departure(call);
      found.push({
        at,
        serviceDate: serviceDay.date,
        tripId: tripId(call, at - serviceDay.start),
        feed: call.pattern.feed,
        group: call.group,
        stop: call.stop,
        pickup: call.pickup,
        approximate: isApproximate(trip, call),
        headway: trip.headway,
        tripName: trips.nameOf(trip),
        wheelchair: trips.wheelchairOn(trip),
        first: false,
        last: false,
        firstOfLine: false,
        lastOfLine: false,
      });
    }
  }
  const departures = inTimeOrder(found);
  markEnd('first', departures);
  markEnd('last', [...departures].reverse());
  return departures;
}
