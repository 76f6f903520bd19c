import { randomUUID } from "node:crypto";

import { ApiError } from "@bothways/core/errors";
import { MediaEntity } from "@bothways/db/entities/media";
import pLimit from "p-limit";

import type { UserContext } from "../context";
import { deleteMediaFiles, writeMediaFiles } from "./files";
import { processImage } from "./processImage";

// sharp shares libuv's four threads with file reads and DNS look-ups, which must not queue behind it.
const MAX_CONCURRENT_IMAGES = 2;
const limitImageWork = pLimit(MAX_CONCURRENT_IMAGES);

export const storeUpload = async (
  { database: { manager }, now, storage, viewer }: UserContext,
  upload: Buffer,
) => {
  const { format, files } = await limitImageWork(processImage, upload);
  const key = randomUUID();
  // The row is written first, so that `deleteUnattachedMedia` finds the files of a failed upload.
  await manager.insert(MediaEntity, {
    key,
    uploaderId: viewer.id,
    format,
    byteSize: files.full.length,
    createdAt: now,
  });
  await writeMediaFiles(storage, key, files);

  if (!(await manager.existsBy(MediaEntity, { key }))) {
    // The account was deleted while the files were being written.
    await deleteMediaFiles(storage, [key]);
    throw new ApiError("signInRequired");
  }
  return { mediaKey: key };
};
