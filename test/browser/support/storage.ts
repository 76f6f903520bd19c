import type { Page } from "@playwright/test";

/** Returns every cookie and every localStorage, sessionStorage and IndexedDB entry of `page`, one a line. */
export const readStorage = async (page: Page) => {
  const { cookies, origins } = await page.context().storageState({ indexedDB: true });
  const entries = [...cookies, ...origins.flatMap((origin) => origin.localStorage)];
  const sessionEntries = await page.evaluate(() => Object.entries(sessionStorage));
  // Playwright's types omit the `indexedDB` member that the option above adds.
  const records = (origins as { indexedDB?: { stores: { records: unknown[] }[] }[] }[])
    .flatMap((origin) => origin.indexedDB ?? [])
    .flatMap((database) => database.stores)
    .flatMap((store) => store.records);
  return [
    ...entries.map(({ name, value }) => `${name}=${value}`),
    ...sessionEntries.map(([name, value]) => `${name}=${value}`),
    ...records.map((record) => JSON.stringify(record)),
  ].join("\n");
};
