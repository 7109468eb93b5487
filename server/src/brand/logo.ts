import {
  channelsOf,
  colorOf,
  contrast,
} from '@offline-transit/timetable/drawing';
import { clamp, maxBy, minBy, range, sumBy } from 'es-toolkit';
import { PNG } from 'pngjs';
import { shrunk, type Bitmap } from './drawing';

/** What it takes to make every icon of an agency's picture. */
export interface Logo {
  /** It has a ground of its own, which reaches the corners. */
  isTile: boolean;
  ground: string;
  /** A PNG that is opaque only where the picture differs from its ground. */
  outline(): Buffer;
}

interface Pixel {
  x: number;
  y: number;
  channels: number[];
  alpha: number;
}

/** WCAG's level for a graphic. */
const GRAPHIC_CONTRAST = 3;
const STUDY_PIXELS = 256;
/** A gradient or a shadow, as a share of the picture's widest difference. */
const FAINT = 0.4;
const SHARPNESS = 4;

const pixelsOf = ({ width, data }: PNG): Pixel[] =>
  range(data.length / 4).map((at) => ({
    x: at % width,
    y: Math.floor(at / width),
    channels: [...data.subarray(4 * at, 4 * at + 3)],
    alpha: data[4 * at + 3]!,
  }));

/** The first of the brand's colour, white and black that the pixels show on. */
function groundFor(pixels: readonly Pixel[], color: string): string {
  const weight = sumBy(pixels, ({ alpha }) => alpha) || 1;
  const mean = colorOf(
    range(3).map(
      (at) =>
        sumBy(pixels, ({ channels, alpha }) => channels[at]! * alpha) / weight,
    ),
  );
  const shows = (ground: string): boolean =>
    contrast(mean, ground) >= GRAPHIC_CONTRAST;
  return [color, '#FFFFFF'].find(shows) ?? '#000000';
}

/** Cut to its edges. */
function outlineOf(pixels: readonly Pixel[], ground: string): Buffer {
  const under = channelsOf(ground);
  const gaps = pixels.map(
    ({ channels, alpha }) =>
      alpha *
      Math.max(...channels.map((value, at) => Math.abs(value - under[at]!))),
  );
  const widest = maxBy(gaps, (gap) => gap)!;
  const inked = pixels
    .map(({ x, y }, at) => ({
      x,
      y,
      ink: (gaps[at]! / widest - FAINT) * SHARPNESS,
    }))
    .filter(({ ink }) => ink > 0);
  const span = (axis: 'x' | 'y'): [start: number, length: number] => {
    const along = (pixel: (typeof inked)[number]): number => pixel[axis];
    const start = along(minBy(inked, along)!);
    return [start, along(maxBy(inked, along)!) - start + 1];
  };
  const [[left, width], [top, height]] = [span('x'), span('y')];
  const outline = new PNG({ width, height });
  for (const { x, y, ink } of inked) {
    outline.data[4 * ((y - top) * width + x - left) + 3] = 255 * clamp(ink, 1);
  }
  return PNG.sync.write(outline);
}

export function logoOf(bitmap: Bitmap, color: string): Logo {
  const pixels = pixelsOf(PNG.sync.read(shrunk(bitmap, STUDY_PIXELS).png));
  const corner = pixels[0]!;
  const isTile = corner.alpha === 255 && pixels.at(-1)!.alpha === 255;
  const ground = isTile ? colorOf(corner.channels) : groundFor(pixels, color);
  return { isTile, ground, outline: () => outlineOf(pixels, ground) };
}
