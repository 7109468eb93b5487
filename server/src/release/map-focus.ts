import type { Box } from '@offline-transit/timetable/drawing';

/*
 * A drawn map's busiest part is noted in the PNG itself, as the text chunk
 * after its header, so that it is never parted from its picture.
 */

const HEADER_END = 33;
const NOTE = /^tEXtFocus\0(-?\d+) (-?\d+) ([1-9]\d*) ([1-9]\d*);/;

export function focusNote({ x, y, width, height }: Box): string {
  return `Focus\0${[x, y, width, height].map(Math.round).join(' ')};`;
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
