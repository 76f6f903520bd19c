import { MediaEntity } from "@bothways/db/entities/media";
import { deleteMediaFiles } from "@bothways/server/media/files";
import { escapeIdentifier } from "pg";

import type { Backend } from "./backend";

/** Erases every record, uploaded file and mail, and restores the clock and the purchase outcome. */
export const resetBackend = async ({
  context,
  jobRunner,
  mailbox,
  purchases,
  setTime,
}: Backend) => {
  const { database, eventHub, storage } = context;
  await jobRunner.runWithJobsStopped(async () => {
    // Files are deleted by key, because MEDIA_DIR may hold others.
    const mediaKeys = (await database.manager.find(MediaEntity)).map(({ key }) => key);
    const tables = database.entityMetadatas.map(({ tableName }) => escapeIdentifier(tableName));
    await database.query(`TRUNCATE ${tables.join(", ")}`);
    await deleteMediaFiles(storage, mediaKeys);
  });
  eventHub.endAllStreams();
  mailbox.clearMails();
  purchases.outcome = "purchased";
  await setTime(new Date());
};
