import type { DbMeta } from '@offline-transit/timetable/contract';
import { FORMAT_VERSION } from '@offline-transit/timetable/format';
import { err, ok, type Result } from 'neverthrow';
import * as z from 'zod/mini';
import type { RemoteFile } from '@/core/download';
import { ANNOUNCED_FILE } from '@/core/download/announced-file';
import type { Failure } from '@/core/failures';

const isoDate = z.string().check(z.regex(/^\d{4}-\d\d-\d\d$/));

const dbMeta = z.object({
  format: z.literal(FORMAT_VERSION),
  version: z.string(),
  name: z.string(),
  sample: z.boolean(),
  publishedAt: isoDate,
  validFrom: isoDate,
  validUntil: isoDate,
  ...ANNOUNCED_FILE,
});

/** All that the metadata of every format is sure to have. */
export const anyFormatMeta = z.looseObject({ format: z.int() });

/** Fails with `appTooOld`, `backendTooOld` or `unexpectedReply`. */
export function readableMeta(meta: {
  format: number;
}): Result<DbMeta, Failure> {
  if (meta.format > FORMAT_VERSION) return err({ kind: 'appTooOld' });
  if (meta.format < FORMAT_VERSION) return err({ kind: 'backendTooOld' });
  const parsed = dbMeta.safeParse(meta);
  return parsed.success ? ok(parsed.data) : err({ kind: 'unexpectedReply' });
}

export const SCHEDULE_FAMILY = 'schedule';

export const scheduleFile = ({ sizeBytes, sha256 }: DbMeta): RemoteFile => ({
  family: SCHEDULE_FAMILY,
  path: '/db/latest.sqlite',
  sizeBytes,
  sha256,
});
