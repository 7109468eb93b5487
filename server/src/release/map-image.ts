import type { MapMeta, MapsMeta } from '@offline-transit/timetable/contract';
import type { Size } from '@offline-transit/timetable/drawing';
import type { Mode } from '@offline-transit/timetable/format';
import { assetOf, type Asset } from './asset';

const PNG_START = Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex');
const PNG_END = Buffer.from('0000000049454e44ae426082', 'hex');

export type MapImage = Asset & Size & Pick<MapMeta, 'focus'>;

/** Null for a mode that has no lines. */
export type MapImages = Record<Mode, MapImage | null>;

/** @throws Error naming `label` unless the bytes are a whole PNG. */
export function mapImageOf(bytes: Buffer, label: string): MapImage {
  if (!bytes.subarray(0, PNG_START.length).equals(PNG_START)) {
    throw new Error(`${label} is not a PNG image`);
  }
  if (bytes.lastIndexOf(PNG_END) < 0) throw new Error(`${label} is cut off`);
  const width = bytes.readUInt32BE(PNG_START.length);
  const height = bytes.readUInt32BE(PNG_START.length + 4);
  return { width, height, ...assetOf(bytes) };
}

export function mapsMeta(maps: MapImages): MapsMeta {
  const describe = (image: MapImage | null): MapMeta | null =>
    image && {
      sizeBytes: image.bytes.length,
      sha256: image.sha256,
      width: image.width,
      height: image.height,
      focus: image.focus,
    };
  return { rail: describe(maps.rail), bus: describe(maps.bus) };
}
