import { once } from 'node:events';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { readLastBuild } from '../../src/publish/last-build';
import { BUS_ONLY, contentsOf, publishFeeds } from '../publish/published';
import { writeFeed } from '../support/feed';
import { scratchFolder } from '../support/scratch';
import { startCli } from './run-cli';

/** Within every limit, and 1.8 million trips once it is expanded. */
const LARGE = {
  ...BUS_ONLY,
  files: {
    'frequencies.txt':
      'trip_id,start_time,end_time,headway_secs\nT1,0:00:00,500:00:00,1\n',
  },
};

function containerOf(bytes: number) {
  const preload = join(scratchFolder(), 'container.js');
  writeFileSync(preload, `process.constrainedMemory = () => ${bytes};`);
  return `--require ${JSON.stringify(preload)}`;
}

test('a build that outgrows its container stops, and leaves the published version whole', async () => {
  const out = scratchFolder();
  await publishFeeds(out, BUS_ONLY);
  const before = contentsOf(out);
  const build = await startCli(
    ['build', '--gtfs', writeFeed(LARGE), '--out', out],
    { NODE_OPTIONS: containerOf(200e6) },
  );
  const [stderr, [code]] = await Promise.all([
    text(build.stderr),
    once(build, 'close'),
  ]);
  expect(code).toBe(1);
  expect(stderr.trim().split('\n').at(-1)).toBe(
    'error: The build was stopped: it went over the limit of 180 MB of memory.',
  );
  expect(readdirSync(out)).toEqual(['.editions', 'db', 'maps']);
  expect(readLastBuild(out).failed).toBe(true);
  expect(contentsOf(out)).toEqual({
    ...before,
    '.editions/last-build.json': expect.any(String),
  });
});
