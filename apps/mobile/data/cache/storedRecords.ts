// Puts the result of a write into the cached data at once, so no screen waits for the refetch.
import type { CheckIn } from "@bothways/core/contract/checkIns";
import type { Message } from "@bothways/core/contract/messages";
import type { QueryKey } from "@tanstack/react-query";

import { addToWeekCounts, mergeNewestFirst } from "../queue/overlay";
import type { Cache } from "./cache";
import { type ListData, mapPageItems } from "./pages";
import { getQueryKey } from "./queryKeys";

// A long backlog would otherwise grow the first page without bound. The refetch restores what is cut off.
const MAX_FIRST_PAGE_LENGTH = 100;

const addToList = <Item extends CheckIn | Message>(
  { queryClient }: Cache,
  queryKey: QueryKey,
  record: Item,
) => {
  queryClient.setQueryData<ListData<Item>>(queryKey, (data) =>
    mapPageItems(data, (items, pageIndex) =>
      pageIndex === 0
        ? mergeNewestFirst(items, [record]).slice(0, MAX_FIRST_PAGE_LENGTH)
        : items.filter(({ id }) => id !== record.id),
    ),
  );
};

const updateCheckInLists = ({ queryClient }: Cache, update: (checkIns: CheckIn[]) => CheckIn[]) => {
  queryClient.setQueriesData<ListData<CheckIn>>({ queryKey: ["listCheckIns"] }, (data) =>
    mapPageItems(data, update),
  );
};

export const removeCachedCheckIn = (cache: Cache, id: string) =>
  updateCheckInLists(cache, (checkIns) => checkIns.filter((checkIn) => checkIn.id !== id));

export const updateCachedCheckIn = (cache: Cache, id: string, changes: Partial<CheckIn>) => {
  const applyChanges = (checkIn: CheckIn) =>
    checkIn.id === id ? { ...checkIn, ...changes } : checkIn;
  updateCheckInLists(cache, (checkIns) => checkIns.map(applyChanges));
  cache.queryClient.setQueryData<CheckIn>(
    getQueryKey("getCheckIn", { params: { id } }),
    (checkIn) => checkIn && applyChanges(checkIn),
  );
  cache.updateHome((home) => ({
    ...home,
    partnerLatestCheckIn: home.partnerLatestCheckIn && applyChanges(home.partnerLatestCheckIn),
  }));
};

const addSentCheckIn = (cache: Cache, checkIn: CheckIn) => {
  cache.scheduleRefresh(["checkIns", "goals"]);
  cache.updateHome((home) => addToWeekCounts(home, [checkIn]));
  addToList(cache, getQueryKey("listCheckIns", { query: {} }), checkIn);
  addToList(cache, getQueryKey("listCheckIns", { query: { userId: checkIn.userId } }), checkIn);
  cache.queryClient.setQueriesData(
    { queryKey: getQueryKey("getCheckIn", { params: { id: checkIn.id } }) },
    checkIn,
  );
};

export const addSentMessage = (cache: Cache, message: Message) => {
  cache.scheduleRefresh(["messages"]);
  addToList(cache, getQueryKey("listMessages", { query: {} }), message);
  if (message.giftId)
    addToList(cache, getQueryKey("listMessages", { query: { giftId: message.giftId } }), message);
  if (message.checkInId) updateCachedCheckIn(cache, message.checkInId, { isCheered: true });
};

/** Caches the server's `record` for an item of the queue. */
export const addSentRecord = (cache: Cache, record: CheckIn | Message) =>
  "goalId" in record ? addSentCheckIn(cache, record) : addSentMessage(cache, record);
