import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { downloadFile, removeStored, storedUri } from '@/core/download';
import { backend } from '../support/fakes/backend';
import { downloadedFiles, relaunch } from '../support/phone';

function publish(family: string, text: string) {
  const path = `/maps/${family}.png`;
  backend.routes[path] = () => new Response(text);
  const sha256 = createHash('sha256').update(text).digest('hex');
  return { family, path, sizeBytes: text.length, sha256 };
}

const download = async (file: ReturnType<typeof publish>) =>
  (await downloadFile(file, () => {}))._unsafeUnwrap();

async function contentOf(name: string) {
  const uri = (await storedUri(name))._unsafeUnwrap();
  return uri && readFileSync(decodeURI(uri.replace('file://', '')), 'utf8');
}

beforeEach(relaunch);

test('progress runs from nothing to the whole size', async () => {
  const progress = jest.fn();
  await downloadFile(publish('rail', 'pixels'), progress);
  expect(progress.mock.calls.flat()).toEqual([
    { receivedBytes: 0, totalBytes: 6 },
    { receivedBytes: 6, totalBytes: 6 },
  ]);
});

test('a stored image keeps its extension, which iOS needs to show it', async () => {
  const name = await download(publish('rail', 'pixels'));
  expect(name).toMatch(/\.png$/);
  expect(await contentOf(name)).toBe('pixels');
});

test('a new version never overwrites the one in use', async () => {
  const first = await download(publish('rail', 'first'));
  const second = await download(publish('rail', 'second'));
  expect(await contentOf(first)).toBe('first');
  expect(await contentOf(second)).toBe('second');
});

test('a file that is whole already needs no network', async () => {
  const file = publish('rail', 'pixels');
  const name = await download(file);
  backend.online = false;
  expect(await download(file)).toBe(name);
});

test('removing a family leaves the others', async () => {
  const rail = await download(publish('rail', 'one'));
  const other = await download(publish('railbus', 'two'));
  await removeStored('rail');
  expect(downloadedFiles()).toEqual([other]);
  expect(await contentOf(rail)).toBeNull();
});
