import {
  canBoard,
  directionKey,
  isApproximate,
  tripIdAt,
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
  group: HeadsignGroup;
  stop: Stop;
  pickup: PickDrop;
  /** The feed gave no time here, or only a frequency. */
  approximate: boolean;
  /** Seconds between vehicles where only a frequency is given, else 0. */
  headway: number;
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

function markEnds(departures: readonly Departure[]): void {
  const firsts = new Map<HeadsignGroup | number, Instant>();
  const lasts = new Map<HeadsignGroup | number, Instant>();
  for (const { at, group } of departures) {
    const direction = directionKey(group);
    if (!firsts.has(group)) firsts.set(group, at);
    if (!firsts.has(direction)) firsts.set(direction, at);
    lasts.set(group, at).set(direction, at);
  }
  for (const departure of departures) {
    const { at, group } = departure;
    departure.first = firsts.get(group) === at;
    departure.last = lasts.get(group) === at;
    departure.firstOfLine =
      departure.first && firsts.get(directionKey(group)) === at;
    departure.lastOfLine =
      departure.last && lasts.get(directionKey(group)) === at;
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
    for (const trip of call.pattern.trips.runningOn(serviceDay)) {
      found.push({
        at: trip.departure(call),
        serviceDate: serviceDay.date,
        tripId: tripIdAt(trip, call),
        group: call.group,
        stop: call.stop,
        pickup: call.pickup,
        approximate: isApproximate(trip, call),
        headway: trip.headway,
        first: false,
        last: false,
        firstOfLine: false,
        lastOfLine: false,
      });
    }
  }
  const departures = inTimeOrder(found);
  markEnds(departures);
  return departures;
}
