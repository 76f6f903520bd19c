import type { ChangeTopic } from "@bothways/core/contract/events";
import type { RouteName, RouteRequest } from "@bothways/core/contract/routes";
import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { ON_SCREEN_META } from "../cache/pages";
import { getQueryKey } from "../cache/queryKeys";
import { getListOptions, type ListRouteName } from "../cache/queryOptions";
import { useAccount, useServices } from "../contexts";

/** Reads a route. A screen that is not in front keeps its data and refetches when it returns. */
export const useApiQuery = <Name extends RouteName>(name: Name, request: RouteRequest<Name>) => {
  const { api } = useAccount();
  return useQuery({
    queryKey: getQueryKey(name, request),
    queryFn: () => api.request(name, request),
    subscribed: useIsFocused(),
  });
};

/** Reads a paged route. `items` is undefined until the first page has loaded. */
export const useApiList = <Name extends ListRouteName>(
  name: Name,
  request: RouteRequest<Name> & { query: object },
) => {
  const options = getListOptions(useAccount().api, name, request);
  const isFocused = useIsFocused();
  const { data, error, refetch, isFetching, hasNextPage, fetchNextPage } = useInfiniteQuery({
    ...options,
    meta: ON_SCREEN_META,
    subscribed: isFocused,
  });

  // A list asks for its next page once, and a refetch can absorb or cancel that request.
  const nextCursor = data?.pages.at(-1)?.nextCursor;
  const [requestedCursor, setRequestedCursor] = useState<typeof nextCursor>();
  const isPageMissing = hasNextPage && nextCursor === requestedCursor && !isFetching && !error;
  useEffect(() => {
    if (isFocused && isPageMissing) void fetchNextPage({ cancelRefetch: false });
  }, [fetchNextPage, isFocused, isPageMissing]);

  const items = data?.pages.flatMap((page) => page.items);
  return {
    items,
    error,
    refetch,
    hasNextPage,
    loadMore: () => {
      setRequestedCursor(nextCursor);
      void fetchNextPage({ cancelRefetch: false });
    },
  };
};

/**
 * Returns a function that makes a write and resolves once the home data reflects it, so that the next
 * screen is never drawn from the state before the write. The rest of `topics` refreshes afterwards.
 */
export const useApiWrite = <Name extends RouteName>(name: Name, topics: ChangeTopic[]) => {
  const account = useAccount();
  return async (request: RouteRequest<Name>) => {
    const response = await account.api.request(name, request);
    const queuedItems = account.queue.getState();
    // Fetched outside the query, which this write's own change event would cancel.
    const home = await account.fetchHome().catch(() => null);
    account.cache.scheduleRefresh(topics);
    if (home && queuedItems === account.queue.getState()) account.cache.updateHome(() => home);
    return response;
  };
};

export const useClientConfig = () => {
  const { publicApi } = useServices();
  return useQuery({
    queryKey: getQueryKey("getClientConfig", {}),
    queryFn: () => publicApi.request("getClientConfig", {}),
  });
};

/** Keeps History, Messages and Recaps fetched before they are opened, so that they open at once and offline. */
export const usePrefetchLists = () => {
  const { api } = useAccount();
  useInfiniteQuery({
    ...getListOptions(api, "listCheckIns", { query: {} }),
    notifyOnChangeProps: [],
  });
  useInfiniteQuery({
    ...getListOptions(api, "listMessages", { query: {} }),
    notifyOnChangeProps: [],
  });
  useInfiniteQuery({
    ...getListOptions(api, "listRecapSummaries", { query: {} }),
    notifyOnChangeProps: [],
  });
};
