import type { PushDelivery } from "@bothways/server/notices/pushSender";

/** A `PushSender` that records each notice instead of delivering it. */
export const createPushRecorder = () => {
  const deliveries: PushDelivery[] = [];
  return {
    sendNotice: async (delivery: PushDelivery) => {
      deliveries.push(delivery);
    },
    /** Lists the notices sent to `pushToken`, newest first. */
    listNotices: (pushToken: string) =>
      deliveries
        .filter((delivery) => delivery.pushToken === pushToken)
        .map((delivery) => delivery.notice)
        .toReversed(),
  };
};
