import type { CheckIn } from "@bothways/core/contract/checkIns";
import type { RouteRequest } from "@bothways/core/contract/routes";
import { useIsFocused } from "@react-navigation/native";
import { useDeferredValue, useSyncExternalStore } from "react";

import { hasErrorCode } from "@/lib/errors";
import { useStore } from "@/lib/stores/useStore";

import { getQueryKey } from "../cache/queryKeys";
import { removeCachedCheckIn, updateCachedCheckIn } from "../cache/storedRecords";
import { useAccount } from "../contexts";
import { type CheckInEntry, overlayCheckIns } from "../queue/overlay";
import { useApiList, useApiQuery, useApiWrite } from "./api";

/** The check-ins of `authorId`, or of both partners, with queued ones in place. */
export const useCheckIns = (authorId: string | undefined) => {
  const { queue, userId } = useAccount();
  const queuedItems = useStore(queue, { isSubscribed: useIsFocused() });
  const { items, ...list } = useApiList("listCheckIns", { query: { userId: authorId } });
  const includesOwn = authorId === undefined || authorId === userId;
  const entries = overlayCheckIns(items, includesOwn ? queuedItems : [], userId);
  // A hidden History renders whenever a sheet opens or closes, and its rows must not delay that frame.
  return { ...list, items: useDeferredValue(entries) };
};

export const useCheckIn = (id: string) => {
  const { queue, userId } = useAccount();
  const queued = overlayCheckIns([], useStore(queue), userId)?.find((entry) => entry.id === id);
  const { data, error, refetch } = useApiQuery("getCheckIn", { params: { id } });
  const isDeleted = !queued && hasErrorCode(error, "notFound");
  const checkIn: CheckInEntry | undefined = queued ?? data;
  return { checkIn, isDeleted, error, refetch };
};

/** Returns a function that caches a listed check-in, so that its detail opens at once and offline. */
export const useCacheCheckIn = () => {
  const { queryClient } = useAccount().cache;
  return (entry: CheckInEntry) => {
    if (!entry.queueItem)
      queryClient.setQueryData(getQueryKey("getCheckIn", { params: { id: entry.id } }), entry);
  };
};

export const useIsCheered = ({ id, isCheered }: Pick<CheckIn, "id" | "isCheered">) => {
  const { queue } = useAccount();
  const hasQueuedCheer = () =>
    queue
      .getState()
      .some((item) => item.type === "message" && item.checkInId === id && !item.refusal);
  return useSyncExternalStore(queue.subscribe, hasQueuedCheer) || isCheered;
};

export const useUpdateCheckIn = (id: string) => {
  const { api, cache } = useAccount();
  return async (body: RouteRequest<"updateCheckIn">["body"]) => {
    const checkIn = await api.request("updateCheckIn", { params: { id }, body });
    cache.scheduleRefresh(["checkIns"]);
    updateCachedCheckIn(cache, id, checkIn);
  };
};

export const useDeleteCheckIn = () => {
  const { cache, queue } = useAccount();
  const deleteCheckIn = useApiWrite("deleteCheckIn", ["checkIns", "goals"]);
  return async ({ id, queueItem }: CheckInEntry) => {
    if (queueItem?.type !== "checkIn" || queueItem.isStored)
      await deleteCheckIn({ params: { id } });
    removeCachedCheckIn(cache, id);
    if (queueItem) await queue.discard(queueItem);
  };
};
