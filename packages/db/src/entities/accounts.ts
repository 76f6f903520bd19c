import type { UserRecord } from "@bothways/core/records";
import { EntitySchema } from "typeorm";

import { createOwnerColumn, createReferenceColumn, ID_COLUMN } from "./columns";

export const UserEntity = new EntitySchema<UserRecord>({
  name: "users",
  columns: {
    id: ID_COLUMN,
    email: { type: "text", nullable: true, unique: true },
    displayName: { type: "text", nullable: true },
    coupleId: createReferenceColumn("couples"),
    hue: { type: "text" },
    timezone: { type: "text" },
    pushToken: { type: "text", nullable: true, unique: true },
    notificationsEnabled: { type: "boolean" },
    mutedNoticeKinds: { type: "text", array: true },
    discreetNotices: { type: "boolean" },
    quietHours: { type: "jsonb", nullable: true },
    reminder: { type: "jsonb", nullable: true },
    lastReminderDate: { type: "date", nullable: true },
    lastHintRequestedAt: { type: "timestamptz", nullable: true },
    createdAt: { type: "timestamptz" },
  },
  // Together these limit a couple to two members.
  uniques: [{ name: "users_one_per_hue", columns: ["coupleId", "hue"] }],
  checks: [{ name: "users_two_hues", expression: `"hue" IN ('first', 'second')` }],
});

type SessionRecord = { tokenHash: string; userId: string; lastUsedAt: Date };

export const SessionEntity = new EntitySchema<SessionRecord>({
  name: "sessions",
  columns: {
    tokenHash: { type: "text", primary: true },
    userId: createOwnerColumn("users"),
    lastUsedAt: { type: "timestamptz" },
  },
  indices: [{ name: "sessions_userId", columns: ["userId"] }],
});

/** One sign-in mail: its link and its code, of which one can be used. */
type SignInChallengeRecord = {
  tokenHash: string;
  email: string;
  codeHash: string;
  failedAttemptCount: number;
  expiresAt: Date;
};

export const SignInChallengeEntity = new EntitySchema<SignInChallengeRecord>({
  name: "sign_in_challenges",
  columns: {
    tokenHash: { type: "text", primary: true },
    email: { type: "text" },
    codeHash: { type: "text" },
    failedAttemptCount: { type: "integer" },
    expiresAt: { type: "timestamptz" },
  },
  indices: [{ name: "sign_in_challenges_email", columns: ["email"] }],
});

type AppleAccountRecord = { subject: string; userId: string; encryptedRefreshToken: string };

export const AppleAccountEntity = new EntitySchema<AppleAccountRecord>({
  name: "apple_accounts",
  columns: {
    subject: { type: "text", primary: true },
    userId: createOwnerColumn("users"),
    encryptedRefreshToken: { type: "text" },
  },
  indices: [{ name: "apple_accounts_userId", columns: ["userId"] }],
});

export const AppleNonceEntity = new EntitySchema<{ nonceHash: string; expiresAt: Date }>({
  name: "apple_nonces",
  columns: {
    nonceHash: { type: "text", primary: true },
    expiresAt: { type: "timestamptz" },
  },
});
