import type { CheckInRecord, LiveSessionRecord } from "@bothways/core/records";
import { EntitySchema } from "typeorm";

import { createOwnerColumn, ID_COLUMN, SHARED_COUPLE_ID_COLUMN } from "./columns";

const GOAL_ACTIVITY_COLUMNS = {
  id: ID_COLUMN,
  coupleId: SHARED_COUPLE_ID_COLUMN,
  // The goal's owner. Deleting the user cascades through `goalId`.
  userId: { type: "uuid" },
  goalId: createOwnerColumn("goals"),
} as const;

export const CheckInEntity = new EntitySchema<CheckInRecord>({
  name: "check_ins",
  columns: {
    ...GOAL_ACTIVITY_COLUMNS,
    at: { type: "timestamptz" },
    capturedAt: { type: "timestamptz" },
    localDate: { type: "date" },
    utcOffsetMinutes: { type: "smallint" },
    weekIndex: { type: "smallint" },
    note: { type: "text", nullable: true },
    photoKey: { type: "uuid", nullable: true },
    isDeleted: { type: "boolean" },
  },
  indices: [
    { name: "check_ins_userId_at", columns: ["userId", "at", "id"] },
    { name: "check_ins_goalId", columns: ["goalId"] },
  ],
});

export const LiveSessionEntity = new EntitySchema<LiveSessionRecord>({
  name: "live_sessions",
  columns: {
    ...GOAL_ACTIVITY_COLUMNS,
    startedAt: { type: "timestamptz" },
    status: { type: "text" },
  },
  indices: [{ name: "live_sessions_goalId", columns: ["goalId"] }],
  // Deferrable, so it is checked after the statement that expires one session and starts the next.
  exclusions: [
    {
      name: "live_sessions_one_live",
      expression: `USING btree ("userId" WITH =) WHERE ("status" = 'live')`,
      deferrable: "INITIALLY IMMEDIATE",
    },
  ],
});
