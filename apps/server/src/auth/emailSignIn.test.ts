import { createApiClient } from "@bothways/test/server/apiClient";
import { createEmailAddress } from "@bothways/test/server/scenarios";
import { dumpDatabase } from "@bothways/test/server/storedData";
import { DEFAULT_TEST_TIME, startTestServer } from "@bothways/test/server/testServer";
import { getLinkToken } from "@bothways/test/standIns/mailbox";
import { addHours } from "date-fns/addHours";
import { addSeconds } from "date-fns/addSeconds";
import { afterAll, beforeEach, describe, expect, test, vi } from "vitest";

import { createLogger } from "../lib/logger";

const server = await startTestServer({ logger: createLogger("silent") });
afterAll(server.close);
beforeEach(() => server.setTime(DEFAULT_TEST_TIME));

const anonymous = createApiClient(server.url);
const requestMail = (email) => anonymous.sendRequest("requestSignInEmail", { body: { email } });
const verifySignIn = (body) => anonymous.sendRequest("verifySignIn", { body });

/** Requests a mail and returns the two bodies that redeem it. */
const receiveMail = async (email = createEmailAddress()) => {
  await requestMail(email);
  const [{ link, code }] = server.mailbox.listMails(email);
  return {
    url: link,
    link: { token: getLinkToken(link) },
    code: { email, code },
  };
};

const signIn = async (email?) => (await verifySignIn((await receiveMail(email)).link)).body;

describe.each(["link", "code"])("the %s", (method) => {
  test("signs in a new user, who has no name yet", async () => {
    const mail = await receiveMail();

    const { body } = await verifySignIn(mail[method]);

    const { me } = await createApiClient(server.url, body.token).callRoute("getHome");
    expect(me).toMatchObject({ email: mail.code.email, displayName: null });
  });

  test("uses up both the link and the code", async () => {
    const mail = await receiveMail();
    await verifySignIn(mail[method]);

    expect((await verifySignIn(mail.link)).status).toBe(401);
    expect((await verifySignIn(mail.code)).status).toBe(401);
  });

  test.each([
    [599, 200],
    [600, 401],
  ])("after %i seconds gets %i", async (ageSeconds, expectedStatus) => {
    const mail = await receiveMail();
    await server.setTime(addSeconds(DEFAULT_TEST_TIME, ageSeconds));

    expect((await verifySignIn(mail[method])).status).toBe(expectedStatus);
  });
});

test("a link still signs in after a mail scanner has opened it", async () => {
  const mail = await receiveMail();
  for (const method of ["HEAD", "GET"])
    expect((await fetch(mail.url, { method })).status).toBe(200);

  expect((await verifySignIn(mail.link)).status).toBe(200);
});

test("of simultaneous uses of one mail, exactly one succeeds", async () => {
  const { link, code } = await receiveMail();

  const responses = await Promise.all([link, code, link, code].map(verifySignIn));

  expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 401, 401, 401]);
});

test("two first sign-ins at once share one account", async () => {
  const email = createEmailAddress();
  const mails = [await receiveMail(email), await receiveMail(email)];

  const [first, second] = await Promise.all(mails.map(({ link }) => verifySignIn(link)));

  expect(first.body.user.id).toBe(second.body.user.id);
});

test("a code does not work for another address", async () => {
  const { code } = await receiveMail();

  expect((await verifySignIn({ ...code, email: createEmailAddress() })).status).toBe(401);
});

test("an address is trimmed and compared without case", async () => {
  const email = createEmailAddress();
  const { user } = await signIn(email);

  expect((await signIn(` ${email.toUpperCase()} `)).user.id).toBe(user.id);
});

test("known and unknown addresses get the same reply", async () => {
  const { user } = await signIn();

  for (const email of [user.email, createEmailAddress()]) {
    expect(await requestMail(email)).toMatchObject({ status: 202, body: "" });
  }
});

test("the database holds no link token, code or session token", async () => {
  const { token } = await signIn();
  const mail = await receiveMail();

  const dump = await dumpDatabase(server);

  expect(dump).toContain(mail.code.email);
  for (const secret of [token, mail.link.token, `"${mail.code.code}"`]) {
    expect(dump).not.toContain(secret);
  }
});

test("a failed delivery gets 503 and does not count towards the address's limit", async () => {
  const email = createEmailAddress();
  const sendMail = vi.spyOn(server.context.mailer, "sendMail").mockRejectedValue(new Error("down"));
  for (let attempt = 0; attempt < 6; attempt += 1) {
    expect((await requestMail(email)).body.error.code).toBe("mailUnavailable");
  }
  sendMail.mockRestore();

  expect((await requestMail(email)).status).toBe(202);
});

describe("a session", () => {
  const getHomeStatus = async ({ token }) =>
    (await createApiClient(server.url, token).sendRequest("getHome")).status;
  const setDay = (day) => server.setTime(addHours(DEFAULT_TEST_TIME, day * 24));

  test("has a token of 256 bits", async () => {
    expect(Buffer.from((await signIn()).token, "base64url")).toHaveLength(32);
  });

  test("expires 90 days after its last use", async () => {
    const [usedSession, idleSession] = await Promise.all([signIn(), signIn()]);
    await setDay(89);
    await getHomeStatus(usedSession);

    await setDay(91);

    expect(await getHomeStatus(usedSession)).toBe(200);
    expect(await getHomeStatus(idleSession)).toBe(401);
  });

  test("ends at sign-out, while the user's other session continues", async () => {
    const phone = await signIn();
    const tablet = await signIn(phone.user.email);

    await createApiClient(server.url, phone.token).callRoute("signOut");

    expect(await getHomeStatus(phone)).toBe(401);
    expect(await getHomeStatus(tablet)).toBe(200);
  });
});
