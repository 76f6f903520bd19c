import { expect, test } from "vitest";

import { addCalendarWeeks } from "../calendar/dates";
import { getLongestStreak } from "./streaks";

const createWeek = (outcome, weekIndex) => ({
  weekStart: addCalendarWeeks("2027-01-11", weekIndex),
  status: outcome === "rest" ? "missed" : outcome,
  isRest: outcome === "rest",
});

test.each([
  [[], 0],
  [["missed", "open"], 0],
  [["met", "met", "missed", "met"], 2],
  [["met", "missed", "met", "met", "met"], 3],
  [["met", "met", "open"], 2],
  [["met", "open", "met"], 2],
  [["met", "rest", "rest", "met"], 2],
])("the longest streak of %j is %i", (outcomes, expected) => {
  expect(getLongestStreak(outcomes.map(createWeek))).toBe(expected);
});

test("a week without a goal breaks a streak", () => {
  expect(getLongestStreak([createWeek("met", 0), createWeek("met", 2)])).toBe(1);
});

test("a calendar week that two goals met counts once", () => {
  expect(getLongestStreak([createWeek("met", 0), createWeek("met", 0)])).toBe(1);
});

test("a calendar week that one goal met and another missed is met", () => {
  const weeks = [createWeek("met", 0), createWeek("met", 1), createWeek("missed", 1)];

  expect(getLongestStreak(weeks)).toBe(2);
});

test("the open week of an ended goal does not hide the next goal's missed week", () => {
  const weeks = [
    createWeek("met", 0),
    createWeek("open", 1),
    createWeek("missed", 1),
    createWeek("met", 2),
  ];

  expect(getLongestStreak(weeks)).toBe(1);
});
