import { readFileSync, statSync } from 'node:fs';
import { attempt } from 'es-toolkit';
import { PNG } from 'pngjs';
import { mapImageOf } from '../release/map-image';
import { shrunk, type Bitmap } from './drawing';

const PIXELS = { least: 512, used: 1024, most: 4096 };
const MOST_MEGABYTES = 10;

/** @throws Error naming `label` and the file, unless it is a fit PNG. */
export function readIcon(path: string, label: string): Bitmap {
  const name = `${label} (${path})`;
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new Error(`${name} is not a file`);
  if (stats.size > MOST_MEGABYTES * 1e6) {
    throw new Error(`${name} is over ${MOST_MEGABYTES} MB`);
  }
  const png = readFileSync(path);
  const { width, height } = mapImageOf(png, name);
  if (width !== height || width < PIXELS.least || width > PIXELS.most) {
    throw new Error(
      `${name} must be a square of ${PIXELS.least} to ${PIXELS.most} pixels, not ${width} by ${height}`,
    );
  }
  // resvg would draw nothing, and not say so.
  const [, decoded] = attempt(() => PNG.sync.read(png));
  if (!decoded) throw new Error(`${name} is damaged`);
  const { data } = decoded;
  if (data.subarray(4).equals(data.subarray(0, -4))) {
    throw new Error(`${name} is blank`);
  }
  return shrunk({ png, pixels: width }, PIXELS.used);
}
