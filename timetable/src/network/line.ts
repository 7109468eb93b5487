import type { Agency, Header, LineRecord } from '../format/header';
import { vehicleOf, type Vehicle } from '../format/modes';
import { fallbackColors } from '../drawing/line-colors';

export interface Line extends Omit<LineRecord, 'agency'> {
  /** Its place in this file alone. Never store it. */
  row: number;
  /** The short name, else the long one. */
  label: string;
  /** The feed's own, else a fallback. */
  color: string;
  vehicle: Vehicle;
  agency: Agency;
}

export function linesIn({ lines, agencies }: Header): Line[] {
  const fallbacks = fallbackColors(lines);
  // A spread that gains keys is slow, and this runs at every launch.
  return lines.map((record, row) =>
    Object.assign({}, record, {
      row,
      label: record.shortName || record.longName,
      color: record.color ?? fallbacks.get(record)!,
      vehicle: vehicleOf(record.type),
      agency: agencies[record.agency]!,
    }),
  );
}
