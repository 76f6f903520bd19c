import type { Story, StoryMonth } from "../contract/story";
import type { CheckInRecord, WeekRecord } from "../records";
import { getLongestStreak } from "../rules/streaks";

export type StoryWeek = Pick<WeekRecord, "weekStart" | "status" | "isRest" | "count">;

const listWeekStarts = (weeks: StoryWeek[]) => [...new Set(weeks.map((week) => week.weekStart))];

const listMetWeekStarts = (weeks: StoryWeek[]) =>
  listWeekStarts(weeks.filter((week) => week.status === "met"));

export const toStoryView = (partners: { userId: string; weeks: StoryWeek[] }[]): Story => {
  const [ownMetWeeks = [], partnerMetWeeks = []] = partners.map(({ weeks }) =>
    listMetWeekStarts(weeks),
  );
  const partnerMetWeekSet = new Set(partnerMetWeeks);
  return {
    firstWeekStart: listWeekStarts(partners.flatMap(({ weeks }) => weeks)).toSorted()[0] ?? null,
    bothMetWeekCount: ownMetWeeks.filter((weekStart) => partnerMetWeekSet.has(weekStart)).length,
    partners: partners.map(({ userId, weeks }) => {
      const metWeekStarts = listMetWeekStarts(weeks);
      const neutralWeekStarts = listWeekStarts(
        weeks.filter((week) => week.isRest || week.status === "open"),
      );
      return {
        userId,
        checkInCount: weeks.reduce((total, week) => total + week.count, 0),
        metWeekCount: metWeekStarts.length,
        longestStreakWeeks: getLongestStreak({ metWeekStarts, neutralWeekStarts }),
      };
    }),
  };
};

export const toStoryMonthView = (checkIns: CheckInRecord[]): StoryMonth => {
  const daysByKey = new Map<string, StoryMonth["days"][number]>();
  for (const { localDate: date, userId } of checkIns) {
    const key = `${date} ${userId}`;
    daysByKey.set(key, { date, userId, count: (daysByKey.get(key)?.count ?? 0) + 1 });
  }
  return { days: [...daysByKey.values()] };
};
