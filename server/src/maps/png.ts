import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { crc32, createDeflate } from 'node:zlib';

const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
/** Eight bits each of red, green, blue and alpha, without interlacing. */
const RGBA_FORMAT = Buffer.of(8, 6, 0, 0, 0);
const BYTES_PER_PIXEL = 4;
const UNFILTERED = Buffer.of(0);
const ROWS_PER_BAND = 128;
/** Flat colours gain little from zlib's slower levels. */
const LEVEL = 3;

export interface Size {
  width: number;
  height: number;
}

/**
 * Opaque pixels as a PNG. resvg's own encoder holds up the thread, and takes
 * about three times as long.
 */
export async function encodePng(rgba: Buffer, size: Size): Promise<Buffer> {
  const bands = Readable.from(bandsOf(rgba, size), { objectMode: false });
  const data = await buffer(bands.pipe(createDeflate({ level: LEVEL })));
  return Buffer.concat([
    SIGNATURE,
    chunk('IHDR', word(size.width), word(size.height), RGBA_FORMAT),
    chunk('IDAT', data),
    chunk('IEND'),
  ]);
}

/** @throws Error naming `label` unless the bytes are a whole PNG. */
export function sizeOfPng(bytes: Buffer, label: string): Size {
  const header = SIGNATURE.length + 8;
  const isPng =
    bytes.subarray(0, SIGNATURE.length).equals(SIGNATURE) &&
    bytes.toString('latin1', header - 4, header) === 'IHDR';
  if (!isPng) throw new Error(`${label} is not a PNG image`);
  if (bytes.lastIndexOf(chunk('IEND')) < 0) {
    throw new Error(`${label} is cut off`);
  }
  return {
    width: bytes.readUInt32BE(header),
    height: bytes.readUInt32BE(header + 4),
  };
}

function* bandsOf(rgba: Buffer, { width, height }: Size): Generator<Buffer> {
  const stride = width * BYTES_PER_PIXEL;
  for (let top = 0; top < height; top += ROWS_PER_BAND) {
    const parts = [];
    for (let row = top; row < Math.min(height, top + ROWS_PER_BAND); row++) {
      parts.push(UNFILTERED, rgba.subarray(row * stride, (row + 1) * stride));
    }
    yield Buffer.concat(parts);
  }
}

function chunk(type: string, ...parts: Buffer[]): Buffer {
  const body = Buffer.concat([Buffer.from(type), ...parts]);
  const length = word(body.length - type.length);
  return Buffer.concat([length, body, word(crc32(body))]);
}

function word(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}
