import { type Home, MAX_PENDING_CHECK_IN_IDS } from "@bothways/core/contract/home";

import type { Clock } from "@/lib/clock";
import { clearDownloadedImages, clearTemporaryFiles } from "@/lib/platform/files";

import type { Account } from "./account";
import { HOME_QUERY_KEY } from "./cache/queryKeys";
import { isUnconfirmedCheckIn } from "./queue/item";

/** Fetches the home data, sets the clock by it, and drops what was cached about a former partner. */
export const fetchHome = async ({ api, cache: { queryClient }, queue }: Account, clock: Clock) => {
  // The reply says which of these it has counted, so one whose own reply was lost is not counted twice.
  const pendingIds = queue
    .getState()
    .filter(isUnconfirmedCheckIn)
    .slice(0, MAX_PENDING_CHECK_IN_IDS)
    .map(({ id }) => id);
  const requestedAtMs = Date.now();
  const home = await api.request("getHome", {
    query: { pendingCheckInIds: pendingIds.join(",") || undefined },
  });
  clock.syncWithServer({ serverTime: home.serverTime, requestedAtMs, receivedAtMs: Date.now() });

  const previous = queryClient.getQueryData<Home>(HOME_QUERY_KEY);
  if (
    previous &&
    (previous.partner?.id !== home.partner?.id || previous.couple?.id !== home.couple?.id)
  ) {
    void queryClient.resetQueries({
      predicate: ({ queryKey }) => queryKey[0] !== HOME_QUERY_KEY[0],
    });
    if (previous.partner) {
      clearTemporaryFiles();
      await clearDownloadedImages();
    }
  }
  return home;
};
