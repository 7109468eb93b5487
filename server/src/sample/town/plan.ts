import { apart } from '@offline-transit/timetable/drawing';
import { minBy, range } from 'es-toolkit';
import simplify from 'simplify-js';
import { between } from '../../lanes/vectors';
import type { Spot } from '../sites';
import { DISTRICTS, crossName, streetName, type District } from './districts';
import type { Street } from './junctions';
import { openGround } from './open-ground';
import { chance, closed, leftOf, segmentsNear, type Outline } from './outlines';

const STEP_KM = 0.04;
/** The share of blocks that are joined to the next, and that are a green. */
const JOINED_BLOCKS = 0.1;
const GREENS = 0.025;
/** Every so many streets is a through road, which a wider view still shows. */
const THROUGH_EVERY = 4;

/** The stretches of a line that `allows` takes, each a step too long at both ends. */
function stretches(
  line: Outline,
  allows: (spot: Spot, index: number) => boolean,
): Outline[] {
  const found: Outline[] = [];
  let start = -1;
  for (let index = 0; index <= line.length; index++) {
    const allowed = index < line.length && allows(line[index]!, index);
    if (allowed && start < 0) start = index;
    if (allowed || start < 0) continue;
    found.push(simplify(line.slice(Math.max(0, start - 1), index + 1), 0.002));
    start = -1;
  }
  return found;
}

const districtAt = (spot: Spot): District =>
  minBy(DISTRICTS, ({ x, y }) => (x - spot.x) ** 2 + (y - spot.y) ** 2)!;

const isWithin = (district: District, spot: Spot): boolean =>
  apart(district, spot) < district.reach && districtAt(spot) === district;

/** Lays out the districts' streets and greens between the `avenues`. */
export function planDistricts(avenues: Street[]): {
  streets: Street[];
  greens: Outline[];
} {
  const isOpen = openGround();
  const avenuesNear = segmentsNear(
    avenues.map(({ line }) => line),
    0.05,
  );
  const streets: Street[] = [];
  const greens: Outline[] = [];

  /** No street runs close beside an avenue. */
  function lay(
    line: Outline,
    highway: string,
    name: string,
    takes: (spot: Spot, index: number) => boolean,
  ): void {
    const allows = (spot: Spot, index: number): boolean => {
      if (!takes(spot, index) || !isOpen(spot)) return false;
      const next = line[index + 1] ?? line[index - 1]!;
      const angle = Math.atan2(next.y - spot.y, next.x - spot.x);
      return avenuesNear(spot).every(
        ({ from, to }) =>
          Math.abs(Math.sin(Math.atan2(to.y - from.y, to.x - from.x) - angle)) >
          0.4,
      );
    };
    for (const stretch of stretches(line, allows)) {
      streets.push({ name, highway, line: stretch });
    }
  }

  for (const [index, district] of DISTRICTS.entries()) {
    const { reach, block, corner } = district;
    const owns = (spot: Spot): boolean => isWithin(district, spot);
    const blocks = (axis: number, step = 1): number[] => {
      const most = Math.ceil(reach / block[axis]!);
      return range(-most / step, most / step + 1).map((n) => n * step);
    };
    for (const axis of [0, 1]) {
      const steps = blocks(1 - axis, 1 / Math.ceil(block[1 - axis]! / STEP_KM));
      for (const row of blocks(axis)) {
        const line = steps.map((n) => (axis ? corner(n, row) : corner(row, n)));
        const own = axis ? undefined : crossName(district, row);
        const through = row % THROUGH_EVERY === 0;
        const isKept = (n: number): boolean =>
          through ||
          !!own ||
          n % 1 === 0 ||
          chance(index, axis, row, Math.floor(n)) > JOINED_BLOCKS;
        lay(
          line,
          through ? 'secondary' : 'residential',
          own ?? streetName(streets.length),
          (spot, at) => isKept(steps[at]!) && owns(spot),
        );
      }
    }
    for (const u of blocks(0)) {
      for (const v of blocks(1)) {
        if (chance(u, v, index) > GREENS) continue;
        const green = [
          corner(u + 0.1, v + 0.1),
          corner(u + 0.9, v + 0.1),
          corner(u + 0.9, v + 0.9),
          corner(u + 0.1, v + 0.9),
        ];
        const isClear = avenuesNear(corner(u + 0.5, v + 0.5)).length === 0;
        if (isClear && green.every((spot) => owns(spot) && isOpen(spot)))
          greens.push(closed(green));
      }
    }
    for (const other of DISTRICTS.slice(0, index)) {
      const half = apart(district, other) / 2;
      if (half > Math.max(reach, other.reach)) continue;
      const middle = between(district, other, 0.5);
      const [aside] = leftOf([middle, other], STEP_KM);
      const line = range(-60, 61).map((n) => between(middle, aside!, n));
      lay(
        line,
        'secondary',
        streetName(streets.length),
        (spot) => isWithin(district, spot) || isWithin(other, spot),
      );
    }
  }
  return { streets, greens };
}
