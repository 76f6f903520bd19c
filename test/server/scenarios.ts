import { randomUUID } from "node:crypto";

import type { SignInResult } from "@bothways/core/contract/auth";

import { createReceipt } from "../standIns/receipts";
import { createApiClient } from "./apiClient";

/** A running server, in this process or another, whose mail can be read. */
type ScenarioServer = {
  url: string;
  mailbox: { listMails: (to: string) => { code: string }[] | Promise<{ code: string }[]> };
  /** Replaces the default sign-in by e-mail code. */
  signIn?: (email: string) => Promise<SignInResult>;
};

type Profile = { email?: string; displayName?: string; timezone?: string };

const MEMBERSHIP_EXPIRY = new Date("2099-01-01T00:00:00Z");

export const createEmailAddress = () => `${randomUUID()}@example.com`;

const signInByEmail = async (server: ScenarioServer, email: string) => {
  const anonymous = createApiClient(server.url);
  await anonymous.callRoute("requestSignInEmail", { body: { email } });
  const [mail] = await server.mailbox.listMails(email);
  return anonymous.callRoute("verifySignIn", { body: { email, code: mail?.code } });
};

/** Signs in, completes the profile and registers a push token. */
export const signInUser = async (
  server: ScenarioServer,
  { email = createEmailAddress(), ...profile }: Profile = {},
) => {
  const { token, user } = await (server.signIn?.(email) ?? signInByEmail(server, email));
  const client = createApiClient(server.url, token);
  const pushToken = `push-${randomUUID()}`;
  await client.callRoute("updateMe", {
    body: { displayName: "Alex", timezone: "UTC", pushToken, ...profile },
  });
  return { ...client, id: user.id, email, token, pushToken };
};

export type TestUser = Awaited<ReturnType<typeof signInUser>>;

export const buyMembership = (user: TestUser, expiresAt = MEMBERSHIP_EXPIRY) =>
  user.callRoute("confirmPurchase", { body: { receipt: createReceipt(expiresAt) } });

export const pairUsers = async (inviter: TestUser, joiner: TestUser) => {
  const { inviteCode } = await inviter.callRoute("createCouple");
  return joiner.callRoute("joinCouple", { body: { code: inviteCode } });
};

/** Returns Alex, who invited and pays, and Sam, who joined. */
export const createPairedCouple = async (
  server: ScenarioServer,
  { timezone = "UTC", membershipExpiresAt = MEMBERSHIP_EXPIRY } = {},
) => {
  const [alex, sam] = await Promise.all([
    signInUser(server, { displayName: "Alex", timezone }),
    signInUser(server, { displayName: "Sam", timezone }),
  ]);
  await pairUsers(alex, sam);
  return { alex, sam, couple: await buyMembership(alex, membershipExpiresAt) };
};

export const createGoal = (owner: TestUser, fields = {}) =>
  owner.callRoute("createGoal", {
    body: { id: randomUUID(), title: "Read", weeklyTarget: 3, start: "today", ...fields },
  });

export const wrapGift = (giver: TestUser, fields = {}) =>
  giver.callRoute("wrapGift", {
    body: { id: randomUUID(), type: "note", text: "Dinner is on me", ...fields },
  });

/** Has `giver` wrap a gift, so that `owner`'s new goal is active at once. */
export const createActiveGoal = async (owner: TestUser, giver: TestUser, fields = {}) => {
  await wrapGift(giver);
  return createGoal(owner, fields);
};

export const createCheckIn = (owner: TestUser, goal: { id: string }, fields = {}) =>
  owner.callRoute("createCheckIn", { body: { id: randomUUID(), goalId: goal.id, ...fields } });

export const createCheckIns = (owner: TestUser, goal: { id: string }, count: number) =>
  Promise.all(Array.from({ length: count }, () => createCheckIn(owner, goal)));

export const updateCheckIn = (owner: TestUser, { id }: { id: string }, changes: object) =>
  owner.callRoute("updateCheckIn", { params: { id }, body: changes });

export const deleteCheckIn = (owner: TestUser, { id }: { id: string }) =>
  owner.callRoute("deleteCheckIn", { params: { id } });

export const getCheckIn = (viewer: TestUser, { id }: { id: string }) =>
  viewer.callRoute("getCheckIn", { params: { id } });

export const getGoal = (viewer: TestUser, { id }: { id: string }) =>
  viewer.callRoute("getGoal", { params: { id } });

export const getFirstWeek = async (viewer: TestUser, goal: { id: string }) =>
  (await getGoal(viewer, goal)).weeks[0];

export const updateGoal = (owner: TestUser, { id }: { id: string }, changes: object) =>
  owner.callRoute("updateGoal", { params: { id }, body: changes });

export const endGoal = (owner: TestUser, { id }: { id: string }) =>
  owner.callRoute("endGoal", { params: { id } });

export const joinGoal = (joiner: TestUser, source: { id: string }, fields = {}) =>
  joiner.callRoute("joinGoal", {
    params: { id: source.id },
    body: { id: randomUUID(), weeklyTarget: 2, start: "today", ...fields },
  });

export const markRestWeek = (owner: TestUser, { id }: { id: string }, weekIndex: number) =>
  owner.callRoute("updateWeek", { params: { id, weekIndex }, body: { isRest: true } });

export const getGift = (viewer: TestUser, { id }: { id: string }) =>
  viewer.callRoute("getGift", { params: { id } });

export const openGift = (receiver: TestUser, { id }: { id: string }) =>
  receiver.callRoute("openGift", { params: { id } });

export const startLiveSession = (owner: TestUser, goal: { id: string }, fields = {}) =>
  owner.callRoute("startLiveSession", { body: { id: randomUUID(), goalId: goal.id, ...fields } });

export const sendMessage = (sender: TestUser, recipient: { id: string }, fields = {}) =>
  sender.callRoute("sendMessage", {
    body: { id: randomUUID(), toId: recipient.id, kind: "nudge", ...fields },
  });

export const leaveCouple = async (user: TestUser) => {
  const { me } = await user.callRoute("getHome");
  await user.callRoute("leaveCouple", { body: { coupleId: me.coupleId } });
};

export const setTimezone = (user: TestUser, timezone: string) =>
  user.callRoute("updateMe", { body: { timezone } });

/** `createPairedCouple`, in which Alex has an active `goal` that holds Sam's `gift`. */
export const createCoupleWithGoal = async (server: ScenarioServer, goalFields = {}) => {
  const { alex, sam, couple } = await createPairedCouple(server);
  const gift = await wrapGift(sam);
  return { alex, sam, couple, gift, goal: await createGoal(alex, goalFields) };
};
