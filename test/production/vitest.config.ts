import { defineConfig } from "vitest/config";

const defineSuite = (name: string, timeoutMs: number) => ({
  test: {
    name,
    root: import.meta.dirname,
    include: [`${name}/*.test.ts`],
    testTimeout: timeoutMs,
    hookTimeout: timeoutMs,
    expect: { poll: { timeout: timeoutMs / 2 } },
  },
});

export default defineConfig({
  test: {
    // Each server process holds up to 17 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 2,
    projects: [
      defineSuite("smoke", 60_000),
      // These two wait for the server's real timeouts.
      defineSuite("faults", 180_000),
      defineSuite("cluster", 90_000),
    ],
  },
});
