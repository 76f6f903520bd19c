import { expectApiError } from "@bothways/test/server/assertions";
import { openEventStream } from "@bothways/test/server/eventStream";
import { uploadImage } from "@bothways/test/server/images";
import { waitForDueJobs } from "@bothways/test/server/jobs";
import {
  createCheckIn,
  createCheckIns,
  createCoupleWithGoal,
  createGoal,
  createPairedCouple,
  deleteCheckIn,
  endGoal,
  getCheckIn,
  sendMessage,
  setTimezone,
  wrapGift,
} from "@bothways/test/server/scenarios";
import { setUpTestServer } from "@bothways/test/server/setUpTestServer";
import { DEFAULT_TEST_TIME } from "@bothways/test/server/testServer";
import { describe, expect, test } from "vitest";

const server = await setUpTestServer();

const listMessages = async (viewer, query = {}) =>
  (await viewer.callRoute("listMessages", { query })).items;

const requestHint = (receiver, giver, gift, fields = {}) =>
  sendMessage(receiver, giver, { kind: "hintRequest", giftId: gift.id, ...fields });

const answerHint = (giver, receiver, gift) =>
  sendMessage(giver, receiver, { kind: "hintAnswer", giftId: gift.id, text: "It is warm" });

describe("messages", () => {
  test.each(["nudge", "cheer"])("a %s reaches the partner unread", async (kind) => {
    const { alex, sam } = await createPairedCouple(server);

    await sendMessage(alex, sam, { kind, text: "Go on" });

    expect(await listMessages(sam)).toMatchObject([
      { kind, text: "Go on", fromId: alex.id, isUnread: true },
    ]);
  });

  test.each(["drawing", "picture"])("the partner can fetch a %s", async (kind) => {
    const { alex, sam } = await createPairedCouple(server);

    await sendMessage(alex, sam, { kind, mediaKey: await uploadImage(alex) });

    const [message] = await listMessages(sam);
    expect((await fetch(message.mediaUrl)).status).toBe(200);
  });

  test("a null time and a null zone take their defaults", async () => {
    const { alex, sam } = await createPairedCouple(server);

    const message = await sendMessage(alex, sam, { sentAt: null, timezone: null });

    expect(message).toMatchObject({ sentAt: DEFAULT_TEST_TIME, localDate: "2027-01-13" });
  });

  test("a queued message keeps its original time", async () => {
    const { alex, sam } = await createPairedCouple(server);
    await server.setTime("2027-01-20T12:00:00Z");

    expect(await sendMessage(alex, sam, { sentAt: DEFAULT_TEST_TIME })).toMatchObject({
      sentAt: DEFAULT_TEST_TIME,
      localDate: "2027-01-13",
    });
  });

  test("a message from the future is refused", async () => {
    const { alex, sam } = await createPairedCouple(server);

    await expectApiError(
      sendMessage(alex, sam, { sentAt: "2027-01-13T12:05:01Z" }),
      400,
      "timeInFuture",
    );
  });

  test("a message to oneself is refused", async () => {
    const { alex } = await createPairedCouple(server);

    await expectApiError(sendMessage(alex, alex), 409, "notYourPartner");
  });

  test("marking messages read clears the reader's home and not the partner's", async () => {
    const { alex, sam } = await createPairedCouple(server);
    await sendMessage(alex, sam);
    const reply = await sendMessage(sam, alex);

    await sam.callRoute("markMessagesRead");

    expect((await sam.callRoute("getHome")).latestUnreadMessage).toBeNull();
    expect((await alex.callRoute("getHome")).latestUnreadMessage.id).toBe(reply.id);
  });
});

