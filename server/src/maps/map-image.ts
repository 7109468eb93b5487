import type { Mode } from '@offline-transit/timetable';

import { assetOf } from '../publish/asset';
import type { Asset } from '../publish/asset';

export interface MapMeta {
  sizeBytes: number;
  sha256: string;
  width: number;
  height: number;
}

export interface MapImage extends Asset {
  width: number;
  height: number;
}

/** Null for a mode that has no lines. */
export type MapImages = Record<Mode, MapImage | null>;

const PNG_START = Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex');
const PNG_END = Buffer.from('0000000049454e44ae426082', 'hex');

/** @throws Error naming `label` unless the bytes are a whole PNG. */
export function mapImageOf(bytes: Buffer, label: string): MapImage {
  if (!bytes.subarray(0, PNG_START.length).equals(PNG_START)) {
    throw new Error(`${label} is not a PNG image`);
  }
  if (bytes.lastIndexOf(PNG_END) < 0) throw new Error(`${label} is cut off`);
  return {
    ...assetOf(bytes),
    width: bytes.readUInt32BE(PNG_START.length),
    height: bytes.readUInt32BE(PNG_START.length + 4),
  };
}

/** What `GET /maps/meta` answers. */
export function mapsMeta(maps: MapImages): Record<Mode, MapMeta | null> {
  const describe = (image: MapImage | null): MapMeta | null =>
    image && {
      sizeBytes: image.bytes.length,
      sha256: image.sha256,
      width: image.width,
      height: image.height,
    };
  return { rail: describe(maps.rail), bus: describe(maps.bus) };
}
