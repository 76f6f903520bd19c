import { afterAll, describe, expect, onTestFinished, test } from "vitest";

import { createTemporaryDatabase } from "../../server/database";
import { signInUser } from "../../server/scenarios";
import { createDeployment } from "../deployment";
import { startFaultProxy } from "../faultProxy";
import { closeAfterTest, recordEvents, requestSignInMail } from "../scenarios";
import { findFreePort, PROJECT_ROOT } from "../serverProcess";

const deployment = await createDeployment();
afterAll(deployment.close);

describe("the server refuses to start", () => {
  test("with invalid settings, and names each of them", async () => {
    await expect(deployment.startServer({ SECRET_KEY: "secret", SMTP_URL: "" })).rejects.toThrow(
      /SECRET_KEY must be .*\n {2}SMTP_URL must be/,
    );
  });

  test("on a database that is not migrated", async () => {
    const emptyDatabase = await createTemporaryDatabase();
    onTestFinished(emptyDatabase.drop);

    await expect(deployment.startServer({ DATABASE_URL: emptyDatabase.url })).rejects.toThrow(
      "Run: npm run migrate",
    );
  });

  test("when the database is unreachable", async () => {
    const DATABASE_URL = `postgres://127.0.0.1:${await findFreePort()}/bothways`;

    await expect(deployment.startServer({ DATABASE_URL })).rejects.toThrow(
      "Cannot connect to DATABASE_URL: connect ECONNREFUSED",
    );
  });

  test("when its port is taken", async () => {
    const PORT = new URL(deployment.mailbox.smtpUrl).port;

    await expect(deployment.startServer({ PORT })).rejects.toThrow(
      "Cannot listen on HOST and PORT: listen EADDRINUSE",
    );
  });
});

describe("SIGTERM", () => {
  test("lets a request in progress finish", async () => {
    const smtpProxy = closeAfterTest(await startFaultProxy(deployment.mailbox.smtpUrl));
    const server = await deployment.startServer({ SMTP_URL: smtpProxy.url });
    smtpProxy.setFault("stall");
    const response = requestSignInMail(server);
    await smtpProxy.waitForConnection();

    const exitCode = server.stop();
    await server.waitForOutput("shutdown started");
    smtpProxy.clearFault();

    expect((await response).status).toBe(202);
    expect(await exitCode).toBe(0);
  });

  test("ends open event streams", async () => {
    const server = await deployment.startServer();
    const events = await recordEvents(server, await signInUser(server));

    expect(await server.stop()).toBe(0);
    await expect.poll(() => events.isOpen).toBe(false);
  });

  test("reaches the server through `npm start`", async () => {
    const npm = await deployment.startServer({ npm_config_update_notifier: "false" }, [
      "npm",
      "start",
      `--prefix=${PROJECT_ROOT}`,
    ]);

    await npm.stop();

    expect(await npm.readOutput()).toContain("shutdown complete");
  });
});
