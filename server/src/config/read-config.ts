import { dirname, resolve } from 'node:path';
import { MODES } from '@offline-transit/timetable/format';
import { z } from 'zod';
import type { Config } from './config';
import { readJsonFile } from './json-file';
import { isUrl } from './source';
import { PRINTABLE_ASCII, hasSoundVariables } from './variables';

const HEADER_NAME = /^[\w!#$%&'*+.^`|~-]+$/;

/** No message here repeats what was written, which may be a key. */
const HEADERS = z
  .record(z.string(), z.unknown(), 'Expected { "name": "value" }')
  .refine(
    (headers) => Object.keys(headers).every((name) => HEADER_NAME.test(name)),
    "A header's name cannot hold a space, a colon or the like",
  )
  .pipe(
    z.record(
      z.string(),
      z
        .string()
        .trim()
        .min(1, 'Expected some text')
        .regex(PRINTABLE_ASCII, 'Expected one line of printable ASCII')
        .refine(hasSoundVariables, 'Write a variable as ${NAME}'),
    ),
  );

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
  const entry = z.strictObject({ source, headers: HEADERS.optional() });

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
          entry.extend({ id: feedId.optional(), source: editions }),
        ),
        streets: z.union(
          [z.preprocess(braced, entry), z.literal(false)],
          'Expected a path, a URL, { source, headers } or false',
        ),
        out: path,
        maps: z.partialRecord(mode, z.preprocess(braced, entry)),
        modes: z.record(text, mode),
        alerts: sourceList(entry.extend({ feed: feedId.optional() })),
        language: text,
        places: z.preprocess(braced, entry.extend({ credit: text.optional() })),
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
