// The real zustand, with a way to empty every store as a restart would.
import type * as Zustand from 'zustand';

const actual = jest.requireActual<typeof Zustand>('zustand');
const resets = new Set<() => void>();

const resettable = (creator: Zustand.StateCreator<unknown>) =>
  actual.create((set, get, store) => {
    resets.add(() => set(store.getInitialState(), true));
    return creator(set, get, store);
  });

export const create = (creator?: Zustand.StateCreator<unknown>) =>
  creator ? resettable(creator) : resettable;

export const { useStore, createStore } = actual;

export function resetStores() {
  for (const reset of resets) reset();
}
