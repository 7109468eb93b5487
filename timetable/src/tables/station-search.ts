import { foldWords } from '../format/fold';
import type { Mode } from '../format/modes';
import { packedLengthSql } from '../format/packed';
import type { StationRow } from '../format/rows';
import { NAME_BREAK, foldCode } from '../format/search-keys';
import { modeBits, type Station } from '../network/station';
import { firstOf, matchesOf } from '../search/matcher';
import { nameOrderSql, selectStations, stationsByRow } from './stations';
import type { Timetable } from './timetable';

/** Longer than any station's name. */
export const MAX_SEARCH_LENGTH = 200;

export interface StationSearch {
  mode: Mode | 'all';
  /** Blank for all stations, by name. */
  text: string;
  /** All by default. */
  limit?: number;
  offset?: number;
}

type Entry = Pick<StationRow, 'id' | 'name' | 'terms' | 'codes'>;

const entriesRead = new WeakMap<Timetable, Record<number, Entry[]>>();

/** A mode's stations, the busiest first. An older file has only their lines. */
async function entriesOf(timetable: Timetable, bits: number): Promise<Entry[]> {
  const known = entriesRead.get(timetable)?.[bits];
  if (known) return known;
  // As one row, since each row is slow to cross from SQLite.
  const [row] = await timetable.sql.all<{ json: string }>(
    `SELECT json_group_array(
       json_object('id', id, 'name', name, 'terms', terms, 'codes', codes)
       ORDER BY calls DESC, ${packedLengthSql('lines')} DESC,
         ${nameOrderSql(timetable)}
     ) AS json FROM station WHERE modes & ?`,
    [bits],
  );
  const entries: Entry[] = JSON.parse(row!.json);
  entriesRead.set(timetable, {
    ...entriesRead.get(timetable),
    [bits]: entries,
  });
  return entries;
}

function* rankedEntries(entries: Entry[], text: string): Generator<Entry[]> {
  const words = foldWords(text);
  if (words.length === 0) {
    return yield entries.filter(({ name }) => name.includes(text));
  }
  const code = ` ${foldCode(text)}`;
  const coded = entries.filter(({ codes }) => codes.includes(code));
  yield coded.filter(({ codes }) => codes.includes(`${code} `));
  yield* matchesOf(entries, text);
  yield coded;
  yield entries.filter(({ name, terms }) => {
    if (name.includes(' ')) return false;
    const [own] = terms.split(NAME_BREAK, 1);
    return words.every((word) => own!.includes(word));
  });
}

/**
 * An exact code comes first, with or without its leading zeros. Then come names
 * as `matchesOf` ranks them, codes that start so, and names without spaces that
 * hold the text anywhere. Among equals, the busier station is first.
 */
export async function stationsMatching(
  timetable: Timetable,
  { mode, text, limit = -1, offset = 0 }: StationSearch,
): Promise<Station[]> {
  const wanted = text.trim().slice(0, MAX_SEARCH_LENGTH);
  if (wanted === '') {
    return selectStations(
      timetable,
      `WHERE modes & ? ORDER BY ${nameOrderSql(timetable)} LIMIT ? OFFSET ?`,
      [modeBits(mode), limit, offset],
    );
  }
  const ranked = rankedEntries(
    await entriesOf(timetable, modeBits(mode)),
    wanted,
  );
  const rows = firstOf(ranked, limit < 0 ? Infinity : offset + limit)
    .slice(offset)
    .map(({ id }) => id);
  const stations = await stationsByRow(timetable, rows);
  return rows.map((row) => stations.get(row)!);
}
