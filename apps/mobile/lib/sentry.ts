import type { ErrorEvent } from "@sentry/react-native";

import type { CrashReporter } from "./crashReports";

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
      values: event.exception?.values?.map(({ mechanism, ...exception }) => ({
        type: exception.type,
        stacktrace: exception.stacktrace,
        // The SDK recognises a fatal error by these two fields, and stores it before the app exits.
        mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
      })),
    },
  };
};

/** Starts Sentry. It is imported on demand, which keeps it out of the first web download. */
export const startSentry = (dsn: string): CrashReporter => {
  const sentryModule = import("@sentry/react-native").then((sentry) => {
    // Native crashes bypass `beforeSend`; `maxBreadcrumbs` applies to them too.
    sentry.init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0, beforeSend: scrubEvent });
    return sentry;
  });
  return (error, boundary) => {
    void sentryModule.then((sentry) => sentry.captureException(error, { tags: { boundary } }));
  };
};
