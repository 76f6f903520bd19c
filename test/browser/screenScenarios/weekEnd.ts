import { openTab, tapButton } from "../support/phone";
import { createEstablishedCouple } from "./establishedCouple";
import type { ScreenScenario } from "./scenario";

export const visitWeekEndScreens: ScreenScenario = async ({ server, openPhone, inspectScreen }) => {
  const user = await createEstablishedCouple(server);
  await server.setTime("2027-01-18T08:00:00Z");
  const page = await openPhone({ user });
  await inspectScreen(page, "gift-wrapped", "1 of 1 week met");
  await tapButton(page, "Unwrap");
  await inspectScreen(page, "gift-open", "Dinner is on me");
  await tapButton(page, "Back");
  await inspectScreen(page, "us-goal-ended", "You saw it through");

  await openTab(page, "Recaps");
  await inspectScreen(page, "recaps", "You made it");
  await tapButton(page, /You made it/);
  await inspectScreen(page, "recap", "Between you");
  await tapButton(page, "Back");
  await tapButton(page, "Our story");
  await inspectScreen(page, "story", "Past goals");
  await tapButton(page, "Back");

  await openTab(page, "Settings");
  await inspectScreen(page, "settings", "follows your phone");
  await user.callRoute("updateMe", {
    body: {
      reminder: { weekdays: [0, 2], time: "18:00" },
      quietHours: { startTime: "22:00", endTime: "07:00" },
    },
  });
  for (const [button, name, visibleText] of [
    [/^Notifications/, "notifications", /^Until$/],
    [/^Membership/, "membership", "Restore a purchase"],
    [/^Export/, "export", "also as a spreadsheet"],
    [/^Leave/, "leave-couple", "The membership stays"],
    [/^Delete/, "delete-account", "Store billing"],
  ] as const) {
    await tapButton(page, button);
    await inspectScreen(page, name, visibleText);
    await tapButton(page, "Back");
  }
  await tapButton(page, "Sign out");
  await inspectScreen(page, "confirmation", "Stay signed in");
};
