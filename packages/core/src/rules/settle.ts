import { min } from "date-fns/min";

import type { UserRecord } from "../records";
import { type CoupleUpdate, findGoalByStatus, queueNotice } from "./coupleState";
import { bindWaitingGifts } from "./gifts";
import { abandonGoal, activateReadyDraft, completeGoal } from "./goalLifecycle";
import { getLiveSessionExpiry } from "./liveSessionExpiry";
import { getNextReminderTime, queueDueReminder } from "./reminders";

const listUnclosedWeeks = (update: CoupleUpdate, owner: UserRecord) =>
  findGoalByStatus(update, owner.id, "active")?.weeks.filter((week) => !week.closedAt) ?? [];

/** Closes the weeks that have ended. After downtime, only the latest recap gets a notice. */
const closeDueWeeks = (update: CoupleUpdate) => {
  const { couple, members, now } = update;
  const previousRecapWeekStart = couple.lastRecapWeekStart;

  for (const week of members.flatMap((member) => listUnclosedWeeks(update, member))) {
    if (week.endsAt > now) continue;
    week.closedAt = week.endsAt;
    if (week.status === "open") week.status = "missed";
    if (!couple.lastRecapWeekStart || week.weekStart > couple.lastRecapWeekStart) {
      couple.lastRecapWeekStart = week.weekStart;
    }
  }

  const weekStart = couple.lastRecapWeekStart;
  if (!weekStart || weekStart === previousRecapWeekStart) return;
  for (const member of members) queueNotice(update, member.id, { kind: "recapReady", weekStart });
};

const endFinishedGoal = (update: CoupleUpdate, owner: UserRecord) => {
  const goal = findGoalByStatus(update, owner.id, "active");
  if (!goal?.weeks.every((week) => week.closedAt)) return;
  if (goal.weeks.some((week) => week.status === "met")) completeGoal(update, goal);
  else abandonGoal(update, goal, "noWeekMet");
};

const listLiveSessions = (update: CoupleUpdate) =>
  update.liveSessions.filter(({ status }) => status === "live");

const getNextDeadline = (update: CoupleUpdate) => {
  const deadlines = [
    ...update.members.map((member) => listUnclosedWeeks(update, member)[0]?.endsAt ?? null),
    ...update.members.map((member) => getNextReminderTime(member, update.now)),
    ...listLiveSessions(update).map(getLiveSessionExpiry),
  ].filter((deadline) => deadline !== null);
  return deadlines.length > 0 ? min(deadlines) : null;
};

/**
 * Applies everything that follows from the records and `update.now`: closes weeks, ends goals, unlocks
 * and binds gifts, activates drafts, expires live sessions and queues reminders. It is idempotent.
 */
export const settleCouple = (update: CoupleUpdate) => {
  closeDueWeeks(update);
  for (const member of update.members) {
    endFinishedGoal(update, member);
    bindWaitingGifts(update, member);
    activateReadyDraft(update, member);
    queueDueReminder(update, member);
  }
  for (const session of listLiveSessions(update)) {
    if (getLiveSessionExpiry(session) <= update.now) session.status = "expired";
  }

  const dueAt = getNextDeadline(update);
  if (dueAt?.getTime() !== update.couple.dueAt?.getTime()) update.couple.dueAt = dueAt;
};
