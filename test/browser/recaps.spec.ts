import { expect } from "@playwright/test";

import { createPhotoCheckIn } from "../server/images";
import {
  createActiveGoal,
  createCheckIn,
  createCoupleWithGoal,
  sendMessage,
} from "../server/scenarios";
import { test } from "./support/fixtures";
import { expectImageLoaded } from "./support/images";
import { getCard, getImage, getText } from "./support/locators";
import { openTab, tapButton, tapRow } from "./support/phone";

test("a week short of its target closes as missed, in a recap of both partners", async ({
  server,
  openPhone,
}) => {
  const { alex, sam, goal } = await createCoupleWithGoal(server);
  await createCheckIn(alex, goal, { note: "Chapter one" });
  await createPhotoCheckIn(sam, await createActiveGoal(sam, alex, { weeklyTarget: 1 }));
  await sendMessage(sam, alex, { text: "One more chapter?" });
  const page = await openPhone({ user: alex });
  await openTab(page, "Recaps");
  await expect(getText(page, "A recap arrives each Monday")).toBeVisible();

  await server.setTime("2027-01-18T00:00:00Z");
  await tapRow(page, "11–17 January");

  const ownWeek = getCard(page, "Your week");
  await expect(getImage(ownWeek, "1 of 3 that week")).toBeVisible();
  await expect(ownWeek).toContainText(/Missed.*Chapter one/);
  const partnerWeek = getCard(page, "Sam's week");
  await expect(partnerWeek).toContainText("Met");
  await expectImageLoaded(getImage(partnerWeek, "Photo"));
  await expect(getText(page, "One more chapter?")).toBeVisible();
});

test("Our story counts the weeks both met and marks each partner's days", async ({
  server,
  openPhone,
}) => {
  const { alex, sam, goal } = await createCoupleWithGoal(server, { weeklyTarget: 2 });
  await createCheckIn(alex, goal, { at: "2027-01-12T20:00:00Z" });
  await createCheckIn(alex, goal);
  await createCheckIn(sam, await createActiveGoal(sam, alex, { weeklyTarget: 1 }));
  await server.setTime("2027-02-02T09:00:00Z");
  const page = await openPhone({ user: alex });

  await openTab(page, "Recaps");
  await tapButton(page, "Our story");
  await tapButton(page, "Previous month");

  await expect(getText(page, /^1\s*week you both met$/)).toBeVisible();
  await expect(getImage(page, "12 January: you checked in")).toBeVisible();
  await expect(getImage(page, "13 January: you and Sam checked in")).toBeVisible();
});
