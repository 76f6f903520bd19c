import { expect, type Page, type Request } from "@playwright/test";

import { createImage, uploadImage } from "../server/images";
import { createGoal, createPairedCouple, wrapGift } from "../server/scenarios";
import { test } from "./support/fixtures";
import { getCard, getHeading, getText } from "./support/locators";
import { openTab, tapButton, tapRow } from "./support/phone";
import { readStorage } from "./support/storage";

const GIFT_TEXT = "Two tickets to the opera";

/** Records the URL of each request of `page`, and the headers and body of each finished response. */
const recordTraffic = (page: Page) => {
  const urls: string[] = [];
  const responses: Promise<string>[] = [];
  const readResponse = async (request: Request) => {
    const response = await request.response();
    return `${JSON.stringify(response?.headers())}\n${await response?.text()}`;
  };
  page.on("request", (request) => urls.push(request.url()));
  page.on("requestfinished", (request) => responses.push(readResponse(request)));
  return { urls, readResponses: async () => (await Promise.all(responses)).join("\n") };
};

for (const type of ["note", "photo", "drawing"] as const) {
  test(`nothing of a wrapped ${type} reaches the receiver's phone`, async ({
    server,
    openPhone,
  }) => {
    const { alex, sam } = await createPairedCouple(server);
    const image = await createImage()
      .toFormat(type === "drawing" ? "png" : "jpeg")
      .toBuffer();
    const mediaKey = type === "note" ? null : await uploadImage(sam, image);
    await wrapGift(sam, { type, mediaKey, text: GIFT_TEXT, hint: "It's loud" });
    await createGoal(alex);
    await server.setTime("2027-01-18T09:00:00Z");
    const page = await openPhone({ user: alex, url: "about:blank" });
    const traffic = recordTraffic(page);
    await page.goto(server.url);

    await expect(getCard(page, "Your goal")).toContainText("Sam's gift opens 8 February");
    await tapRow(page, "Sam gave you a hint");
    await expect(getText(page, /^It's loud$/)).toBeVisible();
    await tapButton(page, "Back");
    await openTab(page, "Recaps");
    await tapRow(page, "11–17 January");
    await expect(getCard(page, "Your week")).toBeVisible();
    await tapButton(page, "Back");
    await tapButton(page, "Our story");
    await expect(getHeading(page, "January 2027")).toBeVisible();

    await expect.poll(() => readStorage(page)).toContain("listOpenedGifts");
    for (const receivedText of [await traffic.readResponses(), await readStorage(page)]) {
      expect(receivedText).toContain('"type":"wrapped"');
      expect(receivedText).not.toContain(GIFT_TEXT);
      expect(receivedText).not.toContain(`"type":"${type}"`);
      if (mediaKey) expect(receivedText).not.toContain(mediaKey);
    }
    expect(traffic.urls.filter((url) => url.includes("/media/"))).toEqual([]);
  });
}
