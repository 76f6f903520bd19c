import { CheckInEntity } from "@bothways/db/entities/activity";
import { CoupleEntity } from "@bothways/db/entities/couples";
import { GiftEntity } from "@bothways/db/entities/gifts";
import { GoalEntity, WeekEntity } from "@bothways/db/entities/goals";
import { countNotices, listIds } from "@bothways/test/server/assertions";
import {
  createActiveGoal,
  createCheckIn,
  createGoal,
  createPairedCouple,
  deleteCheckIn,
  endGoal,
  openGift,
  setTimezone,
  updateGoal,
  wrapGift,
} from "@bothways/test/server/scenarios";
import { setUpTestServer } from "@bothways/test/server/setUpTestServer";
import { DEFAULT_TEST_TIME } from "@bothways/test/server/testServer";
import { addHours } from "date-fns/addHours";
import { min } from "date-fns/min";
import fc from "fast-check";
import { Any } from "typeorm";
import { expect, test } from "vitest";

import { settleOneCouple } from "./settlement";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 6 };
const COMMANDS_PER_RUN = 50;
const PROPERTY_TIMEOUT_MS = 120_000;

const TIMEZONES = [
  "UTC",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
  "Asia/Kathmandu",
  "America/Havana",
];

const server = await setUpTestServer();

/** Returns the record at `index` counted from the newest, wrapping around. */
const pickRecord = (records, index) => records.at(-1 - (index % records.length));

/** Each command gets its actor, whose `goals` are those that have been active, oldest first. */
const COMMANDS = {
  checkIn: async ({ user, goals, checkIns }) => {
    checkIns.push(await createCheckIn(user, goals.at(-1)));
  },
  syncLateCheckIn: async ({ user, goals, checkIns }, { recordIndex, hourCount, timezone }) => {
    const goal = pickRecord(goals, recordIndex);
    const capturedAt = min([addHours(goal.startDate, hourCount), server.context.clock.now()]);
    checkIns.push(await createCheckIn(user, goal, { capturedAt, timezone }));
  },
  deleteCheckIn: async ({ user, checkIns }, { recordIndex }) => {
    if (checkIns.length > 0) await deleteCheckIn(user, pickRecord(checkIns, recordIndex));
  },
  createGoal: async ({ user, goalIds }, { goalFields }) => {
    goalIds.push((await createGoal(user, goalFields)).id);
  },
  changeTarget: ({ user, goals }, { goalFields: { weeklyTarget } }) =>
    updateGoal(user, goals.at(-1), { weeklyTarget }),
  changeStart: ({ user, goals }, { goalFields: { start } }) =>
    updateGoal(user, goals.at(-1), { start }),
  endGoal: ({ user, goals }) => endGoal(user, goals.at(-1)),
  changeTimezone: ({ user }, { timezone }) => setTimezone(user, timezone),
  wrapGift: ({ user }) => wrapGift(user),
  openGift: async ({ user }) => {
    const { gifts } = await user.callRoute("getHome");
    const gift = gifts.find(({ receiverId }) => receiverId === user.id);
    if (gift) await openGift(user, gift);
  },
  advanceClock: (_actor, { hourCount }) =>
    server.setTime(addHours(server.context.clock.now(), hourCount)),
};

/** Relative frequencies. A command that is not listed has weight 1. */
const COMMAND_WEIGHTS = {
  checkIn: 3,
  syncLateCheckIn: 3,
  deleteCheckIn: 2,
  createGoal: 4,
  changeTimezone: 2,
  wrapGift: 4,
  advanceClock: 5,
};

const commandArbitrary = fc.record({
  name: fc.oneof(
    ...Object.keys(COMMANDS).map((name) => ({
      arbitrary: fc.constant(name),
      weight: COMMAND_WEIGHTS[name] ?? 1,
    })),
  ),
  actorIndex: fc.nat(1),
  recordIndex: fc.nat(2),
  hourCount: fc.integer({ min: 1, max: 200 }),
  timezone: fc.constantFrom(...TIMEZONES),
  goalFields: fc.record({
    weeklyTarget: fc.integer({ min: 1, max: 2 }),
    lengthWeeks: fc.integer({ min: 1, max: 2 }),
    start: fc.constantFrom("today", "today", "nextMonday"),
  }),
});

/** Runs a command. The server may refuse it as wrong for the state (409), and in no other way. */
const runCommand = async (actor, command) => {
  try {
    await COMMANDS[command.name](actor, command);
  } catch (error) {
    if (!error.message.includes("returned 409") || error.message.includes("concurrentChange"))
      throw error;
  }
};

const readRows = async (coupleId) => {
  const findRows = (entity, where) =>
    server.context.database.manager.find(entity, { where, order: { id: "ASC" } });
  const goals = await findRows(GoalEntity, { coupleId });
  const goalId = Any(listIds(goals));
  return {
    goals,
    couples: await findRows(CoupleEntity, { id: coupleId }),
    weeks: await findRows(WeekEntity, { goalId }),
    checkIns: await findRows(CheckInEntity, { goalId, isDeleted: false }),
    gifts: await findRows(GiftEntity, { coupleId }),
  };
};

