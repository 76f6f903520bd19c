import { once } from "node:events";
import { setTimeout as delay } from "node:timers/promises";

import { SERVER_CONNECTION_OPTIONS } from "@bothways/db/connectionOptions";
import { Logger, run, type TaskList } from "graphile-worker";
import { Pool } from "pg";

import type { ServerContext } from "../context";

// One connection listens for new jobs, and two fetch and release them.
const POOL_SIZE = 3;
const RESTART_DELAY_MS = 1000;

/** Keeps a graphile-worker runner going until `stop` is called, replacing it after a database failure. */
export const startRunner = (
  { logger, settings }: ServerContext,
  { taskList, concurrency }: { taskList: TaskList; concurrency: number },
) => {
  const stopController = new AbortController();
  const { signal } = stopController;
  const stopRequest = once(signal, "abort");
  const logFailure = (error: unknown) => logger.warn({ err: error }, "job queue connection failed");
  const pgPool = new Pool({
    ...SERVER_CONNECTION_OPTIONS,
    connectionString: settings.databaseUrl,
    max: POOL_SIZE,
  })
    .on("error", logFailure)
    .on("connect", (client) => client.on("error", logFailure));

  const runUntilInterrupted = async () => {
    const runner = await run({
      pgPool,
      taskList,
      concurrency,
      noHandleSignals: true,
      parsedCronItems: [],
      // Unless it is batched, the query that releases a job is not awaited: `stop` does not wait for
      // it, and its failure is an unhandled rejection. A failed batch stops the runner instead.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      logger: new Logger(
        () => (level, message) =>
          logger.debug({ source: "graphile-worker", severity: level }, message),
      ),
    });
    // After a failed fetch the runner carries on, but possibly with a dead LISTEN connection or a
    // cached failure of its task look-up, so it is replaced then too.
    const failure = new Promise((resolve) => {
      runner.events.once("worker:getJob:error", resolve);
      runner.events.once("pool:gracefulShutdown", resolve);
    });
    await Promise.race([failure, stopRequest]);

    // A failed runner is not awaited: after a failed batch, its `stop` may never settle.
    const runnerStopped = runner.stop().catch(logFailure);
    if (signal.aborted) await runnerStopped;
  };

  const runUntilStopped = async () => {
    while (!signal.aborted) {
      await runUntilInterrupted().catch(logFailure);
      if (!signal.aborted) await delay(RESTART_DELAY_MS);
    }
    await pgPool.end();
  };

  const stopped = runUntilStopped();
  return {
    /** Resolves once the jobs in progress have finished. */
    stop: () => {
      stopController.abort();
      return stopped;
    },
  };
};
