import { once } from 'node:events';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { mapsMeta } from '../../src/release/map-image';
import { readRelease } from '../../src/release/release';
import { runCli, startCli } from '../cli/run-cli';
import { writeFeed } from '../support/feed';
import { scratchFolder } from '../support/scratch';
import { BUS_ONLY, TRAM_AND_BUS, contentsOf, publishFeeds } from './published';

/** Kills its process just before the nth step that changes a folder. */
const KILLER = `
const fs = require('node:fs');
let steps = Number(process.env.KILL_AT);
for (const name of ['writeFileSync', 'renameSync', 'rmSync', 'rmdirSync']) {
  const real = fs[name];
  fs[name] = (...args) => {
    if (--steps === 0) process.kill(process.pid, 'SIGKILL');
    return real(...args);
  };
}`;

function versionIn(dir: string) {
  const { schedule, maps } = readRelease(dir);
  return { sha256: schedule.sha256, maps: mapsMeta(maps) };
}

test('a build killed at any step leaves one whole version, and the next one tidies up', async () => {
  const killer = join(scratchFolder(), 'killer.js');
  writeFileSync(killer, KILLER);
  const feed = writeFeed(BUS_ONLY);
  const finished = scratchFolder();
  await runCli('build', '--gtfs', feed, '--out', finished);

  const out = scratchFolder();
  await publishFeeds(out, TRAM_AND_BUS);
  const [before, files] = [versionIn(out), contentsOf(out)];
  const survivors = new Set();
  for (let step = 1; ; step++) {
    const build = await startCli(['build', '--gtfs', feed, '--out', out], {
      NODE_OPTIONS: `--require ${JSON.stringify(killer)}`,
      KILL_AT: step,
    });
    const [code, signal] = await once(build, 'exit');
    if (code === 0) break;
    expect(signal).toBe('SIGKILL');
    expect([before, versionIn(finished)]).toContainEqual(versionIn(out));
    survivors.add(versionIn(out).sha256);

    await publishFeeds(out, TRAM_AND_BUS);
    expect(readdirSync(out)).toEqual(['.editions', 'db', 'maps']);
    expect(contentsOf(out)).toEqual(files);
  }
  expect(survivors.size).toBe(2);
  expect(contentsOf(out)).toEqual(contentsOf(finished));
}, 180_000);

test('builds that overlap leave one whole version', async () => {
  const out = scratchFolder();
  const builds = await Promise.all(
    [BUS_ONLY, TRAM_AND_BUS, BUS_ONLY].map((spec) =>
      runCli('build', '--gtfs', writeFeed(spec), '--out', out, '--json'),
    ),
  );
  expect(builds.map(({ stdout }) => JSON.parse(stdout).meta.sha256)).toContain(
    versionIn(out).sha256,
  );
  expect(readdirSync(out)).toEqual(['.editions', 'db', 'maps']);
});
