import { z } from 'zod';

import type { PlacesSource } from '../config/config';
import { readJsonFile } from '../config/json-file';
import { sourceLabel } from '../config/source';
import { parseDecimal } from '../decimal';
import { mapPaced } from '../paced';
import type { Place } from './place-index';

/** Anything else reads as empty. `catch` would be slow on every absent key. */
const Text = z
  .unknown()
  .optional()
  .transform((value) =>
    typeof value === 'string' || typeof value === 'number'
      ? `${value}`.replace(/[\s\p{Cc}]+/gu, ' ').trim()
      : '',
  );

const Collection = z.object({
  features: z.array(z.unknown(), 'Expected a GeoJSON FeatureCollection'),
  copyright: Text,
  attribution: Text,
});

/** Converters from spreadsheets write these as text. */
const Coordinate = Text.transform(parseDecimal).pipe(z.number());

const NamedPoint = z.object({
  geometry: z.object({
    type: z.literal('Point'),
    coordinates: z.tuple([Coordinate, Coordinate], z.unknown()),
  }),
  properties: z.object({
    name: Text.refine(Boolean),
    category: Text,
    amenity: Text,
    tourism: Text,
    rating: Text,
  }),
});

const BEST_RATING = 5;

/**
 * The named points of a GeoJSON file. `log` hears of what was left out.
 * @throws Error where the file is no GeoJSON, or is not in degrees.
 */
export async function readPlaces(
  source: PlacesSource,
  log: (message: string) => void,
): Promise<Place[]> {
  const { features, copyright, attribution } = await readJsonFile(
    source,
    Collection,
  );
  const credit = source.credit || copyright || attribution || undefined;
  const label = sourceLabel(source);
  let badRatings = 0;
  const read = await mapPaced(features, (feature): Place | undefined => {
    const point = NamedPoint.safeParse(feature).data;
    if (!point) return undefined;
    const { name, category, amenity, tourism } = point.properties;
    const [lon, lat] = point.geometry.coordinates;
    if (Math.abs(lat) > 90 || Math.abs(lon) > 180) {
      throw new Error(
        `${label}: "${name}" is at ${lon}, ${lat}. Expected longitude, then latitude, in degrees (WGS 84).`,
      );
    }
    const rating = ratingOf(point.properties.rating);
    if (rating === null && point.properties.rating) badRatings++;
    const kind = categoryText(category || amenity || tourism || 'place');
    return { name, category: kind, rating, credit, lat, lon };
  });

  const places = read.filter((place) => place !== undefined);
  const skipped = features.length - places.length;
  if (skipped > 0) {
    log(`Note: ${label}: left out ${skipped} without a name or a point.`);
  }
  if (badRatings > 0) {
    log(`Note: ${label}: ignored ${badRatings} rating(s) not from 0 to 5.`);
  }
  return places;
}

function ratingOf(text: string): number | null {
  const rating = /^\d([.,]\d+)?$/.test(text)
    ? Number(text.replace(',', '.'))
    : Infinity;
  return rating <= BEST_RATING ? rating : null;
}

/** OpenStreetMap's `fast_food;cafe` reads "Fast food". */
function categoryText(tag: string): string {
  const words = tag.replace(/;.*/s, '').replaceAll('_', ' ');
  return words.charAt(0).toUpperCase() + words.slice(1);
}
