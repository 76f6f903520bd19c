import type { EntityManager } from "typeorm";

import { createJob, queueJobs } from "../jobs/queue";

/** Ends the user's streams in every server process, once `manager`'s transaction commits. */
export const endEventStreams = (manager: EntityManager, userId: string) =>
  queueJobs(manager, [
    createJob("publishChanges", {
      changes: [{ userIds: [userId], topics: [], endsStreams: true }],
    }),
  ]);
