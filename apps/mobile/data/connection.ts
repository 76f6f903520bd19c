import { runWhileActive } from "@/lib/appLifecycle";

import type { Account } from "./account";
import { connectLiveUpdates } from "./api/liveUpdates";

/** Sends what is waiting and refetches everything. */
export const synchronizeAccount = ({ cache, liveTimer, queue }: Account) => {
  queue.resume();
  liveTimer.resume();
  return cache.refresh();
};

/** Keeps the account in step with the server while the app is in use. Returns the disconnect function. */
export const connectAccount = (account: Account) =>
  runWhileActive(() => {
    void synchronizeAccount(account);
    return connectLiveUpdates({
      api: account.api,
      onResync: () => void synchronizeAccount(account),
      onChange: account.cache.scheduleRefresh,
    });
  });
