import type { Mode } from '../format/modes';
import type { Station } from '../network/station';
import { callsOf } from '../tables/patterns';
import type { Timetable } from '../tables/timetable';
import { legTo, type Leg } from '../trips/leg';
import { tripOf } from '../trips/trip';
import { feedsAt } from '../calendar/coverage';
import { listedCoverage } from '../calendar/listed-coverage';
import { DAY, HOUR, startOfMinute, type Instant } from '../time/dates';
import { ridesWithAChange } from './changes';
import { directRides } from './direct';
import { loadWays, type Ride, type Way } from './ways';

import type { JourneyPlan } from './journey';

export type { Leg };

const MAX_JOURNEYS = 5;

/** Most searches end in the first span; every vehicle leaves within the last. */
const SPANS = [2 * HOUR, 6 * HOUR, DAY];

export interface JourneySearch {
  from: Station;
  to: Station;
  mode: Mode;
  leavingAt: Instant;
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

export async function toLeg(
  timetable: Timetable,
  { way, run, board, alight }: Ride,
): Promise<Leg> {
  const calls = await callsOf(timetable, way.pattern.key);
  return legTo(await tripOf(timetable, run, calls, board), alight);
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
  let options: Option[] = [];
  for (const span of search.from.row === search.to.row ? [] : SPANS) {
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
      legs: await Promise.all(
        option.map(async (ride, i) => ({
          ...(await toLeg(timetable, ride)),
          stayAboard: false,
          changeSeconds: i && 120,
        })),
      ),
      walks: [],
      departure: departureOf(option),
      arrival: arrivalOf(option),
    })),
  );
  const { header, zone } = timetable;
  const feeds = [...leaving, ...reaching].map((way) => way.pattern.feed);
  const listed = journeys
    .flatMap(({ legs }) => legs.map(({ trip }) => trip))
    .map(({ pattern, serviceDate }) => ({ feed: pattern.feed, serviceDate }));
  const { date } = zone.wallTime(from);
  const coverage = listedCoverage(header, feedsAt(header, feeds), date, listed);
  return { journeys, coverage, later: undefined };
}
