import type { Notice } from "@bothways/core/contract/notices";
import type { Page } from "@playwright/test";

import type { DevServer } from "./devServer";

type Recipient = { pushToken: string };

export const listNoticesOfKind = async (
  server: DevServer,
  { pushToken }: Recipient,
  kind: Notice["kind"],
) => (await server.listNotices(pushToken)).filter((notice) => notice.kind === kind);

/** Reports a tap on `notice` to the app, as the development push service does. */
export const tapNotice = (page: Page, notice: Notice | undefined) =>
  page.evaluate((tappedNotice) => window.postMessage({ tappedNotice }), notice);
