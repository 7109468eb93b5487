import {
  AREA_KINDS,
  TILE_UNITS,
  tileId,
  unitsAt,
  type AreaKind,
  type Grid,
  type TilePlace,
} from '@offline-transit/timetable/streets';
import { compact } from 'es-toolkit';
import type { StopReach } from './coverage';
import type { Piece } from './cut-line';
import { tileRows, type Draft } from './tile-rows';

/** How far a simplified line may stray, in the units of its level. */
export const TOLERANCE = 1;

/** A tile of level 0 shares its names with the tile of level 1 over it. */
const LEAST_NAME_LEVEL = 1;

/** A piece's points from its tile's corner, with none repeated. */
function flat({ column, row, points }: Piece): number[] {
  const values: number[] = [];
  for (const point of points) {
    const x = Math.round(point.x) - column * TILE_UNITS;
    const y = Math.round(point.y) - row * TILE_UNITS;
    if (x !== values.at(-2) || y !== values.at(-1)) values.push(x, y);
  }
  // A copy has no spare room, and millions of these are held.
  return values.slice();
}

/** Collects what each tile holds. Pieces are in the units of their level. */
export class TileStore {
  /** Undefined for a tile that is too far from the stops. */
  private readonly drafts = new Map<number, Draft | undefined>();

  constructor(
    readonly grid: Grid,
    private readonly reach: StopReach,
  ) {}

  addWay(level: number, style: number, name: string, piece: Piece): void {
    const points = flat(piece);
    const draft = points.length > 2 && this.draftAt({ level, ...piece });
    if (draft) draft.ways.push({ style, name, points });
  }

  /** @param rings All in one tile. */
  addArea(level: number, kind: AreaKind, rings: Piece[]): void {
    const draft = this.draftAt({ level, ...rings[0]! });
    rings.forEach((ring, at) =>
      draft?.areas.push({
        style: AREA_KINDS.indexOf(kind),
        name: at === 0 ? 1 : 0,
        points: flat(ring),
      }),
    );
  }

  addDistrict(level: number, rank: number, name: string, piece: Piece): void {
    const draft = this.draftAt({ level, ...piece });
    draft?.districts.push({ style: rank, name, points: flat(piece) });
  }

  /** Whether any of the tiles from one corner to the other is stored. */
  keeps(first: TilePlace, last = first): boolean {
    const side = TILE_UNITS * unitsAt(first.level);
    return this.reach.keepsTilesIn(first.level, {
      minX: first.column * side,
      minY: first.row * side,
      maxX: (last.column + 1) * side,
      maxY: (last.row + 1) * side,
    });
  }

  hasWaysIn(place: TilePlace): boolean {
    return !!this.drafts.get(tileId(this.grid, place))?.ways.length;
  }

  rows(): ReturnType<typeof tileRows> {
    return tileRows(compact([...this.drafts.values()]));
  }

  private draftAt(place: TilePlace): Draft | undefined {
    const { level, column, row } = place;
    const side = TILE_UNITS * unitsAt(level);
    const { width, height } = this.grid;
    const beyond = column * side > width || row * side > height;
    if (beyond || column < 0 || row < 0) return undefined;
    const id = tileId(this.grid, place);
    if (!this.drafts.has(id)) {
      this.drafts.set(id, this.keeps(place) ? this.draft(place) : undefined);
    }
    return this.drafts.get(id);
  }

  private draft({ level, column, row }: TilePlace): Draft {
    const nameLevel = Math.max(level, LEAST_NAME_LEVEL);
    const across = unitsAt(nameLevel - level);
    const nameList = tileId(this.grid, {
      level: nameLevel,
      column: Math.floor(column / across),
      row: Math.floor(row / across),
    });
    const id = tileId(this.grid, { level, column, row });
    return { id, nameList, ways: [], areas: [], districts: [] };
  }
}
