import type { Message } from "../contract/messages";
import type { MessageRecord } from "../records";
import { getMediaUrls, type ViewContext } from "./viewContext";

export const toMessageView = (message: MessageRecord, context: ViewContext): Message => ({
  id: message.id,
  coupleId: message.coupleId,
  fromId: message.fromId,
  toId: message.toId,
  kind: message.kind,
  text: message.text,
  mediaKey: message.mediaKey,
  ...getMediaUrls(context, message.mediaKey),
  giftId: message.giftId,
  checkInId: message.checkInId,
  sentAt: message.sentAt.toISOString(),
  localDate: message.localDate,
  isUnread: message.toId === context.viewer.id && !message.isRead,
});
