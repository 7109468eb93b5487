import { constants } from 'node:zlib';

import { PNG } from 'pngjs';

const PNG_START = Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex');
const PNG_END = Buffer.from('0000000049454e44ae426082', 'hex');

/** Flat colours gain little from row filters or zlib's slower levels. */
const QUICK = {
  filterType: 0,
  deflateLevel: 3,
  deflateStrategy: constants.Z_DEFAULT_STRATEGY,
};

export interface Size {
  width: number;
  height: number;
}

/** Bands of RGBA rows as one PNG. resvg encodes only what it drew at once. */
export function encodePng(bands: Buffer[], { width, height }: Size): Buffer {
  const picture = { width, height, data: Buffer.concat(bands) };
  return PNG.sync.write(picture as PNG, { ...QUICK });
}

/** @throws Error naming `label` unless the bytes are a whole PNG. */
export function sizeOfPng(bytes: Buffer, label: string): Size {
  if (!bytes.subarray(0, PNG_START.length).equals(PNG_START)) {
    throw new Error(`${label} is not a PNG image`);
  }
  if (bytes.lastIndexOf(PNG_END) < 0) throw new Error(`${label} is cut off`);
  return {
    width: bytes.readUInt32BE(PNG_START.length),
    height: bytes.readUInt32BE(PNG_START.length + 4),
  };
}
