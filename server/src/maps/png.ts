import { buffer } from 'node:stream/consumers';
import { crc32, createDeflate } from 'node:zlib';

const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
/** Eight bits each of red, green, blue and alpha, without interlacing. */
const RGBA_FORMAT = Buffer.of(8, 6, 0, 0, 0);
const BYTES_PER_PIXEL = 4;
const ROWS_PER_BATCH = 128;
const OUTPUT_BYTES = 256 * 1024;
/** Flat colours gain little from zlib's slower levels. */
const LEVEL = 3;

export interface Size {
  width: number;
  height: number;
}

/**
 * Bands of opaque RGBA rows as one PNG. resvg's own encoder takes only a whole
 * picture, and about three times as long.
 */
export async function encodePng(bands: Buffer[], size: Size): Promise<Buffer> {
  const data = await deflatedRows(bands, size.width * BYTES_PER_PIXEL);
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

async function deflatedRows(bands: Buffer[], stride: number): Promise<Buffer> {
  const deflate = createDeflate({ level: LEVEL, chunkSize: OUTPUT_BYTES });
  const output = buffer(deflate);
  // Each row follows a zero, which says that it is not filtered.
  const batch = Buffer.alloc(ROWS_PER_BATCH * (1 + stride));
  for (const band of bands) {
    for (let from = 0; from < band.length;) {
      let filled = 0;
      for (; filled < batch.length && from < band.length; from += stride) {
        filled += 1 + band.copy(batch, filled + 1, from, from + stride);
      }
      await new Promise((done) =>
        deflate.write(batch.subarray(0, filled), done),
      );
    }
  }
  deflate.end();
  return output;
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
