import { spawn } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startServer } from '../http/start-server';
import { rebuildDaily } from '../publish/daily';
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
  const dataDir = options.data ?? config.out ?? temporaryFolder();
  const builds = !options.data && (!!config.feeds || !config.out);
  const rebuild = (): Promise<boolean> =>
    runBuild([
      `--out=${dataDir}`,
      ...(options.config ? [`--config=${options.config}`] : []),
      ...(options.gtfs ?? []).map((feed) => `--gtfs=${feed}`),
      ...(config.feeds ? [] : ['--sample']),
    ]);

  const succeeded = !builds || (await rebuild());
  if (!succeeded && !existsSync(join(dataDir, 'db/meta'))) {
    throw new Error('The build failed, so there is nothing to serve.');
  }

  const webDir = WEB_DIRS.find((dir) => existsSync(join(dir, 'index.html')));
  if (!webDir) log('Warning: the web app is not built, so only the API is up.');
  const { host, port } = options;
  const server = await startServer({
    ...config,
    dataDir,
    webDir,
    host,
    port,
    log,
  });
  if (builds) {
    rebuildDaily({
      rebuild,
      succeeded,
      header: () => server.release().schedule.header,
    });
  }

  const { meta } = server.release().schedule;
  if (options.json) printJson({ url: server.url, meta });
  else print(`Serving ${meta.name} at ${server.url}`);
}

function temporaryFolder(): string {
  const dir = mkdtempSync(join(tmpdir(), 'offline-transit-'));
  process.once('exit', () =>
    rmSync(dir, { recursive: true, force: true, maxRetries: 3 }),
  );
  return dir;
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
