import { z } from "zod";

import { TEXT_LIMITS } from "../limits";
import {
  createOptionalTextSchema,
  createPageSchema,
  dateSchema,
  idParamsSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
  pageQuerySchema,
} from "./fields";
import type { RouteTable } from "./route";
import { timezoneSchema } from "./timezone";

export const checkInSchema = z.object({
  id: idSchema,
  goalId: idSchema,
  goalTitle: z.string(),
  goalEmoji: z.string().nullable(),
  userId: idSchema,
  /** When the activity was done. */
  at: instantSchema,
  /** When the check-in was saved on the phone. */
  capturedAt: instantSchema,
  /** The date and UTC offset of `at` in the zone of capture. Neither ever changes. */
  localDate: dateSchema,
  utcOffsetMinutes: z.number(),
  weekIndex: z.int(),
  note: z.string().nullable(),
  photoKey: idSchema.nullable(),
  photoUrl: z.string().nullable(),
  thumbnailUrl: z.string().nullable(),
  /** True when the author's partner has cheered this check-in. */
  isCheered: z.boolean(),
});
export type CheckIn = z.infer<typeof checkInSchema>;

export const checkInNoteSchema = createOptionalTextSchema(TEXT_LIMITS.checkInNote);

export const checkInRoutes = {
  createCheckIn: {
    summary: "Check in",
    method: "post",
    path: "/check-ins",
    access: "member",
    body: z.object({
      id: idSchema,
      goalId: idSchema,
      at: instantInputSchema.nullish(),
      capturedAt: instantInputSchema.nullish(),
      timezone: timezoneSchema.nullish(),
      note: checkInNoteSchema,
    }),
    response: z.union([checkInSchema, z.object({ id: idSchema, deleted: z.literal(true) })]),
  },
  updateCheckIn: {
    summary: "Change a check-in's note or photo",
    method: "patch",
    path: "/check-ins/:id",
    access: "member",
    params: idParamsSchema,
    body: z.object({ note: checkInNoteSchema, photoKey: idSchema.nullish() }),
    response: checkInSchema,
  },
  deleteCheckIn: {
    summary: "Delete a check-in; a met week stays met",
    method: "delete",
    path: "/check-ins/:id",
    access: "member",
    params: idParamsSchema,
    status: 204,
  },
  listCheckIns: {
    summary: "List check-ins, of both partners or of one",
    method: "get",
    path: "/check-ins",
    access: "signedIn",
    query: pageQuerySchema.extend({ userId: idSchema.optional() }),
    response: createPageSchema(checkInSchema),
  },
  getCheckIn: {
    summary: "Read a check-in",
    method: "get",
    path: "/check-ins/:id",
    access: "signedIn",
    params: idParamsSchema,
    response: checkInSchema,
  },
} as const satisfies RouteTable;
