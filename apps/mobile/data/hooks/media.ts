import { skipToken, useQuery } from "@tanstack/react-query";
import { useState } from "react";

import type { LocalImage } from "@/lib/localImage";
import { createUploadForm } from "@/lib/platform/files";

import { useAccount } from "../contexts";

export type RemoteImage = { mediaKey: string; url: string; thumbnailUrl: string };

/** An image on the server, in the user's durable store, or just picked or drawn. */
export type ImageSource = RemoteImage | { fileName: string } | LocalImage;

type ImageFields = {
  photoKey?: string | null;
  photoUrl?: string | null;
  mediaKey?: string | null;
  mediaUrl?: string | null;
  thumbnailUrl: string | null;
};

export const getRemoteImage = ({
  photoKey,
  photoUrl,
  mediaKey = photoKey,
  mediaUrl: url = photoUrl,
  thumbnailUrl,
}: ImageFields) => (mediaKey && url && thumbnailUrl ? { mediaKey, url, thumbnailUrl } : null);

/** The image of a check-in or message: the local file while it is queued. */
export const getEntryImage = (
  entry: ImageFields & { queueItem?: { imageFileName: string | null } },
) =>
  entry.queueItem?.imageFileName
    ? { fileName: entry.queueItem.imageFileName }
    : getRemoteImage(entry);

export const useStoredImageUri = (fileName: string | null) => {
  const { imageStore } = useAccount();
  const { data } = useQuery({
    queryKey: ["storedImage", fileName],
    queryFn: fileName === null ? skipToken : () => imageStore.findImage(fileName),
    staleTime: Infinity,
    gcTime: 0,
  });
  return data?.uri;
};

/** Uploads the image of a form that needs the network. `progress` is null unless an upload is running. */
export const useImageUpload = () => {
  const { api } = useAccount();
  const [progress, setProgress] = useState<number | null>(null);

  /** Resolves to the image's media key, uploading it first if the server does not have it. */
  const uploadImage = async (image: RemoteImage | LocalImage | null) => {
    if (image === null || "mediaKey" in image) return image?.mediaKey ?? null;
    const form = await createUploadForm(image);
    setProgress(0);
    const { mediaKey } = await api.uploadMedia(form, setProgress).finally(() => setProgress(null));
    return mediaKey;
  };
  return { progress, uploadImage };
};
