import { ApiError } from "@bothways/core/errors";
import type { GiftRecord } from "@bothways/core/records";
import { canViewGift } from "@bothways/core/rules/visibility";
import { toGiftView } from "@bothways/core/views/gifts";
import { GiftEntity } from "@bothways/db/entities/gifts";
import { In } from "typeorm";

import type { UserContext } from "../context";
import { findVisiblePage, type RecordCollection } from "../lib/visibleRecords";

/** Includes withdrawn gifts, which `canViewGift` hides from everyone but their giver. */
export const GIFTS: RecordCollection<GiftRecord, "createdAt"> = {
  entity: GiftEntity,
  authorColumn: "giverId",
  timeColumn: "createdAt",
  where: {},
};

export const getGift = async (context: UserContext, id: string) => {
  const gift = await context.database.manager.findOneBy(GiftEntity, { id });
  if (!gift || !canViewGift(context.viewer, gift)) throw new ApiError("notFound");
  return toGiftView(gift, context);
};

export const listPastGifts = async (context: UserContext, { cursor }: { cursor?: string }) => {
  const { records, nextCursor } = await findVisiblePage(context, GIFTS, {
    cursor,
    // A withdrawn gift is marked with a couple that no longer exists, so only its giver finds it.
    where: { status: In(["opened", "withdrawn"]) },
  });
  return { items: records.map((gift) => toGiftView(gift, context)), nextCursor };
};

export const findStoredGift = async (context: UserContext, id: string) => {
  const gift = await context.database.manager.findOneBy(GiftEntity, { id });
  return gift && { authorId: gift.giverId, view: toGiftView(gift, context) };
};
