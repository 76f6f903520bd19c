import type { Browser, BrowserContextOptions, Locator, Page } from "@playwright/test";

const PHONE_OPTIONS: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  locale: "en-GB",
  timezoneId: "UTC",
  permissions: ["notifications"],
};

export type PhoneOptions = BrowserContextOptions & { user?: { id: string; token: string } };

/** Opens the app in a browser context of its own, signed in as `user` if one is given. */
export const openPhonePage = async (
  browser: Browser,
  origin: string,
  { user, ...options }: PhoneOptions = {},
) => {
  const localStorage = user
    ? [
        {
          name: "session.credentials",
          value: JSON.stringify({ userId: user.id, token: user.token }),
        },
        { name: "session.installed", value: "true" },
      ]
    : [];
  const storageState = { cookies: [], origins: [{ origin, localStorage }] };
  const context = await browser.newContext({ ...PHONE_OPTIONS, storageState, ...options });
  const page = await context.newPage();
  await page.goto(origin);
  return page;
};

export const tapButton = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole("button", { name, exact: true }).click();

export const selectOption = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole("radio", { name, exact: true }).click();

export const openTab = (page: Page, name: string) => page.getByRole("tab", { name }).click();
