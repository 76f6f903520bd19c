import { ApiError } from "@bothways/core/errors";
import { MediaEntity, type MediaRecord } from "@bothways/db/entities/media";
import { subHours } from "date-fns/subHours";
import { type EntityManager, type FindOptionsWhere, IsNull, LessThan } from "typeorm";

import type { ServerContext } from "../context";
import type { CoupleTransaction } from "../couples/transaction";
import { createJob, queueJobs } from "../jobs/queue";

const UNATTACHED_LIFETIME_HOURS = 24;

// Small enough for one job to finish within its timeout on a remote object store.
const KEYS_PER_DELETION_JOB = 50;

/** Deletes the matching rows, and queues the deletion of their files, in `manager`'s transaction. */
export const deleteMedia = async (manager: EntityManager, where: FindOptionsWhere<MediaRecord>) => {
  const result = await manager
    .createQueryBuilder()
    .delete()
    .from(MediaEntity)
    .where(where)
    .returning(["key"])
    .execute();
  const deletedRows: { key: string }[] = result.raw;
  const mediaKeys = deletedRows.map((row) => row.key);
  const jobs = [];
  for (let start = 0; start < mediaKeys.length; start += KEYS_PER_DELETION_JOB) {
    const batch = mediaKeys.slice(start, start + KEYS_PER_DELETION_JOB);
    jobs.push(createJob("deleteMediaFiles", { mediaKeys: batch }));
  }
  await queueJobs(manager, jobs);
};

type AttachmentChange = {
  type: NonNullable<MediaRecord["attachedType"]>;
  id: string;
  previousKey: string | null;
  key: string | null;
};

/** Attaches the user's own upload `key` to the record `id`, and deletes the image at `previousKey`. */
export const replaceAttachment = async (
  { manager, user }: CoupleTransaction,
  { type, id, previousKey, key }: AttachmentChange,
) => {
  if (key === previousKey) return;
  if (previousKey !== null) await deleteMedia(manager, { key: previousKey });
  if (key === null) return;

  const media = await manager.findOne(MediaEntity, {
    where: { key, uploaderId: user.id },
    lock: { mode: "pessimistic_write" },
  });
  if (!media) throw new ApiError("mediaNotFound");
  if (media.attachedId !== null) throw new ApiError("mediaInUse");
  await manager.update(MediaEntity, { key }, { attachedType: type, attachedId: id });
};

export const deleteUnattachedMedia = ({ clock, database }: ServerContext) =>
  database.transaction((manager) =>
    deleteMedia(manager, {
      attachedId: IsNull(),
      createdAt: LessThan(subHours(clock.now(), UNATTACHED_LIFETIME_HOURS)),
    }),
  );
