import { describe, expect, test } from "vitest";

import { instantInputSchema } from "./fields";
import { parseInput } from "./parseInput";
import { routes } from "./routes";

const ID = "0b9f6f0e-6a0c-4a53-9d57-2f6f0f3c1a11";
const COUPLE_EMOJI = "👩‍❤️‍👨";

const VALID_BODIES = {
  updateMe: {},
  createGoal: { id: ID, title: "Read", weeklyTarget: 3 },
  createCheckIn: { id: ID, goalId: ID },
  sendMessage: { id: ID, toId: ID, kind: "nudge" },
  wrapGift: { id: ID, type: "note", text: "Dinner is on me" },
};

const parseBody = (route, fields) =>
  parseInput(routes[route].body, { ...VALID_BODIES[route], ...fields });

const matchFieldError = (field, message = expect.any(String)) =>
  expect.objectContaining({ code: "invalidInput", fields: { [field]: message } });

describe.each([
  ["updateMe", "displayName", 30, {}],
  ["createGoal", "title", 60, {}],
  ["createCheckIn", "note", 280, {}],
  ["sendMessage", "text", 280, {}],
  ["sendMessage", "text", 140, { kind: "hintAnswer", giftId: ID }],
  ["wrapGift", "hint", 140, {}],
  ["wrapGift", "text", 2000, {}],
])("%s limits %s to %i characters", (route, field, limit, otherFields) => {
  const textAtLimit = "a".repeat(limit - 1) + COUPLE_EMOJI;

  test("an emoji sequence counts as one character, and surrounding spaces as none", () => {
    const body = parseBody(route, { ...otherFields, [field]: ` ${textAtLimit} ` });

    expect(body[field]).toBe(textAtLimit);
  });

  test("one more character is refused with a message that names the limit", () => {
    expect(() => parseBody(route, { ...otherFields, [field]: `a${textAtLimit}` })).toThrow(
      matchFieldError(field, `Keep it to ${limit.toLocaleString("en")} characters or fewer.`),
    );
  });
});

test("a goal lasts four weeks from next Monday by default", () => {
  expect(parseBody("createGoal", {})).toMatchObject({ lengthWeeks: 4, start: "nextMonday" });
});

test("a goal's length and start take their defaults when they are null", () => {
  const body = parseBody("createGoal", { lengthWeeks: null, start: null });

  expect(body).toEqual(parseBody("createGoal", {}));
});

test.each(["📚", "🏃🏽‍♀️", "🇳🇿", "1️⃣", "👩🏽‍❤️‍💋‍👨🏿"])("%s is accepted as a goal's emoji", (emoji) => {
  expect(parseBody("createGoal", { emoji }).emoji).toBe(emoji);
});

test("a blank note parses to null", () => {
  expect(parseBody("createCheckIn", { note: " \n " }).note).toBeNull();
});

test("an id is lowercased", () => {
  expect(parseBody("createCheckIn", { id: ID.toUpperCase() }).id).toBe(ID);
});

test("one character under thousands of combining marks is refused", () => {
  const title = `a${"\u0301".repeat(5000)}`;

  expect(() => parseBody("createGoal", { title })).toThrow(matchFieldError("title"));
});

test("an instant may carry any UTC offset", () => {
  expect(instantInputSchema.parse("2027-01-13T17:45:00+05:45")).toEqual(
    new Date("2027-01-13T12:00:00Z"),
  );
});

test("an instant may omit its seconds", () => {
  expect(instantInputSchema.parse("2027-01-18T04:00Z")).toEqual(new Date("2027-01-18T04:00:00Z"));
});

test.each([
  ["createGoal", { title: " \u200B " }, "title"],
  ["createGoal", { emoji: "A" }, "emoji"],
  ["createGoal", { emoji: "📚📚" }, "emoji"],
  ["createGoal", { weeklyTarget: 0 }, "weeklyTarget"],
  ["createGoal", { weeklyTarget: 8 }, "weeklyTarget"],
  ["createGoal", { weeklyTarget: 2.5 }, "weeklyTarget"],
  ["createGoal", { lengthWeeks: 0 }, "lengthWeeks"],
  ["createGoal", { lengthWeeks: 13 }, "lengthWeeks"],
  ["createGoal", { start: "2027-01-19" }, "start"],
  ["createGoal", { start: "2027-02-29" }, "start"],
  ["createCheckIn", { at: "2027-01-13T12:00:00" }, "at"],
  ["createCheckIn", { at: "2027-01-13T12:00" }, "at"],
  ["createCheckIn", { at: "3000-01-13T12:00Z" }, "at"],
  ["sendMessage", { sentAt: "1970-01-01T00:00:00Z" }, "sentAt"],
  ["sendMessage", { sentAt: "0001-01-01T00:00:00Z" }, "sentAt"],
  ["sendMessage", { kind: "drawing" }, "mediaKey"],
  ["sendMessage", { mediaKey: ID }, "mediaKey"],
  ["sendMessage", { kind: "hintRequest" }, "giftId"],
  ["sendMessage", { giftId: ID }, "giftId"],
  ["sendMessage", { checkInId: ID }, "checkInId"],
  ["sendMessage", { kind: "hintAnswer", giftId: ID }, "text"],
  ["wrapGift", { text: " " }, "text"],
  ["wrapGift", { type: "photo" }, "mediaKey"],
  ["wrapGift", { mediaKey: ID }, "mediaKey"],
])("%s refuses %j with an error on %s", (route, fields, invalidField) => {
  expect(() => parseBody(route, fields)).toThrow(matchFieldError(invalidField));
});
