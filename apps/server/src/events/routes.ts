import type { RouteHandlers } from "../http/handlers";

export const eventHandlers = {
  streamEvents: ({ eventHub, viewer }, { request, response }) =>
    eventHub.openStream(viewer.id, request, response),
} satisfies Partial<RouteHandlers>;
