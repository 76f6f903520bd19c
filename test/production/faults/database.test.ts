import { describe, expect, test } from "vitest";

import { createCheckIn } from "../../server/scenarios";
import { createDeployment } from "../deployment";
import { type NetworkFault, startFaultProxy } from "../faultProxy";
import { closeAfterTest, createGrantedCouple, recordEvents, waitForEmptyQueue } from "../scenarios";
import { expectStoredOnce, startCheckInLoad } from "./checkInLoad";

const startServerBehindProxy = async () => {
  const deployment = closeAfterTest(await createDeployment({ DATABASE_POOL_SIZE: "5" }));
  const proxy = closeAfterTest(await startFaultProxy(deployment.database.url));
  const server = await deployment.startServer({ DATABASE_URL: proxy.url });
  const getHealthStatus = async () => (await fetch(`${server.url}/health`)).status;

  /** Holds `fault` until both requests and the LISTEN connection have failed. */
  const runOutage = async (fault: NetworkFault) => {
    proxy.setFault(fault);
    expect(await getHealthStatus()).toBe(503);
    await server.waitForOutput("LISTEN connection failed");
    proxy.clearFault();
    await expect.poll(getHealthStatus).toBe(200);
  };

  return { deployment, server, runOutage };
};

describe.each<NetworkFault>(["reset", "stall", "blackHole"])("database fault: %s", (fault) => {
  test("writers get 503, and each acknowledged check-in is stored once and its jobs run", async () => {
    const { deployment, server, runOutage } = await startServerBehindProxy();
    const load = await startCheckInLoad(deployment, server);
    await load.waitForProgress();

    await runOutage(fault);
    await load.waitForProgress();

    await expectStoredOnce(deployment, await load.stop());
    expect([...load.failures]).toEqual(["503 serviceUnavailable"]);
    await waitForEmptyQueue(deployment);
    expect(await server.stop()).toBe(0);
  });

  test("an open event stream is told to refetch, and then receives updates again", async () => {
    const { deployment, server, runOutage } = await startServerBehindProxy();
    const { alex, sam, goal } = await createGrantedCouple(deployment, server);
    await waitForEmptyQueue(deployment);
    const events = await recordEvents(server, sam);

    await runOutage(fault);
    await expect.poll(() => events.text).toContain("messages");
    events.text = "";
    await createCheckIn(alex, goal);

    await expect.poll(() => events.text).toContain("checkIns");
  });
});
