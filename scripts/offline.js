// Makes a web export quick to load, and able to open with no connection.
const fs = require('node:fs');
const { join } = require('node:path');
const zlib = require('node:zlib');

function filesUnder(path) {
  if (!fs.statSync(path).isDirectory()) return [path];
  return fs
    .readdirSync(path)
    .sort()
    .flatMap((name) => filesUnder(join(path, name)));
}

async function addServiceWorker(folder) {
  const { warnings } = await require('workbox-build').generateSW({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // Workbox leaves out node_modules by default, where fonts and SQLite are.
    globIgnores: [],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    // A brand's icons have their revision in the address.
    ignoreURLParametersMatching: [/^v$/],
    maximumFileSizeToCacheInBytes: 32 * 1024 * 1024,
    swDest: join(folder, 'sw.js'),
    inlineWorkboxRuntime: true,
    sourcemap: false,
    skipWaiting: true,
    clientsClaim: true,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(db|maps|streets)\//, /^\/health\/?(\?|$)/],
  });
  // A warning means that some file would be missing offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

/** The backend sends a file's compressed twin to browsers that accept it. */
function compress(folder) {
  const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 };
  for (const file of filesUnder(folder)) {
    if (!/\.(js|wasm|ttf)$/.test(file)) continue;
    const bytes = fs.readFileSync(file);
    fs.writeFileSync(`${file}.br`, zlib.brotliCompressSync(bytes, { params }));
    // Browsers take Brotli only over HTTPS or from localhost.
    fs.writeFileSync(`${file}.gz`, zlib.gzipSync(bytes));
  }
}

module.exports = { addServiceWorker, compress, filesUnder };
