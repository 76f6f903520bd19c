// The store and the push service that the tests hand to `createApp`.
import type { NoticeTarget } from "@bothways/core/contract/notices";
import type { Membership } from "@bothways/mobile/lib/membership";
import type { Push, ReceivedNotice } from "@bothways/mobile/lib/push";

import { createReceipt } from "../standIns/receipts";
import { addSystemListener, device } from "./device";

export const PUSH_TOKEN = "push-token";

export const createYearlyReceipt = () => createReceipt(new Date("2028-01-01"));

export const testMembership: Membership = {
  plans: async () => [{ id: "yearly", title: "Yearly", price: "£29.99", period: "year" }],
  purchase: async () => ({ outcome: "purchased", receipt: createYearlyReceipt() }),
  restore: async () => null,
  status: async () => ({ receipt: null, managementUrl: null }),
};

export const createTappedNotice = (target: NoticeTarget): ReceivedNotice => ({
  notice: { kind: "digest", title: "Bothways", body: "Something new", target },
  wasTapped: true,
});

/** `launchTarget` is the target of the tapped notice that launched the app. It is delivered once. */
export const createTestPush = (launchTarget?: NoticeTarget): Push => {
  let launchNotice = launchTarget && createTappedNotice(launchTarget);
  return {
    register: async () =>
      device.deniedPermissions.has("notifications")
        ? { status: "denied" }
        : { status: "registered", token: PUSH_TOKEN },
    onReceive: (handler) => {
      if (launchNotice) handler(launchNotice);
      launchNotice = undefined;
      return addSystemListener("notice", handler).remove;
    },
  };
};
