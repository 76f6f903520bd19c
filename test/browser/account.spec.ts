import { readFile } from "node:fs/promises";

import { expect } from "@playwright/test";
import { unzipSync } from "fflate";

import { createPhotoCheckIn } from "../server/images";
import {
  createActiveGoal,
  createCheckIn,
  createCoupleWithGoal,
  leaveCouple,
  signInUser,
} from "../server/scenarios";
import type { DevServer } from "./support/devServer";
import { test } from "./support/fixtures";
import { getButton, getCard, getDialog, getHeading, getImage, getText } from "./support/locators";
import { fillField, openSetting, openTab, tapButton } from "./support/phone";
import { readStorage } from "./support/storage";

/** Returns a couple in which each partner has a goal and a check-in with a note. */
const createCoupleWithHistory = async (server: DevServer) => {
  const { alex, sam, goal } = await createCoupleWithGoal(server);
  await createPhotoCheckIn(alex, goal, { note: "Chapter one" });
  const samGoal = await createActiveGoal(sam, alex, { title: "Run" });
  await createCheckIn(sam, samGoal, { note: "Round the lake" });
  return { alex, sam };
};

test("after a split, each phone keeps only its owner's records", async ({ server, openPhone }) => {
  const { alex, sam } = await createCoupleWithHistory(server);
  const alexPage = await openPhone({ user: alex });
  const samPage = await openPhone({ user: sam });
  await expect.poll(() => readStorage(alexPage)).toContain("Round the lake");
  await expect.poll(() => readStorage(samPage)).toContain("Chapter one");

  await openSetting(samPage, "Leave the couple");
  await expect(getText(samPage, "The membership stays with Alex.")).toBeVisible();
  await tapButton(samPage, "Leave the couple");
  await tapButton(getDialog(samPage, "Leave the couple?"), "Leave");

  await tapButton(samPage, "History");
  await expect(getText(samPage, /Chapter one|Round the lake/)).toHaveText([/Round the lake/]);
  await expect.poll(() => readStorage(samPage)).not.toContain("Chapter one");
  await expect(alexPage.getByTestId("invite-code")).toBeVisible();
  await openTab(alexPage, "History");
  await expect(getText(alexPage, /Chapter one|Round the lake/)).toHaveText([/Chapter one/]);
  await expect.poll(() => readStorage(alexPage)).not.toContain("Round the lake");
});

test("a new partner after a split sees the running goal and none of the earlier notes", async ({
  server,
  openPhone,
}) => {
  const { alex, sam } = await createCoupleWithHistory(server);
  await leaveCouple(sam);
  const alexPage = await openPhone({ user: alex });
  const robinPage = await openPhone({ user: await signInUser(server, { displayName: "Robin" }) });

  await tapButton(robinPage, "I have a code");
  await fillField(robinPage, "Invite code", await alexPage.getByTestId("invite-code").innerText());
  await tapButton(robinPage, "Later");

  await expect(getCard(alexPage, "Your goal")).toContainText("Waiting for Robin's gift");
  await expect(getImage(getCard(robinPage, "Alex's goal"), "1 of 3 this week")).toBeVisible();
  await openTab(robinPage, "History");
  await expect(getText(robinPage, "Check-ins will gather here")).toBeVisible();
});

test("after a split, the giver can still read a gift that was never opened", async ({
  server,
  openPhone,
}) => {
  const { alex, sam } = await createCoupleWithHistory(server);
  await leaveCouple(alex);
  const page = await openPhone({ user: sam });

  await openTab(page, "Recaps");
  await tapButton(page, "Our story");

  await expect(getButton(page, /Never opened/)).toContainText("Dinner is on me");
});

test("deleting an account clears the phone and leaves the partner their own records", async ({
  server,
  openPhone,
}) => {
  const { alex, sam } = await createCoupleWithHistory(server);
  const page = await openPhone({ user: alex });
  await expect.poll(() => readStorage(page)).toContain("Chapter one");
  await openSetting(page, "Delete your account");
  await expect(getText(page, "Store billing is cancelled separately")).toBeVisible();

  await tapButton(page, "Delete your account");
  await tapButton(getDialog(page, "Delete your account?"), "Delete");

  await expect(getHeading(page, "Bothways")).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toContain(alex.id);
  expect((await alex.sendRequest("getHome")).status).toBe(401);
  expect((await sam.callRoute("listCheckIns")).items).toMatchObject([{ note: "Round the lake" }]);
});

test("the export offered before leaving is a zip of both partners' check-ins", async ({
  server,
  openPhone,
}) => {
  const { sam } = await createCoupleWithHistory(server);
  const page = await openPhone({ user: sam });
  await openSetting(page, "Leave the couple");
  await tapButton(page, "Export your story first");

  const download = page.waitForEvent("download");
  await tapButton(page, "Export, about 1 MB");

  const files = unzipSync(await readFile(await (await download).path()));
  const csv = new TextDecoder().decode(files["check-ins.csv"]);
  expect(csv).toContain("Chapter one");
  expect(csv).toContain("Round the lake");
  expect(Object.keys(files).filter((path) => path.startsWith("images/"))).toHaveLength(1);
  await expect(getText(page, "Your export is ready.")).toBeVisible();
});

test("a changed name shows in Settings and reaches the partner", async ({ server, openPhone }) => {
  const { alex, sam } = await createCoupleWithGoal(server);
  const page = await openPhone({ user: alex });
  await openSetting(page, alex.email);

  await fillField(page, "Your name", "Lexi");
  await tapButton(page, "Save");

  await expect(getButton(page, /^Lexi/)).toBeVisible();
  expect((await sam.callRoute("getHome")).partner?.displayName).toBe("Lexi");
});
