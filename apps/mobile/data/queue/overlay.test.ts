import { MAX_PENDING_CHECK_IN_IDS } from "@bothways/core/contract/home";
import {
  createReplyGate,
  dropReply,
  dropRequest,
  forwardRequest,
} from "@bothways/test/offline/network";
import {
  drainQueue,
  recordWeekCounts,
  setUpPhone,
  subscribeToApp,
} from "@bothways/test/offline/setUpPhone";
import { createCheckIn } from "@bothways/test/server/scenarios";
import { setUpTestServer } from "@bothways/test/server/setUpTestServer";
import fc from "fast-check";
import { expect, test } from "vitest";

const server = await setUpTestServer();

test("queued check-ins meet the week at once, on their own day", async () => {
  const phone = await setUpPhone(server);
  phone.network.disconnect();
  await Promise.all([phone.enqueueCheckIn(), phone.enqueueCheckIn(), phone.enqueueCheckIn()]);

  expect(phone.app.getWeek()).toMatchObject({
    count: 3,
    status: "met",
    dayCounts: [0, 0, 3, 0, 0, 0, 0],
  });
});

test("a refused check-in stops counting", async () => {
  const phone = await setUpPhone(server);
  const counts = recordWeekCounts(phone.app);
  await phone.enqueueCheckIn({ at: new Date("2027-01-14T12:00:00Z") });
  await drainQueue(phone.app);

  expect(counts).toEqual([0, 1, 0]);
});

test("a home reply from before a check-in was stored does not lower the count", async () => {
  const phone = await setUpPhone(server);
  const counts = recordWeekCounts(phone.app);
  phone.network.disconnect();
  await phone.enqueueCheckIn();
  const gate = createReplyGate();
  phone.network.injectFaults("GET /home", gate.holdReply);
  const refresh = phone.app.cache.refreshAndWait([]);
  await gate.serverReplied;

  phone.network.reconnect();
  await drainQueue(phone.app);
  gate.release();
  await refresh;

  expect(counts).toEqual([0, 1]);
});

test("a check-in counts once when a home request made before Save is answered after it", async () => {
  const phone = await setUpPhone(server);
  const counts = recordWeekCounts(phone.app);
  const gate = createReplyGate();
  phone.network.injectFaults("POST /check-ins", gate.holdReply);
  phone.network.injectFaults("GET /home", async (forward) => {
    await phone.enqueueCheckIn();
    await gate.serverReplied;
    return forward();
  });

  await phone.app.cache.refreshAndWait([]);

  expect(counts).toEqual([0, 1]);
});

test("a stored check-in counts once when more are queued than one home request can name", async () => {
  const phone = await setUpPhone(server);
  phone.app.queue.stop();
  for (let index = 0; index < MAX_PENDING_CHECK_IN_IDS; index += 1) await phone.enqueueCheckIn();
  const { id, at } = await phone.enqueueCheckIn();
  await createCheckIn(phone.alex, phone.goal, { id, at });

  await phone.app.cache.refresh();

  expect(phone.app.getWeek().count).toBe(MAX_PENDING_CHECK_IN_IDS + 1);
});

const ACTIONS = {
  saveCheckIn: (phone) => phone.enqueueCheckIn(),
  savePhotoCheckIn: (phone) => phone.enqueuePhotoCheckIn(),
  startRefetch: (phone) => void phone.app.cache.refresh(),
  completeRefetch: (phone) => phone.app.cache.refresh(),
  resumeQueue: (phone) => phone.app.queue.resume(),
};

test("Us and History show each check-in exactly once at every moment", { timeout: 120_000 }, () => {
  const actionNames = fc.array(fc.constantFrom(...Object.keys(ACTIONS)), { minLength: 8 });
  const faults = fc.array(fc.constantFrom(forwardRequest, dropRequest, dropReply));

  const property = fc.asyncProperty(actionNames, faults, async (names, requestFaults) => {
    const phone = await setUpPhone(server);
    const { app, network } = phone;
    network.injectFaults("POST /check-ins", ...requestFaults);
    network.injectFaults("PATCH /check-ins", ...requestFaults);
    const savedIds = new Set();
    const snapshots = [];
    subscribeToApp(app, () => {
      for (const { id } of app.queue.getState()) savedIds.add(id);
      snapshots.push({
        saved: savedIds.size,
        us: app.getWeek().count,
        history: app.listHistory().length,
      });
    });

    for (const name of names) await ACTIONS[name](phone);
    await drainQueue(app);
    await app.cache.refreshAndWait(["checkIns"]);

    expect(snapshots.filter(({ saved, us, history }) => us !== saved || history !== saved)).toEqual(
      [],
    );
  });
  return fc.assert(property, { seed: 1, numRuns: 8 });
});
