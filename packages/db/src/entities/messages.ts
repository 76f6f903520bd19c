import type { MessageRecord } from "@bothways/core/records";
import { EntitySchema } from "typeorm";

import {
  createOwnerColumn,
  createReferenceColumn,
  createSparseIndex,
  ID_COLUMN,
  SHARED_COUPLE_ID_COLUMN,
} from "./columns";

export const MessageEntity = new EntitySchema<MessageRecord>({
  name: "messages",
  columns: {
    id: ID_COLUMN,
    coupleId: SHARED_COUPLE_ID_COLUMN,
    fromId: createOwnerColumn("users"),
    toId: createReferenceColumn("users"),
    kind: { type: "text" },
    text: { type: "text", nullable: true },
    mediaKey: { type: "uuid", nullable: true },
    giftId: createReferenceColumn("gifts"),
    checkInId: createReferenceColumn("check_ins"),
    sentAt: { type: "timestamptz" },
    localDate: { type: "date" },
    isRead: { type: "boolean" },
  },
  indices: [
    { name: "messages_fromId_sentAt", columns: ["fromId", "sentAt", "id"] },
    { name: "messages_toId_isRead", columns: ["toId", "isRead", "sentAt"] },
    createSparseIndex("messages", "giftId"),
    createSparseIndex("messages", "checkInId"),
  ],
});
