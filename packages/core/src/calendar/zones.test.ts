import fc from "fast-check";
import { expect, test } from "vitest";

import { addCalendarDays, addCalendarWeeks } from "./dates";
import { getInstant, getLocalDate, getWeekBounds } from "./zones";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };

// Each of these zones moved its clocks at local midnight in the given year.
const MIDNIGHT_TRANSITION_YEARS = [
  ["America/Havana", 2027],
  ["America/Santiago", 2027],
  ["Asia/Beirut", 2027],
  ["Atlantic/Azores", 2027],
  ["Africa/Cairo", 2027],
  ["Asia/Tehran", 2021],
];

const timezoneArbitrary = fc.constantFrom(...Intl.supportedValuesOf("timeZone"));
const mondayArbitrary = fc.nat(1000).map((weekCount) => addCalendarWeeks("2020-01-06", weekCount));

// The Swedish locale formats a date as YYYY-MM-DD.
const createDateFormat = (timeZone) => new Intl.DateTimeFormat("sv", { timeZone });

test.each([
  ["Europe/Paris", "2028-03-20", "2028-03-19T23:00Z", "2028-03-26T22:00Z"],
  ["America/Chicago", "2028-10-30", "2028-10-30T05:00Z", "2028-11-06T06:00Z"],
  ["Australia/Lord_Howe", "2028-03-27", "2028-03-26T13:00Z", "2028-04-02T13:30Z"],
  ["Pacific/Marquesas", "2028-01-03", "2028-01-03T09:30Z", "2028-01-10T09:30Z"],
  ["Pacific/Kiritimati", "2028-01-03", "2028-01-02T10:00Z", "2028-01-09T10:00Z"],
  // Monday 00:00 was skipped: the week began at 01:00.
  ["Asia/Tehran", "2021-03-22", "2021-03-21T20:30Z", "2021-03-28T19:30Z"],
])("in %s the week of %s runs from %s to %s", (timezone, weekStart, startsAt, endsAt) => {
  expect(getWeekBounds(weekStart, timezone)).toEqual({
    startsAt: new Date(startsAt),
    endsAt: new Date(endsAt),
  });
});

test("a time that occurs twice resolves to its first occurrence", () => {
  const instant = getInstant({ date: "2027-11-07", time: "01:30", timezone: "America/New_York" });

  expect(instant).toEqual(new Date("2027-11-07T05:30Z"));
});

test("a skipped time moves forward by the length of the gap", () => {
  const instant = getInstant({ date: "2027-03-14", time: "02:30", timezone: "America/New_York" });

  expect(instant).toEqual(new Date("2027-03-14T07:30Z"));
});

test.each(MIDNIGHT_TRANSITION_YEARS)(
  "in %s, 00:00 is the first instant of every date of %i",
  (timezone, year) => {
    const dateFormat = createDateFormat(timezone);

    for (let dayIndex = 0; dayIndex < 365; dayIndex += 1) {
      const date = addCalendarDays(`${year}-01-01`, dayIndex);
      const midnightMs = getInstant({ date, time: "00:00", timezone }).getTime();
      expect(dateFormat.format(midnightMs)).toBe(date);
      expect(dateFormat.format(midnightMs - 1)).toBe(addCalendarDays(date, -1));
    }
  },
);

test("in any zone a week starts at the first instant of its Monday", () => {
  const property = fc.property(mondayArbitrary, timezoneArbitrary, (monday, timezone) => {
    const dateFormat = createDateFormat(timezone);
    const startsAtMs = getWeekBounds(monday, timezone).startsAt.getTime();
    expect(dateFormat.format(startsAtMs)).toBe(monday);
    expect(dateFormat.format(startsAtMs - 1)).toBe(addCalendarDays(monday, -1));
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test("in any zone a week ends when the next one starts", () => {
  const property = fc.property(mondayArbitrary, timezoneArbitrary, (monday, timezone) => {
    const nextWeek = getWeekBounds(addCalendarWeeks(monday, 1), timezone);
    expect(getWeekBounds(monday, timezone).endsAt).toEqual(nextWeek.startsAt);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test("getLocalDate agrees with Intl", () => {
  const instantArbitrary = fc.date({
    min: new Date("2020-01-01"),
    max: new Date("2040-01-01"),
    noInvalidDate: true,
  });
  const property = fc.property(instantArbitrary, timezoneArbitrary, (instant, timezone) => {
    expect(getLocalDate(instant, timezone)).toBe(createDateFormat(timezone).format(instant));
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
