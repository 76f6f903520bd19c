import type { Goal } from "@bothways/core/contract/goals";
import type { Partner } from "@bothways/core/contract/users";
import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { useHome } from "@/data/contexts";
import { useCurrentGoals, useGoalGift, usePerson } from "@/data/hooks/home";

import { useMemberAction } from "../membership/useMemberAction";
import { ComposeBar } from "../messages/composeBar";
import { Avatar } from "../people/avatar";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { Text } from "../ui/text";
import { GivenGiftLine } from "./giftLine";
import { GoalProgress } from "./goalProgress";
import { RecentCheckIn, useRecentCheckIn } from "./recentCheckIn";

const PartnerGoalCard = ({ goal, children }: PropsWithChildren<{ goal: Goal }>) => {
  const navigation = useNavigation();
  const withMembership = useMemberAction();
  const { name } = usePerson(goal.ownerId);
  const gift = useGoalGift(goal.id);
  return (
    <Card role="group" aria-label={`${name}'s ${goal.status === "active" ? "goal" : "next goal"}`}>
      <GoalProgress goal={goal} />
      <GivenGiftLine goal={goal} />
      {!gift && (
        <Button
          icon="gift"
          label={`Wrap a gift for ${name}`}
          onPress={withMembership(() => navigation.navigate("WrapGift"))}
        />
      )}
      {children}
    </Card>
  );
};

export const PartnerCards = ({ partner }: { partner: Partner }) => {
  const { name } = usePerson(partner.id);
  const { activeGoal, draft } = useCurrentGoals(partner.id);
  const recentCheckIn = useRecentCheckIn();
  const isGiftUnlocked = useHome().gifts.some(
    (gift) => gift.receiverId === partner.id && gift.status === "unlocked",
  );
  const goal = activeGoal ?? draft;

  if (!goal) {
    return (
      <Card>
        <View className="flex-row items-center gap-2">
          <Avatar userId={partner.id} />
          <View className="flex-1">
            <Text variant="heading">{name}</Text>
            <Text variant="caption">
              {isGiftUnlocked ? "Saw it through, and can open your gift" : "No goal right now"}
            </Text>
          </View>
        </View>
        <ComposeBar />
      </Card>
    );
  }

  return (
    <>
      <PartnerGoalCard goal={goal}>
        <ComposeBar cheeredCheckInId={recentCheckIn?.id} />
        {recentCheckIn && <RecentCheckIn checkIn={recentCheckIn} />}
      </PartnerGoalCard>
      {activeGoal && draft && <PartnerGoalCard goal={draft} />}
    </>
  );
};
