import { createTemporaryDatabase } from "@bothways/test/server/database";
import { Client } from "pg";
import { expect, onTestFinished, test } from "vitest";

import { checkPortIsFree } from "../lib/listener";
import { prepareDatabase } from "./database";
import { findDatabaseRemedy } from "./databaseRemedies";

test("creates and migrates a database that does not exist", async () => {
  const database = await createTemporaryDatabase();
  await database.drop();
  await prepareDatabase(database.url);
  onTestFinished(database.drop);

  const client = new Client(database.url);
  await client.connect();
  onTestFinished(() => client.end());
  expect((await client.query("SELECT id FROM users")).rows).toEqual([]);
});

test("names the address at which PostgreSQL does not answer", async () => {
  const address = `127.0.0.1:${await checkPortIsFree(0)}`;
  await expect(prepareDatabase(`postgres://robin@${address}/bothways`)).rejects.toThrow(
    `PostgreSQL isn't answering at ${address}`,
  );
});

test.each([
  ["28000", 'role "robin" does not exist', 'CREATE ROLE "robin" LOGIN CREATEDB'],
  ["28000", 'Ident authentication failed for user "robin"', "postgres://USER:PASSWORD@"],
  ["28P01", 'password authentication failed for user "robin"', "postgres://robin:PASSWORD@"],
  [undefined, "SASL: client password must be a string", "postgres://robin:PASSWORD@"],
  ["42501", "permission denied to create database", 'ALTER ROLE "robin" CREATEDB'],
  ["42501", "permission denied for schema public", 'ALTER DATABASE "bothways" OWNER TO "robin"'],
])("gives the remedy for %s, %s", (code, message, command) => {
  const error = Object.assign(new Error(message), { code });
  expect(findDatabaseRemedy(error, "postgres://robin@localhost/bothways")).toContain(command);
});
