const { spawnSync } = require('node:child_process');
const { mkdirSync, mkdtempSync, rmSync } = require('node:fs');
const { join } = require('node:path');

const ROOT = join(__dirname, '..');
const APP = join(ROOT, 'app');

/** Runs Expo's command line with no network, and throws its output on failure. */
function expo(args, { cwd = APP, env = {} } = {}) {
  const cli = require.resolve('expo/bin/cli');
  const { status, stdout, stderr, error } = spawnSync(
    process.execPath,
    [cli, ...args],
    {
      cwd,
      encoding: 'utf8',
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        ...env,
      },
    },
  );
  if (error) throw error;
  if (status !== 0) {
    throw new Error(`expo ${args.join(' ')} failed:\n${stdout}${stderr}`);
  }
}

/** Lends `work` a folder inside the app, the only place that Expo writes to. */
async function withScratch(work) {
  mkdirSync(join(APP, '.cache'), { recursive: true });
  const folder = mkdtempSync(join(APP, '.cache', 'run-'));
  try {
    await work(folder);
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}

module.exports = { APP, ROOT, expo, withScratch };
