import type { Mode } from '@offline-transit/timetable/queries';
import { assetOf, type Asset } from '../publish/asset';
import { sizeOfPng, type Size } from './png';

interface MapMeta extends Size {
  sizeBytes: number;
  sha256: string;
}

export type MapImage = Asset & Size;

/** Null for a mode that has no lines. */
export type MapImages = Record<Mode, MapImage | null>;

/** @throws Error naming `label` unless the bytes are a whole PNG. */
export function mapImageOf(bytes: Buffer, label: string): MapImage {
  return { ...sizeOfPng(bytes, label), ...assetOf(bytes) };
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
