import {
  writeLines,
  writeNames,
  type Line,
  type NameListRow,
  type TileRow,
} from '@offline-transit/timetable/streets';
import { groupBy, uniq } from 'es-toolkit';

/** Its name is empty where it has none. */
export type NamedLine = Omit<Line, 'name'> & { name: string };

/** A tile while it is being filled. */
export interface Draft extends Pick<TileRow, 'id' | 'nameList'> {
  ways: NamedLine[];
  areas: Line[];
  districts: NamedLine[];
}

export function tileRows(drafts: readonly Draft[]): {
  tile: TileRow[];
  name_list: NameListRow[];
} {
  const rows = { tile: [] as TileRow[], name_list: [] as NameListRow[] };
  for (const group of Object.values(groupBy(drafts, (d) => d.nameList))) {
    const named = group.flatMap(({ ways, districts }) => [ways, districts]);
    const names = uniq(named.flat().map(({ name }) => name))
      .filter(Boolean)
      .sort();
    const numbers = new Map(names.map((name, at) => [name, at + 1]));
    const written = (lines: NamedLine[]): string =>
      writeLines(
        lines
          .map((line) => ({ ...line, name: numbers.get(line.name) ?? 0 }))
          // Alike lines in a row store their style and name once.
          .sort((a, b) => a.style - b.style || a.name - b.name),
      );
    rows.name_list.push({ id: group[0]!.nameList, names: writeNames(names) });
    for (const { ways, areas, districts, ...ids } of group) {
      rows.tile.push({
        ...ids,
        ways: written(ways),
        areas: writeLines(areas),
        districts: written(districts),
      });
    }
  }
  return rows;
}
