import { randomInt, randomUUID } from "node:crypto";

import { ApiError } from "@bothways/core/errors";
import type { CoupleRecord, UserRecord } from "@bothways/core/records";
import {
  assertInviteUsable,
  createInvite,
  pairMembers,
  removeMember,
} from "@bothways/core/rules/pairing";
import { createUserRecord, editProfile } from "@bothways/core/rules/profile";
import { toCoupleView } from "@bothways/core/views/couples";
import { toUserView } from "@bothways/core/views/users";
import { createToken, hashToken } from "@bothways/server/lib/secrets";

import { localPurchaseVerifier } from "../standIns/receipts";
import type { Handlers, PublicContext, UserContext } from "./context";
import { requireRecord, updateCouple } from "./database";

const createSession = (
  { database, now }: PublicContext,
  profile: Pick<UserRecord, "email" | "displayName">,
) => {
  const existingUser = database.users.find(({ email }) => email === profile.email);
  const user = existingUser ?? createUserRecord({ id: randomUUID(), createdAt: now, ...profile });
  if (!existingUser) database.users.push(user);
  const token = createToken();
  database.userIdsByToken.set(token, user.id);
  return { token, user: toUserView(user, now) };
};

const insertCouple = ({ database, now }: PublicContext, inviter: UserRecord) => {
  const couple: CoupleRecord = {
    id: randomUUID(),
    inviterId: inviter.id,
    ...createInvite(now, randomInt),
    pairedAt: null,
    membershipOwnerId: null,
    membershipExpiresAt: null,
    lastRecapWeekStart: null,
    dueAt: null,
  };
  database.couples.push(couple);
  inviter.coupleId = couple.id;
  return couple;
};

const leaveCouple = (context: UserContext) => {
  updateCouple(context, (update, user) => {
    removeMember(update, user);
    for (const partner of update.members) insertCouple(context, partner);
  });
  context.viewer.coupleId = null;
};

export const accountHandlers: Handlers = {
  requestSignInEmail: ({ database }, { body: { email } }) => {
    const code = String(randomInt(100_000, 1_000_000));
    database.signInMails.push({ email, token: createToken(), code });
  },
  verifySignIn: (context, { body }) => {
    const { signInMails } = context.database;
    const mail = signInMails.find(({ email, token, code }) =>
      "token" in body ? token === body.token : email === body.email && code === body.code,
    );
    if (!mail) throw new ApiError("token" in body ? "signInLinkInvalid" : "signInCodeInvalid");
    signInMails.splice(signInMails.indexOf(mail), 1);
    return createSession(context, { email: mail.email, displayName: null });
  },
  createAppleNonce: () => {
    const nonce = createToken();
    return { nonce, nonceHash: hashToken(nonce) };
  },
  // An identity token here is only its nonce claim. The real server's tests cover signatures.
  signInWithApple: (context, { body: { identityToken, nonce, displayName = null } }) => {
    if (identityToken !== hashToken(nonce)) throw new ApiError("appleTokenInvalid");
    return createSession(context, { email: null, displayName });
  },
  signOut: ({ viewer }) => {
    viewer.pushToken = null;
  },
  updateMe: ({ viewer, now }, { body }) => {
    editProfile(viewer, body, now);
    return toUserView(viewer, now);
  },
  deleteMe: (context) => {
    if (context.viewer.coupleId) leaveCouple(context);
    context.database.users = context.database.users.filter((user) => user !== context.viewer);
  },
  createCouple: (context) =>
    toCoupleView(
      { couple: insertCouple(context, context.viewer), members: [context.viewer] },
      context,
    ),
  joinCouple: (context, { body }) => {
    const couple = context.database.couples.find(({ inviteCode }) => inviteCode === body.code);
    if (!couple) throw new ApiError("inviteUnknown");
    assertInviteUsable(couple, context.viewer.id, context.now);
    context.viewer.coupleId = couple.id;
    return updateCouple(context, (update, joiner) => {
      pairMembers(update, { inviter: requireRecord(update.members, couple.inviterId), joiner });
      return toCoupleView(update, context);
    });
  },
  leaveCouple,
  confirmPurchase: async (context, { body }) => {
    const purchase = await localPurchaseVerifier.verifyReceipt(body.receipt);
    if (!purchase) throw new ApiError("receiptInvalid");
    return updateCouple(context, (update, user) => {
      update.couple.membershipOwnerId = user.id;
      update.couple.membershipExpiresAt = purchase.expiresAt;
      return toCoupleView(update, context);
    });
  },
};
