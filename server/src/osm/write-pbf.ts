// Field numbers are those of https://wiki.openstreetmap.org/wiki/PBF_Format.
import { deflateSync } from 'node:zlib';
import Pbf from 'pbf';
import type { OsmElement, OsmNode, OsmRelation, OsmWay } from './elements';

const BLOCK_ELEMENTS = 8000;
const UNITS_PER_DEGREE = 1e7;
const MEMBER_TYPES = ['node', 'way', 'relation'];

/** A text's place in its block's string table. */
type Intern = (text: string) => number;

function message(write: (pbf: Pbf) => void): Uint8Array {
  const pbf = new Pbf();
  write(pbf);
  return pbf.finish();
}

const deltas = (values: number[]): number[] =>
  values.map((value, at) => value - (values[at - 1] ?? 0));

const tagsOf = ({ tags = {} }: OsmElement, intern: Intern): number[][] =>
  Object.entries(tags).flatMap(([key, value]) =>
    value === undefined ? [] : [[intern(key), intern(value)]],
  );

function denseNodes(nodes: OsmNode[], intern: Intern): Uint8Array {
  const units = (axis: 'lat' | 'lon'): number[] =>
    deltas(nodes.map((node) => Math.round(node[axis] * UNITS_PER_DEGREE)));
  return message((pbf) => {
    pbf.writePackedSVarint(1, deltas(nodes.map(({ id }) => id)));
    pbf.writePackedSVarint(8, units('lat'));
    pbf.writePackedSVarint(9, units('lon'));
    pbf.writePackedVarint(
      10,
      nodes.flatMap((node) => [...tagsOf(node, intern).flat(), 0]),
    );
  });
}

function wayOrRelation(
  element: OsmWay | OsmRelation,
  intern: Intern,
): Uint8Array {
  const tags = tagsOf(element, intern);
  return message((pbf) => {
    const list = <T>(
      field: number,
      items: T[],
      of: (item: T) => number,
    ): void => pbf.writePackedVarint(field, items.map(of));
    pbf.writeVarintField(1, element.id);
    list(2, tags, ([key]) => key!);
    list(3, tags, ([, value]) => value!);
    if (element.type === 'way') {
      return pbf.writePackedSVarint(8, deltas(element.refs));
    }
    const { members } = element;
    list(8, members, ({ role }) => intern(role));
    pbf.writePackedSVarint(9, deltas(members.map(({ ref }) => ref)));
    list(10, members, ({ type }) => MEMBER_TYPES.indexOf(type));
  });
}

/** @param elements All of one type. */
function dataBlock(elements: OsmElement[]): Uint8Array {
  const strings = new Map([['', 0]]);
  const intern: Intern = (text) =>
    strings.get(text) ?? strings.set(text, strings.size).size - 1;
  const group = message((pbf) => {
    const nodes = elements.filter((element) => element.type === 'node');
    if (nodes.length > 0) pbf.writeBytesField(2, denseNodes(nodes, intern));
    for (const element of elements) {
      if (element.type === 'node') continue;
      const field = element.type === 'way' ? 3 : 4;
      pbf.writeBytesField(field, wayOrRelation(element, intern));
    }
  });
  const table = message((pbf) => {
    for (const text of strings.keys())
      pbf.writeBytesField(1, Buffer.from(text));
  });
  return message((pbf) => {
    pbf.writeBytesField(1, table);
    pbf.writeBytesField(2, group);
  });
}

function framed(type: string, block: Uint8Array): Buffer {
  const blob = message((pbf) => {
    pbf.writeVarintField(2, block.length);
    pbf.writeBytesField(3, deflateSync(block));
  });
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, blob]);
}

/**
 * The bytes of an `.osm.pbf` file with these elements, in the order given.
 * Other tools expect nodes, then ways, then relations, each by rising id.
 */
export function writePbf(elements: Iterable<OsmElement>): Buffer {
  const features = message((pbf) => {
    pbf.writeStringField(4, 'OsmSchema-V0.6');
    pbf.writeStringField(4, 'DenseNodes');
  });
  const frames = [framed('OSMHeader', features)];
  let block: OsmElement[] = [];
  const flush = (): void => {
    if (block.length > 0) frames.push(framed('OSMData', dataBlock(block)));
    block = [];
  };
  for (const element of elements) {
    if (block.length === BLOCK_ELEMENTS || block[0]?.type !== element.type) {
      flush();
    }
    block.push(element);
  }
  flush();
  return Buffer.concat(frames);
}
