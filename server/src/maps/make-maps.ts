import { buffer } from 'node:stream/consumers';

import type { Mode, Timetable } from '@offline-transit/timetable';
import { renderAsync } from '@resvg/resvg-js';

import type { Config } from '../config/config';
import { readSource, sourceLabel } from '../config/source';
import { openScheduleFile } from '../sqlite/open-schedule';
import { mapImageOf } from './map-image';
import type { MapImage, MapImages } from './map-image';
import { encodePng } from './png';
import { needsSystemFonts } from './svg';
import { systemMapSvg } from './system-map';

const OWN_IMAGE_LIMITS = { megabytes: 50, seconds: 120 };

const FONT_FILES = ['400Regular', '600SemiBold'].map((weight) =>
  require.resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`),
);

/**
 * Each mode's image: the operator's own, else one drawn from the schedule.
 * @throws Error where an operator's image is missing or no PNG.
 */
export async function makeMaps(
  scheduleFile: string,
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

async function readImage(source: string): Promise<MapImage> {
  const bytes = await buffer(readSource(source, OWN_IMAGE_LIMITS));
  return mapImageOf(bytes, sourceLabel(source));
}

async function drawImage(
  timetable: Timetable,
  mode: Mode,
): Promise<MapImage | null> {
  const svg = await systemMapSvg(timetable, mode);
  if (!svg) return null;
  const image = await renderAsync(svg, {
    font: { fontFiles: FONT_FILES, loadSystemFonts: needsSystemFonts(svg) },
    logLevel: 'off',
  });
  return mapImageOf(await encodePng(image.pixels, image), `The ${mode} map`);
}
