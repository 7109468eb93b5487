import { serviceDayStart, shiftDate } from './clock';
import { runsOn, type PlainTrip } from './feed';
import { remembered } from './lists';
import type { PlainSchedule } from './schedule';
import type { PlainStop } from './stops';

/** More than the times of a trip ever run backwards. */
const SLIP = 900;

/** A first and a last instant. */
export type Span = [number, number];

/** One vehicle making a trip on one service day. */
export interface Run {
  trip: PlainTrip;
  date: string;
  shift: number;
  /** The instant that the trip's times count from. */
  zero: number;
}

/** A run at one of its calls. */
export interface Moment {
  run: Run;
  position: number;
  trip: PlainTrip;
  stop: PlainStop;
  at: number;
}

export function moment(
  run: Run,
  position: number,
  kind: 'arrival' | 'departure',
): Moment {
  const { trip, zero } = run;
  const call = trip.calls[position];
  return { run, position, trip, stop: call.stop, at: zero + call[kind] };
}

export const picksUp = ({ trip, position }: Moment) =>
  trip.calls[position].canBoard;

/** What runs in a mode on some service days. */
export function serviceOf(
  schedule: PlainSchedule,
  mode: string,
  dates: string[],
) {
  const starts = dates.map((date) => serviceDayStart(schedule.timezone, date));
  const runsOf = remembered((trip: PlainTrip) => {
    const runs: Run[] = [];
    if (mode !== 'all' && trip.line.mode !== mode) return runs;
    dates.forEach((date, i) => {
      if (!runsOn(trip, date)) return;
      for (const { shift } of trip.runs) {
        runs.push({ trip, date, shift, zero: starts[i] + shift });
      }
    });
    return runs;
  });

  /** Each time in a span that one of some trips leaves a stop. */
  function departures(trips: Iterable<PlainTrip>, [from, until]: Span) {
    const found: Moment[] = [];
    for (const trip of trips) {
      const { calls } = trip;
      for (const run of runsOf(trip)) {
        if (run.zero + calls[0].departure - SLIP > until) continue;
        if (run.zero + calls.at(-1)!.departure + SLIP < from) continue;
        for (let position = 0; position < calls.length; position++) {
          const on = moment(run, position, 'departure');
          if (on.at >= from && on.at <= until) found.push(on);
        }
      }
    }
    return found;
  }

  function leaving(stop: PlainStop, span: Span) {
    const trips = schedule.visits.get(stop.id)!.map(({ trip }) => trip);
    return departures(new Set(trips), span).filter((on) => on.stop === stop);
  }

  /** The runs that a run goes on as, with its riders aboard. */
  const onward = remembered((run: Run) => {
    const { at } = moment(run, run.trip.calls.length - 1, 'arrival');
    return schedule
      .continuations(run.trip, run.shift)
      .flatMap(({ trip, shift, days }) =>
        runsOf(trip).filter(
          (next) =>
            next.shift === shift && next.date === shiftDate(run.date, days),
        ),
      )
      .filter((next) => moment(next, 0, 'departure').at >= at);
  });

  return { departures, leaving, onward };
}

export type Service = ReturnType<typeof serviceOf>;
