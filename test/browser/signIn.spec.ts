import { expect } from "@playwright/test";

import { createCoupleWithGoal, signInUser } from "../server/scenarios";
import { test } from "./support/fixtures";
import { pickPhoto } from "./support/images";
import { getButton, getCard, getDialog, getHeading, getText } from "./support/locators";
import { fillField, openSetting, tapButton } from "./support/phone";
import { requestSignInMail, signInByCode } from "./support/signIn";
import { readStorage } from "./support/storage";

test("a sign-in link works after a mail scanner has loaded it", async ({ server, openPhone }) => {
  const page = await openPhone();
  const { link } = await requestSignInMail(page, server);
  const scannerPage = await openPhone({ url: link });
  await expect(getHeading(scannerPage, "Sign in to Bothways")).toBeVisible();

  await page.goto(link);
  await page.getByRole("link", { name: "Continue in this browser" }).click();

  await expect(getHeading(page, "What's your name?")).toBeVisible();
  await expect(page).toHaveURL(server.url);
});

test("a used sign-in link says so and leads back to Welcome", async ({ server, openPhone }) => {
  const { email } = await signInUser(server);
  const [mail] = await server.mailbox.listMails(email);
  const page = await openPhone({ url: mail?.link });

  await page.getByRole("link", { name: "Continue in this browser" }).click();

  await expect(getText(page, "That link has been used or has run out")).toBeVisible();
  await tapButton(page, "Back to sign-in");
  await expect(getHeading(page, "Bothways")).toBeVisible();
});

test("an invalid address gets an error and stays in its field", async ({ openPhone }) => {
  const page = await openPhone();

  await fillField(page, "E-mail", "alex@example");
  await tapButton(page, "Send me a sign-in link");

  await expect(page.getByRole("alert")).toHaveText("Enter an e-mail address like you@example.com.");
  await expect(page.getByLabel("E-mail")).toHaveValue("alex@example");
});

test("the right code works after a wrong one", async ({ server, openPhone }) => {
  const page = await openPhone();
  const { code } = await requestSignInMail(page, server);

  await fillField(page, "Sign-in code", code === "000000" ? "111111" : "000000");
  await expect(page.getByRole("alert")).toContainText("That code is wrong or has run out");
  await fillField(page, "Sign-in code", code);

  await expect(getHeading(page, "What's your name?")).toBeVisible();
});

test("a session that the server has ended returns to Welcome", async ({ server, openPhone }) => {
  const { alex } = await createCoupleWithGoal(server);
  await alex.callRoute("signOut");

  const page = await openPhone({ user: alex });

  await expect(getButton(page, "Send me a sign-in link")).toBeVisible();
});

test("signing out ends the session and deletes the cache, draft and photo", async ({
  server,
  openPhone,
}) => {
  const { alex } = await createCoupleWithGoal(server, { title: "Learn Welsh" });
  const page = await openPhone({ user: alex });
  await tapButton(page, "Check in");
  await pickPhoto(page);
  await tapButton(page, "Close");
  await expect.poll(() => readStorage(page)).toContain("Learn Welsh");

  await openSetting(page, "Sign out");
  await tapButton(getDialog(page, "Sign out?"), "Sign out");

  await expect(getHeading(page, "Bothways")).toBeVisible();
  await expect.poll(async () => (await alex.sendRequest("getHome")).status).toBe(401);
  await expect.poll(() => readStorage(page)).not.toContain(alex.token);
  const storage = await readStorage(page);
  expect(storage).not.toContain("Learn Welsh");
  expect(storage).not.toContain(".jpeg");
  expect(storage).not.toContain(alex.id);
});

test("a sign-in link opened while signed in has no effect after signing out", async ({
  server,
  openPhone,
}) => {
  const { alex } = await createCoupleWithGoal(server);
  const [mail] = await server.mailbox.listMails(alex.email);
  const page = await openPhone({ user: alex, url: mail?.link });
  await page.getByRole("link", { name: "Continue in this browser" }).click();

  await openSetting(page, "Sign out");
  await tapButton(getDialog(page, "Sign out?"), "Sign out");
  await signInByCode(page, server, alex.email);

  await expect(getCard(page, "Your goal")).toBeVisible();
});

test("a code pasted after typed digits replaces them", async ({ server, openPhone }) => {
  const page = await openPhone();
  const { code } = await requestSignInMail(page, server);
  await fillField(page, "Sign-in code", "12");

  await page.keyboard.insertText(code);

  await expect(getHeading(page, "What's your name?")).toBeVisible();
});
