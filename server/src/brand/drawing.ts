import { Resvg } from '@resvg/resvg-js';

/** A square picture. Its body is SVG on a canvas from 0 to 100. */
export interface Drawing {
  body: string;
  pixels: number;
}

export interface Bitmap {
  png: Buffer;
  pixels: number;
}

export const svgOf = ({ body }: Drawing): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${body}</svg>\n`;

export function pngOf(drawing: Drawing): Buffer {
  return new Resvg(svgOf(drawing), {
    fitTo: { mode: 'width', value: drawing.pixels },
    font: { loadSystemFonts: false },
  })
    .render()
    .asPng();
}

/** The PNG in the middle of the canvas, `side` wide or tall. */
export function image(png: Buffer, side = 100): string {
  const at = (100 - side) / 2;
  return `<image x="${at}" y="${at}" width="${side}" height="${side}" href="data:image/png;base64,${png.toString('base64')}"/>`;
}

/** Halves it down to `pixels`, since one long step leaves jagged edges. */
export function shrunk(bitmap: Bitmap, pixels: number): Bitmap {
  if (bitmap.pixels <= pixels) return bitmap;
  const next = Math.max(pixels, Math.ceil(bitmap.pixels / 2));
  const png = pngOf({ body: image(bitmap.png), pixels: next });
  return shrunk({ png, pixels: next }, pixels);
}
