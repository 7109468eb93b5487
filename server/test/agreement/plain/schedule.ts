import { momentOf, serviceDayStart, shiftDate } from './clock';
import {
  readFeed,
  runsOn,
  type FeedSource,
  type PlainCall,
  type PlainTrip,
} from './feed';
import { groupBy } from './tables';

export interface PlainDeparture {
  at: number;
  serviceDate: string;
  stopId: string;
  headsign: string;
  approximate: boolean;
  /** Seconds that a frequency adds to the times of the trip. */
  shift: number;
  trip: PlainTrip;
}

const ONLY_A_DIRECTION =
  /^((in|out)bound|(north|south|east|west)(bound)?|nord|sud|est|ouest)$/i;

export class PlainSchedule {
  readonly timezone: string;
  readonly trips: PlainTrip[];
  /** The calls at each stop that has any, by stop id. */
  readonly visits: Map<string, { trip: PlainTrip; call: PlainCall }[]>;
  /** How many days apart a service date and a time on it can lie. */
  private readonly reach: number;

  constructor(
    sources: FeedSource[],
    private readonly stationName: (stopId: string) => string,
  ) {
    const feeds = sources.map(readFeed);
    this.timezone = feeds[0].timezone;
    this.trips = feeds.flatMap((feed) => feed.trips);
    for (const trips of groupBy(this.trips, (trip) => trip.line.key).values()) {
      this.forgetDoubtfulDirections(trips);
    }
    this.visits = groupBy(
      this.trips.flatMap((trip) => trip.calls.map((call) => ({ trip, call }))),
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

  /** Every boardable call of a service day, repeats included. */
  serviceDay(stopIds: string[], serviceDate: string): PlainDeparture[] {
    const start = serviceDayStart(this.timezone, serviceDate);
    return stopIds
      .flatMap((id) => this.visits.get(id) ?? [])
      .filter(({ trip, call }) => call.canBoard && runsOn(trip, serviceDate))
      .flatMap(({ trip, call }) =>
        trip.runs.map((run) => ({
          at: start + run.shift + call.departure,
          serviceDate,
          stopId: call.stop.id,
          headsign: this.headsign(trip, call),
          approximate: call.interpolated || run.inexact,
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

  /**
   * A direction id says nothing where a line has only one, or where trips with
   * both ids make the same hop between stations.
   */
  private forgetDoubtfulDirections(trips: PlainTrip[]) {
    const hops = trips.flatMap((trip) => {
      const names = trip.calls.map(({ stop }) => this.stationName(stop.id));
      return names
        .slice(1)
        .map((to, i) => ({ trip, hop: `${names[i]}>${to}` }));
    });
    const mixed = (some: PlainTrip[]) =>
      some.some((trip) => trip.direction !== some[0].direction);
    const doubtful = mixed(trips)
      ? [...groupBy(hops, ({ hop }) => hop).values()]
          .map((same) => same.map(({ trip }) => trip))
          .filter(mixed)
          .flat()
      : trips;
    for (const trip of doubtful) trip.direction = '';
  }

  private headsign(trip: PlainTrip, call: PlainCall) {
    const given = call.headsign || trip.headsign;
    if (given && !ONLY_A_DIRECTION.test(given)) return given;
    const terminus = this.stationName(trip.calls.at(-1)!.stop.id);
    return given ? `${given} to ${terminus}` : terminus;
  }
}
