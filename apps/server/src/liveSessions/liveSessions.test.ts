import { countNotices, expectApiError } from "@bothways/test/server/assertions";
import {
  createCoupleWithGoal,
  endGoal,
  setTimezone,
  startLiveSession,
} from "@bothways/test/server/scenarios";
import { setUpTestServer } from "@bothways/test/server/setUpTestServer";
import { expect, test } from "vitest";

const server = await setUpTestServer();

const finishLiveSession = (owner, { id }) =>
  owner.callRoute("finishLiveSession", { params: { id } });

const listLiveSessions = async (viewer) => (await viewer.callRoute("getHome")).liveSessions;

test("the partner sees a session until its four hours are over", async () => {
  const { alex, sam, goal } = await createCoupleWithGoal(server);
  const session = await startLiveSession(alex, goal);

  await server.setTime("2027-01-13T15:59:59Z");

  expect(await listLiveSessions(sam)).toEqual([session]);
});

test("starting again returns the live session, with no second notice", async () => {
  const { alex, sam, goal } = await createCoupleWithGoal(server);
  const session = await startLiveSession(alex, goal);

  expect(await startLiveSession(alex, goal)).toEqual(session);
  expect(await countNotices(server, sam, "liveSession")).toBe(1);
});

test("a finished session leaves the partner's home", async () => {
  const { alex, sam, goal } = await createCoupleWithGoal(server);

  const session = await finishLiveSession(alex, await startLiveSession(alex, goal));

  expect(session.status).toBe("finished");
  expect(await listLiveSessions(sam)).toEqual([]);
});

test("a session expires after four hours and makes no check-in", async () => {
  const { alex, sam, goal } = await createCoupleWithGoal(server);
  await startLiveSession(alex, goal);

  await server.setTime("2027-01-13T16:00:00Z");

  expect(await listLiveSessions(sam)).toEqual([]);
  expect((await alex.callRoute("listCheckIns")).items).toEqual([]);
});

test("finishing an expired session leaves it expired", async () => {
  const { alex, goal } = await createCoupleWithGoal(server);
  const session = await startLiveSession(alex, goal);
  await server.setTime("2027-01-13T16:00:00Z");

  expect((await finishLiveSession(alex, session)).status).toBe("expired");
});

test("a finished session's id returns that session while another is live", async () => {
  const { alex, goal } = await createCoupleWithGoal(server);
  const finishedSession = await finishLiveSession(alex, await startLiveSession(alex, goal));
  await startLiveSession(alex, goal);

  expect(await startLiveSession(alex, goal, { id: finishedSession.id })).toEqual(finishedSession);
});

test("ending the goal finishes its session", async () => {
  const { alex, goal } = await createCoupleWithGoal(server);
  await startLiveSession(alex, goal);

  await endGoal(alex, goal);

  expect(await listLiveSessions(alex)).toEqual([]);
});

test("a session is refused before the goal's first week", async () => {
  const { alex, goal } = await createCoupleWithGoal(server, { start: "nextMonday" });

  await expectApiError(startLiveSession(alex, goal), 409, "beforeGoalStart");
});

test("a session is refused for an ended goal, even when travel returns the date to its last week", async () => {
  const { alex, goal } = await createCoupleWithGoal(server, { lengthWeeks: 1 });
  await server.setTime("2027-01-18T01:00:00Z");
  await setTimezone(alex, "America/Los_Angeles");

  await expectApiError(startLiveSession(alex, goal), 409, "goalEnded");
});
