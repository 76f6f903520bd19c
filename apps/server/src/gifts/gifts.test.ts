import { expectApiError } from "@bothways/test/server/assertions";
import { uploadImage } from "@bothways/test/server/images";
import {
  createCheckIn,
  createCoupleWithGoal,
  createGoal,
  createPairedCouple,
  endGoal,
  getGift,
  openGift,
  wrapGift,
} from "@bothways/test/server/scenarios";
import { setUpTestServer } from "@bothways/test/server/setUpTestServer";
import { describe, expect, test } from "vitest";

const server = await setUpTestServer();

const updateGift = (giver, { id }, content) =>
  giver.callRoute("updateGift", { params: { id }, body: content });

/** Returns a couple in which Alex has just unlocked Sam's photo. */
const createUnlockedGift = async () => {
  const { alex, sam } = await createPairedCouple(server);
  const gift = await wrapGift(sam, {
    type: "photo",
    text: "Our beach",
    mediaKey: await uploadImage(sam),
  });
  await createCheckIn(alex, await createGoal(alex, { weeklyTarget: 1, lengthWeeks: 1 }));
  await server.setTime("2027-01-18T00:00:00Z");
  return { alex, sam, gift };
};

describe("binding", () => {
  test("a gift waits for the partner's first goal", async () => {
    const { sam, gift, goal } = await createCoupleWithGoal(server);

    expect(gift.goalId).toBeNull();
    expect((await getGift(sam, gift)).goalId).toBe(goal.id);
  });

  test("a gift binds to the draft when the active goal has one", async () => {
    const { alex, sam } = await createCoupleWithGoal(server);
    const draft = await createGoal(alex);

    expect((await wrapGift(sam)).goalId).toBe(draft.id);
  });

  test("no further gift can be wrapped while one waits", async () => {
    const { sam } = await createCoupleWithGoal(server);
    await wrapGift(sam);

    await expectApiError(wrapGift(sam), 409, "giftAlreadyWaiting");
  });

  test("waiting gifts bind oldest first", async () => {
    const { alex, sam, goal, gift } = await createCoupleWithGoal(server);
    await server.setTime("2027-01-14T12:00:00Z");
    const newerGift = await wrapGift(sam);
    await endGoal(alex, goal);

    const nextGoal = await createGoal(alex);

    expect((await alex.callRoute("getHome")).gifts).toMatchObject([
      { id: gift.id, goalId: nextGoal.id },
      { id: newerGift.id, goalId: null },
    ]);
  });
});

describe("a wrapped gift", () => {
  test.each(["note", "photo", "drawing"])(
    "of type %s shows its receiver only ids",
    async (type) => {
      const { alex, sam, couple } = await createPairedCouple(server);
      const goal = await createGoal(alex);
      const mediaKey = type === "note" ? null : await uploadImage(sam);

      const gift = await wrapGift(sam, { type, mediaKey });

      const expected = {
        id: gift.id,
        coupleId: couple.id,
        giverId: sam.id,
        receiverId: alex.id,
        goalId: goal.id,
        status: "wrapped",
        type: "wrapped",
      };
      expect(await getGift(alex, gift)).toEqual(expected);
      expect((await alex.callRoute("getHome")).gifts).toEqual([expected]);
    },
  );

  test("can be changed by its giver", async () => {
    const { sam, gift } = await createCoupleWithGoal(server);
    const mediaKey = await uploadImage(sam);

    await updateGift(sam, gift, { type: "drawing", mediaKey });

    expect(await getGift(sam, gift)).toMatchObject({ type: "drawing", text: null, mediaKey });
  });

  test("cannot be changed by its receiver", async () => {
    const { alex, gift } = await createCoupleWithGoal(server);

    await expectApiError(updateGift(alex, gift, { type: "note", text: "A pony" }), 404, "notFound");
  });

  test("cannot be opened", async () => {
    const { alex, gift } = await createCoupleWithGoal(server);

    await expectApiError(openGift(alex, gift), 409, "giftStillWrapped");
  });
});

describe("an unlocked gift", () => {
  test("shows its receiver the content", async () => {
    const { alex, gift } = await createUnlockedGift();

    const view = await getGift(alex, gift);

    expect(view).toMatchObject({ type: "photo", text: "Our beach" });
    expect((await fetch(view.mediaUrl)).status).toBe(200);
  });

  test("stays on home after it is read, so an interrupted reveal comes back", async () => {
    const { alex, gift } = await createUnlockedGift();

    await getGift(alex, gift);

    expect((await alex.callRoute("getHome")).gifts).toMatchObject([{ status: "unlocked" }]);
  });

  test("does not activate the next goal", async () => {
    const { alex } = await createUnlockedGift();

    expect((await createGoal(alex)).status).toBe("draft");
  });

  test("cannot be changed", async () => {
    const { sam, gift } = await createUnlockedGift();

    await expectApiError(
      updateGift(sam, gift, { type: "note", text: "Socks" }),
      409,
      "giftNotWrapped",
    );
  });

  test("cannot be opened by its giver", async () => {
    const { sam, gift } = await createUnlockedGift();

    await expectApiError(openGift(sam, gift), 404, "notFound");
  });

  test("moves from home to the list of opened gifts when it is opened", async () => {
    const { alex, gift } = await createUnlockedGift();

    await openGift(alex, gift);

    expect((await alex.callRoute("getHome")).gifts).toEqual([]);
    expect((await alex.callRoute("listPastGifts")).items).toMatchObject([
      { id: gift.id, status: "opened", text: "Our beach" },
    ]);
  });

  test("keeps its first opening time when it is opened again", async () => {
    const { alex, gift } = await createUnlockedGift();
    await openGift(alex, gift);
    await server.setTime("2027-01-19T00:00:00Z");

    expect((await openGift(alex, gift)).openedAt).toBe("2027-01-18T00:00:00.000Z");
  });
});
