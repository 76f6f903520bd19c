import { millisecondsInMinute } from "date-fns/constants";
import { z } from "zod";

import type { KeyValueStorage } from "./stores/keyValueStorage";
import { loadPersistedStore } from "./stores/persistedStore";
import { createStore } from "./stores/store";

const offsetSchema = z.object({ offsetMs: z.number().default(0) });

type ServerTimeSample = { serverTime: string; requestedAtMs: number; receivedAtMs: number };

/** The phone's clock, corrected by its last known offset from the server. Its store ticks each minute. */
export const loadClock = async (storage: KeyValueStorage) => {
  const offset = await loadPersistedStore({ storage, key: "clock", schema: offsetSchema });
  const getNow = () => new Date(Date.now() + offset.getState().offsetMs);
  const { getState, setState, subscribe } = createStore(getNow());
  let timer: ReturnType<typeof setTimeout> | undefined;

  const startTicking = () => {
    const now = getNow();
    setState(now);
    clearTimeout(timer);
    timer = setTimeout(startTicking, millisecondsInMinute - (now.getTime() % millisecondsInMinute));
  };

  return {
    getState,
    subscribe,
    getNow,
    startTicking,
    stopTicking: () => clearTimeout(timer),
    /** The server read its clock at some point during the request; the offset moves only as far as that requires. */
    syncWithServer: ({ serverTime, requestedAtMs, receivedAtMs }: ServerTimeSample) => {
      const serverTimeMs = Date.parse(serverTime);
      const currentOffsetMs = offset.getState().offsetMs;
      const offsetMs = Math.min(
        Math.max(currentOffsetMs, serverTimeMs - receivedAtMs),
        serverTimeMs - requestedAtMs,
      );
      if (offsetMs === currentOffsetMs) return;
      void offset.update({ offsetMs });
      startTicking();
    },
  };
};

export type Clock = Awaited<ReturnType<typeof loadClock>>;