describe("cheering a check-in", () => {
  test("marks that check-in and no other", async () => {
    const { alex, sam, goal } = await createCoupleWithGoal(server);
    const [checkIn, otherCheckIn] = await createCheckIns(alex, goal, 2);

    await sendMessage(sam, alex, { kind: "cheer", checkInId: checkIn.id });

    expect((await getCheckIn(alex, checkIn)).isCheered).toBe(true);
    expect((await getCheckIn(alex, otherCheckIn)).isCheered).toBe(false);
  });

  test("tells the author's open app that check-ins have changed", async () => {
    const { alex, sam, goal } = await createCoupleWithGoal(server);
    const { id: checkInId } = await createCheckIn(alex, goal);
    await waitForDueJobs(server.context);
    const stream = await openEventStream(server, alex);

    await sendMessage(sam, alex, { kind: "cheer", checkInId });

    let event = await stream.readEvent();
    // The check-in's own event may still have been in flight when the stream opened.
    while (!event.data.topics.includes("messages")) event = await stream.readEvent();
    expect(event.data.topics).toContain("checkIns");
  });

  test("is refused for one's own", async () => {
    const { alex, sam, goal } = await createCoupleWithGoal(server);
    const { id: checkInId } = await createCheckIn(alex, goal);

    await expectApiError(sendMessage(alex, sam, { kind: "cheer", checkInId }), 404, "notFound");
  });

  test("is still delivered after the check-in was deleted", async () => {
    const { alex, sam, goal } = await createCoupleWithGoal(server);
    const checkIn = await createCheckIn(alex, goal);
    await deleteCheckIn(alex, checkIn);

    await sendMessage(sam, alex, { kind: "cheer", checkInId: checkIn.id });

    expect(await listMessages(alex)).toMatchObject([{ kind: "cheer" }]);
  });
});

describe("hints", () => {
  test("a gift's thread holds its first hint, requests and answers, and nothing else", async () => {
    const { alex, sam } = await createPairedCouple(server);
    const gift = await wrapGift(sam, { hint: "It is small" });
    await sendMessage(sam, alex);
    await server.setTime("2027-01-13T13:00:00Z");
    await requestHint(alex, sam, gift);
    await server.setTime("2027-01-13T14:00:00Z");
    await answerHint(sam, alex, gift);

    expect(await listMessages(alex, { giftId: gift.id })).toMatchObject([
      { kind: "hintAnswer", text: "It is warm" },
      { kind: "hintRequest", fromId: alex.id },
      { kind: "hintAnswer", text: "It is small" },
    ]);
  });

  test("the thread follows a gift that moves to the next goal", async () => {
    const { alex, sam, goal, gift } = await createCoupleWithGoal(server);
    await answerHint(sam, alex, gift);
    await endGoal(alex, goal);

    const nextGoal = await createGoal(alex);

    const { gifts } = await alex.callRoute("getHome");
    const giftId = gifts.find(({ goalId }) => goalId === nextGoal.id).id;
    expect(await listMessages(alex, { giftId })).toMatchObject([{ text: "It is warm" }]);
  });

  test("a second request on one day is refused, whatever gift and time it names", async () => {
    const { alex, sam, gift } = await createCoupleWithGoal(server);
    const nextGift = await wrapGift(sam);
    await requestHint(alex, sam, gift, { sentAt: "2027-01-11T12:00:00Z" });

    await expectApiError(
      requestHint(alex, sam, nextGift, { sentAt: "2027-01-12T12:00:00Z" }),
      429,
      "hintLimitReached",
    );
  });

  test("the limit resets at the requester's midnight", async () => {
    const { alex, sam, gift } = await createCoupleWithGoal(server);
    await setTimezone(alex, "Asia/Tokyo");
    await requestHint(alex, sam, gift);
    const { me } = await alex.callRoute("getHome");

    await server.setTime(me.nextHintAt);

    expect((await requestHint(alex, sam, gift)).sentAt).toBe("2027-01-13T15:00:00.000Z");
  });

  test("each partner has their own limit", async () => {
    const { alex, sam, gift } = await createCoupleWithGoal(server);
    await requestHint(alex, sam, gift);

    expect((await requestHint(sam, alex, await wrapGift(alex))).kind).toBe("hintRequest");
  });

  test("answers have no limit", async () => {
    const { alex, sam, gift } = await createCoupleWithGoal(server);

    await answerHint(sam, alex, gift);
    await answerHint(sam, alex, gift);

    expect(await listMessages(alex, { giftId: gift.id })).toHaveLength(2);
  });

  test("the giver cannot request and the receiver cannot answer", async () => {
    const { alex, sam, gift } = await createCoupleWithGoal(server);

    await expectApiError(requestHint(sam, alex, gift), 404, "notFound");
    await expectApiError(answerHint(alex, sam, gift), 404, "notFound");
  });

  test("a request is refused once the gift has unlocked", async () => {
    const { alex, sam, goal, gift } = await createCoupleWithGoal(server, {
      weeklyTarget: 1,
      lengthWeeks: 1,
    });
    await createCheckIn(alex, goal);
    await server.setTime("2027-01-18T00:00:00Z");

    await expectApiError(requestHint(alex, sam, gift), 409, "giftNotWrapped");
  });
});
