import { RADIANS } from '@offline-transit/timetable/geo';
import { SITES, type SiteId, type Spot } from '../sites';

/** A neighbourhood: the land that is nearer to its site than to any other's. */
export interface District extends Spot {
  name: string;
  /** How far it is built up, in kilometres. */
  reach: number;
  /** A block's length and depth. */
  block: [number, number];
  /** The street across its site: a name, or a number that the others count from. */
  cross?: string | number;
  /** The spot that lies so many blocks along and across its grid. */
  corner(along: number, across: number): Spot;
}

type Entry = [
  name: string,
  site: SiteId,
  degrees: number,
  length: number,
  depth: number,
  /** How far its streets wind from side to side. */
  sway: number,
  reach: number,
  cross?: string | number,
];

const ENTRIES: Entry[] = [
  ['Downtown', 'main1', -18, 0.13, 0.11, 0, 2.2, 1],
  ['Old Town', 'oldtown', 32, 0.1, 0.13, 0.03, 1.8],
  ['Harborside', 'harbor', 12, 0.12, 0.1, 0, 1.8],
  ['Midtown', 'alder12', 106, 0.156, 0.2, 0, 2.2, 12],
  ['Eastfield', 'main15', 0, 1 / 6, 0.23, 0, 2.3, 15],
  ['Maple Grove', 'maple', 90, 0.17, 0.26, 0.04, 1.2, 'Maple Street'],
  ['Rose Hill', 'rose', 38, 0.24, 0.15, 0.07, 1.9],
  ['University Hill', 'observatory', 64, 0.26, 0.17, 0.09, 1.3],
  ['Cannery Row', 'laurel', 4, 0.15, 0.24, 0, 1.7, 'Pine Street'],
  ['The Dunes', 'seawall', -46, 0.22, 0.13, 0.02, 1.6],
  ['Lighthouse Point', 'lighthouse', -62, 0.2, 0.14, 0.05, 1],
  ['Fernhill', 'school', 8, 0.27, 0.16, 0.08, 1.5],
  ['Orchard Park', 'orchard', -20, 0.18, 0.28, 0.06, 1.6],
  ['Cedar Heights', 'cedar', 25, 0.25, 0.16, 0.09, 0.8],
  ['Southgate', 'mill', 0, 0.14, 0.22, 0, 2, 'Mill Street'],
  ['Docklands', 'drydock', 42, 0.25, 0.16, 0, 1.9],
  ['Driftwood', 'driftwood', 20, 0.15, 0.22, 0.05, 1.3],
  ['Pelican Beach', 'pelican', -16, 0.13, 0.24, 0.02, 1.1],
  ['Lagoon Side', 'lagoon', 75, 0.24, 0.16, 0.07, 1.2],
  ['Meadowbrook', 'poplar', -35, 0.26, 0.16, 0.08, 1.5],
  ['Kestrel', 'tech', -48, 0.32, 0.24, 0, 1],
  ['Airfield', 'airport', -10, 0.36, 0.2, 0, 0.7],
];

export const DISTRICTS = ENTRIES.map(
  ([name, site, degrees, length, depth, sway, reach, cross]): District => {
    const { x, y } = SITES[site];
    const [cos, sin] = [
      Math.cos(degrees * RADIANS),
      Math.sin(degrees * RADIANS),
    ];
    function corner(along: number, across: number): Spot {
      const u = along * length + sway * Math.sin(across * 0.8);
      const v = across * depth + sway * Math.sin(along * 0.9);
      return { x: x + u * cos - v * sin, y: y + u * sin + v * cos };
    }
    return { name, x, y, reach, block: [length, depth], cross, corner };
  },
);

const WORDS = (
  'Anchor Aspen Beacon Birch Bluff Bramble Cedar Clover Compass Cooper Coral ' +
  'Cypress Dover Elm Fern Fir Foghorn Garnet Hazel Hemlock Heron Holly Iris ' +
  'Ivy Juniper Keel Kelp Lantern Larch Linden Lupine Madrone Mariner Myrtle ' +
  'Oak Osprey Oyster Pearl Plover Quay Redwood Rowan Sage Salmon Schooner ' +
  'Sorrel Spruce Tern Thistle Tide Trillium Walnut Willow Wren Yarrow'
).split(' ');
const KINDS = ['Street', 'Lane', 'Road', 'Way', 'Drive', 'Terrace', 'Row'];

/** Names that repeat only after several hundred. */
export const streetName = (n: number): string =>
  `${WORDS[(n * 17) % WORDS.length]} ${KINDS[Math.floor(n / WORDS.length) % KINDS.length]}`;

const ORDINALS = new Intl.PluralRules('en', { type: 'ordinal' });
const ENDINGS: Record<string, string> = { one: 'st', two: 'nd', few: 'rd' };

/** The name of the cross street so many blocks along, where the district sets one. */
export function crossName(
  { cross }: District,
  along: number,
): string | undefined {
  if (typeof cross !== 'number') return along === 0 ? cross : undefined;
  const n = cross + along;
  return n > 0
    ? `${n}${ENDINGS[ORDINALS.select(n)] ?? 'th'} Street`
    : undefined;
}
