// The lie of the land around the sample's sites, in their kilometres.
import { blob, closed, curveOf, leftOf, type Outline } from './outlines';

/** From north to south, so that the sea lies on its right. */
// prettier-ignore
export const COAST = curveOf(
  -12, 28, -9.5, 24, -6, 21.5, -5.5, 18, -3.4, 15.5,
  -3, 13, -3.9, 10.5, -3.6, 8.8, -4.2, 7.5, -5, 6.85, -4.95, 6.2, -4.55, 5.65, -4.5, 4.95,
  -4.25, 4.62, -3.75, 4.42, -3.3, 4.08, -3.22, 3.9, -3.45, 3.9, -3.85, 4.16, -4.35, 4.15,
  -4.4, 3.55, -3.85, 2.95, -3.25, 2.35, -2.5, 1.55, -2.05, 0.85, -1.95, 0.25, -2.3, -0.15,
  -2.82, -0.4, -2.9, -0.68, -2.35, -0.8, -1.65, -0.68, -1.2, -1, -0.9, -1.4, -1, -1.85,
  -1.15, -2.3, -1.7, -2.8, -2.35, -3.3, -2.95, -3.95, -2.88, -4.6, -3.2, -5.15, -2.5, -5.85,
  -1.5, -6.15, -0.3, -6.35, 0.9, -6.68, 2.2, -7.3, 4, -8.1, 5.6, -10, 6.5, -13,
  5.2, -16, 6.4, -19.5, 4.5, -23, 5.5, -28,
);

export const MAINLAND = closed([...COAST, { x: 28, y: -28 }, { x: 28, y: 28 }]);

/** The ferry calls at the first two. */
export const SETTLED_ISLANDS: [name: string, shore: Outline][] = [
  ['Otter Island', blob(-5.95, 0.55, 0.64, 0.85)],
  ['Gull Rock', blob(-4.42, -1.12, 0.36, 0.3)],
  ['Long Island', blob(-14, -6, 4, 1.2)],
];

export const ISLANDS: [name: string, shore: Outline][] = [
  ...SETTLED_ISLANDS,
  ['Seal Rocks', blob(-7.4, -2.6, 0.2, 0.13)],
  ['The Stack', blob(-5.6, 7.3, 0.1, 0.14)],
];

export interface Waterway {
  name: string;
  kind: 'river' | 'canal';
  course: Outline;
  /** From its middle to either bank. */
  reach: number;
}

// prettier-ignore
export const WATERWAYS: Waterway[] = [
  { name: 'Alder River', kind: 'river', reach: 0.05, course: curveOf(
    12, 28, 11, 23, 7.5, 20, 7.2, 16,
    5, 13, 4.4, 10.5, 3.2, 8.6, 3.4, 6.9, 3.1, 5.6, 2.75, 4.6, 2.28, 3.85, 2.15, 3.3, 1.6, 2.65,
    1.55, 1.7, 1.85, 0.8, 1.62, 0, 1.58, -0.62, 1.2, -1.4, 0.55, -1.78, -0.2, -1.65, -1.15, -1.68) },
  { name: 'Foundry Canal', kind: 'canal', reach: 0.014, course: curveOf(
    1.2, -1.4, 1.9, -1.65, 2.4, -2.05, 2.38, -2.42, 2.1, -2.52, 1, -2.64, 0, -2.8, -0.8, -2.8, -1.55, -2.55) },
];

export const banksOf = ({ course, reach }: Waterway): Outline =>
  closed([...leftOf(course, reach), ...leftOf(course, -reach).reverse()]);

export const LAKES: [name: string, shore: Outline][] = [
  ['Millpond', blob(1.15, 4.15, 0.24, 0.17)],
  ['Cedar Reservoir', blob(4.2, 6.25, 0.55, 0.33)],
  ['Driftwood Lagoon', blob(-1.45, -4.65, 0.5, 0.55)],
];

