import { memoize } from 'es-toolkit/function/memoize';
import { once } from 'es-toolkit/function/once';
import { oneOf, type Sql } from '../tables/sql';
import {
  STREETS_FORMAT,
  type NameListRow,
  type StreetHeader,
  type TileRow,
} from './format';
import { tileId, type TilePlace } from './grid';
import { readLines, type Lines } from './lines';
import { readNames } from './name-list';

/** Several views' worth, and some megabytes at most. */
const CACHED_TILES = 200;

/** Each part is decoded when it is first asked for. */
export interface StoredTile extends TilePlace {
  id: number;
  names(): string[];
  ways(): Lines;
  areas(): Lines;
  districts(): Lines;
}

/** An open street file. */
export interface Streets extends StreetHeader {
  /** Those that hold anything. One SQL call, or none where all are cached. */
  tilesAt(places: readonly TilePlace[]): Promise<StoredTile[]>;
}

type NamedRow = TileRow & Pick<StoredTile, 'names'>;

const storedTile = (place: TilePlace, row: NamedRow): StoredTile => ({
  ...place,
  id: row.id,
  names: row.names,
  ways: once(() => readLines(row.ways)),
  areas: once(() => readLines(row.areas)),
  districts: once(() => readLines(row.districts)),
});

async function readRows(
  sql: Sql,
  ids: number[],
): Promise<Map<number, NamedRow>> {
  const wanted = oneOf('tile.id', ids);
  const rows = await sql.all<TileRow & NameListRow>(
    `SELECT tile.*, names FROM tile
     JOIN name_list ON name_list.id = nameList WHERE ${wanted.sql}`,
    wanted.params,
  );
  const shared = memoize((text: string) => once(() => readNames(text)));
  return new Map(
    rows.map((row) => [row.id, { ...row, names: shared(row.names) }]),
  );
}

/** @throws Where the database is no street file, or one of another format. */
export async function openStreets(sql: Sql): Promise<Streets> {
  const [row] = await sql.all<{ json: string }>(
    'SELECT json FROM street_header',
  );
  const header = JSON.parse(row!.json) as StreetHeader;
  if (header.format !== STREETS_FORMAT) {
    throw new Error(
      `The street file has format ${header.format}, not ${STREETS_FORMAT}.`,
    );
  }

  // Least recently used first. It holds promises, so that a view and a walk
  // that ask at once share one reading.
  const cache = new Map<number, Promise<StoredTile | undefined>>();
  return {
    ...header,
    async tilesAt(places) {
      const ids = places.map((place) => tileId(header.grid, place));
      const missing = ids.filter((id) => !cache.has(id));
      const rows = missing.length > 0 ? readRows(sql, missing) : undefined;
      rows?.catch(() => missing.forEach((id) => cache.delete(id)));
      const tiles = ids.map((id, at) => {
        const tile =
          cache.get(id) ??
          rows!.then((read) => {
            const found = read.get(id);
            return found && storedTile(places[at]!, found);
          });
        cache.delete(id);
        cache.set(id, tile);
        return tile;
      });
      for (const id of cache.keys()) {
        if (cache.size <= CACHED_TILES) break;
        cache.delete(id);
      }
      return (await Promise.all(tiles)).filter((tile) => tile !== undefined);
    },
  };
}

/** Works something out once for each tile, and forgets it with the tile. */
export function perTile<T, Rest extends unknown[]>(
  make: (tile: StoredTile, ...rest: Rest) => T,
): (tile: StoredTile, ...rest: Rest) => T {
  const made = new WeakMap<StoredTile, T>();
  return (tile, ...rest) => {
    if (!made.has(tile)) made.set(tile, make(tile, ...rest));
    return made.get(tile)!;
  };
}
