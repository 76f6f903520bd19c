import type { ChangeTopic } from "@bothways/core/contract/events";
import { buildRoutePath } from "@bothways/core/contract/routes";
import { EventSourceParserStream } from "eventsource-parser/stream";

/** Opens `user`'s stream of server-sent events on `server`. Closing the server ends it. */
export const openEventStream = async (server: { url: string }, user: { token: string }) => {
  const response = await fetch(`${server.url}${buildRoutePath("streamEvents")}`, {
    headers: { Authorization: `Bearer ${user.token}` },
  });
  if (!response.ok || !response.body) throw new Error(`streamEvents returned ${response.status}`);
  const reader = response.body
    .pipeThrough(new TextDecoderStream())
    .pipeThrough(new EventSourceParserStream())
    .getReader();

  return {
    /** Resolves to the next event, or rejects once the stream has ended. */
    readEvent: async (): Promise<{ name?: string; data: { topics: ChangeTopic[] } }> => {
      const { value } = await reader.read();
      if (!value) throw new Error("The event stream has ended");
      return { name: value.event, data: JSON.parse(value.data) };
    },
  };
};
