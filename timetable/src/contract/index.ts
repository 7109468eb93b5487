// The backend's JSON answers. The app checks replies against these shapes, and
// the server is typed by them. The app also stores what they give, so a key
// that is added later needs a default.
import * as z from 'zod/mini';

export * from './advisories';
export * from './subject';

const count = z.int().check(z.positive());
const isoDate = z.string().check(z.regex(/^\d{4}-\d\d-\d\d$/));

/** The checksum goes into the name of the downloaded file. */
const announcedFile = {
  sizeBytes: count,
  sha256: z.string().check(z.regex(/^[0-9a-f]{64}$/)),
};

/** `gzip` describes the copy at the database's path plus `.gz`. */
const DATABASE = z.object({
  ...announcedFile,
  gzip: z.optional(z.object(announcedFile)),
});
export type AnnouncedFile = z.infer<typeof DATABASE>;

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
  ...DATABASE.shape,
});
export type DbMeta = z.infer<typeof DB_META>;

/** All that `/db/meta` is sure to have in every format, later ones too. */
export const ANY_DB_META = z.looseObject({ format: z.int() });

const pixels = { width: count, height: count };
const mapMeta = z.object({
  ...announcedFile,
  ...pixels,
  /** The busiest part, from the picture's top left. It may overhang an edge. */
  focus: z.optional(z.object({ x: z.int(), y: z.int(), ...pixels })),
});
export type MapMeta = z.infer<typeof mapMeta>;

/** `GET /maps/meta`: null for a mode that has no map. */
export const MAPS_META = z.object({
  rail: z.nullable(mapMeta),
  bus: z.nullable(mapMeta),
  /** True where the maps are the fictional sample metro's. */
  sample: z.optional(z.boolean()),
  /** True where `/streets/meta` describes a street map. */
  streets: z.optional(z.boolean()),
});
export type MapsMeta = z.infer<typeof MAPS_META>;

/** `GET /streets/meta`, in every format of the street file, later ones too. */
export const STREETS_META = z.object({ format: z.int(), ...DATABASE.shape });
export type StreetsMeta = z.infer<typeof STREETS_META>;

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
