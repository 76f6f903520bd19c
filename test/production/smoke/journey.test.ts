import { randomUUID } from "node:crypto";

import { afterAll, expect, test } from "vitest";

import { createPhotoCheckIn } from "../../server/images";
import { createCheckIn, pairUsers, signInUser } from "../../server/scenarios";
import { createReceipt } from "../../standIns/receipts";
import { createDeployment } from "../deployment";
import { createGrantedCouple, fetchCheckInPhoto, recordEvents } from "../scenarios";

const deployment = await createDeployment();
afterAll(deployment.close);
const server = await deployment.startServer();
const couple = await createGrantedCouple(deployment, server);

test("after sign-in, pairing and a grant, a check-in reaches the partner", async () => {
  const events = await recordEvents(server, couple.sam);

  const { id } = await createCheckIn(couple.alex, couple.goal, { note: "Chapter one" });

  await expect.poll(() => events.text).toContain("checkIns");
  expect(await couple.sam.callRoute("getCheckIn", { params: { id } })).toMatchObject({
    note: "Chapter one",
  });
});

test("an uploaded photo is served to the partner", async () => {
  const response = await fetchCheckInPhoto(
    couple.sam,
    await createPhotoCheckIn(couple.alex, couple.goal),
  );

  expect(response.headers.get("Content-Type")).toBe("image/jpeg");
});

test("a grant covers the partner through the given day", async () => {
  const [alex, sam] = await Promise.all([signInUser(server), signInUser(server)]);
  await pairUsers(alex, sam);

  await deployment.runCli(["membership", "grant", alex.email.toUpperCase(), "2098-06-30"]);

  expect((await sam.callRoute("getHome")).couple).toMatchObject({
    membershipActive: true,
    membershipOwnerId: alex.id,
    membershipExpiresAt: "2098-06-30T23:59:59.000Z",
  });
});

test("ending a membership blocks writes", async () => {
  const { alex, goal } = await createGrantedCouple(deployment, server);

  await deployment.runCli(["membership", "end", alex.email]);

  const body = { id: randomUUID(), goalId: goal.id };
  expect((await alex.sendRequest("createCheckIn", { body })).status).toBe(402);
});

test.each([
  ["membership grant nobody@example.com 2099-01-01", "No account has that e-mail address."],
  ["membership grant alex@example.com 2099-02-30", "must be a date in the form YYYY-MM-DD"],
  ["membership grant alex@example.com 2020-01-01", "must not be in the past"],
  ["membership", "Usage:"],
])("the command `%s` fails with an explanation", async (command, message) => {
  expect(await deployment.runCli(command.split(" "))).toEqual({
    exitCode: 1,
    output: expect.stringContaining(message),
  });
});

test("a development receipt is refused", async () => {
  const receipt = createReceipt(new Date("2099-01-01"));

  expect(await couple.alex.sendRequest("confirmPurchase", { body: { receipt } })).toMatchObject({
    status: 503,
    body: { error: { code: "purchasesUnavailable" } },
  });
});

test.each([
  ["POST", "/_dev/clock"],
  ["GET", "/_dev/mail"],
  ["GET", "/_dev/notices"],
  ["POST", "/_dev/receipts"],
])("the development route %s %s does not exist", async (method, path) => {
  expect((await fetch(`${server.url}${path}`, { method })).status).toBe(404);
});

test.each(["no store is connected", "no push service is connected", "Apple is not connected"])(
  "the log says that %s",
  async (message) => {
    expect(await server.readOutput()).toContain(message);
  },
);

test("a request is logged as JSON under the id in its response", async () => {
  const requestId = (await fetch(`${server.url}/health`)).headers.get("X-Request-Id");
  const readLogEntries = async () =>
    (await server.readOutput())
      .trim()
      .split("\n")
      .map((line) => JSON.parse(line));

  await expect
    .poll(readLogEntries)
    .toContainEqual(expect.objectContaining({ requestId, route: "/health", status: 200 }));
});
