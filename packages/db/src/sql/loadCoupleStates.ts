import type { CoupleState } from "@bothways/core/rules/coupleState";
import type { EntityManager } from "typeorm";

import { reviveInstants, runStatement } from "./statement";

/** The columns of goal `g`, with its weeks nested. */
export const GOAL_WITH_WEEKS_SQL = `
  g.*, (SELECT coalesce(json_agg(w ORDER BY w."weekIndex"), '[]') FROM weeks w WHERE w."goalId" = g.id) AS weeks`;

/** The columns of a `CoupleState` for couple `c`. */
export const COUPLE_STATE_SQL = `
  to_json(c) AS couple,
  (SELECT coalesce(json_agg(m ORDER BY m.id <> c."inviterId"), '[]')
    FROM users m WHERE m."coupleId" = c.id) AS members,
  (SELECT coalesce(json_agg(goal ORDER BY goal."createdAt"), '[]')
    FROM (SELECT ${GOAL_WITH_WEEKS_SQL} FROM users m JOIN goals g ON g."ownerId" = m.id
      WHERE m."coupleId" = c.id AND g."endedAt" IS NULL) goal) AS goals,
  (SELECT coalesce(json_agg(gift ORDER BY gift."createdAt"), '[]')
    FROM users m JOIN gifts gift ON gift."giverId" = m.id
    WHERE m."coupleId" = c.id AND gift.status IN ('wrapped', 'unlocked')) AS gifts,
  (SELECT coalesce(json_agg(l), '[]')
    FROM users m JOIN live_sessions l ON l."userId" = m.id
    WHERE m."coupleId" = c.id AND l.status = 'live') AS "liveSessions"`;

/** `xmin` is PostgreSQL's own row version. It changes whenever the couple is locked or settled. */
export type CoupleVersion = { coupleId: string; xmin: string };

// Unlike SELECT … FOR UPDATE, an UPDATE also changes `xmin`.
const LOCK_COUPLE_SQL = `UPDATE couples SET id = id WHERE id = $1`;
const LOAD_STATE_SQL = `SELECT ${COUPLE_STATE_SQL} FROM couples c WHERE c.id = $1`;

/**
 * Locks the couple's row and loads its state; undefined if the couple no longer exists. The load is a
 * second statement so that its snapshot includes the writes of whoever held the lock before.
 */
export const lockCoupleState = async (manager: EntityManager, coupleId: string) => {
  // A connection runs its statements in the order of the calls, so both share one round trip.
  const [, [state]] = await Promise.all([
    runStatement(manager, LOCK_COUPLE_SQL, [coupleId]),
    runStatement<CoupleState>(manager, LOAD_STATE_SQL, [coupleId]),
  ]);
  return reviveInstants(state);
};

const LOAD_VERSIONED_STATE_SQL = `SELECT c.xmin, ${COUPLE_STATE_SQL} FROM couples c WHERE c.id = $1`;

/** Loads a couple's state without locking it, with the version that `saveChanges` can check. */
export const loadVersionedCoupleState = async (manager: EntityManager, coupleId: string) => {
  const [row] = await runStatement<CoupleState & { xmin: string }>(
    manager,
    LOAD_VERSIONED_STATE_SQL,
    [coupleId],
  );
  return row && { state: reviveInstants(row), version: { coupleId, xmin: row.xmin } };
};

const LOCK_DUE_COUPLES_SQL = `
  SELECT id FROM couples WHERE "dueAt" <= $1 ORDER BY "dueAt" LIMIT $2 FOR UPDATE SKIP LOCKED`;
const LOAD_STATES_SQL = `SELECT ${COUPLE_STATE_SQL} FROM couples c WHERE c.id = ANY($1)`;

/** Locks and loads up to `limit` couples that are due at `now` and that no other transaction holds. */
export const lockDueCoupleStates = async (
  manager: EntityManager,
  { now, limit }: { now: Date; limit: number },
) => {
  const couples = await runStatement<{ id: string }>(manager, LOCK_DUE_COUPLES_SQL, [now, limit]);
  if (couples.length === 0) return [];
  const coupleIds = couples.map((couple) => couple.id);
  return reviveInstants(await runStatement<CoupleState>(manager, LOAD_STATES_SQL, [coupleIds]));
};
