import { textOn } from '@offline-transit/timetable/drawing';
import { image, shrunk, type Bitmap, type Drawing } from './drawing';
import { logoOf } from './logo';

const GREEN = '#53C46C';
const INK_ON_GREEN = '#06230E';

/** The side of the square that a mark fills at a scale of 1. */
const MARK = 70;

/** How large a mark is, and how large a picture with a ground of its own. */
const FITS = {
  whole: { scale: 0.95, tile: 100 },
  // A browser may crop it to a circle of 80 percent.
  maskable: { scale: 0.82, tile: 100 },
  // Android shows the middle two thirds, and may crop to a circle of 61 percent.
  adaptive: { scale: 0.62, tile: 67 },
};

type Fit = (typeof FITS)[keyof typeof FITS];

/** What an app's icons are made of, as SVG. */
export interface Artwork {
  ground: string;
  face(fit: Fit, pixels: number): string;
  /** For where Android keeps only the shape. */
  outline(scale: number): string;
}

/** A line through a station that is also a clock. */
const clock = (scale: number, ink: string): string =>
  `<g transform="translate(50 50) scale(${scale})" fill="none" stroke="${ink}"
     stroke-width="7" stroke-linecap="round" stroke-linejoin="round">
    <circle r="20"/>
    <path d="M0-10V0l7 5" stroke-width="5"/>
    <path d="M-15 15l-11 11M15-15l11-11"/>
    <circle cx="-28" cy="28" r="3.5" fill="${ink}"/>
    <circle cx="28" cy="-28" r="3.5" fill="${ink}"/>
  </g>`;

/** An agency's picture, or else the app's clock on the agency's colour. */
export function artworkOf(color?: string, picture?: Bitmap): Artwork {
  if (!picture) {
    const ink = color ? textOn(color) : INK_ON_GREEN;
    return {
      ground: color ?? GREEN,
      face: ({ scale }) => clock(scale, ink),
      outline: (scale) => clock(scale, ink),
    };
  }
  const { isTile, ground, outline } = logoOf(picture, color ?? '#FFFFFF');
  return {
    ground,
    face({ scale, tile }, pixels) {
      const side = isTile ? tile : MARK * scale;
      const { png } = shrunk(picture, Math.ceil((pixels * side) / 100));
      return image(png, side);
    },
    outline: (scale) => image(outline(), MARK * scale),
  };
}

function square(art: Artwork, pixels: number, fit = FITS.whole): Drawing {
  const ground = `<rect width="100" height="100" fill="${art.ground}"/>`;
  return { pixels, body: ground + art.face(fit, pixels) };
}

function rounded(art: Artwork, pixels: number): Drawing {
  const corners = '<rect width="100" height="100" rx="22"/>';
  const { body } = square(art, pixels);
  return {
    pixels,
    body: `<clipPath id="tile">${corners}</clipPath><g clip-path="url(#tile)">${body}</g>`,
  };
}

/** By their names in the page and the manifest. */
export const webIcons = (art: Artwork): Record<string, Drawing> => ({
  'icon.svg': rounded(art, 288),
  'icon-192.png': square(art, 192),
  'icon-512.png': square(art, 512, FITS.maskable),
});

export const phoneIcons = (art: Artwork): Record<string, Drawing> => ({
  icon: square(art, 1024),
  splash: rounded(art, 512),
  adaptive: { pixels: 1024, body: art.face(FITS.adaptive, 1024) },
  monochrome: { pixels: 432, body: art.outline(FITS.adaptive.scale) },
  // Android shows it 24 points wide.
  notification: { pixels: 96, body: art.outline(1.3) },
});
