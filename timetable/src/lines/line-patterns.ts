import type { Feed } from '../format/header';
import { unpack } from '../format/packed';
import type { Line } from '../network/line';
import { canBoard, type Call } from '../network/pattern';
import type { Station } from '../network/station';
import { feedsAt } from '../calendar/coverage';
import type { PatternTrips } from '../network/trip-times';
import { endCallsOf } from '../tables/patterns';
import { stationsByRow } from '../tables/stations';
import type { Timetable } from '../tables/timetable';
import { mergeSequences } from './merge-sequences';

/** A terminus that fewer trips reach does not name the direction. */
const DESTINATION_SHARE = 0.15;

export interface DirectionPattern {
  trips: PatternTrips;
  /** The indexes into its direction's `stations` that it calls at. */
  path: number[];
  /** The first call at which riders can board, if any. */
  boarding: Call | undefined;
  end: Call;
}

export interface LineDirection {
  /** The `direction` of its patterns and headsign groups. */
  id: 0 | 1;
  /** Where most trips end: one name, or one for each main branch. */
  destinations: string[];
  /** A station on the way, for a loop or where both directions end alike. */
  via: string | null;
  /** Every stop of every branch, in order. */
  stations: Station[];
  /** The busiest first. */
  patterns: DirectionPattern[];
}

/** A line's stops and trips, on any date. */
export interface LinePatterns {
  timetable: Timetable;
  line: Line;
  feeds: Feed[];
  directions: LineDirection[];
}

export async function loadLinePatterns(
  timetable: Timetable,
  line: Line,
): Promise<LinePatterns> {
  const calls = await endCallsOf(timetable, line);
  const patterns = [...new Set(calls.map((call) => call.pattern))];
  const stations = await stationsByRow(
    timetable,
    patterns.flatMap((pattern) => unpack(pattern.stations)),
  );
  const directions = [0, 1]
    .map((direction) =>
      calls.filter((call) => call.pattern.direction === direction),
    )
    .filter((own) => own.length > 0)
    .map((own) => lineDirection(own, stations));
  addVias(directions);
  const feeds = patterns.map((pattern) => pattern.feed);
  return {
    timetable,
    line,
    feeds: feedsAt(timetable.header, feeds),
    directions,
  };
}

function lineDirection(
  calls: readonly Call[],
  stations: Map<number, Station>,
): LineDirection {
  const ends = new Map(calls.map((call) => [call.pattern, call]));
  const boardings = new Map(
    calls
      .filter(canBoard)
      .reverse()
      .map((call) => [call.pattern, call]),
  );
  const ranked = [...ends.keys()].sort((a, b) => b.trips.count - a.trips.count);
  const { slots, paths } = mergeSequences(
    ranked.map((pattern) => unpack(pattern.stations)),
  );
  const indexes = new Map(slots.map((slot, index) => [slot, index]));
  const patterns = ranked.map((pattern, rank) => ({
    trips: pattern.trips,
    path: paths[rank]!.map((slot) => indexes.get(slot)!),
    boarding: boardings.get(pattern),
    end: ends.get(pattern)!,
  }));
  const ordered = slots.map((slot) => stations.get(slot.station)!);
  const names = mainEnds(patterns).map((index) => ordered[index]!.name);
  return {
    id: ranked[0]!.direction,
    destinations: [...new Set(names)],
    via: null,
    stations: ordered,
    patterns,
  };
}

/** The ends that many trips reach, without those on the way to another. */
function mainEnds(patterns: readonly DirectionPattern[]): number[] {
  const endOf = ({ path }: DirectionPattern): number => path.at(-1)!;
  const trips = new Map<number, number>();
  let total = 0;
  for (const pattern of patterns) {
    const end = endOf(pattern);
    trips.set(end, (trips.get(end) ?? 0) + pattern.trips.count);
    total += pattern.trips.count;
  }
  const busy = [...trips]
    .sort((a, b) => b[1] - a[1])
    .filter(
      ([, count], rank) => rank === 0 || count >= total * DESTINATION_SHARE,
    )
    .map(([end]) => end);
  return busy.filter(
    (end) =>
      !patterns.some(
        (pattern) =>
          endOf(pattern) !== end &&
          busy.includes(endOf(pattern)) &&
          pattern.path.includes(end),
      ),
  );
}

function addVias(directions: readonly LineDirection[]): void {
  const sequences = directions.map(({ patterns, stations }) =>
    patterns[0]!.path.map((index) => stations[index]!),
  );
  const names = directions.map(({ destinations }) => destinations.join());
  const alike = names.length === 2 && names[0] === names[1];
  directions.forEach((direction, index) => {
    const sequence = sequences[index]!;
    const other = sequences[1 - index] ?? [];
    if (alike) {
      direction.via =
        sequence.find((each, at) => each !== other[at])?.name ?? null;
    } else if (sequence[0] === sequence.at(-1)) {
      direction.via = sequence[sequence.length >> 1]!.name;
    }
  });
}
