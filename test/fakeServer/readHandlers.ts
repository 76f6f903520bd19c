import { getWeekStart } from "@bothways/core/calendar/dates";
import { ApiError } from "@bothways/core/errors";
import type { CheckInRecord } from "@bothways/core/records";
import { canViewGift, canViewRecord } from "@bothways/core/rules/visibility";
import { toCheckInView } from "@bothways/core/views/checkIns";
import { toGiftView } from "@bothways/core/views/gifts";
import { toGoalView } from "@bothways/core/views/goals";
import { toHomeView } from "@bothways/core/views/home";
import { toMessageView } from "@bothways/core/views/messages";
import { toRecapSummaries } from "@bothways/core/views/recaps";
import { toStoryMonthView, toStoryView } from "@bothways/core/views/story";

import type { Handlers, UserContext } from "./context";
import { loadCurrentRecords, requireRecord } from "./database";

// Each `list` function selects what the viewer may see, newest first.
const listGoals = ({ database, viewer }: UserContext) =>
  database.goals.filter((goal) => canViewRecord(viewer, goal.ownerId, goal)).toReversed();

const listGifts = ({ database, viewer }: UserContext) =>
  database.gifts.filter((gift) => canViewGift(viewer, gift)).toReversed();

const listCheckIns = ({ database, viewer }: UserContext) =>
  database.checkIns
    .filter((checkIn) => canViewRecord(viewer, checkIn.userId, checkIn))
    .toReversed();

const listMessages = ({ database, viewer }: UserContext) =>
  database.messages
    .filter((message) => canViewRecord(viewer, message.fromId, message))
    .toReversed();

/** The viewer's id comes first. */
const getMemberIds = ({ database, viewer }: UserContext) => [
  ...new Set([viewer, ...loadCurrentRecords(database, viewer).members].map(({ id }) => id)),
];

export const loadCheckInDetails = (context: UserContext, checkIn: CheckInRecord) => ({
  checkIn,
  goal: requireRecord(context.database.goals, checkIn.goalId),
  isCheered: listMessages(context).some(({ checkInId }) => checkInId === checkIn.id),
});

const listCheckInViews = (context: UserContext) =>
  listCheckIns(context).map((checkIn) =>
    toCheckInView(loadCheckInDetails(context, checkIn), context),
  );

const listMessageViews = (context: UserContext) =>
  listMessages(context).map((message) => toMessageView(message, context));

const listRecapSummaries = (context: UserContext) => {
  const goals = listGoals(context);
  const weeks = goals.flatMap((goal) => goal.weeks);
  return toRecapSummaries({ userIds: getMemberIds(context), goals, weeks }, context.now);
};

const toSinglePage = <Item>(items: Item[]) => ({ items, nextCursor: null });

export const readHandlers: Handlers = {
  getClientConfig: ({ config }) => config,
  getHome: (context, { query: { pendingCheckInIds = [] } }) => {
    const { database, viewer: me } = context;

    const partnerCheckIn = listCheckIns(context).find(({ userId }) => userId !== me.id);
    const records = {
      ...loadCurrentRecords(database, me),
      me,
      lastEndedGoal:
        listGoals(context).find(({ ownerId, endedAt }) => ownerId === me.id && endedAt) ?? null,
      partnerLatestCheckIn: partnerCheckIn ? loadCheckInDetails(context, partnerCheckIn) : null,
      latestUnreadMessage:
        listMessages(context).find(({ toId, isRead }) => toId === me.id && !isRead) ?? null,
      hasHistory: listGoals(context).some(({ weeks }) => weeks.length > 0),
      storedCheckInIds: database.checkIns
        .map(({ id }) => id)
        .filter((id) => pendingCheckInIds.includes(id)),
    };
    return toHomeView(records, context);
  },
  listGoals: (context) => toSinglePage(listGoals(context).map(toGoalView)),
  getGoal: (context, { params }) => toGoalView(requireRecord(listGoals(context), params.id)),
  listPastGifts: (context) =>
    toSinglePage(
      listGifts(context)
        .filter(({ status }) => status === "opened")
        .map((gift) => toGiftView(gift, context)),
    ),
  getGift: (context, { params }) =>
    toGiftView(requireRecord(listGifts(context), params.id), context),
  listCheckIns: (context, { query }) =>
    toSinglePage(
      listCheckInViews(context).filter(({ userId }) => !query.userId || userId === query.userId),
    ),
  getCheckIn: (context, { params }) => requireRecord(listCheckInViews(context), params.id),
  listMessages: (context, { query }) =>
    toSinglePage(
      listMessageViews(context).filter(({ giftId }) => !query.giftId || giftId === query.giftId),
    ),
  listRecapSummaries: (context) => toSinglePage(listRecapSummaries(context)),
  getRecap: (context, { params: { weekStart } }) => {
    const summary = listRecapSummaries(context).find((recap) => recap.weekStart === weekStart);
    if (!summary) throw new ApiError("notFound");
    const isInWeek = ({ localDate }: { localDate: string }) =>
      getWeekStart(localDate) === weekStart;
    const checkIns = listCheckInViews(context).filter(isInWeek).toReversed();
    return {
      weekStart,
      partners: summary.partners.map((partner) => ({
        ...partner,
        checkIns: checkIns.filter(({ userId }) => userId === partner.userId),
      })),
      messages: listMessageViews(context).filter(isInWeek).toReversed(),
    };
  },
  getStory: (context) =>
    toStoryView(
      getMemberIds(context).map((userId) => ({
        userId,
        weeks: listGoals(context)
          .flatMap((goal) => (goal.ownerId === userId ? goal.weeks : []))
          .filter(({ startsAt }) => startsAt <= context.now),
      })),
    ),
  getStoryMonth: (context, { params }) =>
    toStoryMonthView(
      listCheckIns(context).filter(({ localDate }) => localDate.startsWith(params.month)),
    ),
  getExportSummary: (context) => ({
    checkInCount: listCheckIns(context).length,
    messageCount: listMessages(context).length,
    imageCount: context.database.mediaByKey.size,
    estimatedBytes: Buffer.concat([...context.database.mediaByKey.values()]).length,
  }),
};
