import { millisecondsInHour } from "date-fns/constants";

import type { ServerContext } from "../context";
import { settleDueCouples } from "../couples/settlement";
import { deleteUnattachedMedia } from "../media/attachments";
import { releaseHeldNotices } from "../notices/heldNotices";
import { unlockAbandonedJobs } from "./jobTimeout";
import { purgeExpiredRows } from "./purgeExpiredRows";
import { startWorkers } from "./workers";

const DUE_WORK_INTERVAL_MS = 5000;

/** Runs `task` now and then `intervalMs` after each run ends. Runs never overlap. */
const scheduleTask = (
  context: ServerContext,
  task: (context: ServerContext) => Promise<void>,
  intervalMs: number,
) => {
  let lastRun = Promise.resolve();
  let timer: NodeJS.Timeout | undefined;

  const runTask = () => {
    const result = lastRun.then(() => {
      clearTimeout(timer);
      return task(context);
    });
    lastRun = result
      .catch((error: unknown) =>
        context.logger.error({ err: error, task: task.name }, "scheduled task failed"),
      )
      .finally(() => {
        timer = setTimeout(runTask, intervalMs);
      });
    return result;
  };

  void runTask();
  return { runTask, stop: () => lastRun.then(() => clearTimeout(timer)) };
};

const runDueWork = async (context: ServerContext) => {
  await settleDueCouples(context);
  await releaseHeldNotices(context);
  await deleteUnattachedMedia(context);
};

/** Starts the job workers and the timers. Any number of processes may run them at once. */
export const startJobs = async (context: ServerContext) => {
  const stopWorkers = await startWorkers(context);
  const dueWork = scheduleTask(context, runDueWork, DUE_WORK_INTERVAL_MS);
  const unlock = scheduleTask(context, unlockAbandonedJobs, DUE_WORK_INTERVAL_MS);
  const purge = scheduleTask(context, purgeExpiredRows, millisecondsInHour);

  return {
    /** Handles everything that is due by `context.clock`, without waiting for the timer. */
    runDueWork: dueWork.runTask,
    stop: async () => {
      await Promise.all([dueWork.stop(), unlock.stop(), purge.stop(), stopWorkers()]);
    },
  };
};
