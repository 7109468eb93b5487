import { spawn, type ChildProcess } from 'node:child_process';
import { on, once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { writeFolder } from '../support/feed';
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

export const runCli = (...args: string[]) => runCliWith({}, ...args);

export async function runCliWith(env: object, ...args: string[]) {
  const child = await startCli(args, env);
  const [stdout, stderr, [code]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  return { code, stdout, stderr };
}

export const configFile = (settings) =>
  join(writeFolder({ 'metro.json': JSON.stringify(settings) }), 'metro.json');

export async function serve(args: string[], env = {}) {
  const child = await startCli(['serve', '--port=0', '--json', ...args], env);
  const messages = on(createInterface(child.stderr), 'line');
  async function logged(text: string) {
    for await (const [line] of messages) if (line.includes(text)) return line;
  }
  const [json] = await once(child.stdout, 'data');
  return { child, logged, ...JSON.parse(json) };
}
