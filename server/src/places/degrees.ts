/** A decimal number within ±`limit`, or undefined for anything else. */
export function parseDegrees(text: unknown, limit: number): number | undefined {
  const isDecimal =
    typeof text === 'string' &&
    /^[-+]?(\d+(\.\d*)?|\.\d+)(e-?\d+)?$/i.test(text);
  return isDecimal && Math.abs(Number(text)) <= limit
    ? Number(text)
    : undefined;
}
