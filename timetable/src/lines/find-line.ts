import { memoize } from 'es-toolkit/function/memoize';
import { idsOn } from '../format/ids';
import type { Mode } from '../format/modes';
import { searchTerms } from '../format/search-keys';
import type { Line } from '../network/line';
import { firstOf, matchesOf } from '../search/matcher';
import type { Timetable } from '../tables/timetable';
import type { IsoDate } from '../time/dates';

/**
 * The line that a line's or a route's id belongs to, in any edition.
 *
 * @param date Its edition decides where two mean different lines by the id.
 */
export function findLine(
  { header, lines }: Timetable,
  id: string,
  date?: IsoDate,
): Line | undefined {
  return idsOn(header.feeds, id, date)
    .map((each) => lines.find((line) => line.routeIds.includes(each)))
    .find(Boolean);
}

/** Folding every name again would be felt at each key press. */
const entryOf = memoize(
  (line: Line) => ({
    line,
    terms: searchTerms([line.label, line.longName, line.agency.name]),
  }),
  { cache: new WeakMap() as Map<Line, { line: Line; terms: string }> },
);

/** A mode's lines that `matchesOf` finds by their names or their agency's. */
export function filterLines(
  timetable: Timetable,
  mode: Mode,
  text: string,
): Line[] {
  const lines = timetable.lines.filter((line) => line.mode === mode);
  if (text.trim() === '') return lines;
  return firstOf(matchesOf(lines.map(entryOf), text)).map(({ line }) => line);
}

/** What to store of a line so that a later schedule can find it again. */
export interface LineRef {
  id: string;
  label: string;
  longName: string;
  agencyName: string;
  mode: Mode;
}

export function lineRef({ id, label, longName, agency, mode }: Line): LineRef {
  return { id, label, longName, agencyName: agency.name, mode };
}

/**
 * Finds a stored line by id, unless the id now has other names; else by its
 * agency and names. Undefined where it is gone.
 */
export function rematchLine(
  timetable: Timetable,
  ref: LineRef,
): Line | undefined {
  const byId = findLine(timetable, ref.id);
  if (byId?.mode === ref.mode && byId.label === ref.label) return byId;
  const namesakes = timetable.lines.filter(
    (line) =>
      line.mode === ref.mode &&
      line.label === ref.label &&
      line.agency.name === ref.agencyName,
  );
  const relabelled = ref.longName !== '' && byId?.longName === ref.longName;
  return (
    namesakes.find((line) => line.longName === ref.longName) ??
    (namesakes.length === 1 ? namesakes[0] : undefined) ??
    (relabelled ? byId : undefined)
  );
}
