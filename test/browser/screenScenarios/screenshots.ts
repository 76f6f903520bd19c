import { join } from "node:path";

import type { Page } from "@playwright/test";

const DEFAULT_VARIANT = {
  width: 390,
  height: 844,
  colorScheme: "light",
  fontSize: "100%",
} as const;

// The default comes last, so the scenario continues in it.
const VARIANTS = {
  dark: { ...DEFAULT_VARIANT, colorScheme: "dark" },
  narrow: { ...DEFAULT_VARIANT, width: 320, height: 640 },
  wide: { ...DEFAULT_VARIANT, width: 768, colorScheme: "dark" },
  "large-text": { ...DEFAULT_VARIANT, fontSize: "200%" },
  light: DEFAULT_VARIANT,
} as const;

/** Saves the page in both themes, at three widths and with text at 200%. */
export const saveScreenshots = async (page: Page, directory: string, name: string) => {
  for (const [variant, { colorScheme, fontSize, ...viewport }] of Object.entries(VARIANTS)) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await page.evaluate(
      (size) => document.documentElement.style.setProperty("font-size", size),
      fontSize,
    );

    // Sheets and lists lay themselves out over several frames.
    const path = join(directory, variant, `${name}.png`);
    let previous: Buffer;
    let current = await page.screenshot();
    do [previous, current] = [current, await page.screenshot({ path })];
    while (!current.equals(previous));
  }
};
