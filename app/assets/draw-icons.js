// Draws the app's icons. Run `node app/assets/draw-icons.js` after a change.
const { writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { Resvg } = require('@resvg/resvg-js');

const GREEN = '#53C46C';
const INK = '#06230E';

/** A line through a station that is also a clock, centred on 50, 50. */
const mark = (scale) => `
  <g transform="translate(50 50) scale(${scale})" fill="none" stroke="${INK}"
     stroke-width="7" stroke-linecap="round" stroke-linejoin="round">
    <circle r="20"/>
    <path d="M0-10V0l7 5" stroke-width="5"/>
    <path d="M-15 15l-11 11M15-15l11-11"/>
    <circle cx="-28" cy="28" r="3.5" fill="${INK}"/>
    <circle cx="28" cy="-28" r="3.5" fill="${INK}"/>
  </g>`;

const tile = (radius) =>
  `<rect width="100" height="100" rx="${radius}" fill="${GREEN}"/>`;

const svg = (body) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${body.replace(/\s+/g, ' ')}</svg>\n`;

const png = (body, value) =>
  new Resvg(svg(body), { fitTo: { mode: 'width', value } }).render().asPng();

const rounded = tile(22) + mark(0.95);

const files = {
  'assets/icon.png': png(tile(0) + mark(0.95), 1024),
  // Android may crop an adaptive icon to the middle 61 percent.
  'assets/adaptive-icon.png': png(mark(0.62), 1024),
  // Android keeps only its outline, and shows it 24 points wide.
  'assets/notification-icon.png': png(mark(1.3), 96),
  'assets/splash.png': png(rounded, 512),
  'public/icon.svg': svg(rounded),
  'public/icon-192.png': png(tile(0) + mark(0.95), 192),
  'public/icon-512.png': png(tile(0) + mark(0.82), 512),
};

for (const [path, content] of Object.entries(files)) {
  writeFileSync(join(__dirname, '..', path), content);
}
