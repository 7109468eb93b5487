import type { FileStore } from '../download/file-store';

/** In every browser with OPFS, though not yet in TypeScript's types. */
interface Movable extends FileSystemFileHandle {
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
}

async function folder(): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle('downloads', { create: true });
}

const handle = async (
  name: string,
  create = false,
): Promise<FileSystemFileHandle> =>
  (await folder()).getFileHandle(name, { create });

const file = async (name: string): Promise<File> =>
  (await handle(name)).getFile();

function nullIfMissing(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') {
    return null;
  }
  throw error;
}

export const deviceFiles: FileStore = {
  async list() {
    const names: string[] = [];
    for await (const name of (await folder()).keys()) names.push(name);
    return names;
  },
  size: (name) => file(name).then(({ size }) => size, nullIfMissing),
  read: async (name) => new Uint8Array(await (await file(name)).arrayBuffer()),
  async append(name, data) {
    const target = await handle(name, true);
    const { size } = await target.getFile();
    const writer = await target.createWritable({ keepExistingData: true });
    await writer.write({ type: 'write', position: size, data });
    await writer.close();
  },
  async rename(from, to) {
    await ((await handle(from)) as Movable).move(await folder(), to);
    // A finished download is worth asking the browser not to evict it.
    void navigator.storage.persist();
  },
  async remove(name) {
    await (await folder()).removeEntry(name).catch(nullIfMissing);
  },
  async freeBytes() {
    const { quota, usage = 0 } = await navigator.storage.estimate();
    return quota === undefined ? null : quota - usage;
  },
  uri: async (name) => URL.createObjectURL(await file(name)),
};
