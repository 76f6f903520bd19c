// Android's limits for AsyncStorage.
const MAX_READABLE_ENTRY_BYTES = 2 * 1024 * 1024;
const MAX_TOTAL_BYTES = 6 * 1024 * 1024;

/** Wraps each access to a disk, so that a test can delay, fail or interrupt it. */
export type RunOperation = <Result>(name: string, operation: () => Result) => Promise<Result>;

/** What a phone keeps across restarts. Setting `isFull` makes every write fail. */
export const createDisk = () => ({
  values: new Map<string, string>(),
  images: new Map<string, string>(),
  isFull: false,
});

export type Disk = ReturnType<typeof createDisk>;

type StorageOptions = { runOperation?: RunOperation; onWrite?: (key: string) => void };

/** AsyncStorage's interface over `disk`, with Android's limits. */
export const createStorage = (
  disk = createDisk(),
  { runOperation = async (_name, operation) => operation(), onWrite }: StorageOptions = {},
) => {
  const readValue = (key: string) => {
    const value = disk.values.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > MAX_READABLE_ENTRY_BYTES)
      throw new Error(`The value of ${key} is too large to read`);
    return value;
  };

  const writeValue = (key: string, value: string) => {
    const values = [...new Map(disk.values).set(key, value).values()];
    const totalBytes = values.reduce((sum, other) => sum + Buffer.byteLength(other), 0);
    if (disk.isFull || totalBytes > MAX_TOTAL_BYTES) throw new Error("The disk is full");
    disk.values.set(key, value);
    onWrite?.(key);
  };

  const removeValue = (key: string) => {
    if (disk.values.delete(key)) onWrite?.(key);
  };

  return {
    getItem: (key: string) => runOperation("getItem", () => readValue(key)),
    setItem: (key: string, value: string) => runOperation("setItem", () => writeValue(key, value)),
    removeItem: (key: string) => runOperation("removeItem", () => removeValue(key)),
    getAllKeys: () => runOperation("getAllKeys", () => [...disk.values.keys()]),
    multiGet: (keys: readonly string[]) =>
      runOperation("multiGet", () => keys.map((key) => [key, readValue(key)] as const)),
    multiRemove: (keys: readonly string[]) =>
      runOperation("multiRemove", () => keys.forEach(removeValue)),
  };
};

/** One user's `ImageStore` over `disk`. An image's URI is a data URL, which holds its bytes. */
export const createImageStore = (disk: Disk, userId: string, runOperation: RunOperation) => ({
  saveImage: ({ uri }: { uri: string }) =>
    runOperation("saveImage", () => {
      if (disk.isFull) throw new Error("The disk is full");
      const fileName = `${crypto.randomUUID()}.png`;
      disk.images.set(`${userId}/${fileName}`, uri);
      return fileName;
    }),
  findImage: (fileName: string) =>
    runOperation("findImage", () => {
      const uri = disk.images.get(`${userId}/${fileName}`);
      return uri ? { uri, format: "png" as const } : null;
    }),
  deleteImage: (fileName: string) =>
    runOperation("deleteImage", () => void disk.images.delete(`${userId}/${fileName}`)),
  deleteAllImages: () =>
    runOperation("deleteAllImages", () => {
      for (const path of disk.images.keys()) if (path.startsWith(userId)) disk.images.delete(path);
    }),
});
