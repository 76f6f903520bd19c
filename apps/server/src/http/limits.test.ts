import { randomUUID } from "node:crypto";

import { createApiClient, createUploadForm } from "@bothways/test/server/apiClient";
import { createImage } from "@bothways/test/server/images";
import {
  createCheckIn,
  createEmailAddress,
  createGoal,
  createPairedCouple,
  signInUser,
  wrapGift,
} from "@bothways/test/server/scenarios";
import { startTestServer } from "@bothways/test/server/testServer";
import { getLinkToken } from "@bothways/test/standIns/mailbox";
import { afterAll, describe, expect, test } from "vitest";

const server = await startTestServer({
  settings: { trustedProxies: ["loopback"], databasePoolSize: 4 },
});
const replica = await server.startReplica();
afterAll(server.close);

const { rateLimits } = server.context;
const anonymous = createApiClient(server.url);
const createProxyHeaders = (ip) => ({ "X-Forwarded-For": ip });

/** Sends a request `count` times, alternating between the two servers, and returns the statuses. */
const repeatRequest = async ({ name, count, token, ...parts }) => {
  const statuses = [];
  for (let index = 0; index < count; index += 1) {
    const client = createApiClient(index % 2 === 0 ? replica.url : server.url, token);
    statuses.push((await client.sendRequest(name, parts)).status);
  }
  return statuses;
};

const consumePoints = (limit, key, count) =>
  Promise.all(Array.from({ length: count }, () => limit.consume(key)));

const requestMail = (email, headers?) =>
  anonymous.sendRequest("requestSignInEmail", { body: { email }, headers });

describe("sign-in mails", () => {
  test("are limited to 5 for an address, across servers", async () => {
    const request = { name: "requestSignInEmail", count: 6, body: { email: createEmailAddress() } };

    expect(await repeatRequest(request)).toEqual([202, 202, 202, 202, 202, 429]);
  });

  test("past the limit get a reply that names it and says when to retry", async () => {
    const email = createEmailAddress();
    await consumePoints(rateLimits.signInMailsPerAddress, email, 5);

    const { body, headers } = await requestMail(email);

    expect(body.error.message).toContain("5 sign-in e-mails an hour");
    expect(Number(headers.get("Retry-After"))).toBeCloseTo(3600, -2);
  });

  test.each([
    ["an IPv4 address", "192.0.2.1", "::ffff:192.0.2.1", "::ffff:192.0.2.2"],
    ["an IPv6 /64 prefix", "2001:db8:0:1::1", "2001:db8:0:1:ffff::2", "2001:db8:0:2::1"],
  ])("are limited to 300 for %s, across servers", async (_name, ip, equivalentIp, otherIp) => {
    await consumePoints(rateLimits.signInsPerIp, ip, 299);
    const request = {
      body: { email: createEmailAddress() },
      headers: createProxyHeaders(equivalentIp),
    };

    expect(await repeatRequest({ name: "requestSignInEmail", count: 2, ...request })).toEqual([
      202, 429,
    ]);
    expect((await requestMail(createEmailAddress(), createProxyHeaders(otherIp))).status).toBe(202);
  });
});

describe("wrong sign-in codes", () => {
  /** Requests a mail, enters `wrongCount` wrong codes, and returns the bodies that redeem it. */
  const enterWrongCodes = async (email, wrongCount) => {
    await requestMail(email);
    const [{ link, code }] = server.mailbox.listMails(email);
    const body = { email, code: code === "000000" ? "111111" : "000000" };
    await repeatRequest({ name: "verifySignIn", count: wrongCount, body });
    return { link: { token: getLinkToken(link) }, code: { email, code } };
  };
  const getStatus = async (body) => (await anonymous.sendRequest("verifySignIn", { body })).status;

  test.each([
    [4, 200],
    [5, 401],
  ])("%i for one mail make the right code get %i", async (wrongCount, expectedStatus) => {
    const mail = await enterWrongCodes(createEmailAddress(), wrongCount);

    expect(await getStatus(mail.code)).toBe(expectedStatus);
  });

  test("10 for an address leave only its link working", async () => {
    const email = createEmailAddress();
    await enterWrongCodes(email, 5);
    await enterWrongCodes(email, 5);

    const mail = await enterWrongCodes(email, 0);

    expect(await getStatus(mail.code)).toBe(429);
    expect(await getStatus(mail.link)).toBe(200);
  });

  test("do not include right ones", async () => {
    const email = createEmailAddress();
    await consumePoints(rateLimits.wrongSignInCodesPerAddress, email, 9);

    expect(await getStatus((await enterWrongCodes(email, 0)).code)).toBe(200);
    expect(await getStatus((await enterWrongCodes(email, 0)).code)).toBe(200);
  });
});

