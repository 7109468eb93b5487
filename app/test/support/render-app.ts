import { join } from 'node:path';
import { act, screen, waitFor } from '@testing-library/react-native';
import { getMockContext, renderRouter } from 'expo-router/testing-library';
import { AppState, type AppStateStatus } from 'react-native';
import { useLaunch } from '@/bootstrap/launch';
import { backend } from './fakes/backend';
import { SAMPLE, type Metro } from './metro';
import { install, installStreets, quit } from './phone';

interface Options {
  /** What the backend publishes. */
  metro?: Metro;
  /** False leaves the phone without a schedule. */
  installed?: boolean;
  /** True gives the phone the street map too. */
  streets?: boolean;
  /** An ISO 8601 instant. */
  now?: string;
  online?: boolean;
}

const ROUTES = join(__dirname, '../../src/app');

// Loaded now, since compiling them could use up the first test's time.
const routes = getMockContext(ROUTES);
for (const route of routes.keys()) routes(route);

const appStateListeners = new Set<(state: AppStateStatus) => void>();

beforeEach(() => {
  appStateListeners.clear();
  AppState.currentState = 'active';
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((type, listener) => {
      if (type === 'change') appStateListeners.add(listener);
      return { remove: () => appStateListeners.delete(listener) };
    });
});

/** Lets `ms` pass on the pinned clock, and the app act on it. */
export const advance = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Sends the app to the background, or brings it back. */
export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  await act(async () => appStateListeners.forEach((hear) => hear(state)));
  await advance();
}

/** Leaves the app in the background for `ms`. */
export async function resumeAfter(ms: number) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + ms);
  await setAppState('active');
}

/** Launches the app at `url`, on the phone as it is. */
export async function startApp(url: string) {
  quit();
  const app = renderRouter(ROUTES, { initialUrl: url });
  await waitFor(() =>
    expect(useLaunch.getState().status).toMatch(/ready|failed/),
  );
  await advance();
  return app;
}

/** Launches the real app at `url`, on a phone that has the schedule. */
export async function renderApp(url: string, options: Options = {}) {
  const { metro = SAMPLE, installed = true, online = true, now } = options;
  if (now) jest.setSystemTime(new Date(now));
  backend.metro = metro;
  if (installed) await install(metro);
  if (options.streets) await installStreets();
  backend.online = online;
  return startApp(url);
}

export function killApp() {
  screen.unmount();
  quit();
}

/** Kills the app, and launches it again at `url` on the same phone. */
export function reopenApp(url: string) {
  killApp();
  return startApp(url);
}
