import type { NoticeEvent } from "@bothways/core/rules/noticeEvent";
import { type JobSpec, saveChanges } from "@bothways/db/sql/saveChanges";
import type { EntityManager } from "typeorm";

import type { Change } from "../events/channel";

export type JobPayloads = {
  publishChanges: { changes: Change[] };
  /** Several events for one recipient are sent as one digest. */
  sendNotice: { recipientId: string; events: NoticeEvent[] };
  deleteMediaFiles: { mediaKeys: string[] };
  revokeAppleToken: { encryptedRefreshToken: string };
};

// graphile-worker waits e^attempt seconds between attempts: 10 span 3.5 hours, and 25 span 4 days.
const MAX_ATTEMPTS: Record<keyof JobPayloads, number> = {
  publishChanges: 3,
  sendNotice: 10,
  deleteMediaFiles: 25,
  revokeAppleToken: 25,
};

/** Lower numbers run first, so that Monday's recap notices do not delay a partner's cheer. */
export const JOB_PRIORITY = { interactive: 0, scheduled: 1 };

export const createJob = <Name extends keyof JobPayloads>(
  name: Name,
  payload: JobPayloads[Name],
  priority = JOB_PRIORITY.interactive,
): JobSpec => ({ name, payload, priority, maxAttempts: MAX_ATTEMPTS[name] });

/** Queues `jobs` in `manager`'s transaction: they run only if it commits. */
export const queueJobs = (manager: EntityManager, jobs: JobSpec[]) =>
  saveChanges(manager, { diffs: [], jobs });
