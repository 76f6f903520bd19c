import type { CoupleDiff } from "@bothways/core/rules/diff";
import type { EntityManager } from "typeorm";

import { UserEntity } from "../entities/accounts";
import { CheckInEntity, LiveSessionEntity } from "../entities/activity";
import { CoupleEntity } from "../entities/couples";
import { GiftEntity } from "../entities/gifts";
import { GoalEntity, WeekEntity } from "../entities/goals";
import { MessageEntity } from "../entities/messages";
import type { CoupleVersion } from "./loadCoupleStates";
import { runStatement } from "./statement";

export type JobSpec = { name: string; payload: unknown; maxAttempts: number; priority: number };

type Table = { name: string; columns: object };

const TABLES: [keyof CoupleDiff, Table][] = [
  ["couples", CoupleEntity.options],
  ["users", UserEntity.options],
  ["goals", GoalEntity.options],
  ["weeks", WeekEntity.options],
  ["gifts", GiftEntity.options],
  ["liveSessions", LiveSessionEntity.options],
  ["checkIns", CheckInEntity.options],
  ["messages", MessageEntity.options],
];

const IS_LOCKED_SQL = "EXISTS (SELECT FROM couple_lock)";

// The two forms of `couple_lock`: the caller already holds the lock, or takes it if nobody has since the load.
const HELD_LOCK_SQL = "SELECT";
const CONDITIONAL_LOCK_SQL = "UPDATE couples SET id = id WHERE id = $2 AND xmin = $3 RETURNING id";

const buildInsertSql = ({ name }: Table, parameterIndex: number) =>
  `INSERT INTO ${name} SELECT * FROM json_populate_recordset(NULL::${name}, $${parameterIndex}) WHERE ${IS_LOCKED_SQL}`;

// An upsert always finds its rows by primary key, whereas a join in UPDATE … FROM may scan the table.
const buildUpdateSql = (table: Table, parameterIndex: number) => {
  const assignments = Object.keys(table.columns)
    .filter((column) => column !== "id")
    .map((column) => `"${column}" = excluded."${column}"`);
  return `${buildInsertSql(table, parameterIndex)} ON CONFLICT (id) DO UPDATE SET ${assignments.join(", ")}`;
};

const SQL_BUILDERS = [
  ["inserted", buildInsertSql],
  ["updated", buildUpdateSql],
] as const;

const ADD_JOBS_SQL = `
  SELECT count(*), ${IS_LOCKED_SQL} AS "isSaved" FROM graphile_worker.add_jobs(
    ARRAY(SELECT spec FROM json_populate_recordset(NULL::graphile_worker.job_spec, $1) spec))
  WHERE json_array_length($1) > 0 AND ${IS_LOCKED_SQL}`;

const toGraphileJobSpec = ({ name, payload, maxAttempts, priority }: JobSpec) => ({
  identifier: name,
  payload,
  max_attempts: maxAttempts,
  priority,
});

type Changes = {
  diffs: CoupleDiff[];
  jobs: JobSpec[];
  /** For a couple that was loaded without its lock: nothing is saved unless it is still at this version. */
  expectedVersion?: CoupleVersion;
};

/** Writes the rows of `diffs` and queues `jobs` in one statement. Resolves to whether they were saved. */
export const saveChanges = async (
  manager: EntityManager,
  { diffs, jobs, expectedVersion }: Changes,
) => {
  const values = [JSON.stringify(jobs.map(toGraphileJobSpec))];
  if (expectedVersion) values.push(expectedVersion.coupleId, expectedVersion.xmin);
  const clauses = [`couple_lock AS (${expectedVersion ? CONDITIONAL_LOCK_SQL : HELD_LOCK_SQL})`];

  for (const [recordType, table] of TABLES) {
    for (const [operation, buildSql] of SQL_BUILDERS) {
      const rows = diffs.flatMap((diff): object[] => diff[recordType][operation]);
      if (rows.length === 0) continue;
      values.push(JSON.stringify(rows));
      clauses.push(`${operation}_${table.name} AS (${buildSql(table, values.length)})`);
    }
  }

  const hasRows = clauses.length > 1;
  if (!hasRows && jobs.length === 0 && !expectedVersion) return true;

  const [result] = await runStatement<{ isSaved: boolean }>(
    manager,
    `WITH ${clauses.join(", ")} ${ADD_JOBS_SQL}`,
    values,
  );
  return result?.isSaved === true;
};
