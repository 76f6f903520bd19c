import type { Task } from "graphile-worker";

import { revokeAppleToken } from "../auth/appleSignIn";
import type { ServerContext } from "../context";
import { publishChanges } from "../events/channel";
import { deleteMediaFiles } from "../media/files";
import { sendNotice } from "../notices/service";
import { runWithJobTimeout } from "./jobTimeout";
import type { JobPayloads } from "./queue";
import { startRunner } from "./runner";

type JobHandler<Name extends keyof JobPayloads> = (
  payload: JobPayloads[Name],
  jobId: string,
) => Promise<void>;

/** Starts this process's job workers. Returns a function that stops them after their current jobs. */
export const startWorkers = async (context: ServerContext) => {
  const { database, logger, storage } = context;

  const defineTask = <Name extends keyof JobPayloads>(name: Name, handle: JobHandler<Name>) => {
    const task: Task = async (payload, { job }) => {
      try {
        await runWithJobTimeout(() => handle(payload as JobPayloads[Name], job.id));
      } catch (error) {
        logger.error({ err: error, job: name, attempt: job.attempts }, "job failed");
        // The queue stores and logs the message of what is thrown, so it must not be the original.
        if (job.attempts < job.max_attempts) return Promise.reject(new Error(`${name} failed`));
      }
    };
    return { [name]: task };
  };

  // Live updates have their own workers, so a slow push service or media store cannot delay them.
  const runners = [
    startRunner(context, {
      concurrency: 2,
      taskList: defineTask("publishChanges", ({ changes }) => publishChanges(database, changes)),
    }),
    startRunner(context, {
      concurrency: 8,
      taskList: {
        ...defineTask("sendNotice", (payload, deliveryId) =>
          sendNotice(context, { ...payload, deliveryId }),
        ),
        ...defineTask("deleteMediaFiles", ({ mediaKeys }) => deleteMediaFiles(storage, mediaKeys)),
        ...defineTask("revokeAppleToken", (payload) =>
          revokeAppleToken(context, payload.encryptedRefreshToken),
        ),
      },
    }),
  ];

  return async () => {
    await Promise.all(runners.map((runner) => runner.stop()));
  };
};
