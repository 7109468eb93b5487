import type { Tags } from '../osm/elements';

const OPEN = new Set([
  ...['yes', 'designated', 'official', 'public', 'permissive'],
  ...['destination', 'customers', 'unknown'],
]);

const NEVER = new Set(['motorway', 'motorway_link']);

const SOLID_BARRIERS = new Set([
  'wall',
  'fence',
  'hedge',
  'retaining_wall',
  'city_wall',
  'ditch',
]);

/** `foot` has the last word, then `access`, then what is usual for the thing. */
function isOpen({ foot, access }: Tags, usually: boolean): boolean {
  if (foot) return OPEN.has(foot);
  return usually && (!access || OPEN.has(access));
}

/** For a street or a path. One-way rules bind only vehicles. */
export function mayWalk(tags: Tags): boolean {
  const forVehicles = tags.motorroad === 'yes' || tags.highway === 'busway';
  return !NEVER.has(tags.highway!) && isOpen(tags, !forVehicles);
}

/** For a node: a wall, or a gate, door or lift that is not for the public. */
export function blocksWalking(tags: Tags): boolean {
  const { barrier, entrance, highway, locked } = tags;
  if (!barrier && !entrance && highway !== 'elevator') return false;
  return locked === 'yes' || !isOpen(tags, !SOLID_BARRIERS.has(barrier!));
}
