import { routes } from "@bothways/core/contract/routes";
import { createApiClient } from "@bothways/test/server/apiClient";
import { downloadExport } from "@bothways/test/server/exportArchive";
import {
  buildSampleRequests,
  createSampleRecords,
  SAMPLE_TEXT,
} from "@bothways/test/server/sampleRequests";
import {
  buyMembership,
  createPairedCouple,
  leaveCouple,
  pairUsers,
  signInUser,
} from "@bothways/test/server/scenarios";
import { DEFAULT_TEST_TIME, startTestServer } from "@bothways/test/server/testServer";
import { afterAll, beforeEach, expect, test } from "vitest";

import { createLogger } from "../lib/logger";
import { signMediaUrls } from "../media/signedUrls";

const server = await startTestServer({ logger: createLogger("silent") });
afterAll(server.close);
beforeEach(() => server.setTime(DEFAULT_TEST_TIME));

const NEXT_WEEK = "2027-01-19T12:00:00Z";
const MEMBERSHIP_EXPIRY = new Date("2027-01-20T12:00:00Z");

/** Each returns the caller in that role. Alex wrote the records that the requests name. */
const ROLES = {
  signedOut: () => createApiClient(server.url),
  stranger: async () => (await createPairedCouple(server)).alex,
  owner: ({ alex }) => alex,
  partner: ({ sam }) => sam,
  formerPartner: async ({ sam }) => {
    await leaveCouple(sam);
    await sam.callRoute("createCouple");
    await buyMembership(sam);
    return sam;
  },
  newPartner: async ({ alex }) => {
    await leaveCouple(alex);
    const kim = await signInUser(server);
    await pairUsers(alex, kim);
    return kim;
  },
  lapsedOwner: async ({ alex }) => {
    await server.setTime(MEMBERSHIP_EXPIRY);
    return alex;
  },
};

// One status for each of `ROLES`, in order. Routes are called from the top, so destructive ones are last.
const EXPECTED_STATUSES = {
  getClientConfig: [200, 200, 200, 200, 200, 200, 200],
  getHealth: [200, 200, 200, 200, 200, 200, 200],
  getOpenApiDocument: [200, 200, 200, 200, 200, 200, 200],
  showSignInPage: [200, 200, 200, 200, 200, 200, 200],
  showInvitePage: [200, 200, 200, 200, 200, 200, 200],
  requestSignInEmail: [202, 202, 202, 202, 202, 202, 202],
  verifySignIn: [401, 401, 401, 401, 401, 401, 401],
  createAppleNonce: [503, 503, 503, 503, 503, 503, 503],
  receiveAppleCallback: [303, 303, 303, 303, 303, 303, 303],
  signInWithApple: [503, 503, 503, 503, 503, 503, 503],
  getMedia: [404, 404, 200, 200, 404, 404, 200],

  getHome: [401, 200, 200, 200, 200, 200, 200],
  listGoals: [401, 200, 200, 200, 200, 200, 200],
  listCheckIns: [401, 200, 200, 200, 200, 200, 200],
  listMessages: [401, 200, 200, 200, 200, 200, 200],
  listPastGifts: [401, 200, 200, 200, 200, 200, 200],
  listRecaps: [401, 200, 200, 200, 200, 200, 200],
  listRecapSummaries: [401, 200, 200, 200, 200, 200, 200],
  getStory: [401, 200, 200, 200, 200, 200, 200],
  getStoryMonth: [401, 200, 200, 200, 200, 200, 200],
  streamEvents: [401, 200, 200, 200, 200, 200, 200],
  getExportSummary: [401, 200, 200, 200, 200, 200, 200],
  downloadExport: [401, 200, 200, 200, 200, 200, 200],
  updateMe: [401, 200, 200, 200, 200, 200, 200],
  markMessagesRead: [401, 204, 204, 204, 204, 204, 204],

  getGoal: [401, 404, 200, 200, 404, 404, 200],
  getCheckIn: [401, 404, 200, 200, 404, 404, 200],
  getGift: [401, 404, 200, 200, 404, 404, 200],
  getRecap: [401, 404, 200, 200, 404, 404, 200],

  uploadMedia: [401, 200, 200, 200, 200, 200, 402],
  wrapGift: [401, 200, 409, 200, 200, 200, 402],
  updateGift: [401, 404, 200, 404, 404, 404, 402],
  openGift: [401, 404, 404, 409, 404, 404, 402],
  sendMessage: [401, 409, 200, 409, 409, 409, 402],
  createCheckIn: [401, 404, 200, 404, 404, 404, 402],
  updateCheckIn: [401, 404, 200, 404, 404, 404, 402],
  deleteCheckIn: [401, 404, 204, 404, 404, 404, 402],
  startLiveSession: [401, 404, 200, 404, 404, 404, 402],
  finishLiveSession: [401, 404, 200, 404, 404, 404, 402],
  createGoal: [401, 200, 200, 200, 200, 200, 402],
  joinGoal: [401, 404, 409, 200, 404, 404, 402],
  updateGoal: [401, 404, 200, 404, 404, 404, 402],
  updateWeek: [401, 404, 200, 404, 404, 404, 402],
  requestGift: [401, 404, 409, 404, 404, 404, 402],
  endGoal: [401, 404, 200, 404, 404, 404, 402],

  createCouple: [401, 409, 409, 409, 200, 409, 409],
  renewInvite: [401, 409, 409, 409, 200, 409, 409],
  joinCouple: [401, 404, 404, 404, 404, 404, 404],
  confirmPurchase: [401, 200, 200, 200, 200, 200, 200],
  leaveCouple: [401, 204, 204, 204, 204, 204, 204],
  signOut: [401, 204, 204, 204, 204, 204, 204],
  deleteMe: [401, 204, 204, 204, 204, 204, 204],
};

