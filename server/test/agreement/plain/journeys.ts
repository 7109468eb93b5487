import type { PlainCall } from './calls';
import { momentOf, serviceDayStart, shiftDate } from './clock';
import { runsOn, type PlainTrip } from './feed';
import { haversine } from './geo';
import { groupBy } from './lists';
import type { PlainSchedule } from './schedule';
import type { PlainStop } from './stops';

export interface PlainLeg {
  /** One run of a trip on one service day. */
  vehicle: object;
  trip: PlainTrip;
  from: PlainStop;
  to: PlainStop;
  departure: number;
  arrival: number;
}

export interface PlainSearch {
  /** Station keys. */
  from: string;
  to: string;
  mode: string;
  date: string;
  time: string;
}

export const departureOf = (legs: PlainLeg[]) => legs[0].departure;
export const arrivalOf = (legs: PlainLeg[]) => legs.at(-1)!.arrival;

function canChange(first: PlainLeg, second: PlainLeg) {
  const spare = second.departure - first.arrival;
  if (spare < 120 || first.vehicle === second.vehicle) return false;
  if (first.to.parent && first.to.parent === second.from.parent) {
    return true;
  }
  const metres = Math.round(haversine(first.to, second.from));
  return spare >= Math.ceil(metres / 80) * 60;
}

/** Every ride from the origin or to the destination that leaves within 24 h. */
function everyLeg(schedule: PlainSchedule, search: PlainSearch) {
  const { from, to, mode, date, time } = search;
  const start = momentOf(schedule.timezone, date, time);
  const dates = [...schedule.serviceDatesAround(date), shiftDate(date, 2)];
  const legs: PlainLeg[] = [];
  for (const trip of schedule.trips) {
    if (trip.line.mode !== mode) continue;
    const stations = schedule.network
      .stationsOf(trip.pattern)
      .map(({ key }) => key);
    if (!stations.includes(from) && !stations.includes(to)) continue;
    const rides: [PlainCall, PlainCall][] = [];
    trip.calls.forEach((on, i) =>
      trip.calls.forEach((off, j) => {
        const useful = stations[i] === from || stations[j] === to;
        if (i < j && useful && on.canBoard && off.canAlight) {
          rides.push([on, off]);
        }
      }),
    );
    for (const serviceDate of dates.filter((each) => runsOn(trip, each))) {
      for (const { shift } of trip.runs) {
        const vehicle = {};
        const zero = serviceDayStart(schedule.timezone, serviceDate) + shift;
        for (const [on, off] of rides) {
          const departure = zero + on.departure;
          if (departure < start || departure > start + 86_400) continue;
          const ends = { from: on.stop, to: off.stop };
          const arrival = zero + off.arrival;
          legs.push({ vehicle, trip, ...ends, departure, arrival });
        }
      }
    }
  }
  return legs;
}

/** The journeys to list, and a test of whether some legs can be travelled. */
export function bruteForceJourneys(
  schedule: PlainSchedule,
  search: PlainSearch,
) {
  const { from, to } = search;
  const stationOf = ({ id }: PlainStop) => schedule.network.stationOf(id).key;
  const legs = everyLeg(schedule, search);
  const leaving = legs.filter((leg) => stationOf(leg.from) === from);
  const reaching = groupBy(
    legs.filter((leg) => stationOf(leg.to) === to),
    (leg) => stationOf(leg.from),
  );
  const byArrival = (a: PlainLeg[], b: PlainLeg[]) =>
    arrivalOf(a) - arrivalOf(b) ||
    departureOf(b) - departureOf(a) ||
    a.length - b.length;

  const rides = (reaching.get(from) ?? []).map((leg) => [leg]).sort(byArrival);
  const onePerVehicle = [...groupBy(rides, ([leg]) => leg.vehicle).values()];
  const direct = [
    ...groupBy(
      onePerVehicle.map(([best]) => best),
      ([leg]) => `${leg.trip.line.key} ${leg.departure} ${leg.arrival}`,
    ).values(),
  ].map(([once]) => once);

  for (const list of reaching.values()) {
    list.sort((a, b) => a.arrival - b.arrival);
  }
  const changes = leaving.flatMap((first) => {
    const station = stationOf(first.to);
    if (station === from || station === to) return [];
    const second = reaching.get(station)?.find((leg) => canChange(first, leg));
    return second ? [[first, second]] : [];
  });

  const worthwhile: PlainLeg[][] = [];
  for (const journey of [...direct, ...changes].sort(byArrival)) {
    const matched = worthwhile.some(
      (other) =>
        departureOf(other) >= departureOf(journey) &&
        arrivalOf(other) <= arrivalOf(journey),
    );
    if (journey.length === 1 || !matched) worthwhile.push(journey);
  }
  const five = worthwhile.slice(0, 5);
  if (direct[0] && !five.includes(direct[0])) five[4] = direct[0];

  const exists = (wanted: ((leg: PlainLeg) => boolean)[]) => {
    const [firsts, seconds] = wanted.map((matches) => legs.filter(matches));
    return firsts.some((a) => seconds?.some((b) => canChange(a, b)) ?? true);
  };
  return { five, exists };
}
