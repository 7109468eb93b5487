import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from '@playwright/test';

const COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];

const APPLICATIONS = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

/** The path of a Chrome or Chromium, which is installed if there is none. */
export function findBrowser() {
  if (process.env.CHROME_PATH) return process.env.CHROME_PATH;
  const onPath = COMMANDS.flatMap((command) =>
    (process.env.PATH ?? '')
      .split(delimiter)
      .map((folder) => join(folder, command)),
  );
  const playwrights = chromium.executablePath();
  const found = [playwrights, ...onPath, ...APPLICATIONS].find(existsSync);
  if (found) return found;

  const cli = require.resolve('@playwright/test/cli');
  spawnSync(process.execPath, [cli, 'install', '--no-shell', 'chromium'], {
    stdio: 'inherit',
  });
  if (existsSync(playwrights)) return playwrights;
  throw new Error(
    'The browser tests need Chrome or Chromium, and none could be downloaded. ' +
      'Install one (on Debian: sudo apt-get install chromium; on macOS: ' +
      'brew install --cask google-chrome), or set CHROME_PATH to its executable.',
  );
}
