import type { Agency, Header, LineRecord } from '../format/header';
import { vehicleOf } from '../format/modes';
import type { Vehicle } from '../format/modes';

export interface Line extends Omit<LineRecord, 'agency'> {
  /** Its place in this file alone. Never store it. */
  row: number;
  /** The short name, else the long one. */
  label: string;
  vehicle: Vehicle;
  agency: Agency;
}

export function toLine(header: Header, record: LineRecord, row: number): Line {
  return {
    ...record,
    row,
    label: record.shortName || record.longName,
    vehicle: vehicleOf(record.type),
    agency: header.agencies[record.agency]!,
  };
}
