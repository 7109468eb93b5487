// The backend's JSON answers. The app checks replies against these shapes, and
// the server is typed by them. The app also stores what they give, so a key
// that is added later needs a default.
import * as z from 'zod/mini';

const count = z.int().check(z.positive());
const isoDate = z.string().check(z.regex(/^\d{4}-\d\d-\d\d$/));

/** ISO 8601 text on the wire, and an `Instant` once it is read. */
const instant = z.pipe(
  z.pipe(
    z.string(),
    z.transform((text) => Math.floor(Date.parse(text) / 1000)),
  ),
  z.number(),
);

/** The checksum goes into the name of the downloaded file. */
const announcedFile = {
  sizeBytes: count,
  sha256: z.string().check(z.regex(/^[0-9a-f]{64}$/)),
};

/** `GET /db/meta`. */
export const DB_META = z.object({
  format: z.int(),
  /** Changes exactly when the file's bytes do. */
  version: z.string(),
  name: z.string(),
  sample: z.boolean(),
  publishedAt: isoDate,
  validFrom: isoDate,
  validUntil: isoDate,
  ...announcedFile,
});
export type DbMeta = z.infer<typeof DB_META>;

/** All that `/db/meta` is sure to have in every format, later ones too. */
export const ANY_DB_META = z.looseObject({ format: z.int() });

const mapMeta = z.object({ ...announcedFile, width: count, height: count });
export type MapMeta = z.infer<typeof mapMeta>;

/** `GET /maps/meta`: null for a mode that has no map. */
export const MAPS_META = z.object({
  rail: z.nullable(mapMeta),
  bus: z.nullable(mapMeta),
});
export type MapsMeta = z.infer<typeof MAPS_META>;

/** `GET /advisories`. */
export const ADVISORIES = z.array(
  z.object({
    id: z.string(),
    title: z.string(),
    body: z.string(),
    /** The ids of the schedule's lines. */
    routeIds: z.array(z.string()),
    activeFrom: z.nullable(instant),
    activeTo: z.nullable(instant),
    fetchedAt: instant,
  }),
);
export type Advisory = z.output<typeof ADVISORIES>[number];
export type AdvisoryJson = z.input<typeof ADVISORIES>[number];

/** `GET /places`, nearest first. */
export const PLACES = z.array(
  z.object({
    name: z.string(),
    category: z.string(),
    /** Out of 5. */
    rating: z.nullish(z.number()),
    distanceM: z.number(),
    /** What the data's licence asks to be shown with it. */
    credit: z.nullish(z.string()),
  }),
);
export type NearbyPlace = z.infer<typeof PLACES>[number];
