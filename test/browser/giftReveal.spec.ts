import { expect } from "@playwright/test";

import { uploadImage } from "../server/images";
import {
  createCheckIn,
  createGoal,
  createPairedCouple,
  getGift,
  openGift,
  wrapGift,
} from "../server/scenarios";
import type { DevServer } from "./support/devServer";
import { test } from "./support/fixtures";
import { expectImageLoaded } from "./support/images";
import { getButton, getCard, getHeading, getImage } from "./support/locators";
import { listNoticesOfKind, tapNotice } from "./support/notices";
import { openTab, selectOption, tapButton, tapRow } from "./support/phone";

const AFTER_LAST_WEEK = "2027-01-18T00:01:00Z";

/** Returns a couple in which Alex has met the only week of a goal that holds Sam's photo. */
const createCoupleWithMetGoal = async (server: DevServer) => {
  const { alex, sam } = await createPairedCouple(server);
  const gift = await wrapGift(sam, { type: "photo", mediaKey: await uploadImage(sam) });
  await createCheckIn(alex, await createGoal(alex, { weeklyTarget: 1, lengthWeeks: 1 }));
  return { alex, sam, gift };
};

test("the reveal appears when the last week closes, and unwrapping shows the photo", async ({
  server,
  openPhone,
}) => {
  const { alex, gift } = await createCoupleWithMetGoal(server);
  const page = await openPhone({ user: alex });
  await expect(getCard(page, "Your goal")).toContainText("Sam's gift opens 18 January");

  await server.setTime(AFTER_LAST_WEEK);
  await expect(getHeading(page, "Sam wrapped this for you")).toBeVisible();
  await tapButton(page, "Unwrap");

  await expectImageLoaded(getImage(page, "The gift"));
  await expect.poll(() => getGift(alex, gift)).toMatchObject({ status: "opened" });
});

test("a reveal interrupted before the photo has loaded comes back", async ({
  server,
  openPhone,
}) => {
  const { alex } = await createCoupleWithMetGoal(server);
  await server.setTime(AFTER_LAST_WEEK);
  const page = await openPhone({ user: alex, reducedMotion: "reduce" });
  await page.route("**/media/**", () => {});
  await tapButton(page, "Unwrap");
  await expect(getButton(page, "Thank Sam")).toBeVisible();

  await page.reload();

  await expect(getButton(page, "Unwrap")).toBeVisible();
});

test("a reveal that was put off opens again from its notice", async ({ server, openPhone }) => {
  const { alex } = await createCoupleWithMetGoal(server);
  await server.setTime(AFTER_LAST_WEEK);
  const [notice] = await listNoticesOfKind(server, alex, "giftUnlocked");
  const page = await openPhone({ user: alex });
  await tapButton(page, "Back");
  await expect(getButton(page, "Open your gift")).toBeVisible();

  await tapNotice(page, notice);

  await expect(getButton(page, "Unwrap")).toBeVisible();
});

test("Thank sends the giver a cheer", async ({ server, openPhone }) => {
  const { alex, sam } = await createCoupleWithMetGoal(server);
  await server.setTime(AFTER_LAST_WEEK);
  const page = await openPhone({ user: alex, reducedMotion: "reduce" });
  await tapButton(page, "Unwrap");

  await tapButton(page, "Thank Sam");

  await expect(getButton(page, "You thanked Sam")).toBeDisabled();
  await expect
    .poll(() => listNoticesOfKind(server, sam, "cheer"))
    .toMatchObject([{ body: "Thank you for my gift!" }]);
});

test("Go again repeats the completed goal", async ({ server, openPhone }) => {
  const { alex, sam } = await createCoupleWithMetGoal(server);
  await wrapGift(alex);
  await wrapGift(sam);
  await server.setTime(AFTER_LAST_WEEK);
  const page = await openPhone({ user: alex, reducedMotion: "reduce" });
  await tapButton(page, "Unwrap");

  await tapButton(page, "Go again");
  await selectOption(page, /^Today/);
  await tapButton(page, "Set my goal");

  await expect(getCard(page, "Your goal")).toContainText(/Read.*week 1 of 1/);
  await expect(getImage(page, "0 of 1 this week")).toBeVisible();
});

test("an opened gift can be seen again from Our story", async ({ server, openPhone }) => {
  const { alex, gift } = await createCoupleWithMetGoal(server);
  await server.setTime(AFTER_LAST_WEEK);
  await openGift(alex, gift);
  const page = await openPhone({ user: alex });
  await openTab(page, "Recaps");
  await tapButton(page, "Our story");

  await tapRow(page, "From Sam");

  await expectImageLoaded(getImage(page, "The gift"));
});
