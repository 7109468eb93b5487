// Finds what an advisory names in the rider's own schedule, which may be older
// or newer than the backend's was.
import {
  linesByAgencyOrType,
  type Advisory,
  type Subject,
} from '@offline-transit/timetable/contract';
import {
  findLine,
  findStops,
  rematchLine,
  rematchStation,
  type Line,
  type Mode,
  type Station,
  type Timetable,
} from '@offline-transit/timetable/queries';
import type { IsoDate } from '@offline-transit/timetable/time';
import { uniq } from 'es-toolkit/array/uniq';

/** An alert's ids are those of the edition that ran when it was read. */
export function dateRead(
  { zone }: Timetable,
  { fetchedAt }: Advisory,
): IsoDate {
  return zone.wallTime(fetchedAt).date;
}

export function subjectLines(
  timetable: Timetable,
  subject: Subject,
  date: IsoDate,
): Line[] {
  if (!subject.routeId) return linesByAgencyOrType(timetable, subject);
  const line = subject.line
    ? rematchLine(timetable, subject.line)
    : findLine(timetable, subject.routeId, date);
  return line ? [line] : [];
}

/** The lines that it names by route, agency or route type, in their order. */
export function namedLines(timetable: Timetable, advisory: Advisory): Line[] {
  const date = dateRead(timetable, advisory);
  return uniq(
    advisory.subjects.flatMap((each) => subjectLines(timetable, each, date)),
  ).sort((a, b) => a.order - b.order);
}

/** The labels of its lines that only the backend's schedule has. */
export function absentLines(
  timetable: Timetable,
  { subjects }: Advisory,
): string[] {
  return subjects.flatMap(({ line }) =>
    line && !rematchLine(timetable, line) ? line.label : [],
  );
}

/** False only where all that it is known to name is of the other mode. */
export function concernsMode(
  timetable: Timetable,
  advisory: Advisory,
  mode: Mode,
): boolean {
  const lines = namedLines(timetable, advisory);
  const modes = lines[0]
    ? lines.map((line) => line.mode)
    : advisory.subjects.flatMap(({ station }) => station?.modes ?? []);
  return modes.length === 0 || modes.includes(mode);
}

export interface NamedStation {
  name: string;
  /** Undefined where only the backend's schedule has it. */
  station: Station | undefined;
  /** Those whose riders it concerns there: a bus bay is no news on a tram. */
  modes: Mode[];
}

/** The station of each stop that it names. */
export async function namedStations(
  timetable: Timetable,
  advisory: Advisory,
): Promise<NamedStation[]> {
  const date = dateRead(timetable, advisory);
  const named = advisory.subjects.map(async (subject) => {
    const found = await subjectStation(timetable, subject, date);
    if (!found) return [];
    const line = subject.line ?? subjectLines(timetable, subject, date)[0];
    return line ? { ...found, modes: [line.mode] } : found;
  });
  return (await Promise.all(named)).flat();
}

export async function subjectStation(
  timetable: Timetable,
  { stopId, station: ref }: Subject,
  date: IsoDate,
): Promise<NamedStation | undefined> {
  if (ref) {
    const byMode = ref.modes.map((mode) =>
      rematchStation(timetable, ref, mode),
    );
    const station = (await Promise.all(byMode)).find(Boolean);
    return { name: (station ?? ref).name, station, modes: ref.modes };
  }
  const found = stopId && (await findStops(timetable, stopId, date));
  if (!found) return undefined;
  const modes = uniq(found.stops.flatMap((stop) => stop.modes));
  return { name: found.station.name, station: found.station, modes };
}
