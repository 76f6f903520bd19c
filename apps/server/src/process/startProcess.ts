import type { Logger } from "pino";

import type { ServerDependencies } from "../context";
import { createServer } from "../createServer";
import { startJobs } from "../jobs/startJobs";
import { assertDatabaseReady } from "./database";
import type { Environment } from "./environment";
import { startHttpServer } from "./httpServer";

const SHUTDOWN_TIMEOUT_MS = 25_000;

const logMissingServices = (dependencies: ServerDependencies) => {
  const { appleClient, logger, purchaseVerifier, pushSender } = dependencies;
  if (!purchaseVerifier)
    logger.warn("no store is connected: purchases are refused; use `npm run membership`");
  if (!pushSender) logger.warn("no push service is connected: notices are not delivered");
  if (!appleClient) logger.warn("Sign in with Apple is not connected: APPLE_* is not set");
};

const handleStopSignals = (logger: Logger, stop: () => Promise<void>) => {
  let isStopping = false;

  const shutDown = async (signal: NodeJS.Signals) => {
    // Ctrl-C arrives twice under `npm start`: from the terminal, and forwarded by npm.
    if (isStopping) return;
    isStopping = true;
    logger.info({ signal }, "shutdown started");
    setTimeout(() => {
      logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, "shutdown timed out");
      process.exit(1);
    }, SHUTDOWN_TIMEOUT_MS).unref();
    await stop();
    logger.info("shutdown complete");
  };

  process.on("SIGTERM", shutDown).on("SIGINT", shutDown);
};

/** Runs the API, the jobs or both, according to `PROCESS_ROLE`, until SIGTERM or SIGINT. */
export const startProcess = async (
  { PROCESS_ROLE: role, HOST: host, PORT: port }: Environment,
  dependencies: ServerDependencies,
) => {
  const { logger, settings } = dependencies;
  await assertDatabaseReady(settings.databaseUrl);
  const server = await createServer(dependencies);
  const httpServer = role === "jobs" ? undefined : await startHttpServer(server, { host, port });
  const jobs = role === "api" ? undefined : await startJobs(server.context);

  handleStopSignals(logger, async () => {
    await Promise.all([httpServer?.stop(), jobs?.stop()]);
    await server.close();
  });

  logMissingServices(dependencies);
  logger.info({ role, address: httpServer?.address }, "server started");
};
