import { PlainChanges } from './changes';
import { momentOf, serviceDayStart, shiftDate } from './clock';
import { continuationsOf } from './continuations';
import {
  readFeed,
  runsOn,
  type FeedSource,
  type PlainCall,
  type PlainTrip,
} from './feed';
import type { Boarding } from './groups';
import { groupBy } from './lists';
import { PlainNetwork } from './network';
import { allowsChange } from './transfers';

export interface PlainDeparture {
  at: number;
  serviceDate: string;
  stopId: string;
  boarding: Boarding;
  approximate: boolean;
  /** Seconds that a frequency adds to the times of the trip. */
  shift: number;
  trip: PlainTrip;
  call: PlainCall;
}

interface Visit {
  trip: PlainTrip;
  call: PlainCall;
  boarding: Boarding;
}

/** The calls of one pattern's trips, which share their boardings. */
function visitsOf(trips: PlainTrip[]) {
  const boardings = new Map<string, Boarding>();
  return trips.flatMap((trip) =>
    trip.calls.map((call, position): Visit => {
      const givenHeadsign = call.headsign || trip.headsign;
      const key = `${position} ${givenHeadsign}`;
      if (!boardings.has(key)) {
        boardings.set(key, { pattern: trip.pattern, position, givenHeadsign });
      }
      return { trip, call, boarding: boardings.get(key)! };
    }),
  );
}

export class PlainSchedule {
  readonly timezone: string;
  readonly network: PlainNetwork;
  readonly changes: PlainChanges;
  readonly continuations: ReturnType<typeof continuationsOf>;
  /** Those whose times were read. */
  readonly trips: PlainTrip[];
  /** The calls at each stop that has any, by stop id. */
  readonly visits: Map<string, Visit[]>;
  /** How many days apart a service date and a time on it can lie. */
  private readonly reach: number;

  constructor(sources: FeedSource[]) {
    const feeds = sources.map(readFeed);
    this.timezone = feeds[0].timezone;
    this.trips = feeds.flatMap((feed) => feed.trips);
    const transfers = feeds.flatMap((feed) => feed.transfers);
    this.network = new PlainNetwork(
      feeds.flatMap((feed) => feed.patterns),
      transfers
        .filter(allowsChange)
        .map(({ from, to }) => [from.place!, to.place!]),
    );
    this.changes = new PlainChanges(this.network, transfers);
    this.continuations = continuationsOf(this.trips, this.network, transfers);
    this.visits = groupBy(
      [...groupBy(this.trips, (trip) => trip.pattern).values()].flatMap(
        visitsOf,
      ),
      ({ call }) => call.stop.id,
    );
    const latest = this.trips
      .flatMap(({ calls, runs }) =>
        runs.map((run) => run.shift + calls.at(-1)!.departure),
      )
      .reduce((a, b) => Math.max(a, b), 0);
    this.reach = Math.ceil(latest / 86_400) + 1;
  }

  /** Every service date that could have a time on this date. */
  serviceDatesAround(date: string) {
    return Array.from({ length: this.reach + 2 }, (_, i) =>
      shiftDate(date, i - this.reach),
    );
  }

  /** Every call at these stops at which riders can board, on any date. */
  boardable(stopIds: string[]) {
    return stopIds
      .flatMap((id) => this.visits.get(id) ?? [])
      .filter(({ call }) => call.canBoard);
  }

  /** Every departure of a service day, repeats included. */
  serviceDay(stopIds: string[], serviceDate: string): PlainDeparture[] {
    const start = serviceDayStart(this.timezone, serviceDate);
    return this.boardable(stopIds)
      .filter(({ trip }) => runsOn(trip, serviceDate))
      .flatMap(({ trip, call, boarding }) =>
        trip.runs.map((run) => ({
          at: start + run.shift + call.departure,
          serviceDate,
          stopId: call.stop.id,
          boarding,
          approximate: call.interpolated || call.estimated || run.inexact,
          call,
          shift: run.shift,
          trip,
        })),
      );
  }

  /** Whether a departure belongs on the list asked for from a moment of a date. */
  listedFrom(date: string, from: number) {
    const end = momentOf(this.timezone, shiftDate(date, 1), '00:00');
    return ({ at, serviceDate }: { at: number; serviceDate: string }) =>
      at >= from && (serviceDate === date || at < end);
  }
}
