import { ApiError } from "@bothways/core/errors";
import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { ConnectionError } from "@/lib/errors";

import { createWorker } from "./worker";

beforeEach(() => {
  vi.useFakeTimers({ now: 0 });
  // Selects the longest delay that the jitter allows.
  vi.spyOn(Math, "random").mockReturnValue(1);
});
afterEach(() => void vi.useRealTimers().restoreAllMocks());

/** Starts a worker whose every attempt fails with `error` after `durationMs`. */
const startFailingWorker = (error, durationMs = 0) => {
  const attemptSeconds = [];
  const worker = createWorker(async () => {
    attemptSeconds.push(Date.now() / 1000);
    if (durationMs) await new Promise((resolve) => setTimeout(resolve, durationMs));
    throw error;
  });
  worker.wake();
  return { worker, attemptSeconds };
};

const advanceSeconds = (seconds) => vi.advanceTimersByTimeAsync(seconds * 1000);

test("the back-off doubles up to 30 seconds", async () => {
  const { attemptSeconds } = startFailingWorker(new ConnectionError());
  await advanceSeconds(100);
  expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
});

test("a wake cuts the back-off short", async () => {
  const { worker, attemptSeconds } = startFailingWorker(new ApiError("internal"));
  await advanceSeconds(20);
  worker.wake();
  expect(attemptSeconds.at(-1)).toBe(20);
});

test("a wake during an attempt that then times out resets the back-off", async () => {
  const { worker, attemptSeconds } = startFailingWorker(new ConnectionError(), 15_000);
  await advanceSeconds(40);
  worker.wake();
  await advanceSeconds(15);
  expect(attemptSeconds).toEqual([0, 16, 33, 49]);
});

test("a wake does not cut a Retry-After delay short", async () => {
  const error = new ApiError("rateLimited", { retryAfterSeconds: 45 });
  const { worker, attemptSeconds } = startFailingWorker(error);
  await advanceSeconds(10);
  worker.wake();
  await advanceSeconds(40);
  expect(attemptSeconds).toEqual([0, 45]);
});

test.each(["signInRequired", "membershipRequired"])(
  "after %s it waits for a wake",
  async (code) => {
    const { worker, attemptSeconds } = startFailingWorker(new ApiError(code));
    await advanceSeconds(3600);
    worker.wake();
    expect(attemptSeconds).toEqual([0, 3600]);
  },
);

test("a stopped worker makes no further attempt", async () => {
  const { worker, attemptSeconds } = startFailingWorker(new ConnectionError());
  worker.stop();
  await advanceSeconds(60);
  worker.wake();
  expect(attemptSeconds).toEqual([0]);
});

test("a wake that arrives as the worker finds nothing to do is not lost", async () => {
  const processNext = vi.fn(async () => false);
  const worker = createWorker(processNext);
  worker.wake();
  worker.wake();
  await advanceSeconds(0);
  expect(processNext).toHaveBeenCalledTimes(2);
});
