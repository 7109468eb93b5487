import type { Mode } from '@offline-transit/timetable/format';

export interface FeedSource {
  /** See `feedIds` for the default. */
  id?: string;
  /** A zip, a folder or an http(s) URL; or several editions, oldest first. */
  source: string | string[];
}

export interface AlertSource {
  /** The id of the feed whose routes the alerts name. */
  feed?: string;
  /** A GTFS-Realtime file or http(s) URL. */
  source: string;
}

export interface PlacesSource {
  /** A GeoJSON file of points, or its http(s) URL. */
  source: string;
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
  streets?: string | false;
  /** The folder to publish into. */
  out?: string;
  /** The operator's own PNG images. */
  maps?: Partial<Record<Mode, string>>;
  /** Keyed by qualified route id, or by `type:715`. */
  modes?: Record<string, Mode>;
  alerts?: AlertSource[];
  /** The language to prefer among an alert's translations. */
  language?: string;
  places?: PlacesSource;
}
