import { logCause } from '@/core/domain';
import type { AlarmScheduler, Ring } from '../domain/alarm-scheduler';

/** A longer delay overflows, and the timer fires at once. */
const LONGEST_TIMER_MS = 2 ** 31 - 1;

const timers = new Map<string, ReturnType<typeof setTimeout>>();

const supported = (): boolean => 'Notification' in globalThis;

async function show({ id, title, body }: Ring): Promise<void> {
  const options = { body, tag: id, requireInteraction: true };
  // Phones' browsers show notifications only through a service worker.
  const worker = await navigator.serviceWorker?.getRegistration();
  if (worker?.active) await worker.showNotification(title, options);
  else new Notification(title, options);
}

function wait(ring: Ring): void {
  clearTimeout(timers.get(ring.id));
  const delay = ring.at * 1000 - Date.now();
  if (delay > 0) {
    timers.set(
      ring.id,
      setTimeout(() => wait(ring), Math.min(delay, LONGEST_TIMER_MS)),
    );
    return;
  }
  timers.delete(ring.id);
  // If permission has just been withdrawn, the banner still tells the rider.
  show(ring).catch(logCause);
}

export const deviceAlarms: AlarmScheduler = {
  needsOpenPage: true,

  async askPermission() {
    if (supported()) await Notification.requestPermission();
  },

  async obstacle() {
    if (!supported()) return 'unsupported';
    return Notification.permission === 'granted' ? undefined : 'siteBlocked';
  },

  schedule: async (ring) => wait(ring),

  async cancel(id) {
    clearTimeout(timers.get(id));
    timers.delete(id);
  },

  pending: async () => [...timers.keys()],
};
