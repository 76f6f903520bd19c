import { createServer as createHttpServer } from "node:http";

import type { ServerDependencies, ServerSettings } from "@bothways/server/context";
import { createServer } from "@bothways/server/createServer";
import { startJobs } from "@bothways/server/jobs/startJobs";
import { createLogger } from "@bothways/server/lib/logger";
import { createSmtpMailer } from "@bothways/server/lib/mailer";
import { createDirectoryStorage } from "@bothways/server/lib/storage";

import { startMailbox } from "../standIns/mailbox";
import { createPushRecorder } from "../standIns/pushRecorder";
import { localPurchaseVerifier } from "../standIns/receipts";
import { waitForDueJobs } from "./jobs";
import { closeHttpServer, listenOnLoopback } from "./loopback";
import { createTemporaryStorage } from "./temporaryStorage";

/** A Wednesday. Its week runs from 2027-01-11 to 2027-01-17. */
export const DEFAULT_TEST_TIME = "2027-01-13T12:00:00.000Z";

type TestServerOverrides = Partial<Omit<ServerDependencies, "settings">> & {
  settings?: Partial<ServerSettings>;
};

/** Starts the API and its jobs on a free port. `getDependencies` receives the API's URL. */
const startInstance = async (getDependencies: (url: string) => ServerDependencies) => {
  const httpServer = createHttpServer();
  const { url } = await listenOnLoopback(httpServer);
  const { app, context, close } = await createServer(getDependencies(url));
  httpServer.on("request", app);
  const jobs = await startJobs(context);

  return {
    url,
    context,
    runDueWork: jobs.runDueWork,
    close: async () => {
      await closeHttpServer(httpServer);
      await jobs.stop();
      await close();
    },
  };
};

/** Starts the real server, with its jobs, on a database and media directory of its own and a stopped clock. */
export const startTestServer = async (overrides: TestServerOverrides = {}) => {
  const { databaseUrl, mediaDirectory, deleteStorage } = await createTemporaryStorage(
    process.env.TEST_TEMPLATE_DATABASE,
  );
  const mailbox = await startMailbox();
  const pushRecorder = createPushRecorder();
  let now = new Date(DEFAULT_TEST_TIME);

  const getDependencies = (publicUrl: string): ServerDependencies => ({
    clock: { now: () => now },
    logger: createLogger("error"),
    mailer: createSmtpMailer({ url: mailbox.smtpUrl, from: "Bothways <hello@bothways.test>" }),
    storage: createDirectoryStorage(mediaDirectory),
    pushSender: pushRecorder,
    purchaseVerifier: localPurchaseVerifier,
    ...overrides,
    settings: {
      databaseUrl,
      publicUrl,
      secretKey: "secret key for tests",
      ...overrides.settings,
    },
  });
  const primary = await startInstance(getDependencies);
  const instances = [primary];
  const { url, context } = primary;

  return {
    url,
    context,
    mailbox,
    mediaDirectory,
    /** Starts another server on the same database, media directory, clock and stand-ins. */
    startReplica: async () => {
      const replica = await startInstance(getDependencies);
      instances.push(replica);
      return { url: replica.url, mailbox };
    },
    /** Sets the clock and settles what has fallen due, on every server at once. */
    setTime: async (time: string | Date) => {
      await waitForDueJobs(context);
      now = new Date(time);
      await Promise.all(instances.map((instance) => instance.runDueWork()));
    },
    /** Lists the notices sent to `pushToken`, newest first, once every due job has run. */
    listNotices: async (pushToken: string) => {
      await waitForDueJobs(context);
      return pushRecorder.listNotices(pushToken);
    },
    close: async () => {
      await Promise.all(instances.map((instance) => instance.close()));
      await Promise.all([mailbox.close(), deleteStorage()]);
    },
  };
};

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
