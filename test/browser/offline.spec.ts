import { expect, type Page } from "@playwright/test";

import {
  createCheckIn,
  createCoupleWithGoal,
  sendMessage,
  type TestUser,
} from "../server/scenarios";
import { test } from "./support/fixtures";
import { expectImageLoaded, pickPhoto } from "./support/images";
import { getButton, getCard, getImage, getText } from "./support/locators";
import { listNoticesOfKind } from "./support/notices";
import { fillField, openTab, tapButton } from "./support/phone";
import { readStorage } from "./support/storage";

const API_PATH = /^\/(home|events|check-ins|messages|media|recaps|goals)/;

/** Makes the API unreachable. The app's own files still load, as they do on a phone. */
const blockApi = (page: Page) =>
  page.context().route(
    ({ pathname }) => API_PATH.test(pathname),
    (route) => route.abort(),
  );

const unblockApi = async (page: Page) => {
  await page.context().unrouteAll();
  await page.evaluate(() => dispatchEvent(new Event("online")));
};

const expectWeekCount = (page: Page, count: number) =>
  expect(getImage(page, `${count} of 3 this week`)).toBeVisible();

const submitCheckIn = async (page: Page, note: string) => {
  await fillField(page, "Note", note);
  await tapButton(page, "Check in and tell Sam");
};

const listCheckIns = async (user: TestUser) => (await user.callRoute("listCheckIns")).items;

test("an offline check-in with a photo survives a reload and syncs with its original time", async ({
  server,
  openPhone,
}) => {
  const { alex, sam } = await createCoupleWithGoal(server);
  const page = await openPhone({ user: alex });
  await expectWeekCount(page, 0);

  await blockApi(page);
  await tapButton(page, "Check in");
  await pickPhoto(page);
  await submitCheckIn(page, "On the plane");
  await expectWeekCount(page, 1);
  await page.reload();
  await expectWeekCount(page, 1);
  await expect(getCard(page, "Your goal")).toContainText("Pending");
  await openTab(page, "History");
  await expect(getText(page, "On the plane")).toBeVisible();
  await expect(getText(page, "Pending")).toBeVisible();
  await expectImageLoaded(getImage(page, "Photo"));

  await server.setTime("2027-01-15T09:00:00Z");
  await unblockApi(page);

  await expect
    .poll(() => listCheckIns(sam))
    .toMatchObject([
      { at: expect.stringContaining("2027-01-13T12:0"), photoKey: expect.any(String) },
    ]);
  await expect(getText(page, /Pending|Sending|Offline/)).toHaveCount(0);
  expect(await listNoticesOfKind(server, sam, "checkIn")).toHaveLength(1);
});

test("a message sent in airplane mode is pending in Messages until the network returns", async ({
  server,
  openPhone,
}) => {
  const { alex, sam } = await createCoupleWithGoal(server);
  const page = await openPhone({ user: alex });
  await tapButton(page, "Messages");

  await page.context().setOffline(true);
  await tapButton(page, "Cheer");
  await expect(getText(page, "Pending")).toBeVisible();
  await page.context().setOffline(false);

  await expect(getText(page, "Pending")).toBeHidden();
  expect((await sam.callRoute("listMessages")).items).toMatchObject([{ kind: "cheer" }]);
});

test("a refused check-in shows the reason, and is sent by Use current time", async ({
  server,
  openPhone,
}) => {
  const { alex } = await createCoupleWithGoal(server);
  await server.setTime("2027-01-13T15:00:00Z");
  const page = await openPhone({ user: alex });
  await tapButton(page, "Check in");
  await blockApi(page);
  await submitCheckIn(page, "Three hours ahead");
  await expectWeekCount(page, 1);

  await server.setTime("2027-01-13T12:00:00Z");
  await unblockApi(page);
  await expect(getText(page, "That time is in the future")).toBeVisible();
  await expect(getButton(page, /^(Retry|Discard)$/)).toHaveCount(2);
  await expectWeekCount(page, 0);
  await expect.poll(() => readStorage(page)).toMatch(/serverTime\W+2027-01-13T12/);
  await tapButton(page, "Use current time");

  await expect.poll(() => listCheckIns(alex)).toMatchObject([{ note: "Three hours ahead" }]);
  await expectWeekCount(page, 1);
});

test("a cold start with no network shows Us, History, Recaps and Messages", async ({
  server,
  openPhone,
}) => {
  const { alex, sam, goal } = await createCoupleWithGoal(server);
  await sendMessage(alex, sam, { text: "Your turn" });
  await server.setTime("2027-01-19T12:00:00Z");
  await createCheckIn(alex, goal, { note: "Two chapters" });
  const page = await openPhone({ user: alex });
  for (const routeName of ["listCheckIns", "listRecapSummaries", "listMessages"])
    await expect.poll(() => readStorage(page)).toContain(routeName);

  await blockApi(page);
  await page.reload();

  await expectWeekCount(page, 1);
  await expect(getText(page, "Offline. You can still check in.")).toBeVisible();
  await openTab(page, "History");
  await expect(getText(page, "Two chapters")).toBeVisible();
  await openTab(page, "Recaps");
  await expect(getText(page, /11.+17 Jan/)).toBeVisible();
  await openTab(page, "Us");
  await tapButton(page, "Messages");
  await expect(getText(page, "Your turn")).toBeVisible();
});

test("Us catches up by itself after a refetch has failed", async ({ server, openPhone }) => {
  const { alex, sam } = await createCoupleWithGoal(server);
  const page = await openPhone({ user: alex });
  await expectWeekCount(page, 0);

  await page.route("**/home", (route) => route.abort());
  await Promise.all([
    page.waitForEvent("requestfailed"),
    sendMessage(sam, alex, { text: "Your turn" }),
  ]);
  await page.unrouteAll();

  await expect(getText(page, "Your turn")).toBeVisible();
  await expect(getText(page, "Offline")).toBeHidden();
});

test("an action that needs the network says so and keeps what was typed", async ({
  server,
  openPhone,
}) => {
  const { alex } = await createCoupleWithGoal(server);
  const page = await openPhone({ user: alex });
  await tapButton(page, /^Edit Read/);
  const titleField = page.getByRole("textbox", { name: "Goal", exact: true });

  await page.context().setOffline(true);
  await titleField.fill("Read poetry");
  await tapButton(page, "Save");

  await expect(getText(page, "This needs a connection")).toBeVisible();
  await expect(titleField).toHaveValue("Read poetry");
});

test("two tabs with the sheet open each save a check-in, and both are sent once", async ({
  server,
  openPhone,
}) => {
  const { alex } = await createCoupleWithGoal(server);
  const firstTab = await openPhone({ user: alex });
  await tapButton(firstTab, "Check in");
  await fillField(firstTab, "Note", "Half written");
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto(server.url);
  await expect(secondTab.getByRole("textbox", { name: "Note" })).toHaveValue("Half written");

  await blockApi(firstTab);
  await submitCheckIn(firstTab, "First tab");
  await submitCheckIn(secondTab, "Second tab");
  await expectWeekCount(firstTab, 2);
  await unblockApi(secondTab);

  await expect(getText(firstTab, "Pending")).toBeHidden();
  await expectWeekCount(firstTab, 2);
  expect(await listCheckIns(alex)).toMatchObject([{ note: "Second tab" }, { note: "First tab" }]);
});
