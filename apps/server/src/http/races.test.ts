import { randomUUID } from "node:crypto";

import { buildSampleRequests, createSampleRecords } from "@bothways/test/server/sampleRequests";
import { createPairedCouple, signInUser } from "@bothways/test/server/scenarios";
import { dumpDatabase } from "@bothways/test/server/storedData";
import { startTestServer } from "@bothways/test/server/testServer";
import fc from "fast-check";
import { afterAll, afterEach, expect, test, vi } from "vitest";

import * as errors from "./errors";

// A request that loses a deadlock is retried, so only the error mapper sees that there was one.
const toApiError = vi.spyOn(errors, "toApiError");
const DEADLOCK_SQLSTATE = "40P01";

const server = await startTestServer();
afterAll(server.close);
afterAll(() => toApiError.mockRestore());
afterEach(() => {
  const errorCodes = toApiError.mock.calls.map(([error]) => error.code);
  expect(errorCodes).not.toContain(DEADLOCK_SQLSTATE);
});

const SEEDS = [1, 2, 3];

/** Sends every `[user, route name, request]` at once, in an order that `seed` decides. */
const raceRequests = async (seed, requests) => {
  const permutation = fc.shuffledSubarray(requests, { minLength: requests.length });
  const [shuffled] = fc.sample(permutation, { seed, numRuns: 1 });
  const responses = await Promise.all(
    shuffled.map(([user, name, request]) => user.sendRequest(name, request)),
  );
  expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
};

/** Asserts that each remaining user's couple has at most two members, who name each other as partner. */
const expectConsistentCouples = async (users) => {
  const responses = await Promise.all(users.map((user) => user.sendRequest("getHome")));
  const homes = responses.filter(({ status }) => status !== 401).map(({ body }) => body);
  for (const { me, partner, couple } of homes.filter((home) => home.couple)) {
    const otherIds = homes
      .filter((home) => home.couple?.id === couple.id && home.me.id !== me.id)
      .map((home) => home.me.id);
    expect(otherIds).toEqual(partner ? [partner.id] : []);
    expect(couple.memberIds).toHaveLength(partner ? 2 : 1);
  }
};

const createInviter = async () => {
  const user = await signInUser(server);
  const { id, inviteCode } = await user.callRoute("createCouple");
  return {
    ...user,
    joinRequest: { body: { code: inviteCode } },
    leaveRequest: { body: { coupleId: id } },
  };
};

test.each(SEEDS)(
  "people who join each other, leave and delete at once end in pairs at most (seed %i)",
  async (seed) => {
    const users = await Promise.all(Array.from({ length: 4 }, createInviter));
    const joins = users.flatMap((joiner) =>
      users
        .filter((inviter) => inviter !== joiner)
        .map((inviter) => [joiner, "joinCouple", inviter.joinRequest]),
    );

    await raceRequests(seed, [
      ...joins,
      [users[0], "leaveCouple", users[0].leaveRequest],
      [users[1], "deleteMe"],
    ]);

    expect(toApiError).toHaveBeenCalled();
    await expectConsistentCouples(users);
  },
);

test.each(SEEDS)(
  "a deletion that races both partners' writes leaves nothing of the user (seed %i)",
  async (seed) => {
    const { alex, sam } = await createPairedCouple(server);
    const records = await createSampleRecords(alex, sam);
    const requests = buildSampleRequests(records);
    const cheer = { id: randomUUID(), toId: alex.id, kind: "cheer", checkInId: records.checkIn.id };
    const alexRouteNames = [
      "deleteMe",
      "createCheckIn",
      "createGoal",
      "sendMessage",
      "uploadMedia",
      "confirmPurchase",
    ];

    await raceRequests(seed, [
      ...alexRouteNames.map((name) => [alex, name, requests[name]]),
      ...["joinGoal", "wrapGift", "leaveCouple"].map((name) => [sam, name, requests[name]]),
      [sam, "sendMessage", { body: cheer }],
      [sam, "updateMe", { body: { timezone: "Asia/Tokyo" } }],
    ]);

    expect(await dumpDatabase(server)).not.toContain(alex.id);
    await expectConsistentCouples([sam]);
  },
);

test.each(SEEDS)(
  "partners who delete their accounts at once leave nothing of either (seed %i)",
  async (seed) => {
    const { alex, sam } = await createPairedCouple(server);
    await createSampleRecords(alex, sam);

    await raceRequests(seed, [
      [alex, "deleteMe"],
      [sam, "deleteMe"],
    ]);

    expect(await dumpDatabase(server)).not.toMatch(new RegExp(`${alex.id}|${sam.id}`));
  },
);
