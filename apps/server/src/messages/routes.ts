import type { RouteHandlers, StoredRecordFinders } from "../http/handlers";
import { findStoredMessage, listMessages } from "./queries";
import { markMessagesRead, sendMessage } from "./service";

export const messageHandlers = {
  sendMessage: (context, { body }) => sendMessage(context, body),
  listMessages,
  markMessagesRead: (context, { body }) => markMessagesRead(context, body),
} satisfies Partial<RouteHandlers>;

export const messageFinders: StoredRecordFinders = { sendMessage: findStoredMessage };