const findById = (rows, id) => rows.find((row) => row.id === id);

const listActivatedGoals = ({ goalIds }, rows) =>
  goalIds
    .filter((id) => rows.weeks.some(({ goalId }) => goalId === id))
    .map((id) => findById(rows.goals, id));

const expectCountsToEqualRows = ({ weeks, checkIns }) => {
  for (const week of weeks) {
    const rowCount = checkIns.filter(
      ({ goalId, weekIndex }) => goalId === week.goalId && weekIndex === week.weekIndex,
    ).length;
    expect(week.count).toBe(rowCount);
    expect(week.dayCounts.reduce((total, dayCount) => total + dayCount)).toBe(rowCount);
    if (rowCount >= week.target) expect(week.status).toBe("met");
  }
};

const expectWeekResultsToPersist = (previousRows, rows) => {
  for (const { id, status, closedAt, target } of previousRows.weeks) {
    const week = findById(rows.weeks, id);
    if (status === "met") expect(week.status).toBe("met");
    if (closedAt) expect(week).toMatchObject({ closedAt, target });
  }
};

const expectOneActiveGoalAtMost = ({ goals }) => {
  const ownerIds = goals.filter(({ status }) => status === "active").map(({ ownerId }) => ownerId);
  expect(ownerIds).toEqual([...new Set(ownerIds)]);
};

const listEarnedGifts = ({ gifts }) => gifts.filter(({ status }) => status !== "wrapped");

const expectGiftsToBeEarned = (rows) => {
  for (const gift of listEarnedGifts(rows)) {
    const weeks = rows.weeks.filter(({ goalId }) => goalId === gift.goalId);
    expect(findById(rows.goals, gift.goalId)).toMatchObject({
      status: "completed",
      ownerId: gift.receiverId,
    });
    expect(weeks.map(({ status }) => status)).toContain("met");
    expect(weeks.filter(({ endsAt }) => endsAt > gift.unlockedAt)).toEqual([]);
  }
};

const expectUnlocksToPersist = (previousRows, rows) => {
  for (const { id, goalId, unlockedAt } of listEarnedGifts(previousRows)) {
    expect(findById(rows.gifts, id)).toMatchObject({ goalId, unlockedAt });
  }
};

const expectWrappedGiftsToBeHidden = async (receiver, rows) => {
  const { gifts } = await receiver.callRoute("getHome");
  for (const gift of gifts.filter(({ receiverId }) => receiverId === receiver.id)) {
    if (findById(rows.gifts, gift.id).status === "wrapped") expect(gift).not.toHaveProperty("text");
  }
};

const expectOneNoticePerUnlock = async (receiver, rows) => {
  const gifts = listEarnedGifts(rows).filter(({ receiverId }) => receiverId === receiver.id);
  expect(await countNotices(server, receiver, "giftUnlocked")).toBe(gifts.length);
};

const createActor = async (user, partner) => {
  const goal = await createActiveGoal(user, partner, { weeklyTarget: 1, lengthWeeks: 1 });
  return { user, goalIds: [goal.id], checkIns: [] };
};

const checkInvariants = async (commands) => {
  await server.setTime(DEFAULT_TEST_TIME);
  const { alex, sam, couple } = await createPairedCouple(server);
  const actors = [await createActor(alex, sam), await createActor(sam, alex)];
  let rows = await readRows(couple.id);

  for (const command of commands) {
    const actor = actors[command.actorIndex];
    const previousRows = rows;
    await runCommand({ ...actor, goals: listActivatedGoals(actor, rows) }, command);
    rows = await readRows(couple.id);

    expectCountsToEqualRows(rows);
    expectWeekResultsToPersist(previousRows, rows);
    expectOneActiveGoalAtMost(rows);
    expectGiftsToBeEarned(rows);
    expectUnlocksToPersist(previousRows, rows);
    await expectWrappedGiftsToBeHidden(actor.user, rows);

    // Every command ends with a settlement, so a second one must change nothing.
    await settleOneCouple(server.context, couple.id);
    expect(await readRows(couple.id)).toEqual(rows);
  }
  for (const { user } of actors) await expectOneNoticePerUnlock(user, rows);
};

test(
  "weeks, goals and gifts keep their invariants through any sequence of commands",
  { timeout: PROPERTY_TIMEOUT_MS },
  async () => {
    const commandsArbitrary = fc.array(fc.noBias(commandArbitrary), {
      minLength: COMMANDS_PER_RUN,
      maxLength: COMMANDS_PER_RUN,
    });

    // Shrinking would replay hundreds of sequences against the database.
    await fc.assert(fc.asyncProperty(commandsArbitrary, checkInvariants), {
      ...PROPERTY_OPTIONS,
      endOnFailure: true,
    });
  },
);
