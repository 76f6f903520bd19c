import type { ServerContext } from "../context";

const JOB_TIMEOUT_MS = 15_000;
// No running job holds its lock this long, so an older lock belongs to a runner that is gone.
const LOCK_TIMEOUT_MS = JOB_TIMEOUT_MS + 5000;

const UNLOCK_JOBS_SQL = `
  SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
  FROM graphile_worker.jobs
  WHERE locked_at < now() - $1 * interval '1 millisecond'
  HAVING count(*) > 0`;

class JobTimeoutError extends Error {}

/** Rejects if `runJob` takes longer than `JOB_TIMEOUT_MS`, so that a hung service cannot occupy a worker. */
export const runWithJobTimeout = (runJob: () => Promise<void>) =>
  new Promise<void>((resolve, reject) => {
    const timer = setTimeout(() => reject(new JobTimeoutError()), JOB_TIMEOUT_MS);
    runJob()
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });

/** Returns the jobs of killed or disconnected runners to the queue. graphile-worker would wait 4 hours. */
export const unlockAbandonedJobs = async ({ database }: ServerContext) => {
  await database.query(UNLOCK_JOBS_SQL, [LOCK_TIMEOUT_MS]);
};
