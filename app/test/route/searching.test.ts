import { screen } from '@testing-library/react-native';
import { pauseUntil } from '@/core/database/pause';
import { device } from '../support/fakes/device';
import { advance } from '../support/render-app';
import { tap } from '../support/rider';
import { departures, on, openRoute, trams } from './rider';

jest.mock('@offline-transit/timetable/queries', () => {
  const real = jest.requireActual('@offline-transit/timetable/queries');
  const names = ['planJourneys', 'otherWays', 'otherModeGain'];
  const spies = names.map((name) => [name, jest.fn(real[name])]);
  return { ...real, ...Object.fromEntries(spies) };
});

/** Holds up the next such search, and notes how it ends once released. */
function hold(name: 'planJourneys' | 'otherWays' | 'otherModeGain') {
  const real = jest.requireActual('@offline-transit/timetable/queries')[name];
  let open = () => {};
  const gate = new Promise<void>((resolve) => (open = resolve));
  let outcome: string | undefined;
  const spy = jest.requireMock('@offline-transit/timetable/queries')[name];
  spy.mockImplementationOnce(async (...given: unknown[]) => {
    await gate;
    outcome = 'ended early';
    const answer = await real(...given);
    outcome = 'finished';
    return answer;
  });
  return async () => {
    open();
    await advance();
    return outcome;
  };
}

const feed = {
  routes: trams('T', 'U', 'V'),
  trips: [
    ...on('T', 'A 12:10 > B 12:20', 'B 15:00 > A 15:10', 'A 20:00 > D 20:30'),
    ...on('U', 'B 12:25 > C 12:30'),
    ...on('V', 'C 12:35 > D 12:45', 'D 12:50 > E 12:55'),
    ...on('R', 'Y 12:00 > Z 12:10'),
  ],
};

test('a pause gives way only after 10 ms of work, and throws once aborted', async () => {
  const controller = new AbortController();
  const pause = pauseUntil(controller.signal, () => true);
  jest.advanceTimersByTime(9);
  expect(pause()).toBeUndefined();

  jest.advanceTimersByTime(1);
  const order: string[] = [];
  setTimeout(() => order.push('draw'));
  void pause()!.then(() => order.push('search'));
  await jest.advanceTimersByTimeAsync(0);
  expect(order).toEqual(['draw', 'search']);
  expect(pause()).toBeUndefined();

  controller.abort();
  expect(pause).toThrow('no longer wanted');
});

test('a search rests between slices while its screen is out of view', async () => {
  const pause = pauseUntil(new AbortController().signal, () => false);
  jest.advanceTimersByTime(10);
  const resume = jest.fn();
  void pause()!.then(resume);
  await jest.advanceTimersByTimeAsync(199);
  expect(resume).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(resume).toHaveBeenCalled();
});

test('the list waits for no other way, nor they for the other mode', async () => {
  const [others, gain] = [hold('otherWays'), hold('otherModeGain')];
  await openRoute(feed, 'from=A&to=D');
  expect(departures()).toEqual(['20:00']);
  await others();
  expect(departures()).toEqual(['20:00', '12:10']);
  expect(await gain()).toBe('finished');
});

test('"No trips" waits for every search', async () => {
  const [others, gain] = [hold('otherWays'), hold('otherModeGain')];
  await openRoute(feed, 'from=E&to=A');
  expect(screen.queryByText('No trips found')).toBeNull();
  await others();
  expect(screen.queryByText('No trips found')).toBeNull();
  await gain();
  expect(screen.getByText('No trips found')).toBeTruthy();
});

test('a new question shows no old results, and ends the search before it', async () => {
  await openRoute(feed, 'from=A&to=B');
  const swapped = hold('planJourneys');
  await tap('Swap From and To');
  expect(departures()).toEqual([]);

  await tap('Swap From and To');
  expect(await swapped()).toBe('ended early');
  expect(departures()).toEqual(['12:10']);
  expect(device.log.join()).not.toContain('no longer wanted');
});

test("the list stays while the next minute's is on its way", async () => {
  await openRoute(feed, 'from=A&to=B');
  const next = hold('planJourneys');
  await advance(60_000);
  expect(departures()).toEqual(['12:10']);
  expect(await next()).toBe('finished');
});
