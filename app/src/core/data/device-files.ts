import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FileStore } from '../download/file-store';

// Not the cache, which the system may empty while the rider is offline.
const folder = (): Directory => new Directory(Paths.document, 'downloads');
const file = (name: string): File => new File(folder(), name);

export const deviceFiles: FileStore = {
  async list() {
    const downloads = folder();
    return downloads.exists ? downloads.list().map(({ name }) => name) : [];
  },
  async size(name) {
    const stored = file(name);
    return stored.exists ? stored.size : null;
  },
  read: async (name) => file(name).bytes(),
  async append(name, bytes) {
    const target = file(name);
    if (!target.exists) target.create({ intermediates: true });
    // On iOS, `write` with `append` meets a full disk with an Objective-C
    // exception. A handle throws an ordinary error.
    const handle = target.open(FileMode.Append);
    try {
      handle.writeBytes(bytes);
    } finally {
      handle.close();
    }
  },
  rename: async (from, to) => file(from).rename(to),
  async remove(name) {
    const stored = file(name);
    if (stored.exists) stored.delete();
  },
  freeBytes: async () => Paths.availableDiskSpace,
  uri: async (name) => file(name).uri,
};
