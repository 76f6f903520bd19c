import type { ErrorEvent } from "@sentry/react-native";

let sentryModule:
  | Promise<{
      captureException: (error: unknown, hint: { tags: Record<string, string> }) => unknown;
    }>
  | undefined;

/**
 * Keeps what locates a crash: error types, stack frames, release and device. Messages, breadcrumbs and
 * the request are dropped, since any of them can quote a token, a signed URL or a user's text.
 */
const scrubEvent = (event: ErrorEvent): ErrorEvent => {
  const {
    type,
    event_id,
    timestamp,
    level,
    platform,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
    tags,
    contexts,
  } = event;
  return {
    type,
    event_id,
    timestamp,
    level,
    platform,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
    tags,
    contexts: { app: contexts?.app, os: contexts?.os, device: { model: contexts?.device?.model } },
    exception: {
      values: event.exception?.values?.map((exception) => ({
        type: exception.type,
        stacktrace: exception.stacktrace,
      })),
    },
  };
};

/** Sentry is imported on demand, which keeps it out of the first web download. */
export const startCrashReports = (dsn: string) => {
  sentryModule = import("@sentry/react-native").then((sentry) => {
    // Native crashes bypass `beforeSend`; `maxBreadcrumbs` applies to them too.
    sentry.init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0, beforeSend: scrubEvent });
    return sentry;
  });
};

export const reportCrash = (error: unknown, boundary: string) => {
  void sentryModule?.then((sentry) => sentry.captureException(error, { tags: { boundary } }));
};
