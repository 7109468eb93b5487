import { execFileSync } from 'node:child_process';
import { join, resolve } from 'node:path';
import makeRunFolder from '../../app/test/support/run-folder';
import { findBrowser } from './browser';

const ROOT = join(__dirname, '../..');

/** Workers inherit what this puts in the environment. */
export default function globalSetup() {
  makeRunFolder();
  process.env.CHROME_PATH = findBrowser();
  // A folder that is given is used as it is.
  if (!process.env.WEB_DIR) {
    execFileSync(process.execPath, [join(ROOT, 'scripts/build-web.js')], {
      stdio: 'inherit',
    });
  }
  process.env.WEB_DIR = resolve(process.env.WEB_DIR ?? join(ROOT, 'app/dist'));
}
