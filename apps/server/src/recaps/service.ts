import { addCalendarDays, addCalendarWeeks, type LocalDate } from "@bothways/core/calendar/dates";
import type { Recap, RecapSummary } from "@bothways/core/contract/recaps";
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

export const listRecapSummaries = async (context: UserContext, cursor: LocalDate | undefined) => {
  const lastDate = cursor === undefined ? MAX_DATE : addCalendarDays(cursor, -1);
  const firstDate = await findPageLowerBound(context, lastDate);
  const summaries = await findRecapSummaries(context, { firstDate, lastDate });
  const lastSummary = summaries.length > PAGE_SIZE ? summaries[PAGE_SIZE - 1] : undefined;
  return { items: summaries.slice(0, PAGE_SIZE), nextCursor: lastSummary?.weekStart ?? null };
};

const getSunday = (weekStart: LocalDate) => addCalendarDays(weekStart, 6);

const filterByWeek = <Item extends { localDate: LocalDate }>(
  items: Item[],
  weekStart: LocalDate,
) => {
  const sunday = getSunday(weekStart);
  return items.filter(({ localDate }) => weekStart <= localDate && localDate <= sunday);
};

/** Adds the check-ins and messages to `summaries`, which are newest first, in a fixed number of queries. */
const loadRecaps = async (context: UserContext, summaries: RecapSummary[]): Promise<Recap[]> => {
  const newest = summaries.at(0);
  const oldest = summaries.at(-1);
  if (!newest || !oldest) return [];

  const { instant, localDate } = createLocalDateRange(
    oldest.weekStart,
    getSunday(newest.weekStart),
  );
  const [checkInRecords, messageRecords] = await Promise.all([
    findVisibleRecords(context, CHECK_INS, { where: { at: instant, localDate } }),
    findVisibleRecords(context, MESSAGES, { where: { sentAt: instant, localDate } }),
  ]);
  const checkIns = await loadCheckInViews(context, checkInRecords.toReversed());
  const messages = messageRecords.toReversed().map((message) => toMessageView(message, context));

  return summaries.map(({ weekStart, partners }) => ({
    weekStart,
    partners: partners.map((partner) => ({
      ...partner,
      checkIns: filterByWeek(checkIns, weekStart).filter(({ userId }) => userId === partner.userId),
    })),
    messages: filterByWeek(messages, weekStart),
  }));
};

export const listRecaps = async (context: UserContext, cursor: LocalDate | undefined) => {
  const { items: summaries, nextCursor } = await listRecapSummaries(context, cursor);
  return { items: await loadRecaps(context, summaries), nextCursor };
};

export const getRecap = async (context: UserContext, weekStart: LocalDate) => {
  const summaries = await findRecapSummaries(context, {
    firstDate: weekStart,
    lastDate: weekStart,
  });
  const [recap] = await loadRecaps(context, summaries);
  if (!recap) throw new ApiError("notFound");
  return recap;
};
