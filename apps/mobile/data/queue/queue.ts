import type { CheckIn } from "@bothways/core/contract/checkIns";
import type { Message } from "@bothways/core/contract/messages";
import { ApiError, ERRORS } from "@bothways/core/errors";

import { createStore } from "@/lib/stores/store";

import { needsUpload, type QueueItem } from "./item";
import { type ItemStoreDependencies, loadItemStore } from "./itemStore";
import { runStep, type StepDependencies } from "./runStep";
import { createWorker } from "./worker";

type QueueDependencies = ItemStoreDependencies &
  Omit<StepDependencies, "onUploadProgress"> & {
    runExclusively: (lockName: string, task: () => Promise<void>) => Promise<void>;
    /** Called when the set of items to send changed without a record being stored. */
    onItemsChanged: () => void;
    /** Called with the server's record before its item changes, so that screens never show neither. */
    onRecordStored: (record: CheckIn | Message, item: QueueItem) => void;
  };

/** Loads one user's durable queue of check-ins and messages. It starts sending at the first `resume`. */
export const loadQueue = async (dependencies: QueueDependencies) => {
  const { keyPrefix, runExclusively, onItemsChanged, onRecordStored } = dependencies;
  const items = await loadItemStore(dependencies);
  const uploadProgress = createStore<{ itemId: string; fraction: number } | null>(null);
  const onUploadProgress = (itemId: string, fraction: number) =>
    uploadProgress.setState({ itemId, fraction });

  // The user may discard an item while its request is in flight.
  const updateItem = async (item: QueueItem) => {
    if (items.hasItem(item.id)) await items.saveItem(item);
  };

  const handleApiError = async (item: QueueItem, error: ApiError) => {
    const { code, message } = error;
    if (code === "mediaNotFound") return updateItem({ ...item, mediaKey: null });
    if (ERRORS[code].disposition === "refuse")
      return updateItem({ ...item, refusal: { code, message } });
    // An item that the server keeps failing on must not block the others.
    items.moveToEnd(item.id);
    throw error;
  };

  const advanceItem = async (knownItem: QueueItem) => {
    // Another browser tab may have advanced, finished or discarded the item.
    const item = await items.readStoredItem(knownItem.id);
    if (!item) return items.deleteItem(knownItem).then(onItemsChanged);

    try {
      const { remainingItem, storedRecord } = await runStep(
        { ...dependencies, onUploadProgress },
        item,
      );
      if (storedRecord) onRecordStored(storedRecord, item);
      await (remainingItem ? updateItem(remainingItem) : items.deleteItem(item));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      await handleApiError(item, error);
    } finally {
      if (needsUpload(item)) uploadProgress.setState(null);
    }
  };

  // Uploads have a worker of their own, so a slow or rate-limited photo never delays a check-in.
  const workers = [false, true].map((handlesUploads) =>
    createWorker(async () => {
      const item = items
        .getState()
        .find((other) => !other.refusal && needsUpload(other) === handlesUploads);
      if (!item) return false;
      await runExclusively(keyPrefix + item.id, () => advanceItem(item));
      resume();
      return true;
    }),
  );

  const resume = (): void => {
    for (const worker of workers) worker.wake();
  };

  return {
    getState: items.getState,
    subscribe: items.subscribe,
    uploadProgress,
    resume,
    /** Adds a new item, or retries a refused one. Resolves once it is durable. */
    enqueue: async (item: QueueItem) => {
      await items.saveItem({ ...item, refusal: null });
      onItemsChanged();
      resume();
    },
    discard: (item: QueueItem) => items.deleteItem(item).then(onItemsChanged),
    stop: () => {
      for (const worker of workers) worker.stop();
    },
  };
};

export type Queue = Awaited<ReturnType<typeof loadQueue>>;
