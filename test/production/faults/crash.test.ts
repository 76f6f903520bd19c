import { expect, test } from "vitest";

import { createDeployment } from "../deployment";
import { closeAfterTest, waitForEmptyQueue } from "../scenarios";
import { expectStoredOnce, startCheckInLoad } from "./checkInLoad";
import { startPushService } from "./pushService";

const KILL_COUNT = 5;

test("kill -9 during writes leaves each acknowledged check-in stored once, with one notice", async () => {
  const deployment = closeAfterTest(await createDeployment({ PROCESS_ROLE: "api" }));
  const pushService = closeAfterTest(await startPushService());
  await pushService.startWorker(deployment);
  let server = await deployment.startServer();
  const load = await startCheckInLoad(deployment, server);

  for (let count = 0; count < KILL_COUNT; count += 1) {
    await load.waitForProgress();
    await server.stop("SIGKILL");
    server = await deployment.startServer({ PORT: server.port });
  }
  const acknowledgedIds = await load.stop();

  expect([...load.failures]).toEqual(["no response"]);
  await expectStoredOnce(deployment, acknowledgedIds);
  await waitForEmptyQueue(deployment);
  expect(pushService.deliveryIds).toHaveLength(acknowledgedIds.length);
});
