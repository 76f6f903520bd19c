import { addCalendarDays } from "@bothways/core/calendar/dates";
import type { Story, StoryMonth } from "@bothways/core/contract/story";
import { listVisibleScopes } from "@bothways/core/rules/visibility";
import { type StoryWeek, toStoryMonthView, toStoryView } from "@bothways/core/views/story";
import { GoalEntity, WeekEntity } from "@bothways/db/entities/goals";
import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { parseISO } from "date-fns/parseISO";

import { CHECK_INS } from "../checkIns/queries";
import type { UserContext } from "../context";
import { createLocalDateRange } from "../lib/localDateRange";
import { findVisibleRecords } from "../lib/visibleRecords";

/** Finds one person's weeks that began before `now` and before their goal ended. */
const findStartedWeeks = (
  { database, now }: UserContext,
  { authorId, coupleId }: { authorId: string; coupleId?: string },
) => {
  const query = database
    .createQueryBuilder(WeekEntity, "week")
    .innerJoin(GoalEntity.options.name, "goal", "goal.id = week.goalId")
    .select("CAST(week.weekStart AS text)", "weekStart")
    .addSelect("week.status", "status")
    .addSelect("week.isRest", "isRest")
    .addSelect("week.count", "count")
    .where("goal.ownerId = :authorId", { authorId })
    .andWhere("(week.count > 0 OR week.startsAt <= coalesce(goal.endedAt, :now))", { now });
  if (coupleId) query.andWhere("goal.coupleId = :coupleId", { coupleId });
  return query.getRawMany<StoryWeek>();
};

export const getStory = async (context: UserContext): Promise<Story> => {
  const partners = listVisibleScopes(context.viewer).map(async (scope) => ({
    userId: scope.authorId,
    weeks: await findStartedWeeks(context, scope),
  }));
  return toStoryView(await Promise.all(partners));
};

export const getStoryMonth = async (context: UserContext, month: string): Promise<StoryMonth> => {
  const firstDate = `${month}-01`;
  const lastDate = addCalendarDays(firstDate, getDaysInMonth(parseISO(firstDate)) - 1);
  const { instant, localDate } = createLocalDateRange(firstDate, lastDate);
  return toStoryMonthView(
    await findVisibleRecords(context, CHECK_INS, { where: { at: instant, localDate } }),
  );
};
