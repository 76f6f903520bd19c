import { expect, test } from "vitest";

import { signInUser } from "../../server/scenarios";
import { createDeployment } from "../deployment";
import { type NetworkFault, startFaultProxy } from "../faultProxy";
import { closeAfterTest, requestSignInMail } from "../scenarios";
import { expectStoredOnce, startCheckInLoad } from "./checkInLoad";

const SIGN_IN_MAILS_PER_HOUR = 5;

const startServerBehindProxy = async () => {
  const deployment = closeAfterTest(await createDeployment());
  const proxy = closeAfterTest(await startFaultProxy(deployment.mailbox.smtpUrl));
  return { deployment, proxy, server: await deployment.startServer({ SMTP_URL: proxy.url }) };
};

test.each<NetworkFault>(["reset", "blackHole"])(
  "SMTP fault %s answers 503 and does not use up the address's sign-in mails",
  async (fault) => {
    const { proxy, server } = await startServerBehindProxy();
    const email = "alex@example.com";

    proxy.setFault(fault);
    const responses = await Promise.all(
      Array.from({ length: SIGN_IN_MAILS_PER_HOUR }, () => requestSignInMail(server, email)),
    );
    proxy.clearFault();

    for (const response of responses)
      expect(response).toMatchObject({ status: 503, body: { error: { code: "mailUnavailable" } } });
    expect(await signInUser(server, { email })).toMatchObject({ token: expect.any(String) });
  },
);

test("sign-ins that wait for SMTP do not block check-ins", async () => {
  const { deployment, proxy, server } = await startServerBehindProxy();
  const load = await startCheckInLoad(deployment, server);

  proxy.setFault("blackHole");
  await Promise.all(
    Array.from({ length: 30 }, (_, index) => requestSignInMail(server, `${index}@example.com`)),
  );

  await expectStoredOnce(deployment, await load.stop());
  expect([...load.failures]).toEqual([]);
});
