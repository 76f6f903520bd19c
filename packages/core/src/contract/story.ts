import { z } from "zod";

import { dateSchema, idSchema } from "./fields";
import type { RouteTable } from "./route";

const storySchema = z.object({
  /** The Monday of the earliest visible week; the calendar's lower bound. */
  firstWeekStart: dateSchema.nullable(),
  bothMetWeekCount: z.int(),
  /** The viewer first. */
  partners: z.array(
    z.object({
      userId: idSchema,
      checkInCount: z.int(),
      metWeekCount: z.int(),
      longestStreakWeeks: z.int(),
    }),
  ),
});
export type Story = z.infer<typeof storySchema>;

const storyMonthSchema = z.object({
  /** One entry for each person and date with at least one check-in. */
  days: z.array(z.object({ date: dateSchema, userId: idSchema, count: z.int() })),
});
export type StoryMonth = z.infer<typeof storyMonthSchema>;

export const storyRoutes = {
  getStory: {
    summary: "Read the couple's totals and longest streaks",
    method: "get",
    path: "/story",
    access: "signedIn",
    response: storySchema,
  },
  getStoryMonth: {
    summary: "Read both partners' check-in days in one month",
    method: "get",
    path: "/story/:month",
    access: "signedIn",
    params: z.object({
      month: z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/, "Use a month like 2027-01."),
    }),
    response: storyMonthSchema,
  },
} as const satisfies RouteTable;
