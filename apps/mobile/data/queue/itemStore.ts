import { throwSaveFailure } from "@/lib/errors";
import type { ImageStore } from "@/lib/localImage";
import { type KeyValueStorage, listKeys, parseJson } from "@/lib/stores/keyValueStorage";
import { createStore } from "@/lib/stores/store";

import { type QueueItem, queueItemSchema } from "./item";

export type ItemStoreDependencies = {
  storage: KeyValueStorage;
  keyPrefix: string;
  imageStore: ImageStore;
};

/**
 * Loads the queued items, oldest first. Each has a storage key of its own, which keeps every entry small
 * and lets two browser tabs write without overwriting each other.
 */
export const loadItemStore = async ({ storage, keyPrefix, imageStore }: ItemStoreDependencies) => {
  const entries = await storage.multiGet(await listKeys(storage, keyPrefix));
  const { getState, setState, subscribe } = createStore(
    entries
      .flatMap(([, json]) => parseJson(queueItemSchema, json) ?? [])
      .sort((left, right) => Date.parse(left.capturedAt) - Date.parse(right.capturedAt)),
  );

  const hasItem = (id: string) => getState().some((item) => item.id === id);
  const listOtherItems = (id: string) => getState().filter((item) => item.id !== id);

  return {
    getState,
    subscribe,
    hasItem,
    readStoredItem: async (id: string) =>
      parseJson(queueItemSchema, await storage.getItem(keyPrefix + id)),
    /** Adds or replaces `item`. The state changes only after the write has succeeded. */
    saveItem: async (item: QueueItem) => {
      await storage.setItem(keyPrefix + item.id, JSON.stringify(item)).catch(throwSaveFailure);
      setState(
        hasItem(item.id)
          ? getState().map((other) => (other.id === item.id ? item : other))
          : [...getState(), item],
      );
    },
    deleteItem: async ({ id, imageFileName }: QueueItem) => {
      await storage.removeItem(keyPrefix + id);
      setState(listOtherItems(id));
      if (imageFileName) await imageStore.deleteImage(imageFileName);
    },
    moveToEnd: (id: string) =>
      setState([...listOtherItems(id), ...getState().filter((item) => item.id === id)]),
  };
};
