import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    // Each server test file holds up to 17 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    projects: [
      { test: { name: "core", include: ["packages/core/**/*.test.ts"] } },
      {
        test: {
          name: "server",
          include: ["apps/server/**/*.test.ts", "packages/db/**/*.test.ts", "dev/**/*.test.ts"],
          globalSetup: "test/server/globalSetup.ts",
          testTimeout: 30_000,
          hookTimeout: 30_000,
        },
      },
    ],
  },
});
