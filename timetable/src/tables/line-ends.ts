import type { Mode } from '../format/modes';
import { packedLengthSql, unpack } from '../format/packed';
import type { Line } from '../network/line';
import type { Timetable } from './timetable';

/** The share of a line's trips that must start or end at a station. */
const LEAST_SHARE = { wherePassed: 0.3, elsewhere: 0.03 };

/** The lines that end at each station, by its row. A rare short working is no end. */
export async function lineEnds(
  { sql, lines }: Timetable,
  mode: Mode,
): Promise<Map<number, Line[]>> {
  const ends = new Map<number, Line[]>();
  for (const line of lines.filter((each) => each.mode === mode)) {
    const patterns = await sql.all<{ stations: string; trips: number }>(
      `SELECT stations, ${packedLengthSql('starts')} AS trips
       FROM pattern WHERE line = ?`,
      [line.row],
    );
    const ending = new Map<number, number>();
    const passed = new Set<number>();
    let all = 0;
    for (const { stations, trips } of patterns) {
      const rows = unpack(stations);
      for (const row of [rows[0]!, rows.at(-1)!]) {
        ending.set(row, (ending.get(row) ?? 0) + trips);
      }
      for (const row of rows.slice(1, -1)) passed.add(row);
      all += trips;
    }
    for (const [row, trips] of ending) {
      const least = LEAST_SHARE[passed.has(row) ? 'wherePassed' : 'elsewhere'];
      if (trips >= least * all) ends.set(row, [...(ends.get(row) ?? []), line]);
    }
  }
  return ends;
}
