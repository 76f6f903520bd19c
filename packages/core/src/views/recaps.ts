import type { RecapSummary, RecapWeek } from "../contract/recaps";
import type { GoalRecord, WeekRecord } from "../records";
import { toWeekView } from "./goals";

type GoalWeek = { goal: GoalRecord; week: WeekRecord };

const toRecapWeekView = ({ goal, week }: GoalWeek): RecapWeek => ({
  ...toWeekView(week),
  goalTitle: goal.title,
  goalEmoji: goal.emoji,
  goalLengthWeeks: goal.lengthWeeks,
});

/**
 * Derives the recaps of `weeks`, newest first: one for each Monday on which at least one week is over.
 * A week that was still open when its goal was ended is left out, not reported as missed.
 */
export const toRecapSummaries = (
  { userIds, goals, weeks }: { userIds: string[]; goals: GoalRecord[]; weeks: WeekRecord[] },
  now: Date,
): RecapSummary[] => {
  const goalsById = new Map(goals.map((goal) => [goal.id, goal]));
  const goalWeeksByStart = new Map<string, GoalWeek[]>();
  for (const week of weeks) {
    const goal = goalsById.get(week.goalId);
    if (!goal || (goal.endedAt && week.status === "open")) continue;
    goalWeeksByStart.set(week.weekStart, [
      ...(goalWeeksByStart.get(week.weekStart) ?? []),
      { goal, week },
    ]);
  }

  return [...goalWeeksByStart]
    .filter(([, goalWeeks]) => goalWeeks.some(({ week }) => week.endsAt <= now))
    .toSorted(([left], [right]) => (left < right ? 1 : -1))
    .map(([weekStart, goalWeeks]) => ({
      weekStart,
      partners: userIds.map((userId) => ({
        userId,
        weeks: goalWeeks
          .filter(({ goal }) => goal.ownerId === userId)
          .toSorted((left, right) => left.goal.createdAt.getTime() - right.goal.createdAt.getTime())
          .map(toRecapWeekView),
      })),
    }));
};
