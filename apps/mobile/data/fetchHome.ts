import { type Home, MAX_PENDING_CHECK_IN_IDS } from "@bothways/core/contract/home";

import type { Clock } from "@/lib/clock";
import { ignoreError } from "@/lib/errors";

import type { ApiClient } from "./api/client";
import type { Cache } from "./cache/cache";
import { HOME_QUERY_KEY } from "./cache/queryKeys";
import { isUnconfirmedCheckIn } from "./queue/item";
import type { Queue } from "./queue/queue";

type HomeDependencies = {
  api: ApiClient;
  cache: Cache;
  clock: Clock;
  queue: Queue;
  clearCachedFiles: () => Promise<void>;
};

/** The ids of the queued check-ins, starting with those that will be sent next. */
const listQueuedCheckInIds = (queue: Queue) => {
  const checkIns = queue.getState().filter((item) => item.type === "checkIn");
  return [...new Set([...checkIns.filter(isUnconfirmedCheckIn), ...checkIns])].map(({ id }) => id);
};

/** The reply says which of `checkInIds` it has counted, so one whose own reply was lost counts once. */
const requestHome = async (
  dependencies: HomeDependencies,
  checkInIds: string[],
  signal?: AbortSignal,
): Promise<Home> => {
  // Ids past the limit are looked up first. Sending reaches them only after it has cancelled this fetch.
  const excessIds = checkInIds.slice(MAX_PENDING_CHECK_IN_IDS);
  const excessReply =
    excessIds.length > 0 ? await requestHome(dependencies, excessIds, signal) : null;

  const pendingCheckInIds = checkInIds.slice(0, MAX_PENDING_CHECK_IN_IDS).join(",") || undefined;
  const requestedAtMs = Date.now();
  const home = await dependencies.api.request("getHome", { query: { pendingCheckInIds } }, signal);
  const { serverTime, storedCheckInIds } = home;
  dependencies.clock.syncWithServer({ serverTime, requestedAtMs, receivedAtMs: Date.now() });
  return {
    ...home,
    storedCheckInIds: storedCheckInIds.concat(excessReply?.storedCheckInIds ?? []),
  };
};

/** Fetches the home data, sets the clock by it, and drops what was cached about a former partner. */
export const fetchHome = async (dependencies: HomeDependencies, signal?: AbortSignal) => {
  const { cache, queue, clearCachedFiles } = dependencies;
  const home = await requestHome(dependencies, listQueuedCheckInIds(queue), signal);

  const previous = cache.queryClient.getQueryData<Home>(HOME_QUERY_KEY);
  if (
    previous &&
    (previous.partner?.id !== home.partner?.id || previous.couple?.id !== home.couple?.id)
  ) {
    void cache.queryClient.resetQueries({
      predicate: ({ queryKey }) => queryKey[0] !== HOME_QUERY_KEY[0],
    });
    // A file that cannot be deleted must not keep the former partner on screen.
    if (previous.partner) await clearCachedFiles().catch(ignoreError);
  }
  return home;
};
