import { z } from "zod";

import { checkInSchema } from "./checkIns";
import { coupleSchema } from "./couples";
import { idSchema, instantSchema } from "./fields";
import { giftSchema } from "./gifts";
import { goalSchema } from "./goals";
import { liveSessionSchema } from "./liveSessions";
import { messageSchema } from "./messages";
import type { RouteTable } from "./route";
import { partnerSchema, userSchema } from "./users";

export const MAX_PENDING_CHECK_IN_IDS = 100;

const homeSchema = z.object({
  me: userSchema,
  partner: partnerSchema.nullable(),
  couple: coupleSchema.nullable(),
  /** Both partners' active and draft goals. */
  goals: z.array(goalSchema),
  /** The couple's wrapped and unlocked gifts, oldest first. */
  gifts: z.array(giftSchema),
  liveSessions: z.array(liveSessionSchema),
  /** The viewer's most recently ended goal, while they have no other or a check-in can be backdated to it. */
  lastEndedGoal: goalSchema.nullable(),
  partnerLatestCheckIn: checkInSchema.nullable(),
  latestUnreadMessage: messageSchema.nullable(),
  /** True once the viewer can see a goal that has been active, or has a past gift of their own giving. */
  hasHistory: z.boolean(),
  /** The subset of `pendingCheckInIds` that the server has stored, read in one snapshot with `goals`. */
  storedCheckInIds: z.array(idSchema),
  serverTime: instantSchema,
});
export type Home = z.infer<typeof homeSchema>;

export const homeRoutes = {
  getHome: {
    summary: "Read everything that the Us screen shows",
    method: "get",
    path: "/home",
    access: "signedIn",
    query: z.object({
      /** Comma-separated ids of queued check-ins that may have reached the server. */
      pendingCheckInIds: z
        .string()
        .transform((ids) => (ids === "" ? [] : ids.split(",")))
        .pipe(z.array(idSchema).max(MAX_PENDING_CHECK_IN_IDS))
        .optional(),
    }),
    response: homeSchema,
  },
} as const satisfies RouteTable;
