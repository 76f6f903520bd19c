// Fails at once, and not minutes into the run, if the tests' two outside programs are missing.
import { findChromium } from "./browser/support/chromium";
import { getDatabaseUrl, runAdminQuery } from "./server/database";

try {
  findChromium();
  await runAdminQuery("SELECT 1").catch((cause: NodeJS.ErrnoException) => {
    const { host } = new URL(getDatabaseUrl());
    throw new Error(
      `Cannot connect to PostgreSQL at ${host} (${cause.message || cause.code}). Start it, or set DATABASE_URL.`,
    );
  });
} catch (error) {
  console.error(String(error));
  process.exit(1);
}
