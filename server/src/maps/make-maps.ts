import { buffer } from 'node:stream/consumers';
import type { Mode, Timetable } from '@offline-transit/timetable/queries';
import { renderAsync } from '@resvg/resvg-js';
import { mapValues } from 'es-toolkit';
import type { Config } from '../config/config';
import { readSource, sourceLabel, type Source } from '../config/source';
import { openScheduleFile } from '../release/open-schedule';
import {
  mapImageOf,
  type MapImage,
  type MapImages,
} from '../release/map-image';
import { bandsOf } from './bands';
import { encodePng } from './png';
import { needsSystemFonts } from './svg';
import { systemMap } from './system-map';

const OWN_IMAGE_LIMITS = { megabytes: 50, seconds: 120 };

/** Drawn side by side, one on each of Node's four threads for such work. */
const BANDS = 4;

const FONT_FILES = ['400Regular', '600SemiBold'].map((weight) =>
  require.resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`),
);

/**
 * Each mode's image: the operator's own, else one drawn from the schedule.
 * @throws Error where an operator's image is missing or no PNG.
 */
export async function makeMaps(
  scheduleFile: string | Buffer,
  own: Config['maps'] = {},
): Promise<MapImages> {
  const { timetable, close } = await openScheduleFile(scheduleFile);
  const imageFor = (mode: Mode): Promise<MapImage | null> =>
    own[mode] ? readImage(own[mode]) : drawImage(timetable, mode);
  try {
    const [bus, rail] = await Promise.all([imageFor('bus'), imageFor('rail')]);
    return { rail, bus };
  } finally {
    close();
  }
}

async function readImage(source: Source): Promise<MapImage> {
  const bytes = await buffer(readSource(source, OWN_IMAGE_LIMITS));
  return mapImageOf(bytes, sourceLabel(source));
}

async function drawImage(
  timetable: Timetable,
  mode: Mode,
): Promise<MapImage | null> {
  const map = await systemMap(timetable, mode);
  if (!map) return null;
  const svgs = bandsOf(map.height, BANDS).map(map.svgOf);
  const bands = await Promise.all(svgs.map(pixelsOf));
  const focus = mapValues(map.focus, Math.round);
  return { ...mapImageOf(encodePng(bands, map), `The ${mode} map`), focus };
}

async function pixelsOf(svg: string): Promise<Buffer> {
  const image = await renderAsync(svg, {
    font: { fontFiles: FONT_FILES, loadSystemFonts: needsSystemFonts(svg) },
    logLevel: 'off',
  });
  return image.pixels;
}
