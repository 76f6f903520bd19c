import { randomUUID } from "node:crypto";

import { expectApiError } from "@bothways/test/server/assertions";
import { uploadImage } from "@bothways/test/server/images";
import {
  createActiveGoal,
  createCheckIn,
  createCoupleWithGoal,
  createGoal,
  createPairedCouple,
  deleteCheckIn,
  getGoal,
  joinGoal,
  leaveCouple,
  sendMessage,
  startLiveSession,
  wrapGift,
} from "@bothways/test/server/scenarios";
import { setUpTestServer } from "@bothways/test/server/setUpTestServer";
import { describe, expect, test } from "vitest";

const server = await setUpTestServer();

const LAPSE_TIME = new Date("2027-01-13T13:00:00Z");

/** For each creating route: creates a record with `id`, as `user`, who has an active `goal`. */
const RECORD_CREATORS = {
  createGoal: ({ user }, id) => createGoal(user, { id }),
  joinGoal: ({ user, partnerGoal }, id) => joinGoal(user, partnerGoal, { id }),
  createCheckIn: ({ user, goal }, id) => createCheckIn(user, goal, { id }),
  startLiveSession: ({ user, goal }, id) => startLiveSession(user, goal, { id }),
  sendMessage: ({ user, partner }, id) => sendMessage(user, partner, { id }),
  wrapGift: ({ user }, id) => wrapGift(user, { id, hint: "It is warm" }),
};

const createAuthors = async () => {
  const { alex, sam } = await createPairedCouple(server, { membershipExpiresAt: LAPSE_TIME });
  const alexGoal = await createActiveGoal(alex, sam);
  const samGoal = await createActiveGoal(sam, alex);
  return {
    author: { user: alex, partner: sam, goal: alexGoal, partnerGoal: samGoal },
    otherAuthor: { user: sam, partner: alex, goal: samGoal, partnerGoal: alexGoal },
  };
};

const readVisibleState = async (user) => ({
  home: await user.callRoute("getHome"),
  messages: await user.callRoute("listMessages"),
  notices: await server.listNotices(user.pushToken),
});

describe.each(Object.entries(RECORD_CREATORS))("a repeated id in %s", (_route, createRecord) => {
  test("returns the stored record with no second effect", async () => {
    const { author } = await createAuthors();
    const record = await createRecord(author, randomUUID());
    const expectedState = await readVisibleState(author.partner);

    expect(await createRecord(author, record.id)).toEqual(record);
    expect(await readVisibleState(author.partner)).toEqual(expectedState);
  });

  test("succeeds during a lapse", async () => {
    const { author } = await createAuthors();
    const record = await createRecord(author, randomUUID());
    await server.setTime(LAPSE_TIME);

    expect(await createRecord(author, record.id)).toEqual(record);
  });

  test("succeeds after its author has left the couple", async () => {
    const { author } = await createAuthors();
    const { id } = await createRecord(author, randomUUID());
    await leaveCouple(author.user);

    expect(await createRecord(author, id)).toMatchObject({ id });
  });

  test("is 404 for another user", async () => {
    const { author, otherAuthor } = await createAuthors();
    const { id } = await createRecord(author, randomUUID());

    await expectApiError(createRecord(otherAuthor, id), 404, "notFound");
  });
});

test("a deleted check-in's id does not bring it back", async () => {
  const { alex, goal } = await createCoupleWithGoal(server);
  const { id } = await createCheckIn(alex, goal);
  await deleteCheckIn(alex, { id });

  expect(await createCheckIn(alex, goal, { id })).toEqual({ id, deleted: true });
  expect((await getGoal(alex, goal)).weeks[0].count).toBe(0);
});

test("a check-in's id is checked before its time, and its new fields are ignored", async () => {
  const { alex, goal } = await createCoupleWithGoal(server);
  const checkIn = await createCheckIn(alex, goal);
  await server.setTime("2027-01-16T12:00:00Z");

  expect(await createCheckIn(alex, goal, { id: checkIn.id, at: checkIn.at, note: "New" })).toEqual(
    checkIn,
  );
});

test("a hint request's id is checked before the daily limit", async () => {
  const { alex, sam, gift } = await createCoupleWithGoal(server);
  const fields = { id: randomUUID(), kind: "hintRequest", giftId: gift.id };
  const request = await sendMessage(alex, sam, fields);

  expect(await sendMessage(alex, sam, fields)).toEqual(request);
});

test("a picture's id is checked before its media key", async () => {
  const { alex, sam } = await createPairedCouple(server);
  const fields = { id: randomUUID(), kind: "picture", mediaKey: await uploadImage(alex) };
  const message = await sendMessage(alex, sam, fields);

  expect(await sendMessage(alex, sam, fields)).toEqual(message);
});

test("a replaced draft's id does not replace the newer draft", async () => {
  const { alex } = await createPairedCouple(server);
  const { id } = await createGoal(alex);
  const newDraft = await createGoal(alex);

  expect((await createGoal(alex, { id })).status).toBe("abandoned");
  expect((await getGoal(alex, newDraft)).status).toBe("draft");
});
