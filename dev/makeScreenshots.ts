// Draws the README's picture from the exported web app and the demo couple.
import { join } from "node:path";

import { CHROMIUM_ARGUMENTS, findChromium } from "@bothways/test/browser/support/chromium";
import { fillField, openPhonePage, openTab, tapButton } from "@bothways/test/browser/support/phone";
import { signInUser } from "@bothways/test/server/scenarios";
import { createTemporaryStorage } from "@bothways/test/server/temporaryStorage";
import { chromium, type Page } from "@playwright/test";
import sharp from "sharp";

import { DEMO_EMAILS, ensureDemoCouple } from "./demo/demoCouple";
import { runCommand } from "./lib/command";
import { DEV_DIRECTORY } from "./lib/environment";
import { openListener } from "./lib/listener";
import { startBackend } from "./server/backend";
import { createControlledApi } from "./server/controls";

const OUTPUT_PATH = join(DEV_DIRECTORY, "../docs/screens.png");
const ANIMATION_WAIT_MS = 4000;
const GAP_PIXELS = 32;
const GAP_COLOR = "#dcdcdc";

const captureScreens = async (page: Page) => {
  const screenshots: Buffer[] = [];
  const captureScreen = async () => {
    await page.mouse.move(0, 0);
    await page.waitForTimeout(ANIMATION_WAIT_MS);
    screenshots.push(await page.screenshot());
  };

  await page.getByText("days left").waitFor();
  await captureScreen();

  await tapButton(page, "Check in");
  await fillField(page, "Note", "Two chapters on the balcony");
  await captureScreen();
  await tapButton(page, "Close");

  await page.emulateMedia({ colorScheme: "dark" });
  await openTab(page, "Recaps");
  await page.getByRole("button", { name: "You both made it" }).first().click();
  await captureScreen();

  await tapButton(page, "Back");
  await tapButton(page, "Our story");
  await tapButton(page, /From Sam/);
  await captureScreen();
  return screenshots;
};

await runCommand(async (addCleanup) => {
  const { databaseUrl, mediaDirectory, deleteStorage } = await createTemporaryStorage();
  addCleanup(deleteStorage);

  const listener = await openListener({ port: 0 });
  const webDirectory = process.env.WEB_DIR ?? join(DEV_DIRECTORY, "dist");
  const backend = await startBackend({
    databaseUrl,
    mediaDirectory,
    publicUrl: listener.url,
    webDirectory,
  });
  addCleanup(backend.close);
  addCleanup(listener.close);
  listener.setHandler(createControlledApi(backend));
  await backend.setTime(new Date("2027-01-14T19:00:00Z"));
  await ensureDemoCouple(backend, "UTC");

  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: CHROMIUM_ARGUMENTS,
  });
  addCleanup(() => browser.close());
  const user = await signInUser(
    { url: listener.url, mailbox: backend.mailbox },
    { email: DEMO_EMAILS[0] },
  );
  const screenshots = await captureScreens(
    await openPhonePage(browser, listener.url, { user, deviceScaleFactor: 1.5 }),
  );

  await sharp(screenshots, {
    join: { across: screenshots.length, shim: GAP_PIXELS, background: GAP_COLOR },
  })
    .extend({
      top: GAP_PIXELS,
      right: GAP_PIXELS,
      bottom: GAP_PIXELS,
      left: GAP_PIXELS,
      background: GAP_COLOR,
    })
    .toFile(OUTPUT_PATH);
  console.log(`Wrote ${OUTPUT_PATH}`);
});
