import { buffer } from 'node:stream/consumers';
import type { Mode, Timetable } from '@offline-transit/timetable/queries';
import { mapValues } from 'es-toolkit';
import type { Config } from '../config/config';
import { readSource, sourceLabel, type Source } from '../config/source';
import { openScheduleFile } from '../release/open-schedule';
import {
  mapImageOf,
  type MapImage,
  type MapImages,
} from '../release/map-image';
import { pngOf } from './png';
import { systemMap } from './system-map';

const OWN_IMAGE_LIMITS = { megabytes: 50, seconds: 120 };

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
    // One is laid out while the other is encoded, on another thread.
    const [rail, bus] = await Promise.all([imageFor('rail'), imageFor('bus')]);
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
  const focus = mapValues(map.focus, Math.round);
  return { ...mapImageOf(await pngOf(map), `The ${mode} map`), focus };
}
