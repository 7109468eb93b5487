// Field numbers are those of https://wiki.openstreetmap.org/wiki/PBF_Format.
import type { FileHandle } from 'node:fs/promises';
import { inflateSync } from 'node:zlib';
import Pbf from 'pbf';

/** The format's own limits. */
const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOB_BYTES = 32 * 1024 * 1024;

/** Where one block lies in the file. It may reach past a cut file's end. */
export interface Frame {
  type: string;
  start: number;
  end: number;
}

export async function bytesAt(
  file: FileHandle,
  start: number,
  length: number,
): Promise<Buffer> {
  const buffer = Buffer.alloc(length);
  const { bytesRead } = await file.read(buffer, 0, length, start);
  return buffer.subarray(0, bytesRead);
}

/** @throws Where no frame begins at `at`. */
export async function frameAt(file: FileHandle, at: number): Promise<Frame> {
  const prefix = await bytesAt(file, at, 4);
  const length = prefix.length === 4 ? prefix.readUInt32BE() : 0;
  if (length > MAX_HEADER_BYTES) throw new Error('a header is too long');
  const start = at + 4 + length;
  const frame = { type: '', start, end: start };
  const header = await bytesAt(file, at + 4, length);
  if (prefix.length < 4 || header.length < length) return frame;
  const pbf = new Pbf(header);
  pbf.readFields((field) => {
    if (field === 1) frame.type = pbf.readString();
    if (field === 3) frame.end = start + pbf.readVarint();
  });
  const size = frame.end - start;
  if (!(size > 0 && size <= MAX_BLOB_BYTES)) throw new Error('a bad header');
  return frame;
}

/**
 * A frame's contents, or undefined where they are not packed with zlib.
 * @throws Where they fail their checksum.
 */
export async function blockOf(
  file: FileHandle,
  { start, end }: Frame,
): Promise<Buffer | undefined> {
  const pbf = new Pbf(await bytesAt(file, start, end - start));
  let block: Buffer | undefined;
  pbf.readFields((field) => {
    if (field === 1) block = Buffer.from(pbf.readBytes());
    if (field === 3) {
      block = inflateSync(pbf.readBytes(), { maxOutputLength: MAX_BLOB_BYTES });
    }
  });
  return block;
}

/** What an `OSMHeader` block says that its reader must understand. */
export function requiredFeatures(block: Buffer): string[] {
  const pbf = new Pbf(block);
  const features: string[] = [];
  pbf.readFields((field) => {
    if (field !== 4 && field !== 5) return;
    const feature = pbf.readString();
    // It is listed as optional, but such a file leaves most nodes out.
    if (field === 4 || feature === 'LocationsOnWays') features.push(feature);
  });
  return features;
}
