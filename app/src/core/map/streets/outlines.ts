import type { StreetTile, WayKind } from '@offline-transit/timetable/streets';

type AreaKind = StreetTile['areas'][number]['kind'];

/** What is drawn in one go. */
export type Layer = AreaKind | WayKind | 'tunnel';

export type Outlines = Map<Layer, string>;

const known = new WeakMap<StreetTile, Outlines>();

/** SVG steps from the tile's origin, so they hold wherever the tile lies. */
function outlinesOf({ areas, ways }: StreetTile): Outlines {
  const pens = new Map<Layer, { x: number; y: number; text: string }>();
  const trace = (layer: Layer, points: readonly number[]): void => {
    const pen = pens.get(layer) ?? { x: 0, y: 0, text: '' };
    const steps: number[] = [];
    let { x, y } = pen;
    for (let at = 0; at < points.length; at += 2) {
      steps.push(points[at]! - x, points[at + 1]! - y);
      x = points[at]!;
      y = points[at + 1]!;
    }
    pens.set(layer, { x, y, text: `${pen.text}m${steps.join(' ')}` });
  };
  for (const { kind, rings } of areas) {
    for (const ring of rings) trace(kind, ring);
  }
  for (const { kind, tunnel, points } of ways) {
    trace(tunnel ? 'tunnel' : kind, points);
  }
  return new Map([...pens].map(([layer, { text }]) => [layer, text]));
}

/**
 * One SVG path for each layer, in the first tile's units. Areas that are filled
 * together show no seam between tiles.
 */
export function joinedOutlines(tiles: readonly StreetTile[]): Outlines {
  const joined: Outlines = new Map();
  for (const tile of tiles) {
    const { origin, degreesPerUnit } = tiles[0]!;
    const x = Math.round((tile.origin.lon - origin.lon) / degreesPerUnit.lon);
    const y = Math.round((origin.lat - tile.origin.lat) / degreesPerUnit.lat);
    if (!known.has(tile)) known.set(tile, outlinesOf(tile));
    for (const [layer, steps] of known.get(tile)!) {
      joined.set(layer, `${joined.get(layer) ?? ''}M${x} ${y}${steps}`);
    }
  }
  return joined;
}
