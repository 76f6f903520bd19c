import type { NoticeEvent } from "@bothways/core/rules/noticeEvent";
import { EntitySchema } from "typeorm";

import { createOwnerColumn } from "./columns";

/** All the notices that one user's quiet hours are holding back, oldest first. */
type HeldNoticesRecord = { userId: string; events: NoticeEvent[]; releaseAt: Date };

export const HeldNoticesEntity = new EntitySchema<HeldNoticesRecord>({
  name: "held_notices",
  columns: {
    userId: { ...createOwnerColumn("users"), primary: true },
    events: { type: "jsonb" },
    releaseAt: { type: "timestamptz" },
  },
  indices: [{ name: "held_notices_releaseAt", columns: ["releaseAt"] }],
});
