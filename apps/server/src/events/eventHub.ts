import type { ServerResponse } from "node:http";

import {
  ALL_CHANGE_TOPICS,
  CHANGE_EVENT_NAME,
  EVENT_KEEP_ALIVE_SECONDS,
} from "@bothways/core/contract/events";
import { createEventBuffer } from "better-sse";
import { secondsToMilliseconds } from "date-fns/secondsToMilliseconds";
import type { Logger } from "pino";

import { subscribeToChannel } from "../lib/postgresChannel";
import { type Change, CHANGE_CHANNEL_NAME } from "./channel";

const STREAM_HEADERS = {
  "Content-Type": "text/event-stream",
  // Both tell a reverse proxy to forward each event without buffering it.
  "Cache-Control": "no-store, no-transform",
  "X-Accel-Buffering": "no",
};

// better-sse only formats events here: its sessions hold a Fetch request and response for each stream.
const KEEP_ALIVE_COMMENT = createEventBuffer().comment().dispatch().read();

const formatChangeEvent = (topics: Change["topics"]) =>
  createEventBuffer().event(CHANGE_EVENT_NAME).data({ topics }).dispatch().read();

/** Holds this process's open event streams and forwards each change to the users that it names. */
export const createEventHub = async (options: { databaseUrl: string; logger: Logger }) => {
  const streamsByUserId = new Map<string, Set<ServerResponse>>();

  const forwardChange = ({ userIds, topics, endsStreams }: Change) => {
    for (const userId of userIds) {
      for (const stream of streamsByUserId.get(userId) ?? []) {
        if (endsStreams) stream.destroy();
        else stream.write(formatChangeEvent(topics));
      }
    }
  };

  const listUserIds = () => [...streamsByUserId.keys()];

  const unsubscribe = await subscribeToChannel({
    ...options,
    channelName: CHANGE_CHANNEL_NAME,
    onMessage: forwardChange,
    onReconnect: () => forwardChange({ userIds: listUserIds(), topics: ALL_CHANGE_TOPICS }),
  });

  const keepAliveTimer = setInterval(() => {
    for (const streams of streamsByUserId.values()) {
      for (const stream of streams) stream.write(KEEP_ALIVE_COMMENT);
    }
  }, secondsToMilliseconds(EVENT_KEEP_ALIVE_SECONDS));

  const openStream = (userId: string, stream: ServerResponse) => {
    // The client left while the request was being authenticated, so `close` will not be emitted again.
    if (stream.destroyed) return;

    stream.writeHead(200, STREAM_HEADERS).write(KEEP_ALIVE_COMMENT);
    const streams = streamsByUserId.get(userId) ?? new Set();
    streamsByUserId.set(userId, streams.add(stream));
    stream.once("close", () => {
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
