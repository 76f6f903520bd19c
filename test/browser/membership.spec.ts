import { expect } from "@playwright/test";

import {
  buyMembership,
  createActiveGoal,
  createCheckIn,
  createPairedCouple,
  pairUsers,
  signInUser,
} from "../server/scenarios";
import type { DevServer } from "./support/devServer";
import { test } from "./support/fixtures";
import { getButton, getCard, getHeading, getText } from "./support/locators";
import { fillField, openTab, tapButton } from "./support/phone";

const MEMBERSHIP_EXPIRY = new Date("2027-01-14T00:00:00Z");
const AFTER_EXPIRY = "2027-01-14T09:00:00Z";

const createUnpaidCouple = async (server: DevServer) => {
  const alex = await signInUser(server, { displayName: "Alex" });
  const sam = await signInUser(server, { displayName: "Sam" });
  await pairUsers(alex, sam);
  return { alex, sam };
};

const createExpiringCouple = async (server: DevServer, goalFields = {}) => {
  const { alex, sam } = await createPairedCouple(server, {
    membershipExpiresAt: MEMBERSHIP_EXPIRY,
  });
  return { alex, sam, goal: await createActiveGoal(alex, sam, goalFields) };
};

test("one partner's purchase clears the other's Paywall within ten seconds", async ({
  server,
  openPhone,
}) => {
  const { alex, sam } = await createUnpaidCouple(server);
  const alexPage = await openPhone({ user: alex });
  const samPage = await openPhone({ user: sam });
  await expect(getText(samPage, "Waiting for your partner's membership")).toBeVisible();

  await tapButton(alexPage, "Subscribe");

  await expect(getHeading(samPage, "What do you want to do more of?")).toBeVisible({
    timeout: 10_000,
  });
});

test("a cancelled or failed purchase is explained and can be tried again", async ({
  server,
  openPhone,
}) => {
  const { alex } = await createUnpaidCouple(server);
  const page = await openPhone({ user: alex });

  await server.setPurchaseOutcome("cancelled");
  await tapButton(page, "Subscribe");
  await expect(getText(page, "Purchase cancelled. You haven't been charged.")).toBeVisible();

  await server.setPurchaseOutcome("failed");
  await tapButton(page, "Subscribe");
  await expect(page.getByRole("alert")).toContainText("The purchase didn't go through");

  await server.setPurchaseOutcome("purchased");
  await tapButton(page, "Subscribe");
  await expect(getHeading(page, "What do you want to do more of?")).toBeVisible();
});

test("Restore completes a purchase that never reached the server", async ({
  server,
  openPhone,
}) => {
  const { alex } = await createUnpaidCouple(server);
  const page = await openPhone({ user: alex });
  await page.route("**/membership", (route) => route.abort(), { times: 1 });
  await tapButton(page, "Subscribe");
  await expect(page.getByRole("alert")).toContainText("There's no need to pay again");

  await tapButton(page, "Restore a purchase");

  await expect(getHeading(page, "What do you want to do more of?")).toBeVisible();
});

test("a lapse leaves History and Recaps readable, and checking in offers renewal", async ({
  server,
  openPhone,
}) => {
  const { alex, goal } = await createExpiringCouple(server);
  await createCheckIn(alex, goal, { note: "Chapter one" });
  await server.setTime("2027-01-18T09:00:00Z");
  const page = await openPhone({ user: alex });
  await expect(getText(page, "Your membership has ended")).toBeVisible();

  await openTab(page, "History");
  await expect(getText(page, "Chapter one")).toBeVisible();
  await openTab(page, "Recaps");
  await expect(getButton(page, /11–17 January/)).toContainText("1 of 3");
  await openTab(page, "Us");
  await tapButton(page, "Check in");
  await expect(getHeading(page, "Renew to carry on")).toBeVisible();
});

test("a check-in that reaches the server in a lapse is sent after renewal", async ({
  server,
  openPhone,
}) => {
  const { alex, sam } = await createExpiringCouple(server);
  const page = await openPhone({ user: alex });
  await tapButton(page, "Check in");
  await fillField(page, "Note", "Just too late");
  await server.setTime(AFTER_EXPIRY);
  const refusal = page.waitForResponse((response) => response.status() === 402);
  await tapButton(page, "Check in and tell Sam");
  await refusal;
  await expect(getCard(page, "Your goal")).toContainText("Pending");

  await tapButton(page, "Renew");
  await tapButton(page, "Subscribe");

  await expect(getCard(page, "Your goal")).not.toContainText("Pending");
  expect((await sam.callRoute("listCheckIns")).items).toMatchObject([{ note: "Just too late" }]);
});

test("a gift that unlocks in a lapse is revealed after renewal", async ({ server, openPhone }) => {
  const { alex, sam, goal } = await createExpiringCouple(server, {
    weeklyTarget: 1,
    lengthWeeks: 1,
  });
  await createCheckIn(alex, goal);
  await server.setTime("2027-01-18T09:00:00Z");
  const page = await openPhone({ user: alex });
  await tapButton(page, "Open your gift");
  await expect(getHeading(page, "Renew to carry on")).toBeVisible();

  await buyMembership(sam);

  await expect(getHeading(page, "Sam wrapped this for you")).toBeVisible();
});
