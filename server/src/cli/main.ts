import { log } from './output';
import { createProgram } from './program';

/** Faults of our own, as against bad input, are worth their stack. */
const BUGS = [TypeError, RangeError, ReferenceError];

// A reader such as `head` may leave before the output ends.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

createProgram()
  .parseAsync()
  .catch((error: Error) => {
    const isBug = BUGS.some((kind) => error instanceof kind);
    log(`error: ${isBug ? error.stack : error.message}`);
    process.exitCode = 1;
  });
