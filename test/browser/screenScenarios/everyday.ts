import { openTab, selectOption, tapButton } from "../support/phone";
import { createEstablishedCouple } from "./establishedCouple";
import type { ScreenScenario } from "./scenario";

export const visitEverydayScreens: ScreenScenario = async ({
  server,
  openPhone,
  inspectScreen,
}) => {
  const page = await openPhone({ user: await createEstablishedCouple(server) });
  await inspectScreen(page, "us", "Week met");

  for (const [button, name, visibleText, exitButton] of [
    [/^Messages/, "messages", "It involves a train", "Back"],
    ["Ask for a hint", "hints", "It involves a train", "Back"],
    [/^Edit /, "edit-goal", "Unwell or away?", "Back"],
    ["Join this goal", "join-goal", "One goal at a time", "Back"],
    ["Send a drawing", "drawing", "Send drawing", "Back"],
    ["Nudge", "nudge", "Send nudge", "Close"],
    ["Send a picture", "picture", "Send picture", "Close"],
  ] as const) {
    await tapButton(page, button);
    await inspectScreen(page, name, visibleText);
    await tapButton(page, exitButton);
  }

  await tapButton(page, "Your gift is wrapped");
  await inspectScreen(page, "gift", "Only you can see it");
  await tapButton(page, "Change the gift");
  await inspectScreen(page, "edit-gift", "Change your gift");
  await tapButton(page, "Back");
  await tapButton(page, "See the hints");
  await inspectScreen(page, "answer-hint", "It involves a train");
  await tapButton(page, "Back");
  await tapButton(page, "Back");

  await openTab(page, "History");
  await inspectScreen(page, "history", "Wednesday");
  await tapButton(page, /^You /);
  await inspectScreen(page, "check-in", "Delete check-in");
  await tapButton(page, "Edit note or photo");
  await inspectScreen(page, "edit-check-in", "Edit check-in");
  await tapButton(page, "Close");
  await tapButton(page, "Back");

  await openTab(page, "Us");
  await page.context().setOffline(true);
  await tapButton(page, "Check in");
  await selectOption(page, "Yesterday");
  await inspectScreen(page, "check-in-sheet", "Up to 24 hours ago");
  await tapButton(page, /^Check in and tell/);
  await tapButton(page, "Doing it now");
  await inspectScreen(page, "us-offline", "will send when you're back");
};
