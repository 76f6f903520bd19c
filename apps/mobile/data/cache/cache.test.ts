import { ApiError } from "@bothways/core/errors";
import { QueryObserver } from "@tanstack/react-query";
import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { ConnectionError } from "@/lib/errors";

import { createCache } from "./cache";
import { getHomeOptions } from "./queryOptions";

const LATENCY_MS = 200;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Observes a home query whose reply is `server.version` at the time of the request. */
const setUpCache = async () => {
  const cache = createCache();
  const server = { version: 0 };
  const fetchHome = vi.fn(
    () => new Promise((resolve) => setTimeout(resolve, LATENCY_MS, { ...server })),
  );
  const observer = new QueryObserver(cache.queryClient, getHomeOptions(fetchHome));
  observer.subscribe(() => {});
  await vi.runAllTimersAsync();
  fetchHome.mockClear();
  return { cache, server, fetchHome, getVersion: () => observer.getCurrentResult().data.version };
};

test("a long run of changes causes a few refetches, the last of them after the final change", async () => {
  const { cache, server, fetchHome, getVersion } = await setUpCache();
  while (server.version < 100) {
    server.version += 1;
    cache.scheduleRefresh(["checkIns"]);
    await vi.advanceTimersByTimeAsync(LATENCY_MS);
  }
  await vi.runAllTimersAsync();

  expect(fetchHome).toHaveBeenCalledTimes(4);
  expect(getVersion()).toBe(100);
});

test("refreshAndWait also waits for the refetch that replaces its own", async () => {
  const { cache, server, getVersion } = await setUpCache();
  const versionAfterWait = cache.refreshAndWait([]).then(getVersion);
  await vi.advanceTimersByTimeAsync(LATENCY_MS / 2);

  server.version = 1;
  cache.scheduleRefresh([]);
  await vi.runAllTimersAsync();

  expect(await versionAfterWait).toBe(1);
});

test.each([
  ["a lost connection", 1, new ConnectionError()],
  ["a refusal", 0, new ApiError("notFound")],
])(
  "after %s, refetchFailedQueries makes %i requests",
  async (_description, requestCount, error) => {
    const { cache, fetchHome } = await setUpCache();
    fetchHome.mockRejectedValueOnce(error);
    await cache.refresh();
    fetchHome.mockClear();

    void cache.refetchFailedQueries();

    expect(fetchHome).toHaveBeenCalledTimes(requestCount);
  },
);
