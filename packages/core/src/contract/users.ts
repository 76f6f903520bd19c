import { z } from "zod";

import { TEXT_LIMITS } from "../limits";
import {
  createOpaqueStringSchema,
  createRequiredLineSchema,
  idSchema,
  instantSchema,
  timeOfDaySchema,
} from "./fields";
import { switchableNoticeKindSchema } from "./notices";
import type { RouteTable } from "./route";
import { timezoneSchema } from "./timezone";

const hueSchema = z.enum(["first", "second"]);
export type Hue = z.infer<typeof hueSchema>;

const reminderSchema = z.object({
  /** 0 is Monday and 6 is Sunday. */
  weekdays: z.array(z.int().min(0).max(6)).min(1, "Pick at least one day.").max(7),
  time: timeOfDaySchema,
});
export type Reminder = z.infer<typeof reminderSchema>;

const quietHoursSchema = z
  .object({ startTime: timeOfDaySchema, endTime: timeOfDaySchema })
  .refine((hours) => hours.startTime !== hours.endTime, "Pick two different times.");
export type QuietHours = z.infer<typeof quietHoursSchema>;

const profileSchema = z.object({
  id: idSchema,
  /** Null until the user has entered a name. */
  displayName: z.string().nullable(),
  coupleId: idSchema.nullable(),
  hue: hueSchema,
  timezone: z.string(),
  createdAt: instantSchema,
});

export const partnerSchema = profileSchema.extend({
  /** The offset of `timezone` at the time of the response, so the phone needs no zone database. */
  utcOffsetMinutes: z.number(),
});
export type Partner = z.infer<typeof partnerSchema>;

export const userSchema = profileSchema.extend({
  email: z.string().nullable(),
  pushToken: z.string().nullable(),
  notificationsEnabled: z.boolean(),
  mutedNoticeKinds: z.array(switchableNoticeKindSchema),
  discreetNotices: z.boolean(),
  reminder: reminderSchema.nullable(),
  quietHours: quietHoursSchema.nullable(),
  /** When the next hint may be requested. Null when one may be requested now. */
  nextHintAt: instantSchema.nullable(),
});
export type User = z.infer<typeof userSchema>;

export const displayNameSchema = createRequiredLineSchema(
  TEXT_LIMITS.displayName,
  "Enter your name.",
);

export const userRoutes = {
  updateMe: {
    summary: "Change the profile and notice settings",
    method: "patch",
    path: "/me",
    access: "signedIn",
    body: z
      .object({
        displayName: displayNameSchema,
        timezone: timezoneSchema,
        pushToken: createOpaqueStringSchema(2000).nullable(),
        notificationsEnabled: z.boolean("This must be true or false."),
        mutedNoticeKinds: z
          .array(switchableNoticeKindSchema)
          .max(switchableNoticeKindSchema.options.length),
        discreetNotices: z.boolean("This must be true or false."),
        reminder: reminderSchema.nullable(),
        quietHours: quietHoursSchema.nullable(),
      })
      .partial(),
    response: userSchema,
  },
  deleteMe: {
    summary: "Leave the couple and erase the account",
    method: "delete",
    path: "/me",
    access: "signedIn",
    status: 204,
  },
} as const satisfies RouteTable;
