import { createTemporaryDatabase, runQuery } from "@bothways/test/server/database";
import { expect, onTestFinished, test } from "vitest";

import { requireFreePort } from "../lib/listener";
import { prepareDatabase } from "./database";
import { findDatabaseRemedy } from "./databaseRemedies";

test.each([1, 3])(
  "creates and migrates a missing database, with %i calls at once",
  async (callCount) => {
    const database = await createTemporaryDatabase();
    await database.drop();
    onTestFinished(database.drop);

    await Promise.all(Array.from({ length: callCount }, () => prepareDatabase(database.url)));

    expect((await runQuery(database.url, "SELECT id FROM users")).rows).toEqual([]);
  },
);

test("names the address at which PostgreSQL does not answer", async () => {
  const address = `127.0.0.1:${await requireFreePort(0)}`;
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
