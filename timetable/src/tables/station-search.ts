import { MODE_BITS, type Mode } from '../format/modes';
import { foldCode } from '../format/search-keys';
import type { Station } from '../network/station';
import { foldTokens } from '../format/fold';
import { joined, where, type Condition } from './sql';
import { selectStations } from './stations';
import type { Timetable } from './timetable';

/** Longer than any station's name, and far below SQLite's limits. */
export const MAX_SEARCH_LENGTH = 200;

/** Scripts that are written without spaces between words. */
const UNSPACED_SCRIPT =
  /[\u0e00-\u0eff\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/;

export interface StationSearch {
  mode: Mode;
  /** Blank for all stations, by name. */
  text: string;
  limit: number;
  offset?: number;
}

function contains(column: string, text: string): Condition {
  return where(`instr(${column}, ?) > 0`, text);
}

function startsAWord(word: string): Condition {
  return contains('terms', UNSPACED_SCRIPT.test(word) ? word : ` ${word}`);
}

/** `st-roch` may be two words of the name, or one. */
function tokenMatches(words: string[]): Condition {
  const whole = startsAWord(words.join(''));
  return words.length === 1
    ? whole
    : joined('OR', [joined('AND', words.map(startsAWord)), whole]);
}

/** The ways to match, best first. */
function rankedMatches(text: string): Condition[] {
  const tokens = foldTokens(text);
  if (tokens.length === 0) return [contains('name', text)];
  const words = tokens.flat();
  const code = foldCode(text);
  return [
    contains('codes', ` ${code} `),
    where('instr(terms, ?) = 1', ` ${words.join(' ')}`),
    joined('AND', tokens.map(tokenMatches)),
    contains('codes', ` ${code}`),
    joined('AND', [
      ...words.map((word) => contains('terms', word)),
      where("instr(name, ' ') = 0"),
    ]),
  ];
}

/**
 * Matches the start of any word, in any order, and codes with or without
 * leading zeros. An exact code comes first, then names that start so.
 */
export function stationsMatching(
  timetable: Timetable,
  { mode, text, limit, offset = 0 }: StationSearch,
): Promise<Station[]> {
  const wanted = text.trim().slice(0, MAX_SEARCH_LENGTH);
  if (wanted === '') {
    return selectStations(
      timetable,
      'WHERE modes & ? ORDER BY id LIMIT ? OFFSET ?',
      [MODE_BITS[mode], limit, offset],
    );
  }
  const matches = rankedMatches(wanted);
  const any = joined('OR', matches);
  const ranks = matches.map(({ sql }, rank) => `WHEN ${sql} THEN ${rank}`);
  return selectStations(
    timetable,
    `WHERE modes & ? AND ${any.sql}
     ORDER BY CASE ${ranks.join(' ')} END, id LIMIT ? OFFSET ?`,
    [MODE_BITS[mode], ...any.params, ...any.params, limit, offset],
  );
}
