import { assertDiskHasSpace, device } from "../device";

const readItem = (key: string) => device.asyncStorage.get(key) ?? null;

export default {
  getItem: async (key: string) => readItem(key),
  multiGet: async (keys: string[]) => keys.map((key) => [key, readItem(key)]),
  getAllKeys: async () => [...device.asyncStorage.keys()],
  setItem: async (key: string, value: string) => {
    assertDiskHasSpace();
    device.asyncStorage.set(key, value);
  },
  removeItem: async (key: string) => void device.asyncStorage.delete(key),
  multiRemove: async (keys: string[]) => {
    for (const key of keys) device.asyncStorage.delete(key);
  },
};
