import { expect, test } from "vitest";

import { timezoneSchema } from "./timezone";

test.each([
  "UTC",
  "GMT",
  "Etc/UTC",
  "Etc/GMT+5",
  "Europe/Kyiv",
  "Asia/Calcutta",
  "America/Port-au-Prince",
  "America/Argentina/Buenos_Aires",
])("%s is kept as the phone sent it", (name) => {
  expect(timezoneSchema.parse(name)).toBe(name);
});

test("the case of a name is corrected", () => {
  expect(timezoneSchema.parse("europe/LONDON")).toBe("Europe/London");
});

test("one caller's casing of an alias does not affect the next caller", () => {
  timezoneSchema.parse("asia/kolkata");

  expect(timezoneSchema.parse("Asia/Kolkata")).toBe("Asia/Kolkata");
});

test.each(["", "Mars/Olympus", "+05:30", "Europe/London+01"])("%j is refused", (name) => {
  expect(timezoneSchema.safeParse(name).success).toBe(false);
});
