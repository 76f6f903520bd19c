import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { View } from "react-native";

import { usePlans, usePurchases } from "@/data/hooks/membership";
import type { Membership } from "@/lib/membership";

import { QueryFallback } from "../error/queryFallback";
import { SubmitButton } from "../form/submitButton";
import { Banner } from "../ui/banner";
import { OptionCard } from "../ui/optionCard";
import { Text } from "../ui/text";
import { RestoreButton } from "./restoreButton";

export const PlanPicker = ({ membership }: { membership: Membership }) => {
  const { data: plans, error, refetch } = usePlans(membership);
  const purchase = useMutation({ mutationFn: usePurchases(membership).buyPlan });
  const [chosenPlanId, setChosenPlanId] = useState<string>();
  if (!plans) return <QueryFallback error={error} refetch={refetch} />;

  const planId = chosenPlanId ?? plans[0]?.id;
  return (
    <View className="gap-2">
      <View role="radiogroup" aria-label="Plan" className="gap-2 pb-2">
        {plans.map(({ id, title, price, period }) => (
          <OptionCard
            key={id}
            title={title}
            description={`${price} a ${period}, for you both`}
            isSelected={id === planId}
            onSelect={() => setChosenPlanId(id)}
          />
        ))}
      </View>
      {purchase.data === "cancelled" && (
        <Banner icon="info" message="Purchase cancelled. You haven't been charged." />
      )}
      {planId !== undefined && (
        <SubmitButton
          label="Subscribe"
          isLoading={purchase.isPending}
          error={purchase.error}
          onPress={() => purchase.mutate(planId)}
        />
      )}
      <RestoreButton membership={membership} />
      <Text variant="caption" className="pt-1 text-center">
        Renews until you cancel it in your store account.
      </Text>
    </View>
  );
};
