import { runWhileActive } from "@/lib/appLifecycle";

import type { Account } from "./account";
import { connectLiveUpdates } from "./api/liveUpdates";

const RETRY_INTERVAL_MS = 10_000;

/** Sends what is waiting and refetches everything. */
export const synchronizeAccount = ({ cache, liveTimer, queue }: Account) => {
  queue.resume();
  liveTimer.retryEndedSessions();
  return cache.refresh();
};

/** A request can fail while the event stream stays open, and no reconnect then repeats it. */
const retryFailedRequests = ({ cache, isOnline, liveTimer }: Account) => {
  liveTimer.retryEndedSessions();
  if (isOnline.getState()) void cache.refetchFailedQueries();
  else if (!cache.isFetchingHome()) void cache.refresh();
};

/** An ordinary request finds out why the event stream failed, be it no connection or an expired session. */
const checkConnection = ({ cache, isOnline }: Account) => {
  if (isOnline.getState() && !cache.isFetchingHome()) void cache.refresh([]);
};

/** Keeps the account synchronized with the server while the app is in use. Returns the disconnect function. */
export const connectAccount = (account: Account) =>
  runWhileActive(() => {
    void synchronizeAccount(account);
    const retryTimer = setInterval(() => retryFailedRequests(account), RETRY_INTERVAL_MS);
    const closeStream = connectLiveUpdates({
      api: account.api,
      onOpen: () => void synchronizeAccount(account),
      onChange: account.cache.scheduleRefresh,
      onFailure: () => checkConnection(account),
    });
    return () => {
      clearInterval(retryTimer);
      closeStream();
    };
  });
