import { expect, type Page } from "@playwright/test";

import { createImage, uploadImage } from "../server/images";
import { createGoal, createPairedCouple, wrapGift } from "../server/scenarios";
import { test } from "./support/fixtures";
import { getCard, getText } from "./support/locators";
import { openTab, tapButton, tapRow } from "./support/phone";
import { readStorage } from "./support/storage";
import { recordTraffic } from "./support/traffic";

const GIFT_TEXT = "Two tickets to the opera";

/** Opens each screen that shows something about a wrapped gift, starting from Us. */
const visitGiftScreens = async (page: Page) => {
  await tapRow(page, "Sam gave you a hint");
  await expect(getText(page, /^It's loud$/)).toBeVisible();
  await tapButton(page, "Back");
  await openTab(page, "Recaps");
  await tapRow(page, "11–17 January");
  await expect(getCard(page, "Your week")).toBeVisible();
  await tapButton(page, "Back");
  await tapButton(page, "Our story");
  await expect.poll(() => readStorage(page)).toContain("listPastGifts");
};

for (const type of ["note", "photo", "drawing"] as const) {
  test(`nothing of a wrapped ${type} reaches the receiver's phone`, async ({
    server,
    openPhone,
  }) => {
    const { alex, sam } = await createPairedCouple(server);
    await createGoal(alex);
    const image = await createImage()
      .toFormat(type === "drawing" ? "png" : "jpeg")
      .toBuffer();
    const mediaKey = type === "note" ? null : await uploadImage(sam, image);
    const page = await openPhone({ user: alex, url: "about:blank" });
    const stopRecording = await recordTraffic(page);
    await page.goto(server.url);
    await tapButton(page, "Later");

    await wrapGift(sam, { type, mediaKey, text: GIFT_TEXT, hint: "It's loud" });
    await expect(getCard(page, "Your goal")).toContainText("Sam's gift opens 8 February");
    await server.setTime("2027-01-18T09:00:00Z");
    await visitGiftScreens(page);

    const traffic = await stopRecording();
    expect(traffic).toMatch(/^event: ?change$/m);
    for (const receivedText of [traffic, await readStorage(page)]) {
      expect(receivedText).toContain('"type":"wrapped"');
      expect(receivedText).not.toContain(`"type":"${type}"`);
      expect(receivedText).not.toContain(GIFT_TEXT);
      if (mediaKey) expect(receivedText).not.toContain(mediaKey);
    }
  });
}
