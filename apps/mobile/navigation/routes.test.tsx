import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import {
  getFocusedRouteName,
  launchApp,
  launchSignedIn,
  tapControl,
  typeText,
} from "@bothways/test/phone/app";
import {
  addPhotoCheckIn,
  buyMembership,
  createActiveCouple,
  createCouple,
  createUser,
  meetWeeklyTarget,
} from "@bothways/test/phone/scenarios";
import { expect, jest, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";

const launchWithEmailTyped = async () => {
  await launchApp();
  await typeText("E-mail", "alex@example.com");
};

const launchAsNewUser = () => launchSignedIn({ email: "alex@example.com" });

const launchWithoutCouple = async () => launchSignedIn(await createUser("Alex"));

const launchWithoutMembership = async () => launchSignedIn((await createCouple()).alex);

const launchWithoutGoal = async () => {
  const { alex } = await createCouple();
  await buyMembership(alex);
  await launchSignedIn(alex);
};

const launchWithGoalTyped = async () => {
  await launchWithoutGoal();
  await typeText("Goal", "Run");
};

/** Alex meets the first of two weeks and Sam checks in once. The app then opens at `localTime`. */
const launchAt = async (localTime) => {
  const { alex, sam } = await createActiveCouple();
  await meetWeeklyTarget(alex);
  await addPhotoCheckIn(alex, "Along the river");
  await addPhotoCheckIn(sam, "Two chapters");
  jest.setSystemTime(new Date(localTime));
  await launchSignedIn(alex);
};

const launchInSecondWeek = () => launchAt("2027-01-19T10:00");
const launchAfterGoalEnd = () => launchAt("2027-01-25T10:00");
const launchAfterLapse = () => launchAt("2028-01-03T10:00");

const launchAfterLeaving = async () => {
  const { alex } = await createActiveCouple();
  await meetWeeklyTarget(alex);
  jest.setSystemTime(new Date("2027-01-19T10:00"));
  const { couple } = await alex.request("getHome", { query: {} });
  await alex.request("leaveCouple", { body: { coupleId: couple.id } });
  await launchSignedIn(alex);
};

// For each route: how the app is launched, the taps that lead to the route, and text that it shows.
const ROUTE_CASES = [
  ["Welcome", launchApp, [], "Send me a sign-in link"],
  ["CheckMail", launchWithEmailTyped, ["Send me a sign-in link"], /alex@example.com/],
  ["Name", launchAsNewUser, [], "What's your name?"],
  ["CoupleSetup", launchWithoutCouple, [], "It takes two, Alex"],
  ["Invite", launchWithoutCouple, ["Invite my partner"], "Share invite"],
  ["EnterCode", launchWithoutCouple, ["I have a code"], "Enter your partner's code"],
  ["Settings", launchWithoutCouple, ["Settings"], "alex@example.com"],
  ["Paywall", launchWithoutMembership, [], /£29.99 a year/],
  ["FirstGoal", launchWithoutMembership, ["Subscribe"], "What do you want to do more of?"],
  ["FirstGift", launchWithGoalTyped, [/^Next/], "Wrap a gift for Sam"],
  ["NewGoal", launchWithoutGoal, ["Later", "Set a goal"], "What do you want to do more of?"],
  ["UsTab", launchInSecondWeek, [], /18–24 January/],
  ["NewCheckIn", launchInSecondWeek, ["Check in"], "This makes it 1 of 3."],
  ["Compose", launchInSecondWeek, ["Nudge"], "Nudge Sam"],
  ["Drawing", launchInSecondWeek, ["Send a drawing"], "Send drawing"],
  ["Messages", launchInSecondWeek, [/^Messages/], "Come hungry"],
  ["Hints", launchInSecondWeek, ["Ask for a hint"], "Come hungry"],
  ["EditGoal", launchInSecondWeek, [/^Edit Run/], "End goal"],
  ["JoinGoal", launchInSecondWeek, ["Join this goal"], "Join Sam"],
  ["Gift", launchInSecondWeek, ["Your gift is wrapped"], "Dinner is on me"],
  ["EditGift", launchInSecondWeek, ["Your gift is wrapped", "Change the gift"], "Change your gift"],
  ["WrapGift", launchInSecondWeek, [/^Wrap/], "Wrap it"],
  ["HistoryTab", launchInSecondWeek, [/^History/], /Two chapters/],
  ["CheckIn", launchInSecondWeek, [/^History/, /Two chapters/], /Wednesday 13 January 2027/],
  ["EditCheckIn", launchInSecondWeek, [/^History/, /the river/, /^Edit note/], "Edit check-in"],
  ["RecapsTab", launchInSecondWeek, [/^Recaps/], "You made it"],
  ["Recap", launchInSecondWeek, [/^Recaps/, "You made it"], "Between you"],
  ["Story", launchInSecondWeek, [/^Recaps/, "Our story"], /^January/],
  ["SettingsTab", launchInSecondWeek, [/^Settings/], "You and Sam"],
  ["EditName", launchInSecondWeek, [/^Settings/, "Alex"], "What's your name?"],
  ["Notifications", launchInSecondWeek, [/^Settings/, /^Notifications/], "Quiet hours"],
  ["Membership", launchInSecondWeek, [/^Settings/, "Membership"], "Active"],
  ["Export", launchInSecondWeek, [/^Settings/, "Export your story"], /^5 check-ins/],
  ["LeaveCouple", launchInSecondWeek, [/^Settings/, "Leave the couple"], /stays with you/],
  ["DeleteAccount", launchInSecondWeek, [/^Settings/, "Delete your account"], /Store billing/],
  ["GiftReveal", launchAfterGoalEnd, [], "Sam wrapped this for you"],
  ["Renew", launchAfterLapse, ["Renew"], "Renew to carry on"],
  ["History", launchAfterLeaving, ["History"], /^Wednesday/],
  ["Recaps", launchAfterLeaving, ["Recaps"], "You made it"],
];

test.each(ROUTE_CASES)("%s renders", async (routeName, launch, controlNames, expectedText) => {
  await launch();
  for (const name of controlNames) await tapControl(name);

  expect(getFocusedRouteName()).toBe(routeName);
  expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
});

test("every route that a navigator declares has a case", () => {
  const source = readdirSync(__dirname)
    .map((fileName) => readFileSync(join(__dirname, fileName), "utf8"))
    .join("");
  const declaredNames = [...source.matchAll(/\.Screen\s+name="(\w+)"/g)].map(([, name]) => name);

  // Home is the tab navigator, which each tab's case renders.
  const testedNames = ["Home", ...ROUTE_CASES.map(([name]) => name)];
  expect(new Set(testedNames)).toEqual(new Set(declaredNames));
});
