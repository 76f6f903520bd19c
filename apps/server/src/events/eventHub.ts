import type { IncomingMessage, ServerResponse } from "node:http";

import {
  CHANGE_EVENT_NAME,
  changeEventSchema,
  EVENT_KEEP_ALIVE_SECONDS,
} from "@bothways/core/contract/events";
import { createEventBuffer, createSession, type Session } from "better-sse";
import { secondsToMilliseconds } from "date-fns/secondsToMilliseconds";
import type { Logger } from "pino";

import { type Change, subscribeToChanges } from "./channel";

type EventStream = { session: Session; response: ServerResponse };

const KEEP_ALIVE_COMMENT = createEventBuffer().comment().dispatch();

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

  // better-sse's own timer is never cleared for a client that leaves before its session has connected.
  const keepAliveTimer = setInterval(() => {
    for (const streams of streamsByUserId.values()) {
      for (const { session } of streams) void session.batch(KEEP_ALIVE_COMMENT);
    }
  }, secondsToMilliseconds(EVENT_KEEP_ALIVE_SECONDS));

  const openStream = async (userId: string, request: IncomingMessage, response: ServerResponse) => {
    const session = await createSession(request, response, { keepAlive: null });
    // The client left while the request was being authenticated, so `close` will not be emitted again.
    if (response.destroyed) return;

    const stream = { session, response };
    const streams = streamsByUserId.get(userId) ?? new Set();
    streamsByUserId.set(userId, streams.add(stream));
    response.once("close", () => {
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
      clearInterval(keepAliveTimer);
      endAllStreams();
      await unsubscribe();
    },
  };
};

export type EventHub = Awaited<ReturnType<typeof createEventHub>>;
