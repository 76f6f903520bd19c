import { randomUUID } from "node:crypto";

import { dropReply } from "@bothways/test/offline/network";
import { setUpPhone, waitUntil } from "@bothways/test/offline/setUpPhone";
import { endGoal } from "@bothways/test/server/scenarios";
import { setUpTestServer } from "@bothways/test/server/setUpTestServer";
import { DEFAULT_TEST_TIME } from "@bothways/test/server/testServer";
import { expect, test } from "vitest";

const server = await setUpTestServer();

const setUpTimer = async () => {
  const phone = await setUpPhone(server);
  return {
    phone,
    liveTimer: phone.app.liveTimer,
    session: { id: randomUUID(), goalId: phone.goal.id, startedAt: DEFAULT_TEST_TIME },
    listLiveSessions: async () => (await phone.sam.callRoute("getHome")).liveSessions,
  };
};

test("a timer started offline survives a restart", async () => {
  const { phone, liveTimer, session } = await setUpTimer();
  phone.network.disconnect();
  await liveTimer.start(session);

  const app = await phone.restartApp(phone.alex);

  expect(app.liveTimer.getState().localSession).toEqual(session);
});

test("a timer started offline sends no late notice", async () => {
  const { phone, liveTimer, session } = await setUpTimer();
  phone.network.disconnect();
  await liveTimer.start(session);

  phone.network.reconnect();
  liveTimer.retryEndedSessions();
  liveTimer.end(session.id);
  await waitUntil(() => expect(liveTimer.getState().endedIds).toEqual([]));

  const notices = await server.listNotices(phone.sam.pushToken);
  expect(notices.map(({ kind }) => kind)).not.toContain("liveSession");
});

test("a session whose start reply was lost is still ended on the server", async () => {
  const { phone, liveTimer, session, listLiveSessions } = await setUpTimer();
  phone.network.injectFaults("POST /live-sessions", dropReply);
  await liveTimer.start(session);
  expect(await listLiveSessions()).toHaveLength(1);

  liveTimer.end(session.id);

  await waitUntil(async () => expect(await listLiveSessions()).toEqual([]));
});

test("a timer cancelled before its start was sent never starts on the server", async () => {
  const { liveTimer, session, listLiveSessions } = await setUpTimer();
  const start = liveTimer.start(session);
  liveTimer.end(session.id);
  await start;

  expect(await listLiveSessions()).toEqual([]);
});

test("a refused start stops the timer and gives the reason", async () => {
  const { phone, liveTimer, session } = await setUpTimer();
  await endGoal(phone.alex, phone.goal);

  await expect(liveTimer.start(session)).rejects.toThrow("This goal has ended.");

  expect(liveTimer.getState().localSession).toBeNull();
});
