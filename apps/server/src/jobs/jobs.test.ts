import { waitForDueJobs } from "@bothways/test/server/jobs";
import { startTestServer } from "@bothways/test/server/testServer";
import { afterAll, beforeEach, expect, test } from "vitest";

import { unlockAbandonedJobs } from "./jobTimeout";
import { purgeExpiredRows } from "./purgeExpiredRows";
import { createJob, queueJobs } from "./queue";

const server = await startTestServer();
afterAll(server.close);
const { context } = server;
const { database } = context;

beforeEach(() => database.query("DELETE FROM graphile_worker._private_jobs"));

const job = createJob("deleteMediaFiles", { mediaKeys: [] });

const listLockOwners = () => database.query("SELECT locked_by FROM graphile_worker.jobs");

const queueLockedJob = ({ lockAge, attempts = 1 }: { lockAge: string; attempts?: number }) =>
  database.transaction(async (manager) => {
    await queueJobs(manager, [job]);
    await manager.query(
      `UPDATE graphile_worker._private_jobs
       SET locked_by = 'other-runner', locked_at = now() - $1::interval, attempts = $2`,
      [lockAge, attempts],
    );
  });

test("a job locked for longer than any job may run is run again", async () => {
  await queueLockedJob({ lockAge: "21 seconds" });

  await unlockAbandonedJobs(context);
  await waitForDueJobs(context);

  expect(await listLockOwners()).toEqual([]);
});

test("a job that may still be running keeps its lock", async () => {
  await queueLockedJob({ lockAge: "1 second" });

  await unlockAbandonedJobs(context);

  expect(await listLockOwners()).toEqual([{ locked_by: "other-runner" }]);
});

test("a job abandoned during its last attempt is purged", async () => {
  await queueLockedJob({ lockAge: "21 seconds", attempts: job.maxAttempts });

  await unlockAbandonedJobs(context);
  await purgeExpiredRows(context);

  expect(await listLockOwners()).toEqual([]);
});

test("jobs can still be queued once the task id sequence has reached its maximum", async () => {
  await database.query(
    "SELECT setval(pg_get_serial_sequence('graphile_worker._private_tasks', 'id'), 2147483647)",
  );

  await expect(queueJobs(database.manager, [job])).resolves.toBe(true);
});