export const PARKS: [name: string, edge: Outline][] = [
  ['Juniper Park', blob(2.75, 0.5, 0.36, 0.26)],
  ['Botanic Garden', blob(2.2, 2.5, 0.3, 0.36)],
  ['Seawall Park', blob(-2.75, 2.85, 0.26, 0.24)],
  ['City Hall Green', blob(0.3, 0.85, 0.24, 0.2)],
  ['Stadium Fields', blob(1.25, 3.15, 0.24, 0.3)],
  ['College Green', blob(4.2, 3.5, 0.34, 0.4)],
  ['Fairgrounds', blob(3.5, -4.4, 0.42, 0.3)],
  ['Heron Marsh', blob(2.45, -5.75, 0.62, 0.6)],
  ['Saltmarsh Reserve', blob(-3.2, 5.7, 0.62, 0.7)],
  ['Northwood', blob(1.6, 7.8, 1.2, 0.85)],
  ['Summit Forest', blob(7.7, 3.9, 0.85, 1.5)],
  ['Otter Woods', blob(-6.05, 0.7, 0.3, 0.42)],
];

// prettier-ignore
export const MOTORWAY = curveOf(
  2, 28, 4, 22, 8.4, 17,
  7.5, 13, 6.9, 9, 6.7, 6.2, 5.7, 4.2, 6.2, 2.4, 6.6, 0, 6, -1.7, 4.4, -3.4, 4.75, -5.4, 5.2, -7.6, 7, -10, 8.5, -13,
  9, -19, 8.2, -28,
);

/** The roads out of town. */
// prettier-ignore
export const COUNTRY_ROADS: [name: string, line: Outline][] = [
  ['Old Coast Road', curveOf(-4.6, 6.4, -3.8, 7.3, -3.1, 8.8, -3.3, 10.6, -2.4, 13, -2.8, 15.7, -4.9, 18.3, -5.4, 22, -11, 28)],
  ['Fernhill Road', curveOf(-0.7, 6.5, -0.9, 8, -0.3, 10, -0.6, 13, -2.8, 15.7)],
  ['Northwood Road', curveOf(1.5, 6.7, 1.9, 7.4, 2.7, 8.9, 3.7, 10.8, 4.2, 13, 4, 17, 0.5, 21, -5.4, 22)],
  ['Quarry Road', curveOf(6.2, 4.6, 7.2, 5.9, 9, 6.5, 13, 6.2, 18, 9, 28, 11)],
  ['Valley Road', curveOf(5.9, -0.4, 7.4, -0.1, 9.5, 0.7, 13, 0.4, 19, -1.5, 28, -0.5)],
  ['Farm Road', curveOf(5.6, -4.2, 7.2, -3.9, 9.4, -4.8, 13, -5.2, 17, -9, 28, -13)],
  ['Beach Road', curveOf(1, -6.4, 2.3, -6.9, 4.1, -7.7, 6, -9.8, 7.1, -13, 6, -16, 7, -19.5, 6.2, -28)],
];

/** Ways that no plan would give. They may end anywhere. */
export const FOOTWAYS: [name: string, line: Outline][] = [
  ['Harbor Pier', curveOf(-1.4, -0.25, -1.62, -0.62, -1.78, -1.05)],
  ['Fish Dock', curveOf(-0.62, -1.1, -1.3, -1.36)],
  ['Lighthouse Walk', curveOf(-4.5, 6.3, -4.7, 6.52, -4.9, 6.7)],
  ['Pelican Pier', curveOf(1.03, -6.3, 0.85, -7)],
  ['Garden Footbridge', curveOf(1.35, 2.2, 1.8, 2.3)],
  ['Reservoir Path', curveOf(3.9, 5.6, 4.05, 5.95)],
  ['Summit Trail', curveOf(6.78, 3.39, 7.2, 3.6)],
  ['Heron Boardwalk', curveOf(1.6, -5.05, 2.2, -5.4)],
  ['Otter Landing', curveOf(-5.38, 0.38, -5.85, 0.55)],
  ['Gull Rock Pier', curveOf(-4.28, -0.87, -4.42, -1.12)],
];
