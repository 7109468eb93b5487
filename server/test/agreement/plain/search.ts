import { metresApart, SHORTEST_CHANGE, walkSeconds } from './changes';
import { groupBy, remembered } from './lists';
import {
  moment,
  picksUp,
  type Moment,
  type Run,
  type Service,
  type Span,
} from './runs';
import type { PlainSchedule } from './schedule';
import type { PlainStation } from './stations';
import type { PlainStop } from './stops';

export interface PlainSearch {
  schedule: PlainSchedule;
  service: Service;
  from: PlainStation;
  to: PlainStation;
  maxChanges: number;
  maxWalk: number;
  /** A whole journey lies in it. */
  span: Span;
  /** Whether it may be listed. One that may not can still beat another. */
  inTime: (journey: { departure: number; arrival: number }) => boolean;
}

export interface Outcome {
  departure: number;
  arrival: number;
  changes: number;
  /** Where the rider first gets on, and last gets off. */
  on: Moment;
  off: Moment;
}

export const within = (at: number, [from, until]: Span) =>
  from <= at && at <= until;

/** The stops at which a journey can start or end, with the metres to walk. */
export function stopsAround(search: PlainSearch, end: 'from' | 'to') {
  const { schedule, maxWalk, from, to } = search;
  const own = search[end].stops;
  const found = new Map(own.map((stop) => [stop, 0]));
  if (maxWalk === 0) return found;
  for (const stop of own.flatMap(schedule.changes.reachWith(maxWalk))) {
    if (from.stops.includes(stop) || to.stops.includes(stop)) continue;
    const metres = Math.min(...own.map((each) => metresApart(each, stop)));
    if (metres <= maxWalk) found.set(stop, metres);
  }
  return found;
}

/** Every first boarding, with when the rider sets out for it: latest first. */
export function startsOf(search: PlainSearch) {
  const [from, until] = search.span;
  return [...stopsAround(search, 'from')]
    .flatMap(([stop, metres]) => {
      const walk = walkSeconds(metres);
      return search.service
        .leaving(stop, [from + walk, until + walk])
        .filter(picksUp)
        .map((on) => ({ on, departure: on.at - walk }));
    })
    .sort((a, b) => b.departure - a.departure);
}

/**
 * Boards every vehicle that can be boarded, gets off at every stop, and boards
 * everything again, bar at the two stations asked for. It knows no patterns, and assumes no order among trips.
 *
 * Starts are tried latest first. So whatever was ridden or boarded before,
 * after as many changes, led to the same arrivals from a start at least as
 * late, and is not tried again. Nothing else is left out.
 */
export function everyJourney(search: PlainSearch) {
  const { schedule, service, maxChanges, span } = search;
  const reach = schedule.changes.reachWith(search.maxWalk);
  const ends = stopsAround(search, 'to');
  const atAnEnd = new Set([...search.from.stops, ...search.to.stops]);
  const boardings = groupBy(
    service.departures(schedule.trips, span).filter(picksUp),
    ({ stop }) => stop,
  );
  for (const each of boardings.values()) each.sort((a, b) => a.at - b.at);
  const afterChanges = Array.from({ length: maxChanges + 1 }, () => ({
    riddenFrom: new Map<Run, number>(),
    unboarded: remembered(
      (stop: PlainStop) => boardings.get(stop)?.slice() ?? [],
    ),
  }));
  const outcomes: Outcome[] = [];
  let start: { on: Moment; departure: number };

  function ride(run: Run, from: number, changes: number) {
    const { riddenFrom } = afterChanges[changes];
    const until = riddenFrom.get(run) ?? run.trip.calls.length - 1;
    if (riddenFrom.has(run) && until <= from) return;
    riddenFrom.set(run, from);
    for (let position = from + 1; position <= until; position++) {
      if (!run.trip.calls[position].canAlight) continue;
      const off = moment(run, position, 'arrival');
      if (ends.has(off.stop)) finish(off, changes);
      if (changes < maxChanges) change(off, changes + 1);
    }
    for (const next of service.onward(run)) ride(next, 0, changes);
  }

  function finish(off: Moment, changes: number) {
    const arrival = off.at + walkSeconds(ends.get(off.stop)!);
    if (!within(arrival, span)) return;
    outcomes.push({ ...start, off, arrival, changes });
  }

  function change(off: Moment, changes: number) {
    if (atAnEnd.has(off.stop)) return;
    for (const stop of reach(off.stop)) {
      if (atAnEnd.has(stop)) continue;
      const waiting = afterChanges[changes].unboarded(stop);
      for (let i = waiting.length - 1; i >= 0; i--) {
        const on = waiting[i];
        if (on.at < off.at + SHORTEST_CHANGE) break;
        if (on.at < off.at + schedule.changes.seconds(off, on)) continue;
        waiting.splice(i, 1);
        ride(on.run, on.position, changes);
      }
    }
  }

  for (start of startsOf(search)) ride(start.on.run, start.on.position, 0);
  return outcomes;
}

/** Every way from one station to the other with no change and no walk. */
export function everyDirectRide(search: PlainSearch) {
  const rides: (Outcome & { runs: Run[] })[] = [];
  for (const { on, departure } of startsOf({ ...search, maxWalk: 0 })) {
    const ride = (runs: Run[], from: number) => {
      const run = runs.at(-1)!;
      run.trip.calls.forEach(({ stop, canAlight }, position) => {
        if (position <= from || !canAlight) return;
        const off = moment(run, position, 'arrival');
        if (search.to.stops.includes(stop) && within(off.at, search.span)) {
          rides.push({ departure, arrival: off.at, changes: 0, on, off, runs });
        }
      });
      for (const next of search.service.onward(run)) ride([...runs, next], 0);
    };
    ride([on.run], on.position);
  }
  return rides;
}
