/*
 * The editions behind a published schedule lie beside it, each under its digest,
 * as their publishers gave them. Their index is committed with the release.
 */
import { mkdirSync, readdirSync, renameSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { attempt } from 'es-toolkit';
import { EDITION_INDEX, readPublished } from './journal';

export interface StoredEdition {
  digest: string;
  /** Where what is stored is a schedule file: the id of its feed there. */
  recoveredFeed?: string;
}

export interface StoredFeed {
  id: string;
  editions: StoredEdition[];
  delivered: string[];
}

export interface EditionIndex {
  /** Of the schedule that was made from them. */
  sha256: string;
  feeds: StoredFeed[];
}

/** A release's editions, with those that are not stored yet in `folder`. */
export interface StagedEditions {
  feeds: StoredFeed[];
  folder: string;
}

const DIGEST = /^[0-9a-f]{64}$/;

/** The folder for what the next build needs, which no URL leads to. */
export const storeIn = (dir: string): string =>
  join(dir, dirname(EDITION_INDEX));

/** Undefined where the folder has none, or a damaged one. */
export function readEditionIndex(dir: string): EditionIndex | undefined {
  const text = readPublished(dir, EDITION_INDEX)?.toString() ?? '';
  return attempt<EditionIndex, Error>(() => JSON.parse(text))[1] ?? undefined;
}

/** Moves in all that `staged` holds, a folder inside `dir`. */
export function storeEditions(dir: string, staged: string): void {
  mkdirSync(storeIn(dir), { recursive: true });
  for (const digest of readdirSync(staged)) {
    renameSync(join(staged, digest), join(storeIn(dir), digest));
  }
}

/** Removes the editions that the folder's index does not list. */
export function sweepEditions(dir: string): void {
  const feeds = readEditionIndex(dir)?.feeds ?? [];
  const listed = feeds.flatMap(({ editions }) => editions.map((e) => e.digest));
  for (const name of readdirSync(storeIn(dir))) {
    if (!DIGEST.test(name) || listed.includes(name)) continue;
    rmSync(join(storeIn(dir), name), { recursive: true, force: true });
  }
}
