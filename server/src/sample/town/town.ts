import { between } from '../../lanes/vectors';
import type { OsmElement, OsmNode, OsmWay, Tags } from '../../osm/elements';
import { pointAt, type Spot } from '../sites';
import { avenues } from './avenues';
import { byways } from './byways';
import { DISTRICTS } from './districts';
import { joinStreets } from './junctions';
import {
  COAST,
  ISLANDS,
  LAKES,
  MOTORWAY,
  PARKS,
  SETTLED_ISLANDS,
  WATERWAYS,
  banksOf,
} from './land';
import { type Outline } from './outlines';
import { planDistricts } from './plan';

/** The sample's fictional town, as an OpenStreetMap extract would hold it. */
export function townElements(): OsmElement[] {
  const nodes = new Map<string, OsmNode>();
  const ways: OsmWay[] = [];
  function nodeAt(spot: Spot): OsmNode {
    const point = pointAt(spot);
    const key = `${point.lat} ${point.lon}`;
    if (!nodes.has(key))
      nodes.set(key, { type: 'node', id: nodes.size + 1, ...point });
    return nodes.get(key)!;
  }
  function add(line: Outline, tags: Tags): void {
    const refs = line
      .map((spot) => nodeAt(spot).id)
      .filter((id, i, all) => id !== all[i - 1]);
    ways.push({ type: 'way', id: ways.length + 1, refs, tags });
  }

  const roads = avenues();
  const { streets, greens } = planDistricts(roads);
  for (const { line, highway, name } of joinStreets([
    ...roads,
    ...byways(),
    ...streets,
  ])) {
    add(line, { highway, name });
  }
  add(MOTORWAY, { highway: 'motorway', name: 'Coast Highway' });
  add(COAST, { natural: 'coastline' });
  for (const [, shore] of ISLANDS) add(shore, { natural: 'coastline' });
  for (const [name, shore] of LAKES) add(shore, { natural: 'water', name });
  for (const [name, edge] of PARKS) add(edge, { leisure: 'park', name });
  for (const green of greens) add(green, { leisure: 'park' });
  for (const waterway of WATERWAYS) {
    add(waterway.course, { waterway: waterway.kind, name: waterway.name });
    add(banksOf(waterway), { natural: 'water' });
  }

  const label = (spot: Spot, place: string, name: string): void => {
    nodeAt(spot).tags = { place, name };
  };
  label({ x: 0.5, y: 1.3 }, 'city', 'Alder Bay');
  // Beside its site, whose own name and marker lie there.
  for (const { corner, name } of DISTRICTS)
    label(corner(1.5, 1.5), 'suburb', name);
  for (const [name, shore] of SETTLED_ISLANDS)
    label(between(shore[0]!, shore[16]!, 0.5), 'suburb', name);
  return [...nodes.values(), ...ways];
}
