import type { RouteHandlers, StoredRecordFinders } from "../http/handlers";
import { findStoredCheckIn, getCheckIn, listCheckIns } from "./queries";
import { createCheckIn, deleteCheckIn, updateCheckIn } from "./service";

export const checkInHandlers = {
  createCheckIn: (context, { body }) => createCheckIn(context, body),
  updateCheckIn,
  deleteCheckIn: (context, { params }) => deleteCheckIn(context, params.id),
  listCheckIns,
  getCheckIn: (context, { params }) => getCheckIn(context, params.id),
} satisfies Partial<RouteHandlers>;

export const checkInFinders: StoredRecordFinders = { createCheckIn: findStoredCheckIn };
