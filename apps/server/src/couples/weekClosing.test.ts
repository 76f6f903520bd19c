import { countNotices } from "@bothways/test/server/assertions";
import {
  createActiveGoal,
  createCheckIn,
  createCheckIns,
  createCoupleWithGoal,
  createGoal,
  createPairedCouple,
  getFirstWeek,
  getGoal,
  sendMessage,
  setTimezone,
  wrapGift,
} from "@bothways/test/server/scenarios";
import { setUpTestServer } from "@bothways/test/server/setUpTestServer";
import { DEFAULT_TEST_TIME } from "@bothways/test/server/testServer";
import { beforeEach, describe, expect, test } from "vitest";

import { settleDueCouples, settleOneCouple } from "./settlement";

let now = new Date(DEFAULT_TEST_TIME);

/** Unlike `server.setTime` this settles nothing, as if the server had been down until `time`. */
const setClock = (time) => {
  now = new Date(time);
};

const server = await setUpTestServer({ clock: { now: () => now } });
beforeEach(() => setClock(DEFAULT_TEST_TIME));

const createGoalInZone = async (timezone, fields = {}) => {
  const { alex, sam } = await createPairedCouple(server, { timezone });
  return { alex, goal: await createActiveGoal(alex, sam, fields) };
};

describe("the end of a week", () => {
  test.each([
    ["2027-01-17T23:59:59.999Z", { status: "open", closedAt: null }],
    ["2027-01-18T00:00:00.000Z", { status: "missed", closedAt: "2027-01-18T00:00:00.000Z" }],
  ])("at %s a week at 1/3 reads %j", async (time, expected) => {
    const { alex, goal } = await createCoupleWithGoal(server);
    await createCheckIn(alex, goal);

    setClock(time);

    expect(await getFirstWeek(alex, goal)).toMatchObject(expected);
  });

  test("after the clocks go forward, Monday 00:30 is in the second week", async () => {
    const { alex, goal } = await createGoalInZone("America/New_York", { start: "2027-03-08" });
    setClock("2027-03-15T04:30:00Z");

    expect((await createCheckIn(alex, goal)).weekIndex).toBe(1);
  });

  test("after the clocks go back, Sunday 23:30 is in the first week, which is still open", async () => {
    setClock("2027-11-01T12:00:00Z");
    const { alex, goal } = await createGoalInZone("America/New_York");
    setClock("2027-11-08T04:30:00Z");

    expect((await createCheckIn(alex, goal)).weekIndex).toBe(0);
    expect(await getFirstWeek(alex, goal)).toMatchObject({
      status: "open",
      endsAt: "2027-11-08T05:00:00.000Z",
    });
  });
});

describe("travel", () => {
  test("westward keeps the week open until midnight in the new zone", async () => {
    const { alex, goal } = await createGoalInZone("Europe/London");
    await createCheckIns(alex, goal, 2);
    setClock("2027-01-16T20:00:00Z");
    await setTimezone(alex, "America/Los_Angeles");

    setClock("2027-01-18T04:00:00Z");
    await createCheckIn(alex, goal);
    setClock("2027-01-18T09:00:00Z");

    expect(await getFirstWeek(alex, goal)).toMatchObject({
      count: 3,
      status: "met",
      closedAt: "2027-01-18T08:00:00.000Z",
    });
    expect(await countNotices(server, alex, "recapReady")).toBe(1);
  });

  test("westward does not reopen a closed week", async () => {
    const { alex, goal } = await createGoalInZone("Europe/London");
    setClock("2027-01-18T01:00:00Z");

    await setTimezone(alex, "America/Los_Angeles");

    expect(await getFirstWeek(alex, goal)).toMatchObject({
      status: "missed",
      endsAt: "2027-01-18T00:00:00.000Z",
    });
  });

  test("eastward into Monday closes the week at once", async () => {
    const { alex, goal } = await createGoalInZone("Europe/London");
    setClock("2027-01-17T20:00:00Z");

    await setTimezone(alex, "Asia/Tokyo");

    expect((await getFirstWeek(alex, goal)).status).toBe("missed");
  });

  test("by the partner leaves the owner's weeks unchanged", async () => {
    const { sam, goal } = await createCoupleWithGoal(server);

    await setTimezone(sam, "Asia/Tokyo");

    expect(await getGoal(sam, goal)).toEqual(goal);
  });
});

describe("after three weeks of downtime", () => {
  /** Returns a couple whose two-week goal, with one met week, is overdue, and a draft behind it. */
  const createOverdueCouple = async () => {
    const scenario = await createCoupleWithGoal(server, { weeklyTarget: 1, lengthWeeks: 2 });
    await createCheckIn(scenario.alex, scenario.goal);
    await wrapGift(scenario.sam);
    const draft = await createGoal(scenario.alex);
    setClock("2027-02-03T12:00:00Z");
    return { ...scenario, draft };
  };

  test("each week closes at its own end", async () => {
    const { alex, goal } = await createOverdueCouple();

    expect(await getGoal(alex, goal)).toMatchObject({
      status: "completed",
      weeks: [
        { status: "met", closedAt: "2027-01-18T00:00:00.000Z" },
        { status: "missed", closedAt: "2027-01-25T00:00:00.000Z" },
      ],
    });
  });

  test("the next goal starts in the current week, with no week already missed", async () => {
    const { alex, draft } = await createOverdueCouple();

    expect(await getFirstWeek(alex, draft)).toMatchObject({
      weekStart: "2027-02-01",
      status: "open",
    });
  });

  test("a write settles the couple first", async () => {
    const { alex, draft } = await createOverdueCouple();

    expect((await createCheckIn(alex, draft)).weekIndex).toBe(0);
  });

  test("the timer announces the gift and only the latest recap", async () => {
    const { alex, gift } = await createOverdueCouple();

    await server.setTime(now);

    const targets = (await server.listNotices(alex.pushToken)).map(({ target }) => target);
    expect(targets).toContainEqual({ screen: "giftReveal", giftId: gift.id });
    expect(targets.filter(({ screen }) => screen === "recap")).toMatchObject([
      { weekStart: "2027-01-18" },
    ]);
  });

  test("concurrent settlers and requests close the weeks and unlock the gift once", async () => {
    const { alex, sam, couple } = await createOverdueCouple();

    await Promise.all([
      settleDueCouples(server.context),
      settleDueCouples(server.context),
      settleOneCouple(server.context, couple.id),
      alex.callRoute("getHome"),
      sendMessage(alex, sam),
    ]);

    expect(await countNotices(server, alex, "recapReady")).toBe(1);
    expect(await countNotices(server, alex, "giftUnlocked")).toBe(1);
  });
});

test("more due couples than fit in one round of batches are each settled once", async () => {
  const couples = await Promise.all(Array.from({ length: 5 }, () => createCoupleWithGoal(server)));
  setClock("2027-01-18T00:00:00.000Z");

  await settleDueCouples(server.context, { batchSize: 1, concurrency: 2 });

  for (const { alex } of couples) expect(await countNotices(server, alex, "recapReady")).toBe(1);
});
