import type { Locator, Page } from "@playwright/test";

type Scope = Page | Locator;

export const getButton = (scope: Scope, name: string | RegExp) =>
  scope.getByRole("button", { name, exact: true });

export const getHeading = (scope: Scope, name: string) =>
  scope.getByRole("heading", { name, exact: true });

export const getImage = (scope: Scope, name: string) =>
  scope.getByRole("img", { name, exact: true });

export const getCard = (page: Page, name: string) => page.getByRole("group", { name, exact: true });

export const getDialog = (page: Page, title: string) =>
  page.getByRole("dialog", { name: title, exact: true });

/** `page.getByText`, without the screens and tabs that stay mounted behind the current one. */
export const getText = (page: Page, text: string | RegExp) =>
  page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)'));
