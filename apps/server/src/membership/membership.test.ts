import { expectApiError } from "@bothways/test/server/assertions";
import {
  buyMembership,
  createCheckIn,
  createGoal,
  createPairedCouple,
  getGift,
  getGoal,
  leaveCouple,
  openGift,
  pairUsers,
  signInUser,
  wrapGift,
} from "@bothways/test/server/scenarios";
import { setUpTestServer } from "@bothways/test/server/setUpTestServer";
import { startTestServer } from "@bothways/test/server/testServer";
import { createReceipt } from "@bothways/test/standIns/receipts";
import { describe, expect, onTestFinished, test } from "vitest";

import { createLogger } from "../lib/logger";
import { endMembership, grantMembership } from "./operator";

const server = await setUpTestServer();

const LAPSE_TIME = new Date("2027-01-15T00:00:00Z");

const confirmReceipt = (user, receipt) => user.callRoute("confirmPurchase", { body: { receipt } });

const getCouple = async (user) => (await user.callRoute("getHome")).couple;

const createUnpaidCouple = async () => {
  const [alex, sam] = await Promise.all([signInUser(server), signInUser(server)]);
  await pairUsers(alex, sam);
  return { alex, sam };
};

describe("purchases", () => {
  test("a goal cannot be created before a purchase", async () => {
    const { alex } = await createUnpaidCouple();

    await expectApiError(createGoal(alex), 402, "membershipRequired");
  });

  test("one purchase covers both partners", async () => {
    const { alex, sam } = await createUnpaidCouple();

    await buyMembership(sam);

    expect(await getCouple(alex)).toMatchObject({
      membershipActive: true,
      membershipOwnerId: sam.id,
    });
    expect((await createGoal(alex)).ownerId).toBe(alex.id);
  });

  test("the couple has the membership that ends last", async () => {
    const { alex, sam } = await createUnpaidCouple();
    await buyMembership(alex, new Date("2028-01-01"));

    expect(await buyMembership(sam, new Date("2027-06-01"))).toMatchObject({
      membershipOwnerId: alex.id,
      membershipExpiresAt: "2028-01-01T00:00:00.000Z",
    });
  });

  test("restoring an older purchase changes nothing", async () => {
    const { alex } = await createUnpaidCouple();
    const olderReceipt = createReceipt(new Date("2027-02-01"));
    await confirmReceipt(alex, olderReceipt);
    const couple = await buyMembership(alex, new Date("2027-03-01"));

    expect(await confirmReceipt(alex, olderReceipt)).toEqual(couple);
  });

  test("a receipt that another account holds is refused", async () => {
    const { alex, sam } = await createUnpaidCouple();
    const receipt = createReceipt(new Date("2028-01-01"));
    await confirmReceipt(alex, receipt);

    await expectApiError(confirmReceipt(sam, receipt), 409, "receiptInUse");
  });

  test("a receipt can be restored once the account that held it is deleted", async () => {
    const { alex, sam } = await createUnpaidCouple();
    const receipt = createReceipt(new Date("2028-01-01"));
    await confirmReceipt(alex, receipt);
    await alex.callRoute("deleteMe");

    expect((await confirmReceipt(sam, receipt)).membershipOwnerId).toBe(sam.id);
  });

  test("a receipt that the store rejects is refused", async () => {
    const { alex } = await createUnpaidCouple();

    await expectApiError(confirmReceipt(alex, "not-a-receipt"), 400, "receiptInvalid");
  });

  test.each([
    ["without a purchase verifier", undefined],
    [
      "while the store is unreachable",
      { verifyReceipt: () => Promise.reject(new Error("ETIMEDOUT")) },
    ],
  ])("purchases are unavailable %s", async (_description, purchaseVerifier) => {
    const otherServer = await startTestServer({ purchaseVerifier, logger: createLogger("silent") });
    onTestFinished(otherServer.close);
    const alex = await signInUser(otherServer);
    await alex.callRoute("createCouple");

    await expectApiError(buyMembership(alex), 503, "purchasesUnavailable");
  });
});

