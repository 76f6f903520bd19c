import { expect } from "@playwright/test";

import { createGoal, createPairedCouple, signInUser, wrapGift } from "../server/scenarios";
import { test } from "./support/fixtures";
import { getButton, getCard, getDialog, getHeading, getImage } from "./support/locators";
import { fillField, selectOption, tapButton } from "./support/phone";
import { requestSignInMail, signInByCode, submitName } from "./support/signIn";

test("a new user goes from Welcome to a goal that starts once the partner's gift is wrapped", async ({
  server,
  openPhone,
}) => {
  const page = await openPhone();
  await signInByCode(page, server);
  await submitName(page, "Alex");
  await tapButton(page, "Invite my partner");
  const code = await page.getByTestId("invite-code").innerText();
  await tapButton(page, "Continue");
  await tapButton(page, "Subscribe");
  await tapButton(page, "📚 Read");
  await selectOption(page, /^Today/);
  await tapButton(page, "Next: wrap a gift for your partner");
  await tapButton(page, "Dinner out");
  await tapButton(page, "Wrap it");
  await expect(getCard(page, "Your next goal")).toContainText("Starts once its gift is wrapped");
  await expect(page.getByTestId("invite-code")).toHaveText(code);

  const sam = await signInUser(server, { displayName: "Sam" });
  await sam.callRoute("joinCouple", { body: { code } });
  await wrapGift(sam);

  await expect(getImage(getCard(page, "Your goal"), "0 of 3 this week")).toBeVisible();
});

test("setup resumes at the same step after each restart", async ({ server, openPhone }) => {
  const page = await openPhone();
  const expectStepSurvivesRestart = async (title: string) => {
    await expect(getHeading(page, title)).toBeVisible();
    await page.reload();
    await expect(getHeading(page, title)).toBeVisible();
  };

  const { code } = await requestSignInMail(page, server);
  await expectStepSurvivesRestart("Check your mail");
  await fillField(page, "Sign-in code", code);
  await submitName(page, "Alex");
  await tapButton(page, "Invite my partner");
  await tapButton(page, "Continue");
  await expectStepSurvivesRestart("One membership for two");
  await tapButton(page, "Subscribe");
  await tapButton(page, "📚 Read");
  await tapButton(page, "Next: wrap a gift for your partner");
  await expectStepSurvivesRestart("Wrap a gift for your partner");
});

test("a name over the limit gets an error and stays in its field", async ({
  server,
  openPhone,
}) => {
  const page = await openPhone();
  await signInByCode(page, server);

  await submitName(page, "A".repeat(31));

  await expect(page.getByRole("alert")).toHaveText("Keep it to 30 characters or fewer.");
  await expect(page.getByLabel("Your name")).toHaveValue("A".repeat(31));
});

test("each invalid goal field gets its error and keeps its text", async ({ server, openPhone }) => {
  const { alex } = await createPairedCouple(server);
  const page = await openPhone({ user: alex });

  await fillField(page, "Goal", "R".repeat(61));
  await tapButton(page, "Choose an emoji");
  await fillField(page, "Or type any emoji", "book");
  await tapButton(page, "Next: wrap a gift for Sam");

  await expect(page.getByRole("alert")).toHaveText([
    "Keep it to 60 characters or fewer.",
    "Pick a single emoji.",
  ]);
  await expect(page.getByLabel("Goal", { exact: true })).toHaveValue("R".repeat(61));
  await expect(page.getByLabel("Or type any emoji")).toHaveValue("book");
});

test("a gift put off with Later is asked for on Us", async ({ server, openPhone }) => {
  const { alex, sam } = await createPairedCouple(server);
  await createGoal(sam, { title: "Run" });
  const page = await openPhone({ user: alex });
  await fillField(page, "Goal", "Read");
  await tapButton(page, "Next: wrap a gift for Sam");
  await expect(getHeading(page, "Wrap a gift for Sam")).toBeVisible();

  await tapButton(page, "Later");

  await expect(getButton(getCard(page, "Sam's next goal"), "Wrap a gift for Sam")).toBeVisible();
});

test("the first gift's note stays when the partner wraps theirs meanwhile", async ({
  server,
  openPhone,
}) => {
  const { alex, sam } = await createPairedCouple(server);
  await createGoal(alex);
  const page = await openPhone({ user: alex });
  await fillField(page, "Your note", "A long letter");

  await wrapGift(sam);
  // The new name in the title shows that the phone has refetched since the gift was wrapped.
  await sam.callRoute("updateMe", { body: { displayName: "Sammy" } });

  await expect(getHeading(page, "Wrap a gift for Sammy")).toBeVisible();
  await expect(page.getByLabel("Your note")).toHaveValue("A long letter");
});

test("Later asks before it discards the first gift's note", async ({ server, openPhone }) => {
  const { alex } = await createPairedCouple(server);
  await createGoal(alex);
  const page = await openPhone({ user: alex });
  await fillField(page, "Your note", "A long letter");

  await tapButton(page, "Later");
  await tapButton(getDialog(page, "Leave without saving?"), "Keep editing");

  await expect(page.getByLabel("Your note")).toHaveValue("A long letter");
});
