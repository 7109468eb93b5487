import { GlobalFonts, PngFilter, createCanvas } from '@napi-rs/canvas';
import { Mutex, once } from 'es-toolkit';
import { FAMILY } from './paint';
import type { SystemMap } from './system-map';

/** Flat colours gain little from row filters or zlib's slower levels. */
const QUICK = { filters: PngFilter.None, compressionLevel: 4 };

const FACES = { 500: '500Medium', 700: '700Bold' };

const registerFonts = once(() => {
  for (const [weight, face] of Object.entries(FACES)) {
    const file = `@expo-google-fonts/inter/${face}/Inter_${face}.ttf`;
    GlobalFonts.registerFromPath(require.resolve(file), FAMILY, { weight });
  }
});

/** A picture's pixels take up to 67 MB, so only one has them at a time. */
const easel = new Mutex();

export async function pngOf(map: SystemMap): Promise<Buffer> {
  await easel.acquire();
  return encode(map).finally(() => easel.release());
}

async function encode(map: SystemMap): Promise<Buffer> {
  registerFonts();
  const canvas = createCanvas(map.width, map.height);
  const pen = canvas.getContext('2d', { alpha: false });
  // Otherwise the machine's language chooses among a font's letters.
  pen.lang = 'en';
  map.draw(pen);
  const png = await canvas.encode('png', QUICK);
  // This frees the pixels, without waiting for the collector.
  canvas.width = 1;
  return png;
}
