import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { createTemporaryDatabase } from "./database";

/** Creates a database, empty or a copy of `templateName`, and a media directory for one server. */
export const createTemporaryStorage = async (templateName?: string) => {
  const database = await createTemporaryDatabase(templateName);
  const mediaDirectory = await mkdtemp(join(tmpdir(), "bothways-media-"));
  return {
    databaseUrl: database.url,
    mediaDirectory,
    deleteStorage: async () => {
      await Promise.all([database.drop(), rm(mediaDirectory, { recursive: true })]);
    },
  };
};
