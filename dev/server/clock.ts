import type { ServerContext } from "@bothways/server/context";

type Database = ServerContext["database"];

// A schema of its own keeps the table apart from the application's entities and migrations.
// The lock is needed because IF NOT EXISTS fails when two transactions create the object at once.
export const CREATE_CLOCK_TABLE_SQL = `
  SELECT pg_advisory_xact_lock(hashtext('development.clock'));
  CREATE SCHEMA IF NOT EXISTS development;
  CREATE TABLE IF NOT EXISTS development.clock AS SELECT 0::bigint AS offset_ms`;

/** A clock that runs `offsetMs` ahead of real time. */
export const createOffsetClock = () => {
  const clock = { offsetMs: 0, now: (): Date => new Date(Date.now() + clock.offsetMs) };
  return clock;
};

export const loadClockOffset = async (database: Database) => {
  const [row] = await database.query("SELECT offset_ms FROM development.clock");
  return Number(row.offset_ms);
};

/** Stores `offsetMs`, so that a restart keeps the time. */
export const saveClockOffset = async (database: Database, offsetMs: number) => {
  await database.query("UPDATE development.clock SET offset_ms = $1", [offsetMs]);
};
