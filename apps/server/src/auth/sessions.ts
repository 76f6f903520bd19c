import type { SignInResult } from "@bothways/core/contract/auth";
import { ApiError } from "@bothways/core/errors";
import { SESSION_IDLE_LIFETIME_DAYS } from "@bothways/core/limits";
import type { UserRecord } from "@bothways/core/records";
import { toUserView } from "@bothways/core/views/users";
import { SessionEntity } from "@bothways/db/entities/accounts";
import { findSession } from "@bothways/db/sql/findSession";
import { subHours } from "date-fns/subHours";
import type { EntityManager } from "typeorm";

import type { ServerContext, UserContext } from "../context";
import { runUserTransaction } from "../couples/transaction";
import { endEventStreams } from "../events/endEventStreams";
import { createToken, hashToken } from "../lib/secrets";

// `lastUsedAt` is written at most this often, so that most requests only read their session.
const LAST_USE_PRECISION_HOURS = 1;

export const getSessionIdleCutoff = (now: Date) => subHours(now, SESSION_IDLE_LIFETIME_DAYS * 24);

export const createSession = async (
  manager: EntityManager,
  user: UserRecord,
  now: Date,
): Promise<SignInResult> => {
  const token = createToken();
  await manager.insert(SessionEntity, {
    tokenHash: hashToken(token),
    userId: user.id,
    lastUsedAt: now,
  });
  return { token, user: toUserView(user, now) };
};

export const authenticateToken = async (
  { clock, database: { manager } }: ServerContext,
  token: string,
) => {
  const now = clock.now();
  const tokenHash = hashToken(token);
  const session = await findSession(manager, tokenHash);
  if (!session || session.lastUsedAt < getSessionIdleCutoff(now))
    throw new ApiError("signInRequired");

  if (session.lastUsedAt < subHours(now, LAST_USE_PRECISION_HOURS)) {
    await manager.update(SessionEntity, { tokenHash }, { lastUsedAt: now });
  }
  return session;
};

export const signOut = (context: UserContext, token: string) =>
  runUserTransaction(context, async ({ manager, user }) => {
    user.pushToken = null;
    await manager.delete(SessionEntity, { tokenHash: hashToken(token) });
    await endEventStreams(manager, user.id);
  });
