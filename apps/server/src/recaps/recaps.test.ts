import { countNotices, expectApiError, listIds } from "@bothways/test/server/assertions";
import {
  createActiveGoal,
  createCheckIn,
  createCheckIns,
  createCoupleWithGoal,
  createGoal,
  endGoal,
  markRestWeek,
  sendMessage,
  setTimezone,
} from "@bothways/test/server/scenarios";
import { setUpTestServer } from "@bothways/test/server/setUpTestServer";
import { describe, expect, test } from "vitest";

const server = await setUpTestServer();

const FIRST_WEEK_END = "2027-01-18T00:00:00Z";

const getRecap = (viewer, weekStart = "2027-01-11") =>
  viewer.callRoute("getRecap", { params: { weekStart } });

test("a week has no recap until it closes", async () => {
  const { alex } = await createCoupleWithGoal(server);

  expect((await alex.callRoute("listRecaps")).items).toEqual([]);
  await expectApiError(getRecap(alex), 404, "notFound");
});

test("a recap lists both partners' weeks and check-ins, the viewer first", async () => {
  const { alex, sam, goal } = await createCoupleWithGoal(server);
  const alexCheckIn = await createCheckIn(alex, goal, { note: "Chapter three" });
  const samCheckIn = await createCheckIn(
    sam,
    await createActiveGoal(sam, alex, { weeklyTarget: 1 }),
  );

  await server.setTime(FIRST_WEEK_END);
  await createCheckIn(alex, goal);

  expect((await getRecap(sam)).partners).toMatchObject([
    { userId: sam.id, weeks: [{ count: 1, target: 1, status: "met" }], checkIns: [samCheckIn] },
    {
      userId: alex.id,
      weeks: [{ count: 1, target: 3, status: "missed" }],
      checkIns: [alexCheckIn],
    },
  ]);
});

test("a partner without a goal is listed with no weeks", async () => {
  const { alex, sam } = await createCoupleWithGoal(server);

  await server.setTime(FIRST_WEEK_END);

  expect((await getRecap(alex)).partners[1]).toEqual({ userId: sam.id, weeks: [], checkIns: [] });
});

describe("with partners in different zones", () => {
  const createDistantCouple = async () => {
    const { alex, sam } = await createCoupleWithGoal(server);
    await setTimezone(sam, "America/Los_Angeles");
    await createActiveGoal(sam, alex);
    await server.setTime("2027-01-18T04:00:00Z");
    return { alex, sam };
  };

  test("the recap appears when the first half closes", async () => {
    const { alex } = await createDistantCouple();

    expect((await getRecap(alex)).partners).toMatchObject([
      { weeks: [{ status: "missed" }] },
      { weeks: [{ status: "open" }] },
    ]);
  });

  test("the second half's close sends no second notice", async () => {
    const { sam } = await createDistantCouple();

    await server.setTime("2027-01-18T08:00:00Z");

    expect(await countNotices(server, sam, "recapReady")).toBe(1);
  });

  test("a message belongs to the week of its sender's date", async () => {
    const { alex, sam } = await createDistantCouple();
    const sundayMessage = await sendMessage(sam, alex);
    const mondayMessage = await sendMessage(alex, sam);

    await server.setTime("2027-01-25T00:00:00Z");

    expect(listIds((await getRecap(alex, "2027-01-11")).messages)).toEqual([sundayMessage.id]);
    expect(listIds((await getRecap(alex, "2027-01-18")).messages)).toEqual([mondayMessage.id]);
  });
});

test("a check-in made on Sunday and synced on Tuesday turns the recap's week to met", async () => {
  const { alex, goal } = await createCoupleWithGoal(server);
  await createCheckIns(alex, goal, 2);
  await server.setTime("2027-01-19T09:00:00Z");

  const lateCheckIn = await createCheckIn(alex, goal, { capturedAt: "2027-01-17T23:30:00Z" });

  const [{ weeks, checkIns }] = (await getRecap(alex)).partners;
  expect(weeks).toMatchObject([{ count: 3, status: "met" }]);
  expect(checkIns.at(-1)).toEqual(lateCheckIn);
});

test("a rest week shows both its label and its result", async () => {
  const { alex, goal } = await createCoupleWithGoal(server);
  await markRestWeek(alex, goal, 0);

  await server.setTime(FIRST_WEEK_END);

  expect((await getRecap(alex)).partners[0].weeks).toMatchObject([
    { isRest: true, status: "missed" },
  ]);
});

test("the weeks that were open when a goal was ended have no recap", async () => {
  const { alex, goal } = await createCoupleWithGoal(server);
  await server.setTime("2027-01-20T12:00:00Z");
  await endGoal(alex, goal);

  await server.setTime("2027-02-10T12:00:00Z");

  expect((await alex.callRoute("listRecaps")).items).toMatchObject([{ weekStart: "2027-01-11" }]);
});

test("a week shared by an ended goal that met it and the next goal shows both", async () => {
  const { alex, goal } = await createCoupleWithGoal(server, { weeklyTarget: 1 });
  await createCheckIn(alex, goal);
  await server.setTime("2027-01-14T12:00:00Z");
  await endGoal(alex, goal);
  await createGoal(alex, { title: "Run" });

  await server.setTime(FIRST_WEEK_END);

  expect((await getRecap(alex)).partners[0].weeks).toMatchObject([
    { goalTitle: "Read", status: "met" },
    { goalTitle: "Run", status: "missed" },
  ]);
});

test("a date that is not a Monday has no recap", async () => {
  const { alex } = await createCoupleWithGoal(server);
  await server.setTime(FIRST_WEEK_END);

  await expectApiError(getRecap(alex, "2027-01-12"), 404, "notFound");
});

test("each listed recap holds the check-ins and messages of its own week", async () => {
  const { alex, sam, goal } = await createCoupleWithGoal(server);
  const expectedRecaps = [];
  for (const time of ["2027-01-17T23:59:00Z", "2027-01-18T00:00:00Z"]) {
    await server.setTime(time);
    expectedRecaps.unshift({
      partners: [{ checkIns: [await createCheckIn(alex, goal)] }, { checkIns: [] }],
      messages: [await sendMessage(alex, sam)],
    });
  }
  await server.setTime("2027-01-25T00:00:00Z");

  expect((await alex.callRoute("listRecaps")).items).toMatchObject(expectedRecaps);
});
