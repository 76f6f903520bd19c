import { z } from "zod";

import { TEXT_LIMITS } from "../limits";
import {
  createOptionalTextSchema,
  createPageSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from "./fields";
import { hintTextSchema } from "./messages";
import type { RouteTable } from "./route";

const giftTypeSchema = z.enum(["photo", "drawing", "note"], "Pick a photo, a drawing or a note.");
export type GiftType = z.infer<typeof giftTypeSchema>;

const giftEnvelopeSchema = z.object({
  id: idSchema,
  coupleId: idSchema.nullable(),
  giverId: idSchema,
  /** Null until the giver has a partner. */
  receiverId: idSchema.nullable(),
  /** Null while the gift waits for a goal. */
  goalId: idSchema.nullable(),
  status: z.enum(["wrapped", "unlocked", "opened", "withdrawn"]),
});

const readableGiftSchema = giftEnvelopeSchema.extend({
  type: giftTypeSchema,
  /** The note, or the caption of a photo or drawing. */
  text: z.string().nullable(),
  mediaKey: idSchema.nullable(),
  mediaUrl: z.string().nullable(),
  thumbnailUrl: z.string().nullable(),
  unlockedAt: instantSchema.nullable(),
  openedAt: instantSchema.nullable(),
});
export type ReadableGift = z.infer<typeof readableGiftSchema>;

/** Until a gift unlocks, its receiver gets the envelope alone, with `type: "wrapped"`. */
export const giftSchema = z.discriminatedUnion("type", [
  giftEnvelopeSchema.extend({ type: z.literal("wrapped") }),
  readableGiftSchema,
]);
export type Gift = z.infer<typeof giftSchema>;

export const giftTextSchema = createOptionalTextSchema(TEXT_LIMITS.giftNote);

const giftContentSchema = z
  .object({ type: giftTypeSchema, text: giftTextSchema, mediaKey: idSchema.nullish() })
  .refine((gift) => gift.type !== "note" || gift.text, {
    path: ["text"],
    error: "Write your note first.",
  })
  .refine((gift) => gift.type !== "note" || !gift.mediaKey, {
    path: ["mediaKey"],
    error: "A note has no image.",
  })
  .refine((gift) => gift.type === "note" || gift.mediaKey, {
    path: ["mediaKey"],
    error: "Add the picture first.",
  });

export const giftRoutes = {
  wrapGift: {
    summary: "Wrap a gift for the partner",
    method: "post",
    path: "/gifts",
    access: "member",
    body: giftContentSchema.safeExtend({ id: idSchema, hint: hintTextSchema }),
    response: giftSchema,
  },
  updateGift: {
    summary: "Replace the content of a gift that is still wrapped",
    method: "patch",
    path: "/gifts/:id",
    access: "member",
    params: idParamsSchema,
    body: giftContentSchema,
    response: giftSchema,
  },
  listPastGifts: {
    summary: "List opened gifts, given and received, and the user's own withdrawn ones",
    method: "get",
    path: "/gifts",
    access: "signedIn",
    query: pageQuerySchema,
    response: createPageSchema(giftSchema),
  },
  getGift: {
    summary: "Read a gift",
    method: "get",
    path: "/gifts/:id",
    access: "signedIn",
    params: idParamsSchema,
    response: giftSchema,
  },
  openGift: {
    summary: "Record that the receiver has seen an unlocked gift",
    method: "post",
    path: "/gifts/:id/open",
    access: "member",
    params: idParamsSchema,
    response: giftSchema,
  },
} as const satisfies RouteTable;
