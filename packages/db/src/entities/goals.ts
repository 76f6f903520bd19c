import type { GoalRecord, WeekRecord } from "@bothways/core/records";
import { EntitySchema } from "typeorm";

import {
  createOwnerColumn,
  createReferenceColumn,
  createSparseIndex,
  ID_COLUMN,
  SHARED_COUPLE_ID_COLUMN,
} from "./columns";

export const GoalEntity = new EntitySchema<GoalRecord>({
  name: "goals",
  columns: {
    id: ID_COLUMN,
    coupleId: SHARED_COUPLE_ID_COLUMN,
    ownerId: createOwnerColumn("users"),
    title: { type: "text" },
    emoji: { type: "text", nullable: true },
    weeklyTarget: { type: "smallint" },
    lengthWeeks: { type: "smallint" },
    startDate: { type: "date" },
    startsImmediately: { type: "boolean" },
    joinedFromGoalId: createReferenceColumn("goals"),
    status: { type: "text" },
    abandonReason: { type: "text", nullable: true },
    isGiftRequested: { type: "boolean" },
    releasedGiftId: { type: "uuid", nullable: true },
    createdAt: { type: "timestamptz" },
    endedAt: { type: "timestamptz", nullable: true },
  },
  indices: [
    { name: "goals_ownerId_createdAt", columns: ["ownerId", "createdAt", "id"] },
    createSparseIndex("goals", "joinedFromGoalId"),
  ],
  // Deferrable, so it is checked after the statement that ends one goal and activates the next.
  exclusions: [
    {
      name: "goals_one_active_and_one_draft",
      expression: `USING btree ("ownerId" WITH =, "status" WITH =) WHERE ("endedAt" IS NULL)`,
      deferrable: "INITIALLY IMMEDIATE",
    },
  ],
  checks: [
    { name: "goals_start_on_monday", expression: `extract(isodow FROM "startDate") = 1` },
    {
      name: "goals_status_matches_end",
      expression: `("status" IN ('active', 'draft')) = ("endedAt" IS NULL)`,
    },
  ],
});

export const WeekEntity = new EntitySchema<WeekRecord>({
  name: "weeks",
  columns: {
    id: ID_COLUMN,
    goalId: createOwnerColumn("goals"),
    weekIndex: { type: "smallint" },
    weekStart: { type: "date" },
    startsAt: { type: "timestamptz" },
    endsAt: { type: "timestamptz" },
    count: { type: "integer" },
    dayCounts: { type: "integer", array: true },
    target: { type: "smallint" },
    status: { type: "text" },
    isRest: { type: "boolean" },
    closedAt: { type: "timestamptz", nullable: true },
  },
  uniques: [{ name: "weeks_one_per_index", columns: ["goalId", "weekIndex"] }],
});
