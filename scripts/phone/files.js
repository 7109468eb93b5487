const { readFileSync } = require('node:fs');
const { join } = require('node:path');
const { PNG } = require('pngjs');

const read = (...path) => readFileSync(join(...path), 'utf8');

const readPng = (...path) => PNG.sync.read(readFileSync(join(...path)));

/** The `#RRGGBB` at so many percent along the middle row. Null where clear. */
function colorsAcross({ width, height, data }, ...percents) {
  return percents.map((percent) => {
    const x = Math.floor((width * percent) / 100);
    const at = 4 * (width * Math.floor(height / 2) + x);
    const hex = data.toString('hex', at, at + 3).toUpperCase();
    return data[at + 3] ? `#${hex}` : null;
  });
}

const unescaped = (xml) =>
  xml.replaceAll('&amp;', '&').replace(/\\'|&apos;/g, "'");

const captures = (text, pattern) =>
  Array.from(text.matchAll(pattern), (match) => match[1]).sort();

module.exports = { captures, colorsAcross, read, readPng, unescaped };
