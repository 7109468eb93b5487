import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { join } from 'node:path';
import type { Point } from '@offline-transit/timetable/geo';
import { STREETS_FORMAT } from '@offline-transit/timetable/streets';
import { version } from '../../../package.json';
import { addressOf, isUrl, sourceLabel, type Source } from '../config/source';
import { ExtractError } from '../osm/extract-error';
import { MAX_EXTRACT_BYTES, readPbf } from '../osm/read-pbf';
import { described } from '../release/described-file';
import type { StreetFile } from '../release/release';
import { compileStreets } from '../streets/compile-streets';
import { download, forgetDownload } from './download';
import type { Workplace } from './scratch';

const LIMITS = { megabytes: MAX_EXTRACT_BYTES / 1e6, seconds: 1800 };

interface ExtractJob {
  /** A PBF file or its URL. */
  source: Source;
  stops: Point[];
  sample: boolean;
  /** Is given back where it was made from the same extract and stops. */
  published: StreetFile | null;
}

/** A wrong, cut or oversized file is refused before it is read through. */
function digestOf(path: string, name: string, stops: Point[]): Promise<string> {
  return readPbf(path, name, async () => {
    const hash = createHash('sha256');
    hash.update(JSON.stringify([version, STREETS_FORMAT, stops]));
    for await (const chunk of createReadStream(path)) hash.update(chunk);
    return hash.digest('hex');
  });
}

/** @throws ExtractError, or Error as `download` does. */
export async function compileExtract(
  workplace: Workplace,
  { source, stops, sample, published }: ExtractJob,
): Promise<StreetFile> {
  const { scratch, log } = workplace;
  const name = sourceLabel(source);
  const path = isUrl(source)
    ? join(scratch, 'streets.osm.pbf')
    : addressOf(source);
  if (isUrl(source)) await download(workplace, source, path, LIMITS);
  try {
    const madeFrom = await digestOf(path, name, stops);
    if (published?.meta.madeFrom === madeFrom) return published;
    log('Compiling the street map');
    const { bytes, report } = await compileStreets(path, stops, { name });
    for (const warning of report.warnings) log(`Warning: ${warning}`);
    return described(bytes, { format: STREETS_FORMAT, sample, madeFrom });
  } catch (error) {
    if (error instanceof ExtractError) await forgetDownload(workplace, source);
    throw error;
  }
}
