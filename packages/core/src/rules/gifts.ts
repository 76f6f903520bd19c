import type { RouteBody } from "../contract/routes";
import { ApiError } from "../errors";
import type { GiftRecord, GoalRecord, UserRecord } from "../records";
import {
  assertIdUnused,
  type CoupleState,
  type CoupleUpdate,
  findGoalByStatus,
  findPartner,
  getSharedCoupleId,
  queueNotice,
} from "./coupleState";
import { addMessage } from "./messages";

export const findGoalGift = (state: CoupleState, goal: GoalRecord) =>
  state.gifts.find((gift) => gift.goalId === goal.id);

const findWaitingGift = (state: CoupleState, giverId: string) =>
  state.gifts.find(
    (gift) => gift.giverId === giverId && gift.status === "wrapped" && gift.goalId === null,
  );

/**
 * Binds the partner's waiting gifts, oldest first, to `owner`'s active goal and then to their draft.
 * The partner is notified once for each goal that is left without a gift.
 */
export const bindWaitingGifts = (update: CoupleUpdate, owner: UserRecord) => {
  const giver = findPartner(update, owner.id);
  if (!giver) return;

  for (const status of ["active", "draft"] as const) {
    const goal = findGoalByStatus(update, owner.id, status);
    if (!goal || findGoalGift(update, goal)) continue;

    const gift = findWaitingGift(update, giver.id);
    if (gift) gift.goalId = goal.id;
    else if (!goal.isGiftRequested)
      queueNotice(update, giver.id, { kind: "giftNeeded", goalId: goal.id });
    goal.isGiftRequested = !gift;
  }
};

export const wrapGift = (update: CoupleUpdate, giver: UserRecord, input: RouteBody<"wrapGift">) => {
  assertIdUnused(update.gifts, input.id);
  if (findWaitingGift(update, giver.id)) throw new ApiError("giftAlreadyWaiting");

  const gift: GiftRecord = {
    id: input.id,
    coupleId: getSharedCoupleId(update),
    giverId: giver.id,
    receiverId: findPartner(update, giver.id)?.id ?? null,
    goalId: null,
    type: input.type,
    text: input.text ?? null,
    mediaKey: input.mediaKey ?? null,
    status: "wrapped",
    createdAt: update.now,
    unlockedAt: null,
    openedAt: null,
  };
  update.gifts.push(gift);
  if (input.hint) {
    addMessage(update, giver, {
      id: update.createId(),
      kind: "hintAnswer",
      text: input.hint,
      giftId: gift.id,
    });
  }
  return gift;
};

export const replaceGiftContent = (gift: GiftRecord, content: RouteBody<"updateGift">) => {
  if (gift.status !== "wrapped") throw new ApiError("giftNotWrapped");
  gift.type = content.type;
  gift.text = content.text ?? null;
  gift.mediaKey = content.mediaKey ?? null;
};

export const markGiftOpened = (gift: GiftRecord, now: Date) => {
  if (gift.status === "wrapped") throw new ApiError("giftStillWrapped");
  gift.status = "opened";
  gift.openedAt ??= now;
};

export const requestGift = (update: CoupleUpdate, goal: GoalRecord) => {
  const giver = findPartner(update, goal.ownerId);
  if (!giver || goal.endedAt || findGoalGift(update, goal)) throw new ApiError("giftNotNeeded");
  queueNotice(update, giver.id, { kind: "giftNeeded", goalId: goal.id });
};
