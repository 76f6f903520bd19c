import { randomInt, randomUUID } from "node:crypto";

import { ApiError } from "@bothways/core/errors";
import type { CoupleRecord } from "@bothways/core/records";
import { createInvite, removeMember } from "@bothways/core/rules/pairing";
import { toCoupleView } from "@bothways/core/views/couples";
import { CoupleEntity } from "@bothways/db/entities/couples";
import { MessageEntity } from "@bothways/db/entities/messages";
import { type EntityManager, In } from "typeorm";

import type { UserContext } from "../context";
import { findLatestMembership } from "../membership/service";
import { runCoupleTransaction, runUserTransaction } from "./transaction";

const buildCouple = async (
  manager: EntityManager,
  inviterId: string,
  now: Date,
): Promise<CoupleRecord> => ({
  id: randomUUID(),
  inviterId,
  ...createInvite(now, randomInt),
  ...(await findLatestMembership(manager, [inviterId])),
  pairedAt: null,
  lastRecapWeekStart: null,
  dueAt: null,
});

/** Starts a couple. A viewer who is already alone in one gets that couple. */
export const createCouple = (context: UserContext) =>
  runUserTransaction(context, async ({ manager, update, user }) => {
    if (update?.couple.pairedAt) throw new ApiError("alreadyPaired");
    if (update) return toCoupleView(update, context);

    const couple = await buildCouple(manager, user.id, context.now);
    await manager.insert(CoupleEntity, couple);
    user.coupleId = couple.id;
    return toCoupleView({ couple, members: [user] }, context);
  });

export const renewInvite = (context: UserContext) =>
  runCoupleTransaction(context, ({ update }) => {
    if (update.couple.pairedAt) throw new ApiError("alreadyPaired");
    Object.assign(update.couple, createInvite(update.now, randomInt));
    return toCoupleView(update, context);
  });

/** Deletes the viewer's couple. A partner moves to a new one, so neither sees the other's records again. */
export const leaveCouple = (context: UserContext) =>
  runCoupleTransaction(context, async ({ manager, update, user, publishTopic }) => {
    const memberIds = update.members.map((member) => member.id);
    await manager.update(MessageEntity, { toId: In(memberIds), isRead: false }, { isRead: true });
    // The foreign key sets both members' `coupleId` to null.
    await manager.delete(CoupleEntity, update.couple.id);
    publishTopic("couple");

    removeMember(update, user);
    const [partner] = update.members;
    if (!partner) return;
    const { lastRecapWeekStart } = update.couple;
    update.couple = { ...(await buildCouple(manager, partner.id, update.now)), lastRecapWeekStart };
    partner.coupleId = update.couple.id;
  });
