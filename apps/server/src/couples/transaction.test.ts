import { randomUUID } from "node:crypto";

import { addCheckIn } from "@bothways/core/rules/checkIns";
import {
  createCheckIn,
  createCoupleWithGoal,
  getGoal,
  leaveCouple,
} from "@bothways/test/server/scenarios";
import { setUpTestServer } from "@bothways/test/server/setUpTestServer";
import { describe, expect, test } from "vitest";

import { createUserContext } from "../userContext";
import { runOptimisticCoupleTransaction } from "./transaction";

const server = await setUpTestServer();

/** Checks in as Alex, and runs `competingWrite` between the first attempt's load and its save. */
const checkInDuring = ({ alex, sam, couple }, competingWrite) => {
  const context = createUserContext(server.context, {
    id: alex.id,
    coupleId: couple.id,
    partnerId: sam.id,
  });
  const input = { id: randomUUID(), capturedAt: context.now };
  let competingResult;
  return runOptimisticCoupleTransaction(context, async ({ update, user }) => {
    await (competingResult ??= competingWrite());
    addCheckIn(update, user, { goal: update.goals[0], input });
  });
};

describe("an optimistic write that loses a race", () => {
  test("counts together with the other check-in, and notifies once", async () => {
    const scenario = await createCoupleWithGoal(server);
    const { alex, sam, goal } = scenario;

    await checkInDuring(scenario, () => createCheckIn(alex, goal));

    expect((await getGoal(alex, goal)).weeks[0].count).toBe(2);
    expect(await server.listNotices(sam.pushToken)).toHaveLength(2);
  });

  test("keeps a change that was made under the lock", async () => {
    const scenario = await createCoupleWithGoal(server);
    const { alex, goal } = scenario;

    await checkInDuring(scenario, () =>
      alex.callRoute("updateWeek", {
        params: { id: goal.id, weekIndex: 0 },
        body: { isRest: true },
      }),
    );

    expect((await getGoal(alex, goal)).weeks[0]).toMatchObject({ count: 1, isRest: true });
  });

  test("does not reopen a week that the timer closed", async () => {
    const scenario = await createCoupleWithGoal(server);

    await checkInDuring(scenario, () => server.setTime("2027-01-18T00:00:00Z"));

    expect((await getGoal(scenario.alex, scenario.goal)).weeks[0]).toMatchObject({
      count: 1,
      status: "missed",
    });
  });

  test("saves nothing once the couple is gone", async () => {
    const scenario = await createCoupleWithGoal(server);

    await expect(checkInDuring(scenario, () => leaveCouple(scenario.sam))).rejects.toMatchObject({
      code: "concurrentChange",
    });

    expect((await scenario.alex.callRoute("listCheckIns")).items).toEqual([]);
  });
});