describe("after a split", () => {
  test("a buyer who leaves takes the membership to their next couple", async () => {
    const { alex, sam } = await createPairedCouple(server);

    await leaveCouple(alex);

    expect(await getCouple(sam)).toMatchObject({
      membershipActive: false,
      membershipOwnerId: null,
    });
    expect((await alex.callRoute("createCouple")).membershipActive).toBe(true);
  });

  test("a buyer who stays keeps the membership", async () => {
    const { alex, sam } = await createPairedCouple(server);

    await leaveCouple(sam);

    expect((await getCouple(alex)).membershipActive).toBe(true);
    expect((await sam.callRoute("createCouple")).membershipActive).toBe(false);
  });
});

describe("during a lapse", () => {
  /** Returns a lapsed couple in which Alex has met the only week of a goal, and Sam has no goal. */
  const createLapsedCouple = async () => {
    const { alex, sam } = await createPairedCouple(server, { membershipExpiresAt: LAPSE_TIME });
    const gift = await wrapGift(sam);
    const goal = await createGoal(alex, { weeklyTarget: 1, lengthWeeks: 1 });
    const checkIn = await createCheckIn(alex, goal);
    await wrapGift(sam);
    const draft = await createGoal(alex);
    await server.setTime(LAPSE_TIME);
    return { alex, sam, gift, goal, checkIn, draft };
  };

  test("a check-in is refused from the instant of expiry", async () => {
    const { alex, goal } = await createLapsedCouple();

    await expectApiError(createCheckIn(alex, goal), 402, "membershipRequired");
  });

  test("the profile can still be edited", async () => {
    const { alex } = await createLapsedCouple();

    expect(await alex.callRoute("updateMe", { body: { displayName: "Al" } })).toMatchObject({
      displayName: "Al",
    });
  });

  test("a partner who never had a goal still reaches the couple's history", async () => {
    const { sam, checkIn } = await createLapsedCouple();

    expect((await sam.callRoute("listCheckIns")).items).toEqual([checkIn]);
    expect((await sam.callRoute("getHome")).hasHistory).toBe(true);
  });

  test("a gift unlocks but cannot be opened", async () => {
    const { alex, gift } = await createLapsedCouple();

    await server.setTime("2027-01-18T00:00:00Z");

    expect((await getGift(alex, gift)).status).toBe("unlocked");
    await expectApiError(openGift(alex, gift), 402, "membershipRequired");
  });

  test("a draft waits, and activates on renewal", async () => {
    const { alex, sam, draft } = await createLapsedCouple();
    await server.setTime("2027-01-27T12:00:00Z");
    expect((await getGoal(alex, draft)).status).toBe("draft");

    await buyMembership(sam);

    expect(await getGoal(alex, draft)).toMatchObject({ status: "active", startDate: "2027-01-25" });
  });

  test("a queued check-in counts in its own week after renewal", async () => {
    const { alex, goal } = await createLapsedCouple();
    await server.setTime("2027-01-27T12:00:00Z");
    await buyMembership(alex);

    await createCheckIn(alex, goal, { capturedAt: "2027-01-16T09:00:00Z" });

    expect((await getGoal(alex, goal)).weeks[0].count).toBe(2);
  });
});

describe("an operator", () => {
  test("grants a membership that applies to the user's later couple", async () => {
    const alex = await signInUser(server);

    await grantMembership(server.context, { email: alex.email, expiresAt: new Date("2028-01-01") });

    expect((await alex.callRoute("createCouple")).membershipActive).toBe(true);
  });

  test("ends one partner's membership, and the other's takes over", async () => {
    const { alex, sam } = await createPairedCouple(server);
    await buyMembership(sam, new Date("2027-06-01"));

    await endMembership(server.context, alex.email);

    expect(await getCouple(alex)).toMatchObject({
      membershipActive: true,
      membershipOwnerId: sam.id,
    });
  });
});

describe("without a couple", () => {
  test("a write that needs a membership gets 402", async () => {
    await expectApiError(createGoal(await signInUser(server)), 402, "membershipRequired");
  });

  test("a purchase is refused until there is a couple to mark it on", async () => {
    await expectApiError(buyMembership(await signInUser(server)), 409, "coupleRequired");
  });
});
