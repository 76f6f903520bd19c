import { z } from "zod";

import { INVITE_CODE_LENGTH } from "../limits";
import { normalizeCode } from "../text/normalize";
import { createOpaqueStringSchema, idSchema, instantSchema } from "./fields";
import type { RouteTable } from "./route";

const INVALID_CODE_MESSAGE = `Enter the ${INVITE_CODE_LENGTH} letters and digits of the code.`;

export const inviteCodeSchema = z
  .string(INVALID_CODE_MESSAGE)
  .overwrite(normalizeCode)
  .regex(new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`), INVALID_CODE_MESSAGE);

export const coupleSchema = z.object({
  id: idSchema,
  memberIds: z.array(idSchema),
  /** The member who created the couple; the other one joined with the code. */
  inviterId: idSchema,
  inviteCode: z.string(),
  inviteUrl: z.string(),
  inviteExpiresAt: instantSchema,
  membershipActive: z.boolean(),
  membershipOwnerId: idSchema.nullable(),
  /** Null when neither member has ever had a membership; in the past during a lapse. */
  membershipExpiresAt: instantSchema.nullable(),
});
export type Couple = z.infer<typeof coupleSchema>;

export const coupleRoutes = {
  createCouple: {
    summary: "Start a couple and get its invite code",
    method: "post",
    path: "/couples",
    access: "signedIn",
    response: coupleSchema,
  },
  joinCouple: {
    summary: "Join a couple by its invite code",
    method: "post",
    path: "/couples/join",
    access: "signedIn",
    body: z.object({ code: inviteCodeSchema }),
    response: coupleSchema,
  },
  renewInvite: {
    summary: "Replace the invite code",
    method: "post",
    path: "/couples/invite",
    access: "inCouple",
    response: coupleSchema,
  },
  leaveCouple: {
    summary: "Leave the couple",
    method: "post",
    path: "/couples/leave",
    access: "signedIn",
    body: z.object({ coupleId: idSchema }),
    status: 204,
  },
  confirmPurchase: {
    summary: "Confirm a store receipt and apply its membership to the couple",
    method: "post",
    path: "/membership",
    access: "inCouple",
    body: z.object({ receipt: createOpaqueStringSchema(100_000) }),
    response: coupleSchema,
  },
} as const satisfies RouteTable;
