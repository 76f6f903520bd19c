import { setTimeout as delay } from "node:timers/promises";

import type { ServerContext } from "@bothways/server/context";
import { createJob, queueJobs } from "@bothways/server/jobs/queue";

const POLL_INTERVAL_MS = 10;
const DUE_JOB_SQL = `SELECT FROM graphile_worker.jobs WHERE locked_at IS NOT NULL OR (run_at <= now() AND attempts < max_attempts) LIMIT 1`;

/** Resolves once no job is running or due. A job that is waiting for a retry does not count. */
export const waitForDueJobs = async ({ database }: ServerContext) => {
  while ((await database.query(DUE_JOB_SQL)).length > 0) await delay(POLL_INTERVAL_MS);
};

/** Runs every job that is waiting for a retry, without waiting for its back-off. */
export const retryFailedJobs = async (context: ServerContext) => {
  await waitForDueJobs(context);
  await context.database.query(
    `SELECT FROM graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), run_at => now())`,
  );
  // Rescheduling wakes no worker, whereas a new job does.
  await queueJobs(context.database.manager, [createJob("deleteMediaFiles", { mediaKeys: [] })]);
  await waitForDueJobs(context);
};
