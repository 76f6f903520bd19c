import { notifyManager } from "@tanstack/react-query";
import { z } from "zod";

import { ignoreError, ignoreRefusal, isRefusal } from "@/lib/errors";
import type { KeyValueStorage } from "@/lib/stores/keyValueStorage";
import { loadPersistedStore } from "@/lib/stores/persistedStore";

import type { ApiClient } from "./api/client";
import type { Cache } from "./cache/cache";

const localSessionSchema = z.object({ id: z.string(), goalId: z.string(), startedAt: z.string() });

const liveTimerSchema = z.object({
  /** A session that the server has not confirmed. Offline, it stays a timer on this phone alone. */
  localSession: localSessionSchema.nullable().default(null),
  /** Sessions that the user has ended and that the server may still show as live. */
  endedIds: z.array(z.string()).default([]),
});

type LiveTimerDependencies = {
  storage: KeyValueStorage;
  key: string;
  api: ApiClient;
  cache: Cache;
};

/** Screens learn of a cache change one task late. Changing this store sooner would make the timer flicker. */
const waitForCacheObservers = () => new Promise<void>((resolve) => notifyManager.schedule(resolve));

/** The user's own "doing it now" timer. A start is sent once, so the partner never gets a late notice. */
export const loadLiveTimer = async ({ storage, key, api, cache }: LiveTimerDependencies) => {
  const { getState, subscribe, update } = await loadPersistedStore({
    storage,
    key,
    schema: liveTimerSchema,
  });
  let startRequest: Promise<unknown> = Promise.resolve();

  const sendStart = async ({ id, goalId }: z.infer<typeof localSessionSchema>) => {
    const isRunning = () => getState().localSession?.id === id;
    const clearLocalSession = () => isRunning() && update({ localSession: null });
    try {
      await sendEndedSessions();
      if (!isRunning()) return;
      const session = await api.request("startLiveSession", { body: { id, goalId } });
      cache.scheduleRefresh(["liveSessions"]);
      cache.updateHome((home) => ({ ...home, liveSessions: [session, ...home.liveSessions] }));
      await waitForCacheObservers();
      await clearLocalSession();
    } catch (error) {
      if (!isRefusal(error)) return;
      await clearLocalSession();
      throw error;
    }
  };

  const sendEndedSessions = async () => {
    for (const id of getState().endedIds) {
      // The server refuses the id of a timer that only ever ran on this phone.
      await api.request("finishLiveSession", { params: { id } }).catch(ignoreRefusal);
      cache.scheduleRefresh(["liveSessions"]);
      cache.updateHome((home) => ({
        ...home,
        liveSessions: home.liveSessions.filter((session) => session.id !== id),
      }));
      await waitForCacheObservers();
      await update({ endedIds: getState().endedIds.filter((endedId) => endedId !== id) });
    }
  };

  /** Tells the server about ended sessions. On failure they stay in `endedIds` for the next call. */
  const retryEndedSessions = () => void startRequest.then(sendEndedSessions).catch(ignoreError);

  return {
    getState,
    subscribe,
    retryEndedSessions,
    /** Starts the timer at once. Rejects, and stops it again, only if the server refuses. */
    start: (localSession: z.infer<typeof localSessionSchema>) => {
      void update({ localSession });
      const request = startRequest.then(() => sendStart(localSession));
      startRequest = request.catch(ignoreError);
      return request;
    },
    end: (id: string) => {
      void update({ localSession: null, endedIds: [...getState().endedIds, id] });
      retryEndedSessions();
    },
  };
};
