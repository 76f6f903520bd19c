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
import type { EntityManager } from "typeorm";

import type { ServerContext } from "../context";
import { MEDIA_VARIANTS, readMediaFile } from "./files";
import { isGrantValid } from "./signedUrls";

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
