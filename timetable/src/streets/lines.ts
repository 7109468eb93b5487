/**
 * A tile's lines as printable text. Each line is its style, its name, its
 * number of points, and then each point as the step from the one before.
 * A number is base 46, lowest digit first. Its last digit counts from `#`, and
 * the others from `Q`. A step of 0, -1, 1, -2… is the number 0, 1, 2, 3…
 */
const RADIX = 46;
const LAST = 35;
const MORE = LAST + RADIX;

export interface Lines {
  styles: number[];
  names: number[];
  /** Where each line begins in `points`, and then where the last one ends. */
  starts: number[];
  /** x, y, x, y… */
  points: number[];
}

export class LineWriter {
  private readonly lines: string[] = [];
  private x = 0;
  private y = 0;

  /** @param points Whole numbers: x, y, x, y… */
  add(style: number, name: number, points: readonly number[]): void {
    const numbers = [style, name, points.length / 2];
    for (let at = 0; at < points.length; at += 2) {
      for (const step of [points[at]! - this.x, points[at + 1]! - this.y]) {
        numbers.push(step < 0 ? -2 * step - 1 : 2 * step);
      }
      this.x = points[at]!;
      this.y = points[at + 1]!;
    }
    this.lines.push(numbers.map(digitsOf).join(''));
  }

  get isEmpty(): boolean {
    return this.lines.length === 0;
  }

  get text(): string {
    return this.lines.join('');
  }
}

function digitsOf(value: number): string {
  return value < RADIX
    ? String.fromCharCode(LAST + value)
    : String.fromCharCode(MORE + (value % RADIX)) +
        digitsOf(Math.floor(value / RADIX));
}

export function readLines(text: string): Lines {
  const lines: Lines = { styles: [], names: [], starts: [0], points: [] };
  const { points } = lines;
  let at = 0;
  const next = (): number => {
    const code = text.charCodeAt(at++);
    return code >= MORE ? code - MORE + RADIX * next() : code - LAST;
  };
  let size = 0;
  let x = 0;
  let y = 0;
  while (at < text.length) {
    lines.styles.push(next());
    lines.names.push(next());
    for (let left = next(); left > 0; left--) {
      const east = next();
      const south = next();
      points[size++] = x += (east >> 1) ^ -(east & 1);
      points[size++] = y += (south >> 1) ^ -(south & 1);
    }
    lines.starts.push(size);
  }
  return lines;
}
