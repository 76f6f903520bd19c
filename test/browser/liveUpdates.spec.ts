import { expect } from "@playwright/test";

import { createCoupleWithGoal, setTimezone } from "../server/scenarios";
import { test } from "./support/fixtures";
import { drawLine, expectImageLoaded, pickPhoto } from "./support/images";
import { getButton, getCard, getImage } from "./support/locators";
import { listNoticesOfKind } from "./support/notices";
import { tapButton } from "./support/phone";

test("a drawing, a picture, a timer and a photo check-in each reach the partner's open app, with one notice", async ({
  server,
  openPhone,
}) => {
  const { alex, sam } = await createCoupleWithGoal(server);
  const alexPage = await openPhone({ user: alex });
  const samPage = await openPhone({ user: sam });
  const partnerCard = getCard(samPage, "Alex's goal");
  await expect(partnerCard).toBeVisible();

  await test.step("drawing", async () => {
    await tapButton(alexPage, "Send a drawing");
    await drawLine(alexPage, 0.5);
    await tapButton(alexPage, "Send drawing");
    await expectImageLoaded(getButton(samPage, /Alex drew you something/).getByRole("img"));
  });

  await test.step("picture", async () => {
    await tapButton(alexPage, "Send a picture");
    await pickPhoto(alexPage);
    await tapButton(alexPage, "Send picture");
    await expectImageLoaded(getButton(samPage, /Alex sent you a picture/).getByRole("img"));
  });

  await test.step("timer", async () => {
    await tapButton(alexPage, "Doing it now");
    await expect(partnerCard).toContainText(/Now \d:\d\d/);
    // Checked before Finish, because the server drops this notice once the session has ended.
    expect(await listNoticesOfKind(server, sam, "liveSession")).toHaveLength(1);
  });

  await test.step("photo check-in", async () => {
    await tapButton(alexPage, "Finish");
    await pickPhoto(alexPage);
    await tapButton(alexPage, "Check in and tell Sam");
    await expectImageLoaded(getImage(partnerCard, "Photo"));
    await expect(getImage(partnerCard, "1 of 3 this week")).toBeVisible();
    await expect(partnerCard).not.toContainText(/Now \d:\d\d/);
  });

  const notices = await server.listNotices(sam.pushToken);
  expect(notices.map(({ kind }) => kind)).toEqual(["checkIn", "liveSession", "picture", "drawing"]);
});

test("the card of a partner in another time zone shows their local time", async ({
  server,
  openPhone,
}) => {
  const { alex, sam } = await createCoupleWithGoal(server);
  await setTimezone(alex, "Asia/Kolkata");

  const page = await openPhone({ user: sam });

  await expect(getCard(page, "Alex's goal")).toContainText(/17:3\d there/);
});
