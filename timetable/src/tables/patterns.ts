import { Column, columnOf } from '../format/packed';
import type { CallRow, PatternRow } from '../format/rows';
import { inLanguage, type HeadsignTranslations } from '../format/translations';
import type { Line } from '../network/line';
import { PICK_DROP, type Call, type Pattern } from '../network/pattern';
import type { Station, Stop } from '../network/station';
import { PatternTrips } from '../network/trip-times';
import { oneOf, selectTuples, where, type Condition } from './sql';
import type { Timetable } from './timetable';

const CALL_COLUMNS = [
  'pattern',
  'id',
  'stop',
  'pickup',
  'dropOff',
  'approximate',
  'headsign',
  'departures',
  'dwells',
  'estimates',
] as const;

/** Each pattern is read once, since the stops along a line all share it. */
async function loadPatterns(
  { sql, header, languages, lines, patterns }: Timetable,
  rows: readonly number[],
): Promise<void> {
  const ids = [...new Set(rows)].filter((id) => !patterns.has(id));
  if (ids.length === 0) return;
  const unread = oneOf('id', ids);
  const query = `SELECT * FROM pattern WHERE ${unread.sql}`;
  for (const row of await sql.all<PatternRow>(query, unread.params)) {
    const pattern = Object.assign(row, {
      line: lines[row.line]!,
      trips: new PatternTrips(header.services, row),
      shownHeadsigns: shownHeadsigns(row, languages),
    });
    patterns.set(row.id, pattern);
  }
}

function shownHeadsigns(
  { headsignTranslations: json }: PatternRow,
  languages: readonly string[],
): Pattern['shownHeadsigns'] {
  if (json === null) return undefined;
  const all: HeadsignTranslations = JSON.parse(json);
  return new Map(all.map(([text, own]) => [text, inLanguage(own, languages)]));
}

/** By pattern, and then by position. */
async function selectCalls(
  timetable: Timetable,
  { sql, params }: Condition,
): Promise<Call[]> {
  const rows = await selectTuples<CallRow, typeof CALL_COLUMNS>(
    timetable.sql,
    CALL_COLUMNS,
    where(`call WHERE ${sql} ORDER BY id`, ...params),
  );
  await loadPatterns(
    timetable,
    rows.map((row) => row[0]),
  );
  // Indexes, since destructuring a list is slow with no JIT.
  return rows.map((row) => {
    const pattern = timetable.patterns.get(row[0])!;
    return {
      pattern,
      position: row[1] - pattern.firstCall,
      stopRow: row[2],
      pickup: PICK_DROP[row[3]],
      dropOff: PICK_DROP[row[4]],
      approximate: row[5] === 1,
      headsign: row[6] ?? pattern.headsign,
      departures: new Column(row[7]),
      dwells: columnOf(row[8]),
      estimates: columnOf(row[9]),
    };
  });
}

export function callsAtStops(
  timetable: Timetable,
  stops: readonly Stop[],
): Promise<Call[]> {
  const rows = stops.map((stop) => stop.row);
  return selectCalls(timetable, oneOf('stop', rows));
}

export function callsAtStation(
  timetable: Timetable,
  { row }: Station,
): Promise<Call[]> {
  const sql = 'stop IN (SELECT id FROM stop WHERE station = ?)';
  return selectCalls(timetable, where(sql, row));
}

/** Each of some patterns' calls, in order. */
export async function callsOfPatterns(
  timetable: Timetable,
  rows: readonly number[],
): Promise<Call[][]> {
  const { sql, params } = oneOf('pattern.id', rows);
  const ids = `id IN (SELECT call.id FROM pattern
    JOIN call ON call.id BETWEEN firstCall AND lastCall WHERE ${sql})`;
  const byPattern: Call[][] = [];
  for (const call of await selectCalls(timetable, where(ids, ...params))) {
    if (call.position === 0) byPattern.push([]);
    byPattern.at(-1)!.push(call);
  }
  return byPattern;
}

/** All the calls of the pattern with this key; none where there is no such. */
export function callsOf(timetable: Timetable, key: string): Promise<Call[]> {
  const sql = `id BETWEEN (SELECT firstCall FROM pattern WHERE key = ?)
    AND (SELECT lastCall FROM pattern WHERE key = ?)`;
  return selectCalls(timetable, where(sql, key, key));
}

/** For each pattern of a line: its first call to board at, and its last call. */
export function endCallsOf(timetable: Timetable, line: Line): Promise<Call[]> {
  const sql = `id IN (
    SELECT lastCall FROM pattern WHERE line = ? UNION ALL SELECT (
      SELECT min(id) FROM call
      WHERE id BETWEEN firstCall AND lastCall AND pickup <> 1
    ) FROM pattern WHERE line = ?)`;
  return selectCalls(timetable, where(sql, line.row, line.row));
}
