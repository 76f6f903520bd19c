import type { Gift } from "../contract/gifts";
import type { GiftRecord } from "../records";
import { canViewGiftContent } from "../rules/visibility";
import { formatInstant, getMediaUrls, type ViewContext } from "./viewContext";

export const toGiftView = (gift: GiftRecord, context: ViewContext): Gift => {
  const { id, coupleId, giverId, receiverId, goalId, status } = gift;
  const envelope = { id, coupleId, giverId, receiverId, goalId, status };
  if (!canViewGiftContent(context.viewer, gift)) return { ...envelope, type: "wrapped" };

  return {
    ...envelope,
    type: gift.type,
    text: gift.text,
    mediaKey: gift.mediaKey,
    ...getMediaUrls(context, gift.mediaKey),
    unlockedAt: formatInstant(gift.unlockedAt),
    openedAt: formatInstant(gift.openedAt),
  };
};
