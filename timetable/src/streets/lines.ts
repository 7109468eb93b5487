/**
 * A tile's lines as text, in characters 1 to 127, which take a byte each.
 *
 * A number ends with one of the first `LAST_DIGITS` characters, so most steps
 * along a street are a single one. The other characters go before that as its
 * low digits. A step of 0, -1, 1, -2… is the number 0, 1, 2, 3…
 *
 * A line is its head, its style and its name where they differ from the line
 * before, and then each point as the step from the one before. The head is four
 * times the count of points, with a bit for each of the two that follows.
 */
const LAST_DIGITS = 112;
const LOW_DIGITS = 127 - LAST_DIGITS;
const FIRST_LOW = LAST_DIGITS + 1;

const NEW_STYLE = 1;
const NEW_NAME = 2;

export interface Line {
  style: number;
  name: number;
  /** Whole numbers: x, y, x, y… */
  points: number[];
}

/** Many lines in a few flat lists, which are cheap to make without a JIT. */
export interface Lines {
  styles: number[];
  names: number[];
  /** Where each line begins in `points`, and then where the last one ends. */
  starts: number[];
  points: number[];
}

function digitsOf(value: number): string {
  if (value < LAST_DIGITS) return String.fromCharCode(1 + value);
  const over = value - LAST_DIGITS;
  return (
    String.fromCharCode(FIRST_LOW + (over % LOW_DIGITS)) +
    digitsOf(Math.floor(over / LOW_DIGITS))
  );
}

export function writeLines(lines: readonly Line[]): string {
  const numbers: number[] = [];
  const pen = [0, 0];
  lines.forEach(({ style, name, points }, at) => {
    const before = lines[at - 1];
    const newStyle = style === before?.style ? 0 : NEW_STYLE;
    const newName = name === before?.name ? 0 : NEW_NAME;
    numbers.push(2 * points.length + newStyle + newName);
    if (newStyle) numbers.push(style);
    if (newName) numbers.push(name);
    points.forEach((value, index) => {
      const step = value - pen[index % 2]!;
      pen[index % 2] = value;
      numbers.push(step < 0 ? -2 * step - 1 : 2 * step);
    });
  });
  return numbers.map(digitsOf).join('');
}

export function readLines(text: string): Lines {
  const lines: Lines = { styles: [], names: [], starts: [0], points: [] };
  const { styles, names, starts, points } = lines;
  let at = 0;
  const next = (): number => {
    const code = text.charCodeAt(at++);
    return code >= FIRST_LOW ? code - 1 + LOW_DIGITS * next() : code - 1;
  };
  let [style, name, size, x, y] = [0, 0, 0, 0, 0];
  for (let line = 0; at < text.length; line++) {
    const head = next();
    if (head & NEW_STYLE) style = next();
    if (head & NEW_NAME) name = next();
    for (const end = size + 2 * (head >> 2); size < end; size += 2) {
      const east = next();
      const south = next();
      points[size] = x += (east >> 1) ^ -(east & 1);
      points[size + 1] = y += (south >> 1) ^ -(south & 1);
    }
    styles[line] = style;
    names[line] = name;
    starts[line + 1] = size;
  }
  return lines;
}

export function mapLines<T>(
  { styles, names, starts, points }: Lines,
  make: (style: number, name: number, points: number[]) => T,
): T[] {
  return styles.map((style, at) =>
    make(style, names[at]!, points.slice(starts[at], starts[at + 1])),
  );
}
