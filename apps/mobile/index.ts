import { registerRootComponent } from "expo";

import { createApp } from "./createApp";
import { startSentry } from "./lib/sentry";

const sentryDsn = process.env.EXPO_PUBLIC_SENTRY_DSN;

registerRootComponent(
  createApp({
    // Empty in a web build that the API server itself serves.
    apiUrl: process.env.EXPO_PUBLIC_API_URL ?? "",
    reportCrash: sentryDsn ? startSentry(sentryDsn) : undefined,
  }),
);
