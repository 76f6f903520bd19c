import { countNotices, expectApiError, listIds } from "@bothways/test/server/assertions";
import {
  createCheckIn,
  createGoal,
  createPairedCouple,
  getCheckIn,
  getGift,
  getGoal,
  joinGoal,
  leaveCouple,
  openGift,
  pairUsers,
  sendMessage,
  signInUser,
  wrapGift,
} from "@bothways/test/server/scenarios";
import { setUpTestServer } from "@bothways/test/server/setUpTestServer";
import { DEFAULT_TEST_TIME } from "@bothways/test/server/testServer";
import { describe, expect, test } from "vitest";

const server = await setUpTestServer();

/** Returns a couple in which each partner has a one-week goal, a check-in and a sent message. */
const createCoupleWithHistory = async () => {
  const { alex, sam, couple } = await createPairedCouple(server);
  const createRecords = async (author, partner) => {
    const receivedGift = await wrapGift(partner);
    const goal = await createGoal(author, { weeklyTarget: 1, lengthWeeks: 1 });
    return {
      receivedGift,
      goal,
      checkIn: await createCheckIn(author, goal),
      message: await sendMessage(author, partner),
    };
  };
  return {
    alex,
    sam,
    couple,
    alexRecords: await createRecords(alex, sam),
    samRecords: await createRecords(sam, alex),
  };
};

const listVisibleIds = async (viewer) => ({
  goals: listIds((await viewer.callRoute("listGoals")).items),
  checkIns: listIds((await viewer.callRoute("listCheckIns")).items),
  messages: listIds((await viewer.callRoute("listMessages")).items),
});

describe("when Alex leaves", () => {
  test("Alex has no couple and Alex's goal is abandoned with its met week", async () => {
    const { alex, alexRecords } = await createCoupleWithHistory();

    await leaveCouple(alex);

    expect(await alex.callRoute("getHome")).toMatchObject({
      couple: null,
      partner: null,
      goals: [],
      hasHistory: true,
    });
    expect(await getGoal(alex, alexRecords.goal)).toMatchObject({
      status: "abandoned",
      weeks: [{ status: "met" }],
    });
  });

  test("Sam moves to a couple with a new id and code", async () => {
    const { alex, sam, couple } = await createPairedCouple(server);

    await leaveCouple(alex);

    const home = await sam.callRoute("getHome");
    expect(home).toMatchObject({ partner: null, couple: { memberIds: [sam.id] } });
    expect(home.couple.id).not.toBe(couple.id);
    expect(home.couple.inviteCode).not.toBe(couple.inviteCode);
  });

  test("each lists only what they wrote", async () => {
    const { alex, sam, alexRecords, samRecords } = await createCoupleWithHistory();
    const toIds = ({ goal, checkIn, message }) => ({
      goals: [goal.id],
      checkIns: [checkIn.id],
      messages: [message.id],
    });

    await leaveCouple(alex);

    expect(await listVisibleIds(alex)).toEqual(toIds(alexRecords));
    expect(await listVisibleIds(sam)).toEqual(toIds(samRecords));
  });

  test("a past recap keeps only the viewer's half", async () => {
    const { alex, sam } = await createCoupleWithHistory();
    await server.setTime("2027-01-18T00:00:00Z");

    await leaveCouple(alex);

    expect(await sam.callRoute("getRecap", { params: { weekStart: "2027-01-11" } })).toMatchObject({
      partners: [{ userId: sam.id }],
      messages: [{ fromId: sam.id }],
    });
  });

  test("Sam's goal completes without a gift", async () => {
    const { alex, sam, samRecords } = await createCoupleWithHistory();
    await leaveCouple(alex);

    await server.setTime("2027-01-18T00:00:00Z");

    expect((await getGoal(sam, samRecords.goal)).status).toBe("completed");
    expect((await sam.callRoute("getHome")).gifts).toEqual([]);
  });

  test("a goal that Sam joined is no longer linked to Alex's", async () => {
    const { alex, sam } = await createPairedCouple(server);
    const joinedGoal = await joinGoal(sam, await createGoal(alex));

    await leaveCouple(alex);

    expect((await getGoal(sam, joinedGoal)).joinedFromGoalId).toBeNull();
  });

  test.each([
    ["wrapped", DEFAULT_TEST_TIME],
    ["unlocked", "2027-01-18T00:00:00Z"],
  ])("a gift that is %s is withdrawn, and only its giver can read it", async (_status, time) => {
    const { alex, sam, samRecords } = await createCoupleWithHistory();
    await server.setTime(time);

    await leaveCouple(alex);

    expect(await getGift(alex, samRecords.receivedGift)).toMatchObject({
      status: "withdrawn",
      text: "Dinner is on me",
    });
    await expectApiError(getGift(sam, samRecords.receivedGift), 404, "notFound");
  });

  test("a withdrawn gift is history for a giver who never had a goal", async () => {
    const { alex, sam } = await createPairedCouple(server);
    await wrapGift(sam);

    await leaveCouple(alex);

    expect((await sam.callRoute("getHome")).hasHistory).toBe(true);
  });

  test("a withdrawn gift is listed for its giver alone", async () => {
    const { alex, samRecords } = await createCoupleWithHistory();

    await leaveCouple(alex);

    expect((await alex.callRoute("listPastGifts")).items).toMatchObject([
      { id: samRecords.receivedGift.id },
    ]);
  });

  test("Sam loses sight of an opened gift", async () => {
    const { alex, sam, samRecords } = await createCoupleWithHistory();
    await server.setTime("2027-01-18T00:00:00Z");
    await openGift(sam, samRecords.receivedGift);

    await leaveCouple(alex);

    await expectApiError(getGift(sam, samRecords.receivedGift), 404, "notFound");
    expect((await sam.callRoute("listPastGifts")).items).toMatchObject([{ giverId: sam.id }]);
  });

  test("repeating the request does not end a newer couple", async () => {
    const { alex, couple } = await createPairedCouple(server);
    await leaveCouple(alex);
    const newCouple = await alex.callRoute("createCouple");

    const { status } = await alex.sendRequest("leaveCouple", { body: { coupleId: couple.id } });

    expect(status).toBe(204);
    expect((await alex.callRoute("getHome")).couple.id).toBe(newCouple.id);
  });

  test("pairing the same two again does not restore what they shared", async () => {
    const { alex, sam, samRecords } = await createCoupleWithHistory();
    await leaveCouple(alex);

    await pairUsers(sam, alex);

    expect((await listVisibleIds(sam)).checkIns).toEqual([samRecords.checkIn.id]);
  });
});

