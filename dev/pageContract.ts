import type { Notice } from "@bothways/core/contract/notices";
import type { Hue } from "@bothways/core/contract/users";

import type { PurchaseOutcome } from "./controlSchemas";

/** A sign-in mail, or the other phone's invite. */
export type InboxItem = {
  title: string;
  detail: string;
  code: string;
  /** The path and query that open the item's link in the app. */
  appPath: string;
  /** False once the link is spent or expired. */
  isUsable: boolean;
};

export type PhoneState = {
  origin: string;
  user: { displayName: string | null; hue: Hue } | null;
  notices: Notice[];
  inbox: InboxItem[];
};

export type PageState = { now: string; purchaseOutcome: PurchaseOutcome; phones: PhoneState[] };

/** The address that each phone should load next, by its origin. */
export type PhoneUrls = Record<string, string>;
