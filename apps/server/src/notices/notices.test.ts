import { randomUUID } from "node:crypto";

import { createPhotoCheckIn, uploadImage } from "@bothways/test/server/images";
import {
  createActiveGoal,
  createCheckIn,
  createGoal,
  createPairedCouple,
  startLiveSession,
  wrapGift,
} from "@bothways/test/server/scenarios";
import { DEFAULT_TEST_TIME, startTestServer } from "@bothways/test/server/testServer";
import { afterAll, beforeEach, describe, expect, test } from "vitest";

const server = await startTestServer();
afterAll(server.close);
beforeEach(() => server.setTime(DEFAULT_TEST_TIME));

/** Returns the notices that `action` sends to `recipient`. */
const captureNotices = async (recipient, action) => {
  const earlierNotices = await server.listNotices(recipient.pushToken);
  await action();
  const notices = await server.listNotices(recipient.pushToken);
  return notices.filter((notice) => !earlierNotices.includes(notice));
};

test("joining notifies the inviter alone", async () => {
  const { alex, sam } = await createPairedCouple(server);

  expect(await server.listNotices(alex.pushToken)).toMatchObject([
    { kind: "partnerJoined", title: "Sam joined you", target: { screen: "us" } },
  ]);
  expect(await server.listNotices(sam.pushToken)).toEqual([]);
});

test("a check-in gives one notice, and adding its photo gives no second one", async () => {
  const { alex, sam } = await createPairedCouple(server);
  const goal = await createActiveGoal(alex, sam, { emoji: "📚" });

  const checkIn = await createPhotoCheckIn(alex, goal, { note: "Two chapters" });

  expect(await server.listNotices(sam.pushToken)).toEqual([
    {
      kind: "checkIn",
      title: "Alex checked in",
      body: "📚 Read · 1 of 3 this week\nTwo chapters",
      target: { screen: "checkIn", checkInId: checkIn.id },
    },
  ]);
});

test("the check-in that meets a week says so", async () => {
  const { alex, sam } = await createPairedCouple(server);

  await createCheckIn(alex, await createActiveGoal(alex, sam, { weeklyTarget: 1 }));

  expect(await server.listNotices(sam.pushToken)).toMatchObject([
    { body: "Read · 1 of 1, week met!" },
  ]);
});

test("the longest name, title and note fit a 4 KB push payload, with no emoji split", async () => {
  const { alex, sam } = await createPairedCouple(server);
  await alex.callRoute("updateMe", { body: { displayName: "👩‍❤️‍👨".repeat(30) } });
  const goal = await createActiveGoal(alex, sam, { title: "👩‍❤️‍👨".repeat(60) });

  await createCheckIn(alex, goal, { note: "👩‍❤️‍👨".repeat(280) });

  const [notice] = await server.listNotices(sam.pushToken);
  expect(Buffer.byteLength(JSON.stringify(notice))).toBeLessThan(4096);
  expect(notice.body.endsWith("👩‍❤️‍👨…")).toBe(true);
});

test("starting a live session twice gives one notice", async () => {
  const { alex, sam } = await createPairedCouple(server);
  const goal = await createActiveGoal(alex, sam);

  await startLiveSession(alex, goal);
  await startLiveSession(alex, goal);

  expect(await server.listNotices(sam.pushToken)).toEqual([
    {
      kind: "liveSession",
      title: "Alex is doing it right now",
      body: "Read",
      target: { screen: "us" },
    },
  ]);
});

describe("a message sent twice", async () => {
  const { alex, sam } = await createPairedCouple(server);
  const [received, given] = [await wrapGift(sam), await wrapGift(alex)];

  test.each([
    ["nudge", { text: "One chapter?" }, "Alex nudged you", "One chapter?"],
    ["cheer", {}, "Alex cheered you on", "A cheer for showing up."],
    ["drawing", { mediaKey: await uploadImage(alex) }, "Alex drew you something", "Tap to see it."],
    ["picture", { mediaKey: await uploadImage(alex) }, "Alex sent you a picture", "Tap to see it."],
    [
      "hintRequest",
      { giftId: received.id },
      "Alex asked for a hint",
      "Give a little away about your gift.",
    ],
    ["hintAnswer", { giftId: given.id, text: "It's blue" }, "Alex gave you a hint", "It's blue"],
  ])("as a %s gives one notice that opens its thread", async (kind, fields, title, body) => {
    const request = { body: { id: randomUUID(), toId: sam.id, kind, ...fields } };

    const notices = await captureNotices(sam, async () => {
      await alex.callRoute("sendMessage", request);
      await alex.callRoute("sendMessage", request);
    });

    const target = fields.giftId
      ? { screen: "hints", giftId: fields.giftId }
      : { screen: "messages" };
    expect(notices).toEqual([{ kind, title, body, target }]);
  });
});

test("a draft with no gift asks the partner for one", async () => {
  const { alex, sam } = await createPairedCouple(server);

  await createGoal(alex);

  expect(await server.listNotices(sam.pushToken)).toEqual([
    {
      kind: "giftNeeded",
      title: "Alex is waiting for a gift",
      body: "Wrap a surprise for Read.",
      target: { screen: "wrapGift" },
    },
  ]);
});

test("the close of a goal's last week announces the recap and the gift", async () => {
  const { alex, sam } = await createPairedCouple(server);
  const gift = await wrapGift(sam);
  await createCheckIn(alex, await createGoal(alex, { weeklyTarget: 1, lengthWeeks: 1 }));

  const notices = await captureNotices(alex, () => server.setTime("2027-01-18T00:00:00Z"));

  expect(notices.toSorted((left, right) => left.kind.localeCompare(right.kind))).toMatchObject([
    { title: "Your gift is ready to open", target: { screen: "giftReveal", giftId: gift.id } },
    { title: "Your weekly recap is ready", target: { screen: "recap", weekStart: "2027-01-11" } },
  ]);
});
