import { ApiError } from "@bothways/core/errors";
import cors from "cors";
import { secondsInDay } from "date-fns/constants";
import express from "express";
import helmet from "helmet";

import type { ServerContext } from "../context";
import { handleError } from "./errors";
import { createRequestLog } from "./requestLog";
import { createApiRouter } from "./router";
import { createWebAppRouter } from "./webApp";

export const createHttpApp = (server: ServerContext) => {
  const { allowedOrigins = [], trustedProxies = [], publicUrl, webDirectory } = server.settings;
  const app = express();
  app.set("trust proxy", trustedProxies);
  // API responses are `no-store`, so hashing them for an ETag is wasted work.
  app.set("etag", false);

  app.use(createRequestLog(server.logger));
  app.use(
    helmet({
      // A web app on another origin displays signed media URLs.
      crossOriginResourcePolicy: { policy: "cross-origin" },
      contentSecurityPolicy: {
        directives: { upgradeInsecureRequests: publicUrl.startsWith("https:") ? [] : null },
      },
    }),
  );
  app.use(cors({ origin: allowedOrigins, exposedHeaders: ["Retry-After"], maxAge: secondsInDay }));
  app.use(createApiRouter(server));
  if (webDirectory) app.use(createWebAppRouter(webDirectory));
  app.use(() => {
    throw new ApiError("notFound");
  });
  app.use(handleError);
  return app;
};
