import { expect } from "@playwright/test";

import { createCheckIn, createCheckIns, createCoupleWithGoal } from "../server/scenarios";
import { test } from "./support/fixtures";
import { getButton, getCard, getDialog, getHeading, getImage, getText } from "./support/locators";
import { fillField, openTab, selectOption, tapButton, tapRow } from "./support/phone";

test("the check-in that reaches the target meets the week on both phones and sends a notice", async ({
  server,
  openPhone,
}) => {
  const { alex, sam, goal } = await createCoupleWithGoal(server);
  await createCheckIns(alex, goal, 2);
  expect(await server.listNotices(sam.pushToken)).toHaveLength(2);
  const alexPage = await openPhone({ user: alex });
  // Without a preset push token, the phone has to register one of its own.
  const samPage = await openPhone({ user: { id: sam.id, token: sam.token } });
  const getPushToken = async () => (await sam.callRoute("getHome")).me.pushToken ?? "";
  await expect.poll(getPushToken).not.toBe(sam.pushToken);

  await tapButton(alexPage, "Check in");
  await tapButton(alexPage, "Check in and tell Sam");

  for (const card of [getCard(alexPage, "Your goal"), getCard(samPage, "Alex's goal")]) {
    await expect(getImage(card, "3 of 3 this week")).toHaveText("3/3");
    await expect(card).toContainText("Week met");
  }
  expect(await server.listNotices(await getPushToken())).toMatchObject([
    { title: "Alex checked in", body: "Read · 3 of 3, week met!" },
  ]);
});

test("a met week stays met on both phones after a check-in is deleted", async ({
  server,
  openPhone,
}) => {
  const { alex, sam, goal } = await createCoupleWithGoal(server);
  await createCheckIns(alex, goal, 2);
  await createCheckIn(alex, goal, { note: "Tapped by mistake" });
  const alexPage = await openPhone({ user: alex });
  const samPage = await openPhone({ user: sam });

  await openTab(alexPage, "History");
  await tapRow(alexPage, "Tapped by mistake");
  await tapButton(alexPage, "Delete check-in");
  await tapButton(getDialog(alexPage, "Delete this check-in?"), "Delete");

  await expect(getHeading(alexPage, "History")).toBeVisible();
  await expect(getText(alexPage, "Tapped by mistake")).toBeHidden();
  await openTab(alexPage, "Us");
  for (const card of [getCard(alexPage, "Your goal"), getCard(samPage, "Alex's goal")]) {
    await expect(getImage(card, "2 of 3 this week")).toBeVisible();
    await expect(card).toContainText("Week met");
  }
});

test("a check-in can be backdated by 24 hours and no further", async ({ server, openPhone }) => {
  const { alex } = await createCoupleWithGoal(server);
  const page = await openPhone({ user: alex });
  await tapButton(page, "Check in");
  await selectOption(page, "Yesterday");

  await fillField(page, "Time", "11:00");
  await tapButton(page, "Check in and tell Sam");
  await expect(page.getByRole("alert")).toHaveText("A check-in can go back 24 hours at most.");

  await fillField(page, "Time", "13:00");
  await tapButton(page, "Check in and tell Sam");
  await expect(getImage(page, "Done on Tuesday")).toBeVisible();
});

test("a note over the limit is flagged, and kept when the sheet is closed", async ({
  server,
  openPhone,
}) => {
  const { alex } = await createCoupleWithGoal(server);
  const page = await openPhone({ user: alex });
  await tapButton(page, "Check in");

  await fillField(page, "Note", "n".repeat(281));
  await tapButton(page, "Close");
  await tapButton(page, "Check in");

  await expect(page.getByLabel("Note")).toHaveValue("n".repeat(281));
  await expect(page.getByRole("alert")).toHaveText("Keep it to 280 characters or fewer.");
  await expect(getButton(page, "Check in and tell Sam")).toBeDisabled();
});
