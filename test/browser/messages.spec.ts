import { expect } from "@playwright/test";
import sharp from "sharp";

import { createCheckIn, createCoupleWithGoal, getCheckIn, sendMessage } from "../server/scenarios";
import { test } from "./support/fixtures";
import { downloadImage, drawLine } from "./support/images";
import { getButton, getCard, getDialog, getText } from "./support/locators";
import { listNoticesOfKind } from "./support/notices";
import { fillField, selectOption, tapButton } from "./support/phone";

/** Returns the hex colour halfway across `png`, at `heightFraction` from its top. */
const readColor = async (png: Buffer, heightFraction: number) => {
  const { width, height } = await sharp(png).metadata();
  const region = { left: width / 2, top: height * heightFraction, width: 1, height: 1 };
  const pixel = await sharp(png).extract(region).removeAlpha().raw().toBuffer();
  return `#${pixel.toString("hex")}`;
};

test("a drawing's PNG has both colours and not the undone stroke", async ({
  server,
  openPhone,
}) => {
  const { alex, sam } = await createCoupleWithGoal(server);
  const page = await openPhone({ user: alex });
  await tapButton(page, "Send a drawing");

  await selectOption(page, "red");
  await drawLine(page, 0.25);
  await selectOption(page, "blue");
  await drawLine(page, 0.5);
  await drawLine(page, 0.75);
  await tapButton(page, "Undo");
  await tapButton(page, "Send drawing");

  const getReceivedMessage = async () => (await sam.callRoute("getHome")).latestUnreadMessage;
  await expect.poll(getReceivedMessage).toMatchObject({ kind: "drawing" });
  const png = await downloadImage((await getReceivedMessage())?.mediaUrl);
  expect(await sharp(png).metadata()).toMatchObject({ format: "png", width: 1024, height: 1024 });
  expect(await readColor(png, 0.25)).toBe("#e8415a");
  expect(await readColor(png, 0.5)).toBe("#3f7fe8");
  expect(await readColor(png, 0.75)).toBe("#ffffff");
});

test("a nudge's words reach the partner's lock screen", async ({ server, openPhone }) => {
  const { alex, sam } = await createCoupleWithGoal(server);
  const page = await openPhone({ user: alex });

  await tapButton(page, "Nudge");
  await tapButton(page, "Want some company?");
  await tapButton(page, "Send nudge");

  await expect
    .poll(() => listNoticesOfKind(server, sam, "nudge"))
    .toMatchObject([{ title: "Alex nudged you", body: "Want some company?" }]);
});

test("closing a nudge that has text asks before discarding it", async ({ server, openPhone }) => {
  const { alex } = await createCoupleWithGoal(server);
  const page = await openPhone({ user: alex });
  await tapButton(page, "Nudge");
  await fillField(page, "A few words (optional)", "Shoes on");

  await tapButton(page, "Close");
  await tapButton(getDialog(page, "Leave without saving?"), "Keep editing");

  await expect(page.getByLabel("A few words (optional)")).toHaveValue("Shoes on");
});

test("one tap on Us cheers the partner's latest check-in", async ({ server, openPhone }) => {
  const { alex, sam, goal } = await createCoupleWithGoal(server);
  const checkIn = await createCheckIn(alex, goal);
  const page = await openPhone({ user: sam });

  await tapButton(page, "Cheer");

  await expect(getCard(page, "Alex's goal")).toContainText("You cheered");
  await expect.poll(() => getCheckIn(alex, checkIn)).toMatchObject({ isCheered: true });
});

test("reading a message clears its unread mark from Us", async ({ server, openPhone }) => {
  const { alex, sam } = await createCoupleWithGoal(server);
  await sendMessage(sam, alex, { text: "One chapter?" });
  const page = await openPhone({ user: alex });

  await tapButton(page, "Messages, unread");
  await expect(getText(page, "New · Nudge")).toBeVisible();
  await tapButton(page, "Back");

  await expect(getButton(page, "Messages")).toBeVisible();
  await expect(getText(page, "One chapter?")).toBeHidden();
});
