import type { CheckIn } from "@bothways/core/contract/checkIns";
import type { Message } from "@bothways/core/contract/messages";
import { ApiError } from "@bothways/core/errors";

import type { ImageStore, LocalImage } from "@/lib/localImage";

import type { ApiClient } from "../api/client";
import { type CheckInItem, type MessageItem, needsUpload, type QueueItem } from "./item";

export type StepDependencies = {
  api: ApiClient;
  imageStore: ImageStore;
  createUploadForm: (image: LocalImage) => Promise<FormData>;
  onUploadProgress: (itemId: string, fraction: number) => void;
};

type StepResult = {
  /** The item as it now stands, or null when nothing remains to be sent. */
  remainingItem: QueueItem | null;
  storedRecord?: CheckIn | Message;
};

const uploadImage = async (
  { api, imageStore, createUploadForm, onUploadProgress }: StepDependencies,
  item: QueueItem,
) => {
  const image = item.imageFileName && (await imageStore.findImage(item.imageFileName));
  if (!image)
    throw new ApiError("imageCorrupt", { message: "The picture is no longer on this phone." });
  const { mediaKey } = await api.uploadMedia(await createUploadForm(image), (fraction) =>
    onUploadProgress(item.id, fraction),
  );
  return { remainingItem: { ...item, mediaKey } };
};

const postCheckIn = async (api: ApiClient, item: CheckInItem): Promise<StepResult> => {
  const { id, goalId, at, capturedAt, timezone, note } = item;
  const reply = await api.request("createCheckIn", {
    body: { id, goalId, at, capturedAt, timezone, note },
  });
  if ("deleted" in reply) return { remainingItem: null };
  return {
    remainingItem: item.imageFileName ? { ...item, isStored: true } : null,
    storedRecord: reply,
  };
};

const attachPhoto = async (api: ApiClient, { id, mediaKey }: CheckInItem) => ({
  remainingItem: null,
  storedRecord: await api.request("updateCheckIn", {
    params: { id },
    body: { photoKey: mediaKey },
  }),
});

const postMessage = async (api: ApiClient, item: MessageItem) => {
  const { id, toId, kind, text, mediaKey, giftId, checkInId, capturedAt: sentAt, timezone } = item;
  const body = { id, toId, kind, text, mediaKey, giftId, checkInId, sentAt, timezone };
  return { remainingItem: null, storedRecord: await api.request("sendMessage", { body }) };
};

/** Makes the one request that `item` needs next. Every step is safe to repeat. */
export const runStep = (dependencies: StepDependencies, item: QueueItem): Promise<StepResult> => {
  if (needsUpload(item)) return uploadImage(dependencies, item);
  if (item.type === "message") return postMessage(dependencies.api, item);
  return item.isStored ? attachPhoto(dependencies.api, item) : postCheckIn(dependencies.api, item);
};
