/** Where the panel can rest, from the top down. */
export const RESTS = ['high', 'half', 'low'] as const;
export type Rest = (typeof RESTS)[number];

/** For how long a flung panel is taken to go on. */
const COAST_SECONDS = 0.15;

export interface PanelRoom {
  /** Of the map and the panel together. */
  height: number;
  /** What the panel must leave clear above it. */
  clear: number;
  /** The least of the panel that must show. */
  least: number;
  /** The map's part of the height at the half rest. */
  mapShare: number;
}

/** The panel's top edge at each of `RESTS`. No two are equal. */
export function restTops(room: PanelRoom): number[] {
  const { height, clear, least, mapShare } = room;
  const low = Math.max(clear + 2, height - least);
  const half = Math.min(low - 1, Math.max(clear + 1, height * mapShare));
  return [clear, half, low];
}

/** The index of the rest that a panel let go at `top` comes to. */
export function restReached(
  tops: readonly number[],
  top: number,
  velocity: number,
): number {
  'worklet';
  const aim = top + velocity * COAST_SECONDS;
  const gaps = tops.map((each) => Math.abs(each - aim));
  return gaps.indexOf(Math.min(...gaps));
}
