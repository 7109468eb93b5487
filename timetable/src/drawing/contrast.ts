// Every colour here is `#RRGGBB`.

/** WCAG's level AA. */
export const TEXT_CONTRAST = 4.5;

/** Red, green and blue, from 0 to 255. */
export function channelsOf(color: string): number[] {
  return [1, 3, 5].map((at) => parseInt(color.slice(at, at + 2), 16));
}

export function colorOf(channels: readonly number[]): string {
  const hex = (value: number): string =>
    Math.round(value).toString(16).padStart(2, '0');
  return `#${channels.map(hex).join('')}`;
}

/** `color` with a share of `other` in it. */
export function mixed(color: string, other: string, share: number): string {
  const to = channelsOf(other);
  return colorOf(
    channelsOf(color).map((value, at) => value + (to[at]! - value) * share),
  );
}

function luminance(color: string): number {
  const [red, green, blue] = channelsOf(color).map((channel) => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

/** The WCAG contrast ratio. */
export function contrast(a: string, b: string): number {
  const ratio = (luminance(a) + 0.05) / (luminance(b) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** White where it can be read on the fill, and otherwise black, which can. */
export function textOn(fill: string): string {
  return contrast('#FFFFFF', fill) >= TEXT_CONTRAST ? '#FFFFFF' : '#000000';
}

/** Yellow reaches more than this on pale ground only by turning olive. */
const LEAST_CONTRAST = { onPale: 1.5, onDark: 3 };

/** The colour, darkened or lightened just enough to be seen on the ground. */
export function visibleOn(ground: string, color: string): string {
  const ink = textOn(ground);
  const least = LEAST_CONTRAST[ink === '#000000' ? 'onPale' : 'onDark'];
  let shown = color;
  for (let share = 0.05; contrast(shown, ground) < least; share += 0.05) {
    shown = mixed(color, ink, share);
  }
  return shown;
}
