/**
 * A list of integers as printable text, readable at any position without
 * decoding the rest. Digits are base 92, from `#`. The first six give the
 * width (1), the step (1) and the biased minimum (4); then each value follows
 * as `(value - minimum) / step` in `width` digits.
 */
export type Packed = string;

const ZERO = 35;
const RADIX = 92;
const MINIMUM_DIGITS = 4;
const PREFIX = 2 + MINIMUM_DIGITS;
const BIAS = RADIX ** MINIMUM_DIGITS / 2;

/** Most feeds count in whole or half minutes, which then fit one digit. */
const STEPS = [60, 30];

function digits(value: number, width: number): string {
  let text = '';
  for (let rest = value; text.length < width; rest = Math.floor(rest / RADIX)) {
    text = String.fromCharCode(ZERO + (rest % RADIX)) + text;
  }
  return text;
}

function numberAt(text: string, from: number, width: number): number {
  let value = 0;
  for (let at = from; at < from + width; at++) {
    value = value * RADIX + text.charCodeAt(at) - ZERO;
  }
  return value;
}

/** @throws RangeError where the least value is beyond ±35 million. */
export function pack(values: readonly number[]): Packed {
  let minimum = values[0] ?? 0;
  let maximum = minimum;
  for (const value of values) {
    if (value < minimum) minimum = value;
    if (value > maximum) maximum = value;
  }
  if (!(Math.abs(minimum) < BIAS)) {
    throw new RangeError(`Cannot pack ${minimum}`);
  }
  const step =
    STEPS.find((size) => values.every((v) => (v - minimum) % size === 0)) ?? 1;
  let width = 1;
  while (RADIX ** width <= (maximum - minimum) / step) width++;
  return (
    digits(width, 1) +
    digits(step, 1) +
    digits(minimum + BIAS, MINIMUM_DIGITS) +
    values.map((value) => digits((value - minimum) / step, width)).join('')
  );
}

/** For codes that are mostly alike: one stands for all, and null for all 0. */
export function packRepeating(values: readonly number[]): Packed | null {
  if (values.some((value) => value !== values[0])) return pack(values);
  return values[0] ? pack([values[0]]) : null;
}

/** One value of what `packRepeating` wrote. */
export function repeatingAt(column: Column | undefined, index: number): number {
  return column ? column.get(column.length > 1 ? index : 0) : 0;
}

/** For a list that is null where all of its values are 0. */
export function columnOf(text: Packed | null): Column | undefined {
  return text === null ? undefined : new Column(text);
}

export class Column {
  readonly length: number;
  private readonly width: number;
  private readonly step: number;
  private readonly minimum: number;

  constructor(private readonly text: Packed) {
    this.width = text.charCodeAt(0) - ZERO;
    this.step = text.charCodeAt(1) - ZERO;
    this.minimum = numberAt(text, 2, MINIMUM_DIGITS) - BIAS;
    this.length = (text.length - PREFIX) / this.width;
  }

  get(index: number): number {
    const { text, width } = this;
    const at = PREFIX + index * width;
    // Most times fit one digit, and a call is dear with no JIT.
    const value =
      width === 1 ? text.charCodeAt(at) - ZERO : numberAt(text, at, width);
    return this.minimum + this.step * value;
  }
}

/** SQL for the number of values in a packed column. */
export function packedLengthSql(column: string): string {
  return `(length(${column}) - ${PREFIX}) / (unicode(${column}) - ${ZERO})`;
}

export function unpack(text: Packed): number[] {
  const column = new Column(text);
  const values: number[] = [];
  for (let i = 0; i < column.length; i++) values.push(column.get(i));
  return values;
}
