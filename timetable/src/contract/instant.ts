import * as z from 'zod/mini';

/** ISO 8601 text on the wire, and an `Instant` once it is read. */
export const instant = z.pipe(
  z.pipe(
    z.string(),
    z.transform((text) => Math.floor(Date.parse(text) / 1000)),
  ),
  z.number(),
);
