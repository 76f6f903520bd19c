import { emailSchema } from "@bothways/core/contract/auth";
import { ApiError } from "@bothways/core/errors";
import { migrateDatabase } from "@bothways/db/dataSource";
import { z } from "zod";

import type { ServerContext } from "./context";
import { createServer } from "./createServer";
import { endMembership, grantMembership } from "./membership/operator";
import { assertDatabaseReady, countPendingMigrations } from "./process/database";
import { createDependencies } from "./process/dependencies";
import {
  databaseEnvironmentSchema,
  loadEnvironment,
  serverEnvironmentSchema,
} from "./process/environment";
import { ConfigurationError, runProgram } from "./process/runProgram";

const USAGE = `Usage:
  npm run migrate
  npm run membership grant <email> <YYYY-MM-DD>   valid through that day, UTC
  npm run membership end <email>`;

const expirySchema = z.iso
  .date("The last day must be a date in the form YYYY-MM-DD.")
  .transform((lastDay) => new Date(`${lastDay}T23:59:59Z`))
  .refine((expiresAt) => expiresAt > new Date(), "The last day must not be in the past.");

const parseArgument = <Output>(schema: z.ZodType<Output>, argument: string | undefined) => {
  const result = schema.safeParse(argument);
  if (result.success) return result.data;
  throw new ConfigurationError(`${result.error.issues[0]?.message}\n${USAGE}`);
};

const runWithServer = async (action: (context: ServerContext) => Promise<void>) => {
  const environment = loadEnvironment(serverEnvironmentSchema);
  await assertDatabaseReady(environment.DATABASE_URL);
  const server = await createServer(await createDependencies(environment));
  try {
    await action(server.context);
  } catch (error) {
    throw error instanceof ApiError ? new ConfigurationError(error.message) : error;
  } finally {
    await server.close();
  }
};

const runMigrate = async () => {
  const { DATABASE_URL } = loadEnvironment(databaseEnvironmentSchema);
  const pendingCount = await countPendingMigrations(DATABASE_URL);
  await migrateDatabase(DATABASE_URL);
  console.log(`The database is up to date. Migrations applied: ${pendingCount}.`);
};

const runGrant = async (email: string, expiresAt: Date) => {
  await runWithServer((context) => grantMembership(context, { email, expiresAt }));
  console.log(`Granted ${email} a membership until ${expiresAt.toISOString()}.`);
};

const runEnd = async (email: string) => {
  await runWithServer((context) => endMembership(context, email));
  console.log(`Ended every membership that ${email} owns.`);
};

await runProgram(() => {
  const [command, action, email, lastDay] = process.argv.slice(2);
  if (command === "migrate" && action === undefined) return runMigrate();
  if (command === "membership" && action === "grant")
    return runGrant(parseArgument(emailSchema, email), parseArgument(expirySchema, lastDay));
  if (command === "membership" && action === "end")
    return runEnd(parseArgument(emailSchema, email));
  throw new ConfigurationError(USAGE);
});
