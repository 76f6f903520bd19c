import { ignoreError, throwSaveFailure } from "@/lib/errors";
import type { ImageStore } from "@/lib/localImage";
import { type KeyValueStorage, listKeys, parseJson } from "@/lib/stores/keyValueStorage";
import { createStore } from "@/lib/stores/store";

import { type QueueItem, queueItemSchema } from "./item";

export type ItemStoreDependencies = {
  storage: KeyValueStorage;
  keyPrefix: string;
  imageStore: ImageStore;
  onItemAdded: () => void;
  /** Resolves once the cached records include whatever another browser tab has sent. */
  refetchRecords: () => Promise<void>;
};

/**
 * Loads the queued items, oldest first. Each has a storage key of its own, which keeps every entry small
 * and lets two browser tabs write without overwriting each other.
 */
export const loadItemStore = async (dependencies: ItemStoreDependencies) => {
  const { storage, keyPrefix, imageStore, onItemAdded, refetchRecords } = dependencies;
  const entries = await storage.multiGet(await listKeys(storage, keyPrefix));
  const { getState, setState, subscribe } = createStore(
    entries
      .flatMap(([, json]) => parseJson(queueItemSchema, json) ?? [])
      .sort((left, right) => Date.parse(left.capturedAt) - Date.parse(right.capturedAt)),
  );
  // Items that another tab has sent or discarded. They stay on screen until the refetch replaces them.
  const externallyRemovedIds = new Set<string>();

  const hasItem = (id: string) => getState().some((item) => item.id === id);
  const listOtherItems = (id: string) => getState().filter((item) => item.id !== id);

  /** Finds the first matching item among those that are still this tab's to send. */
  const findItem = (predicate: (item: QueueItem) => boolean) =>
    getState().find((item) => predicate(item) && !externallyRemovedIds.has(item.id));

  const writeItem = (item: QueueItem) => storage.setItem(keyPrefix + item.id, JSON.stringify(item));

  const readItem = async (id: string) =>
    parseJson(queueItemSchema, await storage.getItem(keyPrefix + id));

  const putItem = (item: QueueItem) => {
    if (hasItem(item.id))
      return setState(getState().map((other) => (other.id === item.id ? item : other)));
    setState([...getState(), item]);
    onItemAdded();
  };

  const handleExternalRemoval = async (id: string) => {
    externallyRemovedIds.add(id);
    await refetchRecords();
    setState(listOtherItems(id));
    externallyRemovedIds.delete(id);
  };

  /** Deletes `fileName` unless a queued item refers to it. A file that remains is deleted at sign-out. */
  const deleteUnusedImage = async (fileName: string | null) => {
    if (fileName === null || getState().some((item) => item.imageFileName === fileName)) return;
    await imageStore.deleteImage(fileName).catch(ignoreError);
  };

  return {
    getState,
    subscribe,
    findItem,
    deleteUnusedImage,
    /** Adds or replaces `item`. The state changes only after the write has succeeded. */
    saveItem: async (item: QueueItem) => {
      await writeItem(item).catch(throwSaveFailure);
      putItem(item);
    },
    /** A failed write only repeats a step after a restart, so a full disk does not stop the sending. */
    saveProgress: async (item: QueueItem) => {
      if (!findItem(({ id }) => id === item.id)) return;
      putItem(item);
      await writeItem(item).catch(ignoreError);
    },
    deleteItem: async ({ id, imageFileName }: QueueItem) => {
      // The state changes first, so that a step that finishes meanwhile cannot write the item back.
      setState(listOtherItems(id));
      await storage.removeItem(keyPrefix + id);
      await deleteUnusedImage(imageFileName);
    },
    /** Resolves to the current version of the item, or undefined if any tab has removed it. */
    confirmItem: async (id: string) => {
      if (!(await readItem(id))) void handleExternalRemoval(id);
      return findItem((item) => item.id === id);
    },
    /** Applies another tab's write to `key`, if that is an item's key. */
    applyExternalWrite: async (key: string) => {
      if (!key.startsWith(keyPrefix)) return;
      const id = key.slice(keyPrefix.length);
      const item = await readItem(id);
      await (item ? putItem(item) : handleExternalRemoval(id));
    },
    moveToEnd: (id: string) =>
      setState([...listOtherItems(id), ...getState().filter((item) => item.id === id)]),
  };
};
