import { Column } from '../format/packed';
import type { CallRow, PatternRow } from '../format/rows';
import type { Line } from '../network/line';
import { PICK_DROP, type Call, type Pattern } from '../network/pattern';
import type { Station, Stop } from '../network/station';
import { PatternTrips } from '../network/trip-times';
import { IN_LIST, type SqlValue } from './sql';
import type { Timetable } from './timetable';

async function selectPatterns(
  { sql, header, lines }: Timetable,
  condition: string,
  params: readonly SqlValue[],
): Promise<Pattern[]> {
  const query = `SELECT * FROM pattern WHERE ${condition}`;
  return (await sql.all<PatternRow>(query, params)).map((row) => ({
    row: row.id,
    key: row.key,
    feed: row.feed,
    line: lines[row.line]!,
    direction: row.direction,
    shapeRow: row.shape,
    stations: row.stations,
    headsign: row.headsign,
    firstCall: row.firstCall,
    trips: new PatternTrips(header.services, row),
  }));
}

export async function patternByKey(
  timetable: Timetable,
  key: string,
): Promise<Pattern | undefined> {
  return (await selectPatterns(timetable, 'key = ?', [key]))[0];
}

/**
 * By pattern, and then by position.
 * @param known Their patterns, where the caller has them.
 */
async function selectCalls(
  timetable: Timetable,
  condition: string,
  params: readonly SqlValue[],
  known?: readonly Pattern[],
): Promise<Call[]> {
  const query = `SELECT * FROM call WHERE ${condition} ORDER BY id`;
  const rows = await timetable.sql.all<CallRow>(query, params);
  const patterns =
    known ??
    (await selectPatterns(timetable, `id ${IN_LIST}`, [
      JSON.stringify(rows.map((row) => row.pattern)),
    ]));
  const byRow = new Map(patterns.map((pattern) => [pattern.row, pattern]));
  return rows.map((row) => {
    const pattern = byRow.get(row.pattern)!;
    return {
      pattern,
      position: row.id - pattern.firstCall,
      stopRow: row.stop,
      pickup: PICK_DROP[row.pickup],
      dropOff: PICK_DROP[row.dropOff],
      approximate: row.approximate === 1,
      headsign: row.headsign ?? pattern.headsign,
      departures: new Column(row.departures),
      dwells: row.dwells ? new Column(row.dwells) : undefined,
    };
  });
}

export function callsAtStops(
  timetable: Timetable,
  stops: readonly Stop[],
): Promise<Call[]> {
  const rows = stops.map((stop) => stop.row);
  return selectCalls(timetable, `stop ${IN_LIST}`, [JSON.stringify(rows)]);
}

export function callsAtStation(
  timetable: Timetable,
  station: Station,
): Promise<Call[]> {
  const condition = 'stop IN (SELECT id FROM stop WHERE station = ?)';
  return selectCalls(timetable, condition, [station.row]);
}

/** The calls at these positions of their patterns. */
export function callsAt(
  timetable: Timetable,
  places: readonly Pick<Call, 'pattern' | 'position'>[],
): Promise<Call[]> {
  const rows = places.map((at) => at.pattern.firstCall + at.position);
  const patterns = places.map(({ pattern }) => pattern);
  return selectCalls(
    timetable,
    `id ${IN_LIST}`,
    [JSON.stringify(rows)],
    patterns,
  );
}

export function callsOf(
  timetable: Timetable,
  pattern: Pattern,
): Promise<Call[]> {
  const condition =
    'id BETWEEN ? AND (SELECT lastCall FROM pattern WHERE id = ?)';
  return selectCalls(
    timetable,
    condition,
    [pattern.firstCall, pattern.row],
    [pattern],
  );
}

/** For each pattern of a line: its first call to board at, and its last call. */
export function endCallsOf(timetable: Timetable, line: Line): Promise<Call[]> {
  return selectCalls(
    timetable,
    `id IN (SELECT lastCall FROM pattern WHERE line = ? UNION ALL SELECT (
       SELECT min(id) FROM call
       WHERE id BETWEEN firstCall AND lastCall AND pickup <> 1
     ) FROM pattern WHERE line = ?)`,
    [line.row, line.row],
  );
}
