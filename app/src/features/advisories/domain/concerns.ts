// How an advisory bears on the lines and stations that a screen shows.
import type { Advisory, Subject } from '@offline-transit/timetable/contract';
import { metresBetween } from '@offline-transit/timetable/geo';
import type {
  Line,
  Station,
  Timetable,
} from '@offline-transit/timetable/queries';
import { dateRead, subjectLines, subjectStation } from './subjects';

/** Well beyond how far a station can move between two schedules. */
const WORTH_MATCHING_M = 1000;

/** Closest first: one of the stations, a whole line, or another of its stops. */
export const REACHES = ['stop', 'line', 'elsewhere'] as const;

export interface Shown {
  lines: readonly Line[];
  stations: readonly Station[];
}

/** Its lines and stations are those of the screen that the advisory names. */
export interface Concern extends Shown {
  advisory: Advisory;
  reach: (typeof REACHES)[number];
}

/** Spares a query for each of the thousands of stops that a city's alerts name. */
function mayBe({ station: ref }: Subject, station: Station): boolean {
  if (!ref || !station.placed || (ref.lat === 0 && ref.lon === 0)) return true;
  return metresBetween(ref, station) <= WORTH_MATCHING_M;
}

async function subjectConcern(
  timetable: Timetable,
  advisory: Advisory,
  subject: Subject,
  shown: Shown,
): Promise<Concern | undefined> {
  const date = dateRead(timetable, advisory);
  const { routeId, agencyId, routeType, stopId } = subject;
  const namesLines = !!(routeId || agencyId) || routeType !== undefined;
  const named = subjectLines(timetable, subject, date).map(({ id }) => id);
  // Just after a sync, the screen's lines are still the old schedule's.
  const lines = shown.lines.filter(({ id }) => named.includes(id));
  if (namesLines && !lines[0]) return undefined;

  const found =
    shown.stations.some((station) => mayBe(subject, station)) &&
    (await subjectStation(timetable, subject, date));
  const station =
    found &&
    (namesLines ||
      shown.lines.some(({ mode }) => found.modes.includes(mode))) &&
    shown.stations.find(({ id }) => id === found.station?.id);
  if (station) return { advisory, reach: 'stop', lines, stations: [station] };
  const reach = stopId ? 'elsewhere' : 'line';
  return lines[0] && { advisory, reach, lines, stations: [] };
}

/** Those that name any of what is shown, each by its closest subjects. */
export async function concernsOf(
  timetable: Timetable,
  advisories: readonly Advisory[],
  shown: Shown,
): Promise<Concern[]> {
  const concerns = advisories.map(async (advisory) => {
    const all = await Promise.all(
      advisory.subjects.map((subject) =>
        subjectConcern(timetable, advisory, subject, shown),
      ),
    );
    const reach = REACHES.find((one) => all.some((c) => c?.reach === one));
    if (!reach) return [];
    const closest = all.flatMap((each) => (each?.reach === reach ? each : []));
    return {
      advisory,
      reach,
      lines: shown.lines.filter((line) =>
        closest.some(({ lines }) => lines.includes(line)),
      ),
      stations: [...new Set(closest.flatMap(({ stations }) => stations))],
    };
  });
  return (await Promise.all(concerns)).flat();
}
