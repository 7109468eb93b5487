import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { scratchFolder } from '../support/scratch';
import type { Input } from './replay';

const BINARIES: Record<string, string> = {
  'linux x64': 'linux64-bin/hermes',
  'darwin x64': 'osx-bin/hermes',
  'darwin arm64': 'osx-bin/hermes',
  'win32 x64': 'win64-bin/hermes.exe',
};

export const PLATFORM = `${process.platform} ${process.arch}`;

export const HERMES =
  BINARIES[PLATFORM] &&
  require.resolve(`hermes-engine-cli/${BINARIES[PLATFORM]}`);

const output = (program: string, args: string[]) =>
  execFileSync(program, args, { encoding: 'utf8', maxBuffer: Infinity });

let bundle: string | undefined;

/** The lines that `replay.ts` prints. */
export function runOnHermes(input: Input) {
  // Babel is several times as fast outside Jest's sandbox.
  bundle ??= output(process.execPath, [join(__dirname, 'bundle.js')]);
  const file = join(scratchFolder(), 'replay.js');
  const text = JSON.stringify(JSON.stringify(input));
  writeFileSync(file, `var input = ${text};\n${bundle}`);
  return output(HERMES!, ['-O', '-w', file]).trimEnd().split(/\r?\n/);
}
