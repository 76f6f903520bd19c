import {
  AppleNonceEntity,
  SessionEntity,
  SignInChallengeEntity,
} from "@bothways/db/entities/accounts";
import { RateLimitEntity } from "@bothways/db/entities/rateLimits";
import { LessThan } from "typeorm";

import { getSessionIdleCutoff } from "../auth/sessions";
import type { ServerContext } from "../context";

export const purgeExpiredRows = async ({ clock, database: { manager } }: ServerContext) => {
  const now = clock.now();
  await manager.delete(SignInChallengeEntity, { expiresAt: LessThan(now) });
  await manager.delete(AppleNonceEntity, { expiresAt: LessThan(now) });
  await manager.delete(SessionEntity, { lastUsedAt: LessThan(getSessionIdleCutoff(now)) });
  // The rate limiter stores epoch milliseconds of real time.
  await manager.delete(RateLimitEntity, { expire: LessThan(String(Date.now())) });
};
