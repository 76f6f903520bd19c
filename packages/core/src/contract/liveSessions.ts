import { z } from "zod";

import { idParamsSchema, idSchema, instantSchema } from "./fields";
import type { RouteTable } from "./route";

export const liveSessionSchema = z.object({
  id: idSchema,
  goalId: idSchema,
  userId: idSchema,
  startedAt: instantSchema,
  expiresAt: instantSchema,
  status: z.enum(["live", "finished", "expired"]),
});
export type LiveSession = z.infer<typeof liveSessionSchema>;

export const liveSessionRoutes = {
  startLiveSession: {
    summary: "Start a live session, or return the one that is live",
    method: "post",
    path: "/live-sessions",
    access: "member",
    body: z.object({ id: idSchema, goalId: idSchema }),
    response: liveSessionSchema,
  },
  finishLiveSession: {
    summary: "Finish or cancel a live session; this makes no check-in",
    method: "post",
    path: "/live-sessions/:id/finish",
    access: "member",
    params: idParamsSchema,
    response: liveSessionSchema,
  },
} as const satisfies RouteTable;
