import type { Page } from "@playwright/test";

import type { DevServer } from "../support/devServer";
import type { PhoneOptions } from "../support/phone";

/** A sequence of actions that calls `inspectScreen` on each screen and state, once `visibleText` shows. */
export type ScreenScenario = (tools: {
  server: DevServer;
  openPhone: (options?: PhoneOptions) => Promise<Page>;
  inspectScreen: (page: Page, name: string, visibleText: string | RegExp) => Promise<void>;
}) => Promise<void>;

// The scenarios use the longest values that the limits allow.
export const LONGEST_NAMES = ["Maximiliana Wolkenstein-Ashby", "Bartholomew Featherstonehaughs"];
export const LONGEST_TITLE = "Practise the cello before breakfast, scales and one movement";
export const RIGHT_TO_LEFT_NOTE = "قرأت فصلين على الشرفة، وكان المساء جميلًا.";
