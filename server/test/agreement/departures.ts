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
import { lineKey, pickDate, pickTime, type Pair } from './pair';
import { momentOf, serviceDayStart, wallClock } from './plain/clock';
import type { PlainDeparture } from './plain/schedule';
import { groupBy } from './plain/tables';

type Listed = ReturnType<typeof fromProduct>;

const fromProduct = (each: Departure) => ({
  at: each.at,
  stopId: each.stop.id,
  line: lineKey(each.group.line),
  headsign: each.group.headsign,
  direction: String(each.group.direction),
  label: each.group.line.label,
  serviceDate: each.serviceDate,
  approximate: each.approximate,
  first: each.first,
  last: each.last,
  lastOfLine: each.lastOfLine,
});

const sighting = (row: Pick<Listed, 'at' | 'stopId' | 'line' | 'headsign'>) =>
  `${row.at} ${row.stopId} ${row.line} ${row.headsign}`;
const identity = (row: Listed) => `${sighting(row)} ${row.direction}`;
const directionOf = (row: Listed) => `${row.line} ${row.direction}`;
const groupOf = (row: Listed) => `${directionOf(row)} ${row.headsign}`;
const text = (row: Listed) =>
  `${identity(row)} ${row.label} ${row.serviceDate} approximate=${row.approximate} first=${row.first} last=${row.last} lastOfLine=${row.lastOfLine}`;

/**
 * A service day as the rules want it. Where the feed's direction is in doubt, the
 * one that the compiler inferred stands in for it.
 */
function expectedDay(plain: PlainDeparture[], actual: Listed[]) {
  const inferred = groupBy(actual, sighting);
  const rows = plain
    .flatMap(({ trip, ...each }) => {
      const row = { ...each, line: trip.line.key, label: trip.line.label };
      const directions = trip.direction
        ? [trip]
        : (inferred.get(sighting(row)) ?? [trip]);
      return directions.map(
        ({ direction }) => ({ ...row, direction }) as Listed,
      );
    })
    .sort((a, b) => a.at - b.at);
  for (const group of groupBy(rows, groupOf).values()) {
    for (const row of group) {
      row.first = row.at === group[0].at;
      row.last = row.at === group.at(-1)!.at;
    }
  }
  for (const directionId of groupBy(rows, directionOf).values()) {
    for (const row of directionId)
      row.lastOfLine = row.at === directionId.at(-1)!.at;
  }
  return rows;
}

/** Each departure must show once, as any one of the trips that repeat it. */
function differences(actual: Listed[], expected: Listed[]) {
  const wanted = groupBy(expected, identity);
  const faults: string[] = [];
  actual.forEach((row, i) => {
    const choices = wanted.get(identity(row))?.map(text) ?? [];
    wanted.delete(identity(row));
    if (!choices.includes(text(row))) {
      faults.push(`listed ${text(row)}; wanted ${choices[0] ?? 'nothing'}`);
    }
    if (i > 0 && row.at < actual[i - 1].at) faults.push('out of order');
  });
  for (const [row] of wanted.values()) faults.push(`missing ${text(row)}`);
  return faults;
}

export interface Question {
  /** A boarding point's or a station's. */
  id: string;
  mode?: Mode;
  date: string;
  time: string;
}

/** Asks for the whole day and from the time; gives how many rows agreed. */
export async function expectSameDepartures(pair: Pair, question: Question) {
  const { timetable, plain } = pair;
  const { id, mode, time } = question;
  // Where clocks skip a date's last hour, a time in it is on the next date.
  const from = momentOf(plain.timezone, question.date, time);
  const date = wallClock(plain.timezone, from).slice(0, 10);
  const stopCalls = await loadStopCalls(
    timetable,
    (await findStops(timetable, id))!,
    mode,
  );
  const stopIds = plain.visits.has(id)
    ? [id]
    : pair.stations
        .find(({ station }) => station.id === id)!
        .stops.map((stop) => stop.id);

  const faults = [
    ...groupBy(
      groupsLeaving(stopCalls, stopCalls.stops),
      ({ line, headsign, via }) => `${lineKey(line)} ${headsign} via ${via}`,
    ),
  ]
    .filter(([, groups]) => groups.length > 1)
    .map(([reading]) => `two groups read ${reading}`);
  const expected = plain.serviceDatesAround(date).flatMap((serviceDate) => {
    const day = serviceDayDepartures(stopCalls, dayOf(serviceDate));
    const actual = day.map(fromProduct);
    const calls = plain
      .serviceDay(stopIds, serviceDate)
      .filter(({ trip }) => !mode || trip.line.mode === mode);
    const rows = expectedDay(calls, actual);
    if (serviceDate === date) faults.push(...differences(actual, rows));
    return rows;
  });

  const moment = timetable.zone.instantOf({
    date: question.date,
    minutes: parseClock(time)!,
  });
  const listed = stopSchedule(stopCalls, moment).departures;
  const wanted = expected.filter(plain.listedFrom(date, from));
  faults.push(...differences(listed.map(fromProduct), wanted));
  expect({ question, faults: faults.slice(0, 4) }).toEqual({
    question,
    faults: [],
  });
  if (listed[0]) await expectSameTrip(pair, stopCalls, listed[0]);
  return listed.length;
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
          i > 0 ? start + shift + arrival : 0,
          i < all.length - 1 ? start + shift + departure : 0,
        ])
        .join(' '),
    );
  expect(candidates).toContain(
    trip!.stopTimes
      .map(({ stop, arrival, departure }, i, all) => [
        stop.id,
        i > 0 ? arrival : 0,
        i < all.length - 1 ? departure : 0,
      ])
      .join(' '),
  );
  expect(trip!.stopTimes[trip!.boardingIndex].departure).toBe(each.at);
}

/** A boarding point or, where all of it was read, its station in one mode. */
export function pickQuestion(pair: Pair, random: Random): Question {
  const stopId = random.pick([...pair.known]);
  const { station, stops } = pair.stationOf.get(stopId)!;
  const whole =
    random.below(2) === 0 && stops.every(({ id }) => pair.known.has(id));
  return {
    id: whole ? station.id : stopId,
    mode: whole ? random.pick(station.modes) : undefined,
    date: pickDate(pair, stopId, random),
    time: pickTime(random),
  };
}
