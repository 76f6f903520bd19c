import type { RouteHandlers, StoredRecordFinders } from "../http/handlers";
import { findStoredGift, getGift, listPastGifts } from "./queries";
import { createGift, openGift, updateGift } from "./service";

export const giftHandlers = {
  wrapGift: (context, { body }) => createGift(context, body),
  updateGift,
  listPastGifts: (context, { query }) => listPastGifts(context, query),
  getGift: (context, { params }) => getGift(context, params.id),
  openGift: (context, { params }) => openGift(context, params.id),
} satisfies Partial<RouteHandlers>;

export const giftFinders: StoredRecordFinders = { wrapGift: findStoredGift };
