import { migrateDatabase } from "@bothways/db/dataSource";

import { createTemporaryDatabase } from "./database";

/** Migrates one template database, which each test file then copies. */
export const setup = async () => {
  const template = await createTemporaryDatabase();
  await migrateDatabase(template.url);
  process.env.TEST_TEMPLATE_DATABASE = template.name;
  return template.drop;
};
