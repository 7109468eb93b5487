import { existsSync, readdirSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';

const SHARED = resolve(__dirname, '../../../../shared');
const present = existsSync(join(SHARED, 'feeds'));

/** A path in the folder of real data that lies beside the checkout. */
export const sharedPath = (path: string) => join(SHARED, path);

/** `describe`, but skipped with a message where the real data is absent. */
export function describeShared(name: string, body: () => void) {
  if (present) return describe(name, body);
  process.stderr.write(`Skipping "${name}": no real feeds in ${SHARED}\n`);
  describe.skip(name, () => test('needs the real feeds', body));
}

/** The real feeds whose path starts so, such as `okayama` or `nyc/`. */
export function sharedFeeds(prefix = '') {
  const folder = sharedPath('feeds');
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.startsWith(prefix) && path.endsWith('.zip'))
    .sort()
    .map((path) => ({ id: basename(path, '.zip'), path: join(folder, path) }));
}
