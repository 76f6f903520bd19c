import { canViewGift } from "@bothways/core/rules/visibility";
import { toGiftView } from "@bothways/core/views/gifts";
import { toGoalView } from "@bothways/core/views/goals";
import { toMessageView } from "@bothways/core/views/messages";
import { toPartnerView, toUserView } from "@bothways/core/views/users";
import { UserEntity } from "@bothways/db/entities/accounts";
import { MediaEntity } from "@bothways/db/entities/media";
import { Any } from "typeorm";

import { CHECK_INS, loadCheckInViews } from "../checkIns/queries";
import type { UserContext } from "../context";
import { GIFTS } from "../gifts/queries";
import { GOALS, loadGoalWeeks } from "../goals/queries";
import { findVisibleRecords } from "../lib/visibleRecords";
import { MESSAGES } from "../messages/queries";

export type ExportImage = { mediaKey: string; path: string; byteSize: number };

/**
 * Returns a context whose views carry paths inside the archive in place of signed URLs. `images` fills
 * as views are built, so the archive holds exactly the images that the API would show this viewer.
 */
const createArchiveContext = async (context: UserContext) => {
  const { database, viewer } = context;
  const uploads = await database.manager.find(MediaEntity, {
    select: { key: true, format: true, byteSize: true },
    where: { uploaderId: Any([viewer.id, viewer.partnerId ?? viewer.id]) },
  });
  const uploadsByKey = new Map(uploads.map((upload) => [upload.key, upload]));
  const images: ExportImage[] = [];

  const signMediaUrls = (mediaKey: string) => {
    const { format = "jpeg", byteSize = 0 } = uploadsByKey.get(mediaKey) ?? {};
    const path = `images/${mediaKey}.${format}`;
    if (byteSize > 0) images.push({ mediaKey, path, byteSize });
    return { mediaUrl: path, thumbnailUrl: path };
  };
  return { archiveContext: { ...context, signMediaUrls }, images };
};

/** Loads everything that the viewer may see, newest first. A gift that is wrapped for them is left out. */
export const loadExport = async (context: UserContext) => {
  const {
    database: { manager },
    now,
    viewer,
  } = context;
  const user = await manager.findOneByOrFail(UserEntity, { id: viewer.id });
  const partner =
    viewer.partnerId === null
      ? null
      : await manager.findOneBy(UserEntity, { id: viewer.partnerId });
  const goals = await loadGoalWeeks(manager, await findVisibleRecords(context, GOALS));
  const checkIns = await findVisibleRecords(context, CHECK_INS);
  const messages = await findVisibleRecords(context, MESSAGES);
  const gifts = (await findVisibleRecords(context, GIFTS)).filter((gift) =>
    canViewGift(viewer, gift),
  );
  const { archiveContext, images } = await createArchiveContext(context);

  const data = {
    formatVersion: 1,
    exportedAt: now.toISOString(),
    me: toUserView({ ...user, pushToken: null }, now),
    partner: partner && toPartnerView(partner, now),
    goals: goals.map(toGoalView),
    checkIns: await loadCheckInViews(archiveContext, checkIns),
    messages: messages.map((message) => toMessageView(message, archiveContext)),
    gifts: gifts
      .map((gift) => toGiftView(gift, archiveContext))
      .filter((gift) => gift.type !== "wrapped"),
  };
  return { data, images };
};

export type ExportData = Awaited<ReturnType<typeof loadExport>>["data"];

export const getAuthor = ({ me, partner }: ExportData, userId: string) => {
  const { displayName, hue } = userId === partner?.id ? partner : me;
  return { name: displayName ?? "", hue };
};
