import { expect } from "@playwright/test";

import { createCoupleWithGoal, createGoal, wrapGift } from "../server/scenarios";
import { test } from "./support/fixtures";
import { getButton, getCard, getDialog, getHeading, getImage, getText } from "./support/locators";
import { openTab, selectOption, tapButton } from "./support/phone";

test("a changed target applies from the next week", async ({ server, openPhone }) => {
  const { alex } = await createCoupleWithGoal(server);
  const page = await openPhone({ user: alex });
  await tapButton(page, "Edit Read");
  await expect(getText(page, "A new target applies from Monday 18 January.")).toBeVisible();

  await selectOption(page, "5");
  await tapButton(page, "Save");

  await expect(getImage(page, "0 of 3 this week")).toBeVisible();
  await server.setTime("2027-01-18T00:01:00Z");
  await expect(getImage(page, "0 of 5 this week")).toBeVisible();
});

test("ending a goal keeps its gift wrapped for the next one", async ({ server, openPhone }) => {
  const { alex } = await createCoupleWithGoal(server);
  const page = await openPhone({ user: alex });
  await tapButton(page, "Edit Read");

  await tapButton(page, "End goal");
  await tapButton(getDialog(page, "End “Read”?"), "End goal");

  await expect(getText(page, "A gift is wrapped for your next goal.")).toBeVisible();
});

test("going back after ending the goal from the next goal's form returns to Us", async ({
  server,
  openPhone,
}) => {
  const { alex } = await createCoupleWithGoal(server);
  const page = await openPhone({ user: alex });
  await tapButton(page, "Edit Read");
  await tapButton(page, "Plan my next goal");
  await tapButton(page, "End my current goal instead");
  await tapButton(getDialog(page, "End “Read”?"), "End goal");
  await expect(page.getByRole("radiogroup", { name: "Start" })).toBeVisible();

  await tapButton(page, "Back");

  await expect(getHeading(page, "Us")).toBeVisible();
});

test("a goal with no met week ends kindly, and Try again keeps its gift", async ({
  server,
  openPhone,
}) => {
  const { alex } = await createCoupleWithGoal(server, { lengthWeeks: 1 });
  await wrapGift(alex);
  await server.setTime("2027-01-19T09:00:00Z");
  const page = await openPhone({ user: alex });
  await expect(getText(page, "This one didn't fit, and that's all right.")).toBeVisible();

  await tapButton(page, "Try again");
  await selectOption(page, /^Today/);
  await tapButton(page, "Set my goal");

  await expect(getCard(page, "Your goal")).toContainText("Sam's gift opens 25 January");
});

test("a rest week shows on the card, and beside its result in Recaps", async ({
  server,
  openPhone,
}) => {
  const { alex } = await createCoupleWithGoal(server);
  const page = await openPhone({ user: alex });
  await tapButton(page, "Edit Read");

  await page.getByRole("switch", { name: "Rest 11–17 January" }).click();
  await tapButton(page, "Back");

  await expect(getCard(page, "Your goal")).toContainText("Rest week");
  await server.setTime("2027-01-18T00:01:00Z");
  await openTab(page, "Recaps");
  await expect(getButton(page, /11–17 January/)).toContainText(/Rest.*Missed/);
});

test("a check-in for Sunday, made on Monday, completes a goal that had no met week", async ({
  server,
  openPhone,
}) => {
  const { alex } = await createCoupleWithGoal(server, { weeklyTarget: 1, lengthWeeks: 1 });
  await server.setTime("2027-01-18T09:00:00Z");
  const page = await openPhone({ user: alex });

  await tapButton(page, "Add a check-in for yesterday");
  await tapButton(page, "Check in and tell Sam");

  await expect(getHeading(page, "Sam wrapped this for you")).toBeVisible();
});

test("a goal's last Sunday can still be added once the next goal has started", async ({
  server,
  openPhone,
}) => {
  const { alex } = await createCoupleWithGoal(server, { weeklyTarget: 1, lengthWeeks: 1 });
  await createGoal(alex, { title: "Swim" });
  await server.setTime("2027-01-18T09:00:00Z");
  const page = await openPhone({ user: alex });

  await tapButton(page, "Add a check-in for yesterday");
  await tapButton(page, "Check in and tell Sam");

  await expect(getHeading(page, "Sam wrapped this for you")).toBeVisible();
});
