import { addCalendarDays, addCalendarWeeks, type LocalDate } from "@bothways/core/calendar/dates";
import type { Recap } from "@bothways/core/contract/recaps";
import { ApiError } from "@bothways/core/errors";
import { MAX_GOAL_LENGTH_WEEKS, PAGE_SIZE } from "@bothways/core/limits";
import type { GoalRecord, WeekRecord } from "@bothways/core/records";
import { listVisibleScopes } from "@bothways/core/rules/visibility";
import { toMessageView } from "@bothways/core/views/messages";
import { toRecapSummaries } from "@bothways/core/views/recaps";
import { WeekEntity } from "@bothways/db/entities/goals";
import { Any, Between, type FindOptionsWhere, LessThan } from "typeorm";

import { CHECK_INS, loadCheckInViews } from "../checkIns/queries";
import type { UserContext } from "../context";
import { GOALS } from "../goals/queries";
import { createLocalDateRange } from "../lib/localDateRange";
import { findVisibleRecords } from "../lib/visibleRecords";
import { MESSAGES } from "../messages/queries";

type RecapFilter = { goals?: FindOptionsWhere<GoalRecord>; weeks?: FindOptionsWhere<WeekRecord> };

const findRecapSummaries = async (context: UserContext, filter: RecapFilter) => {
  const goals = await findVisibleRecords(context, GOALS, { where: filter.goals });
  const goalId = Any(goals.map((goal) => goal.id));
  const weeks = await context.database.manager.findBy(WeekEntity, { ...filter.weeks, goalId });
  const userIds = listVisibleScopes(context.viewer).map((scope) => scope.authorId);
  return toRecapSummaries({ userIds, goals, weeks }, context.now);
};

export const listRecaps = async (context: UserContext, cursor: LocalDate | undefined) => {
  const filter =
    cursor === undefined
      ? {}
      : { goals: { startDate: LessThan(cursor) }, weeks: { weekStart: LessThan(cursor) } };
  const summaries = await findRecapSummaries(context, filter);
  const lastSummary = summaries.length > PAGE_SIZE ? summaries[PAGE_SIZE - 1] : undefined;
  return { items: summaries.slice(0, PAGE_SIZE), nextCursor: lastSummary?.weekStart ?? null };
};

export const getRecap = async (context: UserContext, weekStart: LocalDate): Promise<Recap> => {
  const { instant, localDate } = createLocalDateRange(weekStart, addCalendarDays(weekStart, 6));
  const startDate = Between(addCalendarWeeks(weekStart, -MAX_GOAL_LENGTH_WEEKS), weekStart);
  const [[summary], checkIns, messages] = await Promise.all([
    findRecapSummaries(context, { goals: { startDate }, weeks: { weekStart } }),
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
