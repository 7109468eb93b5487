import { buffer } from 'node:stream/consumers';
import type { Instant } from '@offline-transit/timetable/time';
import { difference } from 'es-toolkit';
import type { AlertSource } from '../config/config';
import { readSource, sourceLabel } from '../config/source';
import { openScheduleFile } from '../release/open-schedule';
import type { Schedule } from '../release/release';
import type { AlertBatch, Readings } from './alert';
import { decodeAlerts } from './decode-alerts';
import { isTyped, readTyped, type AlertReading } from './typed-alerts';

const POLL_MS = 60_000;
/** A request may wait for the first poll, and the app gives up after 10 s. */
const LIMITS = { megabytes: 20, seconds: 8 };

interface PollerOptions {
  language?: string;
  /** Typed advisories go by its clocks and its names. */
  schedule: () => Schedule;
  now: () => Instant;
  log: (message: string) => void;
}

/** Keeps each source's last good reading. */
export class AlertPoller {
  private readonly batches = new Map<AlertSource, AlertBatch>();
  private readonly warnings = new Map<AlertSource, string[]>();
  private readings?: Readings;
  private firstPoll?: Promise<void>;
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly sources: readonly AlertSource[],
    private readonly options: PollerOptions,
  ) {}

  start(): void {
    this.firstPoll = this.poll();
    this.timer = setInterval(() => void this.poll(), POLL_MS);
  }

  stop(): void {
    clearInterval(this.timer);
  }

  /** Undefined while there are sources but none has ever been read. */
  async latest(): Promise<Readings | undefined> {
    await this.firstPoll;
    if (this.sources.length > 0 && this.batches.size === 0) return undefined;
    this.readings ??= {
      batches: this.sources.flatMap((source) => this.batches.get(source) ?? []),
      unread: this.sources.length - this.batches.size,
    };
    return this.readings;
  }

  /** When each source was last read well, in their order. */
  async readAt(): Promise<(Instant | undefined)[]> {
    await this.firstPoll;
    return this.sources.map((source) => this.batches.get(source)?.fetchedAt);
  }

  /** Reads every source once. A warning is logged when it begins. */
  async poll(): Promise<void> {
    const polls = this.sources.map(async (source) => {
      const warnings = await this.take(source).catch((error: Error) =>
        error.message.split('\n'),
      );
      for (const warning of difference(
        warnings,
        this.warnings.get(source) ?? [],
      )) {
        this.options.log(`Warning: ${warning}`);
      }
      this.warnings.set(source, warnings);
    });
    await Promise.all(polls);
  }

  /** Resolves to the reading's warnings. */
  private async take(source: AlertSource): Promise<string[]> {
    const { alerts, warnings } = await this.read(source);
    const fetchedAt = this.options.now();
    this.batches.set(source, { feed: source.feed, fetchedAt, alerts });
    this.readings = undefined;
    return warnings;
  }

  private async read(source: AlertSource): Promise<AlertReading> {
    const { schedule, now, language } = this.options;
    const bytes = await buffer(readSource(source, LIMITS));
    if (isTyped(bytes)) {
      const { timetable, close } = await openScheduleFile(schedule().bytes);
      return readTyped(bytes, source, timetable, now()).finally(close);
    }
    try {
      return { alerts: await decodeAlerts(bytes, language), warnings: [] };
    } catch {
      // The decoder's own words are of offsets, and differ from page to page.
      throw new Error(
        `${sourceLabel(source)} is not GTFS-Realtime or a JSON list of advisories in UTF-8`,
      );
    }
  }
}
