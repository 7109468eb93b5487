import type { Line, Timetable } from '@offline-transit/timetable/queries';
import type { IsoDate } from '@offline-transit/timetable/time';
import { uniq } from 'es-toolkit';
import { mapPaced } from '../paced';
import type { Name, Names } from './alert';
import {
  linesCalled,
  linesOfFeed,
  stopsCalled,
  type Place,
} from './name-lookup';
import { namedAs, type Named } from './selector-match';

/** So many ids are enough to choose from. */
const IDS_SHOWN = 8;

interface NameMatch {
  named: Named[];
  /** A sentence for each name that fits nothing, or several. */
  doubts: string[];
}

/**
 * What a typed advisory names: each of its lines at each of its stops.
 *
 * @param feed Keeps the names to one feed's lines and stops.
 * @param date Its edition decides what an id means.
 */
export async function matchNames(
  timetable: Timetable,
  feed: string | undefined,
  date: IsoDate,
  names: Names,
): Promise<NameMatch> {
  const scope = { timetable, feed, date };
  if (names.lines === 'all' && names.stops.length === 0) {
    return { named: everyLine(linesOfFeed(scope), feed), doubts: [] };
  }
  const lineNames = names.lines === 'all' ? [] : names.lines;
  const anyLines = lineNames.map((name) => linesCalled(scope, name));
  const anyPlaces = await mapPaced(names.stops, (name) =>
    stopsCalled(scope, name),
  );

  // Tram 1 is told from bus 1 by the stops, and one Main St from another by the lines.
  const calls = (line: Line, { station }: Place): boolean =>
    station.lines.includes(line);
  const lines = narrowed(anyLines, anyPlaces.flat(), calls);
  const places = narrowed(anyPlaces, lines.flat(), (place, line) =>
    calls(line, place),
  );

  const named = orNone(lines.flat()).flatMap((line) =>
    orNone(places.flat()).map((place) =>
      namedAs({ routeId: line?.id, stopId: place?.id }, line, place),
    ),
  );
  const doubts = [
    ...lineNames.flatMap((name, at) => doubtOf('line', name, lines[at]!)),
    ...names.stops.flatMap((name, at) => doubtOf('stop', name, places[at]!)),
  ];
  return { named, doubts };
}

/** By route type, which every line has. An agency may have no id. */
function everyLine(lines: readonly Line[], feed: string | undefined): Named[] {
  return uniq(lines.map(({ type }) => type)).map((routeType) => ({
    lines: lines.filter(({ type }) => type === routeType),
    subject: { routeType, feed },
  }));
}

/** Of each name's namesakes, those that meet one of `others`, if any does. */
function narrowed<Item, Other>(
  namesakes: Item[][],
  others: Other[],
  meets: (item: Item, other: Other) => boolean,
): Item[][] {
  return namesakes.map((all) => {
    const meeting = all.filter((item) =>
      others.some((other) => meets(item, other)),
    );
    return meeting.length > 0 ? meeting : all;
  });
}

const orNone = <T>(items: T[]): (T | undefined)[] =>
  items.length > 0 ? items : [undefined];

function doubtOf(noun: string, name: Name, found: { id: string }[]): string[] {
  if (found.length === 1) return [];
  const given = JSON.stringify(name);
  if (found.length === 0) return [`no ${noun} matches ${given}.`];
  const ids = found.slice(0, IDS_SHOWN).map(({ id }) => `{"id":"${id}"}`);
  return [
    `${given} matches ${found.length} ${noun}s, and it is shown for each. For one, write ${ids.join(' or ')}.`,
  ];
}
