import * as z from 'zod/mini';

/** How the backend announces a file. The checksum goes into its name. */
export const ANNOUNCED_FILE = {
  sizeBytes: z.int().check(z.positive()),
  sha256: z.string().check(z.regex(/^[0-9a-f]{64}$/)),
};
