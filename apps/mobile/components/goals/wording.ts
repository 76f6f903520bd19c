import {
  addCalendarWeeks,
  countRemainingDays,
  getNextMonday,
  type LocalDate,
} from "@bothways/core/calendar/dates";
import type { Goal } from "@bothways/core/contract/goals";
import { formatCount } from "@bothways/core/text/phrases";

import { formatDate } from "@/lib/formatDates";

export const describeMetWeeks = ({ weeks, lengthWeeks }: Pick<Goal, "weeks" | "lengthWeeks">) =>
  `${weeks.filter((week) => week.status === "met").length} of ${formatCount(lengthWeeks, "week")} met`;

export const describeGoalResult = (goal: Goal) =>
  `${describeMetWeeks(goal)} · ${formatCount(
    goal.weeks.reduce((total, week) => total + week.count, 0),
    "check-in",
  )}`;

export const describeTarget = (weeklyTarget: number) =>
  `${["once", "twice"][weeklyTarget - 1] ?? `${weeklyTarget} times`} a week`;

export const describeRemainingDays = (today: LocalDate) =>
  `${formatCount(countRemainingDays(today), "day")} left`;

export const describeStart = (startDate: LocalDate, today: LocalDate) =>
  startDate === getNextMonday(today) ? "Starts Monday" : `Starts Monday ${formatDate(startDate)}`;

/** The Monday after the goal's last week, on which its gift opens. */
export const formatGoalEnd = ({ startDate, lengthWeeks }: Goal) =>
  formatDate(addCalendarWeeks(startDate, lengthWeeks));
