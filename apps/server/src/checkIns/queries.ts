import type { RouteInput } from "@bothways/core/contract/routes";
import { ApiError } from "@bothways/core/errors";
import type { CheckInRecord } from "@bothways/core/records";
import { canViewRecord } from "@bothways/core/rules/visibility";
import { toCheckInView } from "@bothways/core/views/checkIns";
import { CheckInEntity } from "@bothways/db/entities/activity";
import { GoalEntity } from "@bothways/db/entities/goals";
import { MessageEntity } from "@bothways/db/entities/messages";
import { Any } from "typeorm";

import type { UserContext } from "../context";
import { findVisiblePage, type RecordCollection } from "../lib/visibleRecords";

export const CHECK_INS: RecordCollection<CheckInRecord, "at"> = {
  entity: CheckInEntity,
  authorColumn: "userId",
  timeColumn: "at",
  where: { isDeleted: false },
};

/** Loads the goal and the visible cheers of each check-in, and returns the views in the same order. */
export const loadCheckInViews = async (context: UserContext, checkIns: CheckInRecord[]) => {
  const { manager } = context.database;
  const [goals, cheers] = await Promise.all([
    manager.find(GoalEntity, {
      select: { id: true, title: true, emoji: true },
      where: { id: Any([...new Set(checkIns.map((checkIn) => checkIn.goalId))]) },
    }),
    manager.find(MessageEntity, {
      select: { id: true, checkInId: true, fromId: true, coupleId: true },
      where: { checkInId: Any(checkIns.map((checkIn) => checkIn.id)) },
    }),
  ]);

  const goalsById = new Map(goals.map((goal) => [goal.id, goal]));
  const visibleCheers = cheers.filter((cheer) =>
    canViewRecord(context.viewer, cheer.fromId, cheer),
  );
  const cheeredIds = new Set(visibleCheers.map((cheer) => cheer.checkInId));
  return checkIns.flatMap((checkIn) => {
    // The goal is missing only if its owner deleted their account after `checkIns` was read.
    const goal = goalsById.get(checkIn.goalId);
    return goal
      ? [toCheckInView({ checkIn, goal, isCheered: cheeredIds.has(checkIn.id) }, context)]
      : [];
  });
};

export const loadCheckInView = async (context: UserContext, checkIn: CheckInRecord) => {
  const [view] = await loadCheckInViews(context, [checkIn]);
  if (!view) throw new ApiError("notFound");
  return view;
};

export const getCheckIn = async (context: UserContext, id: string) => {
  const checkIn = await context.database.manager.findOneBy(CheckInEntity, { id, isDeleted: false });
  if (!checkIn || !canViewRecord(context.viewer, checkIn.userId, checkIn))
    throw new ApiError("notFound");
  return loadCheckInView(context, checkIn);
};

export const listCheckIns = async (context: UserContext, { query }: RouteInput<"listCheckIns">) => {
  const { records, nextCursor } = await findVisiblePage(context, CHECK_INS, {
    authorId: query.userId,
    cursor: query.cursor,
  });
  return { items: await loadCheckInViews(context, records), nextCursor };
};

export const findStoredCheckIn = async (context: UserContext, id: string) => {
  const checkIn = await context.database.manager.findOneBy(CheckInEntity, { id });
  if (!checkIn) return null;
  const view = checkIn.isDeleted
    ? ({ id, deleted: true } as const)
    : await loadCheckInView(context, checkIn);
  return { authorId: checkIn.userId, view };
};
