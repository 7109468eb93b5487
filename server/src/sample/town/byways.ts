import { between } from '../../lanes/vectors';
import { curveThrough } from '../curve';
import type { Street } from './junctions';
import {
  COAST,
  COUNTRY_ROADS,
  FOOTWAYS,
  LAKES,
  MAINLAND,
  PARKS,
  SETTLED_ISLANDS,
  WATERWAYS,
} from './land';
import { encloses, leftOf, type Outline } from './outlines';

/** From the water to the path beside it, where the districts' streets end. */
export const SHORE_KM = 0.05;

const path = (name: string | undefined, line: Outline): Street => ({
  name,
  highway: 'footway',
  line,
});

const whole = (street: Street): Street => ({ ...street, whole: true });

/** One round its edge, and three that curve across it. */
function parkPaths(name: string, edge: Outline): Street[] {
  const across = [2, 12, 23].map((from) => {
    const [start, end, aside] = [0, 13, 24].map(
      (on) => edge[(from + on) % (edge.length - 1)]!,
    );
    const middle = between(between(start!, end!, 0.5), aside!, 0.1);
    return curveThrough([
      between(start!, middle, -0.1),
      middle,
      between(end!, middle, -0.1),
    ]);
  });
  return [
    path(`${name} Walk`, leftOf(edge, -0.005)),
    ...across.map((line) => path(undefined, line)),
  ];
}

/** The ways that follow the land, and no line or district's plan. */
export function byways(): Street[] {
  const banks = WATERWAYS.flatMap(({ kind, course, reach }) =>
    [1, -1].map((side) =>
      path(
        kind === 'river' ? 'River Walk' : 'Towpath',
        leftOf(course, side * (reach + SHORE_KM)).filter((spot) =>
          encloses(MAINLAND, spot),
        ),
      ),
    ),
  );
  return [
    path('Bay Trail', leftOf(COAST, SHORE_KM)),
    ...banks,
    ...PARKS.flatMap(([name, edge]) => parkPaths(name, edge)),
    ...LAKES.map(([name, shore]) =>
      path(`${name} Trail`, leftOf(shore, -0.03)),
    ),
    ...FOOTWAYS.map(([name, line]) => whole(path(name, line))),
    ...COUNTRY_ROADS.map(([name, line]) =>
      whole({ name, highway: 'primary', line }),
    ),
    ...SETTLED_ISLANDS.map(([name, shore]) =>
      whole({
        name: `${name} Road`,
        highway: 'residential',
        line: leftOf(shore, 0.09),
      }),
    ),
  ];
}
