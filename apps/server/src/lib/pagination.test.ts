import { addCalendarWeeks } from "@bothways/core/calendar/dates";
import { PAGE_SIZE } from "@bothways/core/limits";
import { expectApiError, listIds } from "@bothways/test/server/assertions";
import {
  createActiveGoal,
  createCheckIn,
  createCoupleWithGoal,
  createGoal,
  createPairedCouple,
  openGift,
  sendMessage,
  signInUser,
  wrapGift,
} from "@bothways/test/server/scenarios";
import { setUpTestServer } from "@bothways/test/server/setUpTestServer";
import { DEFAULT_TEST_TIME } from "@bothways/test/server/testServer";
import { subMinutes } from "date-fns/subMinutes";
import { beforeAll, beforeEach, describe, expect, test } from "vitest";

const server = await setUpTestServer();

const readPages = async (viewer, route, query = {}) => {
  const { items, nextCursor } = await viewer.callRoute(route, { query });
  if (nextCursor === null) return [items];
  return [items, ...(await readPages(viewer, route, { ...query, cursor: nextCursor }))];
};

const createRecords = (count, createRecord) =>
  Promise.all(Array.from({ length: count }, (_, index) => createRecord(index)));

const listPageSizes = (pages) => pages.map((items) => items.length);

describe("check-ins of both partners", () => {
  let couple;
  let checkIns;

  beforeAll(async () => {
    await server.setTime(DEFAULT_TEST_TIME);
    couple = await createCoupleWithGoal(server);
    const { alex, sam, goal } = couple;
    const samGoal = await createActiveGoal(sam, alex);
    checkIns = await createRecords(PAGE_SIZE + 2, (index) => {
      const fields = { at: subMinutes(DEFAULT_TEST_TIME, index) };
      return index % 2 === 0
        ? createCheckIn(alex, goal, fields)
        : createCheckIn(sam, samGoal, fields);
    });
  });

  test("are paged newest first", async () => {
    expect(await readPages(couple.alex, "listCheckIns")).toEqual([
      checkIns.slice(0, PAGE_SIZE),
      checkIns.slice(PAGE_SIZE),
    ]);
  });

  test("can be filtered by partner", async () => {
    const userId = couple.sam.id;

    expect(await readPages(couple.alex, "listCheckIns", { userId })).toEqual([
      checkIns.filter((checkIn) => checkIn.userId === userId),
    ]);
  });
});

describe("messages", () => {
  test("that fill exactly one page have no next cursor", async () => {
    const { alex, sam } = await createPairedCouple(server);
    await createRecords(PAGE_SIZE, () => sendMessage(alex, sam));

    expect(listPageSizes(await readPages(sam, "listMessages"))).toEqual([PAGE_SIZE]);
  });

  test("with equal times are each listed once, even when another arrives between pages", async () => {
    const { alex, sam } = await createPairedCouple(server);
    const messages = await createRecords(PAGE_SIZE + 2, (index) =>
      index % 2 === 0 ? sendMessage(alex, sam) : sendMessage(sam, alex),
    );

    const firstPage = await sam.callRoute("listMessages");
    await server.setTime("2027-01-13T13:00:00Z");
    await sendMessage(alex, sam);
    const secondPage = await sam.callRoute("listMessages", {
      query: { cursor: firstPage.nextCursor },
    });

    expect(listIds([...firstPage.items, ...secondPage.items]).toSorted()).toEqual(
      listIds(messages).toSorted(),
    );
  });
});

describe("after 51 one-week goals in a row", () => {
  const goalIds = [];
  const giftIds = [];
  const weekStarts = [];
  let viewer;

  beforeAll(async () => {
    await server.setTime(DEFAULT_TEST_TIME);
    const { alex, sam } = await createPairedCouple(server);
    viewer = sam;
    while (goalIds.length <= PAGE_SIZE) {
      const gift = await wrapGift(sam);
      const goal = await createGoal(alex, { weeklyTarget: 1, lengthWeeks: 1 });
      await createCheckIn(alex, goal);
      await server.setTime(addCalendarWeeks(goal.startDate, 1));
      await openGift(alex, gift);
      goalIds.unshift(goal.id);
      giftIds.unshift(gift.id);
      weekStarts.unshift(goal.startDate);
    }
  });

  beforeEach(() => server.setTime(addCalendarWeeks(weekStarts[0], 1)));

  test.each([
    ["listGoals", "id", goalIds],
    ["listPastGifts", "id", giftIds],
    ["listRecaps", "weekStart", weekStarts],
    ["listRecapSummaries", "weekStart", weekStarts],
  ])("%s is paged newest first", async (route, key, expectedKeys) => {
    const pages = await readPages(viewer, route);

    expect(listPageSizes(pages)).toEqual([PAGE_SIZE, 1]);
    expect(pages.flat().map((item) => item[key])).toEqual(expectedKeys);
  });
});

test("a cursor that the server did not issue is refused", async () => {
  const alex = await signInUser(server);

  await expectApiError(readPages(alex, "listCheckIns", { cursor: "page-2" }), 400, "invalidInput");
});
