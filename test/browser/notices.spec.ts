import { expect } from "@playwright/test";

import {
  createCheckIn,
  createCoupleWithGoal,
  createGoal,
  deleteCheckIn,
  sendMessage,
  startLiveSession,
  type TestUser,
} from "../server/scenarios";
import { test } from "./support/fixtures";
import { getCard, getHeading, getText } from "./support/locators";
import { listNoticesOfKind, tapNotice } from "./support/notices";
import { fillField, openSetting, tapButton } from "./support/phone";

/** Waits until the server has stored `settings`, which the screen saves as they change. */
const expectSavedSettings = (user: TestUser, settings: object) =>
  expect.poll(() => user.callRoute("getHome")).toMatchObject({ me: settings });

test("each tapped notice opens its own screen", async ({ server, openPhone }) => {
  const { alex, sam, gift, goal } = await createCoupleWithGoal(server);
  await createCheckIn(alex, goal);
  await sendMessage(alex, sam);
  await sendMessage(alex, sam, { kind: "hintRequest", giftId: gift.id });
  await createGoal(alex, { title: "Swim" });
  await server.setTime("2027-01-18T12:00:00Z");
  await startLiveSession(alex, goal);
  const page = await openPhone({ user: sam });
  await expect(getCard(page, "Alex's goal")).toBeVisible();

  for (const [kind, title] of [
    ["checkIn", "Read"],
    ["nudge", "Messages"],
    ["hintRequest", "Hints"],
    ["giftNeeded", "Wrap a gift for Alex"],
    ["recapReady", "Every bit counts"],
    ["liveSession", "Us"],
  ] as const) {
    const [notice] = await listNoticesOfKind(server, sam, kind);
    await tapNotice(page, notice);
    await expect(getHeading(page, title)).toBeVisible();
  }
});

test("the notice of a check-in that has since been deleted says so", async ({
  server,
  openPhone,
}) => {
  const { alex, sam, goal } = await createCoupleWithGoal(server);
  const checkIn = await createCheckIn(alex, goal);
  const [notice] = await listNoticesOfKind(server, sam, "checkIn");
  await deleteCheckIn(alex, checkIn);
  const page = await openPhone({ user: sam });
  await expect(getCard(page, "Alex's goal")).toBeVisible();

  await tapNotice(page, notice);

  await expect(getText(page, "This check-in is no longer here.")).toBeVisible();
});

test("a notice tapped while a sheet is open shows its screen, and the sheet keeps its text", async ({
  server,
  openPhone,
}) => {
  const { alex, sam } = await createCoupleWithGoal(server);
  await sendMessage(sam, alex);
  const [notice] = await listNoticesOfKind(server, alex, "nudge");
  const page = await openPhone({ user: alex });
  await tapButton(page, "Check in");
  await fillField(page, "Note", "Half written");

  await tapNotice(page, notice);

  await expect(getHeading(page, "Messages")).toBeVisible();
  await tapButton(page, "Back");
  await expect(page.getByLabel("Note")).toHaveValue("Half written");
});

test("a reminder arrives on the chosen day at the chosen time", async ({ server, openPhone }) => {
  const { alex } = await createCoupleWithGoal(server);
  const page = await openPhone({ user: alex, timezoneId: "America/New_York" });
  await openSetting(page, "Notifications and reminders");

  await page.getByRole("switch", { name: "Remind me" }).click();
  await page.getByRole("checkbox", { name: "Wednesday" }).click();
  await fillField(page, "Reminder time", "08:30");
  await expectSavedSettings(alex, {
    timezone: "America/New_York",
    reminder: { weekdays: [0, 1, 3, 4, 5, 6], time: "08:30" },
  });

  await server.setTime("2027-01-13T08:30:00-05:00");
  expect(await listNoticesOfKind(server, alex, "reminder")).toEqual([]);
  await server.setTime("2027-01-14T08:30:00-05:00");
  expect(await listNoticesOfKind(server, alex, "reminder")).toMatchObject([
    { title: "Read", body: "Three to go, four days left" },
  ]);
});

test("notices held in quiet hours arrive afterwards as one", async ({ server, openPhone }) => {
  const { alex, sam, goal } = await createCoupleWithGoal(server);
  const page = await openPhone({ user: sam });
  await openSetting(page, "Notifications and reminders");
  await page.getByRole("switch", { name: "Quiet hours" }).click();
  await expectSavedSettings(sam, { quietHours: { startTime: "22:00", endTime: "07:00" } });

  await server.setTime("2027-01-13T23:00:00Z");
  await createCheckIn(alex, goal);
  await sendMessage(alex, sam);
  expect(await server.listNotices(sam.pushToken)).toEqual([]);

  await server.setTime("2027-01-14T07:00:00Z");
  expect(await server.listNotices(sam.pushToken)).toMatchObject([{ kind: "digest" }]);
});

test("the switches mute one kind of notice and make the rest discreet", async ({
  server,
  openPhone,
}) => {
  const { alex, sam, goal } = await createCoupleWithGoal(server);
  const page = await openPhone({ user: sam });
  await openSetting(page, "Notifications and reminders");

  await page.getByRole("switch", { name: "Nudges" }).click();
  await page.getByRole("switch", { name: "Discreet lock screen" }).click();
  await expectSavedSettings(sam, { mutedNoticeKinds: ["nudge"], discreetNotices: true });
  await sendMessage(alex, sam);
  await createCheckIn(alex, goal);

  expect(await server.listNotices(sam.pushToken)).toMatchObject([
    { title: "Bothways", body: "Something new is waiting for you." },
  ]);
});

test("a banner explains denied notifications", async ({ server, openPhone }) => {
  const { alex } = await createCoupleWithGoal(server);

  const page = await openPhone({ user: alex, permissions: [] });

  await expect(getText(page, "Sam's messages won't reach your lock screen")).toBeVisible();
});
