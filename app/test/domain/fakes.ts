import { randomUUID } from 'node:crypto';
import { onDevice } from '@/core/domain';

export function holder(state) {
  return {
    getState: () => state,
    setState(next, replace = false) {
      state = replace ? next : { ...state, ...next };
    },
  };
}

/** Records in memory. Work runs in turn, and changes nothing if it throws. */
export function memoryRecords() {
  let stored = new Map();
  let queue;
  const change = (work, before = queue) =>
    (queue = onDevice(async () => {
      await before;
      const draft = new Map(stored);
      const outcome = await work({
        saved: [...stored.values()],
        put: async (item) => draft.set(item.id, item),
        remove: async (id) => draft.delete(id),
      });
      stored = draft;
      return { outcome, saved: [...stored.values()] };
    }));
  return { newId: randomUUID, change };
}

export function memoryFiles() {
  const files = new Map<string, Buffer>();
  return {
    files,
    list: async () => [...files.keys()],
    size: async (name) => files.get(name)?.length ?? null,
    read: async (name) => new Uint8Array(files.get(name)!),
    async append(name, bytes) {
      files.set(name, Buffer.concat([files.get(name) ?? Buffer.of(), bytes]));
    },
    async rename(from, to) {
      files.set(to, files.get(from)!).delete(from);
    },
    remove: async (name) => void files.delete(name),
    freeBytes: async () => null,
    uri: async (name) => name,
  };
}

/** What the app logged during this test. */
export const log: string[] = [];

beforeEach(() => {
  log.length = 0;
  jest.spyOn(console, 'warn').mockImplementation((line) => log.push(line));
});
