import { createAppleClient } from "../auth/appleClient";
import type { ServerDependencies } from "../context";
import { createLogger } from "../lib/logger";
import { createSmtpMailer } from "../lib/mailer";
import { createDirectoryStorage, createS3Storage } from "../lib/storage";
import type { Environment } from "./environment";

/** Builds the production dependencies. To connect a push service or a store, add it to the result. */
export const createDependencies = async (
  environment: Environment,
): Promise<ServerDependencies> => ({
  settings: {
    databaseUrl: environment.DATABASE_URL,
    databasePoolSize: environment.DATABASE_POOL_SIZE,
    publicUrl: environment.PUBLIC_URL,
    secretKey: environment.SECRET_KEY,
    allowedOrigins: environment.ALLOWED_ORIGINS,
    trustedProxies: environment.TRUSTED_PROXIES,
    webAppUrl: environment.WEB_DIR && environment.PUBLIC_URL,
    webDirectory: environment.WEB_DIR,
    termsUrl: environment.TERMS_URL,
    privacyUrl: environment.PRIVACY_URL,
  },
  clock: { now: () => new Date() },
  logger: createLogger(environment.LOG_LEVEL),
  mailer: createSmtpMailer({ url: environment.SMTP_URL, from: environment.MAIL_FROM }),
  storage: environment.s3
    ? await createS3Storage(environment.s3)
    : createDirectoryStorage(environment.MEDIA_DIR),
  appleClient: environment.apple && (await createAppleClient(environment.apple)),
});
