const DECIMAL = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;

/** NaN for a blank, and for other forms that `Number` takes, such as `0x10`. */
export function parseDecimal(text: string): number {
  return text && DECIMAL.test(text) ? Number(text) : NaN;
}

/** A decimal number within ±`limit`, or undefined for anything else. */
export function parseDegrees(text: unknown, limit: number): number | undefined {
  const degrees = typeof text === 'string' ? parseDecimal(text) : NaN;
  return Math.abs(degrees) <= limit ? degrees : undefined;
}
