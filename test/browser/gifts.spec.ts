import { expect } from "@playwright/test";

import { createCoupleWithGoal, createGoal, getGift } from "../server/scenarios";
import { test } from "./support/fixtures";
import { drawLine, expectImageLoaded, pickPhoto } from "./support/images";
import { getCard, getImage, getText } from "./support/locators";
import { listNoticesOfKind } from "./support/notices";
import { fillField, selectOption, tapButton, tapRow } from "./support/phone";

test("a hint request notifies the giver, gets an answer, and is refused a second time that day", async ({
  server,
  openPhone,
}) => {
  const { alex, sam } = await createCoupleWithGoal(server);
  const alexPage = await openPhone({ user: alex });
  const samPage = await openPhone({ user: sam });

  await tapButton(getCard(alexPage, "Your goal"), "Ask for a hint");
  await tapRow(samPage, "Alex asked for a hint");
  await fillField(samPage, "Your hint", "Come hungry");
  await tapButton(samPage, "Send hint");
  await expect(getText(alexPage, "Come hungry")).toBeVisible();

  await tapButton(alexPage, "You've asked today");
  await expect(alexPage.getByRole("alert")).toHaveText(
    "One hint a day. You can ask again tomorrow.",
  );
  expect(await listNoticesOfKind(server, sam, "hintRequest")).toHaveLength(1);
});

test("wrapping a drawing starts the partner's waiting goal", async ({ server, openPhone }) => {
  const { alex, sam } = await createCoupleWithGoal(server);
  await createGoal(sam, { title: "Run" });
  const page = await openPhone({ user: alex });

  await tapButton(page, "Wrap a gift for Sam");
  await selectOption(page, "Drawing");
  await tapButton(page, "Start drawing");
  await drawLine(page, 0.5);
  await tapButton(page, "Use this drawing");
  await tapButton(page, "Wrap it");

  await expect(getImage(getCard(page, "Sam's goal"), "0 of 3 this week")).toBeVisible();
  await tapButton(page, "Your gift is wrapped");
  await expectImageLoaded(getImage(page, "The gift"));
});

test("the giver can change a wrapped note into a photo", async ({ server, openPhone }) => {
  const { sam, gift } = await createCoupleWithGoal(server);
  const page = await openPhone({ user: sam });
  await tapButton(page, "Your gift is wrapped");

  await tapButton(page, "Change the gift");
  await selectOption(page, "Photo");
  await pickPhoto(page);
  await tapButton(page, "Save");

  await expectImageLoaded(getImage(page, "The gift"));
  expect(await getGift(sam, gift)).toMatchObject({ type: "photo", status: "wrapped" });
});

test("each invalid gift field gets its error and keeps its text", async ({ server, openPhone }) => {
  const { alex } = await createCoupleWithGoal(server);
  const page = await openPhone({ user: alex });
  await tapButton(page, "Wrap a gift for Sam");

  await fillField(page, "A first hint (optional)", "h".repeat(141));
  await tapButton(page, "Wrap it");

  await expect(page.getByRole("alert")).toHaveText([
    "Write your note first.",
    "Keep it to 140 characters or fewer.",
  ]);
  await expect(page.getByLabel("A first hint (optional)")).toHaveValue("h".repeat(141));
});
