const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');

/** Gives all the workers of one test run a folder, removed when it ends. */
module.exports = function makeRunFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'offline-transit-run-'));
  process.env.TEST_RUN_FOLDER = folder;
  process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
};
