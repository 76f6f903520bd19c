import { addCalendarWeeks, getNextMonday, getWeekStart, type LocalDate } from "../calendar/dates";
import { createFieldError } from "../errors";
import { MAX_START_DELAY_WEEKS } from "../limits";
import type { GoalRecord } from "../records";

type GoalStart = Pick<GoalRecord, "startDate" | "startsImmediately">;

/** Resolves `start` (`"today"`, `"nextMonday"` or a Monday's date) against the owner's `today`. */
export const resolveGoalStart = (start: string, today: LocalDate): GoalStart => {
  if (start === "today") return { startDate: getWeekStart(today), startsImmediately: true };
  if (start === "nextMonday") return { startDate: getNextMonday(today), startsImmediately: false };
  if (start < today) throw createFieldError("start", "That Monday has passed. Pick a coming one.");
  if (start > addCalendarWeeks(today, MAX_START_DELAY_WEEKS)) {
    throw createFieldError("start", `Pick a Monday in the next ${MAX_START_DELAY_WEEKS} weeks.`);
  }
  return { startDate: start, startsImmediately: false };
};

/** Returns the start date that a draft gets if it activates on `today`. */
export const getActivationStartDate = (draft: GoalStart, today: LocalDate) => {
  const thisMonday = getWeekStart(today);
  if (draft.startsImmediately) return thisMonday;
  if (draft.startDate >= today) return draft.startDate;
  return today === thisMonday ? thisMonday : getNextMonday(today);
};
