import { addCalendarDays, addCalendarWeeks, type LocalDate } from "@bothways/core/calendar/dates";
import type { Recap } from "@bothways/core/contract/recaps";
import { ApiError } from "@bothways/core/errors";
import { MAX_GOAL_LENGTH_WEEKS, PAGE_SIZE } from "@bothways/core/limits";
import { listVisibleScopes } from "@bothways/core/rules/visibility";
import { toMessageView } from "@bothways/core/views/messages";
import { toRecapSummaries } from "@bothways/core/views/recaps";
import { GoalEntity, WeekEntity } from "@bothways/db/entities/goals";
import { Any, Between } from "typeorm";

import { CHECK_INS, loadCheckInViews } from "../checkIns/queries";
import type { UserContext } from "../context";
import { GOALS } from "../goals/queries";
import { createLocalDateRange } from "../lib/localDateRange";
import { findVisibleRecords } from "../lib/visibleRecords";
import { MESSAGES } from "../messages/queries";

const MIN_DATE = "1970-01-01";
const MAX_DATE = "2999-12-31";

/** Finds the recaps whose Monday is in `[firstDate, lastDate]`. */
const findRecapSummaries = async (
  context: UserContext,
  { firstDate, lastDate }: { firstDate: LocalDate; lastDate: LocalDate },
) => {
  const startDate = Between(addCalendarWeeks(firstDate, -MAX_GOAL_LENGTH_WEEKS), lastDate);
  const goals = await findVisibleRecords(context, GOALS, { where: { startDate } });
  const weeks = await context.database.manager.findBy(WeekEntity, {
    goalId: Any(goals.map((goal) => goal.id)),
    weekStart: Between(firstDate, lastDate),
  });
  const userIds = listVisibleScopes(context.viewer).map((scope) => scope.authorId);
  return toRecapSummaries({ userIds, goals, weeks }, context.now);
};

/**
 * Returns a date from which there is more than a page of recaps up to `lastDate`, so that older weeks
 * need not be loaded. It counts only the viewer's own finished weeks, each of which has a recap.
 */
const findPageLowerBound = async ({ database, now, viewer }: UserContext, lastDate: LocalDate) => {
  const week = await database
    .createQueryBuilder(WeekEntity, "week")
    .innerJoin(GoalEntity.options.name, "goal", "goal.id = week.goalId")
    .select("CAST(week.weekStart AS text)", "weekStart")
    .where("goal.ownerId = :ownerId", { ownerId: viewer.id })
    .andWhere("week.status <> 'open' AND week.endsAt <= :now", { now })
    .andWhere("week.weekStart <= :lastDate", { lastDate })
    .groupBy("week.weekStart")
    .orderBy("week.weekStart", "DESC")
    .offset(PAGE_SIZE)
    .limit(1)
    .getRawOne<{ weekStart: LocalDate }>();
  return week?.weekStart ?? MIN_DATE;
};

export const listRecaps = async (context: UserContext, cursor: LocalDate | undefined) => {
  const lastDate = cursor === undefined ? MAX_DATE : addCalendarDays(cursor, -1);
  const firstDate = await findPageLowerBound(context, lastDate);
  const summaries = await findRecapSummaries(context, { firstDate, lastDate });
  const lastSummary = summaries.length > PAGE_SIZE ? summaries[PAGE_SIZE - 1] : undefined;
  return { items: summaries.slice(0, PAGE_SIZE), nextCursor: lastSummary?.weekStart ?? null };
};

export const getRecap = async (context: UserContext, weekStart: LocalDate): Promise<Recap> => {
  const { instant, localDate } = createLocalDateRange(weekStart, addCalendarDays(weekStart, 6));
  const [[summary], checkIns, messages] = await Promise.all([
    findRecapSummaries(context, { firstDate: weekStart, lastDate: weekStart }),
    findVisibleRecords(context, CHECK_INS, { where: { at: instant, localDate } }),
    findVisibleRecords(context, MESSAGES, { where: { sentAt: instant, localDate } }),
  ]);
  if (!summary) throw new ApiError("notFound");

  const checkInViews = await loadCheckInViews(context, checkIns.toReversed());
  return {
    weekStart,
    partners: summary.partners.map((partner) => ({
      ...partner,
      checkIns: checkInViews.filter((checkIn) => checkIn.userId === partner.userId),
    })),
    messages: messages.toReversed().map((message) => toMessageView(message, context)),
  };
};
