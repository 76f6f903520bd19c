import { SERVER_CONNECTION_OPTIONS } from "@bothways/db/connectionOptions";
import { createDataSource } from "@bothways/db/dataSource";

import type { ServerContext, ServerDependencies } from "./context";
import { createEventHub } from "./events/eventHub";
import { createHttpApp } from "./http/app";
import { createRateLimits } from "./lib/rateLimits";

/** Connects to a migrated database and builds the API. `startJobs(context)` starts the background work. */
export const createServer = async (dependencies: ServerDependencies) => {
  const { databaseUrl, databasePoolSize, secretKey } = dependencies.settings;
  const database = await createDataSource({
    url: databaseUrl,
    poolSize: databasePoolSize,
    connectionOptions: SERVER_CONNECTION_OPTIONS,
  }).initialize();
  const context: ServerContext = {
    ...dependencies,
    database,
    rateLimits: createRateLimits(database, secretKey),
    eventHub: await createEventHub({ databaseUrl, logger: dependencies.logger }),
  };

  return {
    app: createHttpApp(context),
    context,
    close: async () => {
      await context.eventHub.close();
      await database.destroy();
    },
  };
};
