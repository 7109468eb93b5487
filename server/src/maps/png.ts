import { promisify } from 'node:util';
import { crc32, deflate } from 'node:zlib';
import type { Size } from '@offline-transit/timetable/drawing';

const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
/** Eight bits each of red, green, blue and alpha, not interlaced. */
const RGBA = Buffer.from([8, 6, 0, 0, 0]);
/** Flat colours gain little from row filters or zlib's slower levels. */
const UNFILTERED = Buffer.from([0]);
const QUICK = { level: 3, chunkSize: 2 ** 22 };

/**
 * Bands of RGBA rows as one PNG. resvg encodes only what it drew at once, and
 * pngjs takes a sixth of a build to copy the rows byte by byte.
 * @param note The text chunk to follow the header.
 */
export async function encodePng(
  bands: Buffer[],
  { width, height }: Size,
  note: string,
): Promise<Buffer> {
  const rows: Buffer[] = [];
  for (const band of bands) {
    for (let at = 0; at < band.length; at += 4 * width) {
      rows.push(UNFILTERED, band.subarray(at, at + 4 * width));
    }
  }
  return Buffer.concat([
    SIGNATURE,
    chunk('IHDR', uint32(width), uint32(height), RGBA),
    chunk('tEXt', Buffer.from(note, 'latin1')),
    chunk('IDAT', await promisify(deflate)(Buffer.concat(rows), QUICK)),
    chunk('IEND'),
  ]);
}

function uint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function chunk(type: string, ...data: Buffer[]): Buffer {
  const body = Buffer.concat([Buffer.from(type), ...data]);
  return Buffer.concat([
    uint32(body.length - type.length),
    body,
    uint32(crc32(body)),
  ]);
}
