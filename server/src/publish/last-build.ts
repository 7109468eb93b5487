/*
 * A build leaves word of its trouble in the folder, so that a server hears of
 * builds that it did not start. A build without trouble leaves no file.
 */
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { attempt } from 'es-toolkit';
import type { Hold } from '../editions/update-feeds';
import { storeIn } from '../release/edition-store';
import { readPublished } from '../release/journal';

/** It is served, so it holds no cause: that may name a path or a host. */
export interface LastBuild {
  failed: boolean;
  /** The ids of the feeds whose updates are held. */
  held: string[];
}

export const FAILED: LastBuild = { failed: true, held: [] };

const recordIn = (out: string): string => join(storeIn(out), 'last-build.json');

export function readLastBuild(out: string): LastBuild {
  try {
    return JSON.parse(readFileSync(recordIn(out), 'utf8'));
  } catch (error) {
    // A full disk leaves an empty record.
    const { code } = error as NodeJS.ErrnoException;
    return { failed: code !== 'ENOENT', held: [] };
  }
}

/** Runs a build, and records how it ended where the folder has a schedule. */
export async function recordingBuild<Outcome extends { held: Hold[] }>(
  out: string,
  build: () => Promise<Outcome>,
): Promise<Outcome> {
  try {
    const outcome = await build();
    record(out, { failed: false, held: outcome.held.map(({ feed }) => feed) });
    return outcome;
  } catch (error) {
    attempt(() => readPublished(out, 'db/meta') && record(out, FAILED));
    throw error;
  }
}

function record(out: string, build: LastBuild): void {
  if (!build.failed && build.held.length === 0) {
    return rmSync(recordIn(out), { force: true });
  }
  mkdirSync(storeIn(out), { recursive: true });
  writeFileSync(recordIn(out), JSON.stringify(build));
}
