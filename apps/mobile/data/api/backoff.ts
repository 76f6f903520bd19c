const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Doubles with each failure. The jitter keeps phones from returning together after an outage. */
export const getBackoffDelayMs = (failureCount: number) =>
  Math.min(BASE_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS) * (0.5 + Math.random() / 2);
