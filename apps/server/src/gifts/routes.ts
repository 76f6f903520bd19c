import type { RouteHandlers, StoredRecordFinders } from "../http/handlers";
import { findStoredGift, getGift, listOpenedGifts } from "./queries";
import { createGift, openGift, updateGift } from "./service";

export const giftHandlers = {
  wrapGift: (context, { body }) => createGift(context, body),
  updateGift,
  listOpenedGifts: (context, { query }) => listOpenedGifts(context, query),
  getGift: (context, { params }) => getGift(context, params.id),
  openGift: (context, { params }) => openGift(context, params.id),
} satisfies Partial<RouteHandlers>;

export const giftFinders: StoredRecordFinders = { wrapGift: findStoredGift };
