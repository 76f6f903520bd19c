import { readdir } from "node:fs/promises";

import { waitForDueJobs } from "./jobs";
import type { TestServer } from "./testServer";

const LIST_TABLES_SQL = `
  SELECT format('%I.%I', schemaname, tablename) AS name
  FROM pg_tables WHERE schemaname IN ('public', 'graphile_worker')`;

/** Returns every row of every table, the job queue included, as one line of JSON each. */
export const dumpDatabase = async ({ context }: TestServer) => {
  await waitForDueJobs(context);
  const tables: { name: string }[] = await context.database.query(LIST_TABLES_SQL);
  const rows: { json: string }[] = await context.database.query(
    tables.map(({ name }) => `SELECT to_json(t)::text AS json FROM ${name} t`).join(" UNION ALL "),
  );
  return rows.map((row) => row.json).join("\n");
};

/** Lists the files stored for `mediaKey`, once every due job has run. */
export const listMediaFiles = async ({ context, mediaDirectory }: TestServer, mediaKey: string) => {
  await waitForDueJobs(context);
  const paths = await readdir(mediaDirectory, { recursive: true });
  return paths.filter((path) => path.includes(mediaKey));
};
