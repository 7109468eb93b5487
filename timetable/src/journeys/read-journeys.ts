import { walkMinutes } from '../geo/distance';
import type { Stop } from '../network/station';
import type { Ride } from '../raptor/rides';
import type { Itinerary } from '../raptor/itinerary';
import type { Search } from '../raptor/search';
import { stopsByRow } from '../tables/stops';
import { MINUTE } from '../time/dates';
import { legBetween } from '../trips/leg';
import { withEasiestChanges } from './easiest-changes';
import type { Footpath, Journey, JourneyLeg } from './journey';

/** The stop rows on either side of each way on foot: to each ride, and from the last. */
function gapsOf(
  { origin, destination }: Search,
  rides: Ride[],
): [number, number][] {
  const [first, last] = [rides[0]!.board.stopRow, rides.at(-1)!.alight.stopRow];
  const offs = [
    origin.get(first)!.own,
    ...rides.map(({ alight }) => alight.stopRow),
  ];
  return offs.map((off, i) => [
    off,
    rides[i]?.board.stopRow ?? destination.get(last)!.own,
  ]);
}

export function footpath(
  before: number,
  from: Stop,
  to: Stop,
  distanceM: number,
): Footpath {
  return { before, from, to, distanceM, walkMin: walkMinutes(distanceM) };
}

function journeyOf(
  search: Search,
  rides: Ride[],
  stops: Map<number, Stop>,
): Journey {
  const { network } = search;
  const { nodes } = network;
  const changesAfter = network.changesAfter(1, search.maxWalk);
  const legs = rides.map(
    ({ times, board, alight, stayAboard }, i): JourneyLeg => {
      const left = stayAboard ? undefined : rides[i - 1];
      return {
        ...legBetween(times, board, alight, stops),
        stayAboard,
        changeSeconds: left
          ? changesAfter(left.times).rules.seconds(
              nodes.of(left.alight, left.times.index),
              nodes.of(board, times.index),
            )
          : 0,
      };
    },
  );
  const walks = gapsOf(search, rides).flatMap(([from, to], before) => {
    const atAnEnd = before === 0 || before === rides.length;
    const walked = atAnEnd
      ? from !== to
      : !rides[before]!.stayAboard &&
        !changesAfter(rides[before - 1]!.times).rules.isInside(from, to);
    const metres = network.stops.metresBetween(from, to);
    return walked
      ? footpath(before, stops.get(from)!, stops.get(to)!, metres)
      : [];
  });
  const walking = (before: number): number =>
    (walks.find((walk) => walk.before === before)?.walkMin ?? 0) * MINUTE;
  return {
    legs,
    walks,
    departure: legs[0]!.departure - walking(0),
    arrival: legs.at(-1)!.arrival + walking(legs.length),
  };
}

/** Reads the stops of some itineraries, and gives them by arrival. */
export async function readJourneys(
  search: Search,
  itineraries: readonly Itinerary[],
): Promise<Journey[]> {
  if (itineraries.length === 0) return [];
  const all = itineraries.map(({ rides }) => withEasiestChanges(search, rides));
  const rows = all.flatMap((rides) => gapsOf(search, rides).flat());
  const stops = await stopsByRow(search.network.timetable, rows);
  return all
    .map((rides) => journeyOf(search, rides, stops))
    .sort((a, b) => a.arrival - b.arrival || b.departure - a.departure);
}
