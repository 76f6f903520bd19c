import type { RouteHandlers } from "../http/handlers";

export const eventHandlers = {
  streamEvents: ({ eventHub, viewer }, { response }) => eventHub.openStream(viewer.id, response),
} satisfies Partial<RouteHandlers>;
