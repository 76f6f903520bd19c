import { expect } from "@playwright/test";

import {
  buyMembership,
  createGoal,
  createPairedCouple,
  signInUser,
  wrapGift,
} from "../server/scenarios";
import { test } from "./support/fixtures";
import { getButton, getCard, getImage, getText } from "./support/locators";
import { fillField, openSetting, openTab, tapButton } from "./support/phone";
import { requestSignInMail, submitName } from "./support/signIn";

test("two people pair by code, see each other on Us, and use the code up", async ({
  server,
  openPhone,
}) => {
  const alex = await signInUser(server, { displayName: "Alex" });
  const sam = await signInUser(server, { displayName: "Sam" });
  const alexPage = await openPhone({ user: alex });
  const samPage = await openPhone({ user: sam });

  await tapButton(alexPage, "Invite my partner");
  const code = await alexPage.getByTestId("invite-code").innerText();
  await tapButton(samPage, "I have a code");
  await fillField(samPage, "Invite code", code.toLowerCase());
  await tapButton(alexPage, "Subscribe");
  await tapButton(alexPage, "Later");
  await tapButton(samPage, "Later");

  await expect(getImage(alexPage, "Sam")).toBeVisible();
  await expect(getImage(samPage, "Alex")).toBeVisible();
  const thirdUser = await signInUser(server);
  const { body } = await thirdUser.sendRequest("joinCouple", { body: { code } });
  expect(body.error.code).toBe("coupleFull");
});

test("an unknown, expired, full or own code each gets its own message", async ({
  server,
  openPhone,
}) => {
  const expiredCouple = await (await signInUser(server)).callRoute("createCouple");
  await server.setTime("2027-01-21T12:00:00Z");
  const { couple: fullCouple } = await createPairedCouple(server);
  const user = await signInUser(server);
  const ownCouple = await user.callRoute("createCouple");
  const page = await openPhone({ user });
  await tapButton(page, "Enter their code instead");

  for (const { code, message } of [
    { code: "ZZZZZZ", message: "We don't know that code" },
    { code: expiredCouple.inviteCode, message: "That code has run out" },
    { code: fullCouple.inviteCode, message: "That couple already has two people" },
    { code: ownCouple.inviteCode, message: "That's your own code" },
  ]) {
    await fillField(page, "Invite code", code);
    await expect(page.getByRole("alert")).toContainText(message);
  }
});

test("an expired invite code can be replaced", async ({ server, openPhone }) => {
  const user = await signInUser(server);
  const { inviteCode } = await user.callRoute("createCouple");
  await server.setTime("2027-01-21T12:00:00Z");
  const page = await openPhone({ user });

  await tapButton(page, "Get a new code");

  await expect(getText(page, "Your partner can join with it until 28 January")).toBeVisible();
  await expect(page.getByTestId("invite-code")).not.toHaveText(inviteCode);
});

test("an invite link's code survives signing in by link", async ({ server, openPhone }) => {
  const alex = await signInUser(server);
  const { inviteCode, inviteUrl } = await alex.callRoute("createCouple");
  const page = await openPhone({ url: inviteUrl });
  const continueLink = page.getByRole("link", { name: "Continue in this browser" });
  await continueLink.click();

  const { link } = await requestSignInMail(page, server);
  await page.goto(link);
  await continueLink.click();
  await submitName(page, "Sam");

  await expect(page.getByLabel("Invite code")).toHaveValue(inviteCode);
  await tapButton(page, "Join");
  await expect(getText(page, "Waiting for your partner's membership")).toBeVisible();
});

test("someone who set up alone can enter a code, and their goal and gift come along", async ({
  server,
  openPhone,
}) => {
  const alex = await signInUser(server, { displayName: "Alex" });
  await alex.callRoute("createCouple");
  await buyMembership(alex);
  await createGoal(alex);
  await wrapGift(alex);
  const sam = await signInUser(server, { displayName: "Sam" });
  const { inviteCode } = await sam.callRoute("createCouple");
  const page = await openPhone({ user: alex });

  await openSetting(page, "Enter a partner's code");
  await fillField(page, "Invite code", inviteCode);
  await openTab(page, "Us");

  await expect(getCard(page, "Your next goal")).toContainText("Waiting for Sam's gift");
  await expect(getButton(page, "Your gift is wrapped and waiting")).toBeVisible();
});
