import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { colorOf } from '@offline-transit/timetable/drawing';
import { PNG } from 'pngjs';
import {
  artworkOf,
  phoneIcons,
  pngOf,
  readColor,
  readIcon,
} from '../../src/brand';
import type { Drawing } from '../../src/brand/drawing';
import { scratchFolder } from '../support/scratch';

const ring = (color: string) =>
  `<circle cx="50" cy="50" r="20" fill="none" stroke="${color}" stroke-width="20"/>`;
const TILE = `<rect width="100" height="100" fill="#002060"/>${ring('#FFF')}`;

function iconsOf(color?: string, body?: string) {
  const pixels = 512;
  const picture = body ? { png: pngOf({ body, pixels }), pixels } : undefined;
  return phoneIcons(artworkOf(color, picture));
}

/** The colours at so many percent along the middle row. Null where clear. */
function across(drawing: Drawing, ...percents: number[]) {
  const { width, data } = PNG.sync.read(pngOf(drawing));
  return percents.map((percent) => {
    const at = 4 * (width * (width / 2) + Math.floor((width * percent) / 100));
    return data[at + 3] ? colorOf([...data.subarray(at, at + 3)]) : null;
  });
}

test.each([
  [undefined, '#53c46c', '#06230e'],
  ['#FFD500', '#ffd500', '#000000'],
  ['#002060', '#002060', '#ffffff'],
])('the app’s own mark on %s', (color, ground, ink) => {
  expect(across(iconsOf(color).icon, 0, 50)).toEqual([ground, ink]);
});

test('a picture with its own ground fills the icon, and its outline has none', () => {
  const { icon, adaptive, notification } = iconsOf('#E30613', TILE);
  expect(across(icon, 0, 22, 50)).toEqual(['#002060', '#ffffff', '#002060']);
  expect(across(adaptive, 10, 18, 37)).toEqual([null, '#002060', '#ffffff']);
  expect(across(notification, 2, 8, 50)).toEqual([null, '#000000', null]);
});

test.each([
  ['#ffffff', '#E30613', '#e30613'],
  ['#e30613', '#E30613', '#ffffff'],
  ['#ffd500', '#FFD500', '#000000'],
  ['#ffffff', undefined, '#000000'],
])('a bare %s logo of a %s brand lies on %s', (ink, color, ground) => {
  const { icon } = iconsOf(color, ring(ink));
  expect(across(icon, 0, 37, 50)).toEqual([ground, ink, ground]);
});

test('a colour may be written as in CSS or GTFS', () => {
  const colors = ['#f60', '#ff6600', 'FF6600'].map((c) => readColor(c, 'It'));
  expect(colors).toEqual(Array(3).fill('#FF6600'));
});

test.each(['red', '#FF660080', '#12', '#FF6600"/>'])(
  '%s is no colour',
  (text) => {
    expect(() => readColor(text, 'It')).toThrow('It must be a colour like');
  },
);

describe('an icon is refused', () => {
  const good = pngOf({ body: TILE, pixels: 512 });
  function claiming(width: number, height: number) {
    const bytes = Buffer.from(good);
    bytes.writeUInt32BE(width, 16);
    bytes.writeUInt32BE(height, 20);
    return bytes;
  }

  test.each([
    ['is not a file', undefined],
    ['is not a PNG image', Buffer.from('<svg/>')],
    ['is cut off', good.subarray(0, 200)],
    ['is damaged', Buffer.from(good).fill(0, 100, 200)],
    ['is blank', pngOf({ body: '', pixels: 512 })],
    ['is over 10 MB', Buffer.alloc(10_000_001)],
    ['square of 512 to 4096 pixels, not 1024 by 512', claiming(1024, 512)],
    ['not 192 by 192', claiming(192, 192)],
    ['not 50000 by 50000', claiming(50_000, 50_000)],
  ])('with "%s"', (message, bytes) => {
    const path = join(scratchFolder(), 'icon.png');
    if (bytes) writeFileSync(path, bytes);
    expect(() => readIcon(path, 'It')).toThrow(`It (${path})`);
    expect(() => readIcon(path, 'It')).toThrow(message);
  });
});
