import { randomUUID } from "node:crypto";

import { expect, type Page } from "@playwright/test";

import type { DevServer } from "./devServer";
import { getHeading } from "./locators";
import { fillField, tapButton } from "./phone";

/** Asks for a sign-in mail from Welcome, by default for a new address, and returns that mail. */
export const requestSignInMail = async (
  page: Page,
  server: DevServer,
  email = `${randomUUID()}@example.com`,
) => {
  await fillField(page, "E-mail", email);
  await tapButton(page, "Send me a sign-in link");
  await expect(getHeading(page, "Check your mail")).toBeVisible();
  const [mail] = await server.mailbox.listMails(email);
  if (!mail) throw new Error(`No mail was sent to ${email}`);
  return mail;
};

export const signInByCode = async (page: Page, server: DevServer, email?: string) => {
  const { code } = await requestSignInMail(page, server, email);
  await fillField(page, "Sign-in code", code);
};

export const submitName = async (page: Page, name: string) => {
  await fillField(page, "Your name", name);
  await tapButton(page, "Continue");
};