describe("when Sam has left and Alex pairs with Robin a day later", () => {
  const createNewPairing = async () => {
    const [history, robin] = await Promise.all([createCoupleWithHistory(), signInUser(server)]);
    await leaveCouple(history.sam);
    await server.setTime("2027-01-14T12:00:00Z");
    await pairUsers(history.alex, robin);
    return { ...history, robin, goal: history.alexRecords.goal };
  };

  test("Robin sees Alex's active goal with its count, and nothing older", async () => {
    const { robin, goal } = await createNewPairing();

    expect(await listVisibleIds(robin)).toEqual({ goals: [goal.id], checkIns: [], messages: [] });
    expect(await robin.callRoute("getHome")).toMatchObject({
      goals: [{ weeks: [{ count: 1 }] }],
      gifts: [],
      partnerLatestCheckIn: null,
    });
  });

  test("Robin sees a new check-in, and Sam does not", async () => {
    const { alex, sam, robin, goal } = await createNewPairing();

    const checkIn = await createCheckIn(alex, goal);

    expect(await getCheckIn(robin, checkIn)).toEqual(checkIn);
    await expectApiError(getCheckIn(sam, checkIn), 404, "notFound");
  });

  test("a check-in captured before the pairing and synced after it stays private", async () => {
    const { alex, robin, goal } = await createNewPairing();

    const checkIn = await createCheckIn(alex, goal, { capturedAt: "2027-01-14T08:00:00Z" });

    await expectApiError(getCheckIn(robin, checkIn), 404, "notFound");
    expect(await countNotices(server, robin, "checkIn")).toBe(0);
  });

  test("a message queued for Sam is refused, not redirected", async () => {
    const { alex, sam, robin } = await createNewPairing();

    await expectApiError(sendMessage(alex, sam), 409, "notYourPartner");
    expect((await robin.callRoute("listMessages")).items).toEqual([]);
  });

  test("the gift that Alex wrapped for Sam does not bind to Robin's goal", async () => {
    const { robin } = await createNewPairing();

    expect((await createGoal(robin)).status).toBe("draft");
  });

  test("Robin's gift binds to Alex's active goal before Alex's draft", async () => {
    const { alex, robin, goal } = await createNewPairing();
    await createGoal(alex);

    expect((await wrapGift(robin)).goalId).toBe(goal.id);
  });
});

test("a goal that ended before a pairing is hidden from the new partner", async () => {
  const [{ alex, sam }, robin] = await Promise.all([createCoupleWithHistory(), signInUser(server)]);
  await leaveCouple(sam);
  await server.setTime("2027-01-19T12:00:00Z");

  await pairUsers(alex, robin);

  expect((await robin.callRoute("listGoals")).items).toEqual([]);
  expect((await robin.callRoute("listRecaps")).items).toEqual([]);
  expect((await robin.callRoute("getStory")).firstWeekStart).toBeNull();
});
