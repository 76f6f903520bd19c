import { registerRootComponent } from "expo";

import { createApp } from "./createApp";

registerRootComponent(
  createApp({
    // Empty in a web build that the API server itself serves.
    apiUrl: process.env.EXPO_PUBLIC_API_URL ?? "",
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
  }),
);
