import type { GiftRecord } from "@bothways/core/records";
import { EntitySchema } from "typeorm";

import {
  createOwnerColumn,
  createReferenceColumn,
  createSparseIndex,
  ID_COLUMN,
  SHARED_COUPLE_ID_COLUMN,
} from "./columns";

export const GiftEntity = new EntitySchema<GiftRecord>({
  name: "gifts",
  columns: {
    id: ID_COLUMN,
    coupleId: SHARED_COUPLE_ID_COLUMN,
    giverId: createOwnerColumn("users"),
    receiverId: createReferenceColumn("users"),
    goalId: createReferenceColumn("goals"),
    type: { type: "text" },
    text: { type: "text", nullable: true },
    mediaKey: { type: "uuid", nullable: true },
    status: { type: "text" },
    createdAt: { type: "timestamptz" },
    unlockedAt: { type: "timestamptz", nullable: true },
    openedAt: { type: "timestamptz", nullable: true },
  },
  indices: [
    { name: "gifts_giverId_status", columns: ["giverId", "status", "createdAt", "id"] },
    createSparseIndex("gifts", "receiverId"),
  ],
  // Deferrable, so it is checked after the statement that moves gifts between goals.
  uniques: [{ name: "gifts_one_per_goal", columns: ["goalId"], deferrable: "INITIALLY IMMEDIATE" }],
});
