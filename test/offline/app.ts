import { once } from "node:events";

import { loadAccount } from "@bothways/mobile/data/account";
import { getHomeOptions, getListOptions } from "@bothways/mobile/data/cache/queryOptions";
import { overlayCheckIns, overlayHome } from "@bothways/mobile/data/queue/overlay";
import type { Services } from "@bothways/mobile/data/services";
import { loadClock } from "@bothways/mobile/lib/clock";
import { loadSession } from "@bothways/mobile/lib/session";
import { createStore } from "@bothways/mobile/lib/stores/store";
import { InfiniteQueryObserver, QueryObserver } from "@tanstack/react-query";

type AppOptions = Pick<Services, "apiUrl" | "platform" | "storage"> & {
  user: { id: string; token: string };
  /** Aborted when the app is killed, after which none of its disk operations completes. */
  lifetime: AbortController;
  loadsHistory: boolean;
};

/** Runs the app's data layer without React, signed in as `user`, with Us and History observing it. */
export const startApp = async ({ user, lifetime, loadsHistory, ...services }: AppOptions) => {
  const { platform, storage } = services;
  const credentials = { userId: user.id, token: user.token };
  const revokeToken = async () => {};
  const session = await loadSession({ ...platform, storage, secureStorage: storage, revokeToken });
  if (session.getState()?.token !== user.token) await session.signIn(credentials);
  const clock = await loadClock(storage);
  const stores = { isOnline: createStore(true), signInLinkToken: createStore(null) };
  const account = await loadAccount({ ...services, ...stores, session, clock }, credentials);

  const { queue, cache } = account;
  const homeOptions = getHomeOptions(account.fetchHome);
  const historyOptions = getListOptions(account.api, "listCheckIns", { query: {} });
  const observers = [
    new QueryObserver(cache.queryClient, { ...homeOptions, retry: false }),
    new InfiniteQueryObserver(cache.queryClient, {
      ...historyOptions,
      retry: false,
      enabled: loadsHistory,
    }),
  ];
  for (const observer of observers) observer.subscribe(() => {});

  const getHome = () => {
    const home = cache.queryClient.getQueryData(homeOptions.queryKey);
    return home && overlayHome(home, queue.getState());
  };

  return {
    ...account,
    session,
    getHome,
    /** The first week of the user's goal, as Us shows it. */
    getWeek: () => getHome()?.goals.find(({ ownerId }) => ownerId === user.id)?.weeks[0],
    listHistory: () => {
      const data = cache.queryClient.getQueryData(historyOptions.queryKey);
      const checkIns = data?.pages.flatMap((page) => page.items);
      return overlayCheckIns(checkIns, queue.getState(), user.id) ?? [];
    },
    killed: once(lifetime.signal, "abort"),
    isKilled: () => lifetime.signal.aborted,
    kill: () => {
      lifetime.abort();
      queue.stop();
      clock.stopTicking();
      for (const observer of observers) observer.destroy();
    },
  };
};

export type App = Awaited<ReturnType<typeof startApp>>;
