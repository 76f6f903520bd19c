import type { RouteBody, RouteInput } from "@bothways/core/contract/routes";
import { ApiError } from "@bothways/core/errors";
import { markGiftOpened, replaceGiftContent, wrapGift } from "@bothways/core/rules/gifts";
import { canViewGift } from "@bothways/core/rules/visibility";
import { toGiftView } from "@bothways/core/views/gifts";
import { GiftEntity } from "@bothways/db/entities/gifts";

import type { UserContext } from "../context";
import { type CoupleTransaction, runCoupleTransaction } from "../couples/transaction";
import { replaceAttachment } from "../media/attachments";

/** Returns the working copy of an unopened gift, or the stored row of one that can no longer change. */
export const requireVisibleGift = async (
  { manager, update, user }: CoupleTransaction,
  id: string,
) => {
  const gift =
    update.gifts.find((unopened) => unopened.id === id) ??
    (await manager.findOneBy(GiftEntity, { id }));
  if (!gift || !canViewGift(user, gift)) throw new ApiError("notFound");
  return gift;
};

export const createGift = async (context: UserContext, input: RouteBody<"wrapGift">) => {
  const createdGift = await runCoupleTransaction(context, async (transaction) => {
    const gift = wrapGift(transaction.update, transaction.user, input);
    await replaceAttachment(transaction, {
      type: "gift",
      id: gift.id,
      previousKey: null,
      key: gift.mediaKey,
    });
    return gift;
  });
  // The transaction's final settlement may bind the gift to a goal.
  return toGiftView(createdGift, context);
};

export const updateGift = (
  context: UserContext,
  { params: { id }, body }: RouteInput<"updateGift">,
) =>
  runCoupleTransaction(context, async (transaction) => {
    const gift = await requireVisibleGift(transaction, id);
    if (gift.giverId !== transaction.user.id) throw new ApiError("notFound");

    const previousKey = gift.mediaKey;
    replaceGiftContent(gift, body);
    await replaceAttachment(transaction, { type: "gift", id, previousKey, key: gift.mediaKey });
    return toGiftView(gift, context);
  });

export const openGift = (context: UserContext, id: string) =>
  runCoupleTransaction(context, async (transaction) => {
    const gift = await requireVisibleGift(transaction, id);
    if (gift.receiverId !== transaction.user.id) throw new ApiError("notFound");
    markGiftOpened(gift, transaction.update.now);
    return toGiftView(gift, context);
  });
