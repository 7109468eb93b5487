import { memoize } from 'es-toolkit/function/memoize';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { idsOn } from '../format/ids';
import type { Mode } from '../format/modes';
import { searchTerms } from '../format/search-keys';
import { byOrder, namesOf, type Line } from '../network/line';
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
  (line: Line) => ({ line, terms: searchTerms(namesOf(line)) }),
  { cache: new WeakMap() as Map<Line, { line: Line; terms: string }> },
);

/** A mode's lines that `matchesOf` finds by their names or their agency's. */
export function filterLines(
  timetable: Timetable,
  mode: Mode,
  text: string,
): Line[] {
  const lines = timetable.lines
    .filter((line) => line.mode === mode)
    .sort(byOrder);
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
  /** What it is matched by. Without this, the names above are as signed. */
  signed?: Line['signed'];
}

export function lineRef(line: Line): LineRef {
  const { id, label, longName, agency, mode, signed } = line;
  const names = { label, longName, agencyName: agency.name };
  return { id, ...names, mode, ...(!isEqual(names, signed) && { signed }) };
}

/**
 * Finds a stored line by id, unless the id now has other names; else by its
 * agency and names. Undefined where it is gone.
 */
export function rematchLine(
  timetable: Timetable,
  ref: LineRef,
): Line | undefined {
  const { label, longName, agencyName } = ref.signed ?? ref;
  const byId = findLine(timetable, ref.id);
  if (byId?.mode === ref.mode && byId.signed.label === label) return byId;
  const namesakes = timetable.lines.filter(
    ({ mode, signed }) =>
      mode === ref.mode &&
      signed.label === label &&
      signed.agencyName === agencyName,
  );
  const relabelled = longName !== '' && byId?.signed.longName === longName;
  return (
    namesakes.find(({ signed }) => signed.longName === longName) ??
    (namesakes.length === 1 ? namesakes[0] : undefined) ??
    (relabelled ? byId : undefined)
  );
}
