import { randomUUID } from "node:crypto";

import { selectOption, openTab, tapButton } from "../support/phone";
import { LONGEST_NAMES, LONGEST_TITLE, type ScreenScenario } from "./scenario";

export const visitFirstRunScreens: ScreenScenario = async ({
  server,
  openPhone,
  inspectScreen,
}) => {
  const email = `${randomUUID()}@example.com`;
  const page = await openPhone();
  await tapButton(page, "Send me a sign-in link");
  await inspectScreen(page, "welcome", "Enter an e-mail address");

  await page.getByLabel("E-mail").fill(email);
  await tapButton(page, "Send me a sign-in link");
  await inspectScreen(page, "check-mail", "Check your mail");

  const [mail] = await server.mailbox.listMails(email);
  await page.getByLabel("Sign-in code").fill(mail.code);
  await page.getByLabel("Your name").fill(LONGEST_NAMES[0]);
  await inspectScreen(page, "name", "What's your name?");

  await tapButton(page, "Continue");
  await inspectScreen(page, "couple-setup", "It takes two");

  await tapButton(page, "I have a code");
  await page.getByLabel("Invite code").fill("OOOOOO");
  await inspectScreen(page, "enter-code", "We don't know that code");

  await tapButton(page, "Back");
  await tapButton(page, "Invite my partner");
  await inspectScreen(page, "invite", "Your invite code");

  await tapButton(page, "Continue");
  await inspectScreen(page, "paywall", "Subscribe");

  await tapButton(page, "Subscribe");
  await page.getByLabel("Goal", { exact: true }).fill(LONGEST_TITLE);
  await tapButton(page, "Choose an emoji");
  await selectOption(page, /A later week/);
  await inspectScreen(page, "goal-setup", "In the week of");

  await tapButton(page, /Next: wrap a gift/);
  await inspectScreen(page, "wrap-gift", "Breakfast in bed");

  await tapButton(page, "Later");
  await inspectScreen(page, "us-alone", "Starts once its gift is wrapped");

  await openTab(page, "History");
  await inspectScreen(page, "history-empty", "Check-ins will gather here");

  await openTab(page, "Recaps");
  await inspectScreen(page, "recaps-empty", "A recap arrives each Monday");

  await page.route("**/story", (route) => route.abort());
  await tapButton(page, "Our story");
  await inspectScreen(page, "failed", "This needs a connection");

  await page.route("**/story", () => {});
  await tapButton(page, "Try again");
  await inspectScreen(page, "loading", "Everything you've made time for");
};
