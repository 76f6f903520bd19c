import { ALL_CHANGE_TOPICS } from "@bothways/core/contract/events";
import { UserEntity } from "@bothways/db/entities/accounts";
import type { AppleClient } from "@bothways/server/auth/appleClient";
import type { ServerContext, ServerSettings } from "@bothways/server/context";
import { createServer } from "@bothways/server/createServer";
import { publishChanges } from "@bothways/server/events/channel";
import { createLogger } from "@bothways/server/lib/logger";
import { createSmtpMailer } from "@bothways/server/lib/mailer";
import { createDirectoryStorage } from "@bothways/server/lib/storage";
import { startMailbox } from "@bothways/test/standIns/mailbox";
import { createPushRecorder } from "@bothways/test/standIns/pushRecorder";
import { localPurchaseVerifier } from "@bothways/test/standIns/receipts";

import { CONTROLS_PATH, type PurchaseOutcome } from "../controlSchemas";
import { createOffsetClock, loadClockOffset, saveClockOffset } from "./clock";
import { prepareDatabase } from "./database";
import { startJobRunner } from "./jobRunner";
import { connectToPeers } from "./peers";

// Small, so that several servers fit in PostgreSQL's default of 100 connections.
const DATABASE_POOL_SIZE = 5;

type BackendOptions = Omit<ServerSettings, "secretKey"> & {
  mediaDirectory: string;
  appleClient?: AppleClient;
};

/** Makes every open app refetch, which also gives it the server's time. */
const refreshOpenApps = async ({ database }: ServerContext) => {
  const users = await database.manager.find(UserEntity, { select: { id: true } });
  await publishChanges(
    database,
    users.map(({ id }) => ({ userIds: [id], topics: ALL_CHANGE_TOPICS })),
  );
};

/** Starts the real server and its jobs with the development stand-ins. It binds no HTTP port. */
export const startBackend = async ({
  mediaDirectory,
  appleClient,
  ...settings
}: BackendOptions) => {
  await prepareDatabase(settings.databaseUrl);
  const clock = createOffsetClock();
  const mailbox = await startMailbox();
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
  const peers = await connectToPeers(context, (event) => {
    if (event.type === "clockMoved") clock.offsetMs = event.offsetMs;
    else void pushRecorder.sendNotice(event.delivery);
  });
  clock.offsetMs = await loadClockOffset(context.database);
  const jobRunner = await startJobRunner({
    ...context,
    pushSender: {
      sendNotice: (delivery) => peers.broadcastEvent({ type: "noticeSent", delivery }),
    },
  });

  const moveClock = async (time: Date) => {
    const offsetMs = time.getTime() - Date.now();
    await saveClockOffset(context.database, offsetMs);
    await peers.broadcastEvent({ type: "clockMoved", offsetMs });
  };

  return {
    api: app,
    context,
    jobRunner,
    mailbox,
    purchases,
    pushRecorder,
    setTime: async (time: Date) => {
      await jobRunner.runClockChange(() => moveClock(time));
      await refreshOpenApps(context);
    },
    close: async () => {
      await jobRunner.stop();
      await Promise.all([close(), peers.close(), mailbox.close()]);
    },
  };
};

export type Backend = Awaited<ReturnType<typeof startBackend>>;
