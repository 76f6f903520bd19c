import { readdir, writeFile } from "node:fs/promises";
import { join } from "node:path";

import { createApiClient } from "@bothways/test/server/apiClient";
import { uploadImage } from "@bothways/test/server/images";
import { createPairedCouple, signInUser } from "@bothways/test/server/scenarios";
import { afterAll, describe, expect, test } from "vitest";

import { PHONE_ORIGINS, startTestBackend } from "../testBackend";

const server = await startTestBackend();
const anonymous = createApiClient(server.url);
const fromFirstPhone = { headers: { Origin: PHONE_ORIGINS[0] } };
afterAll(server.close);

const listOriginsWithCode = async (code) => {
  const { body } = await server.callControl("GET", "/page-state");
  return body.phones
    .filter(({ inbox }) => inbox.some((item) => item.code === code))
    .map(({ origin }) => origin);
};

test("signs the demo couple in more often than the mail limit allows", async () => {
  for (let pressCount = 0; pressCount < 6; pressCount += 1) {
    const { body: urls } = await server.callControl("POST", "/demo-couple", { timezone: "UTC" });
    const token = new URL(urls[PHONE_ORIGINS[1]]).searchParams.get("token");
    const { user } = await anonymous.callRoute("verifySignIn", { body: { token } });
    expect(user.displayName).toBe("Sam");
  }
});

test("shows a sign-in mail to the phone that asked for it", async () => {
  const email = "robin@example.com";
  await anonymous.callRoute("requestSignInEmail", { ...fromFirstPhone, body: { email } });
  const [{ code }] = server.mailbox.listMails(email);
  expect(await listOriginsWithCode(code)).toEqual([PHONE_ORIGINS[0]]);
});

test("shows an invite to the other phone", async () => {
  const inviter = await signInUser(server);
  const { inviteCode } = await inviter.callRoute("createCouple", fromFirstPhone);
  expect(await listOriginsWithCode(inviteCode)).toEqual([PHONE_ORIGINS[1]]);
});

describe("a reset", () => {
  test("erases every account", async () => {
    const { id, email } = await signInUser(server);
    await server.callControl("DELETE", "/data");
    expect((await signInUser(server, { email })).id).not.toBe(id);
  });

  test("erases the uploads and no other file of the media directory", async () => {
    await uploadImage((await createPairedCouple(server)).alex);
    await writeFile(join(server.mediaDirectory, "notes.txt"), "");
    await server.callControl("DELETE", "/data");
    const entries = await readdir(server.mediaDirectory, { recursive: true, withFileTypes: true });
    expect(entries.filter((entry) => entry.isFile())).toMatchObject([{ name: "notes.txt" }]);
  });
});
