import { createHash } from 'node:crypto';

/** A file held in memory, so that its hash and its bytes cannot part. */
export interface Asset {
  bytes: Buffer;
  sha256: string;
}

export function assetOf(bytes: Buffer): Asset {
  return { bytes, sha256: createHash('sha256').update(bytes).digest('hex') };
}

export function jsonBytes(value: unknown): Buffer {
  return Buffer.from(`${JSON.stringify(value)}\n`);
}
