import { existsSync, readdirSync } from 'node:fs';
import { join, resolve } from 'node:path';
import type { Metro } from '../../app/test/support/metro';

/** A path in the folder of real data that lies beside the checkout. */
export const sharedPath = (path: string) =>
  resolve(__dirname, '../../../shared', path);

/**
 * The real feeds whose path starts so, such as `montpellier` or `nyc/`, as one
 * metro. Where they are absent it has no paths, and its tests are skipped.
 */
export function realMetro(prefix: string): Metro {
  const folder = sharedPath('feeds');
  if (!existsSync(folder)) return { paths: [] };
  const paths = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.startsWith(prefix) && path.endsWith('.zip'))
    .sort()
    .map((path) => join(folder, path));
  if (paths.length === 0) throw new Error(`No feed starts with ${prefix}`);
  return { paths };
}
