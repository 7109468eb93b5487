import { MODE_BITS, type Mode } from '../format/modes';
import type { Line } from '../network/line';
import type { Timetable } from './timetable';

/*
 * Whether a stop has departures is read from its calls, so it is as right in a
 * file of an earlier release. Its first call nearly always settles it.
 */

/** SQL about a row named `stop`. */
export interface BoardingSql extends Record<Mode, string> {
  /** The `MODE_BITS` of the modes whose own condition holds. */
  bits: string;
}

const written = new WeakMap<Timetable, BoardingSql>();

function picksUp(lines: readonly Line[], mode: Mode): string {
  const bit = MODE_BITS[mode];
  const rail = lines.filter((line) => line.mode === 'rail').map((l) => l.row);
  return `(stop.modes & ${bit} AND EXISTS (
    SELECT 1 FROM call WHERE call.stop = stop.id AND pickup <> 1
    AND (stop.modes = ${bit} OR (SELECT line FROM pattern WHERE id = call.pattern)
      ${mode === 'rail' ? 'IN' : 'NOT IN'} (${rail.join()}))))`;
}

/** For each mode, whether one of its trips picks up at a stop. */
export function boardingSql(timetable: Timetable): BoardingSql {
  let sql = written.get(timetable);
  if (!sql) {
    const [rail, bus] = [
      picksUp(timetable.lines, 'rail'),
      picksUp(timetable.lines, 'bus'),
    ];
    const bits = `${MODE_BITS.rail} * ${rail} + ${MODE_BITS.bus} * ${bus}`;
    sql = { rail, bus, bits };
    written.set(timetable, sql);
  }
  return sql;
}
