import type { ViewContext } from "@bothways/core/views/viewContext";
import type { Disk } from "flydrive";
import type { Logger } from "pino";
import type { DataSource } from "typeorm";

import type { AppleClient } from "./auth/appleClient";
import type { EventHub } from "./events/eventHub";
import type { Mailer } from "./lib/mailer";
import type { RateLimits } from "./lib/rateLimits";
import type { PurchaseVerifier } from "./membership/purchaseVerifier";
import type { PushSender } from "./notices/pushSender";

type Clock = { now: () => Date };

export type ServerSettings = {
  databaseUrl: string;
  databasePoolSize?: number;
  /** The API's address as phones reach it, with no trailing slash. Mail and media URLs begin with it. */
  publicUrl: string;
  /** Signs media URLs and keys the hashes of sign-in codes. */
  secretKey: string;
  allowedOrigins?: string[];
  trustedProxies?: string[];
  /** The web app's address, with no trailing slash. Link pages offer it beside the phone app. */
  webAppUrl?: string;
  /** A web build to serve beside the API. */
  webDirectory?: string;
  termsUrl?: string;
  privacyUrl?: string;
};

export type ServerDependencies = {
  settings: ServerSettings;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  storage: Disk;
  pushSender?: PushSender;
  purchaseVerifier?: PurchaseVerifier;
  appleClient?: AppleClient;
};

export type ServerContext = ServerDependencies & {
  database: DataSource;
  rateLimits: RateLimits;
  eventHub: EventHub;
};

/** The signed-in user, as of the start of the request. */
export type Viewer = { id: string; coupleId: string | null; partnerId: string | null };

export type UserContext = ServerContext & ViewContext & { viewer: Viewer };
