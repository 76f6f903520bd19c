import type { ChangeTopic } from "@bothways/core/contract/events";
import type { RouteName, RouteRequest, RouteResponse } from "@bothways/core/contract/routes";
import { useIsFocused } from "@react-navigation/native";
import { infiniteQueryOptions, useInfiniteQuery, useQuery } from "@tanstack/react-query";

import type { ApiClient } from "../api/client";
import { ON_SCREEN_META } from "../cache/pages";
import { getQueryKey } from "../cache/queryKeys";
import { useAccount, useServices } from "../contexts";

// Change events invalidate a list. Its age matters only for its image URLs, which expire within an hour.
const LIST_STALE_TIME_MS = 10 * 60_000;

/** Reads a route. A screen that is not in front keeps its data and refetches when it returns. */
export const useApiQuery = <Name extends RouteName>(name: Name, request: RouteRequest<Name>) => {
  const { api } = useAccount();
  return useQuery({
    queryKey: getQueryKey(name, request),
    queryFn: () => api.request(name, request),
    subscribed: useIsFocused(),
  });
};

type ListRouteName = Extract<RouteName, `list${string}`>;

type ListItem<Name extends ListRouteName> =
  RouteResponse<Name> extends { items: (infer Item)[] } ? Item : never;

type ListPage<Name extends ListRouteName> = { items: ListItem<Name>[]; nextCursor: string | null };

const getListOptions = <Name extends ListRouteName>(
  api: ApiClient,
  name: Name,
  request: RouteRequest<Name> & { query: object },
) =>
  infiniteQueryOptions({
    queryKey: getQueryKey(name, request),
    queryFn: ({ pageParam: cursor }) =>
      api.request(name, { ...request, query: { ...request.query, cursor } }) as Promise<
        ListPage<Name>
      >,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: LIST_STALE_TIME_MS,
  });

/** Reads a paged route. `items` is undefined until the first page has loaded. */
export const useApiList = <Name extends ListRouteName>(
  name: Name,
  request: RouteRequest<Name> & { query: object },
) => {
  const options = getListOptions(useAccount().api, name, request);
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    ...options,
    meta: ON_SCREEN_META,
    subscribed: useIsFocused(),
  });
  const items = data?.pages.flatMap((page) => page.items);
  return {
    items,
    error,
    refetch,
    hasNextPage,
    loadMore: () => void fetchNextPage({ cancelRefetch: false }),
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
    ...getListOptions(api, "listRecaps", { query: {} }),
    notifyOnChangeProps: [],
  });
};
