import { createApiClient } from "@bothways/test/server/apiClient";
import { waitForDueJobs } from "@bothways/test/server/jobs";
import { createSampleRecords, SAMPLE_TEXT } from "@bothways/test/server/sampleRequests";
import { createPairedCouple } from "@bothways/test/server/scenarios";
import { startTestServer } from "@bothways/test/server/testServer";
import { getLinkToken } from "@bothways/test/standIns/mailbox";
import { afterAll, expect, test, vi } from "vitest";

import { createLogger } from "../lib/logger";

const logLines = [];
const server = await startTestServer({
  logger: createLogger("trace", { write: (line) => logLines.push(line) }),
  pushSender: { sendNotice: (delivery) => Promise.reject(new Error(JSON.stringify(delivery))) },
});
afterAll(server.close);

// A journey in which the push service, the mail server, the database and the JSON parser each fail
// with an error that quotes private data.
const { alex, sam, couple } = await createPairedCouple(server);
const { checkIn } = await createSampleRecords(alex, sam);
const [mail] = server.mailbox.listMails(alex.email);
for (const url of [mail.link, couple.inviteUrl, checkIn.photoUrl, `${server.url}/${alex.email}`]) {
  await fetch(url, { headers: { Referer: mail.link } });
}
vi.spyOn(server.context.mailer, "sendMail").mockRejectedValue(new Error(`550 ${alex.email}`));
await createApiClient(server.url).sendRequest("requestSignInEmail", {
  body: { email: alex.email },
});
await server.context.database.query("ALTER TABLE check_ins ADD CHECK (note IS NULL) NOT VALID");
await alex.sendRequest("updateCheckIn", { params: checkIn, body: { note: `${SAMPLE_TEXT}!` } });
await fetch(`${server.url}/check-ins`, {
  method: "POST",
  headers: { "Content-Type": "application/json" },
  body: SAMPLE_TEXT,
});
await waitForDueJobs(server.context);

test.each([
  [
    "a request, by its route's template",
    { route: "/media/:key/:variant", status: 200, requestId: expect.any(String) },
  ],
  ["a push failure", { job: "sendNotice", attempt: 1 }],
  ["a mail failure", { err: expect.objectContaining({ code: "mailUnavailable" }) }],
  [
    "a database failure",
    { err: expect.objectContaining({ cause: expect.objectContaining({ code: "23514" }) }) },
  ],
])("the log records %s", (_name, expectedFields) => {
  expect(logLines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining(expectedFields),
  );
});

test.each([
  ["session token", alex.token],
  ["link token", getLinkToken(mail.link)],
  ["push token", sam.pushToken],
  ["sign-in code", `"${mail.code}`],
  ["invite code", couple.inviteCode],
  ["URL signature", new URL(checkIn.photoUrl).searchParams.get("signature")],
  ["e-mail address", alex.email],
  ["IP address", "127.0.0.1"],
  ["note or gift", SAMPLE_TEXT],
])("the log holds no %s", (_name, value) => {
  expect(logLines.filter((line) => line.includes(value))).toEqual([]);
});
