import { assetOf, type Asset } from './asset';
import { publishedStamp, readPublished } from './journal';

/** A database, with the `meta` file that announces it. */
export interface Described<Meta> extends Asset {
  meta: Meta;
}

/**
 * The database in one of a published folder's parts, also half-way through a
 * build. Null where none is announced.
 *
 * @throws Error where it is not the one announced.
 */
export function readDescribed<Meta extends { sha256: string }>(
  dir: string,
  part: 'db' | 'streets',
): Described<Meta> | null {
  const stamp = publishedStamp(dir);
  const text = readPublished(dir, `${part}/meta`);
  if (!text) return null;
  const bytes = readPublished(dir, `${part}/latest.sqlite`);
  try {
    const meta = JSON.parse(text.toString()) as Meta;
    const asset = bytes && assetOf(bytes);
    if (asset && asset.sha256 === meta.sha256) return { ...asset, meta };
    throw new Error(`${part}/latest.sqlite does not match ${part}/meta`);
  } catch (error) {
    // A build may have finished between the two reads.
    if (publishedStamp(dir) !== stamp) return readDescribed(dir, part);
    const cause = (error as Error).message;
    throw new Error(`${dir} is damaged (${cause}). Build it again.`, {
      cause: error,
    });
  }
}
