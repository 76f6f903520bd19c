import { WeekEntity } from "@bothways/db/entities/goals";
import { openEventStream } from "@bothways/test/server/eventStream";
import { waitForDueJobs } from "@bothways/test/server/jobs";
import {
  createActiveGoal,
  createCheckIn,
  createPairedCouple,
  signInUser,
} from "@bothways/test/server/scenarios";
import { afterAll, beforeEach, describe, expect, onTestFinished, test } from "vitest";

import { startTestBackend } from "../testBackend";
import { startBackend } from "./backend";

const WEDNESDAY = "2031-01-15T12:00:00.000Z";
const NEXT_MONDAY = "2031-01-20T00:00:00.000Z";

const server = await startTestBackend();
const setClock = (now) => server.callControl("POST", "/clock", { now });

const startPeer = async () => {
  const peer = await startBackend({
    ...server.context.settings,
    mediaDirectory: server.mediaDirectory,
  });
  onTestFinished(peer.close);
  return peer;
};

beforeEach(() => server.setTime(new Date(WEDNESDAY)));
afterAll(server.close);

describe("the clock", () => {
  test.each(["2031-02-01T09", "2020-06-01T09"])("runs on from %s:00", async (hour) => {
    const user = await signInUser(server);
    await setClock(`${hour}:00:00Z`);
    const { serverTime } = await user.callRoute("getHome");
    expect(serverTime).toContain(`${hour}:00:`);
    expect(Date.parse(serverTime)).toBeGreaterThan(Date.parse(`${hour}:00:00Z`));
  });

  test("has settled what fell due by the time it answers", async () => {
    const { alex, sam } = await createPairedCouple(server);
    const goal = await createActiveGoal(alex, sam);
    await setClock(NEXT_MONDAY);
    const week = await server.context.database.manager.findOneBy(WeekEntity, {
      id: goal.weeks[0].id,
    });
    expect(week.status).toBe("missed");
  });

  test("makes an open app refetch", async () => {
    const user = await signInUser(server);
    await waitForDueJobs(server.context);
    const stream = await openEventStream(server, user);
    await setClock(NEXT_MONDAY);
    const { data } = await stream.readEvent();
    expect(data.topics).toEqual(expect.arrayContaining(["couple", "goals"]));
  });

  test("is restored by a server that starts later", async () => {
    const peer = await startPeer();
    expect(peer.context.clock.now().toISOString()).toContain("2031-01-15T12:00:");
  });

  test("moves on every server that shares the database", async () => {
    const peer = await startPeer();
    await setClock(NEXT_MONDAY);
    await expect.poll(() => peer.context.clock.now().toISOString()).toContain("2031-01-20T00:00:");
  });

  test("refuses a value that is not an instant", async () => {
    expect((await setClock("tomorrow")).status).toBe(400);
  });
});

test("lists one address's mail, with its link and code", async () => {
  const [{ email }] = await Promise.all([signInUser(server), signInUser(server)]);
  const { body } = await server.callControl("GET", `/mail?to=${email}`);
  expect(body).toMatchObject([
    {
      to: email,
      link: expect.stringContaining(server.url),
      code: expect.stringMatching(/^\d{6}$/),
    },
  ]);
});

test("lists a notice as soon as its write has answered", async () => {
  const { alex, sam } = await createPairedCouple(server);
  await createCheckIn(alex, await createActiveGoal(alex, sam));
  const { body } = await server.callControl("GET", `/notices?token=${sam.pushToken}`);
  expect(body).toMatchObject([{ kind: "checkIn" }]);
});

test("lists a notice once on every server that shares the database", async () => {
  const peer = await startPeer();
  const { alex, sam } = await createPairedCouple(server);
  await createCheckIn(alex, await createActiveGoal(alex, sam));
  await waitForDueJobs(server.context);
  for (const { pushRecorder } of [server, peer])
    await expect
      .poll(() => pushRecorder.listNotices(sam.pushToken))
      .toMatchObject([{ kind: "checkIn" }]);
});

test("issues a receipt that buys a membership until expiresAt", async () => {
  const user = await signInUser(server);
  await user.callRoute("createCouple");
  const { body } = await server.callControl("POST", "/receipts", { expiresAt: NEXT_MONDAY });
  const couple = await user.callRoute("confirmPurchase", { body });
  expect(couple.membershipExpiresAt).toBe(NEXT_MONDAY);
});
