import { existsSync, readdirSync } from 'node:fs';
import { join, resolve } from 'node:path';
import type { Metro } from '../../app/test/support/metro';

/** A path in the folder of real data that lies beside the checkout. */
export const sharedPath = (path: string) =>
  resolve(__dirname, '../../../shared', path);

function filesIn(name: string, prefix: string, extension: string) {
  const folder = sharedPath(name);
  if (!existsSync(folder)) return [];
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.startsWith(prefix) && path.endsWith(extension))
    .sort()
    .map((path) => join(folder, path));
}

/**
 * The real feeds whose path starts so, such as `montpellier` or `nyc/`, as one
 * metro, with the street extract that starts so too. Where the feeds are absent
 * it has no paths, and its tests are skipped.
 */
export function realMetro(prefix: string): Metro {
  if (!existsSync(sharedPath('feeds'))) return { paths: [] };
  const paths = filesIn('feeds', prefix, '.zip');
  if (paths.length === 0) throw new Error(`No feed starts with ${prefix}`);
  return { paths, streets: filesIn('streets', prefix, '.pbf')[0] };
}
