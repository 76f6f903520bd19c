import { skipToken, useQuery } from "@tanstack/react-query";

import { getErrorMessage, UserFacingError } from "@/lib/errors";
import type { Membership } from "@/lib/membership";

import { useAccount, useServices } from "../contexts";
import { useApiWrite } from "./api";

export const usePlans = (membership: Membership) =>
  useQuery({ queryKey: ["storePlans"], queryFn: () => membership.plans() });

export const useStoreStatus = () => {
  const { membership } = useServices();
  return useQuery({
    queryKey: ["storeStatus"],
    queryFn: membership ? () => membership.status() : skipToken,
  }).data;
};

export const usePurchases = (membership: Membership) => {
  const { purchases } = useAccount();
  const confirmPurchase = useApiWrite("confirmPurchase", ["couple"]);

  const sendReceipt = async (receipt: string) => {
    await purchases.update({ hasSentReceipt: true });
    return confirmPurchase({ body: { receipt } });
  };

  return {
    buyPlan: async (planId: string) => {
      const result = await membership.purchase(planId).catch((cause: unknown) => {
        throw new UserFacingError("The purchase didn't go through. Please try again.", { cause });
      });
      if (result.outcome === "purchased") {
        await sendReceipt(result.receipt).catch((cause: unknown) => {
          throw new UserFacingError(
            `${getErrorMessage(cause)} There's no need to pay again: tap Restore.`,
            { cause },
          );
        });
      }
      return result.outcome;
    },
    restorePurchase: async () => {
      const receipt = await membership.restore();
      if (receipt === null) throw new UserFacingError("The store has no purchase to restore.");
      const couple = await sendReceipt(receipt);
      if (!couple.membershipActive)
        throw new UserFacingError("That membership has ended. Pick a plan to renew.");
    },
  };
};
