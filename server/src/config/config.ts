import type { Mode } from '@offline-transit/timetable/format';
import type { Source, SourceEntry } from './source';

export interface FeedSource extends Pick<SourceEntry, 'headers'> {
  /** See `feedIds` for the default. */
  id?: string;
  /** A zip, a folder or an http(s) URL; or several editions, oldest first. */
  source: string | string[];
}

/** GTFS-Realtime, or advisories typed as JSON. */
export interface AlertSource extends SourceEntry {
  /** The id of the feed whose routes the alerts name. */
  feed?: string;
}

/** A GeoJSON file of points. */
export interface PlacesSource extends SourceEntry {
  /** Defaults to the file's own `copyright` or `attribution`. */
  credit?: string;
}

/** What the web app is called, and how it looks. */
export interface Brand {
  name?: string;
  color?: string;
  /** The path of an image. */
  icon?: string;
}

/** The operator's settings. */
export interface Config extends Brand {
  website?: string;
  feeds?: FeedSource[];
  /**
   * An OpenStreetMap extract: a PBF file or its http(s) URL. Without one the
   * published street map stays, and false withdraws it.
   */
  streets?: Source | false;
  /** The folder to publish into. */
  out?: string;
  /** The operator's own PNG images. */
  maps?: Partial<Record<Mode, Source>>;
  /** Keyed by qualified route id, or by `type:715`. */
  modes?: Record<string, Mode>;
  alerts?: AlertSource[];
  /** The language to prefer among an alert's translations. */
  language?: string;
  places?: PlacesSource;
}

/** One for each of a feed's editions. */
export function sourcesOf({ source, headers }: FeedSource): SourceEntry[] {
  return [source].flat().map((each) => ({ source: each, headers }));
}

/** All that a build of these settings reads. */
export function buildSources({ feeds = [], streets, maps }: Config): Source[] {
  return [
    ...feeds.flatMap(sourcesOf),
    ...(streets ? [streets] : []),
    ...Object.values(maps ?? {}),
  ];
}
