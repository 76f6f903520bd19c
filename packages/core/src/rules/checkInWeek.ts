import type { LocalDate } from "../calendar/dates";
import { ApiError } from "../errors";
import type { GoalWithWeeks } from "../records";
import { findWeekByDate } from "./weekProgress";

/** Returns the week of `goal` in which activity at `at`, on `localDate`, counts, or throws the reason. */
export const requireCheckInWeek = (
  goal: GoalWithWeeks,
  { at, localDate }: { at: Date; localDate: LocalDate },
) => {
  if (goal.status === "draft") throw new ApiError("goalIsDraft");
  if (goal.abandonReason === "draftDiscarded") throw new ApiError("goalEnded");
  if (localDate < goal.startDate) throw new ApiError("beforeGoalStart");

  const week = findWeekByDate(goal, localDate);
  const wasEndedEarly =
    goal.abandonReason === "endedByOwner" || goal.abandonReason === "leftCouple";
  if (!week || (wasEndedEarly && goal.endedAt && at >= goal.endedAt))
    throw new ApiError("afterGoalEnd");
  return week;
};
