import type { Goal } from "@bothways/core/contract/goals";
import { View } from "react-native";

import { useCurrentGoals, useGoalGift, useOwnerToday } from "@/data/hooks/home";

import { describeStart, formatGoalEnd } from "../goals/wording";
import { Text } from "../ui/text";

const useWaitingReason = (goal: Goal) => {
  const today = useOwnerToday(goal.ownerId);
  const { activeGoal } = useCurrentGoals(goal.ownerId);
  const gift = useGoalGift(goal.id);

  if (goal.status === "active")
    return today < goal.startDate ? describeStart(goal.startDate, today) : "The last week is over";
  if (activeGoal) return `Up next, from ${formatGoalEnd(activeGoal)}`;
  return gift ? "Starts once you have a membership" : "Starts once its gift is wrapped";
};

/** Takes the place of the day cells while a goal has no current week. */
export const WaitingStatus = ({ goal }: { goal: Goal }) => {
  const reason = useWaitingReason(goal);
  return (
    <View className="min-h-12 justify-center rounded-cell bg-muted p-2">
      <Text variant="label" className="text-center">
        {reason}
      </Text>
    </View>
  );
};
