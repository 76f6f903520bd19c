import type { MigrationInterface, QueryRunner } from "typeorm";

const CREATE_SCHEMA_SQL = `
  CREATE TABLE "users" (
    "id" uuid NOT NULL,
    "email" text,
    "displayName" text,
    "coupleId" uuid,
    "hue" text NOT NULL,
    "timezone" text NOT NULL,
    "pushToken" text,
    "notificationsEnabled" boolean NOT NULL,
    "mutedNoticeKinds" text array NOT NULL,
    "discreetNotices" boolean NOT NULL,
    "quietHours" jsonb,
    "reminder" jsonb,
    "lastReminderDate" date,
    "lastHintRequestedAt" timestamptz,
    "createdAt" timestamptz NOT NULL,
    CONSTRAINT "UQ_97672ac88f789774dd47f7c8be3" UNIQUE ("email"),
    CONSTRAINT "UQ_a9426b4f3253b5d655fad433654" UNIQUE ("pushToken"),
    CONSTRAINT "users_one_per_hue" UNIQUE ("coupleId", "hue"),
    CONSTRAINT "users_two_hues" CHECK ("hue" IN ('first', 'second')),
    CONSTRAINT "PK_a3ffb1c0c8416b9fc6f907b7433" PRIMARY KEY ("id")
  );

  CREATE TABLE "sessions" (
    "tokenHash" text NOT NULL,
    "userId" uuid NOT NULL,
    "lastUsedAt" timestamptz NOT NULL,
    CONSTRAINT "PK_bace6c68efc156fddac9b14bda2" PRIMARY KEY ("tokenHash")
  );
  CREATE INDEX "sessions_userId" ON "sessions" ("userId");

  CREATE TABLE "sign_in_challenges" (
    "tokenHash" text NOT NULL,
    "email" text NOT NULL,
    "codeHash" text NOT NULL,
    "failedAttemptCount" integer NOT NULL,
    "expiresAt" timestamptz NOT NULL,
    CONSTRAINT "PK_c023ee579414de8043fcb48f8b7" PRIMARY KEY ("tokenHash")
  );
  CREATE INDEX "sign_in_challenges_email" ON "sign_in_challenges" ("email");

  CREATE TABLE "apple_accounts" (
    "subject" text NOT NULL,
    "userId" uuid NOT NULL,
    "encryptedRefreshToken" text NOT NULL,
    CONSTRAINT "PK_9ba0cd055744453276711798145" PRIMARY KEY ("subject")
  );
  CREATE INDEX "apple_accounts_userId" ON "apple_accounts" ("userId");

  CREATE TABLE "apple_nonces" (
    "nonceHash" text NOT NULL,
    "expiresAt" timestamptz NOT NULL,
    CONSTRAINT "PK_7b9a8a7d99c3db518354477758a" PRIMARY KEY ("nonceHash")
  );

  CREATE TABLE "couples" (
    "id" uuid NOT NULL,
    "inviterId" uuid NOT NULL,
    "inviteCode" text NOT NULL,
    "inviteExpiresAt" timestamptz NOT NULL,
    "pairedAt" timestamptz,
    "membershipOwnerId" uuid,
    "membershipExpiresAt" timestamptz,
    "lastRecapWeekStart" date,
    "dueAt" timestamptz,
    CONSTRAINT "UQ_dc2b0fdc3af933054ec6b484047" UNIQUE ("inviteCode"),
    CONSTRAINT "PK_bd7364cfee909d0cb1912bb25f0" PRIMARY KEY ("id")
  );
  CREATE INDEX "couples_dueAt" ON "couples" ("dueAt") WHERE "dueAt" IS NOT NULL;

  CREATE TABLE "purchases" (
    "id" text NOT NULL,
    "userId" uuid NOT NULL,
    "expiresAt" timestamptz NOT NULL,
    CONSTRAINT "PK_1d55032f37a34c6eceacbbca6b8" PRIMARY KEY ("id")
  );
  CREATE INDEX "purchases_userId" ON "purchases" ("userId");

  CREATE TABLE "goals" (
    "id" uuid NOT NULL,
    "coupleId" uuid,
    "ownerId" uuid NOT NULL,
    "title" text NOT NULL,
    "emoji" text,
    "weeklyTarget" smallint NOT NULL,
    "lengthWeeks" smallint NOT NULL,
    "startDate" date NOT NULL,
    "startsImmediately" boolean NOT NULL,
    "joinedFromGoalId" uuid,
    "status" text NOT NULL,
    "abandonReason" text,
    "isGiftRequested" boolean NOT NULL,
    "releasedGiftId" uuid,
    "createdAt" timestamptz NOT NULL,
    "endedAt" timestamptz,
    CONSTRAINT "goals_start_on_monday" CHECK (extract(isodow FROM "startDate") = 1),
    CONSTRAINT "goals_status_matches_end" CHECK (("status" IN ('active', 'draft')) = ("endedAt" IS NULL)),
    CONSTRAINT "goals_one_active_and_one_draft" EXCLUDE USING btree ("ownerId" WITH =, "status" WITH =) WHERE ("endedAt" IS NULL) DEFERRABLE INITIALLY IMMEDIATE,
    CONSTRAINT "PK_26e17b251afab35580dff769223" PRIMARY KEY ("id")
  );
  CREATE INDEX "goals_ownerId_createdAt" ON "goals" ("ownerId", "createdAt", "id");
  CREATE INDEX "goals_joinedFromGoalId" ON "goals" ("joinedFromGoalId") WHERE "joinedFromGoalId" IS NOT NULL;

  CREATE TABLE "weeks" (
    "id" uuid NOT NULL,
    "goalId" uuid NOT NULL,
    "weekIndex" smallint NOT NULL,
    "weekStart" date NOT NULL,
    "startsAt" timestamptz NOT NULL,
    "endsAt" timestamptz NOT NULL,
    "count" integer NOT NULL,
    "dayCounts" integer array NOT NULL,
    "target" smallint NOT NULL,
    "status" text NOT NULL,
    "isRest" boolean NOT NULL,
    "closedAt" timestamptz,
    CONSTRAINT "weeks_one_per_index" UNIQUE ("goalId", "weekIndex"),
    CONSTRAINT "PK_003488ee2ca80ef0c85a02a8065" PRIMARY KEY ("id")
  );

  CREATE TABLE "check_ins" (
    "id" uuid NOT NULL,
    "coupleId" uuid,
    "userId" uuid NOT NULL,
    "goalId" uuid NOT NULL,
    "at" timestamptz NOT NULL,
    "capturedAt" timestamptz NOT NULL,
    "localDate" date NOT NULL,
    "utcOffsetMinutes" smallint NOT NULL,
    "weekIndex" smallint NOT NULL,
    "note" text,
    "photoKey" uuid,
    "isDeleted" boolean NOT NULL,
    CONSTRAINT "PK_fac7f27bc829a454ad477c13f62" PRIMARY KEY ("id")
  );
  CREATE INDEX "check_ins_userId_at" ON "check_ins" ("userId", "at", "id");
  CREATE INDEX "check_ins_goalId" ON "check_ins" ("goalId");

  CREATE TABLE "live_sessions" (
    "id" uuid NOT NULL,
    "coupleId" uuid,
    "userId" uuid NOT NULL,
    "goalId" uuid NOT NULL,
    "startedAt" timestamptz NOT NULL,
    "status" text NOT NULL,
    CONSTRAINT "live_sessions_one_live" EXCLUDE USING btree ("userId" WITH =) WHERE ("status" = 'live') DEFERRABLE INITIALLY IMMEDIATE,
    CONSTRAINT "PK_cc3225418b55b1e022dbfb6dca5" PRIMARY KEY ("id")
  );
  CREATE INDEX "live_sessions_goalId" ON "live_sessions" ("goalId");

  CREATE TABLE "gifts" (
    "id" uuid NOT NULL,
    "coupleId" uuid,
    "giverId" uuid NOT NULL,
    "receiverId" uuid,
    "goalId" uuid,
    "type" text NOT NULL,
    "text" text,
    "mediaKey" uuid,
    "status" text NOT NULL,
    "createdAt" timestamptz NOT NULL,
    "unlockedAt" timestamptz,
    "openedAt" timestamptz,
    CONSTRAINT "gifts_one_per_goal" UNIQUE ("goalId") DEFERRABLE INITIALLY IMMEDIATE,
    CONSTRAINT "PK_54242922934e1f322861d116af7" PRIMARY KEY ("id")
  );
  CREATE INDEX "gifts_giverId_status" ON "gifts" ("giverId", "status", "createdAt", "id");
  CREATE INDEX "gifts_receiverId" ON "gifts" ("receiverId") WHERE "receiverId" IS NOT NULL;

  CREATE TABLE "messages" (
    "id" uuid NOT NULL,
    "coupleId" uuid,
    "fromId" uuid NOT NULL,
    "toId" uuid,
    "kind" text NOT NULL,
    "text" text,
    "mediaKey" uuid,
    "giftId" uuid,
    "checkInId" uuid,
    "sentAt" timestamptz NOT NULL,
    "localDate" date NOT NULL,
    "isRead" boolean NOT NULL,
    CONSTRAINT "PK_18325f38ae6de43878487eff986" PRIMARY KEY ("id")
  );
  CREATE INDEX "messages_fromId_sentAt" ON "messages" ("fromId", "sentAt", "id");
  CREATE INDEX "messages_toId_isRead" ON "messages" ("toId", "isRead", "sentAt");
  CREATE INDEX "messages_giftId" ON "messages" ("giftId") WHERE "giftId" IS NOT NULL;
  CREATE INDEX "messages_checkInId" ON "messages" ("checkInId") WHERE "checkInId" IS NOT NULL;

  CREATE TABLE "media" (
    "key" uuid NOT NULL,
    "uploaderId" uuid NOT NULL,
    "format" text NOT NULL,
    "byteSize" integer NOT NULL,
    "attachedType" text,
    "attachedId" uuid,
    "createdAt" timestamptz NOT NULL,
    CONSTRAINT "PK_b305063b0a030ab458c128078c7" PRIMARY KEY ("key")
  );
  CREATE INDEX "media_uploaderId" ON "media" ("uploaderId");
  CREATE INDEX "media_unattached" ON "media" ("createdAt") WHERE "attachedId" IS NULL;

  CREATE TABLE "held_notices" (
    "userId" uuid NOT NULL,
    "events" jsonb NOT NULL,
    "releaseAt" timestamptz NOT NULL,
    CONSTRAINT "PK_2caa22f868d771a974ee81da357" PRIMARY KEY ("userId")
  );
  CREATE INDEX "held_notices_releaseAt" ON "held_notices" ("releaseAt");

  CREATE TABLE "rate_limits" (
    "key" character varying(255) NOT NULL,
    "points" integer NOT NULL DEFAULT '0',
    "expire" bigint,
    CONSTRAINT "PK_8cb6aa4831e3e775ccf370521db" PRIMARY KEY ("key")
  );
  ALTER TABLE "users" ADD CONSTRAINT "FK_8f398f92fb383dde81815c90a87"
    FOREIGN KEY ("coupleId") REFERENCES "couples"("id") ON DELETE SET NULL;
  ALTER TABLE "sessions" ADD CONSTRAINT "FK_57de40bc620f456c7311aa3a1e6"
    FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE CASCADE;
  ALTER TABLE "apple_accounts" ADD CONSTRAINT "FK_80467881436e24728d427ddd0bf"
    FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE CASCADE;
  ALTER TABLE "purchases" ADD CONSTRAINT "FK_341f0dbe584866284359f30f3da"
    FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE CASCADE;
  ALTER TABLE "goals" ADD CONSTRAINT "FK_aad02eec6766a51b7e9f1e782ef"
    FOREIGN KEY ("ownerId") REFERENCES "users"("id") ON DELETE CASCADE;
  ALTER TABLE "goals" ADD CONSTRAINT "FK_d2238ce8a7e049d376644929ec1"
    FOREIGN KEY ("joinedFromGoalId") REFERENCES "goals"("id") ON DELETE SET NULL;
  ALTER TABLE "weeks" ADD CONSTRAINT "FK_78813743ddd58e819347e72e667"
    FOREIGN KEY ("goalId") REFERENCES "goals"("id") ON DELETE CASCADE;
  ALTER TABLE "check_ins" ADD CONSTRAINT "FK_5f86ad8acdfbd4e78d1dac31c92"
    FOREIGN KEY ("goalId") REFERENCES "goals"("id") ON DELETE CASCADE;
  ALTER TABLE "live_sessions" ADD CONSTRAINT "FK_0ae7a376f9523303be0c00d20d5"
    FOREIGN KEY ("goalId") REFERENCES "goals"("id") ON DELETE CASCADE;
  ALTER TABLE "gifts" ADD CONSTRAINT "FK_0772f6a12b3c8c308d2f144f01b"
    FOREIGN KEY ("giverId") REFERENCES "users"("id") ON DELETE CASCADE;
  ALTER TABLE "gifts" ADD CONSTRAINT "FK_7cfae3fdd59f5852b5474456b5c"
    FOREIGN KEY ("receiverId") REFERENCES "users"("id") ON DELETE SET NULL;
  ALTER TABLE "gifts" ADD CONSTRAINT "FK_39809941e6ff3aba4ea6474abdb"
    FOREIGN KEY ("goalId") REFERENCES "goals"("id") ON DELETE SET NULL;
  ALTER TABLE "messages" ADD CONSTRAINT "FK_627bdb88ff88b446023474e4261"
    FOREIGN KEY ("fromId") REFERENCES "users"("id") ON DELETE CASCADE;
  ALTER TABLE "messages" ADD CONSTRAINT "FK_4d8b2643c29b31e55b13b9213ab"
    FOREIGN KEY ("toId") REFERENCES "users"("id") ON DELETE SET NULL;
  ALTER TABLE "messages" ADD CONSTRAINT "FK_bb3e4ae64e78ecda0a880c26fd5"
    FOREIGN KEY ("giftId") REFERENCES "gifts"("id") ON DELETE SET NULL;
  ALTER TABLE "messages" ADD CONSTRAINT "FK_5d25d5c0eeb8dfa297d77fce32d"
    FOREIGN KEY ("checkInId") REFERENCES "check_ins"("id") ON DELETE SET NULL;
  ALTER TABLE "media" ADD CONSTRAINT "FK_1f86c243a422b51f191c282acc7"
    FOREIGN KEY ("uploaderId") REFERENCES "users"("id") ON DELETE CASCADE;
  ALTER TABLE "held_notices" ADD CONSTRAINT "FK_2caa22f868d771a974ee81da357"
    FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE CASCADE;
`;

const DROP_SCHEMA_SQL = `
  DROP TABLE users, sessions, sign_in_challenges, apple_accounts, apple_nonces, couples, purchases,
    goals, weeks, check_ins, live_sessions, gifts, messages, media, held_notices, rate_limits;
`;

export class CreateSchema implements MigrationInterface {
  readonly name = "CreateSchema1799400000000";

  async up(queryRunner: QueryRunner) {
    await queryRunner.query(CREATE_SCHEMA_SQL);
  }

  async down(queryRunner: QueryRunner) {
    await queryRunner.query(DROP_SCHEMA_SQL);
  }
}
