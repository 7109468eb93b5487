import { buffer } from 'node:stream/consumers';
import type { Instant } from '@offline-transit/timetable/time';
import type { AlertSource } from '../config/config';
import { readSource, sourceLabel } from '../config/source';
import type { Alert, AlertBatch, Readings } from './alert';
import { decodeAlerts } from './decode-alerts';

const POLL_MS = 60_000;
/** A request may wait for the first poll, and the app gives up after 10 s. */
const LIMITS = { megabytes: 20, seconds: 8 };

interface PollerOptions {
  language?: string;
  now: () => Instant;
  log: (message: string) => void;
}

/** Keeps each source's last good reading. */
export class AlertPoller {
  private readonly batches = new Map<AlertSource, AlertBatch>();
  private readonly failing = new Set<AlertSource>();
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

  /** Reads every source once. A failure is logged when it begins. */
  async poll(): Promise<void> {
    const { now, log } = this.options;
    const polls = this.sources.map(async (entry) => {
      try {
        const alerts = await this.read(entry);
        this.batches.set(entry, { feed: entry.feed, fetchedAt: now(), alerts });
        this.readings = undefined;
        this.failing.delete(entry);
      } catch (error) {
        if (!this.failing.has(entry))
          log(`Warning: ${(error as Error).message}`);
        this.failing.add(entry);
      }
    });
    await Promise.all(polls);
  }

  private async read(source: AlertSource): Promise<Alert[]> {
    const bytes = await buffer(readSource(source, LIMITS));
    try {
      return await decodeAlerts(bytes, this.options.language);
    } catch (error) {
      const cause = (error as Error).message;
      throw new Error(`${sourceLabel(source)} is not GTFS-Realtime: ${cause}`);
    }
  }
}
