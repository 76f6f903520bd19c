// Screens show the server's records with the queue laid over them.
import type { CheckIn } from "@bothways/core/contract/checkIns";
import type { Goal } from "@bothways/core/contract/goals";
import type { Home } from "@bothways/core/contract/home";
import type { Message } from "@bothways/core/contract/messages";
import { adjustWeekCount, findWeekByDate } from "@bothways/core/rules/weekProgress";

import type { CheckInItem, MessageItem, QueueItem } from "./item";

/** `queueItem` is set while any part of the record is unsent. */
export type CheckInEntry = Omit<CheckIn, "weekIndex"> & { queueItem?: QueueItem };
export type MessageEntry = Omit<Message, "coupleId"> & { queueItem?: QueueItem };

type CountedCheckIn = Pick<CheckIn, "id" | "goalId" | "localDate">;

const addToGoal = (goal: Goal, checkIns: CountedCheckIn[]) => {
  const weeks = [...goal.weeks];
  for (const { localDate } of checkIns) {
    const week = findWeekByDate({ startDate: goal.startDate, weeks }, localDate);
    if (week) weeks[week.weekIndex] = adjustWeekCount(week, localDate, 1);
  }
  return checkIns.length > 0 ? { ...goal, weeks } : goal;
};

/** Adds to `home`'s week counts each of `checkIns` that they do not include yet. */
export const addToWeekCounts = (home: Home, checkIns: CountedCheckIn[]): Home => {
  const countedIds = new Set(home.storedCheckInIds);
  const uncounted = checkIns.filter(({ id }) => !countedIds.has(id));
  if (uncounted.length === 0) return home;

  const updateGoal = (goal: Goal) =>
    addToGoal(
      goal,
      uncounted.filter(({ goalId }) => goalId === goal.id),
    );
  return {
    ...home,
    goals: home.goals.map(updateGoal),
    lastEndedGoal: home.lastEndedGoal && updateGoal(home.lastEndedGoal),
    storedCheckInIds: [...home.storedCheckInIds, ...uncounted.map(({ id }) => id)],
  };
};

const isCountedItem = (item: QueueItem): item is CheckInItem =>
  item.type === "checkIn" && (item.isStored || !item.refusal);

/** Counts every queued check-in, apart from those that the server has refused. */
export const overlayHome = (home: Home, items: QueueItem[]) =>
  addToWeekCounts(home, items.filter(isCountedItem));

const getRecordTime = (record: { at: string } | { sentAt: string }) =>
  "at" in record ? record.at : record.sentAt;

/** Merges `additions` into `records`, newest first. An addition replaces the record with its id. */
export const mergeNewestFirst = <
  Entry extends { id: string } & ({ at: string } | { sentAt: string }),
>(
  records: Entry[],
  additions: Entry[],
) => {
  const addedIds = new Set(additions.map(({ id }) => id));
  return [...additions, ...records.filter(({ id }) => !addedIds.has(id))].sort(
    (left, right) => Date.parse(getRecordTime(right)) - Date.parse(getRecordTime(left)),
  );
};

const toCheckInEntry = (item: CheckInItem, userId: string): CheckInEntry => ({
  ...item,
  userId,
  photoKey: null,
  photoUrl: null,
  thumbnailUrl: null,
  isCheered: false,
  queueItem: item,
});

const toMessageEntry = (item: MessageItem, fromId: string): MessageEntry => ({
  ...item,
  fromId,
  sentAt: item.capturedAt,
  mediaUrl: null,
  thumbnailUrl: null,
  isUnread: false,
  queueItem: item,
});

/** Puts `userId`'s queued check-ins in place. Undefined if `checkIns` has not loaded and none is queued. */
export const overlayCheckIns = (
  checkIns: CheckInEntry[] | undefined,
  items: QueueItem[],
  userId: string,
) => {
  const queued = items.flatMap((item) =>
    item.type === "checkIn" ? [toCheckInEntry(item, userId)] : [],
  );
  return queued.length > 0 ? mergeNewestFirst(checkIns ?? [], queued) : checkIns;
};

/** `overlayCheckIns`, for messages. */
export const overlayMessages = (
  messages: MessageEntry[] | undefined,
  items: QueueItem[],
  userId: string,
) => {
  const queued = items.flatMap((item) =>
    item.type === "message" ? [toMessageEntry(item, userId)] : [],
  );
  return queued.length > 0 ? mergeNewestFirst(messages ?? [], queued) : messages;
};
