import { join, resolve } from "node:path";

import { getDatabaseUrl } from "@bothways/test/server/database";
import { z } from "zod";

import { SetupError } from "./command";

export const DEV_DIRECTORY = join(import.meta.dirname, "..");

const INVALID_URL_MESSAGE = "Expected postgres://user:password@host/database";

const directorySchema = z.string().transform((path) => resolve(path));

const environmentSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, error: INVALID_URL_MESSAGE, abort: true })
    .refine((url) => new URL(url).pathname.length > 1, INVALID_URL_MESSAGE)
    .optional(),
  MEDIA_DIR: directorySchema.default(join(DEV_DIRECTORY, "../.data/media")),
  WEB_DIR: directorySchema.optional(),
  LAN_ADDRESS: z.ipv4().optional(),
});

export const readEnvironment = () => {
  const { data, error } = environmentSchema.safeParse(process.env);
  if (error) throw new SetupError(z.prettifyError(error));
  return {
    port: data.PORT,
    databaseUrl: getDatabaseUrl(),
    mediaDirectory: data.MEDIA_DIR,
    webDirectory: data.WEB_DIR,
    lanAddress: data.LAN_ADDRESS,
  };
};

export type Environment = ReturnType<typeof readEnvironment>;

const PORT_OFFSETS = { firstPhone: 1, secondPhone: 2, expo: 3, lanApi: 4 };

/** Services follow `PORT`, so that a phone keeps its origin, and so its storage, across restarts. 0 stays 0. */
export const getServicePort = ({ port }: Environment, service: keyof typeof PORT_OFFSETS) =>
  port === 0 ? 0 : port + PORT_OFFSETS[service];
