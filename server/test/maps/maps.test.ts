import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createCanvas, loadImage } from '@napi-rs/canvas';
import { withoutOutliers } from '../../src/maps/framing';
import { makeMaps } from '../../src/maps/make-maps';
import { systemMap } from '../../src/maps/system-map';
import { openScheduleFile } from '../../src/release/open-schedule';
import { BUS_ONLY, TRAM_AND_BUS } from '../publish/published';
import { compileFeeds } from '../support/compile';
import { placed, point } from '../support/feed';
import { scratchFolder } from '../support/scratch';
import { drawn } from './drawn';

async function mapOf(file: string, mode) {
  const { timetable, close } = await openScheduleFile(file);
  return (await systemMap(timetable, mode).finally(close))!;
}

/** Counts the pixels of a colour, such as `d7263d`, in the whole PNG. */
async function counterOf(file: string, mode) {
  const { bytes, width, height } = (await makeMaps(file))[mode];
  const pen = createCanvas(width, height).getContext('2d');
  pen.drawImage(await loadImage(bytes), 0, 0);
  const { data } = pen.getImageData(0, 0, width, height);
  const pixels = new Uint32Array(data.buffer);
  return (color: string): number => {
    const wanted = Buffer.from(`${color}ff`, 'hex').readUInt32LE();
    return pixels.filter((pixel) => pixel === wanted).length;
  };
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
  const { texts } = drawn(await mapOf(file, 'rail'));
  expect(texts).toContain('Tram only');
  expect(texts).not.toContain('Bus only');
  const count = await counterOf(file, 'rail');
  expect(count('d7263d')).toBeGreaterThan(5000);
  expect(count('13854a')).toBe(0);
  // The title's letters are inked.
  expect(count('000000')).toBeGreaterThan(500);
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
  const { texts } = drawn(await mapOf(file, 'bus'));
  expect(texts.join().match(/<image href="a"\/>&/g)).toHaveLength(3);
  expect(texts.join()).not.toContain('\u0001');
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

test('a station on one line is a ring around paper', async () => {
  const { file } = await compileFeeds({
    ...BUS_ONLY,
    routes: { R: { route_color: '13854A' } },
  });
  const map = await mapOf(file, 'bus');
  const pen = createCanvas(map.width, map.height).getContext('2d');
  map.draw(pen);
  const { x, y } = map.layout.marks[0]!.marker.spots[0]!;
  const [red, green] = pen.getImageData(x, 170 + y, 1, 1).data;
  expect([red, green]).toEqual([255, 255]);
});

test('a white line can be seen', async () => {
  const { file } = await compileFeeds({
    ...BUS_ONLY,
    routes: { R: { route_color: 'FFFFFF' } },
  });
  expect((await counterOf(file, 'bus'))('cccccc')).toBeGreaterThan(1000);
});

test('a far-off town does not shrink the city, and a suburb stays', () => {
  const city = Array.from({ length: 300 }, (_, i) => point(i * 30));
  expect(withoutOutliers([...city, point(150_000)])).toEqual(city);
  expect(withoutOutliers([...city, point(13_000)])).toHaveLength(301);
});
