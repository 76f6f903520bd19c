// The stored form of each record. On goals, check-ins, live sessions, messages and gifts, `coupleId`
// is the couple that the record is shared with, or null if its author had no partner at the time.
import type { LocalDate } from "./calendar/dates";
import type { Gift, GiftType } from "./contract/gifts";
import type { Goal, Week } from "./contract/goals";
import type { LiveSession } from "./contract/liveSessions";
import type { MessageKind } from "./contract/messages";
import type { SwitchableNoticeKind } from "./contract/notices";
import type { Hue, QuietHours, Reminder } from "./contract/users";

export type UserRecord = {
  id: string;
  /** Null for an Apple account whose address is not verified. */
  email: string | null;
  displayName: string | null;
  coupleId: string | null;
  hue: Hue;
  timezone: string;
  pushToken: string | null;
  notificationsEnabled: boolean;
  mutedNoticeKinds: SwitchableNoticeKind[];
  discreetNotices: boolean;
  quietHours: QuietHours | null;
  reminder: Reminder | null;
  /** The last local date whose reminder was sent or skipped. */
  lastReminderDate: LocalDate | null;
  lastHintRequestedAt: Date | null;
  createdAt: Date;
};

export type CoupleRecord = {
  id: string;
  inviterId: string;
  inviteCode: string;
  inviteExpiresAt: Date;
  pairedAt: Date | null;
  membershipOwnerId: string | null;
  membershipExpiresAt: Date | null;
  /** The Monday of the latest recap for which a notice was queued. */
  lastRecapWeekStart: LocalDate | null;
  /** The earliest deadline among the couple's records: when it must next be settled. */
  dueAt: Date | null;
};

export type GoalRecord = {
  id: string;
  coupleId: string | null;
  ownerId: string;
  title: string;
  emoji: string | null;
  weeklyTarget: number;
  lengthWeeks: number;
  startDate: LocalDate;
  startsImmediately: boolean;
  joinedFromGoalId: string | null;
  status: Goal["status"];
  abandonReason: Goal["abandonReason"];
  /** True once the partner has been told that this goal has no gift. */
  isGiftRequested: boolean;
  /** The gift that this goal held when it was abandoned. A late check-in can reclaim it. */
  releasedGiftId: string | null;
  createdAt: Date;
  endedAt: Date | null;
};

export type WeekRecord = {
  id: string;
  goalId: string;
  weekIndex: number;
  weekStart: LocalDate;
  startsAt: Date;
  endsAt: Date;
  count: number;
  dayCounts: readonly number[];
  target: number;
  status: Week["status"];
  isRest: boolean;
  closedAt: Date | null;
};

export type GoalWithWeeks = GoalRecord & { weeks: WeekRecord[] };

export type CheckInRecord = {
  id: string;
  coupleId: string | null;
  userId: string;
  goalId: string;
  at: Date;
  capturedAt: Date;
  localDate: LocalDate;
  utcOffsetMinutes: number;
  weekIndex: number;
  note: string | null;
  photoKey: string | null;
  /** A deleted check-in remains as a tombstone, so that resending its id cannot restore it. */
  isDeleted: boolean;
};

export type LiveSessionRecord = {
  id: string;
  coupleId: string | null;
  userId: string;
  goalId: string;
  startedAt: Date;
  status: LiveSession["status"];
};

export type MessageRecord = {
  id: string;
  coupleId: string | null;
  fromId: string;
  toId: string | null;
  kind: MessageKind;
  text: string | null;
  mediaKey: string | null;
  giftId: string | null;
  checkInId: string | null;
  sentAt: Date;
  localDate: LocalDate;
  isRead: boolean;
};

export type GiftRecord = {
  id: string;
  coupleId: string | null;
  giverId: string;
  receiverId: string | null;
  goalId: string | null;
  type: GiftType;
  text: string | null;
  mediaKey: string | null;
  status: Gift["status"];
  createdAt: Date;
  unlockedAt: Date | null;
  openedAt: Date | null;
};
