import { countNotices, expectApiError } from "@bothways/test/server/assertions";
import {
  createCheckIn,
  createCoupleWithGoal,
  createGoal,
  endGoal,
  getGift,
  getGoal,
  markRestWeek,
  setTimezone,
  updateGoal,
} from "@bothways/test/server/scenarios";
import { setUpTestServer } from "@bothways/test/server/setUpTestServer";
import { DEFAULT_TEST_TIME } from "@bothways/test/server/testServer";
import { describe, expect, test } from "vitest";

const server = await setUpTestServer();

const listTargets = (goal) => goal.weeks.map((week) => week.target);

describe("editing", () => {
  test("a new target applies from the next week", async () => {
    const { alex, goal } = await createCoupleWithGoal(server, { weeklyTarget: 2, lengthWeeks: 3 });
    await server.setTime("2027-01-18T00:00:00Z");

    expect(listTargets(await updateGoal(alex, goal, { weeklyTarget: 5 }))).toEqual([2, 2, 5]);
  });

  test("a new target applies to every week of a goal that has not begun", async () => {
    const { alex, goal } = await createCoupleWithGoal(server, {
      start: "nextMonday",
      lengthWeeks: 2,
    });

    expect(listTargets(await updateGoal(alex, goal, { weeklyTarget: 5 }))).toEqual([5, 5]);
  });

  test("a week with a check-in keeps its target when travel turns Monday back into Sunday", async () => {
    const { alex, goal } = await createCoupleWithGoal(server, { lengthWeeks: 3 });
    await server.setTime("2027-01-18T01:00:00Z");
    await createCheckIn(alex, goal);
    await setTimezone(alex, "America/Los_Angeles");

    expect(listTargets(await updateGoal(alex, goal, { weeklyTarget: 1 }))).toEqual([3, 3, 1]);
  });

  test("the title can be changed and the emoji removed", async () => {
    const { alex, sam, goal } = await createCoupleWithGoal(server, { emoji: "📚" });

    await updateGoal(alex, goal, { title: "Write", emoji: null });

    expect(await getGoal(sam, goal)).toEqual({ ...goal, title: "Write", emoji: null });
  });

  test.each([
    ["today", "nextMonday", "2027-01-18"],
    ["nextMonday", "today", "2027-01-11"],
  ])("the start can switch from %j to %j", async (oldStart, start, weekStart) => {
    const { alex, goal } = await createCoupleWithGoal(server, { start: oldStart, lengthWeeks: 1 });

    await updateGoal(alex, goal, { start });

    expect(await getGoal(alex, goal)).toMatchObject({
      startDate: weekStart,
      weeks: [{ weekStart }],
    });
  });

  test("the start is locked by the first check-in", async () => {
    const { alex, goal } = await createCoupleWithGoal(server);
    await createCheckIn(alex, goal);

    await expectApiError(updateGoal(alex, goal, { start: "nextMonday" }), 409, "startLocked");
  });

  test("the start is locked when the first week closes", async () => {
    const { alex, goal } = await createCoupleWithGoal(server);
    await server.setTime("2027-01-18T00:00:00Z");

    await expectApiError(updateGoal(alex, goal, { start: "today" }), 409, "startLocked");
  });

  test("a goal that has ended cannot be edited", async () => {
    const { alex, goal } = await createCoupleWithGoal(server);
    await endGoal(alex, goal);

    await expectApiError(updateGoal(alex, goal, { title: "Write" }), 409, "goalEnded");
  });
});

describe("a rest week", () => {
  test("is shown to the partner", async () => {
    const { alex, sam, goal } = await createCoupleWithGoal(server, { lengthWeeks: 2 });

    await markRestWeek(alex, goal, 1);

    expect((await getGoal(sam, goal)).weeks).toMatchObject([{ isRest: false }, { isRest: true }]);
  });

  test("can still be met", async () => {
    const { alex, goal } = await createCoupleWithGoal(server, { weeklyTarget: 1 });
    await markRestWeek(alex, goal, 0);

    await createCheckIn(alex, goal);

    expect((await getGoal(alex, goal)).weeks[0]).toMatchObject({ isRest: true, status: "met" });
  });

  test("keeps its date when the goal's start moves", async () => {
    const { alex, goal } = await createCoupleWithGoal(server, { lengthWeeks: 2 });
    await markRestWeek(alex, goal, 1);

    const { weeks } = await updateGoal(alex, goal, { start: "nextMonday" });

    expect(weeks).toMatchObject([{ isRest: true }, { isRest: false }]);
  });

  test("cannot be set on a closed week", async () => {
    const { alex, goal } = await createCoupleWithGoal(server);
    await server.setTime("2027-01-18T00:00:00Z");

    await expectApiError(markRestWeek(alex, goal, 0), 409, "weekClosed");
  });
});

