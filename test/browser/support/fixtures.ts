import { expect, type Page, test as baseTest } from "@playwright/test";

import { type DevServer, startDevServer } from "./devServer";
import { openPhonePage, type PhoneOptions } from "./phone";

/** Each test starts on this Wednesday. Its week runs from 2027-01-11 to 2027-01-17. */
const START_TIME = "2027-01-13T12:00:00Z";

type TestFixtures = { server: DevServer; openPhone: (options?: PhoneOptions) => Promise<Page> };

export const test = baseTest.extend<TestFixtures, { workerServer: DevServer }>({
  // One server for each worker, so that a test can move the clock without disturbing another.
  workerServer: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const server = await startDevServer();
      await provide(server);
      await server.close();
    },
    { scope: "worker" },
  ],
  server: async ({ workerServer }, provide) => {
    await workerServer.setTime(START_TIME);
    await workerServer.setPurchaseOutcome("purchased");
    await provide(workerServer);
  },
  openPhone: async ({ browser, server }, provide) => {
    const pageErrors: string[] = [];
    const onPageError = (error: Error) => pageErrors.push(error.stack || error.message);
    await provide((options) => openPhonePage(browser, server.url, { onPageError, ...options }));
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(pageErrors, "Uncaught errors in the app").toEqual([]);
  },
});
