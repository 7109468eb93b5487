import type { Line } from '@offline-transit/timetable/queries';

/** What a chip adds to its label, in letters. */
const PADDING = 2;

/** How many of the lines' chips fit in a row of so many letters; at least one. */
export function chipsFitting(lines: readonly Line[], letters: number): number {
  let room = letters;
  const fits = ({ label }: Line): boolean =>
    (room -= label.length + PADDING) >= 0;
  return Math.max(1, lines.filter(fits).length);
}
