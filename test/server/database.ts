import { randomBytes } from "node:crypto";
import { userInfo } from "node:os";

import { Client, escapeIdentifier } from "pg";

const CONNECT_TIMEOUT_MS = 10_000;

/** Returns `DATABASE_URL` (by default localhost, as the system user), optionally with another database. */
export const getDatabaseUrl = (databaseName?: string) => {
  const url = new URL(process.env.DATABASE_URL ?? "postgres://localhost/bothways");
  // pg takes its default user from $USER, which may be unset.
  url.username ||= process.env.PGUSER ?? userInfo().username;
  if (databaseName) url.pathname = databaseName;
  return url.href;
};

/** Runs `sql` on a new connection to `connectionString`, and then closes it. */
export const runQuery = async (connectionString: string, sql: string) => {
  const client = new Client({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  try {
    await client.connect();
    return await client.query(sql);
  } finally {
    await client.end();
  }
};

export const runAdminQuery = (sql: string) => runQuery(getDatabaseUrl("postgres"), sql);

/** Creates a database with a random name: empty, or a copy of `templateName`. */
export const createTemporaryDatabase = async (templateName = "template0") => {
  const name = `bothways_test_${randomBytes(6).toString("hex")}`;
  await runAdminQuery(
    `CREATE DATABASE ${name} TEMPLATE ${escapeIdentifier(templateName)} ENCODING 'UTF8'`,
  );
  return {
    name,
    url: getDatabaseUrl(name),
    drop: async () => {
      await runAdminQuery(`DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
};
