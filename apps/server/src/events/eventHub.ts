import type { IncomingMessage, ServerResponse } from "node:http";

import {
  CHANGE_EVENT_NAME,
  changeEventSchema,
  EVENT_KEEP_ALIVE_SECONDS,
} from "@bothways/core/contract/events";
import { createSession, type Session } from "better-sse";
import { secondsToMilliseconds } from "date-fns/secondsToMilliseconds";
import type { Logger } from "pino";

import { type Change, subscribeToChanges } from "./channel";

type EventStream = { session: Session; response: ServerResponse };

/** Holds this process's open event streams and forwards each change to the users that it names. */
export const createEventHub = async (options: { databaseUrl: string; logger: Logger }) => {
  const streamsByUserId = new Map<string, Set<EventStream>>();

  const forwardChange = ({ userIds, topics, endsStreams }: Change) => {
    for (const userId of userIds) {
      for (const { session, response } of streamsByUserId.get(userId) ?? []) {
        if (endsStreams) response.destroy();
        else if (session.isConnected) session.push({ topics }, CHANGE_EVENT_NAME);
      }
    }
  };

  const listUserIds = () => [...streamsByUserId.keys()];

  const unsubscribe = await subscribeToChanges({
    ...options,
    onChange: forwardChange,
    onReconnect: () =>
      forwardChange({
        userIds: listUserIds(),
        topics: changeEventSchema.shape.topics.element.options,
      }),
  });

  const openStream = async (userId: string, request: IncomingMessage, response: ServerResponse) => {
    // createSession never resolves for a client that left during the session look-up.
    if (response.destroyed) return;
    const session = await createSession(request, response, {
      keepAlive: secondsToMilliseconds(EVENT_KEEP_ALIVE_SECONDS),
    });
    const stream = { session, response };
    const streams = streamsByUserId.get(userId) ?? new Set();
    streamsByUserId.set(userId, streams.add(stream));
    session.once("disconnected", () => {
      streams.delete(stream);
      if (streams.size === 0) streamsByUserId.delete(userId);
    });
  };

  const endAllStreams = () =>
    forwardChange({ userIds: listUserIds(), topics: [], endsStreams: true });

  return {
    openStream,
    endAllStreams,
    close: async () => {
      endAllStreams();
      await unsubscribe();
    },
  };
};

export type EventHub = Awaited<ReturnType<typeof createEventHub>>;
