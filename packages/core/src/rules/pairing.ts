import { addHours } from "date-fns/addHours";

import { ApiError } from "../errors";
import { INVITE_CODE_LENGTH, INVITE_LIFETIME_DAYS } from "../limits";
import type { CoupleRecord, UserRecord } from "../records";
import { type CoupleUpdate, queueNotice } from "./coupleState";
import { endGoalEarly } from "./goals";
import { getOtherHue } from "./hue";
import { finishLiveSession } from "./liveSessions";

// Omits 0/O/Q, 1/I/L, and one of each pair 2/Z, 5/S, 6/G, 8/B and U/V.
const INVITE_CODE_ALPHABET = "23456789ACDEFHJKMNPRTVWXY";

/** `getRandomIndex(length)` must return a cryptographically random integer in `[0, length)`. */
export const createInvite = (now: Date, getRandomIndex: (length: number) => number) => ({
  inviteCode: Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(getRandomIndex(INVITE_CODE_ALPHABET.length)),
  ).join(""),
  inviteExpiresAt: addHours(now, INVITE_LIFETIME_DAYS * 24),
});

export const assertInviteUsable = (couple: CoupleRecord, userId: string, now: Date) => {
  if (couple.inviterId === userId) throw new ApiError("ownInvite");
  if (couple.pairedAt) throw new ApiError("coupleFull");
  if (couple.inviteExpiresAt <= now) throw new ApiError("inviteExpired");
};

/**
 * Pairs the two members of `update`, which holds the current records of both. Those records (active
 * goals, drafts and waiting gifts) become shared; everything older stays private to its author.
 */
export const pairMembers = (
  update: CoupleUpdate,
  { inviter, joiner }: { inviter: UserRecord; joiner: UserRecord },
) => {
  const coupleId = update.couple.id;
  update.couple.pairedAt = update.now;
  joiner.coupleId = coupleId;
  joiner.hue = getOtherHue(inviter.hue);

  for (const goal of update.goals) {
    if (!goal.endedAt) goal.coupleId = coupleId;
  }
  for (const gift of update.gifts) {
    gift.coupleId = coupleId;
    gift.receiverId = gift.giverId === inviter.id ? joiner.id : inviter.id;
  }
  queueNotice(update, inviter.id, { kind: "partnerJoined" });
};

/** Removes `leaver` from `update`: ends their goals and withdraws both partners' unopened gifts. */
export const removeMember = (update: CoupleUpdate, leaver: UserRecord) => {
  for (const gift of update.gifts) {
    gift.status = "withdrawn";
    gift.goalId = null;
  }
  for (const goal of update.goals) {
    if (goal.ownerId === leaver.id) endGoalEarly(update, goal, "leftCouple");
    goal.coupleId = null;
    goal.joinedFromGoalId = null;
    goal.isGiftRequested = false;
  }
  for (const session of update.liveSessions) {
    if (session.userId === leaver.id) finishLiveSession(session);
  }
  update.members = update.members.filter((member) => member !== leaver);
};
