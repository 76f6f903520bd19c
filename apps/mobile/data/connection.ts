import { runWhileActive } from "@/lib/appLifecycle";

import type { Account } from "./account";
import { connectLiveUpdates } from "./api/liveUpdates";

const OFFLINE_RETRY_INTERVAL_MS = 10_000;

/** Sends what is waiting and refetches everything. */
export const synchronizeAccount = ({ cache, liveTimer, queue }: Account) => {
  queue.resume();
  liveTimer.resume();
  return cache.refresh();
};

/** A request can fail while the event stream stays open, and no reconnect then repeats it. */
const retryWhileOffline = ({ cache, isOnline, liveTimer }: Account) => {
  if (isOnline.getState()) return;
  liveTimer.resume();
  void cache.refresh();
};

/** Keeps the account in step with the server while the app is in use. Returns the disconnect function. */
export const connectAccount = (account: Account) =>
  runWhileActive(() => {
    void synchronizeAccount(account);
    const retryTimer = setInterval(() => retryWhileOffline(account), OFFLINE_RETRY_INTERVAL_MS);
    const closeStream = connectLiveUpdates({
      api: account.api,
      onOpen: () => void synchronizeAccount(account),
      onChange: account.cache.scheduleRefresh,
      // An ordinary request finds the cause, be it no connection or an expired session.
      onFailure: () => {
        if (account.isOnline.getState()) account.cache.refetchHome();
      },
    });
    return () => {
      clearInterval(retryTimer);
      closeStream();
    };
  });
