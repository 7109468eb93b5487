import RBush, { type BBox } from 'rbush';
import simplify from 'simplify-js';
import type { Spot } from '../sites';
import { SHORE_KM } from './byways';
import {
  COAST,
  LAKES,
  MAINLAND,
  MOTORWAY,
  PARKS,
  WATERWAYS,
  banksOf,
} from './land';
import { boxAt, boxOf, encloses, segmentsNear, type Outline } from './outlines';

/** Tells whether a street may be laid at a spot. */
export function openGround(): (spot: Spot) => boolean {
  const outlines = [...LAKES, ...PARKS].map(([, outline]) => outline);
  const areas = new RBush<BBox & { outline: Outline }>().load(
    outlines.map((outline) => ({ ...boxOf(outline), outline })),
  );
  const barriers = segmentsNear(
    [COAST, MOTORWAY, ...WATERWAYS.map(banksOf)],
    SHORE_KM,
  );
  // Near the coast, where a rough outline errs, the barrier decides.
  const land = simplify(MAINLAND, SHORE_KM / 2);
  return (spot) =>
    barriers(spot).length === 0 &&
    !areas.search(boxAt(spot)).some(({ outline }) => encloses(outline, spot)) &&
    encloses(land, spot);
}
