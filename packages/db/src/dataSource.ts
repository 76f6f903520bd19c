import { runMigrations as runJobQueueMigrations } from "graphile-worker";
import { DataSource } from "typeorm";

import {
  AppleAccountEntity,
  AppleNonceEntity,
  SessionEntity,
  SignInChallengeEntity,
  UserEntity,
} from "./entities/accounts";
import { CheckInEntity, LiveSessionEntity } from "./entities/activity";
import { CoupleEntity, PurchaseEntity } from "./entities/couples";
import { GiftEntity } from "./entities/gifts";
import { GoalEntity, WeekEntity } from "./entities/goals";
import { HeldNoticesEntity } from "./entities/heldNotices";
import { MediaEntity } from "./entities/media";
import { MessageEntity } from "./entities/messages";
import { RateLimitEntity } from "./entities/rateLimits";
import { CreateSchema } from "./migrations/1799400000000-createSchema";

const CONNECT_TIMEOUT_MS = 5000;

export const createDataSource = ({ url, poolSize }: { url: string; poolSize?: number }) =>
  new DataSource({
    type: "postgres",
    url,
    poolSize,
    connectTimeoutMS: CONNECT_TIMEOUT_MS,
    installExtensions: false,
    synchronize: false,
    entities: [
      UserEntity,
      SessionEntity,
      SignInChallengeEntity,
      AppleAccountEntity,
      AppleNonceEntity,
      CoupleEntity,
      PurchaseEntity,
      GoalEntity,
      WeekEntity,
      CheckInEntity,
      LiveSessionEntity,
      GiftEntity,
      MessageEntity,
      MediaEntity,
      HeldNoticesEntity,
      RateLimitEntity,
    ],
    migrations: [CreateSchema],
  });

/** Applies the pending migrations of the application and of the job queue. */
export const migrateDatabase = async (url: string) => {
  const dataSource = await createDataSource({ url }).initialize();
  try {
    await dataSource.runMigrations();
  } finally {
    await dataSource.destroy();
  }
  await runJobQueueMigrations({ connectionString: url });
};
