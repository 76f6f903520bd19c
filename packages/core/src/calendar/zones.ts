// Server only: @date-fns/tz depends on Intl features that Hermes lacks.
import { tzOffset } from "@date-fns/tz";
import { addHours } from "date-fns/addHours";
import { min } from "date-fns/min";
import { subMinutes } from "date-fns/subMinutes";

import { addCalendarWeeks, getDateAtOffset, type LocalDate } from "./dates";

export const getUtcOffsetMinutes = (instant: Date, timezone: string) => tzOffset(timezone, instant);

export const getLocalDate = (instant: Date, timezone: string) =>
  getDateAtOffset(instant, tzOffset(timezone, instant));

type WallClockTime = { date: LocalDate; time: string; timezone: string };

/**
 * Converts `date` at `time` (`HH:mm`) in `timezone` to an instant. A time that occurs twice resolves
 * to its first occurrence; a time skipped by a transition moves forward by the length of the gap.
 */
export const getInstant = ({ date, time, timezone }: WallClockTime) => {
  const wallClock = new Date(`${date}T${time}:00Z`);
  const offsetBefore = tzOffset(timezone, addHours(wallClock, -24));
  const offsetAfter = tzOffset(timezone, addHours(wallClock, 24));
  const occurrences = [offsetBefore, offsetAfter]
    .filter((offset) => tzOffset(timezone, subMinutes(wallClock, offset)) === offset)
    .map((offset) => subMinutes(wallClock, offset));
  return occurrences.length > 0 ? min(occurrences) : subMinutes(wallClock, offsetBefore);
};

/** Returns the half-open interval `[startsAt, endsAt)` of the week beginning on `weekStart`. */
export const getWeekBounds = (weekStart: LocalDate, timezone: string) => ({
  startsAt: getInstant({ date: weekStart, time: "00:00", timezone }),
  endsAt: getInstant({ date: addCalendarWeeks(weekStart, 1), time: "00:00", timezone }),
});
