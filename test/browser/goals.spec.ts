import { expect } from "@playwright/test";

import {
  createActiveGoal,
  createCheckIn,
  createCoupleWithGoal,
  wrapGift,
} from "../server/scenarios";
import { test } from "./support/fixtures";
import { getButton, getCard, getDialog, getHeading, getImage, getText } from "./support/locators";
import { openTab, selectOption, tapButton, tapRow } from "./support/phone";

test("joining the partner's goal makes a linked goal with its own target and progress", async ({
  server,
  openPhone,
}) => {
  const { alex, sam, goal } = await createCoupleWithGoal(server);
  await createCheckIn(alex, goal);
  await wrapGift(alex);
  const page = await openPhone({ user: sam });

  await tapButton(page, "Join this goal");
  await selectOption(page, "2");
  await selectOption(page, /^Today/);
  await tapButton(page, "Join goal");

  await expect(getCard(page, "Your goal")).toContainText(/Read.*shared goal/);
  await expect(getImage(getCard(page, "Your goal"), "0 of 2 this week")).toBeVisible();
  await expect(getImage(getCard(page, "Alex's goal"), "1 of 3 this week")).toBeVisible();
  const { goals } = await sam.callRoute("getHome");
  expect(goals.find(({ ownerId }) => ownerId === sam.id)?.joinedFromGoalId).toBe(goal.id);
});

test("a goal joined behind an active goal waits until that ends", async ({ server, openPhone }) => {
  const { alex, sam } = await createCoupleWithGoal(server);
  await createActiveGoal(sam, alex, { title: "Run" });
  const page = await openPhone({ user: alex });

  await tapButton(page, "Join this goal");
  await expect(getText(page, "waits until “Read” ends on 8 February")).toBeVisible();
  await tapButton(page, "Join goal");

  await expect(getCard(page, "Your next goal")).toContainText("Up next, from 8 February");
});

test("a goal that starts on Monday can start today instead", async ({ server, openPhone }) => {
  const { alex } = await createCoupleWithGoal(server, { start: "nextMonday" });
  const page = await openPhone({ user: alex });
  await expect(getCard(page, "Your goal")).toContainText("Starts Monday");

  await tapButton(page, "Start today instead");

  await expect(getButton(page, "Check in")).toBeVisible();
});

test("a changed target applies from the next week", async ({ server, openPhone }) => {
  const { alex } = await createCoupleWithGoal(server);
  const page = await openPhone({ user: alex });
  await tapRow(page, "Edit Read");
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
  await tapRow(page, "Edit Read");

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
  await tapRow(page, "Edit Read");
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
  await tapRow(page, "Edit Read");

  await page.getByRole("switch", { name: "Rest 11–17 January" }).click();
  await tapButton(page, "Back");

  await expect(getCard(page, "Your goal")).toContainText("Rest week");
  await server.setTime("2027-01-18T00:01:00Z");
  await openTab(page, "Recaps");
  await expect(getButton(page, /11–17 January/)).toContainText(/Rest.*Missed/);
});
