import type { CheckIn } from "@bothways/core/contract/checkIns";
import type { Message } from "@bothways/core/contract/messages";

import { hasErrorCode, isRefusal } from "@/lib/errors";
import { createStore } from "@/lib/stores/store";

import { loadDeletions } from "./deletions";
import { isUnconfirmedCheckIn, needsUpload, type QueueItem } from "./item";
import { type ItemStoreDependencies, loadItemStore } from "./itemStore";
import { runStep, type StepDependencies } from "./runStep";
import { createWorker } from "./worker";

type QueueDependencies = ItemStoreDependencies &
  Omit<StepDependencies, "onUploadProgress"> & {
    runExclusively: (lockName: string, task: () => Promise<void>) => Promise<void>;
    /** Awaited before the record's item changes, so that screens always show one of the two. */
    cacheRecord: (record: CheckIn | Message) => Promise<void>;
  };

/** Loads one user's durable queue of check-ins and messages. It starts sending at the first `resume`. */
export const loadQueue = async (dependencies: QueueDependencies) => {
  const { keyPrefix, runExclusively, cacheRecord, refetchRecords } = dependencies;
  const [items, deletions] = await Promise.all([
    loadItemStore({ ...dependencies, keyPrefix: `${keyPrefix}queue/` }),
    loadDeletions({ ...dependencies, keyPrefix: `${keyPrefix}deletions/` }),
  ]);
  const uploadProgress = createStore<{ itemId: string; fraction: number } | null>(null);
  const stepDependencies: StepDependencies = {
    ...dependencies,
    onUploadProgress: (itemId, fraction) => uploadProgress.setState({ itemId, fraction }),
  };

  const handleStepError = async (item: QueueItem, error: unknown) => {
    if (hasErrorCode(error, "mediaNotFound"))
      return items.saveProgress({ ...item, mediaKey: null });
    if (isRefusal(error))
      return items.saveProgress({ ...item, refusal: { code: error.code, message: error.message } });
    // The item itself may be the cause of these failures, and it must not block the others.
    if (needsUpload(item) || hasErrorCode(error, "internal")) items.moveToEnd(item.id);
    throw error;
  };

  const advanceItem = async (id: string) => {
    const item = await items.confirmItem(id);
    if (!item) return;

    try {
      const { remainingItem, storedRecord } = await runStep(stepDependencies, item);
      const isDiscarded = !items.findItem((other) => other.id === id);
      if (isDiscarded) return;
      if (storedRecord) await cacheRecord(storedRecord);
      await (remainingItem ? items.saveProgress(remainingItem) : items.deleteItem(item));
    } catch (error) {
      await handleStepError(item, error);
    } finally {
      if (needsUpload(item)) uploadProgress.setState(null);
    }
  };

  /** Runs one step of the first item that does, or does not, need an upload. False if there is none. */
  const advanceNextItem = async ({ isUpload }: { isUpload: boolean }): Promise<boolean> => {
    const id = items.findItem((item) => !item.refusal && needsUpload(item) === isUpload)?.id;
    if (id === undefined) return false;
    await runExclusively(keyPrefix + id, () => advanceItem(id));
    const remainingItem = items.findItem((item) => item.id === id);
    if (remainingItem) wakeWorker(remainingItem);
    return true;
  };

  const sendNextDeletion = async () => {
    const id = deletions.getNextId();
    if (id === undefined) return false;
    await runExclusively(keyPrefix + id, () => deletions.sendDeletion(id));
    void refetchRecords();
    return true;
  };

  // Uploads have a worker of their own, so a slow or rate-limited photo never delays a check-in.
  const uploadWorker = createWorker(() => advanceNextItem({ isUpload: true }));
  const recordWorker = createWorker(
    async () => (await advanceNextItem({ isUpload: false })) || sendNextDeletion(),
  );
  const wakeWorker = (item: QueueItem) => (needsUpload(item) ? uploadWorker : recordWorker).wake();

  return {
    getState: items.getState,
    subscribe: items.subscribe,
    applyExternalWrite: items.applyExternalWrite,
    deleteUnusedImage: items.deleteUnusedImage,
    uploadProgress,
    /** Adds a new item, or retries a refused one. Resolves once it is durable. */
    enqueue: async (item: QueueItem) => {
      await items.saveItem({ ...item, refusal: null });
      wakeWorker(item);
    },
    discard: async (item: QueueItem) => {
      if (isUnconfirmedCheckIn(item)) await deletions.addDeletion(item.id);
      await items.deleteItem(item);
      recordWorker.wake();
    },
    resume: () => {
      recordWorker.wake();
      uploadWorker.wake();
    },
    stop: () => {
      recordWorker.stop();
      uploadWorker.stop();
    },
  };
};

export type Queue = Awaited<ReturnType<typeof loadQueue>>;
