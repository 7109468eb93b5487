import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

let root: string | undefined;
let count = 0;

/** A new empty folder, removed when the test file ends. */
export function scratchFolder() {
  root ??= mkdtempSync(join(tmpdir(), 'offline-transit-test-'));
  const folder = join(root, String(++count));
  mkdirSync(folder);
  return folder;
}

afterAll(() => {
  if (root) rmSync(root, { recursive: true, force: true });
});
