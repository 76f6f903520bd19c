import { z } from "zod";

import { dateSchema, idSchema } from "./fields";
import { messageKindSchema } from "./messages";

/** The notice kinds that a user can switch off one by one. */
export const switchableNoticeKindSchema = z.enum([
  "checkIn",
  "liveSession",
  ...messageKindSchema.options,
  "partnerJoined",
  "giftNeeded",
  "giftUnlocked",
  "recapReady",
]);
export type SwitchableNoticeKind = z.infer<typeof switchableNoticeKindSchema>;

/** The screen that opens when the notice is tapped. */
const noticeTargetSchema = z.discriminatedUnion("screen", [
  z.object({ screen: z.enum(["us", "messages", "wrapGift"]) }),
  z.object({ screen: z.literal("checkIn"), checkInId: idSchema }),
  z.object({ screen: z.enum(["hints", "giftReveal"]), giftId: idSchema }),
  z.object({ screen: z.literal("recap"), weekStart: dateSchema }),
]);
export type NoticeTarget = z.infer<typeof noticeTargetSchema>;

/** The payload that travels from the server's `PushSender` to the phone's `Push`. */
export const noticeSchema = z.object({
  // A `digest` combines the notices that were held during quiet hours.
  kind: z.enum([...switchableNoticeKindSchema.options, "reminder", "digest"]),
  title: z.string(),
  body: z.string(),
  target: noticeTargetSchema,
});
export type Notice = z.infer<typeof noticeSchema>;
