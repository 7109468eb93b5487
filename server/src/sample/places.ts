import type { Place } from '../places/place-index';
import { SITES, pointAt } from './sites';

// prettier-ignore
const OWNERS = ['Otter', 'Lantern', 'Juniper', 'Old Anchor', 'Blue Heron', 'Driftwood', 'Copper Kettle', 'Foghorn', 'Marigold', 'Two Gulls', 'Saltbox', 'Little Fern', 'Compass'];

const KINDS: [suffix: string, category: string][] = [
  ['Coffee', 'Cafe'],
  ['Kitchen', 'Restaurant'],
  ['Gallery', 'Gallery'],
  ['Bakery', 'Bakery'],
  ['Noodle House', 'Restaurant'],
  ['Gardens', 'Attraction'],
  ['Taproom', 'Bar'],
  ['Taquería', 'Restaurant'],
  ['Playhouse', 'Theater'],
  ['Oyster Bar', 'Restaurant'],
  ['House Museum', 'Museum'],
];

const PER_SITE = 4;
/** Spreads the places evenly around their stop. */
const GOLDEN_ANGLE = 2.39996;

/** Fictional restaurants and attractions around each stop. */
export const SAMPLE_PLACES: Place[] = Object.values(SITES).flatMap((site, i) =>
  Array.from({ length: PER_SITE }, (_, ring) => {
    const n = i * PER_SITE + ring;
    const [suffix, category] = KINDS[n % KINDS.length]!;
    const km = 0.07 + ring * 0.09 + (n % 7) * 0.008;
    return {
      name: `${OWNERS[n % OWNERS.length]} ${suffix}`,
      category,
      rating: n % 5 === 2 ? null : (49 - ((n * 5 + 4) % 14)) / 10,
      ...pointAt({
        x: site.x + km * Math.cos(n * GOLDEN_ANGLE),
        y: site.y + km * Math.sin(n * GOLDEN_ANGLE),
      }),
    };
  }),
);
