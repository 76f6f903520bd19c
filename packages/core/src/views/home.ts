import type { Home } from "../contract/home";
import type { CoupleRecord, GoalWithWeeks, MessageRecord, UserRecord } from "../records";
import type { CoupleState } from "../rules/coupleState";
import { canViewGift, canViewRecord } from "../rules/visibility";
import { type CheckInDetails, toCheckInView } from "./checkIns";
import { toCoupleView } from "./couples";
import { toGiftView } from "./gifts";
import { toGoalView } from "./goals";
import { toLiveSessionView } from "./liveSessions";
import { toMessageView } from "./messages";
import { toPartnerView, toUserView } from "./users";
import type { ViewContext } from "./viewContext";

export type HomeRecords = Omit<CoupleState, "couple"> & {
  me: UserRecord;
  couple: CoupleRecord | null;
  lastEndedGoal: GoalWithWeeks | null;
  partnerLatestCheckIn: CheckInDetails | null;
  latestUnreadMessage: MessageRecord | null;
  hasHistory: boolean;
  storedCheckInIds: string[];
};

export const toHomeView = (records: HomeRecords, context: ViewContext): Home => {
  const {
    me,
    couple,
    members,
    lastEndedGoal,
    partnerLatestCheckIn: details,
    latestUnreadMessage: message,
  } = records;
  const partner = members.find((member) => member.id !== me.id);
  return {
    me: toUserView(me, context.now),
    partner: partner ? toPartnerView(partner, context.now) : null,
    couple: couple && toCoupleView({ couple, members }, context),
    goals: records.goals.filter((goal) => canViewRecord(me, goal.ownerId, goal)).map(toGoalView),
    gifts: records.gifts
      .filter((gift) => canViewGift(me, gift))
      .map((gift) => toGiftView(gift, context)),
    liveSessions: records.liveSessions
      .filter((session) => canViewRecord(me, session.userId, session))
      .map(toLiveSessionView),
    lastEndedGoal: lastEndedGoal && toGoalView(lastEndedGoal),
    partnerLatestCheckIn:
      details && canViewRecord(me, details.checkIn.userId, details.checkIn)
        ? toCheckInView(details, context)
        : null,
    latestUnreadMessage:
      message && canViewRecord(me, message.fromId, message)
        ? toMessageView(message, context)
        : null,
    hasHistory: records.hasHistory,
    storedCheckInIds: records.storedCheckInIds,
    serverTime: context.now.toISOString(),
  };
};
