import { device } from './device';

/** A write is all or nothing, as on both platforms. */
const AsyncStorage = {
  getAllKeys: async () => [...device.storage.keys()],
  async getItem(key: string) {
    device.call(`load ${key}`);
    return device.storage.get(key) ?? null;
  },
  multiGet: (keys: string[]) =>
    Promise.all(
      keys.map(async (key) => [key, await AsyncStorage.getItem(key)]),
    ),
  async setItem(key: string, value: string) {
    device.call(`save ${key}`);
    if (device.writableBytes < value.length) {
      throw new Error('database or disk is full');
    }
    device.storage.set(key, value);
  },
  async removeItem(key: string) {
    device.call(`forget ${key}`);
    device.storage.delete(key);
  },
};

export default AsyncStorage;
