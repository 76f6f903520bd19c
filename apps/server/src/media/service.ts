import { randomUUID } from "node:crypto";

import type { RouteInput } from "@bothways/core/contract/routes";
import { ApiError } from "@bothways/core/errors";
import {
  canViewGiftContent,
  canViewRecord,
  type ViewerIdentity,
} from "@bothways/core/rules/visibility";
import { UserEntity } from "@bothways/db/entities/accounts";
import { CheckInEntity } from "@bothways/db/entities/activity";
import { GiftEntity } from "@bothways/db/entities/gifts";
import { MediaEntity, type MediaRecord } from "@bothways/db/entities/media";
import { MessageEntity } from "@bothways/db/entities/messages";
import pLimit from "p-limit";
import type { EntityManager } from "typeorm";

import type { ServerContext, UserContext } from "../context";
import { deleteMediaFiles, MEDIA_VARIANTS, readMediaFile, writeMediaFiles } from "./files";
import { processImage } from "./processImage";
import { isGrantValid } from "./signedUrls";

// sharp shares libuv's four threads with file reads and DNS look-ups, which must not queue behind it.
const MAX_CONCURRENT_IMAGES = 2;
const limitImageWork = pLimit(MAX_CONCURRENT_IMAGES);

export const storeUpload = async (
  { database: { manager }, now, storage, viewer }: UserContext,
  upload: Buffer,
) => {
  const { format, files } = await limitImageWork(processImage, upload);
  const key = randomUUID();
  // The row is written first, so that the sweep finds the files of an upload that fails halfway.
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

const canViewMedia = async (manager: EntityManager, viewer: ViewerIdentity, media: MediaRecord) => {
  const { attachedType, attachedId: id, uploaderId } = media;
  if (id === null) return false;
  if (attachedType === "gift") {
    const gift = await manager.findOneBy(GiftEntity, { id });
    return gift !== null && canViewGiftContent(viewer, gift);
  }
  const record =
    attachedType === "checkIn"
      ? await manager.findOneBy(CheckInEntity, { id })
      : await manager.findOneBy(MessageEntity, { id });
  return record !== null && canViewRecord(viewer, uploaderId, record);
};

/** Reads the image behind a signed URL, if the viewer that it was signed for may still see it. */
export const readSignedMedia = async (
  { clock, database: { manager }, settings, storage }: ServerContext,
  {
    params,
    query: { viewer: viewerId = "", expires = "", signature = "" },
  }: RouteInput<"getMedia">,
) => {
  const variant = MEDIA_VARIANTS.find((name) => name === params.variant);
  if (
    !variant ||
    !isGrantValid(settings, { mediaKey: params.key, viewerId, expires, signature }, clock.now())
  ) {
    throw new ApiError("notFound");
  }

  const [viewer, media] = await Promise.all([
    manager.findOneBy(UserEntity, { id: viewerId }),
    manager.findOneBy(MediaEntity, { key: params.key }),
  ]);
  if (!viewer || !media || !(await canViewMedia(manager, viewer, media)))
    throw new ApiError("notFound");
  return { format: media.format, bytes: await readMediaFile(storage, media.key, variant) };
};
