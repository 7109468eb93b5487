const { readFileSync } = require('node:fs');
const { join } = require('node:path');
const { PNG } = require('pngjs');

const read = (...path) => readFileSync(join(...path), 'utf8');

const readPng = (...path) => PNG.sync.read(readFileSync(join(...path)));

const captures = (text, pattern) =>
  Array.from(text.matchAll(pattern), (match) => match[1]).sort();

module.exports = { captures, read, readPng };
