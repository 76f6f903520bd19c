// Every write to a couple's data runs here, under the lock on the couple's row. Locks are always
// taken in one order: couples by id, then a user who has no couple.
import type { ChangeTopic } from "@bothways/core/contract/events";
import { ApiError } from "@bothways/core/errors";
import type { UserRecord } from "@bothways/core/records";
import type { CoupleState, CoupleUpdate } from "@bothways/core/rules/coupleState";
import { isCoupleRecordChanged } from "@bothways/core/rules/diff";
import { settleCouple } from "@bothways/core/rules/settle";
import { UserEntity } from "@bothways/db/entities/accounts";
import { loadVersionedCoupleState, lockCoupleState } from "@bothways/db/sql/loadCoupleStates";
import { type EntityManager, IsNull } from "typeorm";

import type { UserContext } from "../context";
import { beginSettledUpdate, saveUpdates } from "./settlement";

export type CoupleTransaction = {
  manager: EntityManager;
  /** Changes to this working copy are saved when the callback returns. */
  update: CoupleUpdate;
  /** The viewer's record in `update`. */
  user: UserRecord;
  /** Tells both phones about a row that was written through `manager` and not through `update`. */
  publishTopic: (topic: ChangeTopic) => void;
};

type CoupleWrite<Result> = (transaction: CoupleTransaction) => Result | Promise<Result>;

/** Settles a copy of `state`, runs `write` on it and settles it again. */
const applyWrite = async <Result>(
  { clock, viewer }: UserContext,
  write: CoupleWrite<Result>,
  { manager, state }: { manager: EntityManager; state: CoupleState | undefined },
) => {
  const update = state && beginSettledUpdate(state, clock.now());
  const user = update?.members.find((member) => member.id === viewer.id);
  if (!update || !user) throw new ApiError("concurrentChange");

  const extraTopics: ChangeTopic[] = [];
  const result = await write({
    manager,
    update,
    user,
    publishTopic: (topic) => extraTopics.push(topic),
  });
  settleCouple(update);
  return { update, extraTopics, result };
};

/** Locks the viewer's couple, applies `write` and saves the result. */
export const runCoupleTransaction = <Result>(context: UserContext, write: CoupleWrite<Result>) =>
  context.database.transaction(async (manager) => {
    const { coupleId } = context.viewer;
    const state = coupleId === null ? undefined : await lockCoupleState(manager, coupleId);
    const { update, extraTopics, result } = await applyWrite(context, write, { manager, state });
    await saveUpdates(manager, [update], { extraTopics });
    return result;
  });

/**
 * `runCoupleTransaction` in two statements instead of five, for a `write` that only reads through
 * `manager`. The saving statement takes the lock; if another write came first, `write` runs again under it.
 */
export const runOptimisticCoupleTransaction = async <Result>(
  context: UserContext,
  write: CoupleWrite<Result>,
) => {
  const { manager } = context.database;
  const { coupleId } = context.viewer;
  const loaded = coupleId === null ? undefined : await loadVersionedCoupleState(manager, coupleId);
  const { update, extraTopics, result } = await applyWrite(context, write, {
    manager,
    state: loaded?.state,
  });

  // One statement cannot both lock the couple's row and change it.
  const isSaved =
    !isCoupleRecordChanged(update) &&
    (await saveUpdates(manager, [update], { extraTopics, expectedVersion: loaded?.version }));
  return isSaved ? result : runCoupleTransaction(context, write);
};

/** Locks a user who has no couple, and confirms under the lock that they still have none. */
export const lockUnpairedUser = async (manager: EntityManager, id: string) => {
  const user = await manager.findOne(UserEntity, {
    where: { id, coupleId: IsNull() },
    lock: { mode: "pessimistic_write" },
  });
  if (!user) throw new ApiError("concurrentChange");
  return user;
};

type UserTransaction = Pick<CoupleTransaction, "manager" | "user"> & { update?: CoupleUpdate };

/** `runCoupleTransaction` for a viewer who may have no couple. Changes to `user` are saved either way. */
export const runUserTransaction = <Result>(
  context: UserContext,
  write: (transaction: UserTransaction) => Promise<Result>,
) => {
  if (context.viewer.coupleId !== null) return runCoupleTransaction(context, write);

  return context.database.transaction(async (manager) => {
    const user = await lockUnpairedUser(manager, context.viewer.id);
    const result = await write({ manager, user });
    await manager.update(UserEntity, user.id, user);
    return result;
  });
};
