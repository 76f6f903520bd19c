import {
  clearDownloadedImages,
  clearTemporaryFiles,
  createImageStore,
  createUploadForm,
} from "@/lib/platform/files";
import { runExclusively } from "@/lib/platform/locks";
import type { Credentials } from "@/lib/session";
import { listKeys } from "@/lib/stores/keyValueStorage";
import { loadPersistedStore } from "@/lib/stores/persistedStore";

import { createApiClient } from "./api/client";
import { createCache } from "./cache/cache";
import { persistCache } from "./cache/persistence";
import { addSentRecord } from "./cache/storedRecords";
import { checkInDraftSchema } from "./checkInDraft";
import { loadLiveTimer } from "./liveTimer";
import { onboardingSchema } from "./onboarding";
import { loadQueue } from "./queue/queue";
import type { Services } from "./services";

/** Loads everything that belongs to one signed-in user. Nothing in it is shared with another user. */
export const loadAccount = async (
  { apiUrl, isOnline, session, storage }: Services,
  { userId, token }: Credentials,
) => {
  const keyPrefix = `user/${userId}/`;
  const imageStore = createImageStore(userId);
  const cache = createCache();
  const api = createApiClient({
    baseUrl: apiUrl,
    token,
    onSignInRequired: () => void session.expireToken(token),
    onReachability: isOnline.setState,
  });

  const [persistence, queue, liveTimer, checkInDraft, onboarding] = await Promise.all([
    persistCache(cache.queryClient, { storage, userId }),
    loadQueue({
      storage,
      keyPrefix: `${keyPrefix}queue/`,
      api,
      imageStore,
      createUploadForm,
      runExclusively,
      onItemsChanged: () => cache.scheduleRefresh(["checkIns", "messages"]),
      onRecordStored: (record, item) => addSentRecord(cache, record, item),
    }),
    loadLiveTimer({ storage, key: `${keyPrefix}liveTimer`, api, cache }),
    loadPersistedStore({ storage, key: `${keyPrefix}checkInDraft`, schema: checkInDraftSchema }),
    loadPersistedStore({ storage, key: `${keyPrefix}onboarding`, schema: onboardingSchema }),
  ]);

  /** Stops all activity when the session ends. What is stored stays, for when the same user signs in again. */
  const close = () => {
    queue.stop();
    persistence.stop();
    unsubscribeFromSession();
  };
  const unsubscribeFromSession = session.subscribe(close);

  /** Deletes the user's queue, cache and files from this phone and ends the session. */
  const signOut = async () => {
    close();
    await persistence.deleteStoredCache();
    await storage.multiRemove(await listKeys(storage, keyPrefix));
    await imageStore.deleteAllImages();
    await clearDownloadedImages();
    clearTemporaryFiles();
    await session.signOut(token);
  };

  return { userId, api, cache, imageStore, queue, liveTimer, checkInDraft, onboarding, signOut };
};

export type Account = Awaited<ReturnType<typeof loadAccount>>;
