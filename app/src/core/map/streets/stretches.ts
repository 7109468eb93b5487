import { apart, type Pixel } from '@offline-transit/timetable/drawing';

/** How far a street may bend away under a straight name. */
const MOST_BEND = 3.5;
const STEP = 24;

export type Stretch = [from: Pixel, to: Pixel];

/**
 * The nearly straight parts of a line that are so long, from its middle
 * outwards. They count from the line, not the view, so a drag leaves them be.
 */
export function* stretchesOf(
  line: readonly Pixel[],
  length: number,
): Generator<Stretch> {
  const reached = [0];
  for (let at = 1; at < line.length; at++) {
    reached.push(reached[at - 1]! + apart(line[at - 1]!, line[at]!));
  }
  const pixelAt = (distance: number): Pixel & { next: number } => {
    const found = reached.findIndex((each) => each > distance);
    const next = found < 0 ? line.length - 1 : found;
    const [a, b] = [line[next - 1]!, line[next]!];
    const share = (distance - reached[next - 1]!) / (apart(a, b) || 1);
    return { x: a.x + (b.x - a.x) * share, y: a.y + (b.y - a.y) * share, next };
  };
  const spare = (reached.at(-1)! - length) / 2;
  for (let shift = 0; Math.abs(shift) <= spare;) {
    const from = pixelAt(spare + shift);
    const to = pixelAt(spare + shift + length);
    const offChord = ({ x, y }: Pixel): number =>
      Math.abs(
        (to.x - from.x) * (y - from.y) - (to.y - from.y) * (x - from.x),
      ) / length;
    const straight =
      apart(from, to) >= length - MOST_BEND &&
      line.slice(from.next, to.next).every((p) => offChord(p) <= MOST_BEND);
    if (straight) yield from.x <= to.x ? [from, to] : [to, from];
    shift = shift > 0 ? -shift : STEP - shift;
  }
}
