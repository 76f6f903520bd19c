import { getClientIp } from "../http/access";
import type { RouteHandlers } from "../http/handlers";
import { joinCouple } from "./join";
import { createCouple, leaveCouple, renewInvite } from "./service";

export const coupleHandlers = {
  createCouple,
  renewInvite,
  joinCouple: (context, { body, request }) =>
    joinCouple(context, { code: body.code, ip: getClientIp(request) }),
  leaveCouple: async (context, { body }) => {
    // A repeated request names a couple that is gone, and must not end a newer one.
    if (body.coupleId === context.viewer.coupleId) await leaveCouple(context);
  },
} satisfies Partial<RouteHandlers>;
