import type { NoticeEvent } from "@bothways/core/rules/noticeEvent";
import { getQuietHoursEnd } from "@bothways/core/rules/quietHours";
import { UserEntity } from "@bothways/db/entities/accounts";
import { HeldNoticesEntity } from "@bothways/db/entities/heldNotices";
import { Any, type EntityManager, LessThanOrEqual } from "typeorm";

import type { ServerContext } from "../context";
import { createJob, JOB_PRIORITY, queueJobs } from "../jobs/queue";

const RELEASE_BATCH_SIZE = 500;

// A digest names only a few events, so older ones need not be kept.
const MAX_HELD_EVENTS = 50;

// The lock on the user orders a hold against other holds and against changes to their quiet hours.
const lockUser = (manager: EntityManager, id: string) =>
  manager.findOne(UserEntity, { where: { id }, lock: { mode: "for_no_key_update" } });

/** Adds `events` to those held until the user's quiet hours end. */
export const holdNotices = (
  { clock, database }: ServerContext,
  userId: string,
  events: NoticeEvent[],
) =>
  database.transaction(async (manager) => {
    const user = await lockUser(manager, userId);
    if (!user) return;
    const held = await manager.findOne(HeldNoticesEntity, {
      where: { userId },
      lock: { mode: "pessimistic_write" },
    });
    const now = clock.now();
    const releaseAt = getQuietHoursEnd(user, now) ?? now;
    const allEvents = [...(held?.events ?? []), ...events].slice(-MAX_HELD_EVENTS);
    await manager.upsert(HeldNoticesEntity, { userId, events: allEvents, releaseAt }, ["userId"]);
  });

/** Makes the user's held notices due. Sending holds them again if it is still quiet under the new settings. */
export const reevaluateHeldNotices = async (manager: EntityManager, userId: string, now: Date) => {
  await lockUser(manager, userId);
  await manager.update(HeldNoticesEntity, { userId }, { releaseAt: now });
};

export const releaseHeldNotices = async ({ clock, database }: ServerContext) => {
  let releasedCount: number;
  do {
    releasedCount = await database.transaction(async (manager) => {
      const rows = await manager.find(HeldNoticesEntity, {
        where: { releaseAt: LessThanOrEqual(clock.now()) },
        take: RELEASE_BATCH_SIZE,
        lock: { mode: "pessimistic_write", onLocked: "skip_locked" },
      });
      const jobs = rows.map(({ userId, events }) =>
        createJob("sendNotice", { recipientId: userId, events }, JOB_PRIORITY.scheduled),
      );
      await manager.delete(HeldNoticesEntity, { userId: Any(rows.map((row) => row.userId)) });
      await queueJobs(manager, jobs);
      return rows.length;
    });
  } while (releasedCount === RELEASE_BATCH_SIZE);
};
