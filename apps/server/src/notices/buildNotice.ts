import { getLocalDate } from "@bothways/core/calendar/zones";
import type { MessageKind } from "@bothways/core/contract/messages";
import type { Notice } from "@bothways/core/contract/notices";
import type { UserRecord } from "@bothways/core/records";
import type { NoticeEvent } from "@bothways/core/rules/noticeEvent";
import { findReminderWeek } from "@bothways/core/rules/reminders";
import { formatGoalTitle, MESSAGE_PHRASES } from "@bothways/core/text/phrases";
import { CheckInEntity, LiveSessionEntity } from "@bothways/db/entities/activity";
import { GiftEntity } from "@bothways/db/entities/gifts";
import { GoalEntity } from "@bothways/db/entities/goals";
import { MessageEntity } from "@bothways/db/entities/messages";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { subMinutes } from "date-fns/subMinutes";
import { type EntityManager, IsNull, MoreThan } from "typeorm";

import { findGoal } from "../goals/queries";
import {
  DEFAULT_MESSAGE_BODIES,
  describeProgress,
  describeRemainingWork,
  truncateBody,
} from "./wording";

const LIVE_NOTICE_LIFETIME_MINUTES = 30;

type NoticeScope = {
  manager: EntityManager;
  now: Date;
  recipient: UserRecord;
  partnerName: string;
};

/** Resolves to null when the event is stale: its record is gone, or what it says is no longer true. */
type ContentBuilder<Kind extends NoticeEvent["kind"]> = (
  scope: NoticeScope,
  event: Extract<NoticeEvent, { kind: Kind }>,
) => Promise<Omit<Notice, "kind"> | null>;

const buildCheckInContent: ContentBuilder<"checkIn"> = async ({ manager, partnerName }, event) => {
  const checkIn = await manager.findOneBy(CheckInEntity, { id: event.checkInId, isDeleted: false });
  if (!checkIn) return null;
  const goal = await manager.findOneByOrFail(GoalEntity, { id: checkIn.goalId });
  const summary = `${formatGoalTitle(goal)} · ${describeProgress(event)}`;
  return {
    title: `${partnerName} checked in`,
    body: checkIn.note ? `${summary}\n${checkIn.note}` : summary,
    target: { screen: "checkIn", checkInId: checkIn.id },
  };
};

const buildLiveSessionContent: ContentBuilder<"liveSession"> = async (
  { manager, now, partnerName },
  event,
) => {
  const startedAt = MoreThan(subMinutes(now, LIVE_NOTICE_LIFETIME_MINUTES));
  const session = await manager.findOneBy(LiveSessionEntity, {
    id: event.liveSessionId,
    status: "live",
    startedAt,
  });
  if (!session) return null;
  const goal = await manager.findOneByOrFail(GoalEntity, { id: session.goalId });
  return {
    title: `${partnerName} is doing it right now`,
    body: formatGoalTitle(goal),
    target: { screen: "us" },
  };
};

const buildMessageContent: ContentBuilder<MessageKind> = async (
  { manager, partnerName },
  event,
) => {
  const message = await manager.findOneBy(MessageEntity, { id: event.messageId });
  if (!message) return null;
  return {
    title: `${partnerName} ${MESSAGE_PHRASES[message.kind]}`,
    body: message.text ?? DEFAULT_MESSAGE_BODIES[message.kind],
    target: message.giftId ? { screen: "hints", giftId: message.giftId } : { screen: "messages" },
  };
};

const buildGiftNeededContent: ContentBuilder<"giftNeeded"> = async (
  { manager, partnerName },
  { goalId },
) => {
  const goal = await manager.findOneBy(GoalEntity, { id: goalId, endedAt: IsNull() });
  if (!goal || (await manager.existsBy(GiftEntity, { goalId }))) return null;
  return {
    title: `${partnerName} is waiting for a gift`,
    body: `Wrap a surprise for ${formatGoalTitle(goal)}.`,
    target: { screen: "wrapGift" },
  };
};

const buildGiftUnlockedContent: ContentBuilder<"giftUnlocked"> = async (
  { manager, partnerName },
  { giftId, goalId },
) => {
  if (!(await manager.existsBy(GiftEntity, { id: giftId, status: "unlocked" }))) return null;
  const goal = await manager.findOneByOrFail(GoalEntity, { id: goalId });
  return {
    title: "Your gift is ready to open",
    body: `You finished ${formatGoalTitle(goal)}. ${partnerName} wrapped something for you.`,
    target: { screen: "giftReveal", giftId },
  };
};

const buildReminderContent: ContentBuilder<"reminder"> = async (
  { manager, now, recipient },
  { goalId, date },
) => {
  const goal = await findGoal(manager, goalId);
  const week = goal && findReminderWeek(goal, date);
  if (!goal || !week || date !== getLocalDate(now, recipient.timezone)) return null;
  return {
    title: formatGoalTitle(goal),
    body: describeRemainingWork(week, date),
    target: { screen: "us" },
  };
};

const buildContent: ContentBuilder<NoticeEvent["kind"]> = async (scope, event) => {
  switch (event.kind) {
    case "checkIn":
      return buildCheckInContent(scope, event);
    case "liveSession":
      return buildLiveSessionContent(scope, event);
    case "giftNeeded":
      return buildGiftNeededContent(scope, event);
    case "giftUnlocked":
      return buildGiftUnlockedContent(scope, event);
    case "reminder":
      return buildReminderContent(scope, event);
    case "partnerJoined":
      return {
        title: `${scope.partnerName} joined you`,
        body: "It's the two of you now.",
        target: { screen: "us" },
      };
    case "recapReady":
      return {
        title: "Your weekly recap is ready",
        body: `See how the week of ${format(parseISO(event.weekStart), "d MMMM")} went.`,
        target: { screen: "recap", weekStart: event.weekStart },
      };
    default:
      return buildMessageContent(scope, event);
  }
};

export const buildNotice = async (
  scope: NoticeScope,
  event: NoticeEvent,
): Promise<Notice | null> => {
  const content = await buildContent(scope, event);
  return content && { kind: event.kind, ...content, body: truncateBody(content.body) };
};
