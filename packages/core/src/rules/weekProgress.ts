import { getWeekdayIndex, getWeekIndex, type LocalDate } from "../calendar/dates";
import type { Week } from "../contract/goals";

type WeekProgress = Pick<Week, "count" | "dayCounts" | "target" | "status">;

/** Returns `week` with one check-in on `date` added or removed. A met week stays met. */
export const adjustWeekCount = <Item extends WeekProgress>(
  week: Item,
  date: LocalDate,
  delta: 1 | -1,
): Item => {
  const count = week.count + delta;
  const dayIndex = getWeekdayIndex(date);
  return {
    ...week,
    count,
    dayCounts: week.dayCounts.map((dayCount, index) =>
      index === dayIndex ? dayCount + delta : dayCount,
    ),
    status: count >= week.target ? "met" : week.status,
  };
};

export const findWeekByDate = <Item>(
  goal: { startDate: LocalDate; weeks: Item[] },
  date: LocalDate,
) => goal.weeks[getWeekIndex(goal.startDate, date)];

type WeekActivity = Pick<Week, "count" | "status" | "weekStart"> & {
  closedAt: Date | string | null;
};

const isWeekUnused = (week: WeekActivity) =>
  week.count === 0 && week.status === "open" && !week.closedAt;

/** The start can change until the first check-in or the first week's close. */
export const canChangeStart = (weeks: WeekActivity[]) => weeks.every(isWeekUnused);

/** A week with activity has begun even if westward travel has moved `today` back before it. */
export const listUnstartedWeeks = <Item extends WeekActivity>(weeks: Item[], today: LocalDate) =>
  weeks.filter((week) => week.weekStart > today && isWeekUnused(week));
