import { addCalendarDays, type LocalDate } from "@bothways/core/calendar/dates";
import { minutesInDay, minutesInHour, secondsInHour, secondsInMinute } from "date-fns/constants";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

export const getDeviceTimezone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

export const getDeviceDate = (instant: Date): LocalDate => format(instant, "yyyy-MM-dd");

export const formatDeviceTime = (instant: Date | string) => format(instant, "HH:mm");

export const formatDate = (date: LocalDate, pattern = "d MMMM") => format(parseISO(date), pattern);

/** Returns " 2026" for a date in another year than `today`, and otherwise nothing. */
export const formatYearSuffix = (date: LocalDate, today: LocalDate) =>
  date.slice(0, 4) === today.slice(0, 4) ? "" : ` ${date.slice(0, 4)}`;

/** Returns "11–17 January", or "25 Jan – 1 Feb" across two months. */
export const formatWeekRange = (weekStart: LocalDate) => {
  const weekEnd = addCalendarDays(weekStart, 6);
  return weekStart.slice(0, 7) === weekEnd.slice(0, 7)
    ? `${formatDate(weekStart, "d")}–${formatDate(weekEnd)}`
    : `${formatDate(weekStart, "d MMM")} – ${formatDate(weekEnd, "d MMM")}`;
};

export const formatAge = (instant: string, now: Date) => {
  const minutes = differenceInMinutes(now, instant);
  if (minutes < 1) return "now";
  if (minutes < minutesInHour) return `${minutes} min`;
  if (minutes < minutesInDay) return `${Math.floor(minutes / minutesInHour)} h`;
  return `${Math.floor(minutes / minutesInDay)} d`;
};

const padTwoDigits = (value: number) => String(value).padStart(2, "0");

/** Returns "12:40", or "1:02:40" from one hour on. */
export const formatElapsed = (totalSeconds: number) => {
  const hours = Math.floor(totalSeconds / secondsInHour);
  const minutes = Math.floor(totalSeconds / secondsInMinute) % minutesInHour;
  const seconds = padTwoDigits(totalSeconds % secondsInMinute);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
};
