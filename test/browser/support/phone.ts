import type { Browser, BrowserContextOptions, Locator, Page } from "@playwright/test";

const PHONE_OPTIONS: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  locale: "en-GB",
  timezoneId: "UTC",
  permissions: ["notifications"],
};

type PhoneUser = { id: string; token: string; pushToken?: string };

export type PhoneOptions = BrowserContextOptions & {
  user?: PhoneUser;
  /** The first address to load. Defaults to the app's origin. */
  url?: string;
  onPageError?: (error: Error) => void;
};

/** With `pushToken`, the phone registers the token that the user already has. */
const listStorageEntries = ({ id, token, pushToken }: PhoneUser) => [
  { name: "session.credentials", value: JSON.stringify({ userId: id, token }) },
  { name: "session.installed", value: "true" },
  ...(pushToken ? [{ name: "development.pushToken", value: pushToken }] : []),
];

/** Opens the app in a browser context of its own, signed in as `user` if one is given. */
export const openPhonePage = async (
  browser: Browser,
  origin: string,
  { user, url = origin, onPageError, ...options }: PhoneOptions = {},
) => {
  const localStorage = user ? listStorageEntries(user) : [];
  const storageState = { cookies: [], origins: [{ origin, localStorage }] };
  const context = await browser.newContext({ ...PHONE_OPTIONS, storageState, ...options });
  context.on("weberror", (webError) => onPageError?.(webError.error()));
  const page = await context.newPage();
  await page.goto(url);
  return page;
};

export const tapButton = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole("button", { name, exact: true }).click();

export const selectOption = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole("radio", { name, exact: true }).click();

export const openTab = (page: Page, name: string) => page.getByRole("tab", { name }).click();

export const fillField = (scope: Page | Locator, name: string, value: string) =>
  scope.getByRole("textbox", { name, exact: true }).fill(value);

/** Taps the button or row whose label contains `text`. */
export const tapRow = (scope: Page | Locator, text: string) =>
  scope.getByRole("button", { name: text }).click();

export const openSetting = async (page: Page, name: string) => {
  await openTab(page, "Settings");
  await tapRow(page, name);
};
