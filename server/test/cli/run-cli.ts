import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { scratchFolder } from '../support/scratch';

// eslint-disable-next-line @typescript-eslint/no-require-imports
const { bundleCli } = require('../../../scripts/bundle');

let bundle: Promise<string> | undefined;
let home: string | undefined;
const children: ChildProcess[] = [];

afterEach(() => children.splice(0).forEach((child) => child.kill()));

/** Starts the bundle that the package ships. */
export async function startCli(args: string[], env = {}) {
  bundle ??= bundleCli();
  // Where `serve` keeps its lasting folders.
  home ??= scratchFolder();
  const child = spawn(process.execPath, [(await bundle)!, ...args], {
    env: { ...process.env, HOME: home, XDG_DATA_HOME: home, ...env },
  });
  children.push(child);
  return child;
}

export async function runCli(...args: string[]) {
  const child = await startCli(args);
  const [stdout, stderr, [code]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  return { code, stdout, stderr };
}
