import type { EntityManager } from "typeorm";

import { runStatement } from "./statement";

type SessionRow = {
  lastUsedAt: Date;
  userId: string;
  coupleId: string | null;
  partnerId: string | null;
  membershipExpiresAt: Date | null;
  coupleDueAt: Date | null;
};

const FIND_SESSION_SQL = `
  SELECT s."lastUsedAt", s."userId", u."coupleId", c."membershipExpiresAt", c."dueAt" AS "coupleDueAt",
    (SELECT p.id FROM users p WHERE p."coupleId" = u."coupleId" AND p.id <> u.id) AS "partnerId"
  FROM sessions s
  JOIN users u ON u.id = s."userId"
  LEFT JOIN couples c ON c.id = u."coupleId"
  WHERE s."tokenHash" = $1`;

/** Reads a session with everything that the access check needs. */
export const findSession = async (manager: EntityManager, tokenHash: string) => {
  const [row] = await runStatement<SessionRow>(manager, FIND_SESSION_SQL, [tokenHash]);
  return row;
};
