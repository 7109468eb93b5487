import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdtempSync, readFileSync, renameSync } from 'node:fs';
import { join } from 'node:path';
import type { DbMeta } from '@offline-transit/timetable/contract';
import type { FeedSpec } from '../../../server/test/support/feed';

/**
 * What a backend publishes: the sample, small feeds, saved ones, or several
 * builds into one folder with the clock at `now`. `streets` is the path of an
 * OpenStreetMap extract; the sample has its own.
 */
export type Metro =
  | { sample: 'first' | 'revised' }
  | { feeds: FeedSpec[]; streets?: string }
  | { paths: string[]; streets?: string }
  | { builds: Metro[]; now: string };

export const SAMPLE: Metro = { sample: 'first' };

/** The Blue Line runs three minutes later, and Quarry Gate has closed. */
export const REVISED_SAMPLE: Metro = { sample: 'revised' };

/** A Wednesday noon in the sample metro, and in small feeds too. */
export const NOW = '2026-10-14T12:00:00-07:00';

/** A new folder that goes when the test run ends. */
export const runFolder = () =>
  mkdtempSync(join(process.env.TEST_RUN_FOLDER!, 'scratch-'));

/** The folder that `metro` is published in. It is built once a run. */
export function publishedFolder(metro: Metro) {
  const input = JSON.stringify(metro);
  const key = createHash('sha256').update(input).digest('hex');
  const folder = join(process.env.TEST_RUN_FOLDER!, key);
  if (existsSync(folder)) return folder;

  // A process of its own keeps the compiler clear of React Native's globals.
  const out = runFolder();
  const script = join(__dirname, 'publish-metro.ts');
  execFileSync(process.execPath, ['--import', 'tsx', script, out], {
    input,
    cwd: join(__dirname, '../../..'),
  });
  try {
    renameSync(out, folder);
  } catch (error) {
    // Another worker may have finished the same build first.
    if (!existsSync(folder)) throw error;
  }
  return folder;
}

export const metaOf = (metro: Metro): DbMeta =>
  JSON.parse(readFileSync(join(publishedFolder(metro), 'db/meta'), 'utf8'));
