// What both engines are asked. It imports nothing but the timetable.
import type { Point } from '@offline-transit/timetable/geo';
import * as q from '@offline-transit/timetable/queries';
import {
  streetTiles,
  walkToStop,
  type Streets,
} from '@offline-transit/timetable/streets';
import { dayOf } from '@offline-transit/timetable/time';

/** A rider at a station and an instant, with another station in mind. */
export interface Situation {
  from: string;
  to: string;
  at: number;
  typed: string[];
  position: Point;
}

export type Ask = (kind: string, question: () => unknown) => Promise<void>;

interface Place {
  timetable: q.Timetable;
  station: q.Station;
  mode: q.Mode;
  date: string;
}

async function askAtStop(ask: Ask, place: Place, { at }: Situation) {
  const { timetable, station, date } = place;
  const stops = await q.stopsOf(timetable, station);
  const calls = await q.loadStopCalls(timetable, { station, stops });
  await ask('departures', () => q.stopSchedule(calls, at));
  await ask('first and last', () => q.stopSchedule(calls, date));
  await ask('unusual day', () => q.unusualDay(calls, date));

  const day = q.serviceDayDepartures(calls, dayOf(date));
  const next = day.find((departure) => departure.at >= at) ?? day[0];
  const trip = next && (await q.findTrip(timetable, next.tripId, date));
  if (!trip) return;
  await ask('trip', () => trip);
  await ask('trip path', () =>
    q.legPath(timetable, q.legTo(trip, trip.stopTimes.length - 1)),
  );
  await ask('trip rematch', () => q.rematchTrip(timetable, trip));
}

async function askOfLine(ask: Ask, place: Place, { at }: Situation) {
  const { timetable, station, mode } = place;
  const line = station.lines[0]!;
  const patterns = await q.loadLinePatterns(timetable, line);
  await ask('line search', () => q.filterLines(timetable, mode, line.longName));
  await ask('line', () =>
    patterns.directions.map((way) => [way, q.lineDay(patterns, way, at)]),
  );
}

async function askOnFoot(
  ask: Ask,
  { timetable, mode }: Place,
  { position, at }: Situation,
  streets: Streets | null,
) {
  const nearest = await q.nearestStations(timetable, position, mode, { at });
  await ask('nearest', () => nearest);
  if (!streets) return;
  for (const { stop } of nearest.slice(0, 2)) {
    await ask('walk', () => walkToStop(timetable, streets, position, stop));
  }
  const { lat, lon } = position;
  const view = { south: lat, north: lat, west: lon, east: lon };
  await ask('streets', () => streetTiles(streets, view, 1));
}

async function askTheRouter(ask: Ask, place: Place, situation: Situation) {
  const { timetable, station: from, date } = place;
  const to = (await q.findStation(timetable, situation.to))!;
  const ends = { from, to, mode: 'all' } as const;
  const leaving = { ...ends, leavingAt: situation.at };
  const list = await q.planJourneys(timetable, leaving);
  const others = await q.otherWays(timetable, leaving, list.journeys);
  await ask('journeys', () => list.journeys);
  await ask('other ways', () => others.journeys);
  const plan = async (time: q.JourneyTime) =>
    (await q.planJourneys(timetable, { ...ends, ...time })).journeys;
  await ask('arrive by', () => plan({ arrivingBy: situation.at }));
  await ask('last trip', () => plan({ lastOn: date }));

  const journey = others.journeys[0] ?? list.journeys[0];
  if (!journey) return;
  await ask('journey rematch', () =>
    q.rematchLegs(timetable, journey.legs.map(q.legRef)),
  );
}

export async function askAll(
  ask: Ask,
  timetable: q.Timetable,
  streets: Streets | null,
  situation: Situation,
) {
  const station = (await q.findStation(timetable, situation.from))!;
  const mode = station.modes[0]!;
  const { date } = timetable.zone.wallTime(situation.at);
  const place = { timetable, station, mode, date };
  for (const text of situation.typed) {
    await ask('search', () =>
      q.stationsMatching(timetable, { mode, text, limit: 20 }),
    );
  }
  await askAtStop(ask, place, situation);
  await askOfLine(ask, place, situation);
  await askOnFoot(ask, place, situation, streets);
  await askTheRouter(ask, place, situation);
}
