import {
  createActiveGoal,
  createCheckIn,
  createGoal,
  createPairedCouple,
  leaveCouple,
  openGift,
  sendMessage,
  startLiveSession,
  wrapGift,
} from "@bothways/test/server/scenarios";
import { startTestServer } from "@bothways/test/server/testServer";
import { subMinutes } from "date-fns/subMinutes";
import { afterAll, expect, test } from "vitest";

// With two servers, a notice that both released would be listed twice.
const server = await startTestServer({ settings: { databasePoolSize: 4 } });
await server.startReplica();
afterAll(server.close);

/** Returns a couple at `time`, in which Sam has quiet hours from 22:00 to 07:00. */
const createQuietCouple = async ({
  time = "2027-01-13T23:00:00Z",
  timezone = "Europe/London",
} = {}) => {
  await server.setTime(time);
  const members = await createPairedCouple(server);
  await members.sam.callRoute("updateMe", {
    body: { timezone, quietHours: { startTime: "22:00", endTime: "07:00" } },
  });
  return members;
};

const listNoticesAt = async ({ sam }, time) => {
  await server.setTime(time);
  return server.listNotices(sam.pushToken);
};

test("outside quiet hours in the recipient's zone, a notice is sent at once", async () => {
  const members = await createQuietCouple({ timezone: "America/Los_Angeles" });

  await sendMessage(members.alex, members.sam);

  expect(await server.listNotices(members.sam.pushToken)).toHaveLength(1);
});

test.each([
  ["an ordinary night", "2027-01-14T04:00:00Z", "2027-01-14T12:00:00Z"],
  ["the night the clocks go forward", "2027-03-14T04:00:00Z", "2027-03-14T11:00:00Z"],
  ["the night the clocks go back", "2027-11-07T03:00:00Z", "2027-11-07T12:00:00Z"],
])("on %s a held notice arrives once, at 07:00 local time", async (_name, time, expectedTime) => {
  const members = await createQuietCouple({ time, timezone: "America/New_York" });

  await sendMessage(members.alex, members.sam);

  expect(await listNoticesAt(members, subMinutes(expectedTime, 1))).toEqual([]);
  expect(await listNoticesAt(members, expectedTime)).toMatchObject([{ kind: "nudge" }]);
});

test("several held notices arrive as one", async () => {
  const members = await createQuietCouple();
  for (const kind of ["nudge", "nudge", "cheer"])
    await sendMessage(members.alex, members.sam, { kind });

  const notices = await listNoticesAt(members, "2027-01-14T07:00:00Z");

  expect(notices).toMatchObject([{ kind: "digest", title: "While your phone was quiet" }]);
  expect(notices[0].body.split("\n").toSorted()).toEqual([
    "Alex cheered you on",
    "Alex nudged you",
  ]);
});

test("a held notice of a live session that began an hour ago is dropped", async () => {
  const members = await createQuietCouple({ time: "2027-01-14T06:00:00Z" });
  const goal = await createActiveGoal(members.alex, members.sam);

  await startLiveSession(members.alex, goal);

  expect(await listNoticesAt(members, "2027-01-14T07:00:00Z")).toEqual([]);
});

test("a held notice of a gift that has since been opened is dropped", async () => {
  const members = await createQuietCouple();
  const gift = await wrapGift(members.alex);
  await createCheckIn(
    members.sam,
    await createGoal(members.sam, { weeklyTarget: 1, lengthWeeks: 1 }),
  );
  await server.setTime("2027-01-18T00:00:00Z");

  await openGift(members.sam, gift);

  expect(await listNoticesAt(members, "2027-01-18T07:00:00Z")).toMatchObject([
    { kind: "recapReady" },
  ]);
});

test("a held notice from a partner who has since left is dropped", async () => {
  const members = await createQuietCouple();
  await sendMessage(members.alex, members.sam);
  await server.setTime("2027-01-14T00:00:00Z");

  await leaveCouple(members.alex);

  expect(await listNoticesAt(members, "2027-01-14T07:00:00Z")).toEqual([]);
});

test.each([
  ["moving to a zone where it is day", { timezone: "Asia/Tokyo" }],
  ["turning quiet hours off", { quietHours: null }],
])("%s releases what was held", async (_name, body) => {
  const members = await createQuietCouple();
  await sendMessage(members.alex, members.sam);
  await server.setTime("2027-01-14T00:00:00Z");

  await members.sam.callRoute("updateMe", { body });

  expect(await listNoticesAt(members, "2027-01-14T00:00:05Z")).toHaveLength(1);
});

test("moving west holds a notice until 07:00 in the new zone", async () => {
  const members = await createQuietCouple();
  await sendMessage(members.alex, members.sam);
  await server.setTime("2027-01-14T04:00:00Z");

  await members.sam.callRoute("updateMe", { body: { timezone: "America/New_York" } });

  expect(await listNoticesAt(members, "2027-01-14T11:59:00Z")).toEqual([]);
  expect(await listNoticesAt(members, "2027-01-14T12:00:00Z")).toHaveLength(1);
});
