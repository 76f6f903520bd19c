import {
  createActiveGoal,
  createCheckIn,
  createPairedCouple,
  markRestWeek,
} from "@bothways/test/server/scenarios";
import { DEFAULT_TEST_TIME, startTestServer } from "@bothways/test/server/testServer";
import { subMinutes } from "date-fns/subMinutes";
import { afterAll, expect, test } from "vitest";

// With two servers, a reminder that both sent would be listed twice.
const server = await startTestServer({ settings: { databasePoolSize: 4 } });
await server.startReplica();
afterAll(server.close);

const DAILY_REMINDER = { weekdays: [0, 1, 2, 3, 4, 5, 6], time: "18:00" };

/** Returns a user at `time`, with an active goal of three check-ins a week and a reminder. */
const createRemindedUser = async ({ time = DEFAULT_TEST_TIME, ...profile } = {}) => {
  await server.setTime(time);
  const { alex, sam } = await createPairedCouple(server);
  await sam.callRoute("updateMe", { body: { reminder: DAILY_REMINDER, ...profile } });
  return { ...sam, goal: await createActiveGoal(sam, alex) };
};

const listRemindersAt = async (user, time) => {
  await server.setTime(time);
  return (await server.listNotices(user.pushToken)).filter(({ kind }) => kind === "reminder");
};

test.each([
  ["an ordinary Sunday", "2027-01-16T12:00:00Z", "2027-01-17T23:00:00Z"],
  ["the day the clocks go forward", "2027-03-13T12:00:00Z", "2027-03-14T22:00:00Z"],
  ["the day the clocks go back", "2027-11-06T12:00:00Z", "2027-11-07T23:00:00Z"],
])("on %s a reminder arrives once, at its local time", async (_name, time, expectedTime) => {
  const user = await createRemindedUser({
    time,
    timezone: "America/New_York",
    reminder: { weekdays: [6], time: "18:00" },
  });

  expect(await listRemindersAt(user, subMinutes(expectedTime, 1))).toEqual([]);
  expect(await listRemindersAt(user, expectedTime)).toMatchObject([
    { body: "Three to go, and today is the last day" },
  ]);
});

test.each([
  ["skipped", "02:30", "2027-03-14"],
  ["repeated", "01:30", "2027-11-07"],
])("a reminder in the %s hour arrives once", async (_name, time, date) => {
  const user = await createRemindedUser({
    time: `${date}T00:00:00Z`,
    timezone: "America/New_York",
    reminder: { weekdays: [6], time },
  });

  for (const hour of ["05", "06"]) await server.setTime(`${date}T${hour}:30:00Z`);

  expect(await listRemindersAt(user, `${date}T07:30:00Z`)).toHaveLength(1);
});

test("a reminder is worded from the week's count and the days left", async () => {
  const user = await createRemindedUser();
  await createCheckIn(user, user.goal);
  await createCheckIn(user, user.goal);

  expect(await listRemindersAt(user, "2027-01-16T18:00:00Z")).toEqual([
    { kind: "reminder", title: "Read", body: "One to go, two days left", target: { screen: "us" } },
  ]);
});

test.each([
  ["it is turned off", (user) => user.callRoute("updateMe", { body: { reminder: null } })],
  ["today is done", (user) => createCheckIn(user, user.goal)],
  [
    "the week is met",
    (user) =>
      Promise.all(
        [1, 2, 3].map(() => createCheckIn(user, user.goal, { at: "2027-01-12T20:00:00Z" })),
      ),
  ],
  ["it is a rest week", (user) => markRestWeek(user, user.goal, 0)],
])("there is no reminder when %s", async (_name, action) => {
  const user = await createRemindedUser();

  await action(user);

  expect(await listRemindersAt(user, "2027-01-13T18:00:00Z")).toEqual([]);
});

test("a reminder follows its user to a new zone", async () => {
  const user = await createRemindedUser();

  await user.callRoute("updateMe", { body: { timezone: "America/Los_Angeles" } });

  expect(await listRemindersAt(user, "2027-01-14T01:59:00Z")).toEqual([]);
  expect(await listRemindersAt(user, "2027-01-14T02:00:00Z")).toHaveLength(1);
});

test("moving west after today's reminder does not repeat it", async () => {
  const user = await createRemindedUser();
  await listRemindersAt(user, "2027-01-13T18:00:00Z");

  await user.callRoute("updateMe", { body: { timezone: "America/Los_Angeles" } });

  expect(await listRemindersAt(user, "2027-01-14T02:00:00Z")).toHaveLength(1);
});

test("a reminder set inside quiet hours arrives on time", async () => {
  const user = await createRemindedUser({ quietHours: { startTime: "17:00", endTime: "07:00" } });

  expect(await listRemindersAt(user, "2027-01-13T18:00:00Z")).toHaveLength(1);
});

test("a reminder made late by a move east does not interrupt quiet hours or arrive the next day", async () => {
  const user = await createRemindedUser({
    time: "2027-01-13T14:00:00Z",
    quietHours: { startTime: "22:00", endTime: "07:00" },
  });

  await user.callRoute("updateMe", { body: { timezone: "Asia/Tokyo" } });

  expect(await listRemindersAt(user, "2027-01-13T22:00:00Z")).toEqual([]);
});
