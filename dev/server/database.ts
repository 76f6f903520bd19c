import { migrateDatabase } from "@bothways/db/dataSource";
import { Client, escapeIdentifier } from "pg";

import { SetupError } from "../lib/command";
import { findDatabaseRemedy } from "./databaseRemedies";

const CONNECT_TIMEOUT_MS = 5000;
const UNKNOWN_DATABASE_CODE = "3D000";

const runQuery = async (connectionString: string, sql: string) => {
  const client = new Client({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  try {
    await client.connect();
    await client.query(sql);
  } finally {
    await client.end();
  }
};

const createDatabase = (databaseUrl: string) => {
  const url = new URL(databaseUrl);
  const name = escapeIdentifier(decodeURIComponent(url.pathname.slice(1)));
  url.pathname = "postgres";
  return runQuery(url.href, `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
};

/** Creates the database of `databaseUrl` if it does not exist, and migrates it. */
export const prepareDatabase = async (databaseUrl: string) => {
  try {
    await runQuery(databaseUrl, "SELECT").catch((error: NodeJS.ErrnoException) => {
      if (error.code !== UNKNOWN_DATABASE_CODE) throw error;
      return createDatabase(databaseUrl);
    });
    await migrateDatabase(databaseUrl);
  } catch (error) {
    const remedy = error instanceof Error && findDatabaseRemedy(error, databaseUrl);
    throw remedy ? new SetupError(remedy) : error;
  }
};
