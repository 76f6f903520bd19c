import { daysInWeek, millisecondsInDay, millisecondsInMinute } from "date-fns/constants";

/**
 * A calendar date, `YYYY-MM-DD`, in no time zone. Dates compare correctly as strings. Arithmetic
 * maps them to UTC midnight, where every day has the same length.
 */
export type LocalDate = string;

const formatUtcDate = (epochMs: number): LocalDate => new Date(epochMs).toISOString().slice(0, 10);

const formatWallClock = (instant: Date, utcOffsetMinutes: number) =>
  new Date(instant.getTime() + utcOffsetMinutes * millisecondsInMinute).toISOString();

export const getDateAtOffset = (instant: Date, utcOffsetMinutes: number): LocalDate =>
  formatWallClock(instant, utcOffsetMinutes).slice(0, 10);

/** Returns the wall-clock time, `HH:mm`. */
export const getTimeAtOffset = (instant: Date, utcOffsetMinutes: number) =>
  formatWallClock(instant, utcOffsetMinutes).slice(11, 16);

export const addCalendarDays = (date: LocalDate, dayCount: number) =>
  formatUtcDate(Date.parse(date) + dayCount * millisecondsInDay);

export const addCalendarWeeks = (date: LocalDate, weekCount: number) =>
  addCalendarDays(date, weekCount * daysInWeek);

/** Returns 0 for Monday through 6 for Sunday. */
export const getWeekdayIndex = (date: LocalDate) => (new Date(date).getUTCDay() + 6) % daysInWeek;

/** Counts the days from `date` through Sunday, both included. */
export const countRemainingDays = (date: LocalDate) => daysInWeek - getWeekdayIndex(date);

export const getWeekStart = (date: LocalDate) => addCalendarDays(date, -getWeekdayIndex(date));

/** Returns the first Monday after `date`: seven days on when `date` is a Monday. */
export const getNextMonday = (date: LocalDate) => addCalendarDays(date, countRemainingDays(date));

/** Returns the zero-based week that contains `date`; negative before `startDate`. */
export const getWeekIndex = (startDate: LocalDate, date: LocalDate) =>
  Math.floor((Date.parse(date) - Date.parse(startDate)) / millisecondsInDay / daysInWeek);
