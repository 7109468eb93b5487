import { recordingBuild } from '../publish/last-build';
import type { Outcome } from '../publish/publish';
import { buildWithinMemory } from './memory-cap';
import { print, printJson, type OutputOptions } from './output';
import { readSettings, type SettingsOptions } from './settings';

interface BuildOptions extends SettingsOptions, OutputOptions {
  out?: string;
  sample?: boolean;
  force?: boolean;
}

const VERBS: Record<Outcome['status'], string> = {
  published: 'Published',
  unchanged: 'Unchanged:',
  kept: 'Kept',
};

export async function build(options: BuildOptions): Promise<void> {
  const { feeds, ...config } = await readSettings(options);
  const out = options.out ?? config.out;
  if (!out) throw new Error('Give --out, or "out" in the config.');
  if (!feeds && !options.sample) {
    throw new Error('Give --gtfs, or "feeds" in the config, or --sample.');
  }
  const outcome = await recordingBuild(out, () =>
    buildWithinMemory({
      ...config,
      feeds: options.sample ? undefined : feeds,
      out,
      force: options.force,
    }),
  );
  if (options.json) return printJson(outcome);

  const { status, meta, report, streets } = outcome;
  const count = (n: number): string => n.toLocaleString('en');
  const { lines, stations, trips, stopTimes } = report.counts;
  print(`${VERBS[status]} ${meta.name}, version ${meta.version}`);
  print(`  Valid   ${meta.validFrom} to ${meta.validUntil}`);
  const download = count((meta.gzip ?? meta).sizeBytes);
  print(`  Size    ${count(meta.sizeBytes)} bytes, ${download} to download`);
  if (streets) {
    print(
      `  Streets ${count(streets.meta.sizeBytes)} bytes, ${streets.status}`,
    );
  }
  if (status === 'kept') return;
  print(
    `  Holds   ${count(lines)} lines, ${count(stations)} stations, ` +
      `${count(trips)} trips, ${count(stopTimes)} stop times`,
  );
}
