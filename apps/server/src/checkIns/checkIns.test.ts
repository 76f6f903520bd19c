import { randomUUID } from "node:crypto";

import {
  createActiveGoal,
  createCheckIn,
  createPairedCouple,
} from "@bothways/test/server/scenarios";
import { DEFAULT_TEST_TIME, startTestServer } from "@bothways/test/server/testServer";
import { afterAll, beforeEach, expect, test } from "vitest";

const server = await startTestServer();
afterAll(server.close);
beforeEach(() => server.setTime(DEFAULT_TEST_TIME));

test("twenty check-ins sent at once, each three times, give twenty rows and twenty notices", async () => {
  const { alex, sam } = await createPairedCouple(server);
  const goal = await createActiveGoal(alex, sam);
  const ids = Array.from({ length: 20 }, () => randomUUID());

  await Promise.all([...ids, ...ids, ...ids].map((id) => createCheckIn(alex, goal, { id })));

  expect((await sam.callRoute("listCheckIns")).items).toHaveLength(20);
  expect((await sam.callRoute("getHome")).goals[0].weeks[0].count).toBe(20);
  expect(await server.listNotices(sam.pushToken)).toHaveLength(20);
});