describe("a goal that runs its full length", () => {
  test("stays active until its last week closes, even when that week is met", async () => {
    const { alex, goal, gift } = await createCoupleWithGoal(server, {
      weeklyTarget: 1,
      lengthWeeks: 1,
    });
    await createCheckIn(alex, goal);

    await server.setTime("2027-01-17T23:59:59.999Z");

    expect((await getGoal(alex, goal)).status).toBe("active");
    expect((await getGift(alex, gift)).status).toBe("wrapped");
  });

  test("completes and unlocks its gift if any week was met", async () => {
    const { alex, goal, gift } = await createCoupleWithGoal(server, {
      weeklyTarget: 1,
      lengthWeeks: 2,
    });
    await createCheckIn(alex, goal);

    await server.setTime("2027-01-25T00:00:00Z");

    expect(await getGoal(alex, goal)).toMatchObject({
      status: "completed",
      completedAt: "2027-01-25T00:00:00.000Z",
    });
    expect((await getGift(alex, gift)).status).toBe("unlocked");
  });

  test("is abandoned if no week was met, and its gift stays wrapped", async () => {
    const { alex, goal } = await createCoupleWithGoal(server, { lengthWeeks: 1 });

    await server.setTime("2027-01-18T00:00:00Z");

    expect(await alex.callRoute("getHome")).toMatchObject({
      lastEndedGoal: {
        id: goal.id,
        status: "abandoned",
        abandonReason: "noWeekMet",
        completedAt: null,
      },
      gifts: [{ status: "wrapped", goalId: null }],
    });
  });
});

describe("after a goal with no met week", () => {
  const LATE_CHECK_IN = { capturedAt: "2027-01-17T23:30:00Z" };

  const createRetriedGoal = async () => {
    const fields = { weeklyTarget: 1, lengthWeeks: 1 };
    const scenario = await createCoupleWithGoal(server, fields);
    await server.setTime("2027-01-19T12:00:00Z");
    return { ...scenario, nextGoal: await createGoal(scenario.alex, fields) };
  };

  test("the gift moves to the next goal", async () => {
    const { alex, gift, nextGoal } = await createRetriedGoal();

    expect(nextGoal.status).toBe("active");
    expect(await getGift(alex, gift)).toMatchObject({ status: "wrapped", goalId: nextGoal.id });
  });

  test("a late check-in that meets a week completes the goal and unlocks its gift", async () => {
    const { alex, goal, gift } = await createRetriedGoal();

    await createCheckIn(alex, goal, LATE_CHECK_IN);

    expect(await getGoal(alex, goal)).toMatchObject({ status: "completed", abandonReason: null });
    expect(await getGift(alex, gift)).toMatchObject({ status: "unlocked", goalId: goal.id });
  });

  test("the next goal stays active when it loses the gift, and the giver is asked for another", async () => {
    const { alex, sam, goal, nextGoal } = await createRetriedGoal();

    await createCheckIn(alex, goal, LATE_CHECK_IN);

    expect((await getGoal(alex, nextGoal)).status).toBe("active");
    expect(await countNotices(server, sam, "giftNeeded")).toBe(1);
  });

  test("a gift that the next goal has unlocked does not unlock again", async () => {
    const { alex, goal, gift, nextGoal } = await createRetriedGoal();
    await createCheckIn(alex, nextGoal);
    await server.setTime("2027-01-25T00:00:00Z");

    await createCheckIn(alex, goal, LATE_CHECK_IN);

    expect((await getGift(alex, gift)).goalId).toBe(nextGoal.id);
    expect(await countNotices(server, alex, "giftUnlocked")).toBe(1);
  });
});

describe("a goal that its owner ends", () => {
  test("keeps its met week and never completes", async () => {
    const { alex, goal, gift } = await createCoupleWithGoal(server, {
      weeklyTarget: 1,
      lengthWeeks: 1,
    });
    await createCheckIn(alex, goal);

    await endGoal(alex, goal);
    await server.setTime("2027-01-18T00:00:00Z");

    expect(await getGoal(alex, goal)).toMatchObject({
      status: "abandoned",
      weeks: [{ status: "met" }],
    });
    expect(await getGift(alex, gift)).toMatchObject({ status: "wrapped", goalId: null });
  });

  test("counts a late check-in from before the end, without completing", async () => {
    const { alex, goal } = await createCoupleWithGoal(server, { weeklyTarget: 1, lengthWeeks: 1 });
    await endGoal(alex, goal);
    await server.setTime("2027-01-19T12:00:00Z");

    await createCheckIn(alex, goal, { capturedAt: "2027-01-13T11:00:00Z" });

    expect(await getGoal(alex, goal)).toMatchObject({
      status: "abandoned",
      weeks: [{ status: "met", closedAt: DEFAULT_TEST_TIME }],
    });
  });

  test("refuses a check-in dated after the end", async () => {
    const { alex, goal } = await createCoupleWithGoal(server);
    await endGoal(alex, goal);
    await server.setTime("2027-01-13T13:00:00Z");

    await expectApiError(createCheckIn(alex, goal), 409, "afterGoalEnd");
  });

  test("is unchanged by ending it again", async () => {
    const { alex, goal } = await createCoupleWithGoal(server);
    const endedGoal = await endGoal(alex, goal);
    await server.setTime("2027-01-14T12:00:00Z");

    expect(await endGoal(alex, goal)).toEqual(endedGoal);
  });
});
