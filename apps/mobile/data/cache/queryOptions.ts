import type { Home } from "@bothways/core/contract/home";
import type { RouteName, RouteRequest, RouteResponse } from "@bothways/core/contract/routes";
import { infiniteQueryOptions, queryOptions } from "@tanstack/react-query";

import type { ApiClient } from "../api/client";
import { getQueryKey, HOME_QUERY_KEY } from "./queryKeys";

// Change events invalidate a list. Its age matters only for its image URLs, which expire within an hour.
const LIST_STALE_TIME_MS = 10 * 60_000;

export type ListRouteName = Extract<RouteName, `list${string}`>;

type ListItem<Name extends ListRouteName> =
  RouteResponse<Name> extends { items: (infer Item)[] } ? Item : never;

type ListPage<Name extends ListRouteName> = { items: ListItem<Name>[]; nextCursor: string | null };

export const getHomeOptions = (fetchHome: (signal: AbortSignal) => Promise<Home>) =>
  queryOptions({ queryKey: HOME_QUERY_KEY, queryFn: ({ signal }) => fetchHome(signal) });

export const getListOptions = <Name extends ListRouteName>(
  api: ApiClient,
  name: Name,
  request: RouteRequest<Name> & { query: object },
) =>
  infiniteQueryOptions({
    queryKey: getQueryKey(name, request),
    queryFn: ({ pageParam: cursor, signal }) =>
      api.request(name, { ...request, query: { ...request.query, cursor } }, signal) as Promise<
        ListPage<Name>
      >,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: LIST_STALE_TIME_MS,
  });
