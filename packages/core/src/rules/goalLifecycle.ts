import { daysInWeek } from "date-fns/constants";

import { addCalendarWeeks } from "../calendar/dates";
import { getLocalDate, getWeekBounds } from "../calendar/zones";
import type { GoalRecord, GoalWithWeeks, UserRecord } from "../records";
import { type CoupleUpdate, findGoalByStatus, queueNotice } from "./coupleState";
import { findGoalGift } from "./gifts";
import { getActivationStartDate } from "./goalStart";
import { isMembershipActive } from "./membership";

/** Sets `goal.weeks` to empty weeks from `goal.startDate`. Existing weeks keep their ids. */
export const scheduleWeeks = (update: CoupleUpdate, owner: UserRecord, goal: GoalWithWeeks) => {
  goal.weeks = Array.from({ length: goal.lengthWeeks }, (_, weekIndex) => {
    const weekStart = addCalendarWeeks(goal.startDate, weekIndex);
    return {
      id: goal.weeks[weekIndex]?.id ?? update.createId(),
      goalId: goal.id,
      weekIndex,
      weekStart,
      ...getWeekBounds(weekStart, owner.timezone),
      count: 0,
      dayCounts: Array.from({ length: daysInWeek }, () => 0),
      target: goal.weeklyTarget,
      status: "open",
      isRest: goal.weeks.some((week) => week.isRest && week.weekStart === weekStart),
      closedAt: null,
    };
  });
};

/** A draft activates once it has a gift, the couple has a membership and no other goal is active. */
export const activateReadyDraft = (update: CoupleUpdate, owner: UserRecord) => {
  const draft = findGoalByStatus(update, owner.id, "draft");
  if (!draft || !findGoalGift(update, draft)) return;
  if (!isMembershipActive(update.couple.membershipExpiresAt, update.now)) return;
  if (findGoalByStatus(update, owner.id, "active")) return;

  draft.status = "active";
  draft.startDate = getActivationStartDate(draft, getLocalDate(update.now, owner.timezone));
  scheduleWeeks(update, owner, draft);
};

/** Completes `goal` and unlocks its gift. An abandoned goal reclaims its gift if that is still wrapped. */
export const completeGoal = (update: CoupleUpdate, goal: GoalRecord) => {
  const gift =
    findGoalGift(update, goal) ??
    update.gifts.find(({ id, status }) => id === goal.releasedGiftId && status === "wrapped");
  goal.status = "completed";
  goal.abandonReason = null;
  goal.releasedGiftId = null;
  goal.endedAt = update.now;
  if (!gift) return;

  gift.goalId = goal.id;
  gift.status = "unlocked";
  gift.unlockedAt = update.now;
  queueNotice(update, goal.ownerId, { kind: "giftUnlocked", giftId: gift.id, goalId: goal.id });
};

/** Abandons `goal` and releases its gift, still wrapped. Weeks that are open stay open for good. */
export const abandonGoal = (
  update: CoupleUpdate,
  goal: GoalWithWeeks,
  reason: NonNullable<GoalRecord["abandonReason"]>,
) => {
  goal.abandonReason = goal.status === "draft" ? "draftDiscarded" : reason;
  goal.status = "abandoned";
  goal.endedAt = update.now;
  for (const week of goal.weeks) {
    if (week.status === "met") week.closedAt ??= update.now;
  }

  const gift = findGoalGift(update, goal);
  if (!gift) return;
  gift.goalId = null;
  goal.releasedGiftId = gift.id;
};
