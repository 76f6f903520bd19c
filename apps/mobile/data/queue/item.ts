import { z } from "zod";

// This is the stored format. It repeats the contract's field names on purpose: a later change to the
// contract must not make an item that is already on a phone unreadable.
const baseItemSchema = z.object({
  formatVersion: z.literal(1),
  id: z.string(),
  /** When the user tapped Save or Send. */
  capturedAt: z.string(),
  timezone: z.string(),
  localDate: z.string(),
  imageFileName: z.string().nullable(),
  /** Set once the image has been uploaded. */
  mediaKey: z.string().nullable(),
  refusal: z.object({ code: z.string(), message: z.string() }).nullable(),
});

const checkInItemSchema = baseItemSchema.extend({
  type: z.literal("checkIn"),
  goalId: z.string(),
  goalTitle: z.string(),
  goalEmoji: z.string().nullable(),
  at: z.string(),
  utcOffsetMinutes: z.number(),
  note: z.string().nullable(),
  /** True once the server has the check-in and only its photo remains. */
  isStored: z.boolean(),
});
export type CheckInItem = z.infer<typeof checkInItemSchema>;

const messageItemSchema = baseItemSchema.extend({
  type: z.literal("message"),
  toId: z.string(),
  kind: z.enum(["nudge", "cheer", "drawing", "picture", "hintAnswer"]),
  text: z.string().nullable(),
  giftId: z.string().nullable(),
  checkInId: z.string().nullable(),
});
export type MessageItem = z.infer<typeof messageItemSchema>;

export const queueItemSchema = z.discriminatedUnion("type", [checkInItemSchema, messageItemSchema]);
export type QueueItem = z.infer<typeof queueItemSchema>;

/** True for a check-in that is on its way to the server, which has not confirmed it yet. */
export const isUnconfirmedCheckIn = (item: QueueItem): item is CheckInItem =>
  item.type === "checkIn" && !item.isStored && !item.refusal;

/** A check-in is sent before its photo is uploaded; a message's image is uploaded first. */
export const needsUpload = (item: QueueItem) =>
  item.imageFileName !== null &&
  item.mediaKey === null &&
  (item.type === "message" || item.isStored);
