import { expect, test } from "vitest";

import { createCheckIn } from "../../server/scenarios";
import { createDeployment } from "../deployment";
import { type NetworkFault, startFaultProxy } from "../faultProxy";
import {
  closeAfterTest,
  createGrantedCouple,
  queryDatabase,
  recordEvents,
  waitForEmptyQueue,
} from "../scenarios";
import { startCheckInLoad } from "./checkInLoad";
import { startPushService } from "./pushService";

const NOTICE_JOBS_SQL = "SELECT id FROM graphile_worker.jobs WHERE task_identifier = 'sendNotice'";

const startApiAndPushService = async () => {
  const deployment = closeAfterTest(await createDeployment({ DATABASE_POOL_SIZE: "5" }));
  const server = await deployment.startServer({ PROCESS_ROLE: "api" });
  return { deployment, server, pushService: closeAfterTest(await startPushService()) };
};

/** Returns once a worker is waiting for the push service's response to one check-in notice. */
const startUnansweredDelivery = async () => {
  const { deployment, server, pushService } = await startApiAndPushService();
  const worker = await pushService.startWorker(deployment);
  const couple = await createGrantedCouple(deployment, server);
  pushService.isHoldingResponses = true;
  await createCheckIn(couple.alex, couple.goal);
  await expect.poll(() => pushService.deliveryIds).toHaveLength(1);
  return { deployment, server, pushService, worker, couple };
};

test.each<NetworkFault>(["reset", "blackHole"])(
  "push fault %s fails no write, and each notice is delivered once afterwards",
  async (fault) => {
    const { deployment, server, pushService } = await startApiAndPushService();
    const proxy = closeAfterTest(await startFaultProxy(pushService.url));
    const worker = await pushService.startWorker(deployment, { PUSH_URL: proxy.url });

    proxy.setFault(fault);
    const load = await startCheckInLoad(deployment, server);
    await load.waitForProgress();
    const acknowledgedIds = await load.stop();
    await worker.waitForOutput("job failed");
    proxy.clearFault();
    await waitForEmptyQueue(deployment);

    expect([...load.failures]).toEqual([]);
    expect(pushService.deliveryIds).toHaveLength(acknowledgedIds.length);
  },
);

test("live updates continue while every notice worker waits for the push service", async () => {
  const { server, pushService, couple } = await startUnansweredDelivery();
  await Promise.all(Array.from({ length: 20 }, () => createCheckIn(couple.alex, couple.goal)));
  await expect.poll(() => pushService.deliveryIds).toHaveLength(8);
  const events = await recordEvents(server, couple.sam);

  await couple.alex.callRoute("updateMe", { body: { displayName: "Alexandra" } });

  await expect.poll(() => events.text).toContain("couple");
  expect(pushService.deliveryIds).toHaveLength(8);
});

test("another worker takes over a killed worker's notice, under the same delivery id", async () => {
  const { deployment, pushService, worker } = await startUnansweredDelivery();
  const [deliveryId] = pushService.deliveryIds;

  await worker.stop("SIGKILL");
  pushService.releaseResponses();
  await pushService.startWorker(deployment);
  await waitForEmptyQueue(deployment);

  expect(pushService.deliveryIds).toEqual([deliveryId, deliveryId]);
});

test("SIGTERM lets a job in progress finish", async () => {
  const { deployment, pushService, worker } = await startUnansweredDelivery();

  const exitCode = worker.stop();
  await worker.waitForOutput("shutdown started");
  pushService.releaseResponses();

  expect(await exitCode).toBe(0);
  expect(await queryDatabase(deployment, NOTICE_JOBS_SQL)).toEqual([]);
});
