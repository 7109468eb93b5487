import { planJourneys, type Leg } from '@offline-transit/timetable/queries';
import { parseClock } from '@offline-transit/timetable/time';
import type { Random } from '../support/random';
import { lineKey, pickDate, pickTime, type Pair } from './pair';
import {
  arrivalOf,
  bruteForceJourneys,
  departureOf,
  type PlainLeg,
} from './plain/journeys';

const sameLeg = (leg: Leg) => (plain: PlainLeg) =>
  plain.departure === leg.departure &&
  plain.arrival === leg.arrival &&
  plain.from.id === leg.from.stop.id &&
  plain.to.id === leg.to.stop.id &&
  plain.trip.line.key === lineKey(leg.trip.line);

/** Plans between two stations of one mode; gives the journeys that agreed. */
export async function expectSameJourneys(
  pair: Pair,
  random: Random,
  when?: { date: string; time: string },
) {
  const { timetable, product, plain } = pair;
  const origin = random.pick(plain.trips);
  const { mode } = origin.line;
  const target = random.pick(plain.trips.filter((t) => t.line.mode === mode));
  const [fromId, toId] = [origin, target].map(
    ({ calls }) => random.pick(calls).stop.id,
  );
  const [from, to] = [fromId, toId].map(
    (id) => plain.network.stationOf(id).key,
  );
  if (from === to) return [];
  const { date, time } = when ?? {
    date: pickDate(pair, fromId, random),
    time: random.pick([pickTime(random), '08:00', '23:30']),
  };

  const question = { from, to, mode, date, time };
  const { five, exists } = bruteForceJourneys(plain, question);
  const { journeys } = await planJourneys(timetable, {
    from: product.byStopId.get(fromId)!.station,
    to: product.byStopId.get(toId)!.station,
    mode,
    leavingAt: timetable.zone.instantOf({ date, minutes: parseClock(time)! }),
  });
  expect({
    question,
    journeys: journeys.map(({ legs, departure, arrival }) => ({
      departure,
      arrival,
      legs: legs.length,
      ends: [legs[0].from, legs.at(-1)!.to].map(({ stop }) =>
        product.keyOf(stop.station),
      ),
      possible: exists(legs.map(sameLeg)),
    })),
  }).toEqual({
    question,
    journeys: five.map((legs) => ({
      departure: departureOf(legs),
      arrival: arrivalOf(legs),
      legs: legs.length,
      ends: [from, to],
      possible: true,
    })),
  });
  return journeys;
}
