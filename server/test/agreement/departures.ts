import {
  findStops,
  findTrip,
  groupsLeaving,
  loadStopCalls,
  serviceDayDepartures,
  stopSchedule,
  type Departure,
  type Mode,
  type StopCalls,
} from '@offline-transit/timetable/queries';
import { dayOf, parseClock } from '@offline-transit/timetable/time';
import type { Random } from '../support/random';
import { faultsOfLists, type DepartureList } from './departure-lists';
import { lineKey, pickDate, pickTime, type Pair } from './pair';
import { momentOf, serviceDayStart, wallClock } from './plain/clock';
import type { PlainTrip } from './plain/feed';
import { groupBy } from './plain/lists';
import type { PlainDeparture } from './plain/schedule';

export interface Question {
  stopId: string;
  /** Asks for the stop's whole station, in this mode. */
  mode?: Mode;
  date: string;
  time: string;
}

/** Asks for the whole day and from the time; gives how many rows agreed. */
export async function expectSameDepartures(pair: Pair, question: Question) {
  const { timetable, product, plain } = pair;
  const { stopId, mode, time } = question;
  // Where clocks skip a date's last hour, a time in it is on the next date.
  const from = momentOf(plain.timezone, question.date, time);
  const date = wallClock(plain.timezone, from).slice(0, 10);
  const id = mode ? product.byStopId.get(stopId)!.station.id : stopId;
  const stopCalls = await loadStopCalls(
    timetable,
    (await findStops(timetable, id))!,
    mode,
  );
  const stopIds = mode
    ? plain.network.stationOf(stopId).stops.map((stop) => stop.id)
    : [stopId];
  const inMode = ({ trip }: { trip: PlainTrip }) =>
    !mode || trip.line.mode === mode;

  const faults = [
    ...groupBy(
      groupsLeaving(stopCalls, stopCalls.stops),
      ({ line, headsign, via }) => `${lineKey(line)} ${headsign} via ${via}`,
    ),
  ]
    .filter(([, groups]) => groups.length > 1)
    .map(([reading]) => `two groups read ${reading}`);
  const moment = timetable.zone.instantOf({
    date: question.date,
    minutes: parseClock(time)!,
  });
  const listed = stopSchedule(stopCalls, moment).departures;
  const lists: DepartureList[] = [
    {
      actual: serviceDayDepartures(stopCalls, dayOf(date)),
      holds: ({ serviceDate }) => serviceDate === date,
    },
    { actual: listed, holds: plain.listedFrom(date, from) },
  ];
  const visits = plain.boardable(stopIds).filter(inMode);
  faults.push(
    ...faultsOfLists(lists, {
      network: plain.network,
      boardings: [...new Set(visits.map(({ boarding }) => boarding))],
      departures: plain
        .serviceDatesAround(date)
        .flatMap((serviceDate) => plain.serviceDay(stopIds, serviceDate))
        .filter(inMode),
    }),
  );
  expect({ question, faults: faults.slice(0, 4) }).toEqual({
    question,
    faults: [],
  });
  expectSameVehicles(lists[0].actual, plain.serviceDay(stopIds, date));
  if (listed[0]) await expectSameTrip(pair, stopCalls, listed[0]);
  return listed.length;
}

const PICKUPS = { 0: 'regular', 2: 'phone', 3: 'driver' };

/** Each departure has the name, access and pickup of a trip that makes it. */
function expectSameVehicles(
  actual: readonly Departure[],
  plain: PlainDeparture[],
) {
  const allowed = new Set(
    plain.map(({ at, stopId, trip, call }) =>
      [
        at,
        stopId,
        trip.line.key,
        trip.name,
        trip.wheelchair,
        PICKUPS[call.pickupType],
      ].join(),
    ),
  );
  const shown = actual.map(
    ({ at, stop, group, tripName, wheelchair, pickup }) =>
      [at, stop.id, lineKey(group.line), tripName, wheelchair, pickup].join(),
  );
  expect(shown.filter((each) => !allowed.has(each))).toEqual([]);
}

/** The trip behind a departure is one that the feed has, call for call. */
async function expectSameTrip(
  { plain }: Pair,
  stopCalls: StopCalls,
  each: Departure,
) {
  const trip = await findTrip(
    stopCalls.timetable,
    each.tripId,
    each.serviceDate,
  );
  const start = serviceDayStart(plain.timezone, each.serviceDate);
  const candidates = plain
    .serviceDay([each.stop.id], each.serviceDate)
    .filter(({ at }) => at === each.at)
    .map(({ trip, shift }) =>
      trip.calls
        .map(({ stop, arrival, departure }, i, all) => [
          stop.id,
          trip.name,
          trip.wheelchair,
          i > 0 ? start + shift + arrival : 0,
          i < all.length - 1 ? start + shift + departure : 0,
        ])
        .join(' '),
    );
  expect(candidates).toContain(
    trip!.stopTimes
      .map(({ stop, arrival, departure }, i, all) => [
        stop.id,
        trip!.name,
        trip!.wheelchair,
        i > 0 ? arrival : 0,
        i < all.length - 1 ? departure : 0,
      ])
      .join(' '),
  );
  expect(trip!.stopTimes[trip!.boardingIndex].departure).toBe(each.at);
}

/** A stop or, where all of it was read, its station in one mode. */
export function pickQuestion(pair: Pair, random: Random): Question {
  const stopId = random.pick([...pair.known]);
  const { network } = pair.plain;
  const { stops } = network.stationOf(stopId);
  const lines = stops.flatMap((stop) => network.linesAt(stop));
  const modes = [...new Set(lines.map(({ mode }) => mode))];
  const whole =
    random.below(2) === 0 && stops.every(({ id }) => pair.known.has(id));
  return {
    stopId,
    mode: whole ? random.pick(modes) : undefined,
    date: pickDate(pair, stopId, random),
    time: pickTime(random),
  };
}
