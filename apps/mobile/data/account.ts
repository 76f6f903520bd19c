import { z } from "zod";

import { ignoreError } from "@/lib/errors";
import type { Credentials } from "@/lib/session";
import { type KeyValueStorage, listKeys } from "@/lib/stores/keyValueStorage";
import { loadPersistedStore } from "@/lib/stores/persistedStore";

import { createApiClient } from "./api/client";
import { createCache } from "./cache/cache";
import { CACHE_STORAGE_KEY, persistCache } from "./cache/persistence";
import { addSentRecord } from "./cache/storedRecords";
import { loadCheckInDraft } from "./checkInDraft";
import { fetchHome } from "./fetchHome";
import { loadLiveTimer } from "./liveTimer";
import { onboardingSchema } from "./onboarding";
import { loadQueue } from "./queue/queue";
import type { Services } from "./services";

const purchasesSchema = z.object({ hasSentReceipt: z.boolean().default(false) });

/** Loads everything that belongs to one signed-in user. Nothing in it is shared with another user. */
export const loadAccount = async (services: Services, { userId, token }: Credentials) => {
  const { apiUrl, clock, isOnline, platform, session } = services;
  const keyPrefix = `user/${userId}/`;
  const imageStore = platform.createImageStore(userId);
  const cache = createCache();
  const api = createApiClient({
    baseUrl: apiUrl,
    token,
    // If the keychain is locked, the stored token stays and gets another 401 after a restart.
    onSignInRequired: () => void session.expireToken(token).catch(ignoreError),
    onReachability: isOnline.setState,
  });

  // A reply that outlives the session must neither write back what sign-out has deleted, nor remove an
  // item whose record can no longer be cached.
  let isClosed = false;
  const getOpenStorage = () => {
    if (isClosed) throw new Error("The account is closed");
    return services.storage;
  };
  const storage: KeyValueStorage = {
    ...services.storage,
    setItem: async (key, value) => getOpenStorage().setItem(key, value),
    removeItem: async (key) => getOpenStorage().removeItem(key),
  };

  const persistence = await persistCache(cache.queryClient, { storage, userId });
  const queue = await loadQueue({
    ...platform,
    storage,
    keyPrefix,
    api,
    imageStore,
    // The reply to a home request made before the item existed could count it without naming it.
    onItemAdded: () => {
      if (cache.isFetchingHome()) cache.scheduleRefresh([]);
    },
    refetchRecords: () => cache.refreshAndWait(["checkIns", "goals", "messages"]),
    cacheRecord: (record) => {
      addSentRecord(cache, record);
      return persistence.flush();
    },
  });
  const [liveTimer, checkInDraft, onboarding, purchases] = await Promise.all([
    loadLiveTimer({ storage, key: `${keyPrefix}liveTimer`, api, cache }),
    loadCheckInDraft({ storage, key: `${keyPrefix}checkInDraft`, imageStore, queue }),
    loadPersistedStore({ storage, key: `${keyPrefix}onboarding`, schema: onboardingSchema }),
    loadPersistedStore({ storage, key: `${keyPrefix}purchases`, schema: purchasesSchema }),
  ]);

  /** Stops all activity when the session ends. What is stored stays, for when the same user signs in again. */
  const closeAccount = () => {
    isClosed = true;
    queue.stop();
    persistence.stop();
    unsubscribeFromSession();
    unsubscribeFromWrites();
  };
  const unsubscribeFromSession = session.subscribe(closeAccount);
  const unsubscribeFromWrites = platform.subscribeToExternalWrites(queue.applyExternalWrite);

  const deleteStoredValues = async () =>
    storage.multiRemove([CACHE_STORAGE_KEY, ...(await listKeys(storage, keyPrefix))]);

  /** Deletes the user's files, queue and cache, and ends the session. No failed step skips a later one. */
  const signOut = () => {
    closeAccount();
    // A link opened while signed in would otherwise be used as soon as Welcome appears.
    services.signInLinkToken.setState(null);
    return imageStore
      .deleteAllImages()
      .finally(platform.clearCachedFiles)
      .finally(deleteStoredValues)
      .finally(() => session.signOut(token));
  };

  const deleteAccount = async () => {
    // If the reply is lost, the 401 that follows is the only sign that the account is gone.
    const unsubscribe = session.subscribe(() => {
      unsubscribe();
      signOut().catch(ignoreError);
    });
    await api.request("deleteMe", {});
    unsubscribe();
    await signOut();
  };

  return {
    userId,
    api,
    cache,
    isOnline,
    imageStore,
    queue,
    liveTimer,
    checkInDraft,
    onboarding,
    purchases,
    signOut,
    deleteAccount,
    fetchHome: (signal?: AbortSignal) =>
      fetchHome({ ...platform, api, cache, clock, queue }, signal),
  };
};

export type Account = Awaited<ReturnType<typeof loadAccount>>;
