import type { ServerContext } from "@bothways/server/context";

type Database = ServerContext["database"];

// A schema of its own keeps the table apart from the application's entities and migrations.
const CREATE_TABLE_SQL = `
  CREATE SCHEMA IF NOT EXISTS development;
  CREATE TABLE IF NOT EXISTS development.clock AS SELECT 0::bigint AS offset_ms`;

/** A clock that runs at an offset from real time. The offset is stored, so a restart keeps it. */
export const createMovableClock = () => {
  let offsetMs = 0;

  return {
    now: () => new Date(Date.now() + offsetMs),
    loadOffset: async (database: Database) => {
      await database.query(CREATE_TABLE_SQL);
      const [row] = await database.query("SELECT offset_ms FROM development.clock");
      offsetMs = Number(row.offset_ms);
    },
    setTime: async (database: Database, time: Date) => {
      offsetMs = time.getTime() - Date.now();
      await database.query("UPDATE development.clock SET offset_ms = $1", [offsetMs]);
    },
  };
};
