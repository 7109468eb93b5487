import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Point } from '@offline-transit/timetable/geo';
import type { OsmElement, OsmNode, Tags } from '../../src/osm/elements';
import { writePbf } from '../../src/osm/write-pbf';
import { openStreetsFile } from '../../src/release/open-schedule';
import { compileStreets } from '../../src/streets/compile-streets';
import { point } from '../support/feed';
import { scratchFolder } from '../support/scratch';

export const STREET = { highway: 'residential' };

/** `300,-20` is 300 m east and 20 m south of the test feeds' origin. */
export function at(place: string): Point {
  const [east, north] = place.split(',').map(parseFloat);
  return point(north!, east);
}

/**
 * A made-up extract. Ways that name the same place share its node. A letter
 * after a place makes another node there, and `?` one that the extract lacks.
 */
export class Town {
  private readonly nodes = new Map<string, OsmNode>();
  private readonly shapes: OsmElement[] = [];

  constructor(private readonly locate = at) {}

  node(place: string, tags?: Tags): this {
    const id = this.nodes.get(place)?.id ?? this.nodes.size + 1;
    this.nodes.set(place, { type: 'node', id, ...this.locate(place), tags });
    return this;
  }

  way(places: string, tags: Tags = STREET): this {
    const refs = places.split(' ').map((place) => {
      if (!this.nodes.has(place)) this.node(place);
      return this.nodes.get(place)!.id;
    });
    this.shapes.push({ type: 'way', id: this.shapes.length + 1, refs, tags });
    return this;
  }

  /** A member that is `?` is missing from the extract. */
  multipolygon(tags: Tags, outer: string[], inner: string[] = []): this {
    const members = [...outer, ...inner].map((places, index) => ({
      type: 'way' as const,
      ref: places === '?' ? 1e9 : this.way(places, {}).shapes.length,
      role: index < outer.length ? 'outer' : 'inner',
    }));
    const id = this.shapes.length + 1;
    tags = { type: 'multipolygon', ...tags };
    this.shapes.push({ type: 'relation', id, members, tags });
    return this;
  }

  get elements(): OsmElement[] {
    const held = [...this.nodes].filter(([place]) => !place.endsWith('?'));
    return [...held.map(([, node]) => node), ...this.shapes];
  }

  /** @param stops Their places. */
  open(stops = '0,0') {
    const path = saved(writePbf(this.elements));
    return openExtract(path, stops.split(' ').map(this.locate));
  }
}

export function saved(bytes: Uint8Array | string): string {
  const path = join(scratchFolder(), 'town.osm.pbf');
  writeFileSync(path, bytes);
  return path;
}

const closers: (() => void)[] = [];
afterAll(() => closers.forEach((close) => close()));

export async function openExtract(path: string, stops: Point[]) {
  const compiled = await compileStreets(path, stops);
  const { streets, close } = await openStreetsFile(compiled.bytes);
  closers.push(close);
  return { ...compiled, streets };
}
