import { fileURLToPath } from "node:url";

import { defineConfig } from "vitest/config";

const DATABASE_OPTIONS = {
  globalSetup: "test/server/globalSetup.ts",
  testTimeout: 30_000,
  hookTimeout: 30_000,
  // Importing the server once for each worker, instead of each file, halves the run's CPU time.
  isolate: false,
};

export default defineConfig({
  test: {
    // Each server test file holds up to 17 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    projects: [
      { test: { name: "core", include: ["packages/core/**/*.test.ts"] } },
      {
        test: {
          ...DATABASE_OPTIONS,
          name: "server",
          include: ["apps/server/**/*.test.ts", "packages/db/**/*.test.ts", "dev/**/*.test.ts"],
        },
      },
      {
        resolve: { alias: { "@": fileURLToPath(new URL("apps/mobile", import.meta.url)) } },
        test: {
          ...DATABASE_OPTIONS,
          name: "mobile",
          include: ["apps/mobile/**/*.test.ts", "test/offline/**/*.test.ts"],
          env: { TZ: "UTC" },
        },
      },
    ],
  },
});
