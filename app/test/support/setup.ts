import 'react-native-gesture-handler/jestSetup';
import { format } from 'node:util';
import { backend, replaceBackend } from './fakes/backend';
import { closeDialogs } from './fakes/date-picker';
import { device, replaceDevice } from './fakes/device';
import { closeConnections } from './fakes/expo-sqlite';
import './fakes/native-views';
import { replaceCentre } from './fakes/notifee';
import { resetStores } from './fakes/zustand';
import { NOW } from './metro';

jest.mock('zustand', () => jest.requireActual('./fakes/zustand'));
jest.mock('@notifee/react-native', () => jest.requireActual('./fakes/notifee'));
jest.mock('expo-crypto', () => jest.requireActual('./fakes/expo-crypto'));
jest.mock('expo-sqlite', () => jest.requireActual('./fakes/expo-sqlite'));
jest.mock('expo-file-system', () =>
  jest.requireActual('./fakes/expo-file-system'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('./fakes/async-storage'),
);
jest.mock('expo-network', () => jest.requireActual('./fakes/expo-network'));

globalThis.fetch = (url, init) => backend.fetch(String(url), init);

// A logged error fails its test, unless that test mocks `console.error` itself.
const errors: string[] = [];
beforeEach(() => {
  console.error = (...parts) => void errors.push(format(...parts));
});
afterEach(() => expect(errors.splice(0)).toEqual([]));

// Many tests cause failures. What the app logs of them goes to the device.
const { warn } = console;
console.warn = (...parts) =>
  String(parts[0]).startsWith('Failure (')
    ? device.log.push(parts[0])
    : warn(...parts);

// Each test has a new phone, a new backend and the same time of day.
beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
  jest.clearAllTimers();
  closeConnections();
  resetStores();
  replaceDevice();
  replaceBackend();
  replaceCentre();
  closeDialogs();
});
