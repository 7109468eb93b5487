/**
 * Takes CSS's `#F60` and `#FF6600`, and GTFS's `FF6600`. Gives `#FF6600`.
 * @throws Error naming `label`.
 */
export function readColor(text: string, label: string): string {
  const digits = /^#?([\da-f]{3}|[\da-f]{6})$/i.exec(text)?.[1];
  if (!digits) {
    throw new Error(`${label} must be a colour like #0B6BCB, not "${text}".`);
  }
  const six = digits.length === 3 ? digits.replace(/./g, '$&$&') : digits;
  return `#${six.toUpperCase()}`;
}
