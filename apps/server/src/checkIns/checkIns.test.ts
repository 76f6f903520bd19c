import { randomUUID } from "node:crypto";

import { CheckInEntity } from "@bothways/db/entities/activity";
import { expectApiError } from "@bothways/test/server/assertions";
import { uploadImage } from "@bothways/test/server/images";
import {
  createCheckIn,
  createCheckIns,
  createCoupleWithGoal,
  createGoal,
  createPairedCouple,
  deleteCheckIn,
  getCheckIn,
  getFirstWeek,
  setTimezone,
  updateCheckIn,
} from "@bothways/test/server/scenarios";
import { setUpTestServer } from "@bothways/test/server/setUpTestServer";
import { DEFAULT_TEST_TIME } from "@bothways/test/server/testServer";
import { describe, expect, test } from "vitest";

const server = await setUpTestServer();

describe("counting", () => {
  test("a week is open below its target", async () => {
    const { alex, goal } = await createCoupleWithGoal(server);

    await createCheckIns(alex, goal, 2);

    expect(await getFirstWeek(alex, goal)).toMatchObject({ count: 2, target: 3, status: "open" });
  });

  test.each([3, 4])("%i check-ins on one day all count and meet a target of 3", async (count) => {
    const { alex, goal } = await createCoupleWithGoal(server);

    await createCheckIns(alex, goal, count);

    expect(await getFirstWeek(alex, goal)).toMatchObject({
      count,
      dayCounts: [0, 0, count, 0, 0, 0, 0],
      status: "met",
    });
  });

  test("twenty check-ins sent at once, each three times, give twenty rows and twenty notices", async () => {
    const { alex, sam, goal } = await createCoupleWithGoal(server);
    const ids = Array.from({ length: 20 }, () => randomUUID());

    await Promise.all([...ids, ...ids, ...ids].map((id) => createCheckIn(alex, goal, { id })));

    expect((await sam.callRoute("listCheckIns")).items).toHaveLength(20);
    expect((await getFirstWeek(sam, goal)).count).toBe(20);
    expect(await server.listNotices(sam.pushToken)).toHaveLength(20);
  });
});

describe("times", () => {
  test("null times and a null zone take their defaults", async () => {
    const { alex, goal } = await createCoupleWithGoal(server);

    const checkIn = await createCheckIn(alex, goal, { at: null, capturedAt: null, timezone: null });

    expect(checkIn).toMatchObject({
      at: DEFAULT_TEST_TIME,
      capturedAt: DEFAULT_TEST_TIME,
      utcOffsetMinutes: 0,
    });
  });

  test("a new check-in is shared after the server's clock is set back to before the pairing", async () => {
    const { alex, sam, goal } = await createCoupleWithGoal(server);
    await server.setTime("2027-01-11T12:00:00Z");

    const checkIn = await createCheckIn(alex, goal);

    expect(await getCheckIn(sam, checkIn)).toEqual(checkIn);
  });

  test("a queued check-in keeps its times, backdated by up to 24 hours from its capture", async () => {
    const { alex, goal } = await createCoupleWithGoal(server);
    const times = { at: "2027-01-17T09:00:00.000Z", capturedAt: "2027-01-18T09:00:00.000Z" };
    await server.setTime("2027-02-03T12:00:00Z");

    expect(await createCheckIn(alex, goal, times)).toMatchObject({
      ...times,
      localDate: "2027-01-17",
      weekIndex: 0,
    });
  });

  test("backdating by more than 24 hours is refused", async () => {
    const { alex, goal } = await createCoupleWithGoal(server);

    await expectApiError(
      createCheckIn(alex, goal, { at: "2027-01-12T11:59:59Z" }),
      400,
      "timeTooOld",
    );
  });

  test("a time five minutes ahead is clamped to the server's", async () => {
    const { alex, goal } = await createCoupleWithGoal(server);
    const time = "2027-01-13T12:05:00Z";

    expect(await createCheckIn(alex, goal, { at: time, capturedAt: time })).toMatchObject({
      at: DEFAULT_TEST_TIME,
      capturedAt: DEFAULT_TEST_TIME,
    });
  });

  test.each(["at", "capturedAt"])("%s more than five minutes ahead is refused", async (field) => {
    const { alex, goal } = await createCoupleWithGoal(server);

    await expectApiError(
      createCheckIn(alex, goal, { [field]: "2027-01-13T12:05:01Z" }),
      400,
      "timeInFuture",
    );
  });

  test("the date and week come from the zone of capture", async () => {
    const { alex, goal } = await createCoupleWithGoal(server);
    await server.setTime("2027-01-17T20:00:00Z");

    expect(await createCheckIn(alex, goal, { timezone: "Asia/Tokyo" })).toMatchObject({
      localDate: "2027-01-18",
      weekIndex: 1,
      utcOffsetMinutes: 540,
    });
  });

  test("the date and week survive a change of zone", async () => {
    const { alex, goal } = await createCoupleWithGoal(server);
    await server.setTime("2027-01-17T20:00:00Z");
    const checkIn = await createCheckIn(alex, goal);

    await setTimezone(alex, "Asia/Tokyo");

    expect(await getCheckIn(alex, checkIn)).toMatchObject({
      localDate: "2027-01-17",
      weekIndex: 0,
    });
  });
});

