// Records on the fake server, made through its routes as another phone would make them.
import { randomUUID } from "node:crypto";

import { APP_PATHS, APP_URL_PREFIX } from "@bothways/core/appLinks";

import { server } from "./device";
import { createYearlyReceipt } from "./services";

export const getLatestSignInMail = () => {
  const mail = server.database.signInMails.at(-1);
  if (!mail) throw new Error("The fake server has no unused sign-in mail");
  return mail;
};

const requestSignInToken = async (email: string) => {
  await server.createClient()("requestSignInEmail", { body: { email } });
  return getLatestSignInMail().token;
};

export const createSignInLink = async (email: string) =>
  `${APP_URL_PREFIX}${APP_PATHS.signIn}?token=${await requestSignInToken(email)}`;

export const createUser = async (displayName: string) => {
  const email = `${displayName.toLowerCase()}@example.com`;
  const body = { token: await requestSignInToken(email) };
  const { token, user } = await server.createClient()("verifySignIn", { body });
  const request = server.createClient(token);
  await request("updateMe", { body: { displayName, timezone: process.env.TZ } });
  return { id: user.id, email, request };
};

type TestUser = Awaited<ReturnType<typeof createUser>>;

/** Alex and Sam, paired, with no membership. The phone under test is Alex's. */
export const createCouple = async () => {
  const alex = await createUser("Alex");
  const sam = await createUser("Sam");
  const { inviteCode: code } = await alex.request("createCouple", {});
  await sam.request("joinCouple", { body: { code } });
  return { alex, sam };
};

export const buyMembership = (user: TestUser) =>
  user.request("confirmPurchase", { body: { receipt: createYearlyReceipt() } });

const addGoalAndGift = async (user: TestUser, title: string) => {
  const goal = await user.request("createGoal", {
    body: { id: randomUUID(), title, weeklyTarget: 3, lengthWeeks: 2, start: "today" },
  });
  const gift = await user.request("wrapGift", {
    body: { id: randomUUID(), type: "note", text: "Dinner is on me", hint: "Come hungry" },
  });
  return { ...user, goalId: goal.id, givenGiftId: gift.id };
};

/** A couple with a membership, two wrapped gifts and two goals of 3 a week for 2 weeks from this week. */
export const createActiveCouple = async () => {
  const { alex, sam } = await createCouple();
  await buyMembership(alex);
  return { alex: await addGoalAndGift(alex, "Run"), sam: await addGoalAndGift(sam, "Read") };
};

export type ActiveCouple = Awaited<ReturnType<typeof createActiveCouple>>;

export const addCheckIn = (user: ActiveCouple["alex"], note?: string) =>
  user.request("createCheckIn", { body: { id: randomUUID(), goalId: user.goalId, note } });

export const addPhotoCheckIn = async (user: ActiveCouple["alex"], note?: string) => {
  const { id } = await addCheckIn(user, note);
  return user.request("updateCheckIn", { params: { id }, body: { photoKey: randomUUID() } });
};

export const meetWeeklyTarget = async (user: ActiveCouple["alex"]) => {
  for (let count = 0; count < 3; count += 1) await addCheckIn(user);
};
