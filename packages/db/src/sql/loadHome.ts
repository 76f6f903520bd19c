import type { HomeRecords } from "@bothways/core/views/home";
import type { EntityManager } from "typeorm";

import { COUPLE_STATE_SQL, GOAL_WITH_WEEKS_SQL } from "./loadCoupleStates";
import { reviveInstants, runStatement } from "./statement";

// $2 is JSON, whose length the planner ignores. With an array it would plan each call again.
const LOAD_HOME_SQL = `
  SELECT to_json(me) AS me, ${COUPLE_STATE_SQL},
    (SELECT to_json(goal) FROM (
      SELECT ${GOAL_WITH_WEEKS_SQL} FROM (
        SELECT * FROM goals
        WHERE "ownerId" = me.id AND "abandonReason" IS DISTINCT FROM 'draftDiscarded'
          AND "endedAt" IS NOT NULL
        ORDER BY "createdAt" DESC LIMIT 1) g
      WHERE g."endedAt" > $3
        OR NOT EXISTS (SELECT FROM goals WHERE "ownerId" = me.id AND "endedAt" IS NULL)) goal) AS "lastEndedGoal",
    (SELECT json_build_object(
        'checkIn', k,
        'goal', (SELECT json_build_object('title', title, 'emoji', emoji) FROM goals WHERE id = k."goalId"),
        'isCheered', EXISTS (SELECT FROM messages WHERE "checkInId" = k.id))
      FROM (
        SELECT * FROM check_ins
        WHERE "userId" = partner.id AND NOT "isDeleted"
        ORDER BY at DESC, id DESC LIMIT 1) k) AS "partnerLatestCheckIn",
    (SELECT to_json(message) FROM (
      SELECT * FROM messages WHERE "toId" = me.id AND NOT "isRead"
      ORDER BY "sentAt" DESC LIMIT 1) message) AS "latestUnreadMessage",
    EXISTS (SELECT FROM goals
      WHERE "ownerId" IN (me.id, partner.id) AND ("ownerId" = me.id OR "coupleId" = c.id)
        AND status <> 'draft' AND "abandonReason" IS DISTINCT FROM 'draftDiscarded')
      OR EXISTS (SELECT FROM gifts WHERE "giverId" = me.id AND status IN ('opened', 'withdrawn')) AS "hasHistory",
    ARRAY(SELECT pending_id FROM json_array_elements_text($2) pending_id
      WHERE (SELECT "userId" FROM check_ins WHERE id = pending_id::uuid) = me.id) AS "storedCheckInIds"
  FROM users me
  LEFT JOIN couples c ON c.id = me."coupleId"
  LEFT JOIN users partner ON partner."coupleId" = me."coupleId" AND partner.id <> me.id
  WHERE me.id = $1`;

/** Loads the candidate records of the home view in one snapshot. The view decides which are visible. */
export const loadHome = async (
  manager: EntityManager,
  {
    userId,
    pendingCheckInIds,
    goalEndedAfter,
  }: { userId: string; pendingCheckInIds: string[]; goalEndedAfter: Date },
) => {
  const [records] = await runStatement<HomeRecords>(manager, LOAD_HOME_SQL, [
    userId,
    JSON.stringify(pendingCheckInIds),
    goalEndedAfter,
  ]);
  return reviveInstants(records);
};
