import { crc32 } from 'node:zlib';
import type { Box } from '@offline-transit/timetable/drawing';

/*
 * A drawn map's busiest part is noted in the PNG itself, as the text chunk
 * after its header, so that it is never parted from its picture.
 */

const HEADER_END = 33;
const NOTE = /^tEXtFocus\0(-?\d+) (-?\d+) ([1-9]\d*) ([1-9]\d*);/;

export function withFocus(png: Buffer, { x, y, width, height }: Box): Buffer {
  const numbers = [x, y, width, height].map(Math.round).join(' ');
  const note = Buffer.from(`tEXtFocus\0${numbers};`, 'latin1');
  const [length, sum] = [Buffer.alloc(4), Buffer.alloc(4)];
  length.writeUInt32BE(note.length - 'tEXt'.length);
  sum.writeUInt32BE(crc32(note));
  const [header, rest] = [
    png.subarray(0, HEADER_END),
    png.subarray(HEADER_END),
  ];
  return Buffer.concat([header, length, note, sum, rest]);
}

/** Undefined for an operator's own picture. */
export function focusOf(png: Buffer): Box | undefined {
  const found = NOTE.exec(
    png.toString('latin1', HEADER_END + 4, HEADER_END + 64),
  );
  if (!found) return undefined;
  const [x, y, width, height] = found.slice(1).map(Number);
  return { x: x!, y: y!, width: width!, height: height! };
}
