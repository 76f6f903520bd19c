import { ApiError } from "@bothways/core/errors";
import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";

import { throwSaveFailure } from "@/lib/errors";
import { createId } from "@/lib/ids";
import type { LocalImage } from "@/lib/localImage";
import { useStore } from "@/lib/stores/useStore";

import { addSentMessage } from "../cache/storedRecords";
import { useAccount, usePeople, useServices } from "../contexts";
import { createMessageItem, type MessageContent } from "../queue/createItem";
import { overlayMessages } from "../queue/overlay";
import { useApiList, useApiWrite } from "./api";

/** All messages, or one gift's hint thread, with queued ones in place. Showing them marks them read. */
export const useMessages = (giftId?: string) => {
  const { api, cache, queue, userId } = useAccount();
  const { items, ...list } = useApiList("listMessages", { query: { giftId } });
  const queuedItems = useStore(queue).filter(
    (item) => item.type === "message" && (!giftId || item.giftId === giftId),
  );

  const newestUnreadId = items?.find((message) => message.isUnread)?.id;
  const isFocused = useIsFocused();
  const isOnline = useStore(useServices().isOnline);
  useEffect(() => {
    if (!newestUnreadId || !isFocused || !isOnline) return;
    // On failure the messages stay unread, and the next visit or reconnect marks them.
    api.request("markMessagesRead", { body: { giftId } }).then(
      () => cache.scheduleRefresh(["messages"]),
      () => undefined,
    );
  }, [api, cache, giftId, isFocused, isOnline, newestUnreadId]);

  return { ...list, items: overlayMessages(items, queuedItems, userId) };
};

/** Returns a function that resolves once the message and its image are in the durable queue. */
export const useSendMessage = () => {
  const { imageStore, queue } = useAccount();
  const { clock } = useServices();
  const { partner } = usePeople();
  return async ({ image, ...content }: MessageContent & { image?: LocalImage }) => {
    if (!partner) throw new ApiError("notYourPartner");
    const imageFileName = image ? await imageStore.saveImage(image).catch(throwSaveFailure) : null;
    const item = createMessageItem({
      ...content,
      id: createId(),
      toId: partner.id,
      imageFileName,
      capturedAt: clock.getNow(),
    });
    await queue.enqueue(item).catch(async (error: unknown) => {
      await queue.deleteUnusedImage(imageFileName);
      throw error;
    });
  };
};

/** A hint request is never queued: the server decides whether today's has been used. */
export const useRequestHint = (gift: { id: string; giverId: string }) => {
  const { cache } = useAccount();
  const sendMessage = useApiWrite("sendMessage", ["messages"]);
  return async () => {
    addSentMessage(
      cache,
      await sendMessage({
        body: { id: createId(), toId: gift.giverId, kind: "hintRequest", giftId: gift.id },
      }),
    );
  };
};
