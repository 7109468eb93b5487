import { AlertPoller } from '../../src/alerts/alert-poller';
import { backend } from '../http/loopback';
import { NOW } from './publisher';

afterEach(() => jest.restoreAllMocks());

/** A backend whose clock and later polls are the test's to drive. */
export async function polled(dataDir: string, alerts) {
  const poll = jest.spyOn(AlertPoller.prototype, 'poll');
  const warnings: string[] = [];
  let clock = NOW;
  const url = await backend({
    dataDir,
    alerts,
    now: () => clock,
    log: (message) => warnings.push(message),
  });
  const poller = poll.mock.contexts.at(-1) as AlertPoller;
  async function ask(path: string) {
    const response = await fetch(url + path);
    return { status: response.status, body: JSON.parse(await response.text()) };
  }
  return {
    warnings,
    advisories: () => ask('/advisories'),
    health: () => ask('/health'),
    async pollAfter(minutes: number) {
      await poller.latest();
      clock += minutes * 60;
      await poller.poll();
    },
  };
}
