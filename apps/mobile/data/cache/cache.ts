import type { ChangeTopic } from "@bothways/core/contract/events";
import type { Home } from "@bothways/core/contract/home";
import { ApiError, ERRORS } from "@bothways/core/errors";
import { type Query, QueryClient } from "@tanstack/react-query";

import { ConnectionError } from "@/lib/errors";

import { isOnScreen, trimPages } from "./pages";
import { HOME_QUERY_KEY, ROUTES_BY_TOPIC } from "./queryKeys";

const MIN_DEBOUNCE_MS = 30;
const MAX_DEBOUNCE_MS = 1000;
const MAX_QUERY_RETRIES = 2;

const isTemporaryServerError = (error: unknown) =>
  error instanceof ApiError && ERRORS[error.code].disposition === "retry";

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      // With `networkMode: "always"`, a request made offline fails and says so, where the default waits silently.
      mutations: { networkMode: "always" },
      queries: {
        networkMode: "always",
        gcTime: Infinity,
        // The connection refreshes on foreground and on reconnect, and change events cover the time between.
        refetchOnWindowFocus: false,
        retry: (failureCount, error) =>
          failureCount < MAX_QUERY_RETRIES && isTemporaryServerError(error),
      },
    },
  });

/** One user's copy of the server's data. */
export const createCache = () => {
  const queryClient = createQueryClient();
  const scheduledTopics = new Set<ChangeTopic>();
  let refreshTimer: ReturnType<typeof setTimeout> | undefined;
  let debounceMs = MIN_DEBOUNCE_MS;
  let runningRefreshCount = 0;
  const idleCallbacks: (() => void)[] = [];

  const filterByTopics = (topics: ChangeTopic[]) => {
    const routeNames = new Set<unknown>([
      HOME_QUERY_KEY[0],
      ...topics.flatMap((topic) => ROUTES_BY_TOPIC[topic]),
    ]);
    return { predicate: (query: Query) => routeNames.has(query.queryKey[0]) };
  };

  /** Refetches what `topics` affect, or everything. Requests in flight may predate the change and are dropped. */
  const refresh = async (topics?: ChangeTopic[]) => {
    const filter = topics && filterByTopics(topics);
    runningRefreshCount += 1;
    await queryClient.cancelQueries(filter);
    // A list refetches every page that it holds, so one that is off screen keeps only its newest.
    for (const query of queryClient.getQueryCache().findAll(filter)) {
      const trimmedData = trimPages(query.state.data);
      if (trimmedData !== query.state.data && !isOnScreen(query))
        queryClient.setQueryData(query.queryKey, trimmedData);
    }
    await queryClient.invalidateQueries(filter);
    runningRefreshCount -= 1;
    if (runningRefreshCount > 0 || refreshTimer !== undefined) return;
    debounceMs = MIN_DEBOUNCE_MS;
    for (const callback of idleCallbacks.splice(0)) callback();
  };

  /** `refresh`, but a burst of calls, such as a draining queue makes, causes one refetch. */
  const scheduleRefresh = (topics: ChangeTopic[]) => {
    // Cancelling a refetch shows that the burst's calls are further apart than the debounce.
    if (runningRefreshCount > 0) debounceMs = Math.min(debounceMs * 2, MAX_DEBOUNCE_MS);
    void queryClient.cancelQueries(filterByTopics(topics));
    for (const topic of topics) scheduledTopics.add(topic);
    clearTimeout(refreshTimer);
    refreshTimer = setTimeout(() => {
      refreshTimer = undefined;
      void refresh([...scheduledTopics]);
      scheduledTopics.clear();
    }, debounceMs);
  };

  const updateHome = (update: (home: Home) => Home) => {
    queryClient.setQueryData<Home>(HOME_QUERY_KEY, (home) => home && update(home));
  };

  return {
    queryClient,
    refresh,
    scheduleRefresh,
    updateHome,
    /** `scheduleRefresh`, resolving once that refresh and any that superseded it have finished. */
    refreshAndWait: (topics: ChangeTopic[]) => {
      scheduleRefresh(topics);
      return new Promise<void>((resolve) => idleCallbacks.push(resolve));
    },
    /** Refetches the observed queries whose latest fetch failed for a reason that may have passed. */
    refetchFailedQueries: () => {
      const predicate = ({ state: { error } }: Query) =>
        error instanceof ConnectionError || isTemporaryServerError(error);
      return queryClient.refetchQueries({ type: "active", fetchStatus: "idle", predicate });
    },
    isFetchingHome: () => queryClient.isFetching({ queryKey: HOME_QUERY_KEY }) > 0,
  };
};

export type Cache = ReturnType<typeof createCache>;
