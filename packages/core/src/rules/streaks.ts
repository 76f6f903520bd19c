import { getWeekIndex, type LocalDate } from "../calendar/dates";
import type { WeekRecord } from "../records";

type StreakWeek = Pick<WeekRecord, "weekStart" | "status" | "isRest">;

const getWeekStarts = (weeks: StreakWeek[]) => new Set(weeks.map((week) => week.weekStart));

/** Two goals can share a calendar week, which is met if either goal met it. */
export const getMetWeekStarts = (weeks: StreakWeek[]) =>
  getWeekStarts(weeks.filter((week) => week.status === "met"));

/**
 * Returns the most met weeks in a row. A missed week, or one with no goal, breaks a streak; an open
 * week or a rest week neither extends nor breaks it.
 */
export const getLongestStreak = (weeks: StreakWeek[]) => {
  const metWeekStarts = getMetWeekStarts(weeks);
  const missedWeekStarts = getWeekStarts(
    weeks.filter((week) => week.status === "missed" && !week.isRest),
  );
  let longestStreak = 0;
  let streak = 0;
  let previousWeekStart: LocalDate | undefined;

  for (const weekStart of [...getWeekStarts(weeks)].toSorted()) {
    if (previousWeekStart && getWeekIndex(previousWeekStart, weekStart) > 1) streak = 0;
    if (metWeekStarts.has(weekStart)) streak += 1;
    else if (missedWeekStarts.has(weekStart)) streak = 0;
    longestStreak = Math.max(longestStreak, streak);
    previousWeekStart = weekStart;
  }
  return longestStreak;
};
