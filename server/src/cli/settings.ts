import type { Config } from '../config/config';

export interface SettingsOptions {
  config?: string;
  gtfs?: string[];
  streets?: string | false;
}

/** The config file, if any, with `--gtfs` and `--streets` in place of its own. */
export async function readSettings(options: SettingsOptions): Promise<Config> {
  const config = options.config
    ? await (await import('../config/read-config')).readConfig(options.config)
    : {};
  const feeds = options.gtfs?.map((source) => ({ source })) ?? config.feeds;
  return { ...config, feeds, streets: options.streets ?? config.streets };
}
