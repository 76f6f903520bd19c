import type { LiveSession } from "../contract/liveSessions";
import type { LiveSessionRecord } from "../records";
import { getLiveSessionExpiry } from "../rules/liveSessionExpiry";

export const toLiveSessionView = (session: LiveSessionRecord): LiveSession => ({
  id: session.id,
  goalId: session.goalId,
  userId: session.userId,
  startedAt: session.startedAt.toISOString(),
  expiresAt: getLiveSessionExpiry(session).toISOString(),
  status: session.status,
});
