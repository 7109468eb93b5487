import RBush, { type BBox } from 'rbush';
import type { Box, Pixel } from './plane';

export interface LabelRequest<T> {
  item: T;
  text: string;
  at: Pixel;
  /** Pixels to keep between `at` and the text. */
  gap: number;
}

/** The box errs wide, so its text hugs the side that faces the label's point. */
export interface LabelBox extends Box {
  anchor: 'start' | 'middle' | 'end';
  anchorX: number;
}

export interface PlacedLabel<T> extends LabelBox {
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

/** In font sizes, from one line of a label to the next. */
export const LEADING = 1.3;

/** Breaks a name that is wider than `most` into lines of about one length. */
export function wrapped(text: string, fontSize: number, most: number): string {
  const count = Math.ceil(textWidth(text, fontSize) / most);
  if (count <= 1) return text;
  const aim = text.length / count;
  const lines = [''];
  // Scripts without spaces break after any sign.
  for (const word of text.match(/[^ /\u2e80-\uffff-]*(?:[ /-]+|.|$)/gu)!) {
    const line = lines.at(-1)!;
    const full = line && line.length + word.length / 2 > aim;
    if (full && word && lines.length < count) lines.push(word);
    else lines[lines.length - 1] = line + word;
  }
  return lines.map((line) => line.trim()).join('\n');
}

export function extentOf({ x, y, width, height }: Box): BBox {
  return { minX: x, minY: y, maxX: x + width, maxY: y + height };
}

/** A square that reaches so far from a pixel. */
export function boxAround({ x, y }: Pixel, reach: number): Box {
  return { x: x - reach, y: y - reach, width: 2 * reach, height: 2 * reach };
}

/** Boxes for labels to keep clear of. */
export class Obstacles {
  private readonly tree = new RBush<BBox>();

  constructor(boxes: readonly Box[]) {
    this.tree.load(boxes.map(extentOf));
  }

  add(box: Box): void {
    this.tree.insert(extentOf(box));
  }

  hit(box: Box): boolean {
    return this.tree.collides(extentOf(box));
  }
}

/** Where a label fits in the frame: beside, below or above its point. */
function labelBoxes(
  { text, at, gap }: LabelRequest<unknown>,
  fontSize: number,
  frame: Box,
): LabelBox[] {
  const lines = text.split('\n');
  const widths = lines.map((line) => textWidth(line, fontSize));
  const width = Math.ceil(Math.max(...widths));
  const height = Math.ceil(lines.length * fontSize * LEADING);
  const box = (
    anchor: LabelBox['anchor'],
    anchorX: number,
    y: number,
  ): LabelBox => {
    const x = anchorX - width * { start: 0, middle: 0.5, end: 1 }[anchor];
    return { x, y, width, height, anchor, anchorX };
  };
  return [
    box('start', at.x + gap, at.y - height / 2),
    box('end', at.x - gap, at.y - height / 2),
    box('middle', at.x, at.y + gap),
    box('middle', at.x, at.y - gap - height),
    ...[at.y + gap, at.y - gap - height].flatMap((y) => [
      box('start', at.x - gap / 2, y),
      box('end', at.x + gap / 2, y),
    ]),
  ].filter(
    ({ x, y }) =>
      x >= frame.x &&
      y >= frame.y &&
      x + width <= frame.x + frame.width &&
      y + height <= frame.y + frame.height,
  );
}

/** The earlier ones first, less any that would cover another or an obstacle. */
export function placeLabels<T>(
  requests: readonly LabelRequest<T>[],
  fontSize: number,
  frame: Box,
  obstacles: readonly Box[] = [],
): PlacedLabel<T>[] {
  const taken = new Obstacles(obstacles);
  return requests.flatMap((request) => {
    const box = labelBoxes(request, fontSize, frame).find(
      (each) => !taken.hit(each),
    );
    if (!box) return [];
    taken.add(box);
    return { ...box, item: request.item, text: request.text };
  });
}
