import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { renderAsync } from '@resvg/resvg-js';
import { withoutOutliers } from '../../src/maps/framing';
import { makeMaps } from '../../src/maps/make-maps';
import { encodePng } from '../../src/maps/png';
import { mapImageOf } from '../../src/release/map-image';
import { systemMap } from '../../src/maps/system-map';
import { openScheduleFile } from '../../src/release/open-schedule';
import { BUS_ONLY, TRAM_AND_BUS } from '../publish/published';
import { compileFeeds } from '../support/compile';
import { placed, point } from '../support/feed';
import { scratchFolder } from '../support/scratch';

async function mapOf(file: string, mode) {
  const { timetable, close } = await openScheduleFile(file);
  return (await systemMap(timetable, mode).finally(close))!;
}

async function svgOf(file: string, mode) {
  const map = await mapOf(file, mode);
  return map.svgOf({ top: 0, bottom: map.height });
}

test("a map shows its own mode's lines and stations", async () => {
  const { file } = await compileFeeds({
    ...TRAM_AND_BUS,
    routes: {
      T: { route_type: 0, route_color: 'D7263D' },
      R: { route_color: '13854A' },
    },
    stops: { A: { stop_name: 'Tram only' }, C: { stop_name: 'Bus only' } },
  });
  const rail = await svgOf(file, 'rail');
  expect(rail).toMatch(/<path[^>]*#D7263D/);
  expect(rail).toContain('>Tram only<');
  expect(rail).not.toMatch(/#13854A|Bus only/);
});

test('markup and control characters in names stay text', async () => {
  const name = '<image href="a"/>&\u0001';
  const { file } = await compileFeeds(
    {
      ...BUS_ONLY,
      stops: { A: { stop_name: name } },
      routes: { R: { route_long_name: name } },
    },
    { name },
  );
  const svg = await svgOf(file, 'bus');
  expect(svg).not.toContain('<image');
  expect(svg!.match(/&#60;image/g)).toHaveLength(3);
  expect((await makeMaps(file)).bus).not.toBeNull();
});

test('a large network fits 4096 pixels, and a mode without lines has no map', async () => {
  const ids = Array.from({ length: 1600 }, (_, i) => `S${i}`);
  const { file } = await compileFeeds({
    trips: [ids.map((id) => `${id} 08:00`).join(' > ')],
    stops: Object.fromEntries(
      ids.map((id, i) => [
        id,
        placed((i % 40) * 900, Math.floor(i / 40) * 500),
      ]),
    ),
  });
  const { rail, bus } = await makeMaps(file);
  expect(rail).toBeNull();
  expect(bus!.height).toBe(4096);
  expect(bus!.width).toBeLessThan(4096);
});

test("the operator's image is used as it is, if it is whole", async () => {
  const { file } = await compileFeeds(BUS_ONLY);
  const { bus } = await makeMaps(file);
  const rail = join(scratchFolder(), 'rail.png');
  writeFileSync(rail, bus!.bytes);
  expect((await makeMaps(file, { rail })).rail!.sha256).toBe(bus!.sha256);
  writeFileSync(rail, bus!.bytes.subarray(0, 500));
  await expect(makeMaps(file, { rail })).rejects.toThrow('rail.png is cut off');
});

test('a band holds the names that reach into it, and no others', async () => {
  const { file } = await compileFeeds(BUS_ONLY);
  const map = await mapOf(file, 'bus');
  const whole = await svgOf(file, 'bus');
  const baseline = 170 + Number(/<text y="([\d.]+)"[^>]*>A</.exec(whole)![1]);
  const cut = Math.round(baseline) - 5;
  expect(map.svgOf({ top: 0, bottom: cut })).toContain('>A<');
  const below = map.svgOf({ top: cut, bottom: map.height });
  expect(below).toContain('>A<');
  expect(below).not.toContain('>B<');
});

test('a white line can be seen', async () => {
  const { file } = await compileFeeds({
    ...BUS_ONLY,
    routes: { R: { route_color: 'FFFFFF' } },
  });
  expect(await svgOf(file, 'bus')).toMatch(/<path[^>]*#cccccc/);
});

test('a far-off town does not shrink the city, and a suburb stays', () => {
  const city = Array.from({ length: 300 }, (_, i) => point(i * 30));
  expect(withoutOutliers([...city, point(150_000)])).toEqual(city);
  expect(withoutOutliers([...city, point(13_000)])).toHaveLength(301);
});

test('a PNG holds the pixels that it was given', async () => {
  const size = { width: 3, height: 300 };
  const pixels = Buffer.alloc(3 * 300 * 4, 255).map((full, at) =>
    at % 4 === 3 ? full : at % 251,
  );
  const png = encodePng(
    [pixels.subarray(0, 12 * 170), pixels.subarray(12 * 170)].map((band) =>
      Buffer.from(band),
    ),
    size,
  );
  const image = `<image width="3" height="300" image-rendering="optimizeSpeed" href="data:image/png;base64,${png.toString('base64')}"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="3" height="300">${image}</svg>`;
  const decoded = await renderAsync(svg, { font: { loadSystemFonts: false } });
  expect([...decoded.pixels]).toEqual([...pixels]);
  const { width, height } = mapImageOf(png, 'It');
  expect({ width, height }).toEqual(size);
});
