import {
  apart,
  holds,
  type Box,
  type Pixel,
} from '@offline-transit/timetable/drawing';

export const NUMBERED_RADIUS = 12;

/** Further off, a pin would seem to stand for another place. */
const FARTHEST_SHIFT = 48;
const GAP = 2;
const DIRECTIONS = 24;

export interface Disc extends Pixel {
  radius: number;
}

/** Every shift that a pin may take, the smallest first. */
const SHIFTS = Array.from(
  { length: (FARTHEST_SHIFT / GAP) * DIRECTIONS },
  (_, index): Pixel => {
    const length = GAP * (1 + Math.floor(index / DIRECTIONS));
    const angle = (2 * Math.PI * index) / DIRECTIONS;
    return { x: length * Math.cos(angle), y: length * Math.sin(angle) };
  },
);

/**
 * Where to draw numbered pins so that each can be read. A pin with room stays
 * on its spot, and the others take the nearest room, where there is any.
 * None leaves `frame` for it.
 */
export function spread(
  spots: readonly Pixel[],
  obstacles: readonly Disc[],
  frame?: Box,
): Pixel[] {
  const taken = [...obstacles];
  const claim = (at: Pixel): boolean => {
    const free = taken.every(
      (disc) => apart(disc, at) >= disc.radius + NUMBERED_RADIUS + GAP,
    );
    if (free) taken.push({ ...at, radius: NUMBERED_RADIUS });
    return free;
  };
  const stays = spots.map(claim);
  return spots.map((spot, index) => {
    if (stays[index]) return spot;
    const around = SHIFTS.map(({ x, y }) => ({ x: spot.x + x, y: spot.y + y }));
    const stayIn = frame && holds(frame, spot) ? frame : undefined;
    return (
      around.find(
        (at) => (!stayIn || holds(stayIn, at, NUMBERED_RADIUS)) && claim(at),
      ) ?? spot
    );
  });
}
