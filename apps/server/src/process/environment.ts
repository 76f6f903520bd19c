import { createPrivateKey } from "node:crypto";
import { existsSync } from "node:fs";
import { join, resolve } from "node:path";

import { z } from "zod";

import { ConfigurationError } from "./runProgram";

const MIN_SECRET_LENGTH = 32;
// A random 32-character hex string has fewer than 8 distinct characters once in 25 million.
const MIN_SECRET_DISTINCT_CHARACTERS = 8;

const S3_VARIABLES = ["S3_ENDPOINT", "S3_BUCKET", "S3_ACCESS_KEY_ID", "S3_SECRET_ACCESS_KEY"];
const APPLE_VARIABLES = ["APPLE_CLIENT_ID", "APPLE_TEAM_ID", "APPLE_KEY_ID", "APPLE_PRIVATE_KEY"];

const defineText = (message: string, isValid: (value: string) => boolean) =>
  z.string(message).refine(isValid, message);

const defineInteger = (min: number, max: number) => {
  const message = `must be an integer from ${min} to ${max}`;
  return z.coerce.number(message).int(message).min(min, message).max(max, message);
};

const defineList = (itemSchema: z.ZodType<string, string>) =>
  z
    .string()
    .transform((list) => list.split(",").map((item) => item.trim()))
    .pipe(z.array(itemSchema))
    .default([]);

const isEs256Key = (pem: string) => {
  try {
    const isP256 = createPrivateKey(pem).asymmetricKeyDetails?.namedCurve === "prime256v1";
    return isP256 && pem.startsWith("-----BEGIN PRIVATE KEY-----");
  } catch {
    return false;
  }
};

const httpUrlSchema = z.url({ protocol: /^https?$/, error: "must be an http:// or https:// URL" });

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: defineText("must be a URL such as postgres://user:password@host/database", (url) =>
    /^postgres(ql)?:\/\//.test(url),
  ),
});

const variablesSchema = databaseEnvironmentSchema.extend({
  DATABASE_POOL_SIZE: defineInteger(2, 1000).default(10),
  PROCESS_ROLE: z.enum(["all", "api", "jobs"], "must be all, api or jobs").default("all"),
  LOG_LEVEL: z
    .enum(["debug", "info", "warn", "error"], "must be debug, info, warn or error")
    .default("info"),
  HOST: z.string().default("127.0.0.1"),
  PORT: defineInteger(0, 65_535).default(3000),
  PUBLIC_URL: httpUrlSchema.transform((url) => url.replace(/\/+$/, "")),
  SECRET_KEY: defineText(
    `must be at least ${MIN_SECRET_LENGTH} random characters; generate one with: openssl rand -hex 32`,
    (key) => key.length >= MIN_SECRET_LENGTH && new Set(key).size >= MIN_SECRET_DISTINCT_CHARACTERS,
  ),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: "must be an smtp:// or smtps:// URL" }),
  MAIL_FROM: defineText("must be a sender such as Bothways <hello@example.com>", (sender) =>
    /\S@\S/.test(sender),
  ),
  MEDIA_DIR: z.string().overwrite(resolve).prefault(".data/media"),
  S3_ENDPOINT: httpUrlSchema.optional(),
  S3_BUCKET: z.string().optional(),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  S3_REGION: z.string().default("us-east-1"),
  ALLOWED_ORIGINS: defineList(
    defineText(
      "must list origins such as https://app.example.com, with no path or trailing slash",
      (origin) => URL.parse(origin)?.origin === origin,
    ),
  ),
  TRUSTED_PROXIES: defineList(
    z.union(
      [
        z.enum(["loopback", "linklocal", "uniquelocal"]),
        z.ipv4(),
        z.ipv6(),
        z.cidrv4(),
        z.cidrv6(),
      ],
      "must list IP addresses, CIDR ranges, loopback, linklocal or uniquelocal",
    ),
  ),
  WEB_DIR: defineText("must be a directory that contains index.html", (directory) =>
    existsSync(join(directory, "index.html")),
  )
    .overwrite(resolve)
    .optional(),
  TERMS_URL: httpUrlSchema.optional(),
  PRIVACY_URL: httpUrlSchema.optional(),
  APPLE_CLIENT_ID: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: defineText("must be the PEM text of the .p8 key file", isEs256Key).optional(),
});

const checkVariableGroups = (variables: Record<string, unknown>, context: z.RefinementCtx) => {
  for (const group of [S3_VARIABLES, APPLE_VARIABLES]) {
    const setName = group.find((name) => variables[name] !== undefined);
    const message = `must be set together with ${setName}`;
    for (const name of group) {
      if (setName && variables[name] === undefined)
        context.addIssue({ code: "custom", path: [name], message });
    }
  }
};

type Variables = z.infer<typeof variablesSchema>;

const getS3Settings = ({
  S3_ENDPOINT: endpoint,
  S3_BUCKET: bucket,
  S3_ACCESS_KEY_ID: accessKeyId,
  S3_SECRET_ACCESS_KEY: secretAccessKey,
  S3_REGION: region,
}: Variables) =>
  endpoint && bucket && accessKeyId && secretAccessKey
    ? { endpoint, bucket, region, credentials: { accessKeyId, secretAccessKey } }
    : undefined;

const getAppleSettings = ({
  APPLE_CLIENT_ID: clientId,
  APPLE_TEAM_ID: teamId,
  APPLE_KEY_ID: keyId,
  APPLE_PRIVATE_KEY: privateKey,
}: Variables) =>
  clientId && teamId && keyId && privateKey ? { clientId, teamId, keyId, privateKey } : undefined;

export const serverEnvironmentSchema = variablesSchema
  // Without `when`, Zod skips this check once a variable has failed, and the report is incomplete.
  .superRefine(checkVariableGroups, { when: () => true })
  .transform((variables) => ({
    ...variables,
    s3: getS3Settings(variables),
    apple: getAppleSettings(variables),
  }));

export type Environment = z.infer<typeof serverEnvironmentSchema>;

/** Parses `variables`, of which an empty one counts as unset. The error names variables, never values. */
export const parseEnvironment = <Output>(
  schema: z.ZodType<Output>,
  variables: NodeJS.ProcessEnv,
) => {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(variables).filter(([, value]) => value !== "")),
  );
  if (result.success) return result.data;

  const problems = result.error.issues.map(
    ({ path, message }) => `  ${String(path[0])} ${message}`,
  );
  throw new ConfigurationError(
    ["Invalid settings (see .env.example):", ...new Set(problems)].join("\n"),
  );
};

/** Parses the process's environment. A `.env` in the working directory supplies the unset variables. */
export const loadEnvironment = <Output>(schema: z.ZodType<Output>) => {
  if (existsSync(".env")) process.loadEnvFile();
  return parseEnvironment(schema, process.env);
};
