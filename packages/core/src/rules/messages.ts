import { addCalendarDays } from "../calendar/dates";
import { getInstant, getLocalDate } from "../calendar/zones";
import type { RouteBody } from "../contract/routes";
import { ApiError } from "../errors";
import type { GiftRecord, MessageRecord, UserRecord } from "../records";
import { clampClientTime } from "./clientTime";
import { type CoupleUpdate, findPartner, getSharedCoupleId, notifyPartner } from "./coupleState";

type MessageInput = RouteBody<"sendMessage">;

export const addMessage = (
  update: CoupleUpdate,
  sender: UserRecord,
  input: Omit<MessageInput, "toId">,
) => {
  const sentAt = clampClientTime("sentAt", input.sentAt ?? update.now, update.now);
  const message: MessageRecord = {
    id: input.id,
    coupleId: getSharedCoupleId(update),
    fromId: sender.id,
    toId: findPartner(update, sender.id)?.id ?? null,
    kind: input.kind,
    text: input.text ?? null,
    mediaKey: input.mediaKey ?? null,
    giftId: input.giftId ?? null,
    checkInId: input.checkInId ?? null,
    sentAt,
    localDate: getLocalDate(sentAt, input.timezone ?? sender.timezone),
    isRead: false,
  };
  update.newMessages.push(message);
  notifyPartner(update, sender.id, { kind: message.kind, messageId: message.id });
  return message;
};

/** Returns the local midnight after the user's last hint request, or null once it has passed. */
export const getNextHintTime = ({ lastHintRequestedAt, timezone }: UserRecord, now: Date) => {
  if (!lastHintRequestedAt) return null;
  const requestDate = getLocalDate(lastHintRequestedAt, timezone);
  if (requestDate !== getLocalDate(now, timezone)) return null;
  return getInstant({ date: addCalendarDays(requestDate, 1), time: "00:00", timezone });
};

export const assertRecipientIsPartner = (
  update: CoupleUpdate,
  sender: UserRecord,
  toId: string,
) => {
  if (findPartner(update, sender.id)?.id !== toId) throw new ApiError("notYourPartner");
};

/** Adds a `hintRequest` from the gift's receiver or a `hintAnswer` from its giver. */
export const addHintMessage = (
  update: CoupleUpdate,
  sender: UserRecord,
  { gift, input }: { gift: GiftRecord; input: MessageInput },
) => {
  const isRequest = input.kind === "hintRequest";
  if (sender.id !== (isRequest ? gift.receiverId : gift.giverId)) throw new ApiError("notFound");
  if (gift.status !== "wrapped") throw new ApiError("giftNotWrapped");
  if (!isRequest) return addMessage(update, sender, input);

  if (getNextHintTime(sender, update.now)) throw new ApiError("hintLimitReached");
  sender.lastHintRequestedAt = update.now;
  return addMessage(update, sender, { ...input, sentAt: update.now });
};
