import type { InfiniteData, Query } from "@tanstack/react-query";

const RETAINED_PAGE_COUNT = 2;

export type ListData<Item> = InfiniteData<{ items: Item[]; nextCursor: string | null }>;

const isListData = (data: unknown): data is ListData<unknown> =>
  typeof data === "object" && data !== null && "pages" in data;

/** Keeps only the newest pages of a list. Any other query's data is returned unchanged. */
export const trimPages = (data: unknown) =>
  isListData(data) && data.pages.length > RETAINED_PAGE_COUNT
    ? {
        pages: data.pages.slice(0, RETAINED_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, RETAINED_PAGE_COUNT),
      }
    : data;

export const mapPageItems = <Item>(
  data: ListData<Item> | undefined,
  mapItems: (items: Item[], pageIndex: number) => Item[],
) =>
  data && {
    ...data,
    pages: data.pages.map((page, pageIndex) => ({
      ...page,
      items: mapItems(page.items, pageIndex),
    })),
  };

/** Marks the observer of a list that the user is looking at. */
export const ON_SCREEN_META = { isOnScreen: true };

export const isOnScreen = (query: Query) =>
  query.observers.some(({ options }) => options.meta === ON_SCREEN_META);
