import { join, resolve } from "node:path";

import { getDatabaseUrl } from "@bothways/test/server/database";
import { z } from "zod";

import { SetupError } from "./command";

export const DEV_DIRECTORY = join(import.meta.dirname, "..");

const directorySchema = z.string().transform((path) => resolve(path));

const environmentSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, error: "Expected postgres://user:password@host/database" })
    .optional(),
  MEDIA_DIR: directorySchema.default(join(DEV_DIRECTORY, "../.data/media")),
  WEB_DIR: directorySchema.optional(),
});

export const readEnvironment = () => {
  const { data, error } = environmentSchema.safeParse(process.env);
  if (error) throw new SetupError(z.prettifyError(error));
  return {
    port: data.PORT,
    databaseUrl: getDatabaseUrl(),
    mediaDirectory: data.MEDIA_DIR,
    webDirectory: data.WEB_DIR,
  };
};
