import { cpSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { webIconFiles } from '../../src/brand';
import type { Brand } from '../../src/config/config';
import { backend, bytesOf, getJson } from '../http/loopback';
import { BUS_ONLY, publishFeeds } from '../publish/published';
import { scratchFolder } from '../support/scratch';

const dataDir = scratchFolder();
const webDir = scratchFolder();
const serve = (brand: Brand) => backend({ dataDir, webDir, ...brand });
const textAt = async (url: string) => (await fetch(url)).text();

beforeAll(async () => {
  await publishFeeds(dataDir, BUS_ONLY);
  cpSync(join(__dirname, '../../../app/public'), webDir, { recursive: true });
  for (const [name, bytes] of Object.entries(webIconFiles())) {
    writeFileSync(join(webDir, name), bytes);
  }
  writeFileSync(join(webDir, 'sw.js'), '');
});

test('the name is text, in the page of every screen and in the manifest', async () => {
  const name = `</title><b>"Tram" & $& Bus`;
  const url = await serve({ name });
  for (const path of ['/', '/index.html', '/station/1?mode=bus']) {
    const page = await textAt(url + path);
    expect(page).toContain(
      '<title>&lt;/title&gt;&lt;b&gt;&quot;Tram&quot; &amp; $&amp; Bus</title>',
    );
    expect(page).not.toMatch(/<b>|Offline Transit|brand-color/);
  }
  expect(await getJson(`${url}/manifest.json`)).toMatchObject({
    name,
    short_name: name,
    display: 'standalone',
  });
});

test('a colour gives every icon a new picture and a new address', async () => {
  const url = await serve({ color: 'fd0' });
  const page = await textAt(url);
  expect(page).toContain('<meta name="brand-color" content="#FFDD00" />');
  expect(page).not.toMatch(/\/icon[\w-]*\.\w+['"]/);
  const { icons } = await getJson(`${url}/manifest.json`);
  const wanted = webIconFiles({ color: '#FFDD00' });
  expect(icons).toHaveLength(3);
  for (const { src, type } of icons) {
    const response = await fetch(url + src);
    const [, name] = /^\/(.*)\?v=\w+$/.exec(src)!;
    expect(response.headers.get('content-type')).toBe(type);
    expect(await bytesOf(response)).toEqual(wanted[name!]);
  }
});

test.each([
  [
    { color: 'navy' },
    'The config\'s color must be a colour like #0B6BCB, not "navy".',
  ],
  [{ icon: join(webDir, 'icon-192.png') }, /config's icon .* not 192 by 192/],
])('%j stops the start', async (brand, message) => {
  await expect(serve(brand)).rejects.toThrow(message);
});
