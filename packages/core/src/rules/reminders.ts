import { addCalendarDays, getWeekdayIndex, type LocalDate } from "../calendar/dates";
import { getInstant, getLocalDate } from "../calendar/zones";
import type { Reminder } from "../contract/users";
import type { GoalWithWeeks, UserRecord } from "../records";
import { type CoupleUpdate, findGoalByStatus, queueNotice } from "./coupleState";
import { isMembershipActive } from "./membership";
import { findWeekByDate } from "./weekProgress";

/**
 * Returns the time of the user's first unhandled reminder from today on; it may be before `now`.
 * Each local date is handled once, whatever the zone or its offset does meanwhile.
 */
export const getNextReminderTime = (
  { reminder, lastReminderDate, timezone }: UserRecord,
  now: Date,
) => {
  if (!reminder) return null;
  const today = getLocalDate(now, timezone);
  let date =
    lastReminderDate !== null && lastReminderDate >= today
      ? addCalendarDays(lastReminderDate, 1)
      : today;
  while (!reminder.weekdays.includes(getWeekdayIndex(date))) date = addCalendarDays(date, 1);
  return getInstant({ date, time: reminder.time, timezone });
};

/** Returns the week to remind about on `date`: none once that day is done, or the week is met or a rest week. */
export const findReminderWeek = (goal: GoalWithWeeks, date: LocalDate) => {
  const week = findWeekByDate(goal, date);
  const needsReminder =
    goal.status === "active" &&
    week?.status === "open" &&
    !week.isRest &&
    week.dayCounts[getWeekdayIndex(date)] === 0;
  return needsReminder ? week : undefined;
};

export const queueDueReminder = (update: CoupleUpdate, user: UserRecord) => {
  const dueAt = getNextReminderTime(user, update.now);
  if (!dueAt || dueAt > update.now) return;

  const date = getLocalDate(update.now, user.timezone);
  user.lastReminderDate = date;
  const goal = findGoalByStatus(update, user.id, "active");
  if (
    goal &&
    findReminderWeek(goal, date) &&
    isMembershipActive(update.couple.membershipExpiresAt, update.now)
  ) {
    queueNotice(update, user.id, { kind: "reminder", goalId: goal.id, date });
  }
};

/** Sets the user's reminder. A time that has already passed today first applies on a later day. */
export const setReminder = (user: UserRecord, reminder: Reminder | null, now: Date) => {
  const date = getLocalDate(now, user.timezone);
  const hasPassedToday =
    reminder && getInstant({ date, time: reminder.time, timezone: user.timezone }) <= now;
  user.reminder = reminder;
  user.lastReminderDate = hasPassedToday ? date : null;
};
