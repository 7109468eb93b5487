import type { DbMeta } from '@offline-transit/timetable/contract';
import type { Mode } from '@offline-transit/timetable/format';

export interface CompileOptions {
  name?: string;
  website?: string;
  sample?: boolean;
  /** The operator's overrides, keyed by qualified route id or by `type:715`. */
  modes?: Record<string, Mode>;
  onProgress?: (message: string) => void;
}

export interface BuildReport {
  counts: {
    lines: number;
    stations: number;
    stops: number;
    trips: number;
    stopTimes: number;
    patterns: number;
  };
  /** Sentences that count each lesser fault and repair. */
  notes: string[];
}

export interface Compiled {
  bytes: Buffer;
  meta: DbMeta;
  report: BuildReport;
}
