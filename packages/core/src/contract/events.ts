import { z } from "zod";

import type { RouteTable } from "./route";

export const CHANGE_EVENT_NAME = "change";

/** The server writes an SSE comment at this interval, so a client can detect a dead connection. */
export const EVENT_KEEP_ALIVE_SECONDS = 20;

const changeTopicSchema = z.enum([
  "couple",
  "goals",
  "gifts",
  "checkIns",
  "messages",
  "liveSessions",
]);
export type ChangeTopic = z.infer<typeof changeTopicSchema>;

export const ALL_CHANGE_TOPICS = changeTopicSchema.options;

/** The JSON data of a `change` event. It names what to refetch and carries no content. */
export const changeEventSchema = z.object({ topics: z.array(changeTopicSchema) });

export const eventRoutes = {
  streamEvents: {
    summary: "Receive a `change` event whenever something visible changes",
    method: "get",
    path: "/events",
    access: "signedIn",
    produces: "text/event-stream",
  },
} as const satisfies RouteTable;
