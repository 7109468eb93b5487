// Draws the phone's icons, by the code that draws the web app's.
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const { dirname, join, resolve } = require('node:path');
const { mapValues } = require('es-toolkit');
const tsx = require('tsx/cjs/api');

const { artworkOf, phoneIcons, pngOf, readColor, readIcon } = tsx.require(
  '../../server/src/brand',
  __filename,
);

/** Expo reads its config often and in parallel, so each is drawn once, whole. */
function saved(root, drawing) {
  const hash = createHash('sha256').update(JSON.stringify(drawing));
  const path = `./.cache/icons/${hash.digest('hex').slice(0, 16)}.png`;
  const file = join(root, path);
  if (!fs.existsSync(file)) {
    fs.mkdirSync(dirname(file), { recursive: true });
    fs.writeFileSync(`${file}.${process.pid}`, pngOf(drawing));
    fs.renameSync(`${file}.${process.pid}`, file);
  }
  return path;
}

/** Paths are from `root`, the app's folder. Throws for a bad colour or icon. */
function drawBrand(root, { APP_COLOR, APP_ICON }) {
  const color = APP_COLOR && readColor(APP_COLOR, 'APP_COLOR');
  const picture = APP_ICON && readIcon(resolve(root, APP_ICON), 'APP_ICON');
  const art = artworkOf(color, picture);
  const icons = mapValues(phoneIcons(art), (drawing) => saved(root, drawing));
  return { color, ground: art.ground, icons };
}

module.exports = { drawBrand };