describe("a check-in is refused", () => {
  test("for a draft", async () => {
    const { alex } = await createPairedCouple(server);

    await expectApiError(createCheckIn(alex, await createGoal(alex)), 409, "goalIsDraft");
  });

  test("before the goal's first week", async () => {
    const { alex, goal } = await createCoupleWithGoal(server, { start: "nextMonday" });

    await expectApiError(createCheckIn(alex, goal), 409, "beforeGoalStart");
  });

  test("after the goal's last week", async () => {
    const { alex, goal } = await createCoupleWithGoal(server, { lengthWeeks: 1 });
    await server.setTime("2027-01-18T00:00:00Z");

    await expectApiError(createCheckIn(alex, goal), 409, "afterGoalEnd");
  });

  test("for the partner's goal", async () => {
    const { sam, goal } = await createCoupleWithGoal(server);

    await expectApiError(createCheckIn(sam, goal), 404, "notFound");
  });
});

describe("deleting", () => {
  test("lowers the count, and a met week stays met through its close", async () => {
    const { alex, goal } = await createCoupleWithGoal(server);
    const [checkIn] = await createCheckIns(alex, goal, 3);

    await deleteCheckIn(alex, checkIn);
    await server.setTime("2027-01-18T00:00:00Z");

    expect(await getFirstWeek(alex, goal)).toMatchObject({ count: 2, status: "met" });
  });

  test("twice lowers the count once", async () => {
    const { alex, goal } = await createCoupleWithGoal(server);
    const [checkIn] = await createCheckIns(alex, goal, 2);

    await Promise.all([deleteCheckIn(alex, checkIn), deleteCheckIn(alex, checkIn)]);

    expect((await getFirstWeek(alex, goal)).count).toBe(1);
  });

  test("removes the check-in from the history", async () => {
    const { alex, sam, goal } = await createCoupleWithGoal(server);
    const checkIn = await createCheckIn(alex, goal);

    await deleteCheckIn(alex, checkIn);

    expect((await sam.callRoute("listCheckIns")).items).toEqual([]);
    await expectApiError(getCheckIn(alex, checkIn), 404, "notFound");
  });

  test("erases the note and the photo", async () => {
    const { alex, goal } = await createCoupleWithGoal(server);
    const checkIn = await createCheckIn(alex, goal, { note: "Chapter three" });
    const { photoUrl } = await updateCheckIn(alex, checkIn, { photoKey: await uploadImage(alex) });

    await deleteCheckIn(alex, checkIn);

    const row = await server.context.database.manager.findOneBy(CheckInEntity, { id: checkIn.id });
    expect(row).toMatchObject({ note: null, photoKey: null });
    expect((await fetch(photoUrl)).status).toBe(404);
  });
});

describe("editing", () => {
  test("the note keeps the photo", async () => {
    const { alex, sam, goal } = await createCoupleWithGoal(server);
    const checkIn = await createCheckIn(alex, goal, { note: "Chapter three" });
    const photoKey = await uploadImage(alex);
    await updateCheckIn(alex, checkIn, { photoKey });

    await updateCheckIn(alex, checkIn, { note: "Chapter four" });

    expect(await getCheckIn(sam, checkIn)).toMatchObject({ note: "Chapter four", photoKey });
  });

  test("the photo keeps the note", async () => {
    const { alex, sam, goal } = await createCoupleWithGoal(server);
    const checkIn = await createCheckIn(alex, goal, { note: "Chapter three" });
    await updateCheckIn(alex, checkIn, { photoKey: await uploadImage(alex) });
    const photoKey = await uploadImage(alex);

    await updateCheckIn(alex, checkIn, { photoKey });

    expect(await getCheckIn(sam, checkIn)).toMatchObject({ note: "Chapter three", photoKey });
  });

  test("sends no second notice", async () => {
    const { alex, sam, goal } = await createCoupleWithGoal(server);

    await updateCheckIn(alex, await createCheckIn(alex, goal), { note: "Chapter four" });

    expect(await server.listNotices(sam.pushToken)).toHaveLength(1);
  });

  test("a deleted check-in is refused", async () => {
    const { alex, goal } = await createCoupleWithGoal(server);
    const checkIn = await createCheckIn(alex, goal);
    await deleteCheckIn(alex, checkIn);

    await expectApiError(updateCheckIn(alex, checkIn, { note: "Chapter four" }), 404, "notFound");
  });
});

describe("home", () => {
  test("shows the partner's latest check-in", async () => {
    const { alex, sam, goal } = await createCoupleWithGoal(server);
    const latestCheckIn = await createCheckIn(alex, goal);
    await createCheckIn(alex, goal, { at: "2027-01-13T08:00:00Z" });

    expect((await sam.callRoute("getHome")).partnerLatestCheckIn).toEqual(latestCheckIn);
  });

  test("reports which of the phone's pending check-ins are stored", async () => {
    const { alex, goal } = await createCoupleWithGoal(server);
    const { id } = await createCheckIn(alex, goal);

    const home = await alex.callRoute("getHome", {
      query: { pendingCheckInIds: `${id},${randomUUID()}` },
    });

    expect(home.storedCheckInIds).toEqual([id]);
  });
});
