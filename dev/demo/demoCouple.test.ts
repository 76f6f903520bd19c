import { leaveCouple, signInUser } from "@bothways/test/server/scenarios";
import { afterAll, beforeAll, describe, expect, test } from "vitest";

import { resetBackend } from "../server/resetBackend";
import { startTestBackend } from "../testBackend";
import { DEMO_EMAILS, ensureDemoCouple } from "./demoCouple";

const server = await startTestBackend();
afterAll(server.close);

describe.each([
  ["as a Monday begins", "2031-04-07T00:00:00+12:00", "Pacific/Auckland"],
  ["late on a Sunday", "2031-03-16T23:30:00-07:00", "America/Los_Angeles"],
])("the demo couple, made %s", (_description, time, timezone) => {
  let alex;

  beforeAll(async () => {
    await resetBackend(server);
    await server.setTime(new Date(time));
    await ensureDemoCouple(server, timezone);
    alex = await signInUser(server, { email: DEMO_EMAILS[0], timezone });
  });

  test("has both partners in the second week of a goal", async () => {
    const { goals } = await alex.callRoute("getHome");
    expect(goals.map(({ weeks }) => weeks.findIndex((week) => !week.closedAt))).toEqual([1, 1]);
  });

  test("has one missed week and one rest week", async () => {
    const { items } = await alex.callRoute("listGoals");
    const missedWeeks = items
      .flatMap(({ weeks }) => weeks)
      .filter((week) => week.status === "missed");
    expect(missedWeeks.map(({ isRest }) => isRest).sort()).toEqual([false, true]);
  });

  test("has two opened gifts and two wrapped ones", async () => {
    const gifts = [
      ...(await alex.callRoute("listPastGifts")).items,
      ...(await alex.callRoute("getHome")).gifts,
    ];
    expect(gifts.map(({ status }) => status)).toEqual(["opened", "opened", "wrapped", "wrapped"]);
  });

  test("has one unread message", async () => {
    const { items } = await alex.callRoute("listMessages");
    expect(items.filter(({ isUnread }) => isUnread)).toMatchObject([{ kind: "drawing" }]);
  });

  test("has no check-in in the future", async () => {
    const { items } = await alex.callRoute("listCheckIns");
    expect(Date.parse(items[0].at)).toBeLessThan(Date.parse(time));
  });

  test("is kept when it is asked for again", async () => {
    const { couple } = await alex.callRoute("getHome");
    await ensureDemoCouple(server, timezone);
    expect(await alex.callRoute("getHome")).toMatchObject({ couple });
  });
});

test("makes the demo couple anew after they have split", async () => {
  await ensureDemoCouple(server, "UTC");
  const formerAlex = await signInUser(server, { email: DEMO_EMAILS[0] });
  await leaveCouple(formerAlex);

  await ensureDemoCouple(server, "UTC");
  const alex = await signInUser(server, { email: DEMO_EMAILS[0] });
  expect((await alex.callRoute("getHome")).partner.displayName).toBe("Sam");
});
