import type { Notice } from "@bothways/core/contract/notices";

export type PushDelivery = {
  /** The same for every attempt at one notice. Use it as the push service's collapse key. */
  deliveryId: string;
  pushToken: string;
  notice: Notice;
};

/** The server half of the phone's `Push` interface. A rejection is retried with back-off. */
export type PushSender = { sendNotice: (delivery: PushDelivery) => Promise<void> };
