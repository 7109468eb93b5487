import { isMainThread } from 'node:worker_threads';

import { log } from './output';

/** Faults of our own, as against bad input, are worth their stack. */
const BUGS = [TypeError, RangeError, ReferenceError];

async function runCommand(): Promise<void> {
  // A reader such as `head` may leave before the output ends.
  process.stdout.on('error', (error: NodeJS.ErrnoException) => {
    if (error.code !== 'EPIPE') throw error;
  });
  try {
    await (await import('./program')).createProgram().parseAsync();
  } catch (error) {
    const { stack, message } = error as Error;
    const isBug = BUGS.some((kind) => error instanceof kind);
    log(`error: ${isBug ? stack : message}`);
    process.exitCode = 1;
  }
}

// The command ships as one file, so a build's thread starts here too.
if (isMainThread) void runCommand();
else void import('./build-thread').then(({ runBuildJob }) => runBuildJob());
