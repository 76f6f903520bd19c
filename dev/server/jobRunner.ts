import type { ServerContext } from "@bothways/server/context";
import { startJobs } from "@bothways/server/jobs/startJobs";
import { waitForDueJobs } from "@bothways/test/server/jobs";

/** Starts the server's jobs, with the two operations on them that development needs. These never overlap. */
export const startJobRunner = async (context: ServerContext) => {
  let jobs = await startJobs(context);
  let lastOperation: Promise<unknown> = Promise.resolve();

  const runExclusively = <Result>(operation: () => Promise<Result>) => {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  };

  return {
    /** Drains the queue at the old time, calls `moveClock`, and settles what is due at the new time. */
    runClockChange: (moveClock: () => Promise<void>) =>
      runExclusively(async () => {
        await waitForDueJobs(context);
        await moveClock();
        await jobs.runDueWork();
      }),
    /** Runs `task` with no timer or worker running, then drains the jobs that it queued. */
    runWithJobsStopped: (task: () => Promise<void>) =>
      runExclusively(async () => {
        await jobs.stop();
        try {
          await task();
        } finally {
          jobs = await startJobs(context);
        }
        await waitForDueJobs(context);
      }),
    stop: () => runExclusively(() => jobs.stop()),
  };
};
