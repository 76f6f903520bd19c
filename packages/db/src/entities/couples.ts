import type { CoupleRecord } from "@bothways/core/records";
import { EntitySchema } from "typeorm";

import { createOwnerColumn, createSparseIndex, ID_COLUMN } from "./columns";

export const CoupleEntity = new EntitySchema<CoupleRecord>({
  name: "couples",
  columns: {
    id: ID_COLUMN,
    inviterId: { type: "uuid" },
    inviteCode: { type: "text", unique: true },
    inviteExpiresAt: { type: "timestamptz" },
    pairedAt: { type: "timestamptz", nullable: true },
    membershipOwnerId: { type: "uuid", nullable: true },
    membershipExpiresAt: { type: "timestamptz", nullable: true },
    lastRecapWeekStart: { type: "date", nullable: true },
    dueAt: { type: "timestamptz", nullable: true },
  },
  indices: [createSparseIndex("couples", "dueAt")],
});

/** `id` is the store's transaction id, or `operator:<userId>` for a membership that an operator granted. */
type PurchaseRecord = { id: string; userId: string; expiresAt: Date };

export const PurchaseEntity = new EntitySchema<PurchaseRecord>({
  name: "purchases",
  columns: {
    id: { type: "text", primary: true },
    userId: createOwnerColumn("users"),
    expiresAt: { type: "timestamptz" },
  },
  indices: [{ name: "purchases_userId", columns: ["userId"] }],
});
