import type { Story, StoryMonth } from "../contract/story";
import type { CheckInRecord, WeekRecord } from "../records";
import { getLongestStreak, getMetWeekStarts } from "../rules/streaks";

export type StoryWeek = Pick<WeekRecord, "weekStart" | "status" | "isRest" | "count">;

export const toStoryView = (partners: { userId: string; weeks: StoryWeek[] }[]): Story => {
  const weekStarts = partners.flatMap(({ weeks }) => weeks.map((week) => week.weekStart));
  const [ownMetWeekStarts = [], partnerMetWeekStarts] = partners.map(({ weeks }) =>
    getMetWeekStarts(weeks),
  );
  return {
    firstWeekStart: weekStarts.toSorted()[0] ?? null,
    bothMetWeekCount: [...ownMetWeekStarts].filter((weekStart) =>
      partnerMetWeekStarts?.has(weekStart),
    ).length,
    partners: partners.map(({ userId, weeks }) => ({
      userId,
      checkInCount: weeks.reduce((total, week) => total + week.count, 0),
      metWeekCount: getMetWeekStarts(weeks).size,
      longestStreakWeeks: getLongestStreak(weeks),
    })),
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
