import { getLocalDate } from "../calendar/zones";
import { ApiError } from "../errors";
import type { GoalWithWeeks, LiveSessionRecord, UserRecord } from "../records";
import { requireCheckInWeek } from "./checkInWeek";
import { type CoupleUpdate, getSharedCoupleId, notifyPartner } from "./coupleState";

/** Starts a live session, or returns the one that `owner` already has. */
export const startLiveSession = (
  update: CoupleUpdate,
  owner: UserRecord,
  { id, goal }: { id: string; goal: GoalWithWeeks },
) => {
  const current = update.liveSessions.find(
    ({ userId, status }) => userId === owner.id && status === "live",
  );
  if (current) return current;

  if (goal.endedAt) throw new ApiError("goalEnded");
  requireCheckInWeek(goal, { at: update.now, localDate: getLocalDate(update.now, owner.timezone) });
  const session: LiveSessionRecord = {
    id,
    coupleId: getSharedCoupleId(update),
    userId: owner.id,
    goalId: goal.id,
    startedAt: update.now,
    status: "live",
  };
  update.liveSessions.push(session);
  notifyPartner(update, owner.id, { kind: "liveSession", liveSessionId: id });
  return session;
};

export const finishLiveSession = (session: LiveSessionRecord) => {
  if (session.status === "live") session.status = "finished";
};
