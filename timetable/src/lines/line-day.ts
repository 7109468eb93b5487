import { memoize } from 'es-toolkit/function/memoize';
import {
  listedCoverage,
  type ListedCoverage,
} from '../calendar/listed-coverage';
import { dayOfWhen, tonight, type Ends, type When } from '../calendar/tonight';
import { unusualDepartures, type UnusualDay } from '../departures/unusual-day';
import { isApproximate, tripId } from '../network/pattern';
import type { Station } from '../network/station';
import {
  dateOf,
  startOfMinute,
  type Day,
  type Instant,
  type IsoDate,
} from '../time/dates';
import type { ServiceDay } from '../time/zone';
import { linkStations, type LinkedStation } from './branches';
import type { LineDirection, LinePatterns } from './line-patterns';

export interface TripSummary {
  tripId: string;
  serviceDate: IsoDate;
  /** An index into the header's feeds. */
  feed: number;
  from: Station;
  to: Station;
  /** When it leaves `from`. */
  at: Instant;
  arrival: Instant;
  approximate: boolean;
  /** The indexes into its direction's `stations` that it calls at. */
  path: number[];
}

export interface LineStop extends LinkedStation {
  /** Of the date's trips and `remaining`, the share that call here. */
  share: number;
}

export interface LineDay {
  coverage: ListedCoverage;
  /** Of the date's own trips and `remaining`. */
  tripCount: number;
  /** The date's own, whichever day is running. */
  first: TripSummary | undefined;
  last: TripSummary | undefined;
  ends: Ends<TripSummary>;
  /** The trips of the night before that are still to leave. */
  remaining: TripSummary[];
  unusual: UnusualDay | undefined;
  stops: LineStop[];
}

/** In time order. */
function tripsOf(
  { patterns, stations }: LineDirection,
  serviceDay: ServiceDay,
): TripSummary[] {
  return patterns
    .flatMap(({ trips, boarding, end, path }) => {
      if (!boarding) return [];
      return trips.runningOn(serviceDay).map((trip) => ({
        tripId: tripId(boarding, trip.departure(boarding) - serviceDay.start),
        serviceDate: serviceDay.date,
        feed: boarding.pattern.feed,
        from: stations[path[boarding.position]!]!,
        to: stations[path.at(-1)!]!,
        at: trip.departure(boarding),
        arrival: trip.arrival(end),
        approximate: isApproximate(trip, boarding),
        path,
      }));
    })
    .sort((a, b) => a.at - b.at || a.arrival - b.arrival);
}

/** One direction of a line on a date, with the night that runs into it. */
export function lineDay(
  { timetable, feeds }: LinePatterns,
  direction: LineDirection,
  when: When,
): LineDay {
  const { zone, header } = timetable;
  const tripsOn = memoize((day: Day) =>
    tripsOf(direction, zone.serviceDay(day)),
  );
  const day = dayOfWhen(zone, when);
  const date = dateOf(day);
  const own = tripsOn(day);
  const ends = tonight(timetable, when, tripsOn);
  const remaining =
    ends.overnight && typeof when !== 'string'
      ? tripsOn(ends.day).filter(({ at }) => at >= startOfMinute(when))
      : [];
  const coverage = listedCoverage(header, feeds, date, remaining);
  const trips = [...remaining, ...own];
  const calling = direction.stations.map(() => 0);
  for (const { path } of trips) for (const index of path) calling[index]!++;
  const boardings = direction.patterns.flatMap(({ boarding }, slot) =>
    boarding ? { call: boarding, slot } : [],
  );
  return {
    coverage,
    tripCount: trips.length,
    first: own[0],
    last: own.at(-1),
    ends,
    remaining,
    unusual: coverage.covered
      ? unusualDepartures({ timetable, feeds, boardings }, date)
      : undefined,
    stops: linkStations(direction).map((stop, index) => ({
      ...stop,
      share: calling[index]! / (trips.length || 1),
    })),
  };
}
