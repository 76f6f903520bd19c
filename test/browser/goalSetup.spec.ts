import { expect } from "@playwright/test";

import {
  createActiveGoal,
  createCheckIn,
  createCoupleWithGoal,
  createGoal,
  createPairedCouple,
  wrapGift,
} from "../server/scenarios";
import { test } from "./support/fixtures";
import { getButton, getCard, getDialog, getImage, getText } from "./support/locators";
import { listNoticesOfKind } from "./support/notices";
import { fillField, selectOption, tapButton } from "./support/phone";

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

  await expect(getCard(page, "Your goal")).toContainText(/Read.*shared/);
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

  await tapButton(page, /^Start today/);

  await expect(getButton(page, "Check in")).toBeVisible();
});

test("a goal can start in a later week, for a chosen length", async ({ server, openPhone }) => {
  const { alex, sam } = await createPairedCouple(server);
  await wrapGift(alex);
  await wrapGift(sam);
  const page = await openPhone({ user: alex });
  await tapButton(page, "Set a goal");

  await fillField(page, "Goal", "Swim");
  await tapButton(page, "One week more");
  await selectOption(page, /^A later week/);
  await fillField(page, "Start date", "2027-02-03");
  await tapButton(page, "Set my goal");

  await expect(getCard(page, "Your goal")).toContainText(/Starts Monday 1 February.*opens 8 March/);
});

test("joining a goal replaces a draft after a confirmation", async ({ server, openPhone }) => {
  const { sam } = await createCoupleWithGoal(server);
  await createGoal(sam, { title: "Run" });
  const page = await openPhone({ user: sam });

  await tapButton(page, "Join this goal");
  await tapButton(page, "Join goal");
  await tapButton(getDialog(page, "Replace “Run”?"), "Replace");

  await expect(getCard(page, "Your next goal")).toContainText("Read");
});

test("Remind tells the partner again that a goal waits for its gift", async ({
  server,
  openPhone,
}) => {
  const { alex, sam } = await createCoupleWithGoal(server);
  await createGoal(sam, { title: "Run" });
  const page = await openPhone({ user: sam });

  await tapButton(page, "Remind");

  await expect.poll(() => listNoticesOfKind(server, alex, "giftNeeded")).toHaveLength(2);
});
