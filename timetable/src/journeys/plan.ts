import type { Mode } from '../format/modes';
import type { Line } from '../network/line';
import type { Station } from '../network/station';
import { callsOf } from '../tables/patterns';
import type { Timetable } from '../tables/timetable';
import { tripOf, type StopTime, type Trip } from '../trips/trip';
import { coverageOf, feedsAt, type Coverage } from '../calendar/coverage';
import { DAY, HOUR, startOfMinute, type Instant } from '../time/dates';
import { ridesWithAChange } from './changes';
import { directRides } from './direct';
import { loadWays, type Ride, type Way } from './ways';

const MAX_JOURNEYS = 5;

/** Most searches end in the first span; every vehicle leaves within the last. */
const SPANS = [2 * HOUR, 6 * HOUR, DAY];

export interface JourneySearch {
  from: Station;
  to: Station;
  mode: Mode;
  /** The current minute still counts. */
  leavingAt: Instant;
}

export interface Leg {
  trip: Trip;
  /** From where the rider gets on to where they get off. */
  stopTimes: StopTime[];
  from: StopTime;
  to: StopTime;
  departure: Instant;
  arrival: Instant;
}

export interface Journey {
  /** One, or two with a change. */
  legs: Leg[];
  departure: Instant;
  arrival: Instant;
}

export interface JourneyPlan {
  /** By arrival. Empty where both stations are the same. */
  journeys: Journey[];
  coverage: Coverage;
}

type Option = Ride[];

const departureOf = (option: Option): Instant => option[0]!.departure;
const arrivalOf = (option: Option): Instant => option.at(-1)!.arrival;

/** Every direct ride, and the changes that nothing else matches or beats. */
function worthListing(direct: Ride[], changes: Option[]): Option[] {
  const options = [...direct.map((ride) => [ride]), ...changes].sort(
    (a, b) =>
      arrivalOf(a) - arrivalOf(b) ||
      departureOf(b) - departureOf(a) ||
      a.length - b.length,
  );
  const seen = new Set<string>();
  let latestDeparture = -Infinity;
  return options.filter((option) => {
    const departure = departureOf(option);
    const beaten = departure <= latestDeparture;
    latestDeparture = Math.max(latestDeparture, departure);
    if (option.length > 1) return !beaten;
    // Overlapping services can repeat a trip.
    const key = `${option[0]!.way.pattern.line.row} ${departure} ${arrivalOf(option)}`;
    return !seen.has(key) && seen.add(key);
  });
}

function topWithADirect(options: Option[]): Option[] {
  const top = options.slice(0, MAX_JOURNEYS);
  const direct = options.find((option) => option.length === 1);
  return !direct || top.includes(direct) ? top : [...top.slice(0, -1), direct];
}

async function toLeg(timetable: Timetable, ride: Ride): Promise<Leg> {
  const { way, run, board, alight, departure, arrival } = ride;
  const calls = await callsOf(timetable, way.pattern.key);
  const trip = await tripOf(timetable, run, calls, board);
  const stopTimes = trip.stopTimes.slice(board, alight + 1);
  const [from, to] = [stopTimes[0]!, stopTimes.at(-1)!];
  return { trip, stopTimes, from, to, departure, arrival };
}

async function loadEnds(
  timetable: Timetable,
  search: JourneySearch,
): Promise<{ leaving: Way[]; reaching: Way[]; from: Instant; direct: Ride[] }> {
  const from = startOfMinute(search.leavingAt);
  const span = { mode: search.mode, from, until: from + DAY };
  const [leaving, reaching] = await Promise.all([
    loadWays(timetable, { ...span, station: search.from, end: 'pickup' }),
    loadWays(timetable, { ...span, station: search.to, end: 'dropOff' }),
  ]);
  const direct = directRides(leaving, reaching, from, span.until);
  return { leaving, reaching, from, direct };
}

/** Up to five direct or one-change journeys that leave within 24 hours. */
export async function planJourneys(
  timetable: Timetable,
  search: JourneySearch,
): Promise<JourneyPlan> {
  const { leaving, reaching, from, direct } = await loadEnds(timetable, search);
  const feeds = [...leaving, ...reaching].map((way) => way.pattern.feed);
  const coverage = coverageOf(
    feedsAt(timetable.header, feeds),
    timetable.zone.wallTime(from).date,
  );
  if (search.from.row === search.to.row) return { journeys: [], coverage };

  let options: Option[] = [];
  for (const span of SPANS) {
    const until = from + span;
    const changes = await ridesWithAChange(timetable, {
      leaving,
      reaching,
      endStations: [search.from.row, search.to.row],
      from,
      until,
    });
    options = worthListing(direct, changes);
    // What arrives within the span cannot be beaten by what leaves after it.
    const last = options[MAX_JOURNEYS - 1];
    if (last && arrivalOf(last) <= until) break;
  }

  const journeys = await Promise.all(
    topWithADirect(options).map(async (option) => ({
      legs: await Promise.all(option.map((ride) => toLeg(timetable, ride))),
      departure: departureOf(option),
      arrival: arrivalOf(option),
    })),
  );
  return { journeys, coverage };
}

export interface LegSearch extends Omit<JourneySearch, 'mode'> {
  line: Line;
  /** Settles between rides that leave equally near `leavingAt`. */
  arrival: Instant;
  /** Seconds by which the ride may leave earlier or later; none by default. */
  within?: number;
}

/** The line's ride between two stations that leaves nearest that minute. */
export async function findLeg(
  timetable: Timetable,
  { line, arrival, within = 0, ...search }: LegSearch,
): Promise<Leg | undefined> {
  const minute = startOfMinute(search.leavingAt);
  const { direct } = await loadEnds(timetable, {
    ...search,
    mode: line.mode,
    leavingAt: minute - within,
  });
  const shift = ({ departure }: Ride): number =>
    Math.abs(startOfMinute(departure) - minute);
  const [ride] = direct
    .filter((each) => each.way.pattern.line === line && shift(each) <= within)
    .sort(
      (a, b) =>
        shift(a) - shift(b) ||
        Math.abs(a.arrival - arrival) - Math.abs(b.arrival - arrival),
    );
  return ride && toLeg(timetable, ride);
}
