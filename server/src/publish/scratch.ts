import { mkdir, mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY } from '@offline-transit/timetable/time';

const PREFIX = '.offline-transit-build-';
const OWN_PREFIX = `${PREFIX}${process.pid}-`;

/** Where a build works, and who hears of it. */
export interface Workplace {
  out: string;
  scratch: string;
  log: (message: string) => void;
}

/**
 * Lends a folder inside `dir`, where a rename into place cannot cross file
 * systems. Those that killed builds left behind are swept first.
 */
export async function withScratch<T>(
  dir: string,
  work: (scratch: string) => Promise<T>,
): Promise<T> {
  await mkdir(dir, { recursive: true });
  for (const name of await readdir(dir)) {
    if (await isLeftover(dir, name)) await remove(join(dir, name));
  }
  const scratch = await mkdtemp(join(dir, OWN_PREFIX));
  try {
    return await work(scratch);
  } finally {
    await remove(scratch);
  }
}

/** Clears up after a thread of this process that was stopped half-way. */
export async function removeOwnScratch(dir: string): Promise<void> {
  for (const name of await readdir(dir).catch(() => [])) {
    if (name.startsWith(OWN_PREFIX)) await remove(join(dir, name));
  }
}

function remove(folder: string): Promise<void> {
  return rm(folder, { recursive: true, force: true });
}

async function isLeftover(dir: string, name: string): Promise<boolean> {
  const pid =
    name.startsWith(PREFIX) && /^(\d+)-\w{6}$/.exec(name.slice(PREFIX.length));
  if (!pid) return false;
  if (!isRunning(Number(pid[1]))) return true;
  // Process ids are reused, in containers above all.
  const stats = await stat(join(dir, name)).catch(() => undefined);
  return !!stats && Date.now() - stats.mtimeMs > DAY * 1000;
}

function isRunning(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'EPERM';
  }
}
