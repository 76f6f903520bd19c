import { expect, test } from "vitest";

import { getActivationStartDate, resolveGoalStart } from "./goalStart";

test.each([
  ["today", "2027-01-11", "2027-01-11"],
  ["today", "2027-01-17", "2027-01-11"],
  ["nextMonday", "2027-01-11", "2027-01-18"],
  ["nextMonday", "2027-01-17", "2027-01-18"],
  ["2027-01-11", "2027-01-11", "2027-01-11"],
  ["2027-02-01", "2027-01-13", "2027-02-01"],
])("the start %j chosen on %s resolves to %s", (start, today, expected) => {
  expect(resolveGoalStart(start, today).startDate).toBe(expected);
});

test("a Monday that has passed is refused", () => {
  expect(() => resolveGoalStart("2027-01-11", "2027-01-12")).toThrow("That Monday has passed");
});

test("a Monday more than 52 weeks away is refused", () => {
  expect(() => resolveGoalStart("2028-01-17", "2027-01-13")).toThrow("next 52 weeks");
});

test("a draft that starts immediately starts in the week of its activation", () => {
  const draft = { startDate: "2027-01-11", startsImmediately: true };

  expect(getActivationStartDate(draft, "2027-01-28")).toBe("2027-01-25");
});

test.each([
  ["2027-01-14", "2027-01-18"],
  ["2027-01-18", "2027-01-18"],
  ["2027-01-19", "2027-01-25"],
  ["2027-01-25", "2027-01-25"],
])("a draft for 2027-01-18 that activates on %s starts on %s", (today, expected) => {
  const draft = { startDate: "2027-01-18", startsImmediately: false };

  expect(getActivationStartDate(draft, today)).toBe(expected);
});
