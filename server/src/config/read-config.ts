import { dirname, resolve } from 'node:path';
import { MODES } from '@offline-transit/timetable/format';
import { z } from 'zod';
import type { Config } from './config';
import { readJsonFile } from './json-file';
import { isUrl } from './source';

/**
 * Paths come back resolved against the file's folder.
 * @throws Error naming the file and each unknown or wrong key.
 */
export function readConfig(file: string): Promise<Config> {
  const text = z.string().trim().min(1, 'Expected some text');
  const path = text.transform((value) => resolve(dirname(file), value));
  const source = text.transform((value) =>
    isUrl(value) ? value : resolve(dirname(file), value),
  );
  const editions = z.union(
    [source, z.array(source).min(1, 'Expected at least one')],
    'Expected a path or a URL, or a list of them',
  );
  const feedId = text.regex(/^[^:]+$/, 'A feed id cannot contain ":"');
  const mode = z.enum(MODES);

  return readJsonFile(
    file,
    z
      .strictObject({
        name: text,
        color: text,
        icon: path,
        website: text.pipe(
          z.url({ protocol: /^https?$/, error: 'Expected an http(s) address' }),
        ),
        feeds: sourceList(
          z.strictObject({ id: feedId.optional(), source: editions }),
        ),
        streets: z.union(
          [source, z.literal(false)],
          'Expected a path, a URL or false',
        ),
        out: path,
        maps: z.partialRecord(mode, source),
        modes: z.record(text, mode),
        alerts: sourceList(z.strictObject({ feed: feedId.optional(), source })),
        language: text,
        places: z.preprocess(
          braced,
          z.strictObject({ source, credit: text.optional() }),
        ),
      })
      .partial(),
  );
}

/** A bare source needs no braces. */
function braced(entry: unknown): unknown {
  return typeof entry === 'string' ? { source: entry } : entry;
}

/** A list of one needs no brackets. */
function sourceList<T>(entry: z.ZodType<T>): z.ZodType<T[]> {
  return z.preprocess(
    (value) => [value].flat().map(braced),
    z.array(entry).min(1, 'Expected at least one'),
  );
}
