import { constants } from 'node:zlib';
import type { Size } from '@offline-transit/timetable/drawing';
import { PNG } from 'pngjs';

/** Flat colours gain little from row filters or zlib's slower levels. */
const QUICK = {
  filterType: 0,
  deflateLevel: 3,
  deflateStrategy: constants.Z_DEFAULT_STRATEGY,
};

/** Bands of RGBA rows as one PNG. resvg encodes only what it drew at once. */
export function encodePng(bands: Buffer[], { width, height }: Size): Buffer {
  const picture = { width, height, data: Buffer.concat(bands) };
  return PNG.sync.write(picture as PNG, { ...QUICK });
}
