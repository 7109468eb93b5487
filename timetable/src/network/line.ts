import type { Agency, Header, LineRecord } from '../format/header';
import { vehicleOf, type Vehicle } from '../format/modes';
import { inLanguage } from '../format/translations';
import { fallbackColors } from '../drawing/line-colors';

export interface Line extends Omit<LineRecord, 'agency'> {
  /** Its place in this file alone. Never store it. */
  row: number;
  /** Ascends with the order in which riders see the lines. */
  order: number;
  /** The short name, else the long one. */
  label: string;
  /** The feed's own, else a fallback. */
  color: string;
  vehicle: Vehicle;
  agency: Agency;
  /** Its names before translation, by which another schedule knows it. */
  signed: { label: string; longName: string; agencyName: string };
}

export function linesIn(
  { lines, agencies }: Header,
  languages: readonly string[],
): Line[] {
  const fallbacks = fallbackColors(lines);
  const shownAgencies = agencies.map((agency) => ({
    ...agency,
    name: inLanguage(agency.translations, languages) ?? agency.name,
  }));
  return lines.map((record, row) => {
    const shortName =
      inLanguage(record.shortNames, languages) ?? record.shortName;
    const longName = inLanguage(record.longNames, languages) ?? record.longName;
    // A spread that gains keys is slow, and this runs at every launch.
    return Object.assign({}, record, {
      row,
      order: inLanguage(record.ranks, languages) ?? row,
      shortName,
      longName,
      label: shortName || longName,
      color: record.color ?? fallbacks.get(record)!,
      vehicle: vehicleOf(record.type),
      agency: shownAgencies[record.agency]!,
      signed: {
        label: record.shortName || record.longName,
        longName: record.longName,
        agencyName: agencies[record.agency]!.name,
      },
    });
  });
}

export const byOrder = (a: Line, b: Line): number => a.order - b.order;

/** All that a line can be found by, in any language. Its label comes first. */
export function namesOf(line: Line): string[] {
  const { label, signed, shortNames, longNames, agency } = line;
  const names = [signed, shortNames, longNames, agency.translations].flatMap(
    (each) => Object.values(each ?? {}),
  );
  return [...new Set([label, ...names])];
}
