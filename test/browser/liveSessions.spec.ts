import { expect } from "@playwright/test";

import { createCoupleWithGoal, startLiveSession } from "../server/scenarios";
import { test } from "./support/fixtures";
import { getButton, getCard, getImage } from "./support/locators";
import { tapButton } from "./support/phone";

test("the timer keeps running across a restart", async ({ server, openPhone }) => {
  const { alex } = await createCoupleWithGoal(server);
  const page = await openPhone({ user: alex });
  const startResponse = page.waitForResponse("**/live-sessions");
  await tapButton(page, "Doing it now");
  await startResponse;

  await server.setTime("2027-01-13T13:30:00Z");
  await page.reload();

  await expect(getCard(page, "Your goal")).toContainText(/Now 1:[23]\d:\d\d/);
});

test("the timer expires after four hours and makes no check-in", async ({ server, openPhone }) => {
  const { alex, goal } = await createCoupleWithGoal(server);
  await startLiveSession(alex, goal);
  const page = await openPhone({ user: alex });
  await expect(getButton(page, "Finish")).toBeVisible();

  await server.setTime("2027-01-13T16:05:00Z");

  await expect(getButton(page, "Doing it now")).toBeVisible();
  await expect(getImage(page, "0 of 3 this week")).toBeVisible();
});

test("cancelling the timer ends the session for the partner and makes no check-in", async ({
  server,
  openPhone,
}) => {
  const { alex, sam, goal } = await createCoupleWithGoal(server);
  await startLiveSession(alex, goal);
  const page = await openPhone({ user: alex });

  await tapButton(page, "Cancel");

  await expect
    .poll(() => sam.callRoute("getHome"))
    .toMatchObject({ liveSessions: [], partnerLatestCheckIn: null });
});
