import {
  TEXT_CONTRAST,
  channelsOf,
  colorOf,
  contrast,
  mixed,
  textOn,
} from '@offline-transit/timetable/drawing';

/** The colours that an agency's own replaces. */
export interface Accent {
  /** Of a main button, under `onFill` text. */
  fill: string;
  onFill: string;
  /** For text and icons, also on `accentTint`. */
  accent: string;
  accentTint: string;
}

/** The surfaces that it lies on, and the text that lies on its tint. */
type Setting = Record<
  | 'ground'
  | 'card'
  | 'raised'
  | 'text'
  | 'secondary'
  | 'link'
  | 'good'
  | 'danger',
  string
>;

/** Any more on white would turn a yellow button to mustard. */
const FILL_CONTRAST = { onPale: 1.25, onDark: 3 };
const TINT_SHARES = [0.18, 0.15, 0.12, 0.09, 0.06, 0.03];
/** Channels that lie closer than this make a grey. */
const GREY_SPREAD = 24;

function isGrey(color: string): boolean {
  const channels = channelsOf(color);
  return Math.max(...channels) - Math.min(...channels) < GREY_SPREAD;
}

/** Moves HSL's lightness, since mixing with white would turn navy to grey. */
function lightened(color: string, by: number): string {
  const channels = channelsOf(color);
  const from = (Math.max(...channels) + Math.min(...channels)) / 2;
  const to = Math.min(255, Math.max(0, from + by));
  const room = (lightness: number): number =>
    Math.min(lightness, 255 - lightness);
  return colorOf(
    channels.map((value) => to + ((value - from) * room(to)) / room(from)),
  );
}

/** Fits any `#RRGGBB` to a light or a dark theme, so that all text is readable. */
export function accentOf(color: string, colors: Setting): Accent {
  const { ground, card, raised, text, secondary, link, good, danger } = colors;
  const isPale = textOn(ground) === '#000000';

  /** The nearest shade that stands out so much from each surface. */
  function shade(least: number, surfaces: readonly string[]): string {
    const shows = (shown: string): boolean =>
      surfaces.every((surface) => contrast(shown, surface) >= least);
    if (shows(color)) return color;
    // A grey that was only just visible would look disabled.
    if (isGrey(color)) return text;
    let by = 0;
    while (!shows(lightened(color, by))) by += isPale ? -4 : 4;
    return lightened(color, by);
  }

  const fill = shade(FILL_CONTRAST[isPale ? 'onPale' : 'onDark'], [ground]);
  const accentTint =
    TINT_SHARES.map((share) => mixed(ground, fill, share)).find((tint) =>
      [secondary, link, good, danger].every(
        (ink) => contrast(ink, tint) >= TEXT_CONTRAST,
      ),
    ) ?? card;
  // In grey, the chosen tab would look like the others.
  const accent = isGrey(color)
    ? text
    : shade(TEXT_CONTRAST, [ground, card, raised, accentTint]);
  return { fill, onFill: textOn(fill), accent, accentTint };
}