const createCaller = async (role) => {
  const members = await createPairedCouple(server, { membershipExpiresAt: MEMBERSHIP_EXPIRY });
  const records = await createSampleRecords(members.alex, members.sam);
  await server.setTime(NEXT_WEEK);
  return { caller: await ROLES[role](members), records };
};

// A valid signature for the caller leaves the fetch's own access check as the only guard.
const signMediaQuery = (mediaKey, viewerId) => {
  const { settings, clock } = server.context;
  const { mediaUrl } = signMediaUrls(settings, { mediaKey, viewerId, now: clock.now() });
  return Object.fromEntries(new URL(mediaUrl).searchParams);
};

test("every route of the contract has its expected statuses", () => {
  expect(Object.keys(EXPECTED_STATUSES).toSorted()).toEqual(Object.keys(routes).toSorted());
});

test.each(Object.keys(ROLES))("every route gives the role %s its expected status", async (role) => {
  const { caller, records } = await createCaller(role);
  const requests = buildSampleRequests(records);
  if (caller.id) requests.getMedia.query = signMediaQuery(records.checkIn.photoKey, caller.id);
  const secondSession = caller.id ? await signInUser(server, { email: caller.email }) : caller;

  for (const [name, statuses] of Object.entries(EXPECTED_STATUSES)) {
    const client = name === "signOut" ? secondSession : caller;
    const { status, body } = await client.sendRequest(name, requests[name]);

    expect.soft(status, name).toBe(statuses[Object.keys(ROLES).indexOf(role)]);
    if (status === 200)
      expect.soft(routes[name].response?.safeParse(body).error, name).toBeUndefined();
  }
});

test.each(["stranger", "formerPartner", "newPartner"])(
  "no read shows the role %s the owner's records",
  async (role) => {
    const { caller, records } = await createCaller(role);
    const requests = buildSampleRequests(records);
    const readRouteNames = Object.keys(routes).filter((name) => routes[name].method === "get");

    const responses = await Promise.all(
      readRouteNames.map((name) => caller.sendRequest(name, requests[name])),
    );
    const { data, imagePaths } = await downloadExport(server, caller);

    const visibleText = JSON.stringify([responses, data, imagePaths]);
    const recordIds = Object.values(records).map((record) => record.id);
    for (const value of [SAMPLE_TEXT, records.checkIn.photoKey, ...recordIds]) {
      expect(visibleText).not.toContain(value);
    }
  },
);

test("a partner's e-mail address and push token are never sent", async () => {
  const { alex, sam } = await createPairedCouple(server);

  const visibleText = JSON.stringify([
    await sam.callRoute("getHome"),
    (await downloadExport(server, sam)).data,
  ]);

  expect(visibleText).not.toContain(alex.email);
  expect(visibleText).not.toContain(alex.pushToken);
});
