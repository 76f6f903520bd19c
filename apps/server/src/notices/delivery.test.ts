import { retryFailedJobs, waitForDueJobs } from "@bothways/test/server/jobs";
import {
  createActiveGoal,
  createCheckIn,
  createPairedCouple,
  deleteCheckIn,
  leaveCouple,
  sendMessage,
  signInUser,
} from "@bothways/test/server/scenarios";
import { startTestServer } from "@bothways/test/server/testServer";
import { afterAll, beforeEach, describe, expect, test, vi } from "vitest";

import { createLogger } from "../lib/logger";

const server = await startTestServer({ logger: createLogger("silent") });
afterAll(server.close);
const sendNotice = vi.spyOn(server.context.pushSender, "sendNotice");

let alex, sam, goal;
beforeEach(async () => {
  ({ alex, sam } = await createPairedCouple(server));
  goal = await createActiveGoal(alex, sam);
  sendNotice.mockReset();
  await retryFailedJobs(server.context);
  sendNotice.mockClear();
});

const updateProfile = (user, body) => user.callRoute("updateMe", { body });

describe("while the push service is down", () => {
  let checkIn;
  beforeEach(async () => {
    sendNotice.mockRejectedValue(new Error("down"));
    checkIn = await createCheckIn(alex, goal);
    await waitForDueJobs(server.context);
  });

  const restorePushService = async () => {
    sendNotice.mockReset();
    await retryFailedJobs(server.context);
  };

  const getRetry = async () => {
    const [retry] = await server.context.database.query(
      `SELECT attempts, extract(epoch FROM run_at - now())::float AS "delaySeconds" FROM graphile_worker.jobs`,
    );
    return retry;
  };

  test("the write succeeds", async () => {
    expect((await sam.callRoute("listCheckIns")).items).toMatchObject([{ id: checkIn.id }]);
  });

  test("the notice arrives once after the service recovers", async () => {
    await restorePushService();

    expect(await server.listNotices(sam.pushToken)).toMatchObject([{ kind: "checkIn" }]);
  });

  test("each retry waits longer", async () => {
    const firstRetry = await getRetry();
    await retryFailedJobs(server.context);

    expect((await getRetry()).delaySeconds).toBeGreaterThan(firstRetry.delaySeconds + 1);
  });

  test("every attempt has the same delivery id", async () => {
    await retryFailedJobs(server.context);

    const [[first], [second]] = sendNotice.mock.calls;
    expect(second.deliveryId).toBe(first.deliveryId);
  });

  test.each([
    ["the couple splits", () => leaveCouple(alex)],
    ["the check-in is deleted", () => deleteCheckIn(alex, checkIn)],
    ["the recipient turns notices off", () => updateProfile(sam, { notificationsEnabled: false })],
    ["the recipient signs out", () => sam.callRoute("signOut")],
  ])("the notice is dropped if %s", async (_name, action) => {
    await action();
    await restorePushService();

    expect(await server.listNotices(sam.pushToken)).toEqual([]);
  });
});

test("a kind that is switched off is not sent, and others are", async () => {
  await updateProfile(sam, { mutedNoticeKinds: ["checkIn"] });

  await createCheckIn(alex, goal);
  await sendMessage(alex, sam, { kind: "cheer" });

  expect(await server.listNotices(sam.pushToken)).toMatchObject([{ kind: "cheer" }]);
});

test("a discreet notice shows no name or content, and still opens its screen", async () => {
  await updateProfile(sam, { discreetNotices: true });

  const { id } = await createCheckIn(alex, goal, { note: "Private" });

  expect(await server.listNotices(sam.pushToken)).toMatchObject([
    { title: "Bothways", body: "Something new is waiting for you.", target: { checkInId: id } },
  ]);
});

test.each([
  ["a stranger", () => signInUser(server)],
  ["the partner", () => alex],
])(
  "a push token that %s registers no longer gets its previous owner's notices",
  async (_name, getUser) => {
    const newOwner = await updateProfile(await getUser(), { pushToken: sam.pushToken });

    await createCheckIn(alex, goal);

    expect(newOwner.pushToken).toBe(sam.pushToken);
    expect(await server.listNotices(sam.pushToken)).toEqual([]);
  },
);
