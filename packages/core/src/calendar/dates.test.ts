import { addDays, differenceInCalendarISOWeeks, format, parseISO, startOfISOWeek } from "date-fns";
import fc from "fast-check";
import { expect, test } from "vitest";

import {
  addCalendarDays,
  countRemainingDays,
  getDateAtOffset,
  getNextMonday,
  getTimeAtOffset,
  getWeekIndex,
  getWeekStart,
} from "./dates";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };

const formatDate = (date) => format(date, "yyyy-MM-dd");

const dateArbitrary = fc
  .date({ min: new Date("2020-01-01"), max: new Date("2110-01-01"), noInvalidDate: true })
  .map(formatDate);

test.each([
  ["2027-01-11", "2027-01-18"],
  ["2027-01-17", "2027-01-18"],
  ["2026-12-30", "2027-01-04"],
  ["2028-02-28", "2028-03-06"],
])("the Monday after %s is %s", (date, expected) => {
  expect(getNextMonday(date)).toBe(expected);
});

test.each([
  ["2027-01-11", 7],
  ["2027-01-13", 5],
  ["2027-01-17", 1],
])("on %s the week has %i days left", (date, expected) => {
  expect(countRemainingDays(date)).toBe(expected);
});

test.each([
  [-480, "2027-01-17", "20:00"],
  [0, "2027-01-18", "04:00"],
  [345, "2027-01-18", "09:45"],
])("04:00 UTC at an offset of %i minutes is %s %s", (offsetMinutes, date, time) => {
  const instant = new Date("2027-01-18T04:00:00Z");

  expect(getDateAtOffset(instant, offsetMinutes)).toBe(date);
  expect(getTimeAtOffset(instant, offsetMinutes)).toBe(time);
});

test("addCalendarDays agrees with date-fns", () => {
  const property = fc.property(
    dateArbitrary,
    fc.integer({ min: -800, max: 800 }),
    (date, dayCount) => {
      expect(addCalendarDays(date, dayCount)).toBe(formatDate(addDays(parseISO(date), dayCount)));
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});

test("getWeekStart is the start of the ISO week", () => {
  const property = fc.property(dateArbitrary, (date) => {
    expect(getWeekStart(date)).toBe(formatDate(startOfISOWeek(parseISO(date))));
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test("getWeekIndex counts ISO weeks from a Monday, in both directions", () => {
  const property = fc.property(dateArbitrary.map(getWeekStart), dateArbitrary, (monday, date) => {
    const expected = differenceInCalendarISOWeeks(parseISO(date), parseISO(monday));
    expect(getWeekIndex(monday, date)).toBe(expected);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
