import { countNotices, expectApiError } from "@bothways/test/server/assertions";
import {
  createActiveGoal,
  createCheckIn,
  createGoal,
  createPairedCouple,
  endGoal,
  getGift,
  getGoal,
  joinGoal,
  updateGoal,
  wrapGift,
} from "@bothways/test/server/scenarios";
import { setUpTestServer } from "@bothways/test/server/setUpTestServer";
import { describe, expect, test } from "vitest";

const server = await setUpTestServer();

const remindPartner = (owner, goal) => owner.callRoute("requestGift", { params: { id: goal.id } });

describe("activation", () => {
  test("a goal without a gift is a draft with no weeks", async () => {
    const { alex } = await createPairedCouple(server);

    expect(await createGoal(alex)).toMatchObject({ status: "draft", weeks: [] });
  });

  test("a draft activates when the partner wraps a gift", async () => {
    const { alex, sam } = await createPairedCouple(server);
    const draft = await createGoal(alex, { lengthWeeks: 2 });

    await wrapGift(sam);

    expect(await getGoal(alex, draft)).toMatchObject({
      status: "active",
      weeks: [
        {
          weekIndex: 0,
          startsAt: "2027-01-11T00:00:00.000Z",
          endsAt: "2027-01-18T00:00:00.000Z",
          count: 0,
          status: "open",
        },
        {
          weekIndex: 1,
          startsAt: "2027-01-18T00:00:00.000Z",
          endsAt: "2027-01-25T00:00:00.000Z",
          count: 0,
          status: "open",
        },
      ],
    });
  });

  test("the owner's own gift does not activate their draft", async () => {
    const { alex } = await createPairedCouple(server);
    await wrapGift(alex);

    expect((await createGoal(alex)).status).toBe("draft");
  });

  test("a start on Sunday keeps the full target", async () => {
    const { alex, sam } = await createPairedCouple(server);
    await server.setTime("2027-01-17T20:00:00Z");

    const goal = await createActiveGoal(alex, sam, { weeklyTarget: 5 });

    expect(goal.weeks[0]).toMatchObject({ weekStart: "2027-01-11", target: 5 });
  });

  test("today is the date in the owner's zone", async () => {
    const { alex, sam } = await createPairedCouple(server, { timezone: "Pacific/Auckland" });
    await server.setTime("2027-01-17T20:00:00Z");

    expect((await createActiveGoal(alex, sam)).startDate).toBe("2027-01-18");
  });

  test.each([
    ["today", "2027-01-25"],
    ["nextMonday", "2027-02-01"],
    ["2027-02-08", "2027-02-08"],
  ])("a draft for %j that activates two weeks later starts on %s", async (start, expected) => {
    const { alex, sam } = await createPairedCouple(server);
    const draft = await createGoal(alex, { start });
    await server.setTime("2027-01-27T12:00:00Z");

    await wrapGift(sam);

    expect((await getGoal(alex, draft)).startDate).toBe(expected);
  });

  test("a draft behind an active goal starts on the Monday that goal ends", async () => {
    const { alex, sam } = await createPairedCouple(server);
    await createActiveGoal(alex, sam, { lengthWeeks: 2 });
    await wrapGift(sam);
    const draft = await createGoal(alex, { start: "nextMonday" });

    await server.setTime("2027-01-25T00:00:00Z");

    expect(draft.status).toBe("draft");
    expect(await getGoal(alex, draft)).toMatchObject({ status: "active", startDate: "2027-01-25" });
  });
});

describe("asking for a gift", () => {
  test("the partner is asked once, however often the draft is edited", async () => {
    const { alex, sam } = await createPairedCouple(server);

    await updateGoal(alex, await createGoal(alex), { title: "Run" });

    expect(await countNotices(server, sam, "giftNeeded")).toBe(1);
  });

  test("a reminder asks again", async () => {
    const { alex, sam } = await createPairedCouple(server);

    await remindPartner(alex, await createGoal(alex));

    expect(await countNotices(server, sam, "giftNeeded")).toBe(2);
  });

  test("a reminder for a goal that has its gift is refused", async () => {
    const { alex, sam } = await createPairedCouple(server);

    await expectApiError(
      remindPartner(alex, await createActiveGoal(alex, sam)),
      409,
      "giftNotNeeded",
    );
  });
});

describe("a new draft", () => {
  test("replaces the old one, which is abandoned and not listed", async () => {
    const { alex } = await createPairedCouple(server);
    const oldDraft = await createGoal(alex);

    const newDraft = await createGoal(alex);

    expect((await getGoal(alex, oldDraft)).status).toBe("abandoned");
    expect((await alex.callRoute("listGoals")).items).toEqual([newDraft]);
  });

  test("inherits the old one's gift", async () => {
    const { alex, sam } = await createPairedCouple(server);
    await createActiveGoal(alex, sam);
    await createGoal(alex);
    const gift = await wrapGift(sam);

    const newDraft = await createGoal(alex);

    expect((await getGift(alex, gift)).goalId).toBe(newDraft.id);
  });
});

describe("joining the partner's goal", () => {
  test("copies the title, emoji and length, with the joiner's own target and start", async () => {
    const { alex, sam } = await createPairedCouple(server);
    const source = await createActiveGoal(alex, sam, { title: "Run", emoji: "🏃🏽‍♀️", lengthWeeks: 6 });

    expect(await joinGoal(sam, source, { weeklyTarget: 2, start: "nextMonday" })).toMatchObject({
      ownerId: sam.id,
      joinedFromGoalId: source.id,
      title: "Run",
      emoji: "🏃🏽‍♀️",
      lengthWeeks: 6,
      weeklyTarget: 2,
      startDate: "2027-01-18",
    });
  });

  test("gives the joiner their own progress", async () => {
    const { alex, sam } = await createPairedCouple(server);
    const source = await createActiveGoal(alex, sam);
    await wrapGift(alex);
    const joinedGoal = await joinGoal(sam, source);

    await createCheckIn(sam, joinedGoal);

    expect((await getGoal(sam, joinedGoal)).weeks[0].count).toBe(1);
    expect((await getGoal(sam, source)).weeks[0].count).toBe(0);
  });

  test("replaces the joiner's draft", async () => {
    const { alex, sam } = await createPairedCouple(server);
    const oldDraft = await createGoal(sam);

    await joinGoal(sam, await createGoal(alex));

    expect((await getGoal(sam, oldDraft)).status).toBe("abandoned");
  });

  test("waits behind an active goal until that is ended", async () => {
    const { alex, sam } = await createPairedCouple(server);
    const currentGoal = await createActiveGoal(sam, alex);
    const joinedGoal = await joinGoal(sam, await createGoal(alex));

    await endGoal(sam, currentGoal);

    expect(joinedGoal.status).toBe("draft");
    expect((await getGoal(sam, joinedGoal)).status).toBe("active");
  });

  test("is refused for one's own goal", async () => {
    const { alex } = await createPairedCouple(server);

    await expectApiError(joinGoal(alex, await createGoal(alex)), 409, "ownGoal");
  });

  test("is refused for a goal that has ended", async () => {
    const { alex, sam } = await createPairedCouple(server);
    const source = await endGoal(alex, await createActiveGoal(alex, sam));

    await expectApiError(joinGoal(sam, source), 409, "goalEnded");
  });
});
