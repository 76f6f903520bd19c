import type { RouteHandlers, StoredRecordFinders } from "../http/handlers";
import { createLiveSession, endLiveSession, findStoredLiveSession } from "./service";

export const liveSessionHandlers = {
  startLiveSession: (context, { body }) => createLiveSession(context, body),
  finishLiveSession: (context, { params }) => endLiveSession(context, params.id),
} satisfies Partial<RouteHandlers>;

export const liveSessionFinders: StoredRecordFinders = { startLiveSession: findStoredLiveSession };
