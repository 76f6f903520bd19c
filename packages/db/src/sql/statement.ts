import type { PoolClient, QueryResultRow } from "pg";
import type { EntityManager } from "typeorm";

const statementNames = new Map<string, string>();

const getStatementName = (text: string) => {
  const name = statementNames.get(text) ?? `bothways_${statementNames.size}`;
  statementNames.set(text, name);
  return name;
};

/**
 * Runs `text` as a prepared statement, which TypeORM's `query` cannot do, inside `manager`'s
 * transaction if it has one. `text` must come from a bounded set: each connection keeps every plan.
 */
export const runStatement = async <Row extends QueryResultRow>(
  manager: EntityManager,
  text: string,
  values: unknown[],
) => {
  const queryRunner = manager.queryRunner ?? manager.dataSource.createQueryRunner();
  try {
    const client: PoolClient = await queryRunner.connect();
    const { rows } = await client.query<Row>({ name: getStatementName(text), text, values });
    return rows;
  } finally {
    if (!manager.queryRunner) await queryRunner.release();
  }
};

/** Converts, in place, each string in a JSON value whose key names an instant (`at`, `…At`) to a Date. */
export const reviveInstants = <Value>(value: Value): Value => {
  if (Array.isArray(value)) {
    for (const item of value) reviveInstants(item);
  } else if (typeof value === "object" && value !== null) {
    const record = value as Record<string, unknown>;
    for (const key in record) {
      const field = record[key];
      if (typeof field === "object") reviveInstants(field);
      else if (typeof field === "string" && (key === "at" || key.endsWith("At")))
        record[key] = new Date(field);
    }
  }
  return value;
};
