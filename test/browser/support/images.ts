import { expect, type Locator, type Page } from "@playwright/test";

import { createImage } from "../../server/images";
import { getImage } from "./locators";
import { tapButton } from "./phone";

/** Picks a generated JPEG from the library, and waits until the form shows it. */
export const pickPhoto = async (page: Page) => {
  const buffer = await createImage().jpeg().toBuffer();
  const fileChooser = page.waitForEvent("filechooser");
  await tapButton(page, "Library");
  await (await fileChooser).setFiles({ name: "photo.jpg", mimeType: "image/jpeg", buffer });
  await expect(getImage(page, "Your photo")).toBeVisible();
};

/** Draws a horizontal line across the middle half of the canvas, at `heightFraction` from its top. */
export const drawLine = async (page: Page, heightFraction: number) => {
  const box = await getImage(page, "Drawing canvas").boundingBox();
  if (!box) throw new Error("The drawing canvas has no bounding box");
  const y = box.y + box.height * heightFraction;
  await page.mouse.move(box.x + box.width * 0.25, y);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width * 0.75, y, { steps: 3 });
  await page.mouse.up();
};

/** Asserts that `image` has decoded pixels, which being visible does not imply. */
export const expectImageLoaded = (image: Locator) =>
  expect
    .poll(() =>
      image.evaluateAll((elements: HTMLImageElement[]) =>
        elements.some((element) => element.naturalWidth > 0),
      ),
    )
    .toBe(true);

export const downloadImage = async (url: string | null | undefined) => {
  if (!url) throw new Error("The record has no image URL");
  return Buffer.from(await (await fetch(url)).arrayBuffer());
};
