// Builds the web app: node scripts/build-web.js [outDir]
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const { join, relative, resolve } = require('node:path');
const { APP, ROOT, expo, withScratch } = require('./expo');
const { addServiceWorker, compress, filesUnder } = require('./offline');

const INPUTS = [
  'app/src',
  'app/public',
  'app/plugins',
  'app/app.config.ts',
  'app/babel.config.js',
  'app/metro.config.js',
  'server/src/brand',
  'timetable/src',
  'package-lock.json',
  'scripts/build-web.js',
  'scripts/offline.js',
];

const FONT_LICENCE = require.resolve('@expo-google-fonts/inter/LICENSE_FONT');

/** Names the inputs of the build that it lies in. */
const STAMP = '.build-stamp';

function fingerprint() {
  const hash = createHash('sha256');
  hash.update(process.env.EXPO_PUBLIC_BACKEND_URL ?? '');
  for (const file of INPUTS.flatMap((path) => filesUnder(join(ROOT, path)))) {
    hash.update(relative(ROOT, file)).update(fs.readFileSync(file));
  }
  return hash.digest('hex');
}

function addIcons(folder) {
  const tsx = require('tsx/cjs/api');
  const { webIconFiles } = tsx.require('../server/src/brand', __filename);
  for (const [name, bytes] of Object.entries(webIconFiles())) {
    fs.writeFileSync(join(folder, name), bytes);
  }
}

async function buildWeb(outDir) {
  const stamp = fingerprint();
  const stampFile = join(outDir, STAMP);
  if (fs.existsSync(stampFile)) {
    if (fs.readFileSync(stampFile, 'utf8') === stamp) return;
  } else if (fs.existsSync(outDir) && fs.readdirSync(outDir).length > 0) {
    throw new Error(`${outDir} is not empty and holds no earlier web build.`);
  }

  console.error('Building the web app…');
  // A failed export leaves the last build whole.
  await withScratch(async (staging) => {
    expo(['export', '--platform', 'web', '--output-dir', staging]);
    fs.rmSync(join(staging, 'metadata.json'));
    addIcons(staging);
    await addServiceWorker(staging);
    compress(staging);
    // The typeface may be passed on only with its licence.
    fs.cpSync(FONT_LICENCE, join(staging, 'inter-licence.txt'));
    fs.rmSync(outDir, { recursive: true, force: true });
    fs.mkdirSync(outDir, { recursive: true });
    fs.writeFileSync(stampFile, 'unfinished');
    fs.cpSync(staging, outDir, { recursive: true });
    fs.writeFileSync(stampFile, stamp);
  });
}

buildWeb(resolve(process.argv[2] ?? join(APP, 'dist'))).catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
