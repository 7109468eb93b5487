import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import {
  createJSONStorage,
  persist,
  type StateStorage,
} from 'zustand/middleware';
import { onDevice } from '@/core/domain';
import { copyDetails } from '@/core/failures';
import { showNotice } from '@/core/notice';
import { t } from '@/core/strings';

const PREFIX = 'settings/';

// Screens load lazily, and their stores with them. Reading every setting at
// launch lets a store made later start out with its saved value.
let saved = new Map<string, string | null>();
const rehydrators: (() => void)[] = [];

const storage: StateStorage = {
  getItem: (key) => saved.get(key) ?? null,
  setItem(key, value) {
    if (saved.get(key) === value) return;
    saved.set(key, value);
    void onDevice(() => AsyncStorage.setItem(key, value)).orTee(({ cause }) => {
      saved.delete(key);
      showNotice(t('failures.storage'), copyDetails(cause));
    });
  },
  removeItem(key) {
    saved.delete(key);
    return AsyncStorage.removeItem(key);
  },
};

/**
 * A small zustand store that outlives the app: `setState` saves it. What any
 * release saved is laid over `initial`, so a later one may add fields, but must
 * go on reading the old ones as they are.
 *
 * @param complete Fills in what was added deeper inside a field.
 */
export function settingsStore<State extends object>(
  name: string,
  initial: State,
  complete = (saved: State): State => saved,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => initial, {
      name: PREFIX + name,
      // zustand discards what was saved under any other number.
      version: 1,
      storage: createJSONStorage(() => storage),
      merge: (stored) =>
        complete({ ...initial, ...(stored as Partial<State>) }),
    }),
  );
  rehydrators.push(() => void store.persist.rehydrate());
  return store;
}

/** Reads the saved settings. Start-up awaits it before any screen shows. */
export async function loadSettings(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  saved = new Map(
    await AsyncStorage.multiGet(keys.filter((key) => key.startsWith(PREFIX))),
  );
  for (const rehydrate of rehydrators) rehydrate();
}
