import { ApiError, ERRORS } from "@bothways/core/errors";
import { secondsToMilliseconds } from "date-fns/secondsToMilliseconds";

import { getBackoffDelayMs } from "../api/backoff";

/**
 * Calls `processNext` until it resolves to false. After a rejection it resumes with back-off, or, for
 * an error that the contract classes as "wait", only when it is woken.
 */
export const createWorker = (processNext: () => Promise<boolean>) => {
  let isRunning = false;
  let isStopped = false;
  let wasWoken = false;
  let isRateLimited = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const scheduleRetry = (error: unknown) => {
    const apiError = error instanceof ApiError ? error : null;
    if (isStopped || (apiError && ERRORS[apiError.code].disposition === "wait" && !wasWoken))
      return;

    // A wake during the failed attempt, such as a reconnect, starts the back-off again.
    failureCount = wasWoken ? 1 : failureCount + 1;
    const retryAfterMs = secondsToMilliseconds(apiError?.retryAfterSeconds ?? 0);
    isRateLimited = retryAfterMs > 0;
    retryTimer = setTimeout(
      () => {
        isRateLimited = false;
        wake();
      },
      retryAfterMs || getBackoffDelayMs(failureCount),
    );
  };

  const processAll = async () => {
    isRunning = true;
    clearTimeout(retryTimer);
    try {
      let hasWork = true;
      while (hasWork && !isStopped) {
        wasWoken = false;
        hasWork = (await processNext()) || wasWoken;
        failureCount = 0;
      }
    } catch (error) {
      scheduleRetry(error);
    } finally {
      isRunning = false;
    }
  };

  /** Starts now, cutting a back-off short. A delay from `Retry-After` is never cut short. */
  const wake = () => {
    wasWoken = true;
    if (!isRunning && !isRateLimited) void processAll();
  };

  return {
    wake,
    stop: () => {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
};
