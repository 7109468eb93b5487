import { curveThrough } from '../curve';
import { FERRY, LINES, TRAM } from '../lines';
import { SITES } from '../sites';
import type { Street } from './junctions';

/** By line, or by line and the site that one leg leads to. */
// prettier-ignore
const NAMES: Record<string, string> = {
  1: 'Main Street', 2: 'Alder Avenue', 3: 'Bayshore Drive', 4: 'Laurel Avenue', 5: 'Canal Road',
  7: 'Brickworks Road', 10: '27th Street', 12: 'Ridge Road', 15: 'Shipyard Road',
  '20x': 'Airport Boulevard', n1: 'Library Street', red: 'Railway Avenue',
  blue: 'University Avenue', green: 'Market Street', loop: 'Circuit Road',
  '4 millpond': '20th Street', '7 main15': '15th Street', '7 brick': '15th Street',
};

const NAMED_FOR_ITS_STREET = / (Street|Road|Avenue|Lane|Way|Drive|Circle)$/;

/** A road under each leg of the lines. Where several share a leg, it follows a bus. */
export function avenues(): Street[] {
  const legs = new Map<string, Street>();
  const buses = LINES.filter(({ type }) => type !== TRAM && type !== FERRY);
  const trams = LINES.filter(({ type }) => type === TRAM);
  for (const { id, paths } of [...buses, ...trams]) {
    for (const path of paths) {
      const sites = path.map((site) => SITES[site]);
      const curve = curveThrough(sites);
      const steps = (curve.length - 1) / (sites.length - 1);
      for (const [leg, to] of sites.slice(1).entries()) {
        const from = sites[leg]!;
        const key = [from.id, to.id].sort().join();
        if (legs.has(key)) continue;
        const own = [to, from].find(({ name }) =>
          NAMED_FOR_ITS_STREET.test(name),
        );
        legs.set(key, {
          name: own?.name ?? NAMES[`${id} ${to.id}`] ?? NAMES[id],
          highway: 'primary',
          line: curve.slice(leg * steps, (leg + 1) * steps + 1),
          whole: true,
        });
      }
    }
  }
  return [...legs.values()];
}
