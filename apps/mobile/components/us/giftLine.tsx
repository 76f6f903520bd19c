import type { Goal } from "@bothways/core/contract/goals";
import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import type { PropsWithChildren } from "react";
import { Pressable, View } from "react-native";

import { useHome } from "@/data/contexts";
import { useApiWrite } from "@/data/hooks/api";
import { useHasAskedToday } from "@/data/hooks/hints";
import { useGoalGift, useHasMembership, useIsSharedGoal, usePartnerName } from "@/data/hooks/home";

import { formatGoalEnd } from "../goals/wording";
import { useMemberAction } from "../membership/useMemberAction";
import { Button } from "../ui/button";
import { Icon } from "../ui/icon";
import { Text } from "../ui/text";
import { showErrorToast, showToast } from "../ui/toast";

const LineLayout = ({ children }: PropsWithChildren) => (
  <View className="-my-2 -mr-3 min-h-11 flex-row flex-wrap content-center items-center justify-end">
    {children}
  </View>
);

const RemindButton = ({ goal }: { goal: Goal }) => {
  const withMembership = useMemberAction();
  const partnerName = usePartnerName();
  const { mutate, isPending } = useMutation({
    mutationFn: useApiWrite("requestGift", []),
    onSuccess: () => showToast(`Reminder sent to ${partnerName}`),
    onError: showErrorToast,
  });
  return (
    <Button
      variant="ghost"
      label="Remind"
      isLoading={isPending}
      onPress={withMembership(() => mutate({ params: { id: goal.id } }))}
    />
  );
};

const HintButton = ({ giftId }: { giftId: string }) => {
  const navigation = useNavigation();
  const hasMembership = useHasMembership();
  const canAsk = !useHasAskedToday() && hasMembership;
  return (
    <Button
      variant="ghost"
      label={canAsk ? "Ask for a hint" : "See the hints"}
      onPress={() => navigation.navigate("Hints", { giftId, asksOnOpen: canAsk })}
    />
  );
};

/** The gift on the user's own goal, which they can ask about but not see. */
export const ReceivedGiftLine = ({ goal }: { goal: Goal }) => {
  const { partner } = useHome();
  const partnerName = usePartnerName();
  const gift = useGoalGift(goal.id);

  if (!gift) {
    return (
      <LineLayout>
        <Text variant="description" className="shrink grow">
          {partner
            ? `Waiting for ${partnerName}'s gift`
            : "Your partner wraps a gift once they join"}
        </Text>
        {partner && <RemindButton goal={goal} />}
      </LineLayout>
    );
  }
  return (
    <LineLayout>
      <Text variant="description" className="shrink grow">
        {partnerName}'s gift{" "}
        {goal.status === "active" ? `opens ${formatGoalEnd(goal)}` : "is wrapped"}
      </Text>
      <HintButton giftId={gift.id} />
    </LineLayout>
  );
};

/** The user's gift on the partner's goal. */
export const GivenGiftLine = ({ goal }: { goal: Goal }) => {
  const navigation = useNavigation();
  const withMembership = useMemberAction();
  const gift = useGoalGift(goal.id);
  const isShared = useIsSharedGoal(goal);

  return (
    <LineLayout>
      {gift ? (
        <Pressable
          role="button"
          onPress={() => navigation.navigate("Gift", { giftId: gift.id })}
          className="min-h-11 shrink grow flex-row items-center gap-0.5 active:opacity-60"
        >
          <Text variant="description" className="shrink">
            Your gift is wrapped
          </Text>
          <Icon name="chevron-right" size={14} color="muted-foreground" />
        </Pressable>
      ) : (
        <Text variant="description" className="shrink grow">
          Waiting for your gift
        </Text>
      )}
      {!isShared && (
        <Button
          variant="ghost"
          label="Join this goal"
          onPress={withMembership(() => navigation.navigate("JoinGoal", { goalId: goal.id }))}
        />
      )}
    </LineLayout>
  );
};
