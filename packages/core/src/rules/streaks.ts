import { getWeekIndex, type LocalDate } from "../calendar/dates";

type StreakWeeks = {
  metWeekStarts: LocalDate[];
  /** Open and rest weeks: they do not extend a streak and do not break it. */
  neutralWeekStarts: LocalDate[];
};

/** Returns the most met weeks in a row. A missed week, or one with no goal, breaks a streak. */
export const getLongestStreak = ({ metWeekStarts, neutralWeekStarts }: StreakWeeks) => {
  const metWeeks = new Set(metWeekStarts);
  let longestStreak = 0;
  let streak = 0;
  let previousWeekStart: LocalDate | undefined;

  for (const weekStart of [...new Set([...metWeekStarts, ...neutralWeekStarts])].toSorted()) {
    if (previousWeekStart && getWeekIndex(previousWeekStart, weekStart) > 1) streak = 0;
    if (metWeeks.has(weekStart)) streak += 1;
    longestStreak = Math.max(longestStreak, streak);
    previousWeekStart = weekStart;
  }
  return longestStreak;
};
