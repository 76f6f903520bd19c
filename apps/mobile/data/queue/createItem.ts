import type { Goal } from "@bothways/core/contract/goals";

import { getDeviceDate, getDeviceTimezone } from "@/lib/formatDates";

import type { CheckInItem, MessageItem, QueueItem } from "./item";

const NEW_ITEM_FIELDS = {
  formatVersion: 1,
  imageFileName: null,
  mediaKey: null,
  refusal: null,
} as const;

const getTimeFields = (capturedAt: Date, at = capturedAt) => ({
  capturedAt: capturedAt.toISOString(),
  timezone: getDeviceTimezone(),
  localDate: getDeviceDate(at),
});

const getCheckInTimeFields = (capturedAt: Date, at: Date) => ({
  ...getTimeFields(capturedAt, at),
  at: at.toISOString(),
  utcOffsetMinutes: -at.getTimezoneOffset(),
});

type NewCheckIn = Pick<CheckInItem, "id" | "note" | "imageFileName"> & {
  goal: Pick<Goal, "id" | "title" | "emoji">;
  at: Date;
  capturedAt: Date;
};

export const createCheckInItem = ({
  goal,
  at,
  capturedAt,
  ...fields
}: NewCheckIn): CheckInItem => ({
  ...NEW_ITEM_FIELDS,
  ...getCheckInTimeFields(capturedAt, at),
  ...fields,
  type: "checkIn",
  goalId: goal.id,
  goalTitle: goal.title,
  goalEmoji: goal.emoji,
  isStored: false,
});

export type MessageContent = Pick<MessageItem, "kind"> &
  Partial<Pick<MessageItem, "text" | "giftId" | "checkInId">>;

type NewMessage = MessageContent &
  Pick<MessageItem, "id" | "toId" | "imageFileName"> & { capturedAt: Date };

export const createMessageItem = ({
  capturedAt,
  text = null,
  giftId = null,
  checkInId = null,
  ...fields
}: NewMessage): MessageItem => ({
  ...NEW_ITEM_FIELDS,
  ...getTimeFields(capturedAt),
  ...fields,
  type: "message",
  text,
  giftId,
  checkInId,
});

/** Returns `item` dated `now`, for one that was refused because the phone's clock was ahead. */
export const redateItem = (item: QueueItem, now: Date): QueueItem =>
  item.type === "checkIn"
    ? { ...item, ...getCheckInTimeFields(now, now) }
    : { ...item, ...getTimeFields(now) };