describe("wrong invite codes", () => {
  const request = { name: "joinCouple", body: { code: "000000" } };

  test("are limited to 10 for a user, across servers", async () => {
    const { token } = await signInUser(server);

    expect(await repeatRequest({ ...request, token, count: 11 })).toEqual([
      ...Array(10).fill(404),
      429,
    ]);
  });

  test("are limited to 100 for an IP address, across servers", async () => {
    const { token } = await signInUser(server);
    await consumePoints(rateLimits.wrongInviteCodesPerIp, "192.0.2.3", 99);
    const headers = createProxyHeaders("192.0.2.3");

    expect(await repeatRequest({ ...request, token, headers, count: 2 })).toEqual([404, 429]);
  });
});

test("uploads are limited to 500 for a user, across servers", async () => {
  const {
    alex: { id, token },
  } = await createPairedCouple(server);
  await consumePoints(rateLimits.uploadsPerUser, id, 499);
  const body = createUploadForm(await createImage().jpeg().toBuffer());

  expect(await repeatRequest({ name: "uploadMedia", count: 2, token, body })).toEqual([200, 429]);
});

test("other writes are limited to 600 for a user in each server", async () => {
  const { id, token } = await signInUser(replica);
  await consumePoints(rateLimits.writesPerUser, id, 599);

  const statuses = await repeatRequest({ name: "updateMe", count: 5, token, body: {} });

  expect(statuses).toEqual([200, 200, 200, 429, 200]);
});

test("a JSON body over 128 KB gets 413 with the limit", async () => {
  const { status, body } = await requestMail("a".repeat(128 * 1024));

  expect(status).toBe(413);
  expect(body.error.message).toContain("128 KB");
});

describe("in a couple", async () => {
  const { alex, sam } = await createPairedCouple(server);
  const gift = await wrapGift(sam);
  const goal = await createGoal(alex);

  test.each([
    ["updateMe", "displayName", 30, alex, {}],
    ["updateGoal", "title", 60, alex, { params: goal }],
    ["createCheckIn", "note", 280, alex, { body: { goalId: goal.id } }],
    [
      "sendMessage",
      "text",
      140,
      sam,
      { body: { toId: alex.id, kind: "hintAnswer", giftId: gift.id } },
    ],
    ["sendMessage", "text", 280, sam, { body: { toId: alex.id, kind: "nudge" } }],
    ["updateGift", "text", 2000, sam, { params: gift, body: { type: "note" } }],
  ])(
    "%s limits %s to %i characters as a person sees them",
    async (name, field, limit, user, parts) => {
      const sendText = (text) =>
        user.sendRequest(name, {
          ...parts,
          body: { id: randomUUID(), ...parts.body, [field]: text },
        });
      const longestText = `${"a".repeat(limit - 1)}👩‍❤️‍👨`;

      expect((await sendText(` ${longestText} `)).status).toBe(200);
      expect((await sendText(`a${longestText}`)).body.error.fields).toEqual({
        [field]: `Keep it to ${limit.toLocaleString("en")} characters or fewer.`,
      });
    },
  );

  test("a page holds 50 items", async () => {
    await Promise.all(Array.from({ length: 51 }, () => createCheckIn(alex, goal)));

    const { items, nextCursor } = await sam.callRoute("listCheckIns");

    expect(items).toHaveLength(50);
    expect(nextCursor).not.toBeNull();
  });
});
