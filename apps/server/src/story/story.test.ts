import {
  createActiveGoal,
  createCheckIn,
  createCheckIns,
  createCoupleWithGoal,
  deleteCheckIn,
  markRestWeek,
} from "@bothways/test/server/scenarios";
import { setUpTestServer } from "@bothways/test/server/setUpTestServer";
import { DEFAULT_TEST_TIME } from "@bothways/test/server/testServer";
import { addHours } from "date-fns/addHours";
import { expect, test } from "vitest";

const server = await setUpTestServer();

const getTimeInWeek = (weekIndex) => addHours(DEFAULT_TEST_TIME, weekIndex * 7 * 24);

const checkInOnWeeks = (owner, goal, weekIndexes) =>
  Promise.all(
    weekIndexes.map((weekIndex) =>
      createCheckIn(owner, goal, { capturedAt: getTimeInWeek(weekIndex) }),
    ),
  );

const getOwnTotals = async (viewer) => (await viewer.callRoute("getStory")).partners[0];

test("a goal that has not begun adds nothing", async () => {
  const { alex, sam } = await createCoupleWithGoal(server, { start: "nextMonday" });
  const emptyTotals = { checkInCount: 0, metWeekCount: 0, longestStreakWeeks: 0 };

  expect(await alex.callRoute("getStory")).toEqual({
    firstWeekStart: null,
    bothMetWeekCount: 0,
    partners: [
      { userId: alex.id, ...emptyTotals },
      { userId: sam.id, ...emptyTotals },
    ],
  });
});

test("the story totals each partner's weeks and those that both met", async () => {
  const fields = { weeklyTarget: 1, lengthWeeks: 6 };
  const { alex, sam, goal } = await createCoupleWithGoal(server, fields);
  const samGoal = await createActiveGoal(sam, alex, fields);
  await server.setTime(getTimeInWeek(4));
  await checkInOnWeeks(alex, goal, [0, 0, 1, 3]);
  await checkInOnWeeks(sam, samGoal, [1, 2, 3]);

  expect(await alex.callRoute("getStory")).toEqual({
    firstWeekStart: "2027-01-11",
    bothMetWeekCount: 2,
    partners: [
      { userId: alex.id, checkInCount: 4, metWeekCount: 3, longestStreakWeeks: 2 },
      { userId: sam.id, checkInCount: 3, metWeekCount: 3, longestStreakWeeks: 3 },
    ],
  });
});

test("a rest week does not break a streak", async () => {
  const { alex, goal } = await createCoupleWithGoal(server, { weeklyTarget: 1 });
  await markRestWeek(alex, goal, 1);
  await server.setTime(getTimeInWeek(3));
  await checkInOnWeeks(alex, goal, [0, 2]);

  expect((await getOwnTotals(alex)).longestStreakWeeks).toBe(2);
});

test("a streak continues from one goal into the next", async () => {
  const fields = { weeklyTarget: 1, lengthWeeks: 1 };
  const { alex, sam, goal } = await createCoupleWithGoal(server, fields);
  await createCheckIn(alex, goal);
  await server.setTime(getTimeInWeek(1));
  await createCheckIn(alex, await createActiveGoal(alex, sam, fields));

  expect((await getOwnTotals(alex)).longestStreakWeeks).toBe(2);
});

test("deleting a check-in lowers the total and keeps the met week", async () => {
  const { alex, goal } = await createCoupleWithGoal(server, { weeklyTarget: 1 });

  await deleteCheckIn(alex, await createCheckIn(alex, goal));

  expect(await getOwnTotals(alex)).toMatchObject({ checkInCount: 0, metWeekCount: 1 });
});

test("a month counts check-ins by their local date", async () => {
  const { alex, sam, goal } = await createCoupleWithGoal(server);
  await server.setTime("2027-01-31T20:00:00Z");
  await createCheckIns(alex, goal, 2);
  await createCheckIn(alex, goal, { timezone: "Asia/Tokyo" });

  const getMonth = (month) => sam.callRoute("getStoryMonth", { params: { month } });

  expect((await getMonth("2027-01")).days).toEqual([
    { date: "2027-01-31", userId: alex.id, count: 2 },
  ]);
  expect((await getMonth("2027-02")).days).toEqual([
    { date: "2027-02-01", userId: alex.id, count: 1 },
  ]);
});
