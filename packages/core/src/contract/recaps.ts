import { z } from "zod";

import { checkInSchema } from "./checkIns";
import { createPageSchema, dateSchema, idSchema } from "./fields";
import { weekSchema } from "./goals";
import { messageSchema } from "./messages";
import type { RouteTable } from "./route";

const recapWeekSchema = weekSchema.extend({
  goalTitle: z.string(),
  goalEmoji: z.string().nullable(),
  goalLengthWeeks: z.int(),
});
export type RecapWeek = z.infer<typeof recapWeekSchema>;

const recapSchema = z.object({
  weekStart: dateSchema,
  /** The viewer first. `weeks` is empty without a goal, and has several entries when goals changed mid-week. */
  partners: z.array(
    z.object({
      userId: idSchema,
      weeks: z.array(recapWeekSchema),
      checkIns: z.array(checkInSchema),
    }),
  ),
  /** Oldest first, as are `checkIns`. */
  messages: z.array(messageSchema),
});
export type Recap = z.infer<typeof recapSchema>;

const recapSummarySchema = z.object({
  weekStart: dateSchema,
  partners: z.array(recapSchema.shape.partners.element.omit({ checkIns: true })),
});
export type RecapSummary = z.infer<typeof recapSummarySchema>;

const recapPageQuerySchema = z.object({ cursor: dateSchema.optional() });

export const recapRoutes = {
  listRecaps: {
    summary: "List weekly recaps",
    method: "get",
    path: "/recaps",
    access: "signedIn",
    query: recapPageQuerySchema,
    response: createPageSchema(recapSchema),
  },
  listRecapSummaries: {
    summary: "List weekly recaps, without their check-ins and messages",
    method: "get",
    path: "/recap-summaries",
    access: "signedIn",
    query: recapPageQuerySchema,
    response: createPageSchema(recapSummarySchema),
  },
  getRecap: {
    summary: "Read the recap of the week that began on a Monday",
    method: "get",
    path: "/recaps/:weekStart",
    access: "signedIn",
    params: z.object({ weekStart: dateSchema }),
    response: recapSchema,
  },
} as const satisfies RouteTable;
