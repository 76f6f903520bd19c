import { ApiError } from "@bothways/core/errors";
import type { CoupleUpdate } from "@bothways/core/rules/coupleState";
import { toCoupleView } from "@bothways/core/views/couples";
import { PurchaseEntity } from "@bothways/db/entities/couples";
import { type EntityManager, In } from "typeorm";

import type { UserContext } from "../context";
import { runCoupleTransaction } from "../couples/transaction";

/** Returns a couple's membership fields: those of the purchase that ends last among `userIds`. */
export const findLatestMembership = async (manager: EntityManager, userIds: string[]) => {
  const purchase = await manager.findOne(PurchaseEntity, {
    where: { userId: In(userIds) },
    order: { expiresAt: "DESC", id: "ASC" },
  });
  return {
    membershipOwnerId: purchase?.userId ?? null,
    membershipExpiresAt: purchase?.expiresAt ?? null,
  };
};

export const refreshMembership = async (
  manager: EntityManager,
  { couple, members }: CoupleUpdate,
) => {
  const memberIds = members.map((member) => member.id);
  Object.assign(couple, await findLatestMembership(manager, memberIds));
};

const verifyReceipt = async ({ purchaseVerifier }: UserContext, receipt: string) => {
  if (!purchaseVerifier) throw new ApiError("purchasesUnavailable");
  const purchase = await purchaseVerifier.verifyReceipt(receipt).catch((cause: unknown) => {
    throw new ApiError("purchasesUnavailable", { cause });
  });
  if (!purchase) throw new ApiError("receiptInvalid");
  return purchase;
};

export const confirmPurchase = async (context: UserContext, receipt: string) => {
  const { purchaseId: id, expiresAt } = await verifyReceipt(context, receipt);

  return runCoupleTransaction(context, async ({ manager, update, user }) => {
    const stored = await manager.findOneBy(PurchaseEntity, { id });
    if (stored && stored.userId !== user.id) throw new ApiError("receiptInUse");
    if (!stored) {
      await manager.insert(PurchaseEntity, { id, userId: user.id, expiresAt });
      await refreshMembership(manager, update);
    }
    return toCoupleView(update, context);
  });
};
