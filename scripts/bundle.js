// Fills dist/ with what the package ships: the command and the web app.
const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const { join } = require('node:path');

const { dependencies } = require('../package.json');

const ROOT = join(__dirname, '..');
const CLI = join(ROOT, 'dist/cli.js');
const WEB = join(ROOT, 'dist/web');

/** Others may be reading the file, so it appears whole. */
function replaceFile(path, bytes, mode) {
  const temporary = `${path}.${process.pid}`;
  fs.writeFileSync(temporary, bytes, { mode });
  fs.renameSync(temporary, path);
}

async function bundleCli() {
  const { outputFiles } = await require('esbuild').build({
    entryPoints: [join(ROOT, 'server/src/cli/main.ts')],
    absWorkingDir: ROOT,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
    banner: { js: '#!/usr/bin/env node' },
    write: false,
  });
  fs.mkdirSync(join(ROOT, 'dist'), { recursive: true });
  replaceFile(CLI, outputFiles[0].contents, 0o755);
  return CLI;
}

function bundleWeb() {
  const { status } = spawnSync(
    process.execPath,
    [join(__dirname, 'build-web.js'), WEB],
    { stdio: ['ignore', process.stderr, process.stderr] },
  );
  if (status !== 0) throw new Error('The web app could not be built.');
}

module.exports = { bundleCli, bundleWeb };
