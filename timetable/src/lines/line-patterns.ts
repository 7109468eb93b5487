import type { Feed } from '../format/header';
import { unpack } from '../format/packed';
import type { CallRow, PatternRow } from '../format/rows';
import type { Line } from '../network/line';
import {
  PatternTrips,
  TRIPS_COLUMNS,
  callTimes,
} from '../network/pattern-trips';
import type { CallTimes, TripsRow } from '../network/pattern-trips';
import { stationsByRow } from '../network/station';
import type { Station } from '../network/station';
import { feedsAt } from '../time/coverage';
import type { Timetable } from '../timetable';
import { mergeSequences } from './merge-sequences';

/** A terminus that fewer trips reach does not name the direction. */
const DESTINATION_SHARE = 0.15;

export interface DirectionPattern {
  key: string;
  trips: PatternTrips;
  /** The indexes into its direction's `stations` that it calls at. */
  path: number[];
  /** The first call at which riders can board, if any. */
  boarding: { position: number; times: CallTimes; approximate: boolean } | null;
  end: CallTimes;
}

export interface LineDirection {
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

type PlanRow = TripsRow &
  Pick<PatternRow, 'key' | 'feed' | 'direction' | 'stations'> &
  Pick<CallRow, 'departures' | 'dwells'> & {
    boardingPosition: number | null;
    boardingTimes: string | null;
    boardingApproximate: number | null;
  };

export async function loadLinePatterns(
  timetable: Timetable,
  line: Line,
): Promise<LinePatterns> {
  const rows = await timetable.sql.all<PlanRow>(
    `SELECT key, feed, direction, stations, ${TRIPS_COLUMNS},
       ending.departures, ending.dwells,
       boarding.id - firstCall AS boardingPosition,
       boarding.departures AS boardingTimes,
       boarding.approximate AS boardingApproximate
     FROM pattern JOIN call AS ending ON ending.id = lastCall
     LEFT JOIN call AS boarding ON boarding.id = (
       SELECT min(id) FROM call
       WHERE id BETWEEN firstCall AND lastCall AND pickup <> 1)
     WHERE line = ? ORDER BY pattern.id`,
    [line.row],
  );
  const stations = await stationsByRow(
    timetable,
    new Set(rows.flatMap((row) => unpack(row.stations))),
  );
  const directions = [0, 1]
    .map((direction) => rows.filter((row) => row.direction === direction))
    .filter((own) => own.length > 0)
    .map((own) => planDirection(timetable, own, stations));
  addVias(directions);
  const feeds = rows.map((row) => row.feed);
  return {
    timetable,
    line,
    feeds: feedsAt(timetable.header, feeds),
    directions,
  };
}

function planDirection(
  timetable: Timetable,
  rows: readonly PlanRow[],
  stations: Map<number, Station>,
): LineDirection {
  const ranked = rows
    .map((row) => ({
      row,
      trips: new PatternTrips(timetable.header.services, row),
    }))
    .sort((a, b) => b.trips.count - a.trips.count);
  const { slots, paths } = mergeSequences(
    ranked.map(({ row }) => unpack(row.stations)),
  );
  const indexes = new Map(slots.map((slot, index) => [slot, index]));
  const patterns = ranked.map(({ row, trips }, rank) => ({
    key: row.key,
    trips,
    path: paths[rank]!.map((slot) => indexes.get(slot)!),
    boarding:
      row.boardingPosition === null || row.boardingTimes === null
        ? null
        : {
            position: row.boardingPosition,
            times: callTimes({ departures: row.boardingTimes }),
            approximate: row.boardingApproximate === 1,
          },
    end: callTimes(row),
  }));
  const ordered = slots.map((slot) => stations.get(slot.station)!);
  const names = mainEnds(patterns).map((index) => ordered[index]!.name);
  return {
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
