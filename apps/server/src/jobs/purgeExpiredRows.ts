import {
  AppleNonceEntity,
  SessionEntity,
  SignInChallengeEntity,
} from "@bothways/db/entities/accounts";
import { RateLimitEntity } from "@bothways/db/entities/rateLimits";
import { LessThan } from "typeorm";

import { getSessionIdleCutoff } from "../auth/sessions";
import type { ServerContext } from "../context";

// Such a job is left behind when its process is killed during its last attempt.
const DELETE_EXHAUSTED_JOBS_SQL = `
  SELECT graphile_worker.complete_jobs(
    ARRAY(SELECT id FROM graphile_worker.jobs WHERE attempts >= max_attempts AND locked_at IS NULL))`;

export const purgeExpiredRows = async ({ clock, database: { manager } }: ServerContext) => {
  const now = clock.now();
  await manager.delete(SignInChallengeEntity, { expiresAt: LessThan(now) });
  await manager.delete(AppleNonceEntity, { expiresAt: LessThan(now) });
  await manager.delete(SessionEntity, { lastUsedAt: LessThan(getSessionIdleCutoff(now)) });
  // The rate limiter stores epoch milliseconds of real time.
  await manager.delete(RateLimitEntity, { expire: LessThan(String(Date.now())) });
  await manager.query(DELETE_EXHAUSTED_JOBS_SQL);
};
