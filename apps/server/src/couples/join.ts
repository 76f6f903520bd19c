import { ApiError, type ErrorCode } from "@bothways/core/errors";
import type { CoupleState } from "@bothways/core/rules/coupleState";
import { assertInviteUsable, pairMembers } from "@bothways/core/rules/pairing";
import { settleCouple } from "@bothways/core/rules/settle";
import { toCoupleView } from "@bothways/core/views/couples";
import { CoupleEntity } from "@bothways/db/entities/couples";
import { MessageEntity } from "@bothways/db/entities/messages";
import { lockCoupleState } from "@bothways/db/sql/loadCoupleStates";
import type { EntityManager } from "typeorm";

import type { UserContext } from "../context";
import { refreshMembership } from "../membership/service";
import { beginSettledUpdate, saveUpdates } from "./settlement";
import { lockUnpairedUser } from "./transaction";

const WRONG_CODE_ERRORS: ErrorCode[] = ["inviteUnknown", "inviteExpired", "coupleFull"];

type JoinerRecords = Omit<CoupleState, "couple">;

const lockCouples = async (manager: EntityManager, coupleIds: (string | null)[]) => {
  const states: CoupleState[] = [];
  for (const coupleId of new Set(coupleIds.filter((id) => id !== null).toSorted())) {
    const state = await lockCoupleState(manager, coupleId);
    if (!state) throw new ApiError("concurrentChange");
    states.push(state);
  }
  return states;
};

const mergeStates = (inviterState: CoupleState, joiner: JoinerRecords): CoupleState => ({
  couple: inviterState.couple,
  members: [...inviterState.members, ...joiner.members],
  goals: [...inviterState.goals, ...joiner.goals],
  gifts: [...inviterState.gifts, ...joiner.gifts],
  liveSessions: [...inviterState.liveSessions, ...joiner.liveSessions],
});

const joinByCode = (context: UserContext, inviteCode: string) =>
  context.database.transaction(async (manager) => {
    const { viewer, clock } = context;
    const invitingCouple = await manager.findOneBy(CoupleEntity, { inviteCode });
    if (!invitingCouple) throw new ApiError("inviteUnknown");

    const states = await lockCouples(manager, [invitingCouple.id, viewer.coupleId]);
    const inviterState = states.find(({ couple }) => couple.inviteCode === inviteCode);
    const joinerState = states.find(({ couple }) => couple.id === viewer.coupleId);
    if (!inviterState) throw new ApiError("inviteUnknown");
    // A joiner whose reply was lost sends the same code again.
    if (inviterState === joinerState && inviterState.couple.inviterId !== viewer.id)
      return toCoupleView(inviterState, context);
    assertInviteUsable(inviterState.couple, viewer.id, clock.now());
    if (joinerState?.couple.pairedAt) throw new ApiError("alreadyPaired");

    const joinerRecords = joinerState ?? {
      members: [await lockUnpairedUser(manager, viewer.id)],
      goals: [],
      gifts: [],
      liveSessions: [],
    };
    const update = beginSettledUpdate(mergeStates(inviterState, joinerRecords), clock.now());
    const [inviter, joiner] = update.members;
    if (!inviter || !joiner) throw new ApiError("concurrentChange");

    pairMembers(update, { inviter, joiner });
    // The hints of a waiting gift were written before it had a receiver.
    for (const { id, coupleId, receiverId } of update.gifts) {
      await manager.update(MessageEntity, { giftId: id }, { coupleId, toId: receiverId });
    }
    if (joinerState) await manager.delete(CoupleEntity, joinerState.couple.id);
    await refreshMembership(manager, update);
    settleCouple(update);
    await saveUpdates(manager, [update]);
    return toCoupleView(update, context);
  });

const isWrongCodeError = (error: unknown) =>
  error instanceof ApiError && WRONG_CODE_ERRORS.includes(error.code);

export const joinCouple = async (
  context: UserContext,
  { code, ip }: { code: string; ip: string },
) => {
  const { wrongInviteCodesPerUser, wrongInviteCodesPerIp } = context.rateLimits;
  const refundAttempt = async () => {
    await wrongInviteCodesPerUser.refund(context.viewer.id);
    await wrongInviteCodesPerIp.refund(ip);
  };

  await wrongInviteCodesPerUser.consume(context.viewer.id);
  await wrongInviteCodesPerIp.consume(ip);
  const couple = await joinByCode(context, code).catch(async (error: unknown) => {
    if (!isWrongCodeError(error)) await refundAttempt();
    throw error;
  });
  await refundAttempt();
  return couple;
};
