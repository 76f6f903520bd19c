import { changeEventSchema } from "@bothways/core/contract/events";
import { UserEntity } from "@bothways/db/entities/accounts";
import type { AppleClient } from "@bothways/server/auth/appleClient";
import type { ServerContext, ServerSettings } from "@bothways/server/context";
import { createServer } from "@bothways/server/createServer";
import { publishChanges } from "@bothways/server/events/channel";
import { createLogger } from "@bothways/server/lib/logger";
import { createSmtpMailer } from "@bothways/server/lib/mailer";
import { createDirectoryStorage } from "@bothways/server/lib/storage";
import { createPushRecorder } from "@bothways/test/standIns/pushRecorder";
import { localPurchaseVerifier } from "@bothways/test/standIns/receipts";

import { CONTROLS_PATH, type PurchaseOutcome } from "../controlSchemas";
import { createMovableClock } from "./clock";
import { prepareDatabase } from "./database";
import { startJobRunner } from "./jobRunner";
import { startClearableMailbox } from "./mailbox";

// Small, so that several servers fit in PostgreSQL's default of 100 connections.
const DATABASE_POOL_SIZE = 5;

type BackendOptions = Omit<ServerSettings, "secretKey"> & {
  mediaDirectory: string;
  appleClient?: AppleClient;
};

/** Makes every open app refetch, which also gives it the server's time. */
const refreshOpenApps = async ({ database }: ServerContext) => {
  const users = await database.manager.find(UserEntity, { select: { id: true } });
  const topics = changeEventSchema.shape.topics.element.options;
  await publishChanges(
    database,
    users.map(({ id }) => ({ userIds: [id], topics })),
  );
};

/** Starts the real server and its jobs with the development stand-ins. It binds no HTTP port. */
export const startBackend = async ({
  mediaDirectory,
  appleClient,
  ...settings
}: BackendOptions) => {
  await prepareDatabase(settings.databaseUrl);
  const clock = createMovableClock();
  const mailbox = await startClearableMailbox();
  const pushRecorder = createPushRecorder();
  const purchases: { outcome: PurchaseOutcome } = { outcome: "purchased" };
  const legalUrl = `${settings.publicUrl}${CONTROLS_PATH}/legal`;

  const { app, context, close } = await createServer({
    settings: {
      ...settings,
      databasePoolSize: DATABASE_POOL_SIZE,
      secretKey: "secret key for development",
      termsUrl: legalUrl,
      privacyUrl: legalUrl,
    },
    clock,
    logger: createLogger("warn"),
    mailer: createSmtpMailer({ url: mailbox.smtpUrl, from: "Bothways <hello@bothways.test>" }),
    storage: createDirectoryStorage(mediaDirectory),
    pushSender: pushRecorder,
    purchaseVerifier: localPurchaseVerifier,
    appleClient,
  });
  await clock.loadOffset(context.database);
  const jobRunner = await startJobRunner(context);

  return {
    api: app,
    context,
    jobRunner,
    mailbox,
    purchases,
    pushRecorder,
    setTime: async (time: Date) => {
      await jobRunner.settleAfter(() => clock.setTime(context.database, time));
      await refreshOpenApps(context);
    },
    close: async () => {
      await jobRunner.stop();
      await Promise.all([close(), mailbox.close()]);
    },
  };
};

export type Backend = Awaited<ReturnType<typeof startBackend>>;
