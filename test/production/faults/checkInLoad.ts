import { randomUUID } from "node:crypto";
import { setTimeout as delay } from "node:timers/promises";

import { expect, onTestFinished } from "vitest";

import type { Deployment, ServerProcess } from "../deployment";
import { createGrantedCouple, type GrantedCouple, queryDatabase } from "../scenarios";

const COUPLE_COUNT = 4;
const WRITERS_PER_COUPLE = 4;
// Keeps each user under the limit of 600 writes a minute.
const MAX_CHECK_INS_PER_WRITER = 120;
const MAX_DURATION_MS = 150_000;
const RETRY_DELAY_MS = 100;
const PROGRESS_STEP = 60;

/** Posts check-ins from 16 writers. Like the phone, a writer repeats an id until it is acknowledged. */
export const startCheckInLoad = async (deployment: Deployment, server: ServerProcess) => {
  const couples = await Promise.all(
    Array.from({ length: COUPLE_COUNT }, () => createGrantedCouple(deployment, server)),
  );
  const acknowledgedIds: string[] = [];
  /** The distinct failures, each as "<status> <error code>" or "no response". */
  const failures = new Set<string>();
  let isStopping = false;
  let deadlineMs = Date.now() + MAX_DURATION_MS;
  onTestFinished(() => {
    deadlineMs = 0;
  });

  const postUntilAcknowledged = async ({ alex, goal }: GrantedCouple) => {
    const body = { id: randomUUID(), goalId: goal.id };
    while (Date.now() < deadlineMs) {
      const response = await alex.sendRequest("createCheckIn", { body }).catch(() => undefined);
      if (response?.body.id === body.id) {
        acknowledgedIds.push(body.id);
        return;
      }
      failures.add(response ? `${response.status} ${response.body.error.code}` : "no response");
      await delay(RETRY_DELAY_MS);
    }
  };

  const runWriter = async (couple: GrantedCouple) => {
    for (let count = 0; count < MAX_CHECK_INS_PER_WRITER && !isStopping; count += 1)
      await postUntilAcknowledged(couple);
  };

  const writers = couples.flatMap((couple) =>
    Array.from({ length: WRITERS_PER_COUPLE }, () => runWriter(couple)),
  );

  return {
    failures,
    waitForProgress: () =>
      expect
        .poll(() => acknowledgedIds.length)
        .toBeGreaterThan(acknowledgedIds.length + PROGRESS_STEP),
    /** Resolves with the sorted ids once every check-in in progress has been acknowledged. */
    stop: async () => {
      isStopping = true;
      await Promise.all(writers);
      return acknowledgedIds.toSorted();
    },
  };
};

/** Asserts that the database holds exactly the check-ins `ids`, and that the weeks count each once. */
export const expectStoredOnce = async (deployment: Deployment, ids: string[]) => {
  const [stored] = await queryDatabase(
    deployment,
    `SELECT ARRAY(SELECT id::text FROM check_ins ORDER BY check_ins.id) AS ids,
            (SELECT sum(count)::int FROM weeks) AS "weekTotal"`,
  );
  expect(stored).toEqual({ ids, weekTotal: ids.length });
};
