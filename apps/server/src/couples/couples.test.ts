import { countNotices, expectApiError } from "@bothways/test/server/assertions";
import {
  buyMembership,
  createGoal,
  createPairedCouple,
  getGift,
  getGoal,
  signInUser,
  wrapGift,
} from "@bothways/test/server/scenarios";
import { setUpTestServer } from "@bothways/test/server/setUpTestServer";
import { describe, expect, test } from "vitest";

const server = await setUpTestServer();

const joinCouple = (user, code) => user.callRoute("joinCouple", { body: { code } });

const signInUsers = (count) => Promise.all(Array.from({ length: count }, () => signInUser(server)));

/** Returns Alex, who is alone in a couple, its invite code, and Sam, who has no couple. */
const createOpenInvite = async () => {
  const [alex, sam] = await signInUsers(2);
  const couple = await alex.callRoute("createCouple");
  return { alex, sam, couple, code: couple.inviteCode };
};

describe("invite codes", () => {
  test("both partners see each other after the code is entered", async () => {
    const { alex, sam, code } = await createOpenInvite();

    const couple = await joinCouple(sam, code);

    expect(couple.memberIds).toEqual([alex.id, sam.id]);
    expect((await alex.callRoute("getHome")).partner.id).toBe(sam.id);
    expect((await sam.callRoute("getHome")).partner.id).toBe(alex.id);
  });

  test("of two people who race for one code exactly one joins", async () => {
    const { sam, code } = await createOpenInvite();
    const robin = await signInUser(server);

    const responses = await Promise.all(
      [sam, robin].map((user) => user.sendRequest("joinCouple", { body: { code } })),
    );

    expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 409]);
  });

  test("a joiner who resends the code gets the couple, and the inviter one notice", async () => {
    const { alex, sam, code } = await createOpenInvite();
    const couple = await joinCouple(sam, code);

    expect(await joinCouple(sam, code)).toEqual(couple);
    expect(await countNotices(server, alex, "partnerJoined")).toBe(1);
  });

  test("creating a couple again returns the same couple", async () => {
    const { alex, couple } = await createOpenInvite();

    expect(await alex.callRoute("createCouple")).toEqual(couple);
  });

  test("a code works until its seventh day ends", async () => {
    const { sam, couple, code } = await createOpenInvite();
    await server.setTime("2027-01-20T11:59:59Z");

    expect((await joinCouple(sam, code)).id).toBe(couple.id);
  });

  test("renewing replaces an expired code with one that works", async () => {
    const { alex, sam, couple, code } = await createOpenInvite();
    await server.setTime("2027-01-25T12:00:00Z");

    const { inviteCode } = await alex.callRoute("renewInvite");

    await expectApiError(joinCouple(sam, code), 404, "inviteUnknown");
    expect((await joinCouple(sam, inviteCode)).id).toBe(couple.id);
  });

  test("someone who has a partner cannot join another couple", async () => {
    const [{ code }, { alex }] = await Promise.all([
      createOpenInvite(),
      createPairedCouple(server),
    ]);

    await expectApiError(joinCouple(alex, code), 409, "alreadyPaired");
  });

  test("after ten wrong codes even the right one is refused", async () => {
    const { sam, code } = await createOpenInvite();
    await Promise.allSettled(Array.from({ length: 10 }, () => joinCouple(sam, "000000")));

    await expectApiError(joinCouple(sam, code), 429, "rateLimited");
  });

  test("entering one's own code does not count as a wrong code", async () => {
    const { sam, couple, code } = await createOpenInvite();
    const { inviteCode: ownCode } = await sam.callRoute("createCouple");
    await Promise.allSettled(Array.from({ length: 10 }, () => joinCouple(sam, ownCode)));

    expect((await joinCouple(sam, code)).id).toBe(couple.id);
  });
});

describe("a code typed in lowercase with spaces and a dash", () => {
  const enterTypedCode = (user, code) =>
    joinCouple(user, ` ${code.slice(0, 3)} - ${code.slice(3)} `.toLowerCase());

  test("joins the couple", async () => {
    const { sam, couple, code } = await createOpenInvite();

    expect((await enterTypedCode(sam, code)).id).toBe(couple.id);
  });

  test("is refused when unknown", async () => {
    await expectApiError(enterTypedCode(await signInUser(server), "AAA000"), 404, "inviteUnknown");
  });

  test("is refused when expired", async () => {
    const { sam, code } = await createOpenInvite();
    await server.setTime("2027-01-20T12:00:00Z");

    await expectApiError(enterTypedCode(sam, code), 410, "inviteExpired");
  });

  test("is refused when the couple is full", async () => {
    const [{ couple }, robin] = await Promise.all([createPairedCouple(server), signInUser(server)]);

    await expectApiError(enterTypedCode(robin, couple.inviteCode), 409, "coupleFull");
  });

  test("is refused when it is one's own", async () => {
    const { alex, code } = await createOpenInvite();

    await expectApiError(enterTypedCode(alex, code), 409, "ownInvite");
  });
});

describe("joining from a couple of one", () => {
  /** `createOpenInvite`, with Sam alone in a couple that has a membership. */
  const createSoloMember = async () => {
    const invite = await createOpenInvite();
    await invite.sam.callRoute("createCouple");
    return { ...invite, soloCouple: await buyMembership(invite.sam) };
  };

  test("the membership comes along", async () => {
    const { sam, code } = await createSoloMember();

    expect(await joinCouple(sam, code)).toMatchObject({
      membershipActive: true,
      membershipOwnerId: sam.id,
    });
  });

  test("the waiting gift comes along, wrapped, with its hint", async () => {
    const { alex, sam, code } = await createSoloMember();
    const gift = await wrapGift(sam, { hint: "It is warm" });

    await joinCouple(sam, code);

    const hints = await alex.callRoute("listMessages", { query: { giftId: gift.id } });
    expect(await getGift(alex, gift)).toMatchObject({ type: "wrapped", receiverId: alex.id });
    expect(hints.items).toMatchObject([{ text: "It is warm", toId: alex.id }]);
  });

  test("the draft comes along and activates with the inviter's waiting gift", async () => {
    const { alex, sam, couple, code } = await createSoloMember();
    const draft = await createGoal(sam);
    await buyMembership(alex);
    await wrapGift(alex);

    await joinCouple(sam, code);

    expect(await getGoal(alex, draft)).toMatchObject({ status: "active", coupleId: couple.id });
  });

  test("the inviter is asked for the gift that the draft lacks", async () => {
    const { alex, sam, code } = await createSoloMember();
    await createGoal(sam);

    await joinCouple(sam, code);

    expect(await countNotices(server, alex, "giftNeeded")).toBe(1);
  });

  test("the joiner's own code stops working", async () => {
    const { sam, code, soloCouple } = await createSoloMember();

    await joinCouple(sam, code);

    await expectApiError(
      joinCouple(await signInUser(server), soloCouple.inviteCode),
      404,
      "inviteUnknown",
    );
  });
});
