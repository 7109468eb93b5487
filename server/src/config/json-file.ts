import { buffer } from 'node:stream/consumers';

import type { z } from 'zod';

import { readSource, sourceLabel, type Source } from './source';

const LIMITS = { megabytes: 200, seconds: 120 };
const FAULTS_SHOWN = 5;

/** @throws Error naming the file, and each key that the schema refuses. */
export async function readJsonFile<T>(
  source: Source,
  schema: z.ZodType<T>,
): Promise<T> {
  const bytes = await buffer(readSource(source, LIMITS));
  const label = sourceLabel(source);
  let json: unknown;
  try {
    json = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    // The text that it quotes from around the fault may be part of a key.
    const cause = (error as Error).message.replace(/, (\.{3})?".*/s, '');
    throw new Error(`${label} is not UTF-8 JSON: ${cause}`);
  }
  return checked(json, schema, label);
}

/**
 * @param placeOf Says where a path leads, in the words of the file's author.
 * @throws Error with a line for each key that the schema refuses.
 */
export function checked<T>(
  json: unknown,
  schema: z.ZodType<T>,
  label: string,
  placeOf = (path: PropertyKey[]): string => path.join('.'),
): T {
  const result = schema.safeParse(json);
  if (result.success) return result.data;
  const faults = result.error.issues
    .slice(0, FAULTS_SHOWN)
    .map(({ path, message }) =>
      [label, placeOf(path), message].filter(Boolean).join(': '),
    );
  throw new Error(faults.join('\n'));
}
