import { getWeekBounds } from "../calendar/zones";
import type { RouteBody } from "../contract/routes";
import type { UserRecord } from "../records";
import { type CoupleUpdate, findGoalByStatus } from "./coupleState";
import { setReminder } from "./reminders";

export const createUserRecord = (
  fields: Pick<UserRecord, "id" | "email" | "displayName" | "createdAt">,
): UserRecord => ({
  ...fields,
  coupleId: null,
  hue: "first",
  timezone: "UTC",
  pushToken: null,
  notificationsEnabled: true,
  mutedNoticeKinds: [],
  discreetNotices: false,
  quietHours: null,
  reminder: null,
  lastReminderDate: null,
  lastHintRequestedAt: null,
});

export const editProfile = (
  user: UserRecord,
  { reminder, ...changes }: RouteBody<"updateMe">,
  now: Date,
) => {
  Object.assign(user, changes);
  if (reminder !== undefined) setReminder(user, reminder, now);
};

/** Recomputes the bounds of `owner`'s unclosed weeks in `owner.timezone`. A closed week never reopens. */
export const updateWeekBounds = (update: CoupleUpdate, owner: UserRecord) => {
  for (const week of findGoalByStatus(update, owner.id, "active")?.weeks ?? []) {
    if (!week.closedAt) Object.assign(week, getWeekBounds(week.weekStart, owner.timezone));
  }
};
