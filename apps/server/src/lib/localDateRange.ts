import { addCalendarDays, type LocalDate } from "@bothways/core/calendar/dates";
import { Between } from "typeorm";

/**
 * Returns filters for records whose `localDate` is in `[firstDate, lastDate]`. Only instants are
 * indexed, so `instant` covers those dates in every time zone and `localDate` makes the exact cut.
 */
export const createLocalDateRange = (firstDate: LocalDate, lastDate: LocalDate) => ({
  instant: Between(
    new Date(addCalendarDays(firstDate, -1)),
    new Date(addCalendarDays(lastDate, 2)),
  ),
  localDate: Between(firstDate, lastDate),
});
