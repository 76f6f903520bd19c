import { createTemporaryDatabase } from "@bothways/test/server/database";
import { afterEach, beforeEach, expect, test } from "vitest";

import { createDataSource } from "./dataSource";

let database;
let dataSource;

beforeEach(async () => {
  database = await createTemporaryDatabase(process.env.TEST_TEMPLATE_DATABASE);
  dataSource = await createDataSource({ url: database.url }).initialize();
});

afterEach(async () => {
  await dataSource.destroy();
  await database.drop();
});

const listTableNames = async () => {
  const rows = await dataSource.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'",
  );
  return rows.map((row) => row.tablename).toSorted();
};

test("the migrated schema needs no change to match the entities", async () => {
  const { upQueries } = await dataSource.driver.createSchemaBuilder().log();

  expect(upQueries.map(({ query }) => query)).toEqual([]);
});

test("every migrated table has an entity", async () => {
  const entityTableNames = dataSource.entityMetadatas.map(({ tableName }) => tableName);

  expect(await listTableNames()).toEqual(entityTableNames.toSorted());
});

test("reverting every migration leaves no table", async () => {
  for (let index = 0; index < dataSource.migrations.length; index += 1) {
    await dataSource.undoLastMigration();
  }

  expect(await listTableNames()).toEqual([]);
});
