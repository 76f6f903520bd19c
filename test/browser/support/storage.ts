import type { Page } from "@playwright/test";

/** Returns the cookies, localStorage, IndexedDB and sessionStorage of `page` as one JSON string. */
export const readStorage = async (page: Page) => {
  const state = await page.context().storageState({ indexedDB: true });
  const sessionEntries = await page.evaluate(() => Object.entries(sessionStorage));
  return JSON.stringify({ state, sessionEntries });
};
