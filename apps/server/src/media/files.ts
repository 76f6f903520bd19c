import { ApiError } from "@bothways/core/errors";
import type { Disk } from "flydrive";

export const MEDIA_VARIANTS = ["full", "thumbnail"] as const;
export type MediaVariant = (typeof MEDIA_VARIANTS)[number];

// The key's first two characters spread the files over 256 directories.
const getFilePath = (mediaKey: string, variant: MediaVariant) =>
  `${mediaKey.slice(0, 2)}/${mediaKey}-${variant}`;

const throwStorageUnavailable = (cause: unknown): never => {
  throw new ApiError("storageUnavailable", { cause });
};

export const writeMediaFiles = async (
  storage: Disk,
  mediaKey: string,
  files: Record<MediaVariant, Buffer>,
) => {
  const writes = MEDIA_VARIANTS.map((variant) =>
    storage.put(getFilePath(mediaKey, variant), files[variant]),
  );
  await Promise.all(writes).catch(throwStorageUnavailable);
};

export const readMediaFile = async (storage: Disk, mediaKey: string, variant: MediaVariant) => {
  const bytes = await storage
    .getBytes(getFilePath(mediaKey, variant))
    .catch(throwStorageUnavailable);
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
};

export const deleteMediaFiles = async (storage: Disk, mediaKeys: string[]) => {
  for (const mediaKey of mediaKeys) {
    await Promise.all(
      MEDIA_VARIANTS.map((variant) => storage.delete(getFilePath(mediaKey, variant))),
    );
  }
};
