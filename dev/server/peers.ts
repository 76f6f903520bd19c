import { randomUUID } from "node:crypto";

import type { ServerContext } from "@bothways/server/context";
import { publishToChannel, subscribeToChannel } from "@bothways/server/lib/postgresChannel";
import type { PushDelivery } from "@bothways/server/notices/pushSender";

const CHANNEL_NAME = "bothways_development";

type StandInEvent =
  | { type: "clockMoved"; offsetMs: number }
  | { type: "noticeSent"; delivery: PushDelivery };

/**
 * Connects to the other development servers on the same database. Any of them may settle a couple
 * or send a notice, so they must agree on the time and on the notices sent.
 */
export const connectToPeers = async (
  { database, logger, settings }: ServerContext,
  applyEvent: (event: StandInEvent) => void,
) => {
  const serverId = randomUUID();
  const close = await subscribeToChannel<{ senderId: string; event: StandInEvent }>({
    databaseUrl: settings.databaseUrl,
    channelName: CHANNEL_NAME,
    logger,
    onMessage: ({ senderId, event }) => {
      if (senderId !== serverId) applyEvent(event);
    },
  });

  return {
    /** Applies `event` on this server at once, and on each peer when it arrives. */
    broadcastEvent: (event: StandInEvent) => {
      applyEvent(event);
      return publishToChannel(database, CHANNEL_NAME, [{ senderId: serverId, event }]);
    },
    close,
  };
};
