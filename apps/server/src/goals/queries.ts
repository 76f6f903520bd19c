import { ApiError } from "@bothways/core/errors";
import type { GoalRecord, GoalWithWeeks } from "@bothways/core/records";
import { canViewRecord } from "@bothways/core/rules/visibility";
import { toGoalView } from "@bothways/core/views/goals";
import { GoalEntity, WeekEntity } from "@bothways/db/entities/goals";
import { Any, type EntityManager, IsNull, Not, Or } from "typeorm";

import type { UserContext } from "../context";
import { findVisiblePage, type RecordCollection } from "../lib/visibleRecords";

export const GOALS: RecordCollection<GoalRecord, "createdAt"> = {
  entity: GoalEntity,
  authorColumn: "ownerId",
  timeColumn: "createdAt",
  where: { abandonReason: Or(IsNull(), Not("draftDiscarded")) },
};

export const loadGoalWeeks = async (
  manager: EntityManager,
  goals: GoalRecord[],
): Promise<GoalWithWeeks[]> => {
  const weeks = await manager.find(WeekEntity, {
    where: { goalId: Any(goals.map((goal) => goal.id)) },
    order: { weekIndex: "ASC" },
  });
  return goals.map((goal) => ({ ...goal, weeks: weeks.filter((week) => week.goalId === goal.id) }));
};

export const findGoal = async (manager: EntityManager, id: string) => {
  const [goal] = await loadGoalWeeks(manager, await manager.findBy(GoalEntity, { id }));
  return goal ?? null;
};

export const getGoal = async ({ database, viewer }: UserContext, id: string) => {
  const goal = await findGoal(database.manager, id);
  if (!goal || !canViewRecord(viewer, goal.ownerId, goal)) throw new ApiError("notFound");
  return toGoalView(goal);
};

export const listGoals = async (context: UserContext, query: { cursor?: string }) => {
  const { records, nextCursor } = await findVisiblePage(context, GOALS, query);
  const goals = await loadGoalWeeks(context.database.manager, records);
  return { items: goals.map(toGoalView), nextCursor };
};

export const findStoredGoal = async ({ database }: UserContext, id: string) => {
  const goal = await findGoal(database.manager, id);
  return goal && { authorId: goal.ownerId, view: toGoalView(goal) };
};
