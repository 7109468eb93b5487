import { runFolder } from '../metro';

/** What the fakes of the native libraries share: one phone's disk and power. */
class Device {
  private folder?: string;
  /** AsyncStorage's content. */
  storage = new Map<string, string>();
  /** The failures that the app has logged. */
  log: string[] = [];
  /** What the system reports as free. */
  freeBytes = 1e10;
  /** Bytes that can really be written before the disk is full. */
  writableBytes = Infinity;
  /** While true, no call from the app has any effect. */
  killed = false;
  /** Hears of each native call before it acts, and may throw or kill. */
  onCall: (call: string) => void = () => {};

  /** The app's documents folder. */
  get documents() {
    return (this.folder ??= runFolder());
  }

  call(name: string) {
    if (!this.killed) this.onCall(name);
    if (this.killed) throw new Error('The app was killed');
  }
}

export let device = new Device();

export function replaceDevice() {
  device = new Device();
}
