import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { escape, mapValues } from 'es-toolkit';
import type { Brand } from '../config/config';
import { readColor } from './color';
import { pngOf, svgOf } from './drawing';
import { artworkOf, webIcons } from './icons';
import { readIcon } from './read-icon';

/** By their paths in the web export. */
export type WebFiles = Record<string, Buffer>;

/** As Workbox lists a file in the service worker. */
const revisionOf = (bytes: Buffer): string =>
  createHash('md5').update(bytes).digest('hex');

/** @throws Error for a bad icon. */
export function webIconFiles({ color, icon }: Brand = {}): WebFiles {
  const picture = icon ? readIcon(icon, "The config's icon") : undefined;
  return mapValues(webIcons(artworkOf(color, picture)), (drawing, name) =>
    name.endsWith('.svg') ? Buffer.from(svgOf(drawing)) : pngOf(drawing),
  );
}

/** The app reads these tags before it draws, in `core/theme/brand.web.ts`. */
function brandedPage(page: string, { name, color }: Brand): string {
  const meta = (key: string, value?: string): string =>
    value ? `<meta name="${key}" content="${escape(value)}" />` : '';
  return page.replace(
    /<title>.*?<\/title>/s,
    (title) =>
      (name ? `<title>${escape(name)}</title>` : title) +
      meta('application-name', name) +
      meta('brand-color', color),
  );
}

function brandedManifest(manifest: string, { name }: Brand): string {
  const names = name && { name, short_name: name };
  return JSON.stringify({ ...JSON.parse(manifest), ...names });
}

/**
 * The files that stand in for those of the web export in `dir`.
 * @throws Error for a bad colour or icon.
 */
export function brandedFiles(
  dir: string,
  { name, icon, ...given }: Brand,
): WebFiles {
  const color = given.color && readColor(given.color, "The config's color");
  if (!name && !color && !icon) return {};
  const built = (path: string): Buffer => readFileSync(join(dir, path));

  const icons = color || icon ? webIconFiles({ color, icon }) : {};
  const edited = (path: string, edit: typeof brandedPage): Buffer => {
    let text = built(path).toString();
    // A browser keeps a tab's or an installed icon until its address changes.
    for (const [file, bytes] of Object.entries(icons)) {
      text = text.replaceAll(`/${file}`, `$&?v=${revisionOf(bytes)}`);
    }
    return Buffer.from(edit(text, { name, color }));
  };
  const files = {
    ...icons,
    'index.html': edited('index.html', brandedPage),
    'manifest.json': edited('manifest.json', brandedManifest),
  };

  // A changed worker is what makes a returning browser fetch them again.
  let worker = built('sw.js').toString();
  for (const [path, bytes] of Object.entries(files)) {
    worker = worker.replace(revisionOf(built(path)), revisionOf(bytes));
  }
  return { ...files, 'sw.js': Buffer.from(worker) };
}
