import { isApproximate, tripId } from '../network/pattern';
import type { Station } from '../network/station';
import { coverageOf, type Coverage } from '../calendar/coverage';
import { dayOf, type Instant, type IsoDate } from '../time/dates';
import type {
  DirectionPattern,
  LineDirection,
  LinePatterns,
} from './line-patterns';

export interface TripSummary {
  tripId: string;
  serviceDate: IsoDate;
  from: Station;
  to: Station;
  departure: Instant;
  arrival: Instant;
  approximate: boolean;
}

export interface LineStop {
  station: Station;
  /** The share of the date's trips that call here, from 0 to 1. */
  share: number;
  /** Some trip goes from here straight to the next stop of the list. */
  leadsToNext: boolean;
  /** Where the stop above is on another branch: the one that trips come from. */
  branchesFrom: Station | null;
  /** Where the stop below is on another branch: the one that trips go on to. */
  continuesTo: Station | null;
}

export interface LineDay {
  coverage: Coverage;
  tripCount: number;
  first: TripSummary | undefined;
  last: TripSummary | undefined;
  stops: LineStop[];
}

/** One direction of a line on one service day. */
export function lineDay(
  linePatterns: LinePatterns,
  direction: LineDirection,
  date: IsoDate,
): LineDay {
  const serviceDay = linePatterns.timetable.zone.serviceDay(dayOf(date));
  const calling = direction.stations.map(() => 0);
  const trips: TripSummary[] = [];
  for (const pattern of direction.patterns) {
    const { boarding, path } = pattern;
    if (!boarding) continue;
    const running = pattern.trips.runningOn(serviceDay);
    for (const index of path) calling[index]! += running.length;
    for (const trip of running) {
      const departure = trip.departure(boarding);
      trips.push({
        tripId: tripId(boarding, departure - serviceDay.start),
        serviceDate: date,
        from: direction.stations[path[boarding.position]!]!,
        to: direction.stations[path.at(-1)!]!,
        departure,
        arrival: trip.arrival(pattern.end),
        approximate: isApproximate(trip, boarding),
      });
    }
  }
  trips.sort((a, b) => a.departure - b.departure || a.arrival - b.arrival);
  return {
    coverage: coverageOf(linePatterns.feeds, date),
    tripCount: trips.length,
    first: trips[0],
    last: trips.at(-1),
    stops: linkStops(direction).map((stop, index) => ({
      ...stop,
      share: trips.length === 0 ? 0 : calling[index]! / trips.length,
    })),
  };
}

function linkStops({
  stations,
  patterns,
}: LineDirection): Omit<LineStop, 'share'>[] {
  const after = neighbours(patterns, 1);
  const before = neighbours(patterns, -1);
  const elsewhere = (
    links: number[] | undefined,
    adjacent: number,
  ): Station | null =>
    links && !links.includes(adjacent) ? stations[links[0]!]! : null;
  return stations.map((station, index) => ({
    station,
    leadsToNext: after.get(index)?.includes(index + 1) ?? false,
    branchesFrom: elsewhere(before.get(index), index - 1),
    continuesTo: elsewhere(after.get(index), index + 1),
  }));
}

/** For each stop, those one step on or back, the busiest pattern's first. */
function neighbours(
  patterns: readonly DirectionPattern[],
  step: 1 | -1,
): Map<number, number[]> {
  const links = new Map<number, number[]>();
  for (const { path } of patterns) {
    path.forEach((index, at) => {
      const other = path[at + step];
      const known = links.get(index) ?? [];
      if (other === undefined || known.includes(other)) return;
      links.set(index, [...known, other]);
    });
  }
  return links;
}
