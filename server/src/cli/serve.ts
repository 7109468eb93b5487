import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { attempt } from 'es-toolkit';
import { buildSources } from '../config/config';
import { checkVariables } from '../config/source';
import { startServer } from '../http/start-server';
import { feedIds } from '../publish/feed-ids';
import { FAILED, readLastBuild } from '../publish/last-build';
import { keepRebuilding } from '../publish/rebuilds';
import { readRelease } from '../release/release';
import { lastingFolder, temporaryFolder } from './data-folder';
import { log, print, printJson, type OutputOptions } from './output';
import { readSettings, type SettingsOptions } from './settings';

interface ServeOptions extends SettingsOptions, OutputOptions {
  data?: string;
  port: number;
  host: string;
}

/** Beside the bundle once packaged; in a checkout, where the app exports it. */
const WEB_DIRS = [join(__dirname, 'web'), join(__dirname, '../../../app/dist')];

export async function serve(options: ServeOptions): Promise<void> {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    // Unlike the default, this runs the `exit` listeners.
    process.once(signal, () => process.exit());
  }
  const config = await readSettings(options);
  const feeds = options.data ? undefined : config.feeds;
  if (options.streets && !feeds) {
    throw new Error('--streets needs --gtfs, or "feeds" in the config.');
  }
  checkVariables([
    ...(feeds ? buildSources(config) : []),
    ...[config.alerts ?? [], config.places ?? []].flat(),
  ]);
  const givenDir = options.data ?? config.out;
  const dataDir =
    givenDir ?? (feeds ? lastingFolder(feeds) : temporaryFolder());
  if (feeds) log(`Publishing into ${dataDir}`);
  // A build that is killed, or cannot write, leaves no record of its failure.
  let failedUnrecorded = false;
  async function rebuild(): Promise<boolean> {
    const succeeded = await runBuild([
      `--out=${dataDir}`,
      ...(options.config ? [`--config=${options.config}`] : []),
      ...(options.gtfs ?? []).map((feed) => `--gtfs=${feed}`),
      ...(options.streets ? [`--streets=${options.streets}`] : []),
      ...(feeds ? [] : ['--sample']),
    ]);
    failedUnrecorded = !succeeded && !readLastBuild(dataDir).failed;
    return succeeded;
  }

  const builds = !!feeds || !givenDir;
  const buildsFirst = builds && !holdsRealMetro(dataDir);
  if (buildsFirst && !(await rebuild())) {
    throw new Error('The build failed, so there is nothing to serve.');
  }

  const webDir = WEB_DIRS.find((dir) => existsSync(join(dir, 'index.html')));
  if (!webDir) log('Warning: the web app is not built, so only the API is up.');
  const { host, port } = options;
  const server = await startServer({
    ...config,
    dataDir,
    feedIds: feeds && feedIds(feeds),
    lastBuild: () => (failedUnrecorded ? FAILED : readLastBuild(dataDir)),
    webDir,
    host,
    port,
    log,
  });
  const { meta } = server.release().schedule;
  if (options.json) printJson({ url: server.url, data: dataDir, meta });
  else print(`Serving ${meta.name} at ${server.url}`);

  if (!builds) return;
  keepRebuilding({
    rebuild,
    succeeded: buildsFirst || (await rebuild()),
    header: () => server.release().schedule.header,
  });
}

/** The sample does not count: a rider's first download must not be fictional. */
function holdsRealMetro(dir: string): boolean {
  const [, release] = attempt(() => readRelease(dir));
  return !!release && !release.schedule.meta.sample;
}

/**
 * Runs `build` in a process of its own, so that it neither stalls requests nor
 * leaves its memory in the server. Resolves to whether it succeeded.
 */
function runBuild(args: string[]): Promise<boolean> {
  const child = spawn(
    process.execPath,
    [...process.execArgv, process.argv[1]!, 'build', ...args],
    { stdio: ['ignore', process.stderr, process.stderr] },
  );
  const stop = (): void => void child.kill();
  process.prependOnceListener('exit', stop);
  return new Promise((resolve) => {
    child.on('error', (error) => log(`Cannot run build: ${error.message}`));
    child.on('close', (code, signal) => {
      process.off('exit', stop);
      if (signal) log(`The build was stopped by ${signal}.`);
      resolve(code === 0);
    });
  });
}
