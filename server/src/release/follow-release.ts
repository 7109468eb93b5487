import { publishedStamp } from './journal';
import { readRelease, type Release } from './release';

/**
 * A reader of the folder's newest whole release. While the folder is damaged
 * or half copied, it goes on giving the last whole one.
 * @throws Error where the folder holds none to begin with.
 */
export function followRelease(
  dir: string,
  log: (message: string) => void,
): () => Release {
  let stamp = publishedStamp(dir);
  let release = readRelease(dir);
  return () => {
    try {
      const latest = publishedStamp(dir);
      if (latest !== stamp) {
        stamp = latest;
        release = readRelease(dir);
      }
    } catch (error) {
      const { version } = release.schedule.meta;
      log(`Warning: still serving ${version}. ${(error as Error).message}`);
    }
    return release;
  };
}
