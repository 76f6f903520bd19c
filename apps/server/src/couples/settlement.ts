import { randomUUID } from "node:crypto";

import type { ChangeTopic } from "@bothways/core/contract/events";
import {
  beginCoupleUpdate,
  type CoupleState,
  type CoupleUpdate,
} from "@bothways/core/rules/coupleState";
import { diffCoupleUpdate, listChangedTopics } from "@bothways/core/rules/diff";
import { settleCouple } from "@bothways/core/rules/settle";
import {
  type CoupleVersion,
  lockCoupleState,
  lockDueCoupleStates,
} from "@bothways/db/sql/loadCoupleStates";
import { saveChanges } from "@bothways/db/sql/saveChanges";
import type { EntityManager } from "typeorm";

import type { ServerContext } from "../context";
import type { Change } from "../events/channel";
import { createJob, JOB_PRIORITY } from "../jobs/queue";

// With several transactions open, PostgreSQL loads and saves some batches while this process settles another.
const DEFAULT_BATCH_OPTIONS = { batchSize: 200, concurrency: 3 };

/** Returns a working copy of a locked `state` in which everything due at `now` has been applied. */
export const beginSettledUpdate = (state: CoupleState, now: Date) => {
  const update = beginCoupleUpdate(state, { now, createId: randomUUID });
  settleCouple(update);
  return update;
};

type SaveOptions = {
  /** Topics changed by writes that `updates` do not track. */
  extraTopics?: ChangeTopic[];
  priority?: number;
  expectedVersion?: CoupleVersion;
};

/** Saves `updates`, and queues their notices and change events, in `manager`'s transaction. */
export const saveUpdates = (
  manager: EntityManager,
  updates: CoupleUpdate[],
  { extraTopics = [], priority, expectedVersion }: SaveOptions = {},
) => {
  const diffs = [];
  const changes: Change[] = [];
  for (const update of updates) {
    const diff = diffCoupleUpdate(update);
    const topics = [...new Set([...listChangedTopics(diff), ...extraTopics])];
    diffs.push(diff);
    if (topics.length > 0)
      changes.push({ userIds: update.stored.members.map((member) => member.id), topics });
  }

  const jobs = updates
    .flatMap((update) => update.notices)
    .map((event) =>
      createJob("sendNotice", { recipientId: event.recipientId, events: [event] }, priority),
    );
  if (changes.length > 0) jobs.push(createJob("publishChanges", { changes }, priority));
  return saveChanges(manager, { diffs, jobs, expectedVersion });
};

export const settleOneCouple = ({ clock, database }: ServerContext, coupleId: string) =>
  database.transaction(async (manager) => {
    const state = await lockCoupleState(manager, coupleId);
    if (state) await saveUpdates(manager, [beginSettledUpdate(state, clock.now())]);
  });

/** Settles every couple that is due, `batchSize` in each of up to `concurrency` transactions at once. */
export const settleDueCouples = async (
  { clock, database }: Pick<ServerContext, "clock" | "database">,
  { batchSize, concurrency } = DEFAULT_BATCH_OPTIONS,
) => {
  const settleBatch = () =>
    database.transaction(async (manager) => {
      const now = clock.now();
      const states = await lockDueCoupleStates(manager, { now, limit: batchSize });
      const updates = states.map((state) => beginSettledUpdate(state, now));
      await saveUpdates(manager, updates, { priority: JOB_PRIORITY.scheduled });
      return states.length;
    });

  const settleRemainingBatches = async () => {
    let settledCount: number;
    do settledCount = await settleBatch();
    while (settledCount === batchSize);
  };

  if ((await settleBatch()) < batchSize) return;
  const workers = Array.from({ length: concurrency }, settleRemainingBatches);
  // A failure is thrown only once no transaction is left running.
  await Promise.allSettled(workers);
  await Promise.all(workers);
};
