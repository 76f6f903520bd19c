import { migrateDatabase } from "@bothways/db/dataSource";
import { runQuery } from "@bothways/test/server/database";
import { escapeIdentifier } from "pg";

import { SetupError } from "../lib/command";
import { CREATE_CLOCK_TABLE_SQL } from "./clock";
import { findDatabaseRemedy } from "./databaseRemedies";

const UNKNOWN_DATABASE_CODE = "3D000";
// duplicate_database, or unique_violation when two CREATE DATABASE statements overlap.
const DUPLICATE_DATABASE_CODE = /^(42P04|23505)$/;

const createDatabase = async (databaseUrl: string) => {
  const url = new URL(databaseUrl);
  const name = escapeIdentifier(decodeURIComponent(url.pathname.slice(1)));
  url.pathname = "postgres";
  const sql = `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`;
  await runQuery(url.href, sql).catch((error: NodeJS.ErrnoException) => {
    if (!DUPLICATE_DATABASE_CODE.test(error.code ?? "")) throw error;
  });
};

/** Creates the database of `databaseUrl` if it does not exist, and migrates it. */
export const prepareDatabase = async (databaseUrl: string) => {
  try {
    await runQuery(databaseUrl, "SELECT").catch((error: NodeJS.ErrnoException) => {
      if (error.code !== UNKNOWN_DATABASE_CODE) throw error;
      return createDatabase(databaseUrl);
    });
    await migrateDatabase(databaseUrl);
    await runQuery(databaseUrl, CREATE_CLOCK_TABLE_SQL);
  } catch (error) {
    const remedy = error instanceof Error && findDatabaseRemedy(error, databaseUrl);
    throw remedy ? new SetupError(remedy) : error;
  }
};
