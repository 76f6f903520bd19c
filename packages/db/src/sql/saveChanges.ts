import type { CoupleDiff } from "@bothways/core/rules/diff";
import type { EntityManager } from "typeorm";

import { UserEntity } from "../entities/accounts";
import { CheckInEntity, LiveSessionEntity } from "../entities/activity";
import { CoupleEntity } from "../entities/couples";
import { GiftEntity } from "../entities/gifts";
import { GoalEntity, WeekEntity } from "../entities/goals";
import { MessageEntity } from "../entities/messages";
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

const buildInsertSql = ({ name }: Table, parameterIndex: number) =>
  `INSERT INTO ${name} SELECT * FROM json_populate_recordset(NULL::${name}, $${parameterIndex})`;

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
  SELECT count(*) FROM graphile_worker.add_jobs(
    ARRAY(SELECT spec FROM json_populate_recordset(NULL::graphile_worker.job_spec, $1) spec))
  WHERE json_array_length($1) > 0`;

const toGraphileJobSpec = ({ name, payload, maxAttempts, priority }: JobSpec) => ({
  identifier: name,
  payload,
  max_attempts: maxAttempts,
  priority,
});

/** Writes the rows of `diffs` and queues `jobs` in one statement, however many couples they cover. */
export const saveChanges = async (
  manager: EntityManager,
  { diffs, jobs }: { diffs: CoupleDiff[]; jobs: JobSpec[] },
) => {
  const values = [JSON.stringify(jobs.map(toGraphileJobSpec))];
  const writes: string[] = [];

  for (const [recordType, table] of TABLES) {
    for (const [operation, buildSql] of SQL_BUILDERS) {
      const rows = diffs.flatMap((diff): object[] => diff[recordType][operation]);
      if (rows.length === 0) continue;
      values.push(JSON.stringify(rows));
      writes.push(`${operation}_${table.name} AS (${buildSql(table, values.length)})`);
    }
  }

  if (writes.length > 0)
    await runStatement(manager, `WITH ${writes.join(", ")} ${ADD_JOBS_SQL}`, values);
  else if (jobs.length > 0) await runStatement(manager, ADD_JOBS_SQL, values);
};
