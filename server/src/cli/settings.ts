import type { Config } from '../config/config';

export interface SettingsOptions {
  config?: string;
  gtfs?: string[];
}

/** The config file, if any, with `--gtfs` in place of its feeds. */
export async function readSettings(options: SettingsOptions): Promise<Config> {
  const config = options.config
    ? await (await import('../config/read-config')).readConfig(options.config)
    : {};
  const feeds = options.gtfs?.map((source) => ({ source })) ?? config.feeds;
  return { ...config, feeds };
}
