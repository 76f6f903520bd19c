import { once } from "node:events";

import { getDatabaseUrl } from "@bothways/test/server/database";
import { Client } from "pg";
import { expect, onTestFinished, test } from "vitest";

import { SERVER_CONNECTION_OPTIONS } from "./connectionOptions";

test("a connection whose query timed out cannot be used again", async () => {
  const client = new Client({
    ...SERVER_CONNECTION_OPTIONS,
    connectionString: getDatabaseUrl("postgres"),
    query_timeout: 10,
  });
  await client.connect();
  onTestFinished(() => client.end());
  const disconnection = once(client, "error");

  await expect(client.query("SELECT pg_sleep(5)")).rejects.toThrow("Query read timeout");
  await disconnection;

  await expect(client.query("SELECT 1")).rejects.toThrow("not queryable");
});
