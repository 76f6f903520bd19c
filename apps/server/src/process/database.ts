import { createDataSource } from "@bothways/db/dataSource";
import { MigrationExecutor } from "typeorm";

import { ConfigurationError } from "./runProgram";

/** Returns the number of migrations that the database lacks, or explains why it cannot be reached. */
export const countPendingMigrations = async (url: string) => {
  const database = await createDataSource({ url })
    .initialize()
    .catch((error: NodeJS.ErrnoException) => {
      // A refusal from a host with several addresses is an AggregateError, whose message is empty.
      throw new ConfigurationError(
        `Cannot connect to DATABASE_URL: ${error.message || error.code}`,
      );
    });
  try {
    return (await new MigrationExecutor(database).getPendingMigrations()).length;
  } finally {
    await database.destroy();
  }
};

export const assertDatabaseReady = async (url: string) => {
  if ((await countPendingMigrations(url)) > 0)
    throw new ConfigurationError("The database has pending migrations. Run: npm run migrate");
};
