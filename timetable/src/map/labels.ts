import type { Pixel } from './plane';

export interface Box extends Pixel {
  width: number;
  height: number;
}

export interface LabelRequest<T> {
  item: T;
  text: string;
  at: Pixel;
  /** Pixels to keep between `at` and the text. */
  gap: number;
}

/** `x` and `y` are the top left of the text's box. */
export interface PlacedLabel<T> extends Box {
  item: T;
  text: string;
}

/** Nothing measures text here, so this errs on the wide side. */
export function textWidth(text: string, fontSize: number): number {
  let ems = 0;
  for (const letter of text) {
    const capital = letter !== letter.toLowerCase();
    ems += letter >= '\u2e80' ? 1.02 : capital ? 0.72 : 0.56;
  }
  return ems * fontSize;
}

function overlaps(a: Box, b: Box): boolean {
  return (
    a.x < b.x + b.width &&
    b.x < a.x + a.width &&
    a.y < b.y + b.height &&
    b.y < a.y + a.height
  );
}

/**
 * Puts each label beside, below or above its point, the earlier ones first,
 * and leaves out any that would cover another, an obstacle or the edge.
 */
export function placeLabels<T>(
  requests: readonly LabelRequest<T>[],
  fontSize: number,
  frame: Box,
  obstacles: readonly Box[] = [],
): PlacedLabel<T>[] {
  const taken = [...obstacles];
  const placed: PlacedLabel<T>[] = [];
  const height = fontSize * 1.3;
  for (const { item, text, at, gap } of requests) {
    const width = textWidth(text, fontSize);
    const box = [
      { x: at.x + gap, y: at.y - height / 2 },
      { x: at.x - gap - width, y: at.y - height / 2 },
      { x: at.x - width / 2, y: at.y + gap },
      { x: at.x - width / 2, y: at.y - gap - height },
    ]
      .map((corner) => ({ ...corner, width, height }))
      .find(
        (each) =>
          each.x >= frame.x &&
          each.y >= frame.y &&
          each.x + width <= frame.x + frame.width &&
          each.y + height <= frame.y + frame.height &&
          !taken.some((other) => overlaps(each, other)),
      );
    if (!box) continue;
    taken.push(box);
    placed.push({ ...box, item, text });
  }
  return placed;
}
