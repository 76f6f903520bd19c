import { expect } from "@playwright/test";

import { createPhotoCheckIn } from "../server/images";
import {
  createActiveGoal,
  createCheckIn,
  createCheckIns,
  createCoupleWithGoal,
  getCheckIn,
} from "../server/scenarios";
import { test } from "./support/fixtures";
import { expectImageLoaded, pickPhoto } from "./support/images";
import { getButton, getDialog, getHeading, getImage, getText } from "./support/locators";
import { listNoticesOfKind } from "./support/notices";
import { fillField, openTab, selectOption, tapButton, tapRow } from "./support/phone";

test("History groups check-ins by day and filters them by partner", async ({
  server,
  openPhone,
}) => {
  const { alex, sam, goal } = await createCoupleWithGoal(server);
  await createCheckIn(alex, goal, { note: "Chapter one", at: "2027-01-12T20:00:00Z" });
  await createCheckIn(sam, await createActiveGoal(sam, alex), { note: "Round the lake" });
  const page = await openPhone({ user: alex });
  const rows = getText(page, /^(Tuesday|Wednesday)|Chapter one|Round the lake/);

  await openTab(page, "History");
  await expect(rows).toHaveText(["Wednesday 13", /Round the lake/, "Tuesday 12", /Chapter one/]);
  await selectOption(page, "Sam");
  await expect(rows).toHaveText(["Wednesday 13", /Round the lake/]);
  await selectOption(page, "You");
  await expect(rows).toHaveText(["Tuesday 12", /Chapter one/]);
});

test("scrolling History loads the page after the first fifty", async ({ server, openPhone }) => {
  const { alex, goal } = await createCoupleWithGoal(server);
  await createCheckIn(alex, goal, { note: "The very first", at: "2027-01-12T20:00:00Z" });
  await createCheckIns(alex, goal, 50);
  const page = await openPhone({ user: alex });
  await openTab(page, "History");
  await getHeading(page, "Wednesday 13").hover();

  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 5000);
      return getText(page, "The very first").isVisible();
    })
    .toBe(true);
});

test("editing a check-in's note and photo shows in History and sends no second notice", async ({
  server,
  openPhone,
}) => {
  const { alex, sam, goal } = await createCoupleWithGoal(server);
  await createCheckIn(alex, goal, { note: "Chapter on" });
  const page = await openPhone({ user: alex });
  await openTab(page, "History");
  await tapRow(page, "Chapter on");

  await tapButton(page, "Edit note or photo");
  await fillField(page, "Note", "Chapter two");
  await pickPhoto(page);
  await tapButton(page, "Save");
  await tapButton(page, "Back");

  await expect(getButton(page, /Chapter two/)).toBeVisible();
  await expectImageLoaded(getImage(page, "Photo"));
  expect(await listNoticesOfKind(server, sam, "checkIn")).toHaveLength(1);
});

test("the partner's check-in can be cheered from its detail, but not deleted", async ({
  server,
  openPhone,
}) => {
  const { alex, sam, goal } = await createCoupleWithGoal(server);
  const checkIn = await createCheckIn(alex, goal, {
    note: "Chapter one",
    at: "2027-01-12T20:00:00Z",
  });
  const page = await openPhone({ user: sam });
  await openTab(page, "History");
  await tapRow(page, "Chapter one");
  await expect(getText(page, "Tuesday 12 January 2027 · 20:00")).toBeVisible();

  await tapButton(page, "Cheer this check-in");

  await expect.poll(() => getCheckIn(alex, checkIn)).toMatchObject({ isCheered: true });
  await expect(getText(page, "You cheered")).toBeVisible();
  await expect(getButton(page, "Delete check-in")).toBeHidden();
});

test("a photo opens full screen after its signed URL has expired", async ({
  server,
  openPhone,
}) => {
  const { alex, goal } = await createCoupleWithGoal(server);
  await createPhotoCheckIn(alex, goal);
  const page = await openPhone({ user: alex, url: "about:blank" });
  // Moving the development clock sends a change event, which would renew the URL ahead of the tap.
  await page.route("**/events", () => {});
  await page.goto(server.url);
  await openTab(page, "History");
  await expectImageLoaded(getImage(page, "Photo"));
  await server.setTime("2027-01-13T14:00:00Z");

  const firstResponse = page.waitForResponse(/\/media\/.+\/full/);
  await tapButton(page, "Photo, open full screen");

  expect((await firstResponse).ok()).toBe(false);
  await expectImageLoaded(getImage(getDialog(page, "Photo"), "Photo"));
});
