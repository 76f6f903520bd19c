import type { Goal, Week } from "../contract/goals";
import type { GoalWithWeeks, WeekRecord } from "../records";
import { formatInstant } from "./viewContext";

export const toWeekView = (week: WeekRecord): Week => ({
  id: week.id,
  goalId: week.goalId,
  weekIndex: week.weekIndex,
  weekStart: week.weekStart,
  startsAt: week.startsAt.toISOString(),
  endsAt: week.endsAt.toISOString(),
  count: week.count,
  dayCounts: week.dayCounts,
  target: week.target,
  status: week.status,
  isRest: week.isRest,
  closedAt: formatInstant(week.closedAt),
});

export const toGoalView = (goal: GoalWithWeeks): Goal => ({
  id: goal.id,
  coupleId: goal.coupleId,
  ownerId: goal.ownerId,
  title: goal.title,
  emoji: goal.emoji,
  weeklyTarget: goal.weeklyTarget,
  lengthWeeks: goal.lengthWeeks,
  startDate: goal.startDate,
  startsImmediately: goal.startsImmediately,
  joinedFromGoalId: goal.joinedFromGoalId,
  status: goal.status,
  abandonReason: goal.abandonReason,
  createdAt: goal.createdAt.toISOString(),
  completedAt: goal.status === "completed" ? formatInstant(goal.endedAt) : null,
  endedAt: formatInstant(goal.endedAt),
  weeks: goal.weeks.map(toWeekView),
});
