import { z } from "zod";

import { TEXT_LIMITS } from "../limits";
import {
  createOptionalTextSchema,
  createPageSchema,
  dateSchema,
  formatTextLimit,
  idSchema,
  instantInputSchema,
  instantSchema,
  isWithinTextLimit,
  pageQuerySchema,
} from "./fields";
import type { RouteTable } from "./route";
import { timezoneSchema } from "./timezone";

export const messageKindSchema = z.enum([
  "nudge",
  "cheer",
  "drawing",
  "picture",
  "hintRequest",
  "hintAnswer",
]);
export type MessageKind = z.infer<typeof messageKindSchema>;

const isHintKind = (kind: MessageKind) => kind === "hintRequest" || kind === "hintAnswer";

export const messageSchema = z.object({
  id: idSchema,
  coupleId: idSchema.nullable(),
  fromId: idSchema,
  /** Null for a hint written before there was a partner, and once the recipient's account is deleted. */
  toId: idSchema.nullable(),
  kind: messageKindSchema,
  text: z.string().nullable(),
  mediaKey: idSchema.nullable(),
  mediaUrl: z.string().nullable(),
  thumbnailUrl: z.string().nullable(),
  giftId: idSchema.nullable(),
  /** The check-in that a cheer refers to. */
  checkInId: idSchema.nullable(),
  sentAt: instantSchema,
  /** The date of `sentAt` in the sender's zone. */
  localDate: dateSchema,
  /** Always false for the sender: there are no read receipts. */
  isUnread: z.boolean(),
});
export type Message = z.infer<typeof messageSchema>;

export const messageTextSchema = createOptionalTextSchema(TEXT_LIMITS.messageText);
export const hintTextSchema = createOptionalTextSchema(TEXT_LIMITS.hint);

const newMessageSchema = z
  .object({
    id: idSchema,
    toId: idSchema,
    kind: messageKindSchema,
    text: messageTextSchema,
    mediaKey: idSchema.nullish(),
    giftId: idSchema.nullish(),
    checkInId: idSchema.nullish(),
    sentAt: instantInputSchema.nullish(),
    timezone: timezoneSchema.nullish(),
  })
  .superRefine(({ kind, text, mediaKey, giftId, checkInId }, context) => {
    const rejectField = (field: string, message: string) =>
      context.addIssue({ code: "custom", path: [field], message });
    const isImageKind = kind === "drawing" || kind === "picture";

    if (isImageKind && !mediaKey) rejectField("mediaKey", `Add the ${kind} first.`);
    if (!isImageKind && mediaKey)
      rejectField("mediaKey", "Only a drawing or a picture has an image.");
    if (isHintKind(kind) && !giftId) rejectField("giftId", "A hint needs its gift.");
    if (!isHintKind(kind) && giftId) rejectField("giftId", "Only a hint refers to a gift.");
    if (kind !== "cheer" && checkInId)
      rejectField("checkInId", "Only a cheer refers to a check-in.");
    if (kind === "hintAnswer" && !text) rejectField("text", "Write a hint first.");
    if (isHintKind(kind) && text && !isWithinTextLimit(text, TEXT_LIMITS.hint)) {
      rejectField("text", formatTextLimit(TEXT_LIMITS.hint));
    }
  });

export const messageRoutes = {
  sendMessage: {
    summary: "Send a nudge, cheer, drawing, picture, hint request or hint answer",
    method: "post",
    path: "/messages",
    access: "member",
    body: newMessageSchema,
    response: messageSchema,
  },
  listMessages: {
    summary: "List messages, or one gift's hint thread",
    method: "get",
    path: "/messages",
    access: "signedIn",
    query: pageQuerySchema.extend({ giftId: idSchema.optional() }),
    response: createPageSchema(messageSchema),
  },
  markMessagesRead: {
    summary: "Mark received messages as read: all, or one gift's hint thread",
    method: "post",
    path: "/messages/read",
    access: "signedIn",
    body: z.object({ giftId: idSchema.optional() }),
    status: 204,
  },
} as const satisfies RouteTable;
